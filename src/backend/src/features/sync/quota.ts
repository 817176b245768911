import type { Change } from '@voice-do-diary/core/sync'

/** A full account may grow this much more by edits to what it has. */
const ROOM_FOR_EDITS = 1.1

const bytesOf = (changes: Change[]) =>
  Buffer.byteLength(JSON.stringify(changes))

/** Whether `after` may replace `before` in an account that uses this share of its quota. */
export function hasRoom(
  fullness: number,
  before: Change | undefined,
  after: Change[]
): boolean {
  if (!before) return fullness < 1
  return fullness < ROOM_FOR_EDITS || bytesOf(after) <= bytesOf([before])
}
