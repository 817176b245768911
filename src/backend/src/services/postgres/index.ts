import { MINUTE, SECOND } from '@voice-do-diary/core/time'
import { CamelCasePlugin, Kysely, Migrator, PostgresDialect, sql } from 'kysely'
import { randomUUID } from 'node:crypto'
import pg from 'pg'
import type { Stores } from '../../ports'
import { accountStore, removalQueue } from './accountStores'
import { codeStore, counterStore, sessionStore, userStore } from './authStores'
import * as firstRelease from './migrations/001-first-release'
import { challengeStore, passkeyStore } from './passkeyStores'
import { preparing } from './preparing'
import type { Tables } from './tables'

const MIGRATIONS = { '001-first-release': firstRelease }

const storesOn = (db: Kysely<Tables>): Stores => ({
  users: userStore(db),
  sessions: sessionStore(db),
  codes: codeStore(db),
  counters: counterStore(db),
  passkeys: passkeyStore(db),
  challenges: challengeStore(db),
  accounts: accountStore(db),
  removals: removalQueue(db),
  async dropExpired(time) {
    const now = new Date(time)
    for (const table of ['sessions', 'signInCodes', 'challenges'] as const)
      await db.deleteFrom(table).where('expiresAt', '<=', now).execute()
    await db.deleteFrom('counters').where('resetAt', '<=', now).execute()
  },
  async changeEpoch() {
    await db.updateTable('serverEpoch').set({ epoch: randomUUID() }).execute()
  },
  async check() {
    await sql`SELECT 1`.execute(db)
  },
})

/** In any other encoding, one emoji would fail its push and all behind it. */
const ENCODINGS = ['UTF8', 'SQL_ASCII']

/** Kysely's lock lets several instances start together. */
async function migrate(db: Kysely<Tables>) {
  const { encoding } = await db
    .selectNoFrom(sql<string>`getdatabaseencoding()`.as('encoding'))
    .executeTakeFirstOrThrow()
  if (!ENCODINGS.includes(encoding))
    throw new Error(`The database's encoding is ${encoding}. Create it as UTF8`)
  const provider = { getMigrations: async () => MIGRATIONS }
  const { error } = await new Migrator({ db, provider }).migrateToLatest()
  if (error) throw error
}

/** Connects and migrates. */
export async function connectPostgres(url: string) {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 5 * SECOND,
    // An instance that vanishes mid-push must not keep an account locked.
    idle_in_transaction_session_timeout: MINUTE,
  })
  // A connection that drops is replaced; unheard, its error would end the process.
  pool.on('error', () => {})
  pool.on('connect', (client) => client.on('error', () => {}))
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: preparing(pool) }),
    plugins: [new CamelCasePlugin()],
  })
  try {
    await migrate(db)
  } catch (error) {
    await db.destroy()
    throw error
  }
  return { stores: storesOn(db), close: () => db.destroy() }
}
