import type { FocusSession, Settings } from '../model'
import { breakAfter } from './phases'

/** What a button does to the phase under way: the rows to store, if any. */
export type PhaseAction = (
  current: FocusSession,
  now: number,
  settings: Settings
) => FocusSession[]

export const pausePhase: PhaseAction = (current, now) =>
  current.pausedAt === null ? [{ ...current, pausedAt: now }] : []

export const resumePhase: PhaseAction = (current, now) => {
  if (current.pausedAt === null) return []
  const pausedMs = current.pausedMs + Math.max(0, now - current.pausedAt)
  return [{ ...current, pausedAt: null, pausedMs }]
}

/** Skipped work moves on to a short break: it never earns the long one. */
export const skipPhase: PhaseAction = (current, now, settings) => {
  const skipped = { ...current, endedAt: now, completed: false }
  return current.phase === 'work'
    ? [skipped, breakAfter(skipped, 'shortBreak', settings)]
    : [skipped]
}
