import type { TableName } from '@voice-do-diary/core/model'
import {
  type Change,
  parentId,
  type RowChange,
} from '@voice-do-diary/core/sync'
import { MINUTE } from '@voice-do-diary/core/time'
import type { StoredRow } from '../../ports'

/** How long after a delete arrives its Undo may still be on the way. */
export const UNDO_GRACE = 5 * MINUTE

/** A row as it is kept. A delete that is sent again keeps its first arrival. */
export function storedRow(
  change: RowChange,
  now: number,
  before?: StoredRow
): StoredRow {
  const sameDelete = before?.change.stamps.deleted === change.stamps.deleted
  const arrived = (sameDelete ? before?.deletedAt : null) ?? now
  return {
    change,
    entryId: parentId(change),
    purged: false,
    deletedAt: change.row.deleted ? arrived : null,
    dueAt: change.row.deleted ? arrived + UNDO_GRACE : null,
  }
}

export function purgedRow(change: Change, entryId: string | null): StoredRow {
  return { change, entryId, purged: true, deletedAt: null, dueAt: null }
}

/** Rows read from an account, with what has been put over them since. */
export function workingSet(read: StoredRow[]) {
  const keyOf = (table: TableName, id: string) => `${table}/${id}`
  const held = new Map(
    read.map((row) => [keyOf(row.change.table, row.change.id), row])
  )
  const written = new Map<string, StoredRow>()
  return {
    get: (table: TableName, id: string) =>
      written.get(keyOf(table, id)) ?? held.get(keyOf(table, id)),
    put(row: StoredRow) {
      written.set(keyOf(row.change.table, row.change.id), row)
    },
    written: () => [...written.values()],
  }
}
