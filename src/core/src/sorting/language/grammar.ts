import {
  ADVERBS,
  CLAUSE_OPENERS,
  CONJUNCTIONS,
  DETERMINERS,
  OBJECT_PRONOUNS,
  PREPOSITIONS,
  SUBJECTS,
} from '../lexicon/smallWords'
import {
  FINITE_VERBS,
  IRREGULAR_PASTS,
  NOT_COMMANDS,
  NOUN_LIKE_VERBS,
  PLAIN_VERBS,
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
    (/..[^e]ed$/.test(key) && !/^(hundred|shred|embed|ahmed|jared)$/.test(key))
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
function opensWithSubject(clause: Word[]): boolean {
  for (let at = 1; at < clause.length; at++) {
    const key = keyAt(clause, at)
    if (clause[at - 1]?.pause || SUBJECTS.has(key) || CLAUSE_OPENERS.has(key))
      return false
    if (DETERMINERS.has(key) && !PREPOSITIONS.has(keyAt(clause, at - 1)))
      return false
    if (['to', 'and'].includes(key) && isVerb(keyAt(clause, at + 1)))
      return false
    if (FINITE_VERBS.has(key) && at + 1 < clause.length) return true
    if (at <= 2 && isPast(key) && endsPhrase(clause, at + 1)) return true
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
  const clause = firstSentence(words.slice(at, at + LONGEST_SUBJECT))
  const verb = keyAt(clause, 0)
  if (PLAIN_VERBS.has(verb))
    return !opensWithSubject(
      clause
        .slice(0, 4)
        .filter(({ key }) => !isPast(key) || FINITE_VERBS.has(key))
    )
  return NOUN_LIKE_VERBS.has(verb)
    ? !opensWithSubject(clause)
    : looksLikeCommand(clause)
}
