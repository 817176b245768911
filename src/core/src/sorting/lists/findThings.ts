import { isPast, isSmallWord, startsCommand } from '../language/grammar'
import { keyAt, type Word } from '../language/words'
import { DESCRIPTIONS } from '../lexicon/goods'
import {
  ADDING,
  BUYING,
  FETCHING,
  LIST_MENTIONS,
  LIST_TARGETS,
  NAMED_LISTS,
} from '../lexicon/listCues'
import { DETERMINERS } from '../lexicon/smallWords'
import { FINITE_VERBS } from '../lexicon/verbs'
import { LONGEST_ITEM, readItems } from './readItems'
import { compoundJoints, isQuantity, namesGoods } from './splitGoods'
import type { SpokenList } from './spokenList'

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

/** The things from the first word on, and the "oh" or "no wait" among them. */
function readList(words: Word[]): { items: Word[][]; framing: Word[] } {
  const items = readItems(words)
  const listed = new Set(items.flat())
  const end = items.at(-1)?.[0]?.start ?? 0
  const framing = words.filter(
    (word) =>
      word.start < end &&
      !listed.has(word) &&
      !/^(and|plus|maybe)$/.test(word.key)
  )
  return { items, framing }
}

/** "Put rice and lemons on my shopping list". */
function itemsBeforeList(words: Word[]): SpokenList | null {
  const target = LIST_TARGETS.findIn(words)[0]
  if (!target) return null
  const verb = ADDING.has(keyAt(words, 0)) ? 1 : 0
  const nameAt =
    target.from + (DETERMINERS.has(keyAt(words, target.from + 1)) ? 2 : 1)
  const before = words.slice(verb, target.from)
  const { items, framing } = readList(
    before.length > 0 ? before : words.slice(target.to)
  )
  // "List" alone would be a title that says nothing.
  if (target.to - nameAt === 1) return { items, framing }
  return {
    items,
    heading: words.slice(nameAt, target.to),
    framing: [
      ...framing,
      ...words.slice(0, verb),
      ...words.slice(target.from, nameAt),
    ],
  }
}

/** "Rice, lemons, tea, shopping list". */
function itemsBeforeName(words: Word[]): SpokenList | null {
  const name = NAMED_LISTS.findIn(words).at(-1)
  if (name?.to !== words.length) return null
  const list = readList(words.slice(0, name.from))
  return looksLikeGoods(list.items)
    ? { ...list, heading: words.slice(name.from) }
    : null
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
  const { items, framing } = readList(words.slice(at))
  // "Make a list of pros and cons" is a task about a list.
  const isAnnounced =
    keyAt(words, mention.from) !== 'list' || words[at - 1]?.pause
  if (!isAnnounced && !looksLikeGoods(items)) return null
  return {
    items,
    heading: words.slice(0, headingEnd),
    framing: [...framing, ...words.slice(headingEnd, at)],
  }
}

function looksLikeGoods(items: Word[][]): boolean {
  if (items.some(namesGoods)) return true
  // A recogniser that gives commas would have given people their capitals.
  const namesNobody =
    items[0]?.at(-1)?.pause === 'comma' &&
    items.flat().every(({ text }) => text === text.toLowerCase())
  return (
    items.length > 2 &&
    (namesNobody || items.some((item) => /^(an?|some)$/.test(keyAt(item, 0))))
  )
}

/** "Buy milk, eggs and bread". */
function itemsAfterVerb(words: Word[]): SpokenList | null {
  for (const verbs of [BUYING, FETCHING]) {
    // "When I get home" fetches nothing.
    const verb = verbs
      .findIn(words)
      .find(({ to }) => !/^(home|back|there|in|to)$/.test(keyAt(words, to)))
    if (!verb) continue
    const list = readList(words.slice(firstItemAt(words, verb.to)))
    if (
      list.items.length > 1 &&
      (verbs === BUYING || looksLikeGoods(list.items))
    )
      return list
  }
  return isBareList(words) ? readList(words) : null
}

/** Two or more things to buy, fetch or pack. */
export function findThings(words: Word[]): SpokenList | null {
  for (const find of [
    itemsBeforeList,
    itemsBeforeName,
    itemsAfterList,
    itemsAfterVerb,
  ]) {
    const list = find(words)
    if (list && list.items.length > 1) return list
  }
  return null
}
