import type { TaskSection } from '@voice-do-diary/core/matrix'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { FLOATING_CLEARANCE, SectionLabel } from '@/components'
import type { EntrySummary } from '@/features/entries'
import { projectOf, useProjects } from '@/features/projects'
import { EDGE } from '@/theme'
import { ScopedList } from './ScopedList'
import type { Scope } from './taskClauses'
import { TaskRow } from './TaskRow'
import { useTaskActions } from './useTaskActions'

type Line = EntrySummary | TaskSection

interface Props {
  scope: Scope
  lines: Line[]
  now: number
  header?: ReactElement
  onEndReached: () => void
  onMove?: (task: EntrySummary) => void
}

const keyOf = (line: Line) => (typeof line === 'string' ? line : line.id)
const typeOf = (line: Line) => typeof line

export function TaskRows({ lines, now, header, onMove, ...list }: Props) {
  const { t } = useTranslation()
  const actions = useTaskActions()
  const projects = useProjects()
  const mixed = list.scope === null && projects.length > 1
  return (
    <ScopedList
      {...list}
      data={lines}
      keyExtractor={keyOf}
      getItemType={typeOf}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionLabel
            color={item === 'overdue' ? 'red' : 'inkSoft'}
            style={styles.label}
          >
            {t(`tasks.sections.${item}`)}
          </SectionLabel>
        ) : (
          <TaskRow
            task={item}
            now={now}
            actions={actions}
            project={mixed ? projectOf(projects, item.projectId) : undefined}
            onMove={onMove}
          />
        )
      }
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_CLEARANCE },
  label: { paddingHorizontal: EDGE },
})
