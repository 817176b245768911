import { endsPhrase, isPlural } from '../language/grammar'
import { readNumber } from '../language/numbers'
import { phrases } from '../language/phrases'
import { keyAt, type Word } from '../language/words'
import { COUNTED, STREETS, WEEKDAYS } from '../lexicon/time'
import type { Clock, Context, Half, Reader } from './reading'

const NOON = phrases('12|twelve? oclock? noon|midday, mid day')
const MIDNIGHT = phrases('12|twelve? oclock? midnight')
const O_CLOCK = phrases('oclock, o clock')
const QUARTER = phrases('a? quarter')
const DAY_FOLLOWS = phrases(
  'tonight, in the morning|afternoon|evening, at night, this morning|afternoon|evening'
)
const NOT_TIME_LEADS = phrases(`
  look|looking|priced|valued|aim|oven|thermostat|heating|sell at
  it|price|prices|budget|divide|multiply|increase|reduce|up|down by`)

/** "Friday at midnight" is the end of Friday. */
const LAST_MINUTE: Clock = { hour: 11, minute: 59, half: 'pm' }

interface Face extends Clock {
  to: number
  /** How far the words alone show a time: "6:30" does, "six thirty" may, "six" doesn't. */
  form: 'clear' | 'likely' | 'bare'
}

function readHour(words: Word[], at: number) {
  const number = readNumber(words, at)
  const fits =
    number &&
    !number.ordinal &&
    Number.isInteger(number.value) &&
    number.value <= 23
  return fits ? number : null
}

/** "Half past two", "ten to six", "half six". */
function readPastOrTo(words: Word[], at: number): Face | null {
  const quarter = QUARTER.lengthAt(words, at)
  const isHalf = keyAt(words, at) === 'half'
  const amount = quarter
    ? { value: 15, to: at + quarter }
    : isHalf
      ? { value: 30, to: at + 1 }
      : readNumber(words, at)
  if (!amount || amount.value > 30 || amount.value % 5) return null
  const linkAt = amount.to + (keyAt(words, amount.to) === 'minutes' ? 1 : 0)
  const link = keyAt(words, linkAt)
  const sign = /^(past|after)$/.test(link)
    ? 1
    : /^(to|till|til|before)$/.test(link)
      ? -1
      : 0
  const hourAt = linkAt + Math.abs(sign)
  const hour =
    keyAt(words, hourAt) === 'noon'
      ? { value: 12, to: hourAt + 1 }
      : readHour(words, hourAt)
  if (!hour || hour.value > 12 || (!sign && !isHalf)) return null
  return {
    hour: hour.value,
    minute: amount.value * (sign || 1),
    to: hour.to,
    form: link === 'past' || quarter ? 'clear' : 'bare',
  }
}

/** "18:30", "6.30", "1230". */
function readDigits(words: Word[], at: number): Face | null {
  const [, hour, mark, minute] =
    /^([01]?\d|2[0-3])([:.]?)([0-5]\d)$/.exec(keyAt(words, at)) ?? []
  if (!hour) return null
  // "John 3:16" is no appointment, since those fall on round minutes.
  const isRound = Number(minute) % 5 === 0
  return {
    hour: Number(hour),
    minute: Number(minute),
    half: hour.startsWith('0') ? 'am' : undefined,
    to: at + 1,
    form: mark !== ':' ? 'bare' : isRound ? 'clear' : 'likely',
  }
}

/** "Six", "six thirty", "six oh five", "eighteen hundred". */
function readSpoken(words: Word[], at: number): Face | null {
  const hour = readHour(words, at)
  if (!hour) return null
  const face: Face = { hour: hour.value, minute: 0, to: hour.to, form: 'bare' }
  const next = keyAt(words, hour.to)
  if (words[hour.to - 1]?.trail !== ' ' && !/^[a-z]/.test(next)) return face
  if (next === 'hundred' || next === '00') return { ...face, to: hour.to + 1 }
  const oh = /^(oh|o|zero)$/.test(next) ? 1 : 0
  const minute = readNumber(words, hour.to + oh)
  const fits =
    minute &&
    !minute.ordinal &&
    (oh ? minute.value < 10 : minute.value >= 10 && minute.value < 60)
  return fits && Number.isInteger(minute.value) && !words[hour.to - 1]?.pause
    ? { ...face, minute: minute.value, to: minute.to, form: 'likely' }
    : face
}

