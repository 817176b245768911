import type { Recording } from '@voice-do-diary/core/model'
import type { Transaction } from './transaction'

export async function insertRecording(
  transaction: Transaction,
  localPath: string,
  recording: Omit<Recording, 'deleted' | 'remoteKey'>
): Promise<void> {
  await transaction.insert('recordings', { ...recording, remoteKey: null })
  transaction.run(
    'audioFiles',
    'INSERT INTO audioFiles (recordingId, localPath) VALUES (?, ?)',
    [recording.id, localPath]
  )
}
