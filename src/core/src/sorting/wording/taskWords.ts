import {
  isSmallWord,
  opensWithSubject,
  startsCommand,
} from '../language/grammar'
import { phrases, wordSet } from '../language/phrases'
import { firstSentence, keyAt, without, type Word } from '../language/words'
import { ADDING } from '../lexicon/listCues'
import { CLOSINGS, SUBJECTS } from '../lexicon/smallWords'
import {
  DUE_ASIDES,
  HAVING,
  INTENTIONS,
  OBLIGATIONS,
  PLANS,
  REMINDER_REQUESTS,
  TASK_LABELS,
  TASK_LIST_TARGETS,
} from '../lexicon/taskCues'
import type { Utterance } from '../utterance'
import { pastLeadIns } from './leadIns'

const LEAD_INS = [
  REMINDER_REQUESTS,
  TASK_LABELS,
  OBLIGATIONS,
  INTENTIONS,
  PLANS,
  HAVING,
]
const BEFORE_REQUEST = wordSet('so and please can could would will you')
const AFTER_REQUEST = phrases('do? it|that|this')
/** Left before the verb by "remind me to, uh, to call". */
const STUMBLES = wordSet('to like')
const LONGEST_CLOSING = 3
/** Left hanging when a deadline is taken from "the exam is on Monday". */
const LINKS = wordSet('is are its thats be and but so or for')

function requestWords(words: Word[]): Word[] {
  return [REMINDER_REQUESTS, TASK_LIST_TARGETS]
    .flatMap((list) => list.findIn(words))
    .flatMap(({ from, to }) => {
      let start = from
      while (BEFORE_REQUEST.has(keyAt(words, start - 1))) start--
      const end = to + AFTER_REQUEST.lengthAt(words, to)
      return words.slice(start, end === words.length ? end : to)
    })
}

function withoutRequest(gist: Word[]): Word[] {
  const words = pastLeadIns(gist, LEAD_INS)
  const first = keyAt(words, 0)
  const isStray =
    (ADDING.has(first) &&
      TASK_LIST_TARGETS.occurIn(words) &&
      !words.slice(1).some(({ key }) => ADDING.has(key))) ||
    (STUMBLES.has(first) && startsCommand(words, 1))
  return without(words, [
    ...words.slice(0, isStray ? 1 : 0),
    ...requestWords(words),
  ])
}

function withoutClosing(
  words: Word[],
  { words: said, when }: Utterance
): Word[] {
  let end = words.length
  for (let length = LONGEST_CLOSING; length > 0; length--) {
    const at = end - length
    const isAside = words[at - 1]?.pause || keyAt(words, at) === 'please'
    if (isAside && CLOSINGS.lengthAt(words, at) === length) end = at
    else if (when && at > 0 && DUE_ASIDES.lengthAt(words, at) === length)
      end = at
  }
  if (words[end - 1]?.start !== said.at(-1)?.start)
    while (LINKS.has(keyAt(words, end - 1))) end--
  return words.slice(0, end)
}

/** In "call the vet tomorrow the cat is limping", the date ended a sentence. */
function withStopAtDate(words: Word[], { when }: Utterance): Word[] {
  const at = words.findIndex(
    ({ start }) => start > (when?.words.at(-1)?.start ?? Infinity)
  )
  const last = words[at - 1]
  if (!last || at < 2 || last.pause || isSmallWord(last.key)) return words
  const next = keyAt(words, at)
  const startsSentence =
    SUBJECTS.has(next) ||
    (/^(the|my|our|his|their)$/.test(next) &&
      opensWithSubject(firstSentence(words.slice(at))))
  return startsSentence && startsCommand(words, 0)
    ? words.map((word) =>
        word === last ? { ...word, trail: '. ', pause: 'stop' } : word
      )
    : words
}

/** What there is to do, without the words that asked for a task. */
export function taskWords(utterance: Utterance): Word[] {
  const words = withoutClosing(withoutRequest(utterance.gist), utterance)
  return withStopAtDate(words, utterance)
}
