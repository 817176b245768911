import type { Kysely, Selectable } from 'kysely'
import type { ChallengeStore, PasskeyStore, StoredPasskey } from '../../ports'
import { type Tables, toTime } from './tables'

const toPasskey = (row: Selectable<Tables['passkeys']>): StoredPasskey => ({
  ...row,
  publicKey: new Uint8Array(row.publicKey),
  counter: Number(row.counter),
  createdAt: row.createdAt.getTime(),
  lastUsedAt: toTime(row.lastUsedAt),
})

export const passkeyStore = (db: Kysely<Tables>): PasskeyStore => ({
  async add(passkey) {
    const added = await db
      .insertInto('passkeys')
      .values({
        ...passkey,
        counter: String(passkey.counter),
        createdAt: new Date(passkey.createdAt),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .execute()
    return added.length > 0
  },
  async find(credentialId) {
    const row = await db
      .selectFrom('passkeys')
      .selectAll()
      .where('credentialId', '=', credentialId)
      .executeTakeFirst()
    return row && toPasskey(row)
  },
  async list(userId) {
    const rows = await db
      .selectFrom('passkeys')
      .selectAll()
      .where('userId', '=', userId)
      .orderBy('createdAt')
      .execute()
    return rows.map(toPasskey)
  },
  async markUsed(id, counter, now) {
    await db
      .updateTable('passkeys')
      .set({ counter: String(counter), lastUsedAt: new Date(now) })
      .where('id', '=', id)
      .execute()
  },
  async remove(userId, id) {
    const { numDeletedRows } = await db
      .deleteFrom('passkeys')
      .where('userId', '=', userId)
      .where('id', '=', id)
      .executeTakeFirst()
    return numDeletedRows > 0
  },
})

export const challengeStore = (db: Kysely<Tables>): ChallengeStore => ({
  async create(challenge, expiresAt) {
    const { id } = await db
      .insertInto('challenges')
      .values({ ...challenge, expiresAt: new Date(expiresAt) })
      .returning('id')
      .executeTakeFirstOrThrow()
    return id
  },
  take: (id, now) =>
    db
      .deleteFrom('challenges')
      .where('id', '=', id)
      .where('expiresAt', '>', new Date(now))
      .returning(['challenge', 'userId'])
      .executeTakeFirst(),
})
