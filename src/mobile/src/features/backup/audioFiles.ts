import type { MediaType } from '@voice-do-diary/core/model'
import { type Database, placeholders } from '@/db'

/** `local` is waiting its turn; `uploading` includes the waits between tries. */
export type UploadState = 'local' | 'uploading' | 'uploaded' | 'failed'

export interface AudioFile {
  localPath: string
  uploadState: UploadState
}

export interface Upload {
  id: string
  mediaType: MediaType
  localPath: string
  /** Non-zero while the server has yet to hear of the recording. */
  dirty: number
}

const LIVE_UPLOADS = `SELECT recordings.id, mediaType, localPath, recordings.dirty
  FROM audioFiles
  CROSS JOIN recordings ON recordings.id = recordingId AND recordings.deleted = 0
  CROSS JOIN entries ON entries.id = entryId AND entries.deleted = 0`

export async function findAudioFile(
  database: Database,
  recordingId: string
): Promise<AudioFile | null> {
  const [file] = await database.query<AudioFile>(
    'SELECT localPath, uploadState FROM audioFiles WHERE recordingId = ?',
    [recordingId]
  )
  return file ?? null
}

/** Ids grow with time, so a new recording goes ahead of an old backlog. */
export async function newestWaiting(
  database: Database
): Promise<Upload | undefined> {
  return (
    await database.query<Upload>(
      `${LIVE_UPLOADS} WHERE uploadState = 'local' ORDER BY recordingId DESC LIMIT 1`
    )
  )[0]
}

export async function findUpload(
  database: Database,
  id: string
): Promise<Upload | undefined> {
  return (
    await database.query<Upload>(`${LIVE_UPLOADS} WHERE recordingId = ?`, [id])
  )[0]
}

export function setUploadState(
  database: Database,
  id: string,
  state: UploadState
): Promise<void> {
  return database.write((transaction) =>
    transaction.run(
      'audioFiles',
      'UPDATE audioFiles SET uploadState = ? WHERE recordingId = ?',
      [state, id]
    )
  )
}

export function requeue(
  database: Database,
  states: UploadState[]
): Promise<void> {
  return database.write((transaction) =>
    transaction.run(
      'audioFiles',
      `UPDATE audioFiles SET uploadState = 'local' WHERE uploadState IN (${placeholders(states)})`,
      states
    )
  )
}

export async function countFailed(database: Database): Promise<number> {
  const [row] = await database.query(
    `SELECT count(*) AS failed FROM (${LIVE_UPLOADS} WHERE uploadState = 'failed')`
  )
  return Number(row?.failed)
}
