import { placementIn, type Quadrant } from '@voice-do-diary/core/matrix'
import { useCallback, useMemo, useState } from 'react'
import type { EntrySummary } from '@/features/entries'
import {
  type Scope,
  type TaskActions,
  useListsCaughtUp,
  useOpenTasks,
} from '@/features/tasks'
import { withDrops } from './withDrops'

/** The board's four lists, and a `drop` that shows in them before it is saved. */
export function useBoardTasks(
  scope: Scope,
  now: number,
  move: TaskActions['move']
) {
  const listsCaughtUp = useListsCaughtUp()
  const [drops, setDrops] = useState<EntrySummary[]>([])
  const lists = {
    do: useCards(scope, now, 'do', drops),
    schedule: useCards(scope, now, 'schedule', drops),
    delegate: useCards(scope, now, 'delegate', drops),
    drop: useCards(scope, now, 'drop', drops),
  }
  const drop = useCallback(
    async (task: EntrySummary, to: Quadrant) => {
      const dropped = { ...task, ...placementIn(to) }
      setDrops((all) => [...all, dropped])
      if (await move(task, to)) await listsCaughtUp()
      setDrops((all) => all.filter((other) => other !== dropped))
    },
    [listsCaughtUp, move]
  )
  const ready = Object.values(lists).every(({ tasks }) => tasks)
  return { lists, ready, drop }
}

function useCards(
  scope: Scope,
  now: number,
  quadrant: Quadrant,
  drops: EntrySummary[]
) {
  const { rows, loadMore } = useOpenTasks(scope, now, quadrant)
  const tasks = useMemo(
    () => rows && withDrops(rows, quadrant, drops),
    [drops, quadrant, rows]
  )
  return { tasks, loadMore }
}
