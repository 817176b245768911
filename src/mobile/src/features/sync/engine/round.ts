import { pullReplySchema, pushReplySchema } from '@voice-do-diary/core/api'
import { MINUTE, SECOND } from '@voice-do-diary/core/time'
import type { Session } from '@/features/auth'
import type { SqlRow } from '@/ports'
import { applyPage, type Page } from './applyPage'
import { acknowledge, asChange, nextBatch } from './outbox'
import { readSyncState, serverLostRows, startOver } from './syncState'

export interface Round extends Pick<Session, 'api' | 'database'> {
  /** Rows to leave for a later round. */
  holdBack: (stored: SqlRow) => boolean
  saveEditors(): Promise<void>
  /** Called between the pages of a long pull. */
  onProgress(fraction: number): void
}

/** `again` asks for another push and pull. */
type Outcome = 'done' | 'again'

/** Time for a full batch on a poor connection. */
const timeoutMs = 2 * MINUTE
const ANNOUNCE_EVERY = SECOND
const MAX_PASSES = 4

async function push({ api, database, holdBack }: Round): Promise<Outcome> {
  // A batch that was not full can still leave children or new edits behind. Two
  // such batches are enough, or steady typing would keep the pull from starting.
  for (let partBatches = 0; partBatches < 2;) {
    const { batch, more } = await nextBatch(database, holdBack)
    if (batch.length === 0) break
    const reply = await api.request('POST', '/sync/push', {
      body: { changes: batch.map(asChange) },
      reply: pushReplySchema,
      timeoutMs,
    })
    if (serverLostRows(await readSyncState(database), reply)) {
      await startOver(database, reply.epoch)
      return 'again'
    }
    await acknowledge(database, batch, reply)
    if (!more) partBatches += 1
  }
  return 'done'
}

async function pull(round: Round): Promise<Outcome> {
  const { api, database } = round
  let unannounced = new Set<string>()
  let announcedAt = 0
  function announce() {
    database.announce(unannounced)
    unannounced = new Set()
    announcedAt = database.editor.now()
  }

  try {
    for (;;) {
      const state = await readSyncState(database)
      const page = (await api.request(
        'GET',
        `/sync/pull?since=${state.cursor}`,
        {
          reply: pullReplySchema,
          timeoutMs,
        }
      )) as Page
      if (serverLostRows(state, page)) {
        await startOver(database, page.epoch)
        return 'again'
      }
      if (page.changes.length === 0 && state.caughtUp) return 'done'

      await round.saveEditors()
      for (const table of await applyPage(database, page))
        unannounced.add(table)
      if (page.cursor >= page.latest) return 'done'
      round.onProgress(page.cursor / page.latest)
      // Lists would otherwise re-read after every page of a first sync.
      if (database.editor.now() - announcedAt >= ANNOUNCE_EVERY) announce()
    }
  } finally {
    announce()
  }
}

/** Pushes, then pulls. It can be stopped at any point and run again. */
export async function runRound(round: Round): Promise<void> {
  for (let pass = 0; pass < MAX_PASSES; pass++)
    if ((await push(round)) === 'done' && (await pull(round)) === 'done') return
  throw new Error("The server's epoch keeps changing")
}
