import { SECOND } from '@voice-do-diary/core/time'
import type { Speech, SpeechEvent } from '@/ports'
import type { Spec } from '../../../specs/NativeVoiceCapture'
import { chooseSpeechModel, type SpeechModel } from './speechModel'

/** Android's numbers for no permission, and for an unknown or missing language. */
const LASTING_ERRORS = [9, 12, 13]
const DOWNLOAD_CHECK_MS = 3 * SECOND

export function createAndroidSpeech(native: Spec, tag: string) {
  // Until the recogniser says otherwise, it is worth trying.
  let model: SpeechModel = { language: tag, availability: 'ready' }
  let checking = Promise.resolve()
  let attempt: { id: number; listener(event: SpeechEvent): void } | undefined
  let lastId = 0

  function end(retry: boolean) {
    const ended = attempt
    attempt = undefined
    ended?.listener({ type: 'end', retry })
  }

  native.onEvent(({ id, type, text, value }) => {
    if (id !== attempt?.id) return
    if (type === 'partial' || type === 'segment')
      attempt.listener({ type, text })
    if (type === 'speechEnd') end(!LASTING_ERRORS.includes(value))
  })

  // A check and a recognition share one connection to the service, so they take turns.
  async function availability() {
    if (attempt) return model.availability
    checking = native.getLanguages(tag).then(
      (lists) => void (model = chooseSpeechModel(tag, lists)),
      () => {}
    )
    await checking
    return model.availability
  }

  const speech: Speech = {
    availability,
    async downloadModel() {
      await native.downloadModel(model.language)
      // Android 13 does not announce the end of a download.
      do {
        await new Promise<void>((wake) => setTimeout(wake, DOWNLOAD_CHECK_MS))
      } while ((await availability()) === 'downloading')
    },
    async start(listener) {
      const id = ++lastId
      attempt = { id, listener }
      await checking
      if (id === attempt?.id) await native.startRecognition(id, model.language)
    },
    // Recognition finishes by itself when the recorder's audio ends.
    finish: async () => {},
    async release() {
      attempt = undefined
      native.cancelRecognition()
    },
  }

  return {
    speech,
    hasModel: () => model.availability === 'ready',
    giveUp() {
      native.cancelRecognition()
      end(false)
    },
  }
}
