import { casual, GB } from 'chrono-node/en'
import { addMonths } from 'date-fns/addMonths'
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth'
import { setHours } from 'date-fns/setHours'
import { startOfISOWeek } from 'date-fns/startOfISOWeek'
import { type Day, dayOf, dayStart, shiftDay } from '../../time'
import { WEEKDAYS } from '../lexicon/time'

/**
 * The first day, from `earliest` on, that a written date can mean. chrono-node
 * is given only days, at noon, so the zone it runs in makes no difference.
 */
export function nextDayCalled(
  written: string,
  earliest: Day,
  dayFirst = false
): Day | undefined {
  const noon = setHours(dayStart(earliest), 12)
  const [found] = (dayFirst ? GB : casual).parse(written, noon, {
    forwardDate: true,
  })
  return found?.text === written ? dayOf(found.date()) : undefined
}

const WEEK = [...new Set(WEEKDAYS.values())]

export function nextWeekday(name: string, earliest: Day): Day {
  const day = shiftDay(mondayOf(earliest), WEEK.indexOf(name))
  return day < earliest ? shiftDay(day, WEEK.length) : day
}

/** The third Tuesday of the month that `day` is in, or for -1 the last. */
export function nthWeekday(name: string, nth: number, day: Day): Day {
  return nth < 0
    ? nextWeekday(name, shiftDay(monthEnd(day), -6))
    : shiftDay(nextWeekday(name, monthStart(day)), (nth - 1) * WEEK.length)
}

export function mondayOf(day: Day): Day {
  return dayOf(startOfISOWeek(dayStart(day)))
}

export function shiftMonth(day: Day, months: number): Day {
  return dayOf(addMonths(dayStart(day), months))
}

export function monthStart(day: Day): Day {
  return `${day.slice(0, 8)}01`
}

export function monthEnd(day: Day): Day {
  return dayOf(lastDayOfMonth(dayStart(day)))
}

/** That date in the month of `day`, if the month has one. */
export function withDate(day: Day, date: number): Day | undefined {
  const wanted = day.slice(0, 8) + String(date).padStart(2, '0')
  return wanted <= monthEnd(day) ? wanted : undefined
}
