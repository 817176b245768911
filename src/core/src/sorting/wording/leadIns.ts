import type { Phrases } from '../language/phrases'
import type { Word } from '../language/words'

/** Drops the phrases from the start, in whatever order they were said. */
export function pastLeadIns(words: Word[], leadIns: Phrases[]): Word[] {
  let at = 0
  for (;;) {
    const length = Math.max(...leadIns.map((list) => list.lengthAt(words, at)))
    if (!length) return words.slice(at)
    at += length
  }
}
