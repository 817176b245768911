import { sectionOf } from '@voice-do-diary/core/matrix'
import type { Project } from '@voice-do-diary/core/model'
import { hasTime } from '@voice-do-diary/core/time'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, type IconName, Text } from '@/components'
import type { EntrySummary } from '@/features/entries'
import { ProjectMark } from '@/features/projects'
import { useFormat } from '@/i18n'
import { type ColorName, type TextVariant, useTheme } from '@/theme'

/** One thing said about a task under its title. */
interface Fact {
  key: string
  /** What a screen reader says in its place. */
  spoken: string
  text?: string
  icon?: IconName
  project?: Project
  color?: ColorName
}

export function useTaskFacts(
  task: EntrySummary,
  now: number,
  project?: Project
): Fact[] {
  const { t } = useTranslation()
  const format = useFormat()
  const { deadline, itemCount, itemsDone } = task
  const section = sectionOf(task, now)
  const facts: Fact[] = []

  if (deadline) {
    const overdue = section === 'overdue'
    const when = format.deadline(deadline, now)
    facts.push({
      key: 'deadline',
      spoken: t(overdue ? 'tasks.wasDue' : 'tasks.due', { when }),
      text:
        section === 'today' && hasTime(deadline)
          ? format.time(Date.parse(deadline))
          : when,
      icon: overdue ? 'circle-alert' : undefined,
      color: overdue ? 'red' : undefined,
    })
  }
  const awaited = section === 'today' || section === 'upcoming'
  if (awaited && task.reminderOffsetMin !== null)
    facts.push({ key: 'reminder', spoken: t('tasks.reminded'), icon: 'bell' })
  if (itemCount > 0) {
    facts.push({
      key: 'items',
      spoken: t('tasks.itemsDone', { done: itemsDone, count: itemCount }),
      text: `${itemsDone}/${itemCount}`,
      icon: 'list-checks',
    })
  }
  if (project) {
    const { name } = project
    facts.push({ key: 'project', spoken: name, text: name, project })
  }
  return facts
}

export function spokenTask(title: string, facts: Fact[], ...more: string[]) {
  return [title, ...facts.map(({ spoken }) => spoken), ...more].join(', ')
}

interface Props {
  facts: Fact[]
  variant?: TextVariant
  /** Badges that follow the facts. */
  children?: ReactNode
}

/** Drawn for the eye only: whatever holds it says the facts in its name. */
export function TaskFacts({ facts, variant = 'meta', children }: Props) {
  const { largeText } = useTheme()
  const iconSize = largeText ? 18 : 13
  return (
    <View style={[styles.line, largeText && styles.roomy]}>
      {facts.map(({ key, text, icon, project, color = 'inkSoft' }) => (
        <View key={key} aria-hidden style={styles.fact}>
          {icon && <Icon name={icon} size={iconSize} color={color} />}
          {project && <ProjectMark project={project} />}
          {!!text && (
            <Text
              variant={variant}
              weight="regular"
              color={color}
              numberOfLines={project ? 1 : undefined}
              style={styles.text}
            >
              {text}
            </Text>
          )}
        </View>
      ))}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 7,
    rowGap: 2,
    pointerEvents: 'box-none',
  },
  roomy: { columnGap: 12 },
  fact: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
})
