import type { Entry, ReminderOffset } from '../model'
import {
  type Day,
  dayOf,
  dayStart,
  type Deadline,
  deadlineAt,
  hasTime,
  MINUTE,
  shiftDay,
} from '../time'

/** iOS holds 64 notifications for an app, and the focus timer needs some. */
export const MAX_SCHEDULED_REMINDERS = 45

const DATE_ONLY_HOUR = 9

/** A date-only deadline counts as 09:00, wherever the phone is. */
export function reminderTime(
  deadline: Deadline,
  offsetMin: ReminderOffset
): number {
  const due = hasTime(deadline)
    ? Date.parse(deadline)
    : dayStart(deadline).setHours(DATE_ONLY_HOUR)
  return due - offsetMin * MINUTE
}

/** The first deadline of each form whose reminder is still to come. */
export function firstDeadlinesAhead(
  offsetMin: ReminderOffset,
  now: number
): [dateOnly: Day, timed: Deadline] {
  const due = now + offsetMin * MINUTE
  const day = dayOf(due)
  return [
    reminderTime(day, offsetMin) > now ? day : shiftDay(day, 1),
    deadlineAt(due + 1),
  ]
}

export interface RemindedTask extends Pick<Entry, 'id' | 'title'> {
  deadline: Deadline
  reminderOffsetMin: ReminderOffset
}

export interface Reminder extends RemindedTask {
  fireAt: number
}

/** In order of time, without those beyond the nearest that a phone can hold. */
export function nearestReminders(
  tasks: RemindedTask[],
  now: number
): Reminder[] {
  const reminders = tasks
    .map((task) => ({
      ...task,
      fireAt: reminderTime(task.deadline, task.reminderOffsetMin),
    }))
    .sort((a, b) => a.fireAt - b.fireAt || (a.id < b.id ? -1 : 1))
  const passed = reminders.filter(({ fireAt }) => fireAt <= now).length
  return reminders.slice(0, passed + MAX_SCHEDULED_REMINDERS)
}
