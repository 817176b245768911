import { LIMITS } from '@voice-do-diary/core/model'
import { createStore } from 'zustand'
import type { Session } from '@/features/auth'
import type { DraftStore } from '@/features/drafts'
import type { CaptureTarget } from '@/navigation'
import { createReadiness } from './readiness'
import { startTake, type Take } from './take'

export const TAP_MS = 300
const TAIL_MS = 400

/** `slidOff` is still held, far enough away that letting go cancels. */
export type Grip = 'held' | 'slidOff' | 'handsFree'

export type CaptureState =
  | { phase: 'idle' }
  | { phase: 'asking'; grip: Grip; pressedAt: number }
  | {
      phase: 'recording' | 'finishing'
      grip: Grip
      pressedAt: number
      take: Take
    }

type Cause = 'released' | 'stopped' | 'interrupted' | 'timeLimit'

export type Outcome =
  | { type: 'recorded'; draftId: string; cause: Cause }
  | { type: 'cancelled'; draftId: string }
  | { type: 'limitReached'; target: CaptureTarget }
  | { type: 'tooShort' | 'failed' | 'diskFull' | 'micDenied' | 'micAllowed' }

export interface CaptureHost {
  /** Whether the account's plan allows one more recording. */
  mayRecord(): boolean
  onOutcome(outcome: Outcome): void
}

const IDLE: CaptureState = { phase: 'idle' }

/** Turns presses, releases and interruptions into recordings. Any call is safe in any state. */
export function createCaptureMachine(
  session: Session,
  drafts: DraftStore,
  host: CaptureHost
) {
  const { haptics, foreground } = session.services
  const state = createStore<CaptureState>(() => IDLE)
  const enter = (next: CaptureState) => state.setState(next, true)
  const readiness = createReadiness(session.services)
  let micFree: Promise<unknown> = Promise.resolve()

  function isCurrent(take: Take) {
    const current = state.getState()
    return 'take' in current && current.take === take
  }

  function record(target: CaptureTarget, grip: Grip, pressedAt: number) {
    haptics.play('medium')
    const endIfCurrent = (cause: Cause) => void (isCurrent(take) && end(cause))
    const take: Take = startTake(session, drafts, {
      target,
      after: micFree,
      onInterrupted: () => endIfCurrent('interrupted'),
    })
    const timeLimit = setTimeout(
      () => endIfCurrent('timeLimit'),
      LIMITS.maxRecordingMs
    )
    micFree = take.recorded.then(async (recorded) => {
      clearTimeout(timeLimit)
      if (!recorded) await giveUp(take)
    })
    enter({ phase: 'recording', grip, pressedAt, take })
  }

  async function giveUp(take: Take) {
    if (isCurrent(take)) enter(IDLE)
    await Promise.all([drafts.erase(take.draftId), readiness.refresh()])
    host.onOutcome({
      type:
        readiness.state.getState().microphone === 'denied'
          ? 'micDenied'
          : 'failed',
    })
  }

  async function end(cause: Cause | 'cancelled') {
    const current = state.getState()
    if (current.phase !== 'recording') return
    const { take } = current
    const { draftId } = take
    // A clock set back mid-recording must not make it look too short.
    const longEnough =
      Math.abs(Date.now() - take.startedAt) >= LIMITS.minRecordingMs
    const keeping = longEnough && cause !== 'cancelled'

    take.end({
      tailMs: keeping && cause === 'released' ? TAIL_MS : 0,
      waitForWords: keeping,
    })
    haptics.play(cause === 'timeLimit' ? 'heavy' : 'light')
    if (!keeping) drafts.discard(draftId)
    enter(keeping ? { ...current, phase: 'finishing' } : IDLE)
    if (!(await take.recorded)) return

    if (keeping) {
      host.onOutcome({ type: 'recorded', draftId, cause })
      enter(IDLE)
    } else {
      host.onOutcome(
        cause === 'cancelled'
          ? { type: 'cancelled', draftId }
          : { type: 'tooShort' }
      )
    }
  }

  async function askThenRecord(
    target: CaptureTarget,
    grip: Grip,
    pressedAt: number
  ) {
    enter({ phase: 'asking', grip, pressedAt })
    await readiness.askForMicrophone()
    const current = state.getState()
    const stillWanted =
      current.phase === 'asking' && current.pressedAt === pressedAt
    const allowed = readiness.state.getState().microphone === 'granted'
    if (allowed && stillWanted) return record(target, current.grip, pressedAt)
    if (stillWanted) enter(IDLE)
    host.onOutcome({ type: allowed ? 'micAllowed' : 'micDenied' })
  }

  function begin(target: CaptureTarget, grip: Grip, pressedAt: number) {
    if (state.getState().phase !== 'idle') return
    const { microphone, diskFull } = readiness.state.getState()
    if (!host.mayRecord())
      return host.onOutcome({ type: 'limitReached', target })
    if (diskFull) {
      void readiness.refresh()
      return host.onOutcome({ type: 'diskFull' })
    }
    if (microphone === 'granted') record(target, grip, pressedAt)
    else void askThenRecord(target, grip, pressedAt)
  }

  function stop(cause: Cause | 'cancelled') {
    const current = state.getState()
    if (current.phase === 'asking') enter(IDLE)
    else if (current.phase === 'finishing') current.take.hurry()
    else void end(cause)
  }

  /** The state, if a finger is on the mic. */
  function underFinger() {
    const current = state.getState()
    const active = current.phase === 'asking' || current.phase === 'recording'
    return active && current.grip !== 'handsFree' ? current : null
  }

  return {
    state,
    readiness,
    press: (target: CaptureTarget, pressedAt = Date.now()) =>
      begin(target, 'held', pressedAt),
    /** For keyboards and screen readers, which cannot hold. */
    tap: (target: CaptureTarget) => begin(target, 'handsFree', Date.now()),
    slide(away: boolean) {
      const current = underFinger()
      const grip = away ? 'slidOff' : 'held'
      if (!current || current.grip === grip) return
      haptics.play(away ? 'medium' : 'light')
      enter({ ...current, grip })
    },
    release() {
      const current = underFinger()
      if (!current) return
      if (current.grip === 'slidOff') stop('cancelled')
      else if (Math.abs(Date.now() - current.pressedAt) <= TAP_MS)
        enter({ ...current, grip: 'handsFree' })
      else stop('released')
    },
    /** The system took the touch away. */
    loseTouch: () => void (underFinger() && stop('interrupted')),
    stop: () => stop('stopped'),
    cancel: () => stop('cancelled'),
    /** Follows the app in and out of the foreground until the result is called. */
    watch() {
      void readiness.refresh()
      const unsubscribe = foreground.subscribe((active) =>
        active ? void readiness.refresh() : stop('interrupted')
      )
      return () => {
        unsubscribe()
        stop('interrupted')
      }
    },
  }
}

export type CaptureMachine = ReturnType<typeof createCaptureMachine>
