import { isPast } from '../language/grammar'
import { firstSentence, keyAt, type Word } from '../language/words'
import {
  DAY_TELLINGS,
  DIARY_OPENINGS,
  DREAM_OPENINGS,
  DREAM_TELLINGS,
  FIRST_PERSON,
  RECENT_TIMES,
  RECORD_VERBS,
  WAKING_DREAMS,
} from '../lexicon/journalCues'
import { DETERMINERS } from '../lexicon/smallWords'
import type { Utterance } from '../utterance'

/** A dream first mentioned later than this is an aside in some other story. */
const DREAM_REACH = 60
const DAY_REACH = 25

export function tellsDream({ words }: Utterance): boolean {
  const opening = words.slice(0, DREAM_REACH)
  const mentions = DREAM_TELLINGS.findIn(opening)
  const isHeading =
    keyAt(opening, 0) === 'dream' &&
    (opening[0]?.pause || DETERMINERS.has(keyAt(opening, 1)))
  const to = isHeading ? 1 : DREAM_OPENINGS.lengthAt(opening, 0)
  if (to) mentions.push({ from: 0, to })
  const waking = WAKING_DREAMS.findIn(opening)
  return mentions.some(
    ({ from, to }) =>
      !waking.some((idiom) => idiom.from < to && idiom.to > from)
  )
}

const isFirstPerson = ({ key }: Word) => FIRST_PERSON.has(key)

/** "Today was long", "This morning I walked", "Feeling better". */
export function opensWithDay({ words }: Utterance): boolean {
  const isHeading =
    /^(diary|journal)$/.test(keyAt(words, 0)) &&
    (words[0]?.pause || /^(i|today)$/.test(keyAt(words, 1)))
  if (isHeading || DIARY_OPENINGS.startAt(words, 0)) return true
  const at = RECENT_TIMES.skip(words, 0)
  const story = firstSentence(words.slice(at, at + DAY_REACH))
  if (!at) return false
  const isPersonal = story.some(isFirstPerson)
  const looksAhead = /^(have|am|will|want|plan)$/.test(keyAt(story, 1))
  return (
    story.some(
      ({ key }) => isPast(key) && (isPersonal || !RECORD_VERBS.has(key))
    ) ||
    (keyAt(story, 0) === 'i' && !looksAhead)
  )
}

/** "Went for a swim this morning", "Sam and I had a lovely evening". */
export function tellsDay({ words }: Utterance): boolean {
  const opening = words.slice(0, DAY_REACH)
  if (DAY_TELLINGS.occurIn(opening)) return true
  const sentence = firstSentence(opening)
  const verbAt = sentence.findIndex(({ key }) => isPast(key))
  if (verbAt < 0 || RECORD_VERBS.has(keyAt(sentence, verbAt))) return false
  const dropsSubject = verbAt === (keyAt(sentence, 0) === 'finally' ? 1 : 0)
  return (
    RECENT_TIMES.occurIn(sentence) &&
    (dropsSubject || sentence.some(isFirstPerson))
  )
}
