import loadSqlite from '@sqlite.org/sqlite-wasm'
import { setImmediate as nextTick } from 'node:timers/promises'

const sqlite = await loadSqlite()

/** react-native-sqlite-storage, on a real SQLite. */
export function sqliteStorageDouble() {
  const stored = new Map()
  const opened = new Set()
  let promises = false

  function connect(database) {
    opened.add(database)
    let running = 0
    const execute = (sql, params) =>
      database.selectObjects(sql, params?.length ? params : undefined)
    async function transaction(work) {
      if (!opened.has(database)) await new Promise(() => {})
      running += 1
      await nextTick()
      running -= 1
      try {
        return work()
      } catch ({ message }) {
        throw { message, code: 0 }
      }
    }
    return {
      executeSql: (sql, params) =>
        transaction(() => {
          const rows = execute(sql, params)
          return [{ rows: { raw: () => rows } }]
        }),
      sqlBatch: (statements) =>
        transaction(() =>
          database.transaction(() =>
            statements.forEach((statement) => execute(...statement))
          )
        ),
      async close() {
        if (running > 0) throw new Error('a transaction is in progress')
        opened.delete(database)
      },
    }
  }

  return {
    stored,
    enablePromise: (enable) => void (promises = enable),
    openDatabase({ name }) {
      if (!stored.has(name)) stored.set(name, new sqlite.oo1.DB())
      const connection = connect(stored.get(name))
      return promises ? Promise.resolve(connection) : connection
    },
    async deleteDatabase({ name }) {
      if (!stored.delete(name)) throw "couldn't delete database"
    },
  }
}
