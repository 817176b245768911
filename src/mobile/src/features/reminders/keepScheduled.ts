import { MINUTE } from '@voice-do-diary/core/time'
import { Mutex } from 'async-mutex'
import type { Session } from '@/features/auth'
import { checkAccess } from './access'
import { type NotificationSource, reconcile } from './reconcile'

/** Nothing announces a change of time zone, so it is looked for this often. */
const WATCH_MS = MINUTE

/**
 * Reconciles a source's notifications at launch, after each change or pull, on
 * returning to the app, in a new time zone, and as each one's time comes.
 * Stopping leaves them scheduled.
 */
export function keepScheduled(
  session: Session,
  source: NotificationSource
): () => void {
  const { database, services, signal } = session
  const { notifier, foreground, locale, log } = services
  const turns = new Mutex()
  let queued = false
  let stopped = false
  let prompted = false
  let wasPunctual: boolean | undefined
  let zone: string
  let nextAt = Infinity
  let timer: ReturnType<typeof setTimeout> | undefined
  const isOver = () => stopped || signal.aborted

  async function pass() {
    const now = Date.now()
    zone = locale.timeZone()
    nextAt = Infinity
    const plan = await source.plan(now)
    const ahead = plan.map(({ fireAt }) => fireAt).filter((at) => at > now)
    nextAt = Math.min(...ahead)

    const prompt = !prompted && ahead.length > 0 && foreground.getState()
    prompted ||= prompt
    const { permission, punctual } = await checkAccess(notifier, { prompt })
    if (permission !== 'granted')
      return reconcile(session, source.topic, plan, 'none')

    // Android drops alarms at a force-stop or when the right to exact ones
    // changes, yet still lists them, so all are renewed then and at launch.
    const handover = punctual === wasPunctual ? 'changed' : 'all'
    await reconcile(session, source.topic, plan, handover)
    wasPunctual = punctual
  }

  function request() {
    if (queued) return
    queued = true
    void turns.runExclusive(async () => {
      queued = false
      if (isOver()) return
      await pass().catch((error: unknown) => {
        if (!isOver()) log.failure('reconcile notifications', error)
      })
      watchClock()
    })
  }

  function watchClock() {
    clearTimeout(timer)
    if (isOver()) return
    const wait = nextAt - Date.now()
    if (wait <= 0 || locale.timeZone() !== zone) request()
    else timer = setTimeout(watchClock, Math.min(wait, WATCH_MS))
  }

  const subscriptions = [
    database.subscribe(({ tables }) => {
      if (source.tables.some((table) => tables.has(table))) request()
    }),
    foreground.subscribe((inFront) => inFront && request()),
  ]
  request()

  return () => {
    stopped = true
    clearTimeout(timer)
    subscriptions.forEach((unsubscribe) => unsubscribe())
  }
}
