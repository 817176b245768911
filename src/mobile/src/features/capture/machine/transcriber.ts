import { SECOND } from '@voice-do-diary/core/time'
import type { Speech, SpeechEvent } from '@/ports'
import { hear, NO_WORDS, settleGuess, type Words } from './transcript'

const LAST_WORDS_WAIT = 2 * SECOND
const MAX_FAILURES = 3
/** An attempt that lasts this long ended in a pause, and did not fail. */
const HEALTHY_RUN = 3 * SECOND

/** No call to the recogniser may fail or hold up the audio. */
async function atMost(ms: number, work: Promise<unknown>): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined
  const late = new Promise<void>((resolve) => (timer = setTimeout(resolve, ms)))
  await Promise.race([work.catch(() => {}), late])
  clearTimeout(timer)
}

interface Listener {
  onWords(words: Words): void
  onListening(listening: boolean): void
}

/** Keeps a recogniser going for one recording, restarting it when it ends early. */
export function startTranscriber(speech: Speech, listener: Listener) {
  let words = NO_WORDS
  let finishing = false
  let released = false
  let starting = Promise.resolve()

  function update(next: Words) {
    if (released || next === words) return
    words = next
    listener.onWords(words)
  }

  /** Resolves when recognition ends, to whether another try makes sense. */
  const attempt = () =>
    new Promise<boolean>((resolve) => {
      let over = false
      function onEvent(event: SpeechEvent) {
        if (over) return
        if (event.type !== 'end')
          return update(hear(words, event.type, event.text))
        over = true
        if (words.guess) update(settleGuess(words))
        resolve(event.retry)
      }
      starting = speech.start(onEvent).then(
        () => listener.onListening(true),
        () => resolve(false)
      )
    })

  async function listen() {
    for (let failures = 0; failures < MAX_FAILURES;) {
      const before = { words, time: Date.now() }
      const retry = await attempt()
      if (finishing) return
      if (!retry) break
      const worked =
        words !== before.words || Date.now() - before.time >= HEALTHY_RUN
      failures = worked ? 0 : failures + 1
    }
    listener.onListening(false)
  }
  const ended = listen()

  return {
    finish() {
      finishing = true
      return atMost(
        SECOND,
        starting.then(() => (released ? undefined : speech.finish()))
      )
    },
    async close({ waitForWords }: { waitForWords: boolean }) {
      if (waitForWords) await atMost(LAST_WORDS_WAIT, ended)
      released = true
      await atMost(SECOND, speech.release())
    },
  }
}
