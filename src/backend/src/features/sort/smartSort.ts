import { ENTRY_KINDS, type EntryKind } from '@voice-do-diary/core/model'
import {
  type Cue,
  findCue,
  readUtterance,
  type SortInput,
  type SortResult,
  sortTranscript,
  type Utterance,
} from '@voice-do-diary/core/sorting'
import { chancesOf, type Weights } from './classifier'
import { featuresOf } from './features'
import trained from './weights.json' with { type: 'json' }

const WEIGHTS: Weights = new Map(trained as [string, number[]][])
/** Less sure than this, the classifier leaves a cue alone. */
const CHANCE_TO_OVERRULE = 0.85
/** Most short captures are jottings, so the fewer the words, the less doubt keeps a note. */
const NOTE_CHANCE_PER_WORD = 0.015
/** With no more known words than this share, the text is in another language. */
const FOREIGN_SHARE = 0.5
/** A longer text may open like a task and go on to be something else. */
const LONGEST_PLAIN_TASK = 25

function needsNoClassifier({ words }: Utterance, cue?: Cue): boolean {
  const known = words.filter(({ key }) => WEIGHTS.has(key))
  return (
    cue?.explicit ||
    (cue?.kind === 'task' && words.length <= LONGEST_PLAIN_TASK) ||
    known.length <= words.length * FOREIGN_SHARE
  )
}

function smartKind(input: SortInput): EntryKind {
  const utterance = readUtterance(input)
  const cue = findCue(utterance)
  if (needsNoClassifier(utterance, cue)) return cue?.kind ?? 'note'

  const chances = chancesOf(featuresOf(utterance), WEIGHTS)
  const chanceOf = (kind: EntryKind) => chances[ENTRY_KINDS.indexOf(kind)] ?? 0
  const likeliest = ENTRY_KINDS.reduce((a, b) =>
    chanceOf(b) > chanceOf(a) ? b : a
  )
  if (cue)
    return chanceOf(likeliest) > CHANCE_TO_OVERRULE ? likeliest : cue.kind
  const enoughForNote = NOTE_CHANCE_PER_WORD * utterance.words.length
  return chanceOf('note') >= enoughForNote ? 'note' : likeliest
}

/** The classifier tells the kind, and the phone's own rules do the rest. */
export function smartSort(input: SortInput): SortResult {
  const as = input.as === 'auto' ? smartKind(input) : input.as
  return sortTranscript({ ...input, as })
}
