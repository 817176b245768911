import type { Recording } from '@voice-do-diary/core/model'
import { useLiveQuery } from '@/db'
import { findAudioFile } from './audioFiles'
import { useBackup } from './BackupProvider'

/** Null when this phone has no file for the recording. */
export function useAudioFile(id: string) {
  return useLiveQuery({
    key: ['audioFile', id],
    tables: ['audioFiles'],
    read: (database) => findAudioFile(database, id),
  })
}

export function useAudioSource(recording: Recording) {
  const { locate } = useBackup()
  const file = useAudioFile(recording.id)
  return {
    /** Made on another device and never backed up. */
    elsewhere: file === null && !recording.remoteKey,
    locate: () => locate(recording),
  }
}
