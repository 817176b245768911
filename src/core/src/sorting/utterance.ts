import { findDeadline, type SpokenDeadline } from './deadline/findDeadline'
import { pastOpenings, withoutHesitations } from './language/fillers'
import { splitWords, without, type Word } from './language/words'
import { NOTE_LABELS } from './lexicon/journalCues'
import { findPriority, type SpokenPriority } from './presets/priority'
import { findProject, type SpokenProject } from './presets/project'
import type { SortInput } from './types'

/** A transcript taken apart, before its kind is known. */
export interface Utterance {
  /** Everything said, past fillers, polite openings and the project. */
  words: Word[]
  /** What a task would be about: the words without its deadline and priority. */
  gist: Word[]
  when: SpokenDeadline | null
  priority: SpokenPriority
  project: SpokenProject | null
}

export function readUtterance(input: SortInput): Utterance {
  const fluent = withoutHesitations(splitWords(input.text))
  const project = findProject(fluent, input.projects ?? [])
  const words = pastOpenings(without(fluent, project?.words ?? []))
  const when = findDeadline(words, input)
  const undated = without(words, when?.words ?? [])
  const priority = findPriority(undated)
  const rest = pastOpenings(without(undated, priority.words))
  const gist = pastOpenings(rest.slice(NOTE_LABELS.lengthAt(rest, 0)))
  return { words, gist, when, priority, project }
}
