import { addBusinessDays } from 'date-fns/addBusinessDays'
import { type Day, dayOf, dayStart, shiftDay } from '../../time'
import { endsPhrase } from '../language/grammar'
import { readNumber } from '../language/numbers'
import { phrases } from '../language/phrases'
import { keyAt, type Word } from '../language/words'
import { shiftMonth } from './calendar'
import type { Reader, When } from './reading'
import { readDate } from './readDate'
import { readNearDay, readWeekday } from './readDay'
import { readHoliday } from './readPeriod'

type Unit = 'minutes' | 'days' | 'workdays' | 'months'

interface Duration {
  amount: number
  unit: Unit
  to: number
}

const AMOUNTS = [
  { value: 0.75, said: phrases('three quarters of an') },
  { value: 0.5, said: phrases('a? half a|an?') },
  { value: 0.25, said: phrases('a? quarter of? an?') },
  { value: 2, said: phrases('a? couple of?') },
  { value: 3, said: phrases('a? few') },
  { value: 1, said: phrases('a|an|another') },
]
const UNITS = [
  { unit: 'minutes', size: 1, said: phrases('minute|minutes|min|mins') },
  { unit: 'minutes', size: 60, said: phrases('hour|hours|hr|hrs') },
  { unit: 'days', size: 1, said: phrases('day|days') },
  { unit: 'days', size: 7, said: phrases('week|weeks|wk|wks') },
  { unit: 'days', size: 14, said: phrases('fortnight|fortnights') },
  {
    unit: 'workdays',
    size: 1,
    said: phrases('business|working|work day|days'),
  },
  { unit: 'months', size: 1, said: phrases('month|months') },
  { unit: 'months', size: 12, said: phrases('year|years') },
] as const
const ONE_AWAY = phrases('the day|week before|after')
const AND_A_HALF = phrases('and a half')
const WITHIN = phrases(
  'in|within about|around|like|exactly|roughly?, in|within the next'
)
const FROM_NOW = phrases('from now, hence')
const LARGEST_AMOUNT = 500
const DAYS_A_MONTH = 30

function readAmount(words: Word[], at: number) {
  if (ONE_AWAY.startAt(words, at)) return { value: 1, to: at + 1 }
  const amount = AMOUNTS.find(({ said }) => said.startAt(words, at))
  if (amount)
    return { value: amount.value, to: at + amount.said.lengthAt(words, at) }
  const number = readNumber(words, at)
  return number && !number.ordinal && number.value <= LARGEST_AMOUNT
    ? number
    : null
}

/** "Ten minutes", "two and a half hours", "an hour and a half". */
function readDuration(words: Word[], at: number): Duration | null {
  const amount = readAmount(words, at)
  if (!amount) return null
  const unitAt = amount.to + AND_A_HALF.lengthAt(words, amount.to)
  const measure = UNITS.find(({ said }) => said.startAt(words, unitAt))
  if (!measure) return null
  const unitEnd = unitAt + measure.said.lengthAt(words, unitAt)
  const to = unitEnd + AND_A_HALF.lengthAt(words, unitEnd)
  const half = unitAt > amount.to || to > unitEnd ? 0.5 : 0
  return {
    amount: (amount.value + half) * measure.size,
    unit: measure.unit,
    to,
  }
}

/** Adds the second part of "an hour and ten minutes". */
function readFullDuration(words: Word[], at: number): Duration | null {
  const first = readDuration(words, at)
  if (!first) return null
  const second = readDuration(
    words,
    first.to + (keyAt(words, first.to) === 'and' ? 1 : 0)
  )
  return second?.unit === first.unit && second.amount < first.amount
    ? { ...second, amount: first.amount + second.amount }
    : first
}

function after(day: Day, amount: number, unit: Unit): When {
  const whole = Math.trunc(amount)
  switch (unit) {
    case 'minutes':
      return { minutesFromNow: Math.round(amount) }
    case 'days':
      return { day: shiftDay(day, whole) }
    case 'workdays':
      return { day: dayOf(addBusinessDays(dayStart(day), whole)) }
    case 'months':
      return {
        day: shiftDay(
          shiftMonth(day, whole),
          Math.round((amount - whole) * DAYS_A_MONTH)
        ),
      }
  }
}

/** "In ten minutes", "a week from Friday". "For two hours" is only a length. */
export const readDelay: Reader = (context, at) => {
  const { words, today, lead } = context
  const within = WITHIN.lengthAt(words, at)
  const duration = readFullDuration(words, at + within)
  if (!duration) return null
  const { amount, unit, to } = duration

  const link = keyAt(words, to)
  const isLinked =
    /^(from|after|before)$/.test(link) ||
    (link === 'on' && lead !== 'for' && amount % 7 === 0)
  const baseAt = isLinked ? to + 1 : to
  if (
    unit !== 'minutes' &&
    (isLinked || (lead !== 'for' && amount % 7 === 0))
  ) {
    const linked = { ...context, lead: 'on' }
    const base =
      readNearDay(linked, baseAt) ??
      readWeekday(linked, baseAt) ??
      readDate(linked, baseAt) ??
      readHoliday(linked, baseAt)
    if (base?.day && !base.repeats)
      return {
        ...after(base.day, link === 'before' ? -amount : amount, unit),
        to: base.to,
      }
  }
  // "In the week before the exam" counts from a day that we do not know.
  if (ONE_AWAY.startAt(words, at + within)) return null

  const end = link === 'time' ? to + 1 : to + FROM_NOW.lengthAt(words, to)
  const isTimer =
    lead === 'after' ||
    (lead === 'for' && /^(reminder|alarm|timer)$/.test(keyAt(words, at - 2)))
  // "Put in two weeks notice" and "in a day bag" describe a thing.
  const describes =
    !endsPhrase(words, to) &&
    /^(notice|bag|planner|slots?|blocks?|intervals?|chunks?)$/.test(link)
  return end > to || ((within || isTimer) && !describes && link !== 'of')
    ? { ...after(today, amount, unit), to: end }
    : null
}
