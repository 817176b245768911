import { type Day, shiftDay } from '../../time'
import { endsPhrase } from '../language/grammar'
import { phrases } from '../language/phrases'
import { keyAt } from '../language/words'
import { WEEKDAYS } from '../lexicon/time'
import { mondayOf, nextWeekday } from './calendar'
import type { Reader } from './reading'

const TOMORROW = 'tomorrow|tomorrows|tomorow|tommorow|tommorrow|tmrw|tmr'
const NEAR_DAYS = [
  { days: 2, said: phrases(`the? day after ${TOMORROW}`) },
  { days: 8, said: phrases('tomorrow week') },
  { days: 1, said: phrases(TOMORROW) },
  { days: 0, said: phrases('today|todays') },
]
const WEEK_BEFORE = phrases(`
  this|the? coming|upcoming, this? next, this, this|next week on?, every|each other|second?`)
const WEEK_AFTER = phrases('of? this|next week, after next, week')
const MORE_WEEKDAYS = phrases(
  `and|or? ${[...WEEKDAYS.keys()].flatMap((name) => [name, `${name}s`]).join('|')}`
)

export const readNearDay: Reader = ({ words, today }, at) => {
  for (const { days, said } of NEAR_DAYS) {
    const length = said.lengthAt(words, at)
    if (length) return { day: shiftDay(today, days), to: at + length }
  }
  return null
}

/** The day from which to look for the weekday, going by the words around it. */
function searchStart(around: string[], today: Day): Day {
  const nextMonday = shiftDay(mondayOf(today), 7)
  if (around.includes('after')) return shiftDay(nextMonday, 7)
  if (around.includes('next')) return nextMonday
  if (around.includes('this') && !around.includes('coming')) return today
  return shiftDay(today, around.includes('week') ? 8 : 1)
}

/** "Friday", "next Tuesday", "Monday of next week", "every Friday", "on Mondays". */
export const readWeekday: Reader = ({ words, today, lead }, at) => {
  const nameAt = at + WEEK_BEFORE.lengthAt(words, at)
  const key = keyAt(words, nameAt)
  const name = WEEKDAYS.get(key.replace(/days$/, 'day'))
  if (!name) return null
  const end = nameAt + 1 + WEEK_AFTER.lengthAt(words, nameAt + 1)
  const timeFollows = /^(\d|at$|morning|afternoon|evening|night)/.test(
    keyAt(words, end)
  )
  const standsAlone = endsPhrase(words, end) || timeFollows
  const isAnnounced =
    nameAt > at || timeFollows || /^(on|by|before|until|due)$/.test(lead)
  if (/^(sun|sat|wed|mon)$/.test(key) && !(isAnnounced && standsAlone))
    return null

  const around = words.slice(at, end).map((word) => word.key)
  const repeats =
    /^(every|each)$/.test(around[0] ?? '') ||
    (key.endsWith('days') && standsAlone)
  const to =
    repeats || keyAt(words, end) === 'or' ? MORE_WEEKDAYS.skip(words, end) : end
  const names = words
    .slice(nameAt, to)
    .flatMap((word) => WEEKDAYS.get(word.key.replace(/days$/, 'day')) ?? [])
  const [day] = [...new Set(names)]
    .map((each) => nextWeekday(each, searchStart(around, today)))
    .sort()
  return {
    day,
    weekdayOnly: around.length === 1 || repeats,
    to,
    ...(repeats && { repeats }),
    ...(to > end && { loose: true }),
  }
}
