import { isPast, isPlural, isVerb } from '../language/grammar'
import { keyAt, splitBefore, type Word } from '../language/words'
import { DESCRIPTIONS } from '../lexicon/goods'
import { AFTER_ITEMS, RETRACTIONS, SEPARATORS } from '../lexicon/listCues'
import {
  CLAUSE_OPENERS,
  DETERMINERS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PEOPLE,
  PREPOSITIONS,
  SUBJECTS,
} from '../lexicon/smallWords'
import { ERRAND_VERBS, FINITE_VERBS, PLAIN_VERBS } from '../lexicon/verbs'
import {
  compoundJoints,
  isQuantity,
  namesGoods,
  splitGoods,
} from './splitGoods'

export const LONGEST_ITEM = 8

/** One stretch between commas or "and"s: "batteries | for the remote". */
interface Segment {
  thing: Word[]
  tail: Word[]
  /** It takes back the thing before it: "no wait, oat milk". */
  retracts: boolean
}

function startsTail(key: string): boolean {
  return (
    (PREPOSITIONS.has(key) && key !== 'of') ||
    CLAUSE_OPENERS.has(key) ||
    SUBJECTS.has(key) ||
    AFTER_ITEMS.has(key)
  )
}

function segmentsOf(words: Word[]): Segment[] {
  const joints = compoundJoints(words)
  const isFree = (at: number) => !joints.has(at) && !joints.has(at + 1)
  const tails = new Set(
    words.filter(({ key }, at) => startsTail(key) && isFree(at))
  )
  return splitBefore(
    words,
    (at, run) =>
      Boolean(words[at - 1]?.pause) ||
      (SEPARATORS.startAt(words, at) &&
        !joints.has(at) &&
        // "Red and green peppers" is one thing.
        !(
          DESCRIPTIONS.has(keyAt(run, run.length - 1)) &&
          DESCRIPTIONS.has(keyAt(words, at + 1))
        ))
  ).map((said) => {
    const from = SEPARATORS.skip(said, 0)
    const run = said.slice(from)
    const found = run.findIndex((word) => tails.has(word))
    const at = found < 0 ? run.length : found
    return {
      thing: run.slice(0, at),
      tail: run.slice(at),
      retracts: RETRACTIONS.occurIn(said.slice(0, from)),
    }
  })
}

function isThing(words: Word[]): boolean {
  const [first, second] = [keyAt(words, 0), keyAt(words, 1)]
  const last = keyAt(words, words.length - 1)
  const isCommand =
    isVerb(first) &&
    !compoundJoints(words).has(1) &&
    (PLAIN_VERBS.has(first) ||
      (ERRAND_VERBS.has(first) && words.length > 1) ||
      [DETERMINERS, PARTICLES, OBJECT_PRONOUNS].some((list) =>
        list.has(second)
      ))
  return (
    words.length > 0 &&
    words.length <= LONGEST_ITEM &&
    !isCommand &&
    !PARTICLES.has(first) &&
    !PEOPLE.has(last) &&
    !DETERMINERS.has(last) &&
    !isPast(last) &&
    (namesGoods(words.slice(-1)) ||
      !words.some(({ key }) => FINITE_VERBS.has(key)))
  )
}

/** No list names every compound: "laptop backpack", "a lemon ginger cake". */
function mayBeOneThing([
  first = [],
  second = [],
  ...others
]: Word[][]): boolean {
  const end = keyAt(first, first.length - 1)
  if (
    !end ||
    isPlural(end) ||
    /^(milk|bread)$/.test(end) ||
    isQuantity(second, 0)
  )
    return false
  return (
    others.length === 0 || (/^an?$/.test(keyAt(first, 0)) && first.length === 2)
  )
}

/** Reads things from the first word on, until the talk turns to something else. */
export function readItems(words: Word[]): Word[][] {
  const segments = segmentsOf(words)
  const hasCommas = segments
    .slice(0, -1)
    .some(({ thing }) => thing.at(-1)?.pause === 'comma')
  const items: Word[][] = []
  let openTail: Word[] = []
  let keepsTails = false
  for (const { thing, tail, retracts } of segments) {
    if (retracts) items.pop()
    if (thing.length + tail.length === 0) continue
    const split = splitGoods(thing)
    const things =
      (hasCommas || segments.length === 1) && mayBeOneThing(split)
        ? [thing]
        : split
    const previous = openTail.at(-1) ?? items.at(-1)?.at(-1)
    const mayHaveEnded =
      openTail.length > 0 || /[.!?]/.test(previous?.trail ?? '')
    const isCommand =
      isVerb(keyAt(thing, 0)) && thing.length === 1 && keyAt(tail, 0) === 'it'
    if (isCommand || things.length === 0 || !things.every(isThing)) break
    if (mayHaveEnded && !namesGoods(thing)) break
    // In "quotes for paint and plaster", the "and" belongs to the tail.
    if (namesGoods(openTail) && !previous?.pause && tail.length === 0) break
    items.at(-1)?.push(...openTail)
    keepsTails ||= openTail.length > 0
    for (const item of things) items.push([...item])
    openTail = tail
    if (tail.length > LONGEST_ITEM || tail.some(({ key }) => SUBJECTS.has(key)))
      return items
  }
  if (keepsTails) items.at(-1)?.push(...openTail)
  return items
}
