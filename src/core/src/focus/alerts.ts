import type { FocusPhase, Settings } from '../model'
import { breakAfter, runsOutAt } from './phases'
import type { FocusTimer } from './timer'

export interface PhaseEnd {
  at: number
  next: FocusPhase
  nextMin: number
}

/**
 * The moments to notify, all known up front so that the app need not be
 * running. The end just passed is among them, since its alert may be late.
 */
export function phaseEnds(
  { status, current, previous, nextBreak }: FocusTimer,
  settings: Settings
): PhaseEnd[] {
  const running = status === 'running'
  const end = (at: number, next: FocusPhase): PhaseEnd => ({
    at,
    next,
    nextMin: settings[`${next}Min`],
  })

  if (current?.phase === 'work') {
    if (!running) return []
    const rest = breakAfter(current, nextBreak, settings)
    return [end(rest.startedAt, nextBreak), end(runsOutAt(rest), 'work')]
  }
  const ends: PhaseEnd[] = []
  if (previous?.completed)
    ends.push(end(runsOutAt(previous), current?.phase ?? 'work'))
  if (current && running) ends.push(end(runsOutAt(current), 'work'))
  return ends
}
