import { isNumber } from '../language/numbers'
import type { Phrases } from '../language/phrases'
import { keyAt, type Word } from '../language/words'
import { OPENINGS } from '../lexicon/smallWords'

/** Drops the phrases from the start, in any order and with fillers between them. */
export function pastLeadIns(words: Word[], leadIns: Phrases[]): Word[] {
  const lengthAt = (at: number) =>
    Math.max(...leadIns.map((list) => list.lengthAt(words, at)))
  let at = 0
  while (lengthAt(at)) at = OPENINGS.skip(words, at + lengthAt(at))
  const isNumberedName = at === words.length - 1 && isNumber(keyAt(words, at))
  return isNumberedName ? words : words.slice(at)
}
