import { keyAt, type Word } from './words'

export interface SpokenNumber {
  value: number
  ordinal: boolean
  /** The index after its last word. */
  to: number
}

function named(names: string, first: number, step: number, ordinal: boolean) {
  return names
    .split(/\s+/)
    .map((name, at) => [name, { value: first + at * step, ordinal }] as const)
}

const NUMBERS = new Map([
  ...named(
    `one two three four five six seven eight nine ten eleven twelve thirteen
    fourteen fifteen sixteen seventeen eighteen nineteen`,
    1,
    1,
    false
  ),
  ...named(
    'twenty thirty forty fifty sixty seventy eighty ninety',
    20,
    10,
    false
  ),
  ...named(
    `first second third fourth fifth sixth seventh eighth ninth tenth eleventh
    twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth
    nineteenth`,
    1,
    1,
    true
  ),
  ...named('twentieth thirtieth', 20, 10, true),
])

export function isNumber(key: string): boolean {
  return NUMBERS.has(key) || /\d/.test(key)
}

/** Reads "23", "23rd", "1.5", "forty five" or "twenty third". */
export function readNumber(words: Word[], at: number): SpokenNumber | null {
  const key = keyAt(words, at)
  const digits = /^(\d{1,4}(?:\.\d)?)(st|nd|rd|th)?$/.exec(key)
  if (digits)
    return { value: Number(digits[1]), ordinal: Boolean(digits[2]), to: at + 1 }
  const number = NUMBERS.get(key)
  if (!number) return null
  const isTens = number.value >= 20 && !number.ordinal && !words[at]?.pause
  const units = NUMBERS.get(keyAt(words, at + 1))
  return isTens && units && units.value < 10
    ? { ...units, value: number.value + units.value, to: at + 2 }
    : { ...number, to: at + 1 }
}
