import type { Rows, TableName } from '../model'

/**
 * When and where a field was written: nine base-36 digits of milliseconds, a
 * dot and the device's id. Stamps compare as text, so the id breaks ties.
 */
export type Stamp = string

/** A field with no stamp has never been edited, and loses to any edit. */
export type Stamps = Record<string, Stamp>

export interface Stamped<T extends TableName = TableName> {
  row: Rows[T]
  stamps: Stamps
}

export interface Editor {
  deviceId: string
  now: () => number
}

const TIME_DIGITS = 9

/** Stops some 90 years short of the last stamp, so that a later one can follow. */
export const STAMP_PATTERN = /^[0-9a-y][0-9a-z]{8}\.[\w-]{1,36}$/

export function stampTime(stamp: Stamp): number {
  return parseInt(stamp.slice(0, TIME_DIGITS), 36)
}

export function stampDevice(stamp: Stamp): string {
  return stamp.slice(TIME_DIGITS + 1)
}

export function isLater(stamp: Stamp = '', than: Stamp = ''): boolean {
  return stamp > than
}

/** Edits as the device that made a stamp, at the moment it did. */
export function editorOf(stamp: Stamp): Editor {
  return { deviceId: stampDevice(stamp), now: () => stampTime(stamp) }
}

export function updatedAt(stamps: Stamps): number {
  return Math.max(0, ...Object.values(stamps).map(stampTime))
}

/** Later than anything on the row, even on a phone whose clock is behind. */
export function nextStamp(stamps: Stamps, editor: Editor): Stamp {
  const time = Math.max(editor.now(), updatedAt(stamps) + 1)
  return `${time.toString(36).padStart(TIME_DIGITS, '0')}.${editor.deviceId}`
}
