import type { Recorder, Services, Speech } from '@/ports'
import type { Spec } from '../../../specs/NativeVoiceCapture'
import type { PhoneFiles } from '../storage/files'
import { createAndroidSpeech } from './androidSpeech'
import { createWavRecorder } from './wavRecorder'

const cannotRecognise = () =>
  Promise.reject(new Error('Speech cannot be recognised'))

const NO_SPEECH: Speech = {
  availability: async () => 'unavailable',
  downloadModel: cannotRecognise,
  start: cannotRecognise,
  finish: async () => {},
  release: async () => {},
}

/** Records WAV where the recogniser can hear it, and the smaller AAC where it cannot. */
export function createAndroidListening(
  native: Spec | null,
  aac: Recorder,
  files: PhoneFiles,
  language: string
): Pick<Services, 'recorder' | 'speech'> {
  if (!native) return { recorder: aac, speech: NO_SPEECH }

  const { speech, hasModel, giveUp } = createAndroidSpeech(native, language)
  // A recogniser that ignores the pipe opens the microphone itself, silencing the file.
  const wav = createWavRecorder(native, files, giveUp)
  let active = aac

  return {
    recorder: {
      mediaType: () => (hasModel() ? wav : aac).mediaType(),
      start(path, listener) {
        // The model may have come or gone since the file was named.
        active = path.endsWith('.wav') ? wav : aac
        return active.start(path, listener)
      },
      stop: () => active.stop(),
    },
    speech: {
      ...speech,
      start: (listener) =>
        active === wav ? speech.start(listener) : cannotRecognise(),
    },
  }
}
