import { useQueryClient } from '@tanstack/react-query'
import { inTaskOrder, type Quadrant } from '@voice-do-diary/core/matrix'
import { useCallback } from 'react'
import { useLiveQuery } from '@/db'
import { usePagedQuery } from '@/db/paging'
import { readSummaries, SUMMARY_TABLES } from '@/features/entries'
import {
  countByPlace,
  lastCompletedTasks,
  type Scope,
  soonestTasks,
} from './taskClauses'

export const TASK_TABLES = [...SUMMARY_TABLES, 'projects']

export function useOpenTasks(scope: Scope, now: number, quadrant?: Quadrant) {
  return usePagedQuery({
    // Travelling changes the order.
    key: ['openTasks', scope, quadrant, new Date(now).getTimezoneOffset()],
    tables: TASK_TABLES,
    keepPrevious: true,
    async read(database, limit) {
      const clause = soonestTasks(scope, quadrant, limit)
      const tasks = await readSummaries(database, ...clause)
      return inTaskOrder(tasks).slice(0, limit)
    },
  })
}

/** Gives a wait that ends once the lists of open tasks show every commit so far. */
export function useListsCaughtUp() {
  const client = useQueryClient()
  return useCallback(async () => {
    // One read cannot be awaited: a further commit cuts it short and starts another.
    do await new Promise<void>((resume) => setTimeout(resume, 100))
    while (client.isFetching({ queryKey: ['openTasks'] }) > 0)
  }, [client])
}

export function useCompletedTasks(scope: Scope, wanted: boolean) {
  return usePagedQuery({
    key: ['completedTasks', scope, wanted],
    tables: TASK_TABLES,
    keepPrevious: true,
    read: async (database, limit) =>
      wanted
        ? readSummaries(database, ...lastCompletedTasks(scope, limit))
        : [],
  })
}

export function useTaskCounts(scope: Scope) {
  return useLiveQuery({
    key: ['tasksByPlace', scope],
    tables: ['entries', 'projects'],
    keepPrevious: true,
    read: (database) => countByPlace(database, scope),
  })
}
