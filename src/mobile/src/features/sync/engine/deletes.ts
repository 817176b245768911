import { LIMITS, TABLE_NAMES, type TableName } from '@voice-do-diary/core/model'
import {
  deleteStamp,
  deleteWithEntry,
  purgeRecording,
  stampDevice,
  type Stamped,
  type Stamps,
  stampTime,
} from '@voice-do-diary/core/sync'
import { DAY, SECOND } from '@voice-do-diary/core/time'
import {
  type Database,
  decodeStamped,
  type Transaction,
  upsertStatement,
} from '@/db'
import type { SqlRow, SqlValue } from '@/ports'
import { CLEAN, readSyncState } from './syncState'

/** Just longer than the toast that offers Undo. */
export const UNDO_OFFERED = 9 * SECOND
/** Well after Undo has gone, and before the audio is dropped from this phone. */
const UNDO_OVER = 30 * SECOND
/** Whatever the time zone, a recording older than this was made in another month. */
const COUNTS_FOR = 33 * DAY

const stampsIn = (json?: SqlValue) => JSON.parse(String(json)) as Stamps

export function mayBeUndone(stored: SqlRow, now: number): boolean {
  if (!stored.deleted) return false
  const deletedAt = stampTime(deleteStamp(stampsIn(stored.stamps)))
  return Math.abs(now - deletedAt) < UNDO_OFFERED
}

/**
 * Deletes the recordings of entries that this phone deleted, so that an edit
 * made elsewhere revives the entry without them. It never touches the entry.
 */
export function finishOwnDeletes(
  database: Database,
  lastEditAt: () => number
): Promise<void> {
  const { deviceId, now } = database.editor
  return database.write(async ({ run }) => {
    const rows = await database.query(
      `SELECT recordings.*, entries.stamps AS entryStamps
       FROM entries CROSS JOIN recordings ON recordings.entryId = entries.id
       WHERE entries.deleted = 1 AND recordings.deleted = 0`
    )
    for (const stored of rows) {
      const entryStamps = stampsIn(stored.entryStamps)
      const stamp = deleteStamp(entryStamps)
      if (stampDevice(stamp) !== deviceId) continue
      // A stamp can run ahead of the clock, and no Undo outlives a restart.
      if (Math.min(stampTime(stamp), lastEditAt()) + UNDO_OVER > now()) continue
      const deleted = deleteWithEntry(
        decodeStamped('recordings', stored),
        entryStamps
      )
      run('recordings', ...upsertStatement('recordings', deleted, true))
    }
  })
}

/** The bare row stays while it counts towards the month, or has a file to be dropped. */
function eraseRecording(
  database: Database,
  { run }: Transaction,
  recording: Stamped<'recordings'>
) {
  const { id, createdAt } = recording.row
  run(
    'recordings',
    ...upsertStatement('recordings', purgeRecording(recording), false)
  )
  if (createdAt + COUNTS_FOR > database.editor.now()) return
  run(
    'recordings',
    `DELETE FROM recordings WHERE id = ?
     AND NOT EXISTS (SELECT 1 FROM audioFiles WHERE recordingId = recordings.id)`,
    [id]
  )
}

async function cleanRecordings(database: Database, column: string, id: string) {
  const rows = await database.query(
    `SELECT * FROM recordings WHERE ${column} = ? AND dirty = ${CLEAN}`,
    [id]
  )
  return rows.map((stored) => decodeStamped('recordings', stored))
}

export async function eraseEntry(
  database: Database,
  transaction: Transaction,
  id: string,
  stamps: Stamps
): Promise<void> {
  transaction.run('entries', 'DELETE FROM entries WHERE id = ?', [id])
  transaction.run(
    'checklistItems',
    'DELETE FROM checklistItems WHERE entryId = ?',
    [id]
  )
  for (const recording of await cleanRecordings(database, 'entryId', id))
    eraseRecording(database, transaction, deleteWithEntry(recording, stamps))
}

async function purgeTable(
  database: Database,
  transaction: Transaction,
  table: TableName
) {
  const before = database.editor.now() - LIMITS.purgeAfterMs
  const deleted = await database.query<{ id: string; stamps: string }>(
    `SELECT id, stamps FROM ${table} WHERE deleted = 1 AND dirty = ${CLEAN}`
  )
  for (const { id, ...stored } of deleted) {
    const stamps = stampsIn(stored.stamps)
    if (stampTime(deleteStamp(stamps)) > before) continue
    if (table === 'entries') await eraseEntry(database, transaction, id, stamps)
    else if (table !== 'recordings')
      transaction.run(table, `DELETE FROM ${table} WHERE id = ?`, [id])
    else
      for (const recording of await cleanRecordings(database, 'id', id))
        eraseRecording(database, transaction, recording)
  }
}

/** Erases what was deleted 30 days ago, provided that the server has the delete. */
export function purgeDeleted(database: Database): Promise<void> {
  return database.write(async (transaction) => {
    // Until the pull ends, an entry deleted here may be alive on the server.
    if (!(await readSyncState(database)).caughtUp) return
    for (const table of TABLE_NAMES)
      await purgeTable(database, transaction, table)
  })
}
