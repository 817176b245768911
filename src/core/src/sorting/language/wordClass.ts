import { FINITE_VERBS } from '../lexicon/verbs'
import { isPast, isPlural, isSmallWord, isVerb } from './grammar'
import { isNumber } from './numbers'

const AUXILIARY = /^(is|are|am|was|were|has|have|had|will|can|could|should)$/

/** A rough part of speech. Small words are too telling to merge, and stay as they are. */
export function wordClass(key: string): string {
  if (isSmallWord(key) || AUXILIARY.test(key)) return key
  if (isNumber(key)) return 'NUMBER'
  if (isPast(key)) return 'PAST'
  if (FINITE_VERBS.has(key)) return 'PRESENT'
  if (isVerb(key)) return 'VERB'
  if (key.endsWith('ing')) return 'ING'
  return isPlural(key) ? 'PLURAL' : 'WORD'
}
