import {
  type Deadline,
  deadlineAt,
  MINUTE,
  momentAt,
  shiftDay,
  type WallTime,
} from '../../time'
import { phrases } from '../language/phrases'
import type { Word } from '../language/words'
import type { Clock, Half, When } from './reading'

export interface Present extends WallTime {
  now: number
  timeZone: string
}

const NOON = 12 * 60
const EVENING = 17 * 60
const MORNING_THINGS = phrases('wake, get up, alarm, breakfast, sunrise')
const EVENING_THINGS = phrases(`
  dinner|supper|drinks|party|movie|film|cinema|concert|gig|pub|theatre|theater|restaurant
  a table, book club`)
const NIGHT_THINGS = phrases('to|in|for bed, bedtime, to sleep')

const minutesOf = ({ hour, minute }: Clock, half: Half) =>
  (hour % 12) * 60 + minute + (half === 'pm' ? NOON : 0)

/** "At 3" is in the afternoon, and "at 8" in the morning unless that has gone. */
function everydayHalf(
  clock: Clock,
  { day, repeats }: When,
  words: Word[],
  present: Present
): Half {
  if (clock.hour === 12) return 'pm'
  if (clock.hour >= 4 && MORNING_THINGS.occurIn(words)) return 'am'
  if (clock.hour <= 6 || (clock.hour <= 9 && EVENING_THINGS.occurIn(words)))
    return 'pm'
  if (NIGHT_THINGS.occurIn(words)) return 'pm'
  const morningHasGone = minutesOf(clock, 'am') <= present.minutes
  if (day || repeats) return day === present.day && morningHasGone ? 'pm' : 'am'
  const eveningIsNear = clock.hour <= 9 || present.minutes >= EVENING
  return morningHasGone &&
    eveningIsNear &&
    minutesOf(clock, 'pm') > present.minutes
    ? 'pm'
    : 'am'
}

function minutesFor(
  clock: Clock,
  when: When,
  words: Word[],
  present: Present
): number {
  const { partOfDay } = when
  if (partOfDay === 'night' && clock.half !== 'pm' && clock.hour % 12 < 5) {
    // "Tonight at one" is after midnight, and "tonight at twelve" just before it.
    const minutes = minutesOf(clock, 'am')
    return (when.day || minutes <= 0 ? 2 * NOON : 0) + (minutes || -1)
  }
  const told =
    clock.half ?? (partOfDay && (partOfDay === 'morning' ? 'am' : 'pm'))
  return minutesOf(clock, told ?? everydayHalf(clock, when, words, present))
}

export function resolve(when: When, words: Word[], present: Present): Deadline {
  const { clock, minutesFromNow, partOfDay } = when
  if (minutesFromNow !== undefined)
    return deadlineAt(
      (Math.round(present.now / MINUTE) + minutesFromNow) * MINUTE
    )
  const tomorrow = shiftDay(present.day, 1)
  if (!clock)
    return (
      when.day ??
      (partOfDay === 'morning' && present.minutes >= 7 * 60
        ? tomorrow
        : present.day)
    )
  const minutes = minutesFor(clock, when, words, present)
  // "By Thursday noon", said on a Thursday morning, is today.
  const mayBeToday =
    !when.day || (when.weekdayOnly && when.day === shiftDay(present.day, 7))
  const day =
    mayBeToday && minutes > present.minutes
      ? present.day
      : (when.day ?? tomorrow)
  return deadlineAt(momentAt({ day, minutes }, present.timeZone))
}
