import { LIMITS } from '@voice-do-diary/core/model'
import { createStore } from 'zustand'
import type { PermissionState, Services, SpeechAvailability } from '@/ports'

/** The longest recording, and as much again for the database. */
const ROOM_NEEDED = 2 * LIMITS.uploadBytes

/** Looked up ahead of a press, so that the press itself waits for nothing. */
export function createReadiness({ permissions, files, speech, log }: Services) {
  const state = createStore(() => ({
    microphone: 'undetermined' as PermissionState,
    speech: 'ready' as SpeechAvailability,
    diskFull: false,
  }))
  const report = (error: unknown) => log.failure('prepare to record', error)
  const checkSpeech = async () =>
    state.setState({ speech: await speech.availability() })

  return {
    state,
    refresh: () =>
      Promise.all([
        permissions
          .microphone()
          .then((microphone) => state.setState({ microphone })),
        files
          .freeBytes()
          .then((free) => state.setState({ diskFull: free < ROOM_NEEDED })),
        checkSpeech(),
      ]).catch(report),
    askForMicrophone: () =>
      permissions
        .requestMicrophone()
        .then((microphone) => state.setState({ microphone }))
        .then(checkSpeech)
        .catch(report),
    downloadSpeechModel() {
      state.setState({ speech: 'downloading' })
      speech.downloadModel().finally(checkSpeech).catch(report)
    },
  }
}
