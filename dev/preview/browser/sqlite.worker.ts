import loadSqlite from '@sqlite.org/sqlite-wasm'
import { expose } from 'comlink'
import { createSqlHost } from '../../standIns/sqlHost'

// Silences a warning about a storage driver that is not the one in use.
Object.assign(globalThis, { sqlite3ApiConfig: { warn() {} } })

// Browser storage is slow to create and flush a journal for every commit.
const WRITE_AHEAD = 'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL'

const pool = loadSqlite().then((sqlite) => sqlite.installOpfsSAHPoolVfs({}))

expose(
  createSqlHost({
    async open(name) {
      const files = await pool
      // Room for this database and its journal.
      await files.reserveMinimumCapacity(files.getFileCount() + 2)
      return new files.OpfsSAHPoolDb(`/${name}`).exec(WRITE_AHEAD)
    },
    close: (database) => database.close(),
    remove: async (name) => void (await pool).unlink(`/${name}`),
  })
)
