import { type Day, dayOf, dayStart, shiftDay } from './day'

/**
 * A `Day`, or a moment as `Date.toISOString` writes it. One field holds both
 * so that sync can never pair one device's day with another's time.
 */
export type Deadline = string

export function deadlineAt(moment: number | Date): Deadline {
  return new Date(+moment).toISOString()
}

export function hasTime(deadline: Deadline): boolean {
  return deadline.includes('T')
}

export function deadlineDay(deadline: Deadline): Day {
  return hasTime(deadline) ? dayOf(Date.parse(deadline)) : deadline
}

/** When a task turns overdue: a date-only deadline lasts until midnight. */
export function dueAt(deadline: Deadline): number {
  return hasTime(deadline)
    ? Date.parse(deadline)
    : dayStart(shiftDay(deadline, 1)).getTime() - 1
}

export function isOverdue(deadline: Deadline, now: number): boolean {
  return dueAt(deadline) < now
}
