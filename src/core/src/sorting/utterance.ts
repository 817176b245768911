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

/** `reach` is how many words to search for a deadline, a priority and a gist. */
export function readUtterance(input: SortInput, reach = Infinity): Utterance {
  const fluent = withoutHesitations(splitWords(input.text))
  const project = findProject(fluent, input.projects ?? [])
  const words = pastOpenings(without(fluent, project?.words ?? []))
  const searched = words.slice(0, reach)
  const when = findDeadline(searched, input)
  const undated = without(searched, when?.words ?? [])
  const priority = findPriority(undated)
  const rest = pastOpenings(without(undated, priority.words))
  const gist = pastOpenings(rest.slice(NOTE_LABELS.lengthAt(rest, 0)))
  return { words, gist, when, priority, project }
}
