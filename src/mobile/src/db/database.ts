import type { Rows, TableName } from '@voice-do-diary/core/model'
import type { Editor } from '@voice-do-diary/core/sync'
import { Mutex } from 'async-mutex'
import type { SqlDriver, SqlRow, SqlValue } from '@/ports'
import { decodeRow } from './codec'
import { migrate } from './migrate'
import { beginTransaction, type Transaction } from './transaction'

export interface DatabaseChange {
  tables: ReadonlySet<string>
  /** Whether it left rows to push, as opposed to housekeeping or a pull. */
  byUser: boolean
}

export interface Database {
  /** This device, and the clock that stamps its edits. */
  editor: Editor
  query<R = SqlRow>(sql: string, params?: SqlValue[]): Promise<R[]>
  /** Whole rows of one table. `clause` follows `FROM table`. */
  select<T extends TableName>(
    table: T,
    clause: string,
    params?: SqlValue[]
  ): Promise<Rows[T][]>
  /** Finds deleted rows too. */
  find<T extends TableName>(table: T, id: string): Promise<Rows[T] | undefined>
  /** Runs one writer at a time, and resolves after the commit. Never nest it. */
  write<R>(work: (transaction: Transaction) => R | Promise<R>): Promise<R>
  subscribe(listener: (change: DatabaseChange) => void): () => void
  /** Tells readers of writes that were run under another table's name. */
  announce(tables: ReadonlySet<string>): void
  /** Waits for the writes already asked for. */
  close(): Promise<void>
}

export async function openDatabase(
  driver: SqlDriver,
  name: string,
  editor: Editor
): Promise<Database> {
  const connection = await driver.open(name)
  try {
    await migrate(connection)
  } catch (error) {
    await connection.close()
    throw error
  }
  const writer = new Mutex()
  const listeners = new Set<(change: DatabaseChange) => void>()
  function tell(change: DatabaseChange) {
    if (change.tables.size > 0)
      listeners.forEach((listener) => listener(change))
  }

  const database: Database = {
    editor,
    query: <R>(sql: string, params?: SqlValue[]) =>
      connection.query(sql, params) as Promise<R[]>,
    async select(table, clause, params) {
      const rows = await connection.query(
        `SELECT ${table}.* FROM ${table} ${clause}`,
        params
      )
      return rows.map((row) => decodeRow(table, row))
    },
    find: async (table, id) =>
      (await database.select(table, 'WHERE id = ?', [id]))[0],
    write: (work) =>
      writer.runExclusive(async () => {
        const { transaction, commit } = beginTransaction(connection, editor)
        const result = await work(transaction)
        tell(await commit())
        return result
      }),
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    announce: (tables) => tell({ tables, byUser: false }),
    close: () => writer.runExclusive(() => connection.close()),
  }
  return database
}
