import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState, useNow } from '@/components'
import { withSections } from './sections'
import type { Scope } from './taskClauses'
import { TaskRows } from './TaskRows'
import { useCompletedTasks, useOpenTasks } from './useTasks'

interface Props {
  scope: Scope
  showCompleted: boolean
  onShowCompleted: () => void
}

export function TaskList({ scope, showCompleted, onShowCompleted }: Props) {
  const now = useNow()
  const open = useOpenTasks(scope, now)
  const completed = useCompletedTasks(scope, showCompleted && !open.hasMore)
  const lines = useMemo(
    () =>
      open.rows && withSections([...open.rows, ...(completed.rows ?? [])], now),
    [open.rows, completed.rows, now]
  )
  if (!lines) return null
  if (lines.length === 0)
    return <NoOpenTasks key={scope} {...{ scope, onShowCompleted }} />
  return (
    <TaskRows
      scope={scope}
      lines={lines}
      now={now}
      onEndReached={open.hasMore ? open.loadMore : completed.loadMore}
    />
  )
}

function NoOpenTasks({ scope, onShowCompleted }: Omit<Props, 'showCompleted'>) {
  const { t } = useTranslation()
  const { rows } = useCompletedTasks(scope, true)
  if (!rows) return null
  return rows.length === 0 ? (
    <EmptyState
      icon="circle-check"
      title={t('tasks.empty.title')}
      hint={t('tasks.empty.hint')}
    />
  ) : (
    <EmptyState
      icon="check-check"
      tone="green"
      title={t('tasks.allDone.title')}
      hint={t('tasks.allDone.hint')}
      action={{ label: t('tasks.allDone.show'), onPress: onShowCompleted }}
    />
  )
}
