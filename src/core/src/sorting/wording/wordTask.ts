import { LIMITS } from '../../model'
import { phrases, wordSet } from '../language/phrases'
import { asLine, asProse, keyAt, without, type Word } from '../language/words'
import { CLOSINGS, CONJUNCTIONS } from '../lexicon/smallWords'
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
import { findErrands } from '../lists/findErrands'
import { findThings } from '../lists/findThings'
import type { SortResult } from '../types'
import type { Utterance } from '../utterance'
import { titleWords } from './fitTitle'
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

/** What there is to do, without the words that asked for a task. */
function taskWords({ gist, words: said }: Utterance): Word[] {
  const opened = pastLeadIns(gist, LEAD_INS)
  const words = without(opened, requestWords(opened))
  let end = words.length
  for (let length = LONGEST_CLOSING; length > 0; length--) {
    const at = end - length
    const isAside = words[at - 1]?.pause || keyAt(words, at) === 'please'
    if (isAside && CLOSINGS.lengthAt(words, at) === length) end = at
    else if (at > 1 && DUE_ASIDES.lengthAt(words, at) === length) end = at
  }
  if (words[end - 1]?.start !== said.at(-1)?.start)
    while (LINKS.has(keyAt(words, end - 1))) end--
  return words.slice(0, end)
}

/** Gives "milk eggs and bread" the comma that the recogniser left out. */
function withCommas(words: Word[], items: Word[][]): Word[] {
  const firsts = new Set(items.map((item) => item[0]?.start))
  const lasts = new Set(items.map((item) => item.at(-1)?.start))
  return words.map((word, at) =>
    lasts.has(word.start) && firsts.has(words[at + 1]?.start)
      ? { ...word, trail: ', ', pause: 'comma' }
      : word
  )
}

/** A sentence that the title broke off is kept whole, so that it still reads. */
function leftOver(words: Word[], title: Word[], items: Word[][]): Word[] {
  const used = new Set([title, ...items].flat().map(({ start }) => start))
  const rest = words.filter(({ start }) => !used.has(start))
  if (items.length === 0)
    return rest.length === 0 || title.at(-1)?.pause ? rest : words
  const listEnd = items.at(-1)?.at(-1)?.end ?? 0
  const said = rest.filter(
    ({ key, start }) => start > listEnd || !CONJUNCTIONS.has(key)
  )
  const from = said.findIndex(({ key }) => !CONJUNCTIONS.has(key))
  return from < 0 ? [] : said.slice(from)
}

export function wordTask(
  utterance: Utterance
): Pick<SortResult, 'title' | 'items' | 'body'> {
  const task = taskWords(utterance)
  const list = findErrands(task) ?? findThings(task)
  const items = (list?.items ?? [])
    .slice(0, LIMITS.items)
    .filter((item) => asLine(item).length <= LIMITS.itemText)
  const words = withCommas(
    without(task, list?.framing ?? []),
    list?.items ?? []
  )
  const title = titleWords(list?.heading ?? words)
  return {
    title: asLine(title),
    items: items.map(asLine),
    body: [
      asProse(leftOver(words, title, items)),
      asLine(utterance.when?.nuance ?? []),
    ]
      .filter(Boolean)
      .join('\n'),
  }
}
