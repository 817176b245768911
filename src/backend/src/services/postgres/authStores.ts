import type { User } from '@voice-do-diary/core/model'
import { type Kysely, type Selectable, sql } from 'kysely'
import type {
  CodeStore,
  CounterStore,
  SessionStore,
  UserStore,
} from '../../ports'
import { PREPARED } from './preparing'
import { type Tables, toDate, toTime } from './tables'

function toUser(row: Selectable<Tables['users']>): User {
  return {
    id: row.id,
    email: row.authSubject,
    createdAt: row.createdAt.getTime(),
    isPremium: row.isPremium,
    premiumExpiresAt: toTime(row.premiumExpiresAt),
  }
}

async function userWith(
  db: Kysely<Tables>,
  column: 'id' | 'authSubject',
  value: string
) {
  const row = await db
    .selectFrom('users')
    .selectAll()
    .where(column, '=', value)
    .executeTakeFirst()
  return row && toUser(row)
}

export const userStore = (db: Kysely<Tables>): UserStore => ({
  find: (userId) => userWith(db, 'id', userId),
  findByEmail: (email) => userWith(db, 'authSubject', email),
  findOrCreate: (authSubject, now) =>
    db
      .insertInto('users')
      .values({ authSubject, createdAt: new Date(now) })
      .onConflict((conflict) =>
        conflict.column('authSubject').doUpdateSet({ authSubject })
      )
      .returningAll()
      .executeTakeFirstOrThrow()
      .then(toUser),
  setPremium: (userId, { isPremium, premiumExpiresAt }) =>
    db
      .updateTable('users')
      .set({
        isPremium,
        premiumExpiresAt: toDate(premiumExpiresAt),
      })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow()
      .then(toUser),
})

export const sessionStore = (db: Kysely<Tables>): SessionStore => ({
  async create(tokenHash, userId, expiresAt) {
    await db
      .insertInto('sessions')
      .values({ tokenHash, userId, expiresAt: new Date(expiresAt) })
      .execute()
  },
  async findUser(tokenHash, now) {
    const row = await db
      .selectFrom('sessions')
      .leftJoin('users', 'users.id', 'sessions.userId')
      .selectAll('users')
      .where('tokenHash', '=', tokenHash)
      .where('expiresAt', '>', new Date(now))
      .modifyFront(PREPARED)
      .executeTakeFirst()
    if (!row) return undefined
    return row.id ? toUser(row as Selectable<Tables['users']>) : 'deleted'
  },
  async revoke(tokenHash) {
    await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute()
  },
})

export const codeStore = (db: Kysely<Tables>): CodeStore => ({
  async replace(addressHash, { hash, expiresAt, tries }) {
    const code = {
      codeHash: hash,
      triesLeft: tries,
      expiresAt: new Date(expiresAt),
    }
    await db
      .insertInto('signInCodes')
      .values({ addressHash, ...code })
      .onConflict((conflict) =>
        conflict.column('addressHash').doUpdateSet(code)
      )
      .execute()
  },
  async redeem(addressHash, codeHash, now) {
    const code = await db
      .updateTable('signInCodes')
      .set({
        triesLeft: sql`CASE WHEN code_hash = ${codeHash} THEN 0 ELSE tries_left - 1 END`,
      })
      .where('addressHash', '=', addressHash)
      .where('triesLeft', '>', 0)
      .where('expiresAt', '>', new Date(now))
      .returning('codeHash')
      .executeTakeFirst()
    return code?.codeHash === codeHash
  },
})

export const counterStore = (db: Kysely<Tables>): CounterStore => ({
  async add(key, windowMs, now) {
    const lapsed = sql`counters.reset_at <= ${new Date(now)}`
    const { count, resetAt } = await db
      .insertInto('counters')
      .values({ key, count: 1, resetAt: new Date(now + windowMs) })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          count: sql`CASE WHEN ${lapsed} THEN 1 ELSE counters.count + 1 END`,
          resetAt: sql`CASE WHEN ${lapsed} THEN excluded.reset_at ELSE counters.reset_at END`,
        })
      )
      .returning(['count', 'resetAt'])
      .executeTakeFirstOrThrow()
    return { count, resetAt: resetAt.getTime() }
  },
  async refund(key) {
    await db
      .updateTable('counters')
      .set({ count: sql`count - 1` })
      .where('key', '=', key)
      .execute()
  },
})
