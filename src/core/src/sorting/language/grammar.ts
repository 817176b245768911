import {
  ADVERBS,
  CLAUSE_OPENERS,
  CONJUNCTIONS,
  DETERMINERS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PEOPLE,
  PREPOSITIONS,
  SUBJECTS,
} from '../lexicon/smallWords'
import {
  COMMAND_PHRASES,
  ERRAND_VERBS,
  FINITE_VERBS,
  IRREGULAR_PASTS,
  NOT_COMMANDS,
  NOUN_LIKE_VERBS,
  PLAIN_VERBS,
  PLURAL_VERBS,
} from '../lexicon/verbs'
import { firstSentence, keyAt, type Word } from './words'

const SMALL_WORDS = new Set(
  [
    ADVERBS,
    CLAUSE_OPENERS,
    CONJUNCTIONS,
    DETERMINERS,
    OBJECT_PRONOUNS,
    PREPOSITIONS,
    SUBJECTS,
  ].flatMap((list) => [...list])
)
const LONGEST_SUBJECT = 10

export function isSmallWord(key: string): boolean {
  return SMALL_WORDS.has(key)
}

export function isVerb(key: string): boolean {
  return PLAIN_VERBS.has(key) || NOUN_LIKE_VERBS.has(key)
}

export function isPast(key: string): boolean {
  return (
    IRREGULAR_PASTS.has(key) ||
    (/..[^e]ed$/.test(key) &&
      !/^(hundred|shred|embed|ahmed|jared|mohamm?ed|alfred)$/.test(key))
  )
}

export function isPlural(key: string): boolean {
  return /..[^sui]s$/.test(key) && !isSmallWord(key) && !FINITE_VERBS.has(key)
}

/** Whether the word before `at` ends its phrase, and so describes no noun. */
export function endsPhrase(words: Word[], at: number): boolean {
  const key = keyAt(words, at)
  return (
    !key ||
    Boolean(words[at - 1]?.pause) ||
    isSmallWord(key) ||
    FINITE_VERBS.has(key) ||
    PLAIN_VERBS.has(key) ||
    (isVerb(key) &&
      at + 1 < words.length &&
      !PREPOSITIONS.has(keyAt(words, at + 1)))
  )
}

/** "Call quality was poor": a verb turns up before any other subject does. */
export function opensWithSubject(clause: Word[]): boolean {
  for (let at = 1; at < clause.length; at++) {
    const key = keyAt(clause, at)
    if (clause[at - 1]?.pause || SUBJECTS.has(key) || CLAUSE_OPENERS.has(key))
      return false
    if (DETERMINERS.has(key) && !PREPOSITIONS.has(keyAt(clause, at - 1)))
      return false
    const next = keyAt(clause, at + 1)
    if (['to', 'and'].includes(key) && (isVerb(next) || next === 'have'))
      return false
    if (FINITE_VERBS.has(key) && at + 1 < clause.length) return true
    if (/^(can|may)$/.test(key) && next === 'be') return true
    if (
      PLURAL_VERBS.has(key) &&
      isPlural(keyAt(clause, at - 1)) &&
      next &&
      !takesObject(clause, at)
    )
      return true
    const mayBeName = /^(call|text|email|ring|message|ping)$/.test(
      keyAt(clause, 0)
    )
    if (at <= 2 && !mayBeName && isPast(key) && endsPhrase(clause, at + 1))
      return true
  }
  return false
}

/** No list has every verb, but "descale the kettle" has the shape of a command. */
function looksLikeCommand(clause: Word[]): boolean {
  const verb = keyAt(clause, 0)
  return (
    /^[a-z]{3,}$/.test(verb) &&
    !/(ing|ly|[^s]s)$/.test(verb) &&
    !isSmallWord(verb) &&
    !clause[0]?.pause &&
    ['the', 'my', 'our'].includes(keyAt(clause, 1)) &&
    clause.length < LONGEST_SUBJECT &&
    !clause.some(({ key }) => FINITE_VERBS.has(key) || isPast(key))
  )
}

export function startsCommand(words: Word[], at: number): boolean {
  if (NOT_COMMANDS.startAt(words, at)) return false
  if (COMMAND_PHRASES.startAt(words, at)) return true
  const clause = firstSentence(words.slice(at, at + LONGEST_SUBJECT))
  const verb = keyAt(clause, 0)
  // Only "is" or the like turns one of these into a noun: "Pay day is Friday".
  if (PLAIN_VERBS.has(verb))
    return !(
      clause.slice(1, 3).some(({ key }) => /^(is|are|was|were)$/.test(key)) &&
      opensWithSubject(clause)
    )
  return NOUN_LIKE_VERBS.has(verb)
    ? !opensWithSubject(clause)
    : looksLikeCommand(clause)
}

export function takesObject(words: Word[], at: number): boolean {
  const next = keyAt(words, at + 1)
  return (
    !words[at]?.pause &&
    (DETERMINERS.has(next) || PARTICLES.has(next) || PEOPLE.has(next))
  )
}

/** With no pause to go by, the verb must be unmistakable: "… the bank pay rent". */
export function startsUnannounced(words: Word[], at: number): boolean {
  const [before, verb, next] = [
    keyAt(words, at - 1),
    keyAt(words, at),
    keyAt(words, at + 1),
  ]
  if (
    (isSmallWord(before) && !PARTICLES.has(before)) ||
    FINITE_VERBS.has(before)
  )
    return false
  if (!next || words[at]?.pause) return false
  return (
    PLAIN_VERBS.has(verb) ||
    takesObject(words, at) ||
    (ERRAND_VERBS.has(verb) &&
      !isSmallWord(next) &&
      !PLAIN_VERBS.has(next) &&
      !ERRAND_VERBS.has(next))
  )
}
