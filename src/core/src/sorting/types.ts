import type { EntryKind, KindChoice, Project, ReminderOffset } from '../model'
import type { Deadline } from '../time'

export interface SortInput {
  text: string
  /** When the recording began. */
  now: number
  timeZone: string
  /** The type chip, which always wins. */
  as: KindChoice
  projects?: Pick<Project, 'id' | 'name'>[]
}

/** A range of the transcript, as string indexes; `end` is exclusive. */
export interface Span {
  start: number
  end: number
}

export interface SortResult {
  kind: EntryKind
  /** Empty only when the text is blank. */
  title: string
  body: string
  items: string[]
  deadline: Deadline | null
  /** The words that gave the deadline. */
  deadlineSpans: Span[]
  /** The speaker asked for a repeat, and only its first date is set. */
  repeats: boolean
  reminderOffsetMin: ReminderOffset | null
  /** Null where the speaker did not say. */
  urgent: boolean | null
  important: boolean | null
  projectId: string | null
  lucid: boolean
}
