import {
  FOREIGN_LOOKALIKES,
  HESITATIONS,
  LOOSE_OPENINGS,
  OPENINGS,
} from '../lexicon/smallWords'
import { APPOINTMENTS } from '../lexicon/taskCues'
import { FINITE_VERBS } from '../lexicon/verbs'
import { namesGoods } from '../lists/splitGoods'
import { endsPhrase, isPast, isSmallWord, isVerb } from './grammar'
import { keyAt, without, type Word } from './words'

function isEnglish(word: Word): boolean {
  const { key } = word
  return (
    !FOREIGN_LOOKALIKES.has(key) &&
    (isSmallWord(key) ||
      isVerb(key) ||
      isPast(key) ||
      FINITE_VERBS.has(key) ||
      APPOINTMENTS.has(key) ||
      namesGoods([word]))
  )
}

/** Capitals make a name of it, as in "the ER". */
const isHesitation = ({ key, text }: Word) =>
  HESITATIONS.has(key) && text !== text.toUpperCase()

/** "Um" and "er" are real words in other languages, which keep them. */
export function withoutHesitations(words: Word[]): Word[] {
  return words.some(isEnglish)
    ? without(words, words.filter(isHesitation))
    : words
}

export function pastOpenings(words: Word[]): Word[] {
  if (!words.some(isEnglish)) return words
  let at = OPENINGS.skip(words, 0)
  while (
    LOOSE_OPENINGS.has(keyAt(words, at)) &&
    (endsPhrase(words, at + 1) || OPENINGS.startAt(words, at + 1))
  )
    at = OPENINGS.skip(words, at + 1)
  return words.slice(at)
}
