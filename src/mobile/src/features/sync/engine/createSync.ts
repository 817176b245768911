import { DAY, MINUTE, SECOND } from '@voice-do-diary/core/time'
import { createStore } from 'zustand'
import { RequestFailure } from '@/api'
import type { Session } from '@/features/auth'
import type { Observable } from '@/ports'
import {
  finishOwnDeletes,
  mayBeUndone,
  purgeDeleted,
  UNDO_OFFERED,
} from './deletes'
import { readBacklog, requeueRejected } from './outbox'
import { runRound } from './round'

export interface SyncStatus {
  /** How the last round ended. `paused` is an expired sign-in. */
  phase: 'starting' | 'synced' | 'offline' | 'failing' | 'paused'
  waiting: number
  /** What the server refused. A child goes by its entry's id. */
  rejectedIds: string[]
  syncedAt: number | null
  /** From 0 to 1 during a long pull, such as the first; otherwise null. */
  progress: number | null
}

export interface Sync {
  status: Observable<SyncStatus>
  /** True once a round begun after the call has pushed and pulled. Never rejects. */
  syncNow(): Promise<boolean>
  /** Has `save` run before each pulled page is applied. */
  addEditor(save: () => Promise<void>): () => void
  /** Syncs by itself, until what this returns is called. */
  start(): () => void
}

const AFTER_CHANGE = SECOND
const WHILE_OPEN = 30 * SECOND
const FIRST_RETRY = 2 * SECOND
const LONGEST_RETRY = 5 * MINUTE

/** Spread at random, so that phones do not all return to a server at once. */
function retryDelay(failures: number): number {
  const delay = Math.min(FIRST_RETRY * 2 ** (failures - 1), LONGEST_RETRY)
  return delay * (1 - Math.random() / 4)
}

export function createSync(
  { services, database, api, signal }: Session,
  signIns: Observable<{ expired: boolean }>
): Sync {
  const { online, foreground, log } = services
  const { now } = database.editor
  const status = createStore<SyncStatus>(() => ({
    phase: 'starting',
    waiting: 0,
    rejectedIds: [],
    syncedAt: null,
    progress: null,
  }))
  const editors = new Set<() => Promise<void>>()
  let started = false
  let failures = 0
  let refusal = { at: 0, waitMs: 0 }
  let purgedAt = -Infinity
  let editedAt = -Infinity
  let timer: { id: ReturnType<typeof setTimeout>; at: number } | undefined
  let latestRound = Promise.resolve(false)
  let nextRound: { hurried: boolean } | undefined

  function complain(error: unknown) {
    if (!signal.aborted) log.failure('sync', error)
  }

  const readStatus = () => readBacklog(database).catch(complain)

  function obstacle() {
    if (signIns.getState().expired) return 'paused'
    return online.getState() ? null : 'offline'
  }

  /** What is left of a Retry-After. Setting the clock back does not lengthen it. */
  function waitAskedFor(): number {
    const waited = now() - refusal.at
    return waited < 0 ? 0 : Math.max(0, refusal.waitMs - waited)
  }

  function cancelTimer() {
    clearTimeout(timer?.id)
    timer = undefined
  }

  /** Keeps a round that is due sooner. */
  function syncIn(delayMs: number) {
    const delay = Math.max(delayMs, waitAskedFor())
    if (!started || (timer && timer.at <= now() + delay)) return
    cancelTimer()
    timer = {
      id: setTimeout(() => queueRound(false), delay),
      at: now() + delay,
    }
  }

  async function exchange(hurried: boolean): Promise<SyncStatus['phase']> {
    await finishOwnDeletes(database, () => editedAt)
    if (now() - purgedAt >= DAY) {
      purgedAt = now()
      await purgeDeleted(database)
      // A newer server may take what an older one refused.
      await requeueRejected(database)
    }
    const blocked = obstacle()
    if (blocked) return blocked
    if (waitAskedFor() > 0) return 'failing'
    await runRound({
      api,
      database,
      // Another phone drops its audio on hearing of a delete, so that waits out Undo.
      holdBack: (stored) => !hurried && mayBeUndone(stored, now()),
      onProgress: (progress) => status.setState({ progress }),
      async saveEditors() {
        for (const save of editors) await save()
      },
    })
    failures = 0
    return 'synced'
  }

  async function round(hurried: boolean): Promise<boolean> {
    cancelTimer()
    if (signal.aborted) return false
    const phase = await exchange(hurried).catch((error: unknown) => {
      failures += 1
      if (error instanceof RequestFailure)
        refusal = { at: now(), waitMs: error.retryAfterMs }
      else complain(error)
      return obstacle() ?? ('failing' as const)
    })
    const synced = phase === 'synced'
    status.setState({
      ...(await readStatus()),
      ...(synced && { syncedAt: now() }),
      phase,
      progress: null,
    })
    if (phase === 'failing') syncIn(retryDelay(failures))
    else if (synced && status.getState().waiting > 0) syncIn(UNDO_OFFERED)
    else if (foreground.getState()) syncIn(WHILE_OPEN)
    return synced
  }

  /** Calls that come during a round share the one after it. */
  function queueRound(hurried: boolean): Promise<boolean> {
    if (nextRound) nextRound.hurried ||= hurried
    else {
      const queued = (nextRound = { hurried })
      latestRound = latestRound.then(() => {
        nextRound = undefined
        return round(queued.hurried)
      })
    }
    return latestRound
  }
  const syncNow = () => queueRound(true)

  async function afterEdit() {
    if (failures === 0) syncIn(AFTER_CHANGE)
    status.setState({ ...(await readStatus()) })
  }

  database.subscribe(({ byUser }) => {
    if (byUser) editedAt = now()
  })

  return {
    status,
    syncNow,
    addEditor(save) {
      editors.add(save)
      return () => void editors.delete(save)
    },
    start() {
      started = true
      let { expired } = signIns.getState()
      const stops = [
        database.subscribe(({ byUser }) => byUser && void afterEdit()),
        online.subscribe(() => void syncNow()),
        // Leaving counts too: a phone may stop the timer of the last edit.
        foreground.subscribe(() => void syncNow()),
        signIns.subscribe((state) => {
          if (state.expired !== expired) void syncNow()
          expired = state.expired
        }),
      ]
      void syncNow()
      return () => {
        started = false
        cancelTimer()
        stops.forEach((stop) => stop())
      }
    },
  }
}
