import type { Speech, SpeechAvailability, SpeechEvent } from '@/ports'

const WORD_MS = 220

/** Hears its script word by word, and the rest of it when told to finish. */
export class FakeSpeech implements Speech {
  state: SpeechAvailability = 'ready'
  private listener: ((event: SpeechEvent) => void) | null = null
  private timer?: ReturnType<typeof setInterval>
  private unheard: string[] = []
  private segment: string[] = []

  constructor(public script: () => string = () => '') {}

  get listening() {
    return this.listener !== null
  }

  async availability() {
    return this.state
  }

  async downloadModel() {
    this.state = 'ready'
  }

  async start(listener: (event: SpeechEvent) => void) {
    if (this.state !== 'ready') throw new Error('Recognition is unavailable')
    await this.release()
    this.listener = listener
    this.unheard = this.script().split(/\s+/).filter(Boolean)
    this.segment = []
    this.timer = setInterval(() => this.hearWord(), WORD_MS)
  }

  async finish() {
    clearInterval(this.timer)
    this.segment.push(...this.unheard.splice(0))
    this.endSegment()
    this.emit({ type: 'end', retry: true })
  }

  async release() {
    clearInterval(this.timer)
    this.listener = null
  }

  emit(event: SpeechEvent) {
    this.listener?.(event)
  }

  private hearWord() {
    const word = this.unheard.shift()
    if (!word) return
    this.segment.push(word)
    this.emit({ type: 'partial', text: this.segment.join(' ') })
    // Phones settle their words at a pause, then start the next guess afresh.
    if (/[.!?]$/.test(word)) this.endSegment()
  }

  private endSegment() {
    this.emit({ type: 'segment', text: this.segment.splice(0).join(' ') })
  }
}
