import type { Files, Recorder, RecorderListener } from '@/ports'
import { humSamples, loudnessAt, wavHeader } from './voice'

const STEP_SEC = 0.1

/** Writes a playable hum as time passes, as a real recorder writes a voice. */
export class FakeRecorder implements Recorder {
  private listener: RecorderListener | null = null
  private timer?: ReturnType<typeof setInterval>
  private written = Promise.resolve()

  constructor(private readonly files: Files) {}

  get recording() {
    return this.listener !== null
  }

  mediaType() {
    return 'audio/wav' as const
  }

  async start(path: string, listener: RecorderListener) {
    if (this.listener) throw new Error('Already recording')
    this.listener = listener
    await this.files.append(path, wavHeader())
    let steps = 0
    this.timer = setInterval(() => {
      const seconds = STEP_SEC * steps++
      listener.onLevel(loudnessAt(seconds))
      this.written = this.files
        .append(path, humSamples(seconds, STEP_SEC))
        .catch(listener.onInterrupted)
    }, STEP_SEC * 1000)
  }

  async stop() {
    clearInterval(this.timer)
    this.listener = null
    await this.written
  }

  /** As a phone call does. */
  interrupt() {
    this.listener?.onInterrupted()
  }
}
