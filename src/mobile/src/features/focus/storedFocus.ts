import type { StoredFocus } from '@voice-do-diary/core/focus'
import {
  type Entry,
  type FocusSession,
  SETTING_RANGES,
} from '@voice-do-diary/core/model'
import { DAY } from '@voice-do-diary/core/time'
import type { Database } from '@/db'
import { readPreferences } from '@/features/preferences'

export const FOCUS_TABLES = ['focusSessions', 'settings']

const CYCLE_START = `SELECT endedAt FROM focusSessions
  WHERE deleted = 0 AND phase = 'work' AND completed = 1
  ORDER BY endedAt DESC LIMIT 1 OFFSET ${SETTING_RANGES.sessionsBeforeLong.max}`

/** The open phases, and those that ended since a time or within the longest cycle. */
export const RECENT_PHASES = `WHERE rowid IN (
  SELECT rowid FROM focusSessions WHERE deleted = 0 AND endedAt IS NULL
  UNION ALL
  SELECT rowid FROM focusSessions WHERE deleted = 0
    AND endedAt >= min(CAST(? AS INTEGER), ifnull((${CYCLE_START}), 0)))`

export async function readFocus(database: Database): Promise<StoredFocus> {
  const [phases, settings] = await Promise.all([
    // Two days hold all of today, however the clocks or the time zone change.
    database.select('focusSessions', RECENT_PHASES, [Date.now() - 2 * DAY]),
    readPreferences(database),
  ])
  return { phases, settings }
}

/** The task of the work under way, or else the one chosen for the next. */
export async function readLinkedTask(
  database: Database,
  current: Pick<FocusSession, 'phase' | 'entryId'> | null
): Promise<Entry | null> {
  const [link] =
    current?.phase === 'work'
      ? [current]
      : await database.query<Pick<FocusSession, 'entryId'>>(
          'SELECT entryId FROM focusChoice'
        )
  if (!link?.entryId) return null
  const entry = await database.find('entries', link.entryId)
  return entry?.kind === 'task' && !entry.deleted ? entry : null
}
