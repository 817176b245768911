import { REMINDER_OFFSETS } from '@voice-do-diary/core/model'
import {
  firstDeadlinesAhead,
  MAX_SCHEDULED_REMINDERS,
  nearestReminders,
  type RemindedTask,
  type Reminder,
} from '@voice-do-diary/core/reminders'
import {
  dayStart,
  hasTime,
  MINUTE,
  wallTimeAt,
} from '@voice-do-diary/core/time'
import type { TFunction } from 'i18next'
import type { Session } from '@/features/auth'
import type { Format } from '@/i18n'
import type { SqlStatement } from '@/ports'
import type { NotificationSource } from './reconcile'

const COLUMNS = 'id, entries.title AS title, deadline, reminderOffsetMin'
const REMINDED = `deleted = 0 AND kind = 'task' AND status = 'open'
  AND reminderOffsetMin IS NOT NULL AND deadline IS NOT NULL`

const ALREADY_SCHEDULED = `SELECT ${COLUMNS}
  FROM scheduledReminders CROSS JOIN entries ON id = entryId WHERE ${REMINDED}`

const NEXT_IN_LINE = `SELECT * FROM (
  SELECT ${COLUMNS} FROM entries
  WHERE ${REMINDED} AND reminderOffsetMin = ?
    AND length(deadline) = length(?) AND deadline >= ?
  ORDER BY deadline, id LIMIT ${MAX_SCHEDULED_REMINDERS})`

/** The nearest of all are among the nearest of each offset and form of deadline. */
export function candidatesQuery(now: number, zone: string): SqlStatement {
  const lines = REMINDER_OFFSETS.flatMap((offset) =>
    firstDeadlinesAhead(offset, now, zone).map((first) => [
      offset,
      first,
      first,
    ])
  )
  return [
    [ALREADY_SCHEDULED, ...lines.map(() => NEXT_IN_LINE)].join(' UNION '),
    lines.flat(),
  ]
}

export function taskReminders(
  { database, services }: Session,
  t: TFunction,
  format: Format
): NotificationSource {
  /** Worded for the day on which it will be read. */
  function dueWhen({ deadline, fireAt }: Reminder, zone: string): string {
    const readOn = dayStart(wallTimeAt(fireAt, zone).day).getTime()
    if (!hasTime(deadline)) return format.day(deadline, readOn, 'inSentence')
    const { day, minutes } = wallTimeAt(Date.parse(deadline), zone)
    return t('time.dayAndTime', {
      day: format.day(day, readOn, 'inSentence'),
      time: format.time(minutes * MINUTE, 0),
    })
  }

  return {
    topic: 'task',
    tables: ['entries'],
    async plan(now) {
      const zone = services.locale.timeZone()
      const tasks = await database.query<RemindedTask>(
        ...candidatesQuery(now, zone)
      )
      return nearestReminders(tasks, now, zone).map((reminder) => ({
        key: reminder.id,
        entryId: reminder.id,
        fireAt: reminder.fireAt,
        title: reminder.title,
        body: t('reminders.due', { when: dueWhen(reminder, zone) }),
      }))
    },
  }
}