function readHalf(
  { words, lead }: Context,
  at: number
): { half: Half; to: number } | null {
  const key = keyAt(words, at)
  if (key === 'am' || key === 'pm') return { half: key, to: at + 1 }
  if (key !== 'a' && key !== 'p') return null
  if (keyAt(words, at + 1) === 'm') return { half: `${key}m`, to: at + 2 }
  return words[at - 1]?.trail === '' && /^(at|by)$/.test(lead)
    ? { half: `${key}m`, to: at + 1 }
    : null
}

function readFace(context: Context, at: number): Face | null {
  const { words, lead } = context
  const noon = NOON.lengthAt(words, at)
  if (noon)
    return { hour: 12, minute: 0, half: 'pm', to: at + noon, form: 'clear' }
  const midnight = MIDNIGHT.lengthAt(words, at)
  if (midnight) return { ...LAST_MINUTE, to: at + midnight, form: 'likely' }

  const face =
    (lead === 'from' ? null : readPastOrTo(words, at)) ??
    readDigits(words, at) ??
    readSpoken(words, at)
  if (!face) return null
  const to = O_CLOCK.skip(words, face.to)
  const half = readHalf(context, to)
  const read: Face =
    half || to > face.to ? { ...face, to, ...half, form: 'clear' } : face
  return face.hour > 12 ? { ...read, half: 'pm' } : read
}

/** "3 more flats", "12 Oak Street", "two tickets", "555 0123". */
export function countsSomething(words: Word[], at: number): boolean {
  if (words[at - 1]?.pause) return false
  const next = keyAt(words, at)
  return (
    COUNTED.has(next) ||
    /^\d{3,}$/.test(next) ||
    (isPlural(next) && !WEEKDAYS.has(next)) ||
    (!endsPhrase(words, at) &&
      words.slice(at, at + 3).some(({ key }) => STREETS.has(key)))
  )
}

function isTime(
  { words, lead, continues }: Context,
  at: number,
  face: Face
): boolean {
  if (face.form === 'clear') return true
  if (countsSomething(words, face.to) || NOT_TIME_LEADS.startAt(words, at - 2))
    return false
  if (/^(at|by|before|around|until|till|til|due|than)$/.test(lead)) return true
  // "A table for six" seats six; "an alarm for six" rings at six.
  if (lead === 'for')
    return (
      face.form === 'likely' ||
      /^(alarm|reminder|meeting|appointment)$/.test(keyAt(words, at - 2))
    )
  if (continues || lead === 'after') return endsPhrase(words, face.to)
  const isNumbered =
    /^(chapter|page|question|episode|number|part|unit|section|module|lesson|level|room|set|act|week|to|and)$/.test(
      lead
    )
  return !isNumbered && face.hour > 1 && DAY_FOLLOWS.startAt(words, face.to)
}

/** "From 2 to 4 pm" is due when it starts. */
function readRangeEnd(context: Context, start: Face): Face | null {
  const { words, lead, continues } = context
  const dashed = /^ ?[-–] ?$/.test(words[start.to - 1]?.trail ?? '')
  const link = lead === 'between' ? /^and$/ : /^(to|till|until|or)$/
  if (!dashed && !link.test(keyAt(words, start.to))) return null
  const end = readFace(context, start.to + (dashed ? 0 : 1))
  if (!end) return null
  const announced =
    (continues || /^(from|between|at)$/.test(lead)) &&
    start.hour <= 12 &&
    end.hour <= 12
  return end.form === 'clear' || (announced && !countsSomething(words, end.to))
    ? end
    : null
}

export const readClock: Reader = (context, at) => {
  const face = readFace(context, at)
  if (!face) return null
  const { hour, minute, half } = face
  const end = readRangeEnd(context, face)
  if (end) {
    const shared = hour % 12 <= end.hour % 12 ? end.half : undefined
    return {
      clock: { hour, minute, half: half ?? shared },
      loose: true,
      to: end.to,
    }
  }
  return isTime(context, at, face)
    ? { clock: { hour, minute, half }, to: face.to }
    : null
}
