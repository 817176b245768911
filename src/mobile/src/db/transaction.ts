import type { Rows, TableName } from '@voice-do-diary/core/model'
import {
  applyEdit,
  changeOf,
  deleteStamp,
  type Editor,
  editorOf,
  parentId,
  type Stamped,
} from '@voice-do-diary/core/sync'
import type { SqlConnection, SqlStatement } from '@/ports'
import { decodeStamped, upsertStatement } from './codec'

/**
 * Collects writes, which commit together when the work ends. Until then only
 * `find` sees them; `Database` reads show what was there before.
 */
export interface Transaction {
  find<T extends TableName>(table: T, id: string): Promise<Rows[T] | undefined>
  /** A row that the user made. It is validated, stamped and will sync. */
  insert<T extends TableName>(
    table: T,
    row: Omit<Rows[T], 'deleted'> & { id: string }
  ): Promise<void>
  /** A user's edit. Name only what they changed: each field named wins in sync. */
  update<T extends TableName>(
    table: T,
    id: string,
    patch: Partial<Rows[T]>
  ): Promise<void>
  /** Housekeeping, which stamps nothing. Readers of `table` are told. */
  run(table: string, ...statement: SqlStatement): void
}

export function beginTransaction(connection: SqlConnection, editor: Editor) {
  const statements = new Map<string | symbol, SqlStatement>()
  const edited = new Map<string, Stamped>()
  const tables = new Set<string>()

  async function load<T extends TableName>(table: T, id: string) {
    const pending = edited.get(`${table}/${id}`)
    if (pending) return pending as Stamped<T>
    const [stored] = await connection.query(
      `SELECT * FROM ${table} WHERE id = ?`,
      [id]
    )
    return stored && decodeStamped(table, stored)
  }

  function put(table: TableName, next: Stamped) {
    const key = `${table}/${next.row.id}`
    edited.set(key, next)
    statements.set(key, upsertStatement(table, next, true))
    tables.add(table)
  }

  /** If an Undo is slow to reach the server, these stamps still save its recordings. */
  async function keepRecordings({ row, stamps }: Stamped) {
    const reviver = editorOf(deleteStamp(stamps))
    const kept = await connection.query(
      'SELECT * FROM recordings WHERE entryId = ? AND deleted = 0',
      [row.id]
    )
    for (const stored of kept) {
      if (edited.has(`recordings/${stored.id}`)) continue
      const recording = decodeStamped('recordings', stored)
      put('recordings', applyEdit('recordings', recording, {}, reviver))
    }
  }

  async function edit<T extends TableName>(
    table: T,
    current: Stamped<T> | undefined,
    patch: Partial<Rows[T]>
  ) {
    const next: Stamped = applyEdit(table, current, patch, editor)
    put(table, next)
    if (table === 'entries' && current?.row.deleted && !next.row.deleted)
      await keepRecordings(next)
    // Editing a child is editing its entry, so it outlives an earlier delete.
    const entryId = parentId(changeOf<TableName>(table, next))
    if (entryId) await transaction.update('entries', entryId, {})
  }

  const transaction: Transaction = {
    find: async (table, id) => (await load(table, id))?.row,
    insert: (table, row) => edit(table, undefined, row as Rows[typeof table]),
    async update(table, id, patch) {
      const current = await load(table, id)
      if (!current) throw new Error(`No such row in ${table}`)
      await edit(table, current, patch)
    },
    run(table, ...statement) {
      statements.set(Symbol(), statement)
      tables.add(table)
    },
  }

  async function commit() {
    if (statements.size > 0) await connection.batch([...statements.values()])
    return { tables, byUser: edited.size > 0 }
  }

  return { transaction, commit }
}
