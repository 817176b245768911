import { keyAt, type Word } from './words'

interface Slot {
  /** Null stands for any word. */
  keys: string[] | null
  optional: boolean
}

export interface Phrases {
  /** How many words the longest phrase that starts here has; 0 for none. */
  lengthAt(words: Word[], at: number): number
  startAt(words: Word[], at: number): boolean
  /** The index after however many of the phrases follow each other from here. */
  skip(words: Word[], at: number): number
  occurIn(words: Word[]): boolean
  /** Each occurrence, as indexes; `to` is exclusive. */
  findIn(words: Word[]): { from: number; to: number }[]
}

export function wordSet(list: string): ReadonlySet<string> {
  return new Set(list.trim().split(/\s+/))
}

/** A list of words as one slot of a phrase. */
export function anyOf(list: string): string {
  return list.trim().replace(/\s+/g, '|')
}

function parseSlot(slot: string): Slot {
  const choices = slot.replace('?', '')
  return {
    keys: choices === '*' ? null : choices.split('|'),
    optional: slot.endsWith('?'),
  }
}

/** Where the phrase ends, or 0 if the words do not say it. */
function endOf(
  slots: Slot[],
  words: Word[],
  from: number,
  at = from,
  step = 0
): number {
  const slot = slots[step]
  if (!slot) return at
  const fits =
    at < words.length &&
    (at === from || words[at - 1]?.pause !== 'stop') &&
    (slot.keys?.includes(keyAt(words, at)) ?? true)
  return Math.max(
    fits ? endOf(slots, words, from, at + 1, step + 1) : 0,
    slot.optional ? endOf(slots, words, from, at, step + 1) : 0
  )
}

/**
 * Phrases parted by commas or lines, written as word keys: `a|b` is either
 * word, `a?` may be missing and `*` is any word, except at the start.
 */
export function phrases(list: string): Phrases {
  const byFirstWord = new Map<string, Slot[][]>()
  for (const phrase of list.trim().split(/[,\n]\s*/)) {
    const slots = phrase.split(' ').map(parseSlot)
    const leading = slots.slice(
      0,
      slots.findIndex((slot) => !slot.optional) + 1
    )
    for (const key of leading.flatMap((slot) => slot.keys ?? []))
      byFirstWord.set(key, [...(byFirstWord.get(key) ?? []), slots])
  }

  function lengthAt(words: Word[], at: number) {
    let end = at
    for (const slots of byFirstWord.get(keyAt(words, at)) ?? [])
      end = Math.max(end, endOf(slots, words, at))
    return end - at
  }

  return {
    lengthAt,
    startAt: (words, at) => lengthAt(words, at) > 0,
    occurIn: (words) => words.some((_, at) => lengthAt(words, at) > 0),
    skip(words, from) {
      let at = from
      for (let length; (length = lengthAt(words, at));) at += length
      return at
    },
    findIn(words) {
      const found = []
      for (let from = 0; from < words.length;) {
        const length = lengthAt(words, from)
        if (length) found.push({ from, to: from + length })
        from += length || 1
      }
      return found
    },
  }
}
