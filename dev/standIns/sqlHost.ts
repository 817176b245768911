import type { Database, PreparedStatement } from '@sqlite.org/sqlite-wasm'
import type { SqlDriver, SqlRow, SqlStatement, SqlValue } from '@/ports'

interface Storage {
  open(name: string): Promise<Database>
  close(database: Database): void
  remove(name: string): Promise<void>
}

/** SQLite in WebAssembly, addressed by name so that calls can cross to a worker. */
export function createSqlHost(storage: Storage) {
  const databases = new Map<string, Database>()
  function opened(name: string): Database {
    const database = databases.get(name)
    if (!database) throw new Error('The database is closed')
    return database
  }

  return {
    remove: storage.remove,
    async open(name: string) {
      databases.set(name, await storage.open(name))
    },
    async close(name: string) {
      storage.close(opened(name))
      databases.delete(name)
    },
    async query(name: string, sql: string, params: SqlValue[] = []) {
      return opened(name).selectObjects(
        sql,
        params.length > 0 ? params : undefined
      ) as SqlRow[]
    },
    async batch(name: string, statements: SqlStatement[]) {
      const prepared = new Map<string, PreparedStatement>()
      try {
        opened(name).transaction((database) => {
          for (const [sql, params] of statements) {
            const statement = prepared.get(sql) ?? database.prepare(sql)
            prepared.set(sql, statement)
            if (params?.length) statement.bind(params)
            statement.stepReset()
          }
        })
      } finally {
        prepared.forEach((statement) => statement.finalize())
      }
    },
  }
}

export type SqlHost = ReturnType<typeof createSqlHost>

export const sqlDriverOn = (host: SqlHost): SqlDriver => ({
  remove: (name) => host.remove(name),
  async open(name) {
    await host.open(name)
    return {
      query: (sql, params) => host.query(name, sql, params),
      batch: (statements) => host.batch(name, statements),
      close: () => host.close(name),
    }
  },
})
