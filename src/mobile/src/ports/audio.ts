import type { MediaType } from '@voice-do-diary/core/model'

export interface RecorderListener {
  /** Loudness from 0 to 1, about ten times a second. */
  onLevel(level: number): void
  /** A call, a full disk or the system ended the recording. `stop` follows. */
  onInterrupted(): void
}

export interface Recorder {
  /** What the next recording will be, so that its draft can name the file. */
  mediaType(): MediaType
  /** Writes to `path` as it goes, so the file plays even after a crash. */
  start(path: string, listener: RecorderListener): Promise<void>
  /** Resolves once the file is closed. Safe to call at any time. */
  stop(): Promise<void>
}

export interface PlayerListener {
  onProgress(positionMs: number): void
  onEnd(): void
}

export interface Player {
  /** Replaces whatever is playing. Rejects if the file cannot be played. */
  play(path: string, fromMs: number, listener: PlayerListener): Promise<void>
  seek(positionMs: number): Promise<void>
  /** The listener hears nothing more. Safe to call at any time. */
  stop(): Promise<void>
}
