import type { SortReply } from '@voice-do-diary/core/api'
import { QUADRANT_FLAGS } from '@voice-do-diary/core/matrix'
import { INBOX_ID, type Project } from '@voice-do-diary/core/model'
import { type SortResult, sortTranscript } from '@voice-do-diary/core/sorting'
import type { Draft, DraftForm } from './draft'

/** The smart sorter's answer, with the words it was asked about. */
export interface SmartAnswer extends SortReply {
  transcript: string
}

/** The user's choice of kind wins, then the type chip's, then the smart sorter's. */
export function sortDraft(
  draft: Draft,
  projects: Project[],
  smart?: SmartAnswer
): SortResult {
  const chosen = draft.edits.kind ?? draft.target.as
  const sorted = sortTranscript({
    text: draft.transcript,
    now: draft.startedAt,
    timeZone: draft.timeZone,
    as: chosen === 'auto' && smart ? smart.kind : chosen,
    projects,
  })
  // The server knows no projects, so its title would still name a spoken one.
  const applies =
    smart?.kind === sorted.kind &&
    smart.transcript === draft.transcript &&
    !sorted.projectId
  if (!applies) return sorted
  return {
    ...sorted,
    title: smart.title,
    items: smart.items,
    deadline: smart.deadline ?? sorted.deadline,
  }
}

export function formOf(
  { target, edits, startedOn }: Draft,
  sorted: SortResult
): DraftForm {
  const flags = target.quadrant ? QUADRANT_FLAGS[target.quadrant] : sorted
  return {
    kind: sorted.kind,
    title: sorted.title,
    details: sorted.kind === 'task' ? sorted.body : '',
    items: sorted.items.map((text, index) => ({
      id: String(index),
      text,
      done: false,
    })),
    projectId: sorted.projectId ?? target.projectId ?? INBOX_ID,
    deadline: sorted.deadline,
    reminderOffsetMin: sorted.reminderOffsetMin,
    urgent: flags.urgent ?? false,
    important: flags.important ?? false,
    placed: flags.urgent !== null || flags.important !== null,
    mood: null,
    lucid: sorted.lucid,
    tags: [],
    entryDate: startedOn,
    ...edits,
  }
}
