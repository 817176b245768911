import { LIMITS } from '../../model'
import { singleLine } from '../../text'
import { isSmallWord } from '../language/grammar'
import {
  asLine,
  capitalise,
  firstSentence,
  keyAt,
  type Word,
} from '../language/words'
import {
  CLAUSE_OPENERS,
  CONJUNCTIONS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PREPOSITIONS,
} from '../lexicon/smallWords'
import { FINITE_VERBS } from '../lexicon/verbs'

/** The first characters that fit, for text that has no word to end at. */
export function fitLine(text: string): string {
  return singleLine(
    capitalise(singleLine(text)).slice(0, LIMITS.suggestedTitle)
  )
}

function leavesHanging(key: string): boolean {
  const mayEnd =
    PARTICLES.has(key) ||
    OBJECT_PRONOUNS.has(key) ||
    /^(today|again|yesterday|tonight)$/.test(key)
  return !mayEnd && (isSmallWord(key) || FINITE_VERBS.has(key))
}

/** Places to end a title, best first, each with the least it must leave. */
const ENDINGS: { least: number; before(words: Word[], at: number): boolean }[] =
  [
    {
      least: 20,
      before: (words, at) =>
        Boolean(words[at - 1]?.pause) ||
        CONJUNCTIONS.has(keyAt(words, at)) ||
        CLAUSE_OPENERS.has(keyAt(words, at)) ||
        /^(i|im|we|he|she|they|its)$/.test(keyAt(words, at)),
    },
    {
      least: 32,
      before: (words, at) =>
        PREPOSITIONS.has(keyAt(words, at)) && keyAt(words, at) !== 'of',
    },
    { least: 1, before: () => true },
  ]

/** The opening words that make a title: a sentence, or as much of it as fits. */
export function titleWords(words: Word[]): Word[] {
  const sentence = firstSentence(words.slice(0, LIMITS.suggestedTitle))
  if (asLine(sentence).length <= LIMITS.suggestedTitle) return sentence

  const cuts: { at: number; length: number }[] = []
  for (let at = 1; at < sentence.length; at++) {
    const { length } = asLine(sentence.slice(0, at))
    if (length > LIMITS.suggestedTitle) break
    cuts.unshift({ at, length })
  }
  const clean = cuts.filter(
    ({ at }) =>
      /\s/.test(sentence[at - 1]?.trail ?? '') &&
      !leavesHanging(keyAt(sentence, at - 1))
  )
  for (const { least, before } of ENDINGS) {
    const cut = clean.find(
      ({ at, length }) => length >= least && before(sentence, at)
    )
    if (cut) return sentence.slice(0, cut.at)
  }
  return sentence.slice(0, cuts[0]?.at ?? 0)
}
