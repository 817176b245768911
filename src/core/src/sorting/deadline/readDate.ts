import { endsPhrase } from '../language/grammar'
import { readNumber } from '../language/numbers'
import { phrases } from '../language/phrases'
import { keyAt, type Word } from '../language/words'
import { MONTHS } from '../lexicon/time'
import { nextDayCalled, shiftMonth, withDate } from './calendar'
import type { Context, Reader, Reading } from './reading'
import { countsSomething } from './readClock'

const BEFORE_MONTH = phrases('day? of, on, in')
const OF_MONTH = phrases('of? the|this|next|every|each month')
const CENTURY = phrases('twenty, two thousand and?')
const CLOCK_WORDS = phrases('am, pm, oclock')
const DATE_LEADS =
  /^(on|by|before|until|till|for|due|is|to|than|after|starting|deadline)$/
/** Where "3/4" is the third of April. */
const DAY_FIRST_ZONES =
  /^(Europe|Africa|Asia|Australia|Atlantic|Indian)\/|Auckland/

const pastThe = (words: Word[], at: number) =>
  at + (keyAt(words, at) === 'the' ? 1 : 0)

function readDayNumber(words: Word[], at: number) {
  const number = readNumber(words, pastThe(words, at))
  const fits =
    number &&
    Number.isInteger(number.value) &&
    number.value >= 1 &&
    number.value <= 31
  return fits && !CLOCK_WORDS.startAt(words, number.to) ? number : null
}

function readYear(words: Word[], at: number) {
  if (/^(19|20)\d\d$/.test(keyAt(words, at))) return readNumber(words, at)
  const century = CENTURY.lengthAt(words, at)
  const year = century ? readNumber(words, at + century) : null
  return year && year.value >= 10
    ? { value: 2000 + year.value, to: year.to }
    : null
}

function dated(
  { words, today }: Context,
  month: string,
  date: number,
  to: number
): Reading | null {
  const year = readYear(words, to)
  const day = nextDayCalled(
    `${month} ${date}${year ? `, ${year.value}` : ''}`,
    today
  )
  return day ? { day, to: year?.to ?? to } : null
}

/** "March the third", "Oct 1". */
const readMonthFirst: Reader = (context, at) => {
  const { words } = context
  const month = MONTHS.get(keyAt(words, at))
  const date = month && !words[at]?.pause ? readDayNumber(words, at + 1) : null
  if (!month || !date || keyAt(words, date.to) === 'thing') return null
  const isCount =
    !date.ordinal &&
    !DATE_LEADS.test(context.lead) &&
    countsSomething(words, date.to)
  return isCount ? null : dated(context, month, date.value, date.to)
}

/** "The third of March", "15 August", "the 1st of next month", "on the 23rd". */
const readDayFirst: Reader = (context, at) => {
  const { words, today, lead, continues } = context
  const date = readDayNumber(words, at)
  if (!date) return null
  const link = keyAt(words, date.to)
  const monthAt =
    date.to +
    (link === 'of' || date.ordinal ? BEFORE_MONTH.lengthAt(words, date.to) : 0)
  const month = MONTHS.get(keyAt(words, monthAt))
  if (month)
    return lead === 'at' && !date.ordinal
      ? null
      : dated(context, month, date.value, monthAt + 1)
  if (!date.ordinal) return null

  const to = date.to + OF_MONTH.lengthAt(words, date.to)
  const isMarked = pastThe(words, at) > at || /^\d/.test(keyAt(words, at))
  const standsAlone =
    link !== 'of' &&
    (endsPhrase(words, to) ||
      /^\d/.test(link) ||
      (link !== 'one' && readNumber(words, to)))
  if (
    to === date.to &&
    !(isMarked && standsAlone && (continues || DATE_LEADS.test(lead)))
  )
    return null
  const which = to > date.to ? keyAt(words, to - 2) : ''
  const day = (which === 'next' ? [1] : [0, 1, 2])
    .map((months) => withDate(shiftMonth(today, months), date.value))
    .find((candidate) => candidate && candidate >= today)
  return day
    ? { day, to, ...(/^(every|each)$/.test(which) && { repeats: true }) }
    : null
}

/** "2027-03-04", or "3/4" where it cannot be a fraction. */
const readFigures: Reader = (
  { words, today, timeZone, lead, continues },
  at
) => {
  const key = keyAt(words, at)
  const isFull = /^(20\d\d-\d\d-\d\d|\d\d?\/\d\d?\/(20)?\d\d)$/.test(key)
  const isShort =
    /^\d\d?\/\d\d?$/.test(key) &&
    (continues || DATE_LEADS.test(lead)) &&
    endsPhrase(words, at + 1) &&
    !/^(of|an?)$/.test(keyAt(words, at + 1))
  if (!isFull && !isShort) return null
  const day = nextDayCalled(key, today, DAY_FIRST_ZONES.test(timeZone))
  return day ? { day, to: at + 1 } : null
}

export const readDate: Reader = (context, at) =>
  readMonthFirst(context, at) ??
  readDayFirst(context, at) ??
  readFigures(context, at)
