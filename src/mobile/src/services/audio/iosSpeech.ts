import type Voice from '@react-native-voice/voice'
import type { Speech, SpeechEvent } from '@/ports'
import { startWatchdog, type Watchdog } from './watchdog'

/** No locale, which means the phone's own dictation language. */
const SYSTEM_LANGUAGE = ''
/** Apple's numbers for a missing model and for dictation being turned off. */
const LASTING_ERROR = /^(102|201)\//

interface PatchedResults {
  value?: string[]
  settled?: boolean
}

interface Attempt {
  listener(event: SpeechEvent): void
  watchdog: Watchdog
}

/** Relies on our patch of the library, which keeps recognition on the phone. */
export function createIosSpeech(voice: typeof Voice): Speech {
  let attempt: Attempt | undefined

  function detach() {
    const detached = attempt
    attempt = undefined
    detached?.watchdog.stop()
    return detached
  }
  const end = (retry: boolean) => detach()?.listener({ type: 'end', retry })

  // The library subscribes these at its first start, and ignores any set later.
  voice.onSpeechResults = ({ value, settled }: PatchedResults) =>
    attempt?.listener({
      type: settled ? 'segment' : 'partial',
      text: value?.[0] ?? '',
    })
  voice.onSpeechVolumeChanged = () => attempt?.watchdog.beat()
  voice.onSpeechEnd = () => end(true)
  voice.onSpeechError = ({ error }) =>
    end(!LASTING_ERROR.test(error?.message ?? ''))

  return {
    availability: async () =>
      (await voice.isAvailable()) ? 'ready' : 'unavailable',
    downloadModel: () =>
      Promise.reject(new Error('Only iOS itself downloads dictation models')),
    async start(listener) {
      detach()
      // A change of headset stops the library's audio engine without a word.
      const mine = { listener, watchdog: startWatchdog(() => end(true)) }
      attempt = mine
      try {
        await voice.start(SYSTEM_LANGUAGE)
      } catch (error) {
        if (attempt === mine) detach()
        throw error
      }
    },
    async finish() {
      attempt?.watchdog.stop()
      await voice.stop()
    },
    async release() {
      detach()
      await voice.destroy()
    },
  }
}
