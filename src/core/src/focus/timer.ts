import type { FocusPhase, FocusSession, Settings } from '../model'
import { dayOf, MINUTE } from '../time'
import { breakEarned, historyAt, workSinceLongBreak } from './history'
import { type BreakPhase, isCompletedWork, runsOutAt, timeLeft } from './phases'

export interface StoredFocus {
  /** Live rows: the open ones, today's, and those of the present cycle. */
  phases: FocusSession[]
  settings: Settings
}

export interface FocusTimer {
  status: 'waiting' | 'running' | 'paused'
  /** While waiting, these three describe the work phase that Start would begin. */
  phase: FocusPhase
  plannedMs: number
  leftMs: number
  /** Null while waiting. */
  current: FocusSession | null
  /** The phase that ended last. */
  previous: FocusSession | null
  /** What completing this work phase, or the next one, earns. */
  nextBreak: BreakPhase
  /** Work phases completed towards the long break. */
  cycleDone: number
  cycleLength: number
  completedToday: number
  /** The rows that the clock has ended or begun since they were stored. */
  unstored: FocusSession[]
}

export function timerAt(
  { phases, settings }: StoredFocus,
  now: number
): FocusTimer {
  const history = historyAt(phases, settings, now)
  const current = history.find(({ endedAt }) => endedAt === null) ?? null
  const past = history.filter((row) => row !== current && row.startedAt <= now)
  const plannedMs = (current?.plannedMin ?? settings.workMin) * MINUTE
  const motion = current?.pausedAt === null ? 'running' : 'paused'
  const cycle = settings.sessionsBeforeLong
  const today = dayOf(now)
  return {
    status: current ? motion : 'waiting',
    phase: current?.phase ?? 'work',
    plannedMs,
    leftMs: current ? timeLeft(current, now) : plannedMs,
    current,
    previous: past.at(-1) ?? null,
    nextBreak: breakEarned(history, settings),
    cycleDone:
      current?.phase === 'longBreak'
        ? cycle
        : Math.min(workSinceLongBreak(history), cycle - 1),
    cycleLength: cycle,
    completedToday: history.filter(
      (row) => isCompletedWork(row) && dayOf(runsOutAt(row)) === today
    ).length,
    unstored: history.filter((row) => !phases.includes(row)),
  }
}
