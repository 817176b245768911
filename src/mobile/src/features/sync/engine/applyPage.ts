import type { SyncPosition } from '@voice-do-diary/core/api'
import { TABLE_NAMES, type TableName } from '@voice-do-diary/core/model'
import type { Change, Marker } from '@voice-do-diary/core/sync'
import {
  type Database,
  decodeStamped,
  placeholders,
  type Transaction,
  upsertStatement,
} from '@/db'
import type { SqlRow, SqlStatement } from '@/ports'
import { eraseEntry } from './deletes'
import { CLEAN, SYNC_STATE, WAITING } from './syncState'

export interface Page extends SyncPosition {
  cursor: number
  changes: Change[]
}

/** What this phone pushed comes back, and need not be written or read again. */
function isEcho(table: TableName, held: SqlRow, [, values]: SqlStatement) {
  const [, heldValues] = upsertStatement(
    table,
    decodeStamped(table, held),
    false
  )
  return values?.every((value, index) => value === heldValues?.[index])
}

async function applyMarker(
  database: Database,
  transaction: Transaction,
  { table, id, stamps }: Marker
) {
  if (table === 'entries') await eraseEntry(database, transaction, id, stamps)
  else if (stamps.deleted)
    transaction.run(table, `DELETE FROM ${table} WHERE id = ?`, [id])
  // The item went only with its entry. If that lives on here, the server needs it back.
  else
    transaction.run(
      SYNC_STATE,
      `UPDATE ${table} SET dirty = ${WAITING} WHERE id = ?`,
      [id]
    )
}

/**
 * Commits a page with its cursor, overwriting clean rows and skipping dirty
 * ones. Readers hear at once of rows they may be showing. Tables that only
 * gained rows are returned, for the caller to announce at its own pace.
 */
export function applyPage(
  database: Database,
  page: Page
): Promise<Set<string>> {
  return database.write(async (transaction) => {
    const grown = new Set<string>()
    for (const table of TABLE_NAMES) {
      const changes = page.changes.filter((change) => change.table === table)
      if (changes.length === 0) continue
      const ids = changes.map(({ id }) => id)
      const rows = await database.query(
        `SELECT * FROM ${table} WHERE id IN (${placeholders(ids)})`,
        ids
      )
      const heldRows = new Map(rows.map((row) => [row.id, row]))

      for (const change of changes) {
        const held = heldRows.get(change.id)
        if (held && held.dirty !== CLEAN) continue
        if (!change.row) {
          await applyMarker(database, transaction, change)
          continue
        }
        const statement = upsertStatement<TableName>(table, change, false)
        if (!held) {
          grown.add(table)
          transaction.run(SYNC_STATE, ...statement)
        } else if (!isEcho(table, held, statement))
          transaction.run(table, ...statement)
      }
    }
    transaction.run(
      SYNC_STATE,
      'UPDATE syncState SET epoch = ?, cursor = ?, caughtUp = ?',
      [page.epoch, page.cursor, Number(page.cursor >= page.latest)]
    )
    return grown
  })
}
