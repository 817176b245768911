import { addDays } from 'date-fns/addDays'
import { formatISO } from 'date-fns/formatISO'
import { parseISO } from 'date-fns/parseISO'

/** A calendar day, `YYYY-MM-DD`. It is the same day in every time zone. */
export type Day = string

/** The day on which a moment falls, in the device's time zone. */
export function dayOf(moment: number | Date): Day {
  return formatISO(moment, { representation: 'date' })
}

/** Local midnight at the start of a day. */
export function dayStart(day: Day): Date {
  return parseISO(day)
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(dayStart(day), days))
}
