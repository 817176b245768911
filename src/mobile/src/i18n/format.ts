import {
  type Day,
  dayOf,
  dayStart,
  type Deadline,
  deadlineDay,
  hasTime,
  HOUR,
  MINUTE,
  shiftDay,
} from '@voice-do-diary/core/time'
import type { TFunction } from 'i18next'
import { type Locale, requiredContext } from '@/ports'

type DayForm = 'short' | 'long' | 'inSentence'

/** Minutes and seconds, as in 3:07. */
export function formatClock(seconds: number): string {
  const whole = Math.max(0, Math.round(seconds))
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`
}

/** Dates and times in the phone's locale and its 12- or 24-hour clock. */
export function createFormat(locale: Locale, t: TFunction) {
  // Formatters keep the zone they were made in, so they get shifted UTC times
  // and stay right when the phone travels.
  const formatter = (options: Intl.DateTimeFormatOptions) => {
    const intl = new Intl.DateTimeFormat(locale.tag, {
      ...options,
      timeZone: 'UTC',
    })
    return (
      moment: number,
      offsetMin = -new Date(moment).getTimezoneOffset()
    ) => intl.format(moment + offsetMin * MINUTE)
  }
  const time = formatter(
    locale.uses24HourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' }
  )
  const dates = {
    short: [
      formatter({ weekday: 'short', day: 'numeric', month: 'short' }),
      formatter({ day: 'numeric', month: 'short', year: 'numeric' }),
    ],
    long: [
      formatter({ weekday: 'long', day: 'numeric', month: 'long' }),
      formatter({
        weekday: 'long',
        day: 'numeric',
        month: 'long',
        year: 'numeric',
      }),
    ],
  } as const

  /** "Today", "Tomorrow", "Yesterday", or a date with its year if that differs. */
  function day(value: Day, now: number, form: DayForm = 'short'): string {
    const today = dayOf(now)
    const words = form === 'inSentence' ? { context: form } : {}
    if (value === today) return t('time.today', words)
    if (value === shiftDay(today, 1)) return t('time.tomorrow', words)
    if (value === shiftDay(today, -1)) return t('time.yesterday', words)
    const [thisYear, otherYear] = dates[form === 'long' ? form : 'short']
    const write = value.slice(0, 4) === today.slice(0, 4) ? thisYear : otherYear
    return write(dayStart(value).getTime())
  }

  return {
    /** For a form that is not listed here. Keep the result: making one is slow. */
    formatter,
    time,
    day,
    deadline(deadline: Deadline, now: number, form?: DayForm): string {
      const date = day(deadlineDay(deadline), now, form)
      if (!hasTime(deadline)) return date
      return t('time.dayAndTime', {
        day: date,
        time: time(Date.parse(deadline)),
      })
    },
    ago(moment: number, now: number): string {
      const elapsed = now - moment
      if (elapsed < MINUTE) return t('time.justNow')
      if (elapsed < HOUR)
        return t('time.minutesAgo', { count: Math.floor(elapsed / MINUTE) })
      if (dayOf(moment) !== dayOf(now)) return day(dayOf(moment), now)
      return t('time.hoursAgo', { count: Math.floor(elapsed / HOUR) })
    },
  }
}

export type Format = ReturnType<typeof createFormat>

export const [FormatContext, useFormat] = requiredContext<Format>('Format')
