import {
  audioFileName,
  INBOX_ID,
  LIMITS,
  newEntry,
} from '@voice-do-diary/core/model'
import { v5 as uuidFrom } from 'uuid'
import { insertRecording, openDatabase, type Transaction } from '@/db'
import { audioFolder, databaseName } from '@/features/auth'
import type { Files, Services } from '@/ports'
import { humWav, loudnessAt } from '../../test/fakes/voice'
import { type Sample, SAMPLE_PROJECTS, sampleWeek } from './sampleWeek'

const WORDS_A_SECOND = 2.4

// Every device writes the same ids and the same early stamps, so the samples
// never double up in sync and lose to any real edit.
const sampleId = (name: string) => uuidFrom(name, INBOX_ID)
const SAMPLE_EDITOR = { deviceId: 'sample', now: () => 1 }

async function addAudio(
  transaction: Transaction,
  files: Files,
  folder: string,
  sample: Sample
) {
  const transcript = sample.said === true ? sample.body : sample.said
  if (!transcript) return
  const id = sampleId(`recording of ${sample.title}`)
  const durationSec =
    2 + Math.round(transcript.split(' ').length / WORDS_A_SECOND)
  const localPath = `${folder}/${audioFileName(id, 'audio/wav')}`
  const wav = humWav(durationSec)
  await files.remove(localPath)
  await files.append(localPath, wav)
  await insertRecording(transaction, localPath, {
    id,
    entryId: sampleId(sample.title),
    mediaType: 'audio/wav',
    durationSec,
    sizeBytes: wav.length,
    transcript,
    createdAt: sample.createdAt,
    levels: Array.from({ length: LIMITS.levels }, (_, index) =>
      Math.round(100 * loudnessAt((index / LIMITS.levels) * durationSec))
    ),
  })
}

/** Fills an account that is empty on this device. */
export async function addSampleWeek(
  { sql, files }: Services,
  userId: string
): Promise<void> {
  const database = await openDatabase(sql, databaseName(userId), SAMPLE_EDITOR)
  await files.makeFolder(audioFolder(userId))
  await database.write(async (transaction) => {
    if ((await database.select('entries', 'LIMIT 1')).length > 0) return
    for (const [index, [name, color]] of Object.entries(
      SAMPLE_PROJECTS
    ).entries()) {
      await transaction.insert('projects', {
        id: sampleId(name),
        name,
        color,
        isInbox: false,
        sortOrder: index + 1,
        createdAt: index + 1,
      })
    }
    for (const sample of sampleWeek(Date.now())) {
      const {
        project,
        items = [],
        itemsDone = 0,
        said: _said,
        ...fields
      } = sample
      const entryId = sampleId(sample.title)
      await transaction.insert(
        'entries',
        newEntry({
          ...fields,
          id: entryId,
          projectId: project ? sampleId(project) : INBOX_ID,
        })
      )
      for (const [sortOrder, text] of items.entries()) {
        await transaction.insert('checklistItems', {
          id: sampleId(text),
          entryId,
          text,
          sortOrder,
          done: sortOrder < itemsDone,
        })
      }
      await addAudio(transaction, files, audioFolder(userId), sample)
    }
  })
  await database.close()
}
