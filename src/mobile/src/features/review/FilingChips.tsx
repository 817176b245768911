import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip, ChipRow, Text, useNow } from '@/components'
import type { DraftForm } from '@/features/drafts'
import { DeadlineSheet, ReminderSheet } from '@/features/entries'
import {
  ProjectMark,
  projectOf,
  ProjectSheet,
  useProjects,
} from '@/features/projects'
import { ReminderNotice } from '@/features/reminders'
import { useFormat } from '@/i18n'

const FLAGS = [
  { flag: 'urgent', icon: 'zap', tone: 'red' },
  { flag: 'important', icon: 'star', tone: 'brand' },
] as const

interface Props {
  form: DraftForm
  repeats: boolean
  onChange: (edits: Partial<DraftForm>) => void
}

/** A note's project, and a task's deadline, reminder and flags besides. */
export function FilingChips({ form, repeats, onChange }: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow()
  const project = projectOf(useProjects(), form.projectId)
  const [sheet, setSheet] = useState<'deadline' | 'reminder' | 'project'>()
  const close = () => setSheet(undefined)
  const isTask = form.kind === 'task'
  const deadline = form.deadline && format.deadline(form.deadline, now)
  const reminder = t(`entries.offsets.${form.reminderOffsetMin ?? 'none'}`)

  return (
    <>
      <ChipRow>
        {isTask && (
          <Chip
            icon="calendar"
            label={t('entries.deadline')}
            onPress={() => setSheet('deadline')}
            {...(deadline && {
              tone: 'brand',
              label: deadline,
              'aria-label': `${t('entries.deadline')}: ${deadline}`,
              remove: {
                label: t('entries.removeDeadline'),
                onPress: () => onChange({ deadline: null }),
              },
            })}
          />
        )}
        {isTask && !!deadline && (
          <Chip
            {...(form.reminderOffsetMin === null
              ? { icon: 'bell-off' }
              : { icon: 'bell', tone: 'brand' })}
            label={reminder}
            aria-label={`${t('entries.reminder')}: ${reminder}`}
            onPress={() => setSheet('reminder')}
          />
        )}
        <Chip
          leading={<ProjectMark project={project} />}
          label={project.name}
          aria-label={`${t('projects.project')}: ${project.name}`}
          trailingIcon="chevron-down"
          onPress={() => setSheet('project')}
        />
        {isTask &&
          FLAGS.map(({ flag, icon, tone }) => (
            <Chip
              key={flag}
              role="switch"
              aria-checked={form[flag]}
              icon={icon}
              tone={form[flag] ? tone : undefined}
              label={t(`entries.${flag}`)}
              onPress={() => onChange({ [flag]: !form[flag], placed: true })}
            />
          ))}
      </ChipRow>
      {repeats && (
        <Text variant="meta" color="inkSoft">
          {t('review.noRepeat')}
        </Text>
      )}
      {isTask && (
        <ReminderNotice
          deadline={form.deadline}
          reminderOffsetMin={form.reminderOffsetMin}
        />
      )}
      {sheet === 'deadline' && (
        <DeadlineSheet
          value={form.deadline}
          onChange={(picked) => onChange({ deadline: picked })}
          onClose={close}
        />
      )}
      {sheet === 'reminder' && (
        <ReminderSheet
          value={form.reminderOffsetMin}
          onChange={(reminderOffsetMin) => onChange({ reminderOffsetMin })}
          onClose={close}
        />
      )}
      {sheet === 'project' && (
        <ProjectSheet
          value={form.projectId}
          onChange={(projectId) => onChange({ projectId })}
          onClose={close}
        />
      )}
    </>
  )
}
