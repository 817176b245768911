import type { Entry } from '@voice-do-diary/core/model'
import { isOverdue } from '@voice-do-diary/core/time'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, CardRow, KIND_EMBLEMS, SwitchRow, useNow } from '@/components'
import { DeadlineSheet, KindSheet, ReminderSheet } from '@/features/entries'
import { projectOf, ProjectSheet, useProjects } from '@/features/projects'
import { ReminderNotice } from '@/features/reminders'
import { useFormat } from '@/i18n'
import { isJournal } from './kinds'

const FLAGS = [
  { flag: 'urgent', icon: 'zap' },
  { flag: 'important', icon: 'star' },
] as const

type Picker = 'deadline' | 'reminder' | 'project' | 'kind'

interface Props {
  entry: Entry
  onChange: (patch: Partial<Entry>) => void
}

/** The rows that this kind of entry has. Another kind's values are kept unseen. */
export function FilingCard({ entry, onChange }: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow()
  const projects = useProjects()
  const [picker, setPicker] = useState<Picker>()
  const close = () => setPicker(undefined)
  const { kind, deadline, reminderOffsetMin, projectId } = entry
  const isTask = kind === 'task'
  const isOpenTask = isTask && entry.status === 'open'
  const late = isOpenTask && !!deadline && isOverdue(deadline, now)
  const due = deadline ? format.deadline(deadline, now) : t('entries.none')
  const row = (label: string, value: string, opens: Picker) => ({
    label,
    value,
    'aria-label': `${label}: ${value}`,
    onPress: () => setPicker(opens),
  })

  return (
    <>
      <Card divided>
        {isTask && (
          <CardRow
            icon="calendar"
            tone={late ? 'red' : undefined}
            {...row(
              t('entries.deadline'),
              late ? t('entries.overdue', { deadline: due }) : due,
              'deadline'
            )}
          />
        )}
        {isTask && (
          <CardRow
            icon="bell"
            {...row(
              t('entries.reminder'),
              deadline
                ? t(`entries.offsets.${reminderOffsetMin ?? 'none'}`)
                : t('entries.needsDeadline'),
              deadline ? 'reminder' : 'deadline'
            )}
          />
        )}
        {!isJournal(kind) && (
          <CardRow
            icon="folder"
            {...row(
              t('projects.project'),
              projectOf(projects, projectId).name,
              'project'
            )}
          />
        )}
        {isTask &&
          FLAGS.map(({ flag, icon }) => (
            <SwitchRow
              key={flag}
              icon={icon}
              label={t(`entries.${flag}`)}
              on={entry[flag]}
              onChange={(on) => onChange({ [flag]: on, placed: true })}
            />
          ))}
        <CardRow
          icon={KIND_EMBLEMS[kind].icon}
          {...row(t('entries.kind'), t(`common.kinds.${kind}`), 'kind')}
        />
      </Card>
      {isOpenTask && (
        <ReminderNotice
          deadline={deadline}
          reminderOffsetMin={reminderOffsetMin}
        />
      )}
      {picker === 'deadline' && (
        <DeadlineSheet
          value={deadline}
          onChange={(picked) =>
            onChange(
              picked
                ? { deadline: picked }
                : { deadline: null, reminderOffsetMin: null }
            )
          }
          onClose={close}
        />
      )}
      {picker === 'reminder' && (
        <ReminderSheet
          value={reminderOffsetMin}
          onChange={(picked) => onChange({ reminderOffsetMin: picked })}
          onClose={close}
        />
      )}
      {picker === 'project' && (
        <ProjectSheet
          value={projectId}
          onChange={(picked) => onChange({ projectId: picked })}
          onClose={close}
        />
      )}
      {picker === 'kind' && (
        <KindSheet
          value={kind}
          onChange={(picked) => onChange({ kind: picked })}
          onClose={close}
        />
      )}
    </>
  )
}
