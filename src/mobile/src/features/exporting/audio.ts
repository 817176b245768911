import { audioFileName, type Recording } from '@voice-do-diary/core/model'
import { dayOf } from '@voice-do-diary/core/time'
import { decodeRow, placeholders } from '@/db'
import type { Draft } from '@/features/drafts'
import { eachPage, VISIBLE } from './contents'
import type { ExportJob } from './job'

/** What a saved recording and a draft's have in common. */
export type Sound = Pick<
  Recording,
  'id' | 'mediaType' | 'createdAt' | 'durationSec' | 'remoteKey'
>

export const soundOf = ({ audio, startedAt }: Draft): Sound | null =>
  audio && { ...audio, createdAt: startedAt, remoteKey: null }

const nameOf = ({ id, mediaType, createdAt }: Sound) =>
  `audio/${dayOf(createdAt)}_${audioFileName(id, mediaType)}`

/** Where the audio is in the zip, if it is there. */
export const zippedAt = ({ absent }: ExportJob, sound: Sound) =>
  absent.has(sound.id) ? null : nameOf(sound)

export async function writeAudio(job: ExportJob): Promise<void> {
  const { database, files, zip, absent } = job

  // A file that is there but cannot be read must fail the export.
  const readIfThere = (path: string) =>
    files.read(path).catch(async (error: unknown) => {
      if ((await files.size(path)) !== null) throw error
      return null
    })

  async function copy(sound: Sound, path?: string) {
    const bytes = path ? await readIfThere(path) : null
    if (bytes) await zip.addAudio(nameOf(sound), bytes)
    else absent.add(sound.id)
    if (path) job.advance(1, bytes?.length)
  }

  await eachPage(
    database,
    'recordings',
    VISIBLE.recordings,
    async (rows, ids) => {
      const held = await database.query<{ id: string; path: string }>(
        `SELECT recordingId AS id, localPath AS path FROM audioFiles
       WHERE recordingId IN (${placeholders(ids)})`,
        ids
      )
      const paths = new Map(held.map(({ id, path }) => [id, path]))
      for (const row of rows) {
        const recording = decodeRow('recordings', row)
        await copy(recording, paths.get(recording.id))
      }
    }
  )
  for (const draft of job.drafts) {
    const sound = soundOf(draft)
    if (sound) await copy(sound, draft.audio?.path)
  }
}
