import { type Day, shiftDay } from '../../time'
import { readNumber } from '../language/numbers'
import { phrases } from '../language/phrases'
import { keyAt } from '../language/words'
import { MONTHS, WEEKDAYS } from '../lexicon/time'
import {
  monthStart,
  nextDayCalled,
  nextWeekday,
  nthWeekday,
  shiftMonth,
} from './calendar'
import type { Context, Reader, Reading } from './reading'

const SOME_MONTH = phrases('of|in the|this|next|every|each month')
const FROM_NOW = phrases('from now|today')

/** The first day still to come that `dayIn` picks from the month named here. */
function readInMonth(
  { words, today }: Context,
  at: number,
  dayIn: (month: Day) => Day
): Reading | null {
  const upcoming = (month: Day, step: number) =>
    dayIn(dayIn(month) < today ? shiftMonth(month, step) : month)
  const which = keyAt(words, at + 1)
  if (SOME_MONTH.startAt(words, at))
    return {
      day: upcoming(which === 'next' ? shiftMonth(today, 1) : today, 1),
      to: SOME_MONTH.skip(words, at),
      ...(/^(every|each)$/.test(which) && { repeats: true }),
    }
  const name = /^(of|in)$/.test(keyAt(words, at)) && MONTHS.get(which)
  const month = name && nextDayCalled(`${name} 1`, monthStart(today))
  return month ? { day: upcoming(month, 12), to: at + 2 } : null
}

/** "The first Monday of March", "the last Friday of the month", "two Fridays from now". */
export const readCountedWeekday: Reader = (context, from) => {
  const { words, today } = context
  const at = keyAt(words, from) === 'the' ? from + 1 : from
  const count =
    keyAt(words, at) === 'last'
      ? { value: -1, ordinal: true, to: at + 1 }
      : readNumber(words, at)
  if (!count || ![-1, 1, 2, 3, 4].includes(count.value)) return null
  const name = WEEKDAYS.get(keyAt(words, count.to).replace(/days$/, 'day'))
  if (!name) return null
  const end = count.to + 1
  if (count.ordinal)
    return readInMonth(context, end, (month) =>
      nthWeekday(name, count.value, month)
    )
  if (!FROM_NOW.startAt(words, end)) return null
  const day = nextWeekday(name, shiftDay(today, count.value * 7 - 6))
  return { day, to: FROM_NOW.skip(words, end) }
}
