import { addMonths } from 'date-fns/addMonths'
import { startOfMonth } from 'date-fns/startOfMonth'
import { hasPremium, LIMITS, type User } from '../model'

/** The recordings saved in the month that began at `from`. */
export interface Usage {
  from: number
  recordings: number
}

/** The calendar month around a moment, in the device's time zone. */
export function monthAround(now: number): { from: number; until: number } {
  const first = startOfMonth(now)
  return { from: first.getTime(), until: addMonths(first, 1).getTime() }
}

export function usedThisMonth(usage: Usage, now: number): number {
  return usage.from === monthAround(now).from ? usage.recordings : 0
}

export function recordingsLeft(user: User, usage: Usage, now: number): number {
  if (hasPremium(user, now)) return Infinity
  return Math.max(0, LIMITS.freeRecordingsAMonth - usedThisMonth(usage, now))
}
