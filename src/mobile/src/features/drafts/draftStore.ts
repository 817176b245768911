import { MINUTE } from '@voice-do-diary/core/time'
import { createStore } from 'zustand'
import type { Transaction } from '@/db'
import type { Session } from '@/features/auth'
import { requiredContext } from '@/ports'
import { type Draft, draftSchema, isBlank } from './draft'
import { createSpareCopies } from './spareCopies'

/** Well past the life of the toast that offers Undo. */
const UNDO_WINDOW = MINUTE

interface Kept {
  draft: Draft
  discardedAt: number | null
}

/** Drafts change in memory at once, and reach the database right behind. */
export function createDraftStore({
  database,
  services,
  audioFolder,
  signal,
}: Session) {
  const state = createStore<Record<string, Kept>>(() => ({}))
  const unwritten = new Set<string>()
  const spares = createSpareCopies(services.files, audioFolder)
  const report = (error: unknown) => services.log.failure('keep draft', error)

  async function keepSpare(id: string, failure: unknown) {
    report(failure)
    const latest = state.getState()[id]
    if (latest && !signal.aborted) await spares.put(id, JSON.stringify(latest))
  }

  function keep(kept: Kept) {
    const { id } = kept.draft
    state.setState({ [id]: kept })
    // One queued write carries every change made before its turn comes.
    if (unwritten.has(id)) return
    unwritten.add(id)
    database
      .write((transaction) => {
        unwritten.delete(id)
        const latest = state.getState()[id]
        if (!latest) return
        transaction.run(
          'drafts',
          'INSERT OR REPLACE INTO drafts (id, startedAt, discardedAt, content) VALUES (?, ?, ?, ?)',
          [
            id,
            latest.draft.startedAt,
            latest.discardedAt,
            JSON.stringify(latest.draft),
          ]
        )
      })
      .then(
        () => spares.drop(id),
        (failure: unknown) => keepSpare(id, failure)
      )
      .catch(report)
  }

  /** Ends a draft in one commit with `write`. If that fails, the draft stays. */
  async function settle(
    id: string,
    write?: (transaction: Transaction, draft: Draft) => Promise<void>
  ) {
    const { [id]: kept, ...others } = state.getState()
    if (!kept) return
    state.setState(others, true)
    try {
      await database.write(async (transaction) => {
        await write?.(transaction, kept.draft)
        await spares.drop(id)
        transaction.run('drafts', 'DELETE FROM drafts WHERE id = ?', [id])
      })
    } catch (error) {
      keep(kept)
      throw error
    }
  }

  const erase = (id: string) =>
    settle(id, async (_, { audio }) => {
      if (audio) await services.files.remove(audio.path)
    }).catch(report)

  function mark(id: string, discardedAt: number | null) {
    const kept = state.getState()[id]
    if (kept) keep({ ...kept, discardedAt })
  }

  async function loadSpare(id: string) {
    const spare = JSON.parse(await spares.read(id)) as Kept
    if (id in state.getState()) return
    keep({ ...spare, draft: draftSchema.parse(spare.draft) })
  }

  async function load() {
    const [rows, spareIds] = await Promise.all([
      database.query<{ content: string; discardedAt: number | null }>(
        'SELECT content, discardedAt FROM drafts'
      ),
      spares.list().catch(report),
    ])
    // A spare copy is newer than its draft's row, so it goes first.
    for (const id of spareIds ?? []) await loadSpare(id).catch(report)
    for (const { content, discardedAt } of rows) {
      try {
        const draft = draftSchema.parse(JSON.parse(content))
        if (draft.id in state.getState()) continue
        state.setState({ [draft.id]: { draft, discardedAt } })
        if (discardedAt !== null || isBlank(draft)) void erase(draft.id)
      } catch (error) {
        report(error)
      }
    }
  }

  return {
    state,
    settle,
    erase,
    load: () => load().catch(report),
    find: (id: string) => state.getState()[id]?.draft,
    add: (draft: Draft) => keep({ draft, discardedAt: null }),
    change(
      id: string,
      patch: Partial<Pick<Draft, 'transcript' | 'audio' | 'edits'>>
    ) {
      const kept = state.getState()[id]
      if (!kept) return
      const edits = { ...kept.draft.edits, ...patch.edits }
      keep({ ...kept, draft: { ...kept.draft, ...patch, edits } })
    },
    /** Hides it now, and erases it once Undo has gone. */
    discard(id: string) {
      const discardedAt = Date.now()
      mark(id, discardedAt)
      setTimeout(() => {
        if (
          !signal.aborted &&
          state.getState()[id]?.discardedAt === discardedAt
        )
          void erase(id)
      }, UNDO_WINDOW)
    },
    restore: (id: string) => mark(id, null),
  }
}

export type DraftStore = ReturnType<typeof createDraftStore>

/** The newest first. */
export function unfinishedDrafts(kept: Record<string, Kept>): Draft[] {
  return Object.values(kept)
    .filter(({ draft, discardedAt }) => discardedAt === null && !isBlank(draft))
    .map(({ draft }) => draft)
    .sort((a, b) => b.startedAt - a.startedAt)
}

export const [DraftsContext, useDrafts] = requiredContext<DraftStore>('Drafts')
