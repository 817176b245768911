import type { FocusSession, Settings } from '../model'
import {
  breakAfter,
  type BreakPhase,
  isCompletedWork,
  runsOutAt,
} from './phases'

const byStart = (a: FocusSession, b: FocusSession) =>
  a.startedAt - b.startedAt || (a.id < b.id ? -1 : 1)

/** Completed work phases since the last long break began. */
export function workSinceLongBreak(history: FocusSession[]): number {
  const longBreaks = history.filter(({ phase }) => phase === 'longBreak')
  const since = Math.max(...longBreaks.map(({ startedAt }) => startedAt))
  return history.filter((row) => isCompletedWork(row) && row.startedAt >= since)
    .length
}

/** The break that completing one more work phase earns. */
export function breakEarned(
  history: FocusSession[],
  { sessionsBeforeLong }: Settings
): BreakPhase {
  return workSinceLongBreak(history) + 1 >= sessionsBeforeLong
    ? 'longBreak'
    : 'shortBreak'
}

/** A break is void once its work turns out to have been paused or skipped elsewhere. */
function withoutVoidBreaks(rows: FocusSession[]): FocusSession[] {
  const workEnds = new Set(
    rows.filter(({ phase }) => phase === 'work').map(({ endedAt }) => endedAt)
  )
  return rows.filter(
    ({ phase, startedAt }) => phase === 'work' || workEnds.has(startedAt)
  )
}

/**
 * The stored phases as the clock has left them, oldest first, with at most one
 * still open. Those that it has not changed are the same objects.
 */
export function historyAt(
  stored: FocusSession[],
  settings: Settings,
  now: number
): FocusSession[] {
  const history = withoutVoidBreaks(stored).sort(byStart)
  const [open, rival] = history.filter(({ endedAt }) => endedAt === null)
  if (!open) return history

  // Two devices that could not hear each other both started: the later one stands.
  const cutAt = rival?.startedAt
  const completed = open.pausedAt === null && runsOutAt(open) <= (cutAt ?? now)
  const endedAt = completed ? runsOutAt(open) : cutAt
  if (endedAt === undefined) return history

  const next = history.map((row) =>
    row === open ? { ...open, endedAt, completed } : row
  )
  if (completed && open.phase === 'work') {
    const rest = breakAfter(open, breakEarned(history, settings), settings)
    next.push(stored.find(({ id }) => id === rest.id) ?? rest)
  }
  return historyAt(next, settings, now)
}
