export type SpeechAvailability =
  'ready' | 'downloadable' | 'downloading' | 'unavailable'

export type SpeechEvent =
  /** The recogniser's current guess at the words since the last segment. */
  | { type: 'partial'; text: string }
  /** Words that the recogniser has settled on, usually at a pause. */
  | { type: 'segment'; text: string }
  /** Recognition is over. Starting it again is futile unless `retry`. */
  | { type: 'end'; retry: boolean }

/** On-device recognition of what the running `Recorder` hears. */
export interface Speech {
  availability(): Promise<SpeechAvailability>
  downloadModel(): Promise<void>
  /** Call after the recorder has started. Rejects if it cannot recognise. */
  start(listener: (event: SpeechEvent) => void): Promise<void>
  /**
   * Stops listening; call before the recorder stops. The last words and `end`
   * may follow later, or never.
   */
  finish(): Promise<void>
  /** Frees the recogniser and silences the listener. Safe at any time. */
  release(): Promise<void>
}
