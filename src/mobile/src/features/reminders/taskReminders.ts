import { REMINDER_OFFSETS } from '@voice-do-diary/core/model'
import {
  firstDeadlinesAhead,
  MAX_SCHEDULED_REMINDERS,
  nearestReminders,
  type RemindedTask,
} from '@voice-do-diary/core/reminders'
import type { TFunction } from 'i18next'
import type { Database } from '@/db'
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
export function candidatesQuery(now: number): SqlStatement {
  const lines = REMINDER_OFFSETS.flatMap((offset) =>
    firstDeadlinesAhead(offset, now).map((first) => [offset, first, first])
  )
  return [
    [ALREADY_SCHEDULED, ...lines.map(() => NEXT_IN_LINE)].join(' UNION '),
    lines.flat(),
  ]
}

export function taskReminders(
  database: Database,
  t: TFunction,
  format: Format
): NotificationSource {
  return {
    topic: 'task',
    tables: ['entries'],
    async plan(now) {
      const tasks = await database.query<RemindedTask>(...candidatesQuery(now))
      return nearestReminders(tasks, now).map(
        ({ id, title, deadline, fireAt }) => ({
          key: id,
          entryId: id,
          fireAt,
          title,
          // Worded for the moment it will be read.
          body: t('reminders.due', {
            when: format.deadline(deadline, fireAt, 'inSentence'),
          }),
        })
      )
    },
  }
}
