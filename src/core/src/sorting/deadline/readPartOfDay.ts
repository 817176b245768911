import { endsPhrase } from '../language/grammar'
import { phrases } from '../language/phrases'
import { keyAt, type Word } from '../language/words'
import type { Reader, When } from './reading'

const PART = 'morning|afternoon|evening|night'
const TODAY = phrases('tonight|tonite|tonights, this morning|afternoon|evening')
const ANY_DAY = phrases(`
  in the morning|afternoon|evening, first thing in the morning, lunchtime, lunch time
  the? end of the? work|working|business? day, eod, cob, close|end of business|play`)
/** These name a time only beside a date: "Friday night", but not "movie night". */
const BESIDE_DATE = phrases(`${PART}|mornings|evenings|nights, first thing`)
const BEFORE_DATE = phrases(`first thing, the ${PART} of`)
const REPEATS = phrases(
  `every|each other|single? day|weekday|week|month|year|${PART}`
)
const REPEAT_ADVERBS = phrases('daily|everyday|nightly|weekly|monthly')

function partNamed(words: Word[]): When['partOfDay'] {
  const said = words.map(({ key }) => key).join(' ')
  if (/morning|first/.test(said)) return 'morning'
  return /night|nite|evening/.test(said) ? 'night' : 'afternoon'
}

export const readPartOfDay: Reader = ({ words, today, continues }, at) => {
  const isToday = TODAY.startAt(words, at)
  const length =
    TODAY.lengthAt(words, at) ||
    ANY_DAY.lengthAt(words, at) ||
    (continues ? BESIDE_DATE : BEFORE_DATE).lengthAt(words, at)
  if (!length) return null
  const to = at + length
  return {
    partOfDay: partNamed(words.slice(at, to)),
    to,
    ...(isToday && { day: today }),
  }
}

/** "Every morning", "daily", but not "the weekly report". */
export const readRepeat: Reader = ({ words }, at) => {
  if (REPEAT_ADVERBS.startAt(words, at))
    return endsPhrase(words, at + 1) || keyAt(words, at + 1) === 'reminder'
      ? { repeats: true, to: at + 1 }
      : null
  const said = words.slice(at, at + REPEATS.lengthAt(words, at))
  if (said.length === 0) return null
  const namesPart = said.some(({ key }) => PART.split('|').includes(key))
  return {
    repeats: true,
    to: at + said.length,
    ...(namesPart && { partOfDay: partNamed(said) }),
  }
}
