import { ENTRY_KINDS, type EntryKind } from '@voice-do-diary/core/model'
import {
  findCue,
  readUtterance,
  type SortInput,
  type SortResult,
  sortTranscript,
} from '@voice-do-diary/core/sorting'
import { chancesOf, type Weights } from './classifier'
import { featuresOf } from './features'
import trained from './weights.json' with { type: 'json' }

const WEIGHTS: Weights = new Map(trained as [string, number[]][])
/** Less sure than this, the classifier leaves the rules' answer alone. */
const LEAST_CHANCE = { withCue: 0.85, withoutCue: 0.5 }
/** With fewer known words than this share, the text is in another language. */
const LEAST_KNOWN = 0.5

/** A longer text may open like a task and go on to be something else. */
const LONGEST_PLAIN_TASK = 25

function smartKind(input: SortInput): EntryKind {
  const utterance = readUtterance(input)
  const cue = findCue(utterance)
  const byRule = cue?.kind ?? 'note'
  const { words } = utterance
  const known = words.filter(({ key }) => WEIGHTS.has(key))
  const isSettled =
    cue &&
    (cue.explicit ||
      (cue.kind === 'task' && words.length <= LONGEST_PLAIN_TASK))
  if (isSettled || known.length <= words.length * LEAST_KNOWN) return byRule
  const least = LEAST_CHANCE[cue ? 'withCue' : 'withoutCue']
  const chances = chancesOf(featuresOf(utterance), WEIGHTS)
  return ENTRY_KINDS[chances.findIndex((chance) => chance > least)] ?? byRule
}

/** The classifier tells the kind, and the phone's own rules do the rest. */
export function smartSort(input: SortInput): SortResult {
  const as = input.as === 'auto' ? smartKind(input) : input.as
  return sortTranscript({ ...input, as })
}
