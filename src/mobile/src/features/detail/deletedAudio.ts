import {
  deleteStamp,
  type Editor,
  stampDevice,
  type Stamps,
  stampTime,
} from '@voice-do-diary/core/sync'
import { DAY, MINUTE } from '@voice-do-diary/core/time'
import type { Session } from '@/features/auth'
import type { Observable } from '@/ports'

/** Well past the life of the toast that offers Undo. */
export const ERASE_AFTER_MS = MINUTE
/** Another device can lose its connection between a delete and the Undo. */
const LATE_UNDO = DAY
const BATCH = 50

/** A row that has been purged has nulls. */
interface Noted {
  serial: number
  recordingId: string
  localPath: string | null
  /** 0 once the recording has been purged. */
  sizeBytes: number | null
  recordingDeleted: number | null
  entryDeleted: number | null
  /** Of the row that carries the delete. */
  stamps: string | null
}

const NOTED = `SELECT serial, recordingId, localPath, sizeBytes,
    recordings.deleted AS recordingDeleted, entries.deleted AS entryDeleted,
    CASE WHEN recordings.deleted THEN recordings.stamps ELSE entries.stamps END AS stamps
  FROM deletedAudio
  LEFT JOIN audioFiles USING (recordingId)
  LEFT JOIN recordings ON recordings.id = recordingId
  LEFT JOIN entries ON entries.id = recordings.entryId
  WHERE serial > ? AND serial <= ? ORDER BY serial LIMIT ${BATCH}`

/**
 * This phone may hold the only copy, and another device's Undo may still be on
 * its way. So that device's delete counts only once it has reached the
 * recording itself, which notes it anew, and still stands at a sync a day on.
 */
function verdict(noted: Noted, editor: Editor, justSynced: boolean) {
  if (!noted.stamps) return 'erase'
  if (!noted.recordingDeleted && !noted.entryDeleted) return 'keep'
  const stamp = deleteStamp(JSON.parse(noted.stamps) as Stamps)
  if (stampDevice(stamp) === editor.deviceId) return 'erase'
  if (!noted.recordingDeleted) return 'keep'
  const settled =
    !noted.sizeBytes || stampTime(stamp) + LATE_UNDO <= editor.now()
  return justSynced && settled ? 'erase' : 'wait'
}

/**
 * Erases the audio of deleted entries and recordings: at once for what an
 * earlier run left, and after Undo has gone for each delete from now on.
 * Triggers note those files in `deletedAudio`, so nothing is ever scanned.
 */
export function eraseDeletedAudio(
  { database, services, signal }: Session,
  sync: Observable<{ syncedAt: number | null }>
): () => void {
  let stopped = false
  let { syncedAt } = sync.getState()
  // How far through the serials each stage has come.
  const reached = { planned: 0, due: 0, synced: 0 }
  const running = () => !stopped && !signal.aborted
  const report = (error: unknown) =>
    running() && services.log.failure('erase audio', error)

  async function erase(justSynced: boolean, after = 0): Promise<void> {
    if (!running()) return
    // Holding the writer lets no Undo or pull in between looking and erasing.
    const last = await database.write(async ({ run }) => {
      const batch = await database.query<Noted>(NOTED, [
        after,
        justSynced ? reached.synced : reached.due,
      ])
      for (const noted of batch) {
        const forget = (table: string) =>
          run(table, `DELETE FROM ${table} WHERE recordingId = ?`, [
            noted.recordingId,
          ])
        const fate = verdict(noted, database.editor, justSynced)
        try {
          if (fate === 'erase' && noted.localPath) {
            await services.files.remove(noted.localPath)
            forget('audioFiles')
          }
          if (fate !== 'wait') forget('deletedAudio')
        } catch (error) {
          // It stays noted for the next time, and holds up no other file.
          report(error)
        }
      }
      return batch[BATCH - 1]
    })
    if (last) await erase(justSynced, last.serial)
  }

  async function plan(delayMs: number) {
    const [newest] = await database.query<{ serial: number }>(
      'SELECT serial FROM deletedAudio ORDER BY serial DESC LIMIT 1'
    )
    if (!newest || newest.serial <= reached.planned) return
    reached.planned = newest.serial
    setTimeout(() => {
      reached.due = newest.serial
      erase(false).catch(report)
    }, delayMs)
  }

  plan(0).catch(report)
  const stops = [
    database.subscribe(({ tables }) => {
      if (tables.has('entries') || tables.has('recordings'))
        plan(ERASE_AFTER_MS).catch(report)
    }),
    sync.subscribe((status) => {
      if (status.syncedAt === syncedAt) return
      syncedAt = status.syncedAt
      if (reached.synced === reached.due) return
      reached.synced = reached.due
      erase(true).catch(report)
    }),
  ]
  return () => {
    stopped = true
    stops.forEach((stop) => stop())
  }
}
