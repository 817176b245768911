import { MINUTE } from '@voice-do-diary/core/time'
import type { Session } from '@/features/auth'

/** Well past the life of the toast that offers Undo. */
export const ERASE_AFTER_MS = MINUTE
const BATCH = 50

interface Noted {
  serial: number
  recordingId: string
  localPath: string | null
  /** 1 if the delete was undone. */
  live: number | null
}

/** Holds the writer while it looks and erases, so no Undo or pull slips in between. */
function eraseBatch(
  { database, services }: Session,
  after: number,
  upTo: number
) {
  return database.write(async (transaction) => {
    const batch = await database.query<Noted>(
      `SELECT serial, recordingId, localPath,
         recordings.deleted = 0 AND entries.deleted = 0 AS live
       FROM deletedAudio
       LEFT JOIN audioFiles USING (recordingId)
       LEFT JOIN recordings ON recordings.id = recordingId
       LEFT JOIN entries ON entries.id = recordings.entryId
       WHERE serial > ? AND serial <= ? ORDER BY serial LIMIT ${BATCH}`,
      [after, upTo]
    )
    const forget = (table: string, id: string) =>
      transaction.run(table, `DELETE FROM ${table} WHERE recordingId = ?`, [id])
    for (const { recordingId, localPath, live } of batch) {
      try {
        if (localPath && !live) {
          await services.files.remove(localPath)
          forget('audioFiles', recordingId)
        }
        forget('deletedAudio', recordingId)
      } catch (error) {
        // It stays noted for the next time, and holds up no other file.
        services.log.failure('erase audio', error)
      }
    }
    return batch[BATCH - 1]?.serial
  })
}

/**
 * Erases the audio of deleted entries and recordings: at once for what an
 * earlier run left, and after Undo has gone for each delete from now on.
 * Triggers note those files in `deletedAudio`, so nothing is ever scanned.
 */
export function eraseDeletedAudio(session: Session): () => void {
  const { database, services, signal } = session
  let stopped = false
  let planned = 0
  const running = () => !stopped && !signal.aborted
  const report = (error: unknown) =>
    running() && services.log.failure('erase audio', error)

  async function erase(upTo: number) {
    let after: number | undefined = 0
    while (after !== undefined && running())
      after = await eraseBatch(session, after, upTo)
  }

  async function plan(delayMs: number) {
    const [newest] = await database.query<{ serial: number }>(
      'SELECT serial FROM deletedAudio ORDER BY serial DESC LIMIT 1'
    )
    if (!newest || newest.serial <= planned) return
    planned = newest.serial
    setTimeout(() => erase(newest.serial).catch(report), delayMs)
  }

  plan(0).catch(report)
  const unsubscribe = database.subscribe(({ tables }) => {
    if (tables.has('entries') || tables.has('recordings'))
      plan(ERASE_AFTER_MS).catch(report)
  })
  return () => {
    stopped = true
    unsubscribe()
  }
}
