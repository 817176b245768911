import type { Day } from '../../time'
import type { Word } from '../language/words'

export type Half = 'am' | 'pm'

export interface Clock {
  hour: number
  /** Negative for "quarter to". */
  minute: number
  /** Missing when the speaker left it open. */
  half?: Half
}

/** What some words say about when. Each field is there only if they say it. */
export interface When {
  day?: Day
  /** Only a weekday's name gave the day, so other words may settle the week. */
  weekdayOnly?: boolean
  clock?: Clock
  partOfDay?: 'morning' | 'afternoon' | 'night'
  minutesFromNow?: number
  repeats?: boolean
  /** The words say more than a deadline can hold: "next week", "from 2 to 4". */
  loose?: boolean
}

export interface Reading extends When {
  /** The index after the last word read. */
  to: number
}

export interface Context {
  words: Word[]
  today: Day
  timeZone: string
  /** The word that leads up to this place, such as "by". */
  lead: string
  /** Whether a date, a time or a correction of one ends just before. */
  continues: boolean
}

export type Reader = (context: Context, at: number) => Reading | null
