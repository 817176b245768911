import { lastDayOfQuarter } from 'date-fns/lastDayOfQuarter'
import { type Day, dayOf, dayStart, shiftDay } from '../../time'
import { endsPhrase } from '../language/grammar'
import { type Phrases, phrases } from '../language/phrases'
import { keyAt } from '../language/words'
import { MONTHS } from '../lexicon/time'
import {
  mondayOf,
  monthEnd,
  monthStart,
  nextDayCalled,
  nextWeekday,
  shiftMonth,
  withDate,
} from './calendar'
import type { Reader } from './reading'

const END = 'the? end|last day? of'
const START = 'the? start|beginning|first day? of'

const inWeek = (days: number) => (today: Day) => shiftDay(mondayOf(today), days)
const nextMonthStart = (today: Day) => shiftDay(monthEnd(today), 1)

const PERIODS: { said: Phrases; due(today: Day): Day; loose?: true }[] = [
  { said: phrases(`${END} the|this? week, eow`), due: inWeek(4) },
  { said: phrases(`${END} next week`), due: inWeek(11) },
  { said: phrases(`${START} next|the week`), due: inWeek(7) },
  { said: phrases(`${END} the|this? month, month end, eom`), due: monthEnd },
  {
    said: phrases(`${END} next month`),
    due: (today) => monthEnd(shiftMonth(today, 1)),
  },
  { said: phrases(`${START} next|the month`), due: nextMonthStart },
  {
    said: phrases(`${END} the|this? quarter`),
    due: (today) => dayOf(lastDayOfQuarter(dayStart(today))),
  },
  {
    said: phrases(`${END} the|this? year`),
    due: (today) => `${today.slice(0, 4)}-12-31`,
  },
  {
    said: phrases('this coming? weekend, over|during? the weekend'),
    due: inWeek(5),
    loose: true,
  },
  { said: phrases('next weekend'), due: inWeek(12), loose: true },
  { said: phrases('this week'), due: inWeek(4), loose: true },
  { said: phrases('next week'), due: inWeek(7), loose: true },
  { said: phrases('the? week after next'), due: inWeek(14), loose: true },
  { said: phrases('this month'), due: monthEnd, loose: true },
  { said: phrases('next month'), due: nextMonthStart, loose: true },
]

/** With a weekday, the holiday is the first such day from that date on. */
const HOLIDAYS = [
  { said: phrases('christmas eve'), date: 'december 24' },
  { said: phrases('christmas|xmas day?'), date: 'december 25' },
  { said: phrases('boxing day'), date: 'december 26' },
  { said: phrases('new years eve'), date: 'december 31' },
  { said: phrases('new years day?'), date: 'january 1' },
  { said: phrases('valentines day?'), date: 'february 14' },
  { said: phrases('halloween'), date: 'october 31' },
  {
    said: phrases('thanksgiving day?'),
    date: 'november 22',
    weekday: 'thursday',
  },
  { said: phrases('memorial day'), date: 'may 25', weekday: 'monday' },
  { said: phrases('labor day'), date: 'september 1', weekday: 'monday' },
]

const PART_OF_MONTH = phrases(
  `${END}, ${START}, the? middle of, in? mid|early, in`
)

/** "The end of the month", "this weekend", "next week". */
export const readPeriod: Reader = ({ words, today }, at) => {
  const period = PERIODS.find(({ said }) => said.startAt(words, at))
  if (!period) return null
  const day = period.due(today)
  return {
    day: day < today ? inWeek(6)(today) : day,
    to: at + period.said.lengthAt(words, at),
    ...(period.loose && { loose: true }),
  }
}

/** "By the end of March", "in June". A month alone may be someone's name. */
export const readMonth: Reader = ({ words, today, lead }, at) => {
  const monthAt = at + PART_OF_MONTH.lengthAt(words, at)
  const month = MONTHS.get(keyAt(words, monthAt))
  const to = monthAt + 1
  if (!month || !endsPhrase(words, to)) return null
  if (monthAt === at && !/^(by|before|until)$/.test(lead)) return null
  const first = nextDayCalled(`${month} 1`, monthStart(today))
  if (!first) return null
  const part = words
    .slice(at, monthAt)
    .map(({ key }) => key)
    .join(' ')
  if (/end|last/.test(part)) return { day: monthEnd(first), to }
  const day = withDate(first, part.includes('mid') ? 15 : 1) ?? first
  return { day: day < today ? monthEnd(first) : day, loose: true, to }
}

/** "Before Christmas", but not "for Christmas" or "Christmas cards". */
export const readHoliday: Reader = ({ words, today, lead }, at) => {
  if (!/^(on|by|before|until)$/.test(lead)) return null
  const holiday = HOLIDAYS.find(({ said }) => said.startAt(words, at))
  if (!holiday) return null
  const to = at + holiday.said.lengthAt(words, at)
  if (!endsPhrase(words, to)) return null
  const { date, weekday } = holiday
  if (!weekday) return { day: nextDayCalled(date, today), to }
  const from = nextDayCalled(date, shiftDay(nextWeekday(weekday, today), -6))
  return { day: from && nextWeekday(weekday, from), to }
}
