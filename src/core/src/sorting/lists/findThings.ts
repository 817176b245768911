import {
  isPast,
  isPlural,
  isSmallWord,
  isVerb,
  startsCommand,
} from '../language/grammar'
import { phrases } from '../language/phrases'
import { keyAt, splitBefore, type Word } from '../language/words'
import { DESCRIPTIONS } from '../lexicon/goods'
import {
  CLAUSE_OPENERS,
  DETERMINERS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PEOPLE,
  PREPOSITIONS,
  SUBJECTS,
} from '../lexicon/smallWords'
import { LIST_NAMES } from '../lexicon/taskCues'
import { ERRAND_VERBS, FINITE_VERBS, PLAIN_VERBS } from '../lexicon/verbs'
import {
  compoundJoints,
  isQuantity,
  namesGoods,
  splitGoods,
} from './splitGoods'
import type { SpokenList } from './spokenList'

export const LIST_HEADINGS = phrases(`
  my|the|new? ${LIST_NAMES} list, checklist, groceries, errands
  things|stuff to buy|get|pack|bring`)
const BUYING = phrases(`
  buy, purchase, order, reorder, pack, restock, shop|shopping for, stock up on`)
/** These take people and chores too, so what follows must include known goods. */
const FETCHING = phrases(`
  get, grab, pick up, pickup, bring, take, fetch, collect, need, needs, add, out of, low on
  store|shop|shops|supermarket|market|pharmacy|chemist|stop for, stop|go|pop|swing by|at|to|into * for`)
const LIST_MENTIONS = phrases(
  `${LIST_NAMES}? list|checklist, groceries, shopping, things|stuff to buy|get|pack|bring`
)
const LIST_TARGETS = phrases(
  'to|on|onto|in my|the|our|a? *? *? list|cart|basket'
)
const TAKING_BACK = 'no wait|sorry, sorry? i mean'
const RETRACTIONS = phrases(TAKING_BACK)
const SEPARATORS = phrases(
  `and, also, plus, then, oh, maybe, as well as, ${TAKING_BACK}`
)
const LONGEST_ITEM = 8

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
    /^(too|please|not|online|later|soon|again|sometime|next)$/.test(key)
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
function readItems(words: Word[]): Word[][] {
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

/** "Milk, eggs and bread", with no verb at all. */
export function isBareList(words: Word[]): boolean {
  if (!namesGoods(words.slice(0, LONGEST_ITEM))) return false
  if (words.some(({ key }) => FINITE_VERBS.has(key))) return false
  if (startsCommand(words, 0) && !namesGoods(words.slice(0, 1))) return false
  const items = readItems(words)
  return (
    items.length > 1 &&
    !isPast(keyAt(words, 0)) &&
    items.filter((item) => namesGoods(item.slice(-1))).length > items.length / 2
  )
}

/** "Put rice and lemons on my shopping list". */
function itemsBeforeList(words: Word[]): SpokenList | null {
  const target = LIST_TARGETS.findIn(words)[0]
  if (!target) return null
  const verb = /^(add|put|stick|write|include)$/.test(keyAt(words, 0)) ? 1 : 0
  const nameAt =
    target.from + (DETERMINERS.has(keyAt(words, target.from + 1)) ? 2 : 1)
  const before = words.slice(verb, target.from)
  return {
    items: readItems(before.length > 0 ? before : words.slice(target.to)),
    heading: words.slice(nameAt, target.to),
    framing: [...words.slice(0, verb), ...words.slice(target.from, nameAt)],
  }
}

/** Where the things start, past a purpose or a shop: "for the party: …". */
function firstItemAt(words: Word[], from: number): number {
  const key = keyAt(words, from)
  if (/^(me|us|is|of|with)$/.test(key)) return from + 1
  // "Get Lisa a scarf" names who it is for first.
  const isRecipient =
    /^(an?|some)$/.test(keyAt(words, from + 1)) &&
    !words[from]?.pause &&
    !isSmallWord(key) &&
    !isPlural(key) &&
    !isQuantity(words, from) &&
    !namesGoods(words.slice(from, from + 1))
  if (isRecipient) return from + 1
  const aside = words.slice(from, from + LONGEST_ITEM)
  const colon = aside.findIndex(({ trail }) => /^:\s/.test(trail))
  if (colon >= 0) return from + colon + 1
  if (!/^(for|from|at)$/.test(key)) return from
  const at = aside.findIndex(
    (word, step) => namesGoods([word]) || aside[step - 1]?.pause
  )
  if (at < 0) return from
  const described =
    compoundJoints(aside).has(at) || DESCRIPTIONS.has(keyAt(aside, at - 1))
  return from + at - (described ? 1 : 0)
}

/** "Packing list for Rome: passport, charger". */
function itemsAfterList(words: Word[]): SpokenList | null {
  const mention = LIST_MENTIONS.findIn(words)
    .filter(({ to }) => !/^bags?$/.test(keyAt(words, to)))
    .at(-1)
  if (!mention) return null
  const at = firstItemAt(words, mention.to)
  const headingEnd = at === mention.to + 1 ? mention.to : at
  return {
    items: readItems(words.slice(at)),
    heading: words.slice(0, headingEnd),
    framing: words.slice(headingEnd, at),
  }
}

function looksLikeGoods(items: Word[][]): boolean {
  return items.some(
    (item) =>
      namesGoods(item) ||
      (items.length > 2 && /^(an?|some)$/.test(keyAt(item, 0)))
  )
}

/** "Buy milk, eggs and bread". */
function itemsAfterVerb(words: Word[]): SpokenList | null {
  for (const verbs of [BUYING, FETCHING]) {
    // "When I get home" fetches nothing.
    const verb = verbs
      .findIn(words)
      .find(({ to }) => !/^(home|back|there|in|to)$/.test(keyAt(words, to)))
    const items = verb
      ? readItems(words.slice(firstItemAt(words, verb.to)))
      : []
    if (items.length > 1 && (verbs === BUYING || looksLikeGoods(items)))
      return { items }
  }
  return isBareList(words) ? { items: readItems(words) } : null
}

/** Two or more things to buy, fetch or pack. */
export function findThings(words: Word[]): SpokenList | null {
  for (const find of [itemsBeforeList, itemsAfterList, itemsAfterVerb]) {
    const list = find(words)
    if (list && list.items.length > 1) return list
  }
  return null
}
