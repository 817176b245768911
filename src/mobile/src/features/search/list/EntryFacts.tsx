import type { Project } from '@voice-do-diary/core/model'
import { termsIn } from '@voice-do-diary/core/search'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Badge, Icon, Text } from '@/components'
import { ProjectMark, projectOf } from '@/features/projects'
import { AudioLength } from '@/features/recordings'
import { useFormat } from '@/i18n'
import { useTheme } from '@/theme'
import type { ListedEntry } from './listItems'

export interface RowProps extends ListedEntry {
  projects: Project[]
  now: number
}

/** The last line of a row. */
export function EntryFacts(props: RowProps) {
  const { t } = useTranslation()
  const { largeText } = useTheme()
  const { kind, itemCount, itemsDone, audioSec, conflictOf } = props.entry
  return (
    <View style={[styles.facts, largeText && styles.spread]}>
      {kind === 'diary' || kind === 'dream' ? (
        <JournalTime {...props} />
      ) : (
        <Filing {...props} />
      )}
      {kind === 'dream' && <DreamBadges {...props} />}
      {itemCount > 0 && (
        <Fact
          mark={<Icon name="list-checks" size={15} />}
          text={`${itemsDone}/${itemCount}`}
        />
      )}
      <AudioLength seconds={audioSec} />
      {conflictOf !== null && (
        <Badge icon="copy" tone="amber" label={t('search.conflictCopy')} />
      )}
    </View>
  )
}

function Filing({ entry, projects, now }: RowProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const project = projectOf(projects, entry.projectId)

  function when() {
    const { kind, status, deadline, createdAt } = entry
    if (kind === 'note') return format.ago(createdAt, now)
    if (status === 'done') return t('common.done')
    return deadline ? format.deadline(deadline, now) : t('entries.noDeadline')
  }

  return (
    <>
      <Fact text={when()} />
      {!project.isInbox && (
        <Fact mark={<ProjectMark project={project} />} text={project.name} />
      )}
    </>
  )
}

function JournalTime({ entry, match, now }: RowProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const time = format.time(entry.createdAt, entry.utcOffsetMin)
  // Search results have no date above them.
  const when = match
    ? t('time.dayAndTime', { day: format.day(entry.entryDate, now), time })
    : time
  const mood = entry.kind === 'diary' && entry.mood
  return <Fact text={mood ? `${when} · ${t(`journal.moods.${mood}`)}` : when} />
}

function DreamBadges({ entry, match }: RowProps) {
  const { t } = useTranslation()
  return (
    <>
      {entry.lucid && (
        <Badge icon="sparkles" tone="violet" label={t('journal.lucid')} />
      )}
      {entry.tags.map((tag, place) => (
        <Badge
          // By place, so that a recycled row keeps its views.
          key={place}
          label={tag}
          tone={
            match && termsIn(tag, match.terms).length > 0 ? 'amber' : 'slate'
          }
        />
      ))}
    </>
  )
}

function Fact({ mark, text }: { mark?: ReactNode; text: string }) {
  return (
    <View style={styles.fact}>
      {mark}
      <Text
        variant="meta"
        color="inkSoft"
        numberOfLines={mark ? 1 : undefined}
        style={styles.shrinking}
      >
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  facts: {
    paddingTop: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 7,
    rowGap: 4,
  },
  spread: { columnGap: 12 },
  fact: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  shrinking: { flexShrink: 1 },
})
