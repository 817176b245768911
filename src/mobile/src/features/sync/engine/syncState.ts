import type { SyncPosition } from '@voice-do-diary/core/api'
import { TABLE_NAMES } from '@voice-do-diary/core/model'
import type { Database } from '@/db'

/** Also the name under which `dirty` changes, so that no list re-reads for that. */
export const SYNC_STATE = 'syncState'

/** The values of a row's `dirty`. */
export const CLEAN = 0
export const WAITING = 1
export const REJECTED = 2

/** SQLite uses a partial index only if the query repeats its condition. */
export const dirtyIs = (value: number) => `dirty > 0 AND dirty = ${value}`

export interface SyncState {
  /** Null until the server has first answered. */
  epoch: string | null
  cursor: number
  /** 0 from a push until the last page of the pull after it. */
  caughtUp: number
}

export async function readSyncState(database: Database): Promise<SyncState> {
  const [state] = await database.query<SyncState>('SELECT * FROM syncState')
  if (!state) throw new Error('The sync state is missing')
  return state
}

export function serverLostRows(state: SyncState, server: SyncPosition) {
  return (
    state.epoch !== null &&
    (state.epoch !== server.epoch || state.cursor > server.latest)
  )
}

/** Queues every row to be pushed, and the pull to begin again. */
export function startOver(database: Database, epoch: string): Promise<void> {
  return database.write(({ run }) => {
    for (const table of TABLE_NAMES)
      run(SYNC_STATE, `UPDATE ${table} SET dirty = ${WAITING}`)
    run(
      SYNC_STATE,
      'UPDATE syncState SET epoch = ?, cursor = 0, caughtUp = 0',
      [epoch]
    )
  })
}
