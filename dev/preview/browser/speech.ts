import type { Speech, SpeechAvailability } from '@/ports'

interface Recognition {
  onresult:
    | ((event: {
        resultIndex: number
        results: SpeechRecognitionResultList
      }) => void)
    | null
  onend: (() => void) | null
  start(): void
  stop(): void
  abort(): void
}

declare const SpeechRecognition: {
  new (): Recognition
  available?(
    options: typeof ON_DEVICE
  ): Promise<'available' | Exclude<SpeechAvailability, 'ready'>>
  install(options: typeof ON_DEVICE): Promise<boolean>
}

const LANGUAGE = 'en-US'
// Without this flag the browser would send the audio to its maker.
const ON_DEVICE = { langs: [LANGUAGE], processLocally: true }

export function createBrowserSpeech(): Speech {
  let recognition: Recognition | undefined
  return {
    async availability() {
      if (typeof SpeechRecognition === 'undefined') return 'unavailable'
      const state =
        (await SpeechRecognition.available?.(ON_DEVICE)) ?? 'unavailable'
      return state === 'available' ? 'ready' : state
    },
    downloadModel: async () =>
      void (await SpeechRecognition.install(ON_DEVICE)),
    async start(listener) {
      recognition = Object.assign(new SpeechRecognition(), {
        lang: LANGUAGE,
        processLocally: true,
        continuous: true,
        interimResults: true,
      })
      recognition.onend = () => listener({ type: 'end', retry: true })
      recognition.onresult = ({ resultIndex, results }) => {
        let partial = ''
        for (const result of Array.from(results).slice(resultIndex)) {
          const text = result.item(0).transcript
          if (result.isFinal) listener({ type: 'segment', text })
          else partial += text
        }
        listener({ type: 'partial', text: partial })
      }
      recognition.start()
    },
    finish: async () => recognition?.stop(),
    async release() {
      if (!recognition) return
      recognition.onresult = recognition.onend = null
      recognition.abort()
    },
  }
}
