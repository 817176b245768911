import type { Entry } from '../model'
import { dayOf, deadlineDay, dueAt, isOverdue } from '../time'
import { quadrantOf, QUADRANTS, type TaskFlags } from './quadrants'

export type TaskSection =
  'overdue' | 'today' | 'upcoming' | 'noDeadline' | 'completed'

type Orderable = TaskFlags & Pick<Entry, 'deadline' | 'createdAt'>

/**
 * By deadline, then quadrant, then newest first; ties keep their order. A day
 * without a time follows that day's timed tasks in the device's time zone.
 */
export function inTaskOrder<T extends Orderable>(tasks: T[]): T[] {
  return tasks
    .map((task) => ({
      task,
      due: task.deadline ? dueAt(task.deadline) : Number.MAX_SAFE_INTEGER,
      rank: QUADRANTS.indexOf(quadrantOf(task)),
    }))
    .sort(
      (a, b) =>
        a.due - b.due || a.rank - b.rank || b.task.createdAt - a.task.createdAt
    )
    .map(({ task }) => task)
}

export function sectionOf(
  { status, deadline }: Pick<Entry, 'status' | 'deadline'>,
  now: number
): TaskSection {
  if (status === 'done') return 'completed'
  if (!deadline) return 'noDeadline'
  if (isOverdue(deadline, now)) return 'overdue'
  return deadlineDay(deadline) === dayOf(now) ? 'today' : 'upcoming'
}
