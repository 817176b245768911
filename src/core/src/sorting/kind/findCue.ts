import type { EntryKind } from '../../model'
import {
  DIARY_LABELS,
  DREAM_LABELS,
  NOTE_LABELS,
  NOTE_OPENINGS,
} from '../lexicon/journalCues'
import type { Utterance } from '../utterance'
import { opensWithDay, tellsDay, tellsDream } from './journal'
import {
  asksForTask,
  givesCommand,
  givesCommandLater,
  mentionsRequest,
  namesAppointment,
  namesChore,
  namesThingDue,
  statesNeed,
  statesObligation,
} from './tasks'

/** A reason to take a transcript for one kind. */
export interface Cue {
  name: string
  kind: EntryKind
  /** The speaker as good as named the kind, so no classifier may overrule it. */
  explicit?: boolean
  isIn(utterance: Utterance): boolean
}

/** The first that holds wins, so "Today I need to" is a task and not a diary entry. */
const CUES: Cue[] = [
  {
    name: 'dream label',
    kind: 'dream',
    explicit: true,
    isIn: ({ words }) => DREAM_LABELS.startAt(words, 0),
  },
  {
    name: 'diary label',
    kind: 'diary',
    explicit: true,
    isIn: ({ words }) => DIARY_LABELS.startAt(words, 0),
  },
  { name: 'request', kind: 'task', explicit: true, isIn: asksForTask },
  {
    name: 'idea',
    kind: 'note',
    explicit: true,
    isIn: ({ words }) => NOTE_OPENINGS.startAt(words, 0),
  },
  { name: 'obligation', kind: 'task', isIn: statesObligation },
  { name: 'command', kind: 'task', isIn: givesCommand },
  {
    name: 'note label',
    kind: 'note',
    explicit: true,
    isIn: ({ words }) => NOTE_LABELS.startAt(words, 0),
  },
  { name: 'dream told', kind: 'dream', explicit: true, isIn: tellsDream },
  { name: 'late request', kind: 'task', isIn: mentionsRequest },
  { name: 'day opened', kind: 'diary', isIn: opensWithDay },
  { name: 'late command', kind: 'task', isIn: givesCommandLater },
  { name: 'need', kind: 'task', isIn: statesNeed },
  { name: 'thing due', kind: 'task', isIn: namesThingDue },
  { name: 'day told', kind: 'diary', isIn: tellsDay },
  { name: 'appointment', kind: 'task', isIn: namesAppointment },
  { name: 'chore', kind: 'task', isIn: namesChore },
]

export function findCue(utterance: Utterance): Cue | undefined {
  return CUES.find((cue) => cue.isIn(utterance))
}
