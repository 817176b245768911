import { LIMITS } from '../../model'
import { asLine, asProse, type Word } from '../language/words'
import { RETRACTIONS } from '../lexicon/listCues'
import { CONJUNCTIONS } from '../lexicon/smallWords'
import { findErrands } from '../lists/findErrands'
import { findThings } from '../lists/findThings'
import type { SortResult } from '../types'
import type { Utterance } from '../utterance'
import { listTitle } from './listTitle'
import { taskWords } from './taskWords'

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
  const listStart = items[0]?.[0]?.start ?? 0
  if (!title.at(-1)?.pause && rest.some(({ start }) => start < listStart))
    return words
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
  const framing = new Set(list?.framing)
  const words = withCommas(
    task.filter((word) => !framing.has(word)),
    list?.items ?? []
  )
  const title = listTitle(list?.heading ?? words, items)
  // What was taken back stays in the details, in case it was no correction.
  const details = RETRACTIONS.occurIn([...framing])
    ? task
    : leftOver(words, title.words, items)
  return {
    title: title.text,
    items: items.map(asLine),
    body: [asProse(details), asLine(utterance.when?.nuance ?? [])]
      .filter(Boolean)
      .join('\n'),
  }
}
