import { LIMITS } from '@voice-do-diary/core/model'
import { SECOND } from '@voice-do-diary/core/time'
import type { Recorder, RecorderListener } from '@/ports'
import type { Spec } from '../../../specs/NativeVoiceCapture'
import type { PhoneFiles } from '../storage/files'
import { levelOf } from './level'

/** `onSilenced` gets a second to win the microphone back before the recording ends. */
export function createWavRecorder(
  native: Spec,
  files: PhoneFiles,
  onSilenced: () => void
): Recorder {
  let listener: RecorderListener | undefined
  let currentId = 0
  let grace: ReturnType<typeof setTimeout> | undefined

  function setSilenced(silenced: boolean) {
    clearTimeout(grace)
    if (!silenced) return
    grace = setTimeout(() => listener?.onInterrupted(), SECOND)
    onSilenced()
  }

  native.onEvent(({ id, type, value }) => {
    if (id !== currentId || !listener) return
    if (type === 'level') listener.onLevel(levelOf(value))
    else if (type === 'silenced') setSilenced(value === 1)
    else if (type === 'stopped') listener.onInterrupted()
  })

  return {
    mediaType: () => 'audio/wav',
    start(path, next) {
      listener = next
      return native.startRecording(
        ++currentId,
        files.locate(path),
        LIMITS.maxRecordingMs
      )
    },
    stop() {
      listener = undefined
      clearTimeout(grace)
      return native.stopRecording()
    },
  }
}
