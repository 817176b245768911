import { casual, GB } from 'chrono-node/en'
import { addMonths } from 'date-fns/addMonths'
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth'
import { setHours } from 'date-fns/setHours'
import { startOfISOWeek } from 'date-fns/startOfISOWeek'
import { type Day, dayOf, dayStart } from '../../time'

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

export function mondayOf(day: Day): Day {
  return dayOf(startOfISOWeek(dayStart(day)))
}

export function shiftMonth(day: Day, months: number): Day {
  return dayOf(addMonths(dayStart(day), months))
}

export function monthEnd(day: Day): Day {
  return dayOf(lastDayOfMonth(dayStart(day)))
}

/** That date in the month of `day`, if the month has one. */
export function withDate(day: Day, date: number): Day | undefined {
  const wanted = day.slice(0, 8) + String(date).padStart(2, '0')
  return wanted <= monthEnd(day) ? wanted : undefined
}
