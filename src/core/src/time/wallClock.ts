import type { Day } from './day'
import { DAY, MINUTE } from './units'

export interface WallTime {
  day: Day
  /** Minutes since midnight, as the clock shows them. */
  minutes: number
}

let lastClock: { timeZone: string; format: Intl.DateTimeFormat } | undefined

function clockIn(timeZone: string): Intl.DateTimeFormat {
  if (lastClock?.timeZone !== timeZone) {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    })
    lastClock = { timeZone, format }
  }
  return lastClock.format
}

export function isTimeZone(timeZone: string): boolean {
  try {
    clockIn(timeZone)
    return true
  } catch {
    return false
  }
}

/** Read off the clock's digits, since Hermes cannot be relied on to name an offset. */
function offsetAt(moment: number, timeZone: string): number {
  // Hermes refuses some names that phones report, such as Asia/Kolkata.
  if (!isTimeZone(timeZone))
    return -new Date(moment).getTimezoneOffset() * MINUTE
  const shown = clockIn(timeZone).format(moment).match(/\d+/g) ?? []
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = shown.map(Number)
  const wall = Date.UTC(year, month - 1, day, hour % 24, minute)
  return wall - Math.floor(moment / MINUTE) * MINUTE
}

export function wallTimeAt(moment: number, timeZone: string): WallTime {
  const wall = new Date(moment + offsetAt(moment, timeZone))
  return {
    day: wall.toISOString().slice(0, 10),
    minutes: wall.getUTCHours() * 60 + wall.getUTCMinutes(),
  }
}

/** A time that the clocks skip moves forward; one they repeat is its first. */
export function momentAt({ day, minutes }: WallTime, timeZone: string): number {
  const wall = Date.parse(day) + minutes * MINUTE
  const before = offsetAt(wall - DAY, timeZone)
  if (offsetAt(wall - before, timeZone) === before) return wall - before
  const after = offsetAt(wall + DAY, timeZone)
  return wall - (offsetAt(wall - after, timeZone) === after ? after : before)
}
