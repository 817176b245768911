import { audioFileName, type Recording } from '@voice-do-diary/core/model'
import { dayOf } from '@voice-do-diary/core/time'
import { decodeRow, placeholders } from '@/db'
import type { Draft } from '@/features/drafts'
import { eachPage } from './contents'
import type { ExportJob } from './job'

const HANDFUL_BYTES = 1_500_000

/** What a saved recording and a draft's have in common. */
export type Sound = Pick<
  Recording,
  'id' | 'mediaType' | 'createdAt' | 'durationSec' | 'remoteKey'
>

export const soundOf = ({ audio, startedAt }: Draft): Sound | null =>
  audio && { ...audio, createdAt: startedAt, remoteKey: null }

const nameOf = ({ id, mediaType, createdAt }: Sound) =>
  `audio/${dayOf(createdAt)}_${audioFileName(id, mediaType)}`

/** Where the audio is in the zip. If it is not there, it is noted as absent. */
export function zippedAt({ zipped, absent }: ExportJob, sound: Sound) {
  if (zipped.has(sound.id)) return nameOf(sound)
  absent.add(sound.id)
  return null
}

/** Small files are read a few at once, so that their waits for the disk overlap. */
function inHandfuls(recordings: Recording[]): Recording[][] {
  const handfuls: Recording[][] = []
  let room = -1
  for (const recording of recordings) {
    room -= recording.sizeBytes
    if (room < 0) {
      handfuls.push([])
      room = HANDFUL_BYTES - recording.sizeBytes
    }
    handfuls.at(-1)?.push(recording)
  }
  return handfuls
}

export async function writeAudio(job: ExportJob): Promise<void> {
  const { database, files, zip, zipped } = job

  async function readIfThere(path?: string) {
    if (!path) return null
    return files.read(path).catch(async (error: unknown) => {
      // A file that is there but cannot be read must fail the export.
      if ((await files.size(path)) !== null) throw error
      return null
    })
  }

  async function add(sound: Sound, bytes?: Uint8Array | null) {
    if (!bytes) return
    await zip.addAudio(nameOf(sound), bytes)
    zipped.add(sound.id)
    job.advance(1, bytes.length)
  }

  await eachPage(database, 'recordings', async (rows, ids) => {
    const held = await database.query<{ id: string; path: string }>(
      `SELECT recordingId AS id, localPath AS path FROM audioFiles
       WHERE recordingId IN (${placeholders(ids)})`,
      ids
    )
    const paths = new Map(held.map(({ id, path }) => [id, path]))
    const recordings = rows.map((row) => decodeRow('recordings', row))
    for (const handful of inHandfuls(recordings)) {
      const audio = await Promise.all(
        handful.map(({ id }) => readIfThere(paths.get(id)))
      )
      for (const [index, recording] of handful.entries())
        await add(recording, audio[index])
    }
  })
  for (const draft of job.drafts) {
    const sound = soundOf(draft)
    if (sound) await add(sound, await readIfThere(draft.audio?.path))
  }
}
