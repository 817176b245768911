import { v5 as derivedId } from 'uuid'
import type { FocusPhase, FocusSession, Settings } from '../model'
import { MINUTE } from '../time'

export type BreakPhase = Exclude<FocusPhase, 'work'>

export function newPhase(
  fields: Pick<FocusSession, 'id' | 'phase' | 'entryId' | 'startedAt'>,
  settings: Settings
): FocusSession {
  return {
    ...fields,
    plannedMin: settings[`${fields.phase}Min`],
    pausedAt: null,
    pausedMs: 0,
    endedAt: null,
    completed: false,
    deleted: false,
  }
}

/** Its id is derived, so every device that sees the work end makes the same row. */
export function breakAfter(
  work: FocusSession,
  phase: BreakPhase,
  settings: Settings
): FocusSession {
  const startedAt = work.endedAt ?? runsOutAt(work)
  const id = derivedId(String(startedAt), work.id)
  return newPhase({ id, phase, entryId: null, startedAt }, settings)
}

/** When a phase ends if nobody pauses or skips it. */
export function runsOutAt(phase: FocusSession): number {
  return phase.startedAt + phase.pausedMs + phase.plannedMin * MINUTE
}

export function timeLeft(phase: FocusSession, now: number): number {
  const left = runsOutAt(phase) - (phase.pausedAt ?? now)
  // The clock may have been set back, or be behind the one that started it.
  return Math.max(0, Math.min(left, phase.plannedMin * MINUTE))
}

export function isCompletedWork({ phase, completed }: FocusSession): boolean {
  return phase === 'work' && completed
}
