/** A value that changes by itself. A zustand store is one. */
export interface Observable<T> {
  getState: () => T
  subscribe: (listener: (value: T) => void) => () => void
}

export type PermissionState = 'granted' | 'denied' | 'undetermined'

export interface Permissions {
  microphone(): Promise<PermissionState>
  /** Also asks for speech recognition, where that is a second permission. */
  requestMicrophone(): Promise<PermissionState>
  openSettings(page?: 'notifications' | 'alarms'): Promise<void>
}

export interface Haptics {
  play(cue: 'light' | 'medium' | 'heavy' | 'success' | 'warning'): void
}

export interface KeepAwake {
  /** The screen stays on until every holder has called what it was given. */
  hold(): () => void
}

export interface Share {
  /** Opens the share sheet for a file under `cache/`. */
  file(path: string, mediaType: string): Promise<void>
}

export interface Locale {
  /** A BCP 47 tag such as `en-GB`. */
  tag: string
  uses24HourClock: boolean
  timeZone(): string
}

/** Takes no free text, so that what users say cannot reach a log. */
export interface Log {
  failure(operation: string, error: unknown): void
}
