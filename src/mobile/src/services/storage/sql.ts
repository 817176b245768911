import { Mutex } from 'async-mutex'
import type SQLite from 'react-native-sqlite-storage'
import type { SqlConnection, SqlDriver, SqlStatement } from '@/ports'

declare module 'react-native-sqlite-storage' {
  interface SQLiteDatabase {
    sqlBatch(statements: SqlStatement[]): Promise<unknown>
  }
}

/** The library rejects with errors, plain objects, strings or nothing. */
function rethrow(cause: unknown): never {
  throw new Error('The database refused', { cause })
}

export function createSqlDriver(sqlite: typeof SQLite): SqlDriver {
  sqlite.enablePromise(true)
  const owners = new Map<string, Mutex>()

  async function open(name: string): Promise<SqlConnection> {
    // Opens of one name share a handle, which an app that Android is rebuilding has yet to close.
    const owner = owners.get(name) ?? new Mutex()
    owners.set(name, owner)
    const release = await owner.acquire()
    const database = await sqlite
      .openDatabase({ name, location: 'default' })
      .catch((cause: unknown) => {
        release()
        return rethrow(cause)
      })
    const turns = new Mutex()
    let closed = false

    // It refuses to close during a statement, and never answers one after closing.
    const inTurn = <T>(step: () => Promise<T>) =>
      turns.runExclusive(() => {
        if (closed) throw new Error('The database is closed')
        return step().catch(rethrow)
      })

    return {
      async query(sql, params = []) {
        const [result] = await inTurn(() => database.executeSql(sql, params))
        return result.rows.raw()
      },
      async batch(statements) {
        await inTurn(() => database.sqlBatch(statements))
      },
      close: () =>
        inTurn(async () => {
          closed = true
          await database.close().finally(release)
        }),
    }
  }

  const erase = (name: string) =>
    sqlite.deleteDatabase({ name, location: 'default' })

  return {
    open,
    async remove(name) {
      await erase(name).catch(async () => {
        // A missing database fails like a real fault, so only a second failure counts.
        await (await open(name)).close()
        await erase(name).catch(rethrow)
      })
    },
  }
}
