import loadSqlite from '@sqlite.org/sqlite-wasm'
import { expose } from 'comlink'
import { createSqlHost } from '../../standIns/sqlHost'

// Silences a warning about a storage driver that is not the one in use.
Object.assign(globalThis, { sqlite3ApiConfig: { warn() {} } })

// Browser storage is slow. Commits share one log, kept short because each launch
// reads it, and a large commit stays in memory until it is written.
const TUNING = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA wal_autocheckpoint = 100;
  PRAGMA cache_size = -131072`

const pool = loadSqlite().then((sqlite) => sqlite.installOpfsSAHPoolVfs({}))

expose(
  createSqlHost({
    async open(name) {
      const files = await pool
      // Room for this database and its journal.
      await files.reserveMinimumCapacity(files.getFileCount() + 2)
      return new files.OpfsSAHPoolDb(`/${name}`).exec(TUNING)
    },
    close: (database) => database.close(),
    remove: async (name) => void (await pool).unlink(`/${name}`),
  })
)
