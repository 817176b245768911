import { endsPhrase, startsCommand } from '../language/grammar'
import { phrases } from '../language/phrases'
import { keyAt, splitWords, type Word } from '../language/words'
import type { SortInput } from '../types'

export interface SpokenProject {
  id: string
  /** The words that filed the entry and said nothing else. */
  words: Word[]
}

const LONGEST_FILING = 5
const FILINGS = phrases(`
  for|in|to|into|under my|the|our?, this|its|thats is? for my|the|our?
  and? add|put|file|save it|this|that? in|to|into|under my|the|our?`)

/** "For my work project" only files a task; "finish my work project" is the task. */
function filingWords(words: Word[], from: number, to: number): Word[] {
  for (let at = Math.max(0, from - LONGEST_FILING); at < from; at++) {
    if (at + FILINGS.lengthAt(words, at) < from) continue
    if (at > 0 && !endsPhrase(words, to)) return []
    const addsCommand = keyAt(words, 0) === 'add' && startsCommand(words, 1)
    return [...words.slice(0, addsCommand ? 1 : 0), ...words.slice(at, to)]
  }
  return from === 0 && words[to - 1]?.pause ? words.slice(0, to) : []
}

export function findProject(
  words: Word[],
  projects: NonNullable<SortInput['projects']>
): SpokenProject | null {
  const marks = words.flatMap(({ key }, at) =>
    key === 'project' || key === 'list' ? [at] : []
  )
  if (marks.length === 0) return null
  const names = projects
    .map(({ id, name }) => ({
      id,
      keys: splitWords(name)
        .map(({ key }) => key)
        .filter((key) => key !== 'project' && /[a-z\d]/.test(key)),
    }))
    .filter(({ keys }) => keys.length > 0)
    .sort((a, b) => b.keys.length - a.keys.length)

  for (const { id, keys } of names) {
    const isNamedAt = (from: number) =>
      keys.every((key, step) => keyAt(words, from + step) === key)
    for (const at of marks) {
      const isList = keyAt(words, at) === 'list'
      const from = at - keys.length
      // "My shopping list" goes on to title the checklist, so its words stay.
      if (isNamedAt(from))
        return { id, words: isList ? [] : filingWords(words, from, at + 1) }
      if (!isList && isNamedAt(at + 1))
        return { id, words: filingWords(words, at, at + 1 + keys.length) }
    }
  }
  return null
}
