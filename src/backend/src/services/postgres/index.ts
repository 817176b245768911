import { CamelCasePlugin, Kysely, Migrator, PostgresDialect } from 'kysely'
import pg from 'pg'
import type { Stores } from '../../ports'
import { codeStore, counterStore, sessionStore, userStore } from './authStores'
import * as firstRelease from './migrations/001-first-release'
import type { Tables } from './tables'

/** Connects and migrates. Kysely's lock lets several instances start together. */
export async function connectPostgres(url: string) {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 5000,
  })
  // An idle connection that drops is replaced; unheard, its error would end the process.
  pool.on('error', () => {})
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  })
  const provider = {
    getMigrations: async () => ({ '001-first-release': firstRelease }),
  }
  const { error } = await new Migrator({ db, provider }).migrateToLatest()
  if (error) {
    await db.destroy()
    throw error
  }
  const stores: Stores = {
    users: userStore(db),
    sessions: sessionStore(db),
    codes: codeStore(db),
    counters: counterStore(db),
  }
  return { stores, close: () => db.destroy() }
}
