import { audioFileName, hasPremium } from '@voice-do-diary/core/model'
import { SECOND } from '@voice-do-diary/core/time'
import { createStore } from 'zustand'
import type { Session } from '@/features/auth'
import type { TransferReply } from '@/ports'
import {
  findUpload,
  newestWaiting,
  requeue,
  setUploadState,
  type Upload,
} from './audioFiles'

const BACKOFF = [2 * SECOND, 4 * SECOND, 8 * SECOND]
const NO_ROOM = 413
const UNKNOWN_RECORDING = 404
/** Asking again would get the same answer. */
const REFUSALS = [400, 401, 403, NO_ROOM]
/** In an outage, a long backlog fails a few at a time and not all at once. */
const MAX_RETRYING = 20

interface Options {
  syncNow: () => Promise<unknown>
  /** What Android shows while uploads keep the app alive. */
  notice: string
}

/** Uploads a premium account's audio, one file at a time. */
export function createUploader(
  { database, api, user, signal, services }: Session,
  { syncNow, notice }: Options
) {
  const { transfer, background, online, foreground, log } = services
  const retrying = new Map<string, { failures: number; dueAt: number }>()
  const outOfRoom = createStore(() => false)
  let running = false
  let woken = false
  let endWait = () => {}

  const allowed = () =>
    !signal.aborted && hasPremium(user.getState(), Date.now())

  function report(error: unknown) {
    if (!signal.aborted) log.failure('back up audio', error)
  }

  async function send({
    id,
    mediaType,
    localPath,
    dirty,
  }: Upload): Promise<TransferReply | null> {
    if (!online.getState()) return null
    // The server takes audio only for a recording that it knows.
    if (dirty) await syncNow()
    const route = api.locate(`/media/${audioFileName(id, mediaType)}`)
    const reply = await transfer
      .upload({ ...route, path: localPath, signal })
      .catch(() => null)
    if (reply?.status === UNKNOWN_RECORDING) await syncNow()
    return reply
  }

  async function attempt(id: string) {
    const failures = retrying.get(id)?.failures ?? 0
    retrying.delete(id)
    const upload = await findUpload(database, id)
    // Deleted meanwhile. It waits, in case Undo brings it back.
    if (!upload) return setUploadState(database, id, 'local')
    await setUploadState(database, id, 'uploading')

    const { status, retryAfter } = (await send(upload)) ?? { status: 0 }
    if (status) outOfRoom.setState(status === NO_ROOM)
    if (status >= 200 && status < 300)
      return setUploadState(database, id, 'uploaded')
    const backoff = BACKOFF[failures]
    if (!backoff || REFUSALS.includes(status))
      return setUploadState(database, id, 'failed')
    const wait = Math.max(backoff, (Number(retryAfter) || 0) * SECOND)
    retrying.set(id, { failures: failures + 1, dueAt: Date.now() + wait })
  }

  async function drain() {
    while (allowed()) {
      woken = false
      const [soonest] = [...retrying].sort(([, a], [, b]) => a.dueAt - b.dueAt)
      const wait = soonest ? soonest[1].dueAt - Date.now() : Infinity
      const fresh =
        wait > 0 &&
        retrying.size < MAX_RETRYING &&
        (await newestWaiting(database))
      if (fresh) await attempt(fresh.id)
      else if (!soonest) break
      else if (wait <= 0) await attempt(soonest[0])
      else if (!woken) await sleep(wait)
    }
    // Brings the remote keys that the server has just set.
    await syncNow()
  }

  const sleep = (ms: number) =>
    new Promise<void>((resolve) => {
      endWait = resolve
      setTimeout(resolve, ms)
    })

  async function wake() {
    woken = true
    endWait()
    if (running) return
    running = true
    try {
      while (woken && allowed()) {
        woken = false
        if (retrying.size > 0 || (await newestWaiting(database)))
          await background.run(notice, drain)
      }
    } catch (error) {
      report(error)
    }
    running = false
  }

  return {
    outOfRoom,
    watch() {
      const stops = [
        user.subscribe(wake),
        foreground.subscribe(wake),
        database.subscribe(({ tables, byUser }) => {
          if (byUser || tables.has('audioFiles') || tables.has('recordings'))
            void wake()
        }),
      ]
      // A kill leaves none stuck, and each launch gives failed ones another go.
      requeue(database, ['uploading', 'failed']).catch(report)
      return () => stops.forEach((stop) => stop())
    },
  }
}
