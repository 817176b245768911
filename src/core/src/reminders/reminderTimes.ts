import type { Entry, ReminderOffset } from '../model'
import {
  type Day,
  type Deadline,
  deadlineAt,
  hasTime,
  MINUTE,
  momentAt,
  shiftDay,
  wallTimeAt,
} from '../time'

/** iOS holds 64 notifications for an app, and the focus timer needs some. */
export const MAX_SCHEDULED_REMINDERS = 45

const DATE_ONLY_MINUTES = 9 * 60

/**
 * A date-only deadline counts as 09:00, wherever the phone is. The zone is
 * named because Hermes's `Date` keeps the one that the app was launched in.
 */
export function reminderTime(
  deadline: Deadline,
  offsetMin: ReminderOffset,
  timeZone: string
): number {
  const due = hasTime(deadline)
    ? Date.parse(deadline)
    : momentAt({ day: deadline, minutes: DATE_ONLY_MINUTES }, timeZone)
  return due - offsetMin * MINUTE
}

/** The first deadline of each form whose reminder is still to come. */
export function firstDeadlinesAhead(
  offsetMin: ReminderOffset,
  now: number,
  timeZone: string
): [dateOnly: Day, timed: Deadline] {
  const due = now + offsetMin * MINUTE
  const { day } = wallTimeAt(due, timeZone)
  return [
    reminderTime(day, offsetMin, timeZone) > now ? day : shiftDay(day, 1),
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
  now: number,
  timeZone: string
): Reminder[] {
  const reminders = tasks
    .map((task) => ({
      ...task,
      fireAt: reminderTime(task.deadline, task.reminderOffsetMin, timeZone),
    }))
    .sort((a, b) => a.fireAt - b.fireAt || (a.id < b.id ? -1 : 1))
  const passed = reminders.filter(({ fireAt }) => fireAt <= now).length
  return reminders.slice(0, passed + MAX_SCHEDULED_REMINDERS)
}
