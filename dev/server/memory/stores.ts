import type { User } from '@voice-do-diary/core/model'
import { randomUUID } from 'node:crypto'
import type {
  Challenge,
  StoredPasskey,
  Stores,
} from '../../../src/backend/src/ports'
import { memoryAccounts } from './accounts'

type Expiring<T> = Map<string, T & { expiresAt: number }>

function current<T>(map: Expiring<T>, key: string, now: number) {
  const value = map.get(key)
  return value && value.expiresAt > now ? value : undefined
}

function dropWhere<T>(map: Map<string, T>, matches: (value: T) => boolean) {
  const before = map.size
  for (const [key, value] of map) if (matches(value)) map.delete(key)
  return map.size < before
}

/** What PostgreSQL holds for the real server, until the process ends. */
export function memoryStores(): Stores {
  let epoch = randomUUID()
  const users = new Map<string, User>()
  const passkeys = new Map<string, StoredPasskey>()
  const removals = new Map<string, number>()
  const sessions: Expiring<{ userId: string }> = new Map()
  const codes: Expiring<{ hash: string; tries: number }> = new Map()
  const counters: Expiring<{ count: number }> = new Map()
  const challenges: Expiring<Challenge> = new Map()
  const userAt = (email: string) =>
    [...users.values()].find((user) => user.email === email)

  return {
    users: {
      find: async (userId) => users.get(userId),
      findByEmail: async (email) => userAt(email),
      async findOrCreate(email, createdAt) {
        const user = userAt(email) ?? {
          id: randomUUID(),
          email,
          createdAt,
          isPremium: false,
          premiumExpiresAt: null,
        }
        users.set(user.id, user)
        return user
      },
      async setPremium(userId, premium) {
        const user = users.get(userId)
        if (!user) throw new Error('No such user')
        users.set(userId, { ...user, ...premium })
        return { ...user, ...premium }
      },
    },
    sessions: {
      create: async (tokenHash, userId, expiresAt) =>
        void sessions.set(tokenHash, { userId, expiresAt }),
      async findUser(tokenHash, now) {
        const session = current(sessions, tokenHash, now)
        return session && (users.get(session.userId) ?? 'deleted')
      },
      revoke: async (tokenHash) => void sessions.delete(tokenHash),
    },
    codes: {
      replace: async (addressHash, code) => void codes.set(addressHash, code),
      async redeem(addressHash, codeHash, now) {
        const code = current(codes, addressHash, now)
        if (!code?.tries) return false
        code.tries = code.hash === codeHash ? 0 : code.tries - 1
        return code.hash === codeHash
      },
    },
    counters: {
      async add(key, windowMs, now) {
        const { count = 0, expiresAt = now + windowMs } =
          current(counters, key, now) ?? {}
        counters.set(key, { count: count + 1, expiresAt })
        return { count: count + 1, resetAt: expiresAt }
      },
      async refund(key) {
        const counter = counters.get(key)
        if (counter) counter.count -= 1
      },
    },
    passkeys: {
      async add(passkey) {
        if (passkeys.has(passkey.credentialId)) return false
        const stored = { ...passkey, id: randomUUID(), lastUsedAt: null }
        passkeys.set(passkey.credentialId, stored)
        return true
      },
      find: async (credentialId) => passkeys.get(credentialId),
      list: async (userId) =>
        [...passkeys.values()].filter((passkey) => passkey.userId === userId),
      async markUsed(id, counter, lastUsedAt) {
        for (const passkey of passkeys.values())
          if (passkey.id === id) Object.assign(passkey, { counter, lastUsedAt })
      },
      remove: async (userId, id) =>
        dropWhere(passkeys, (it) => it.userId === userId && it.id === id),
    },
    challenges: {
      async create(challenge, expiresAt) {
        const id = randomUUID()
        challenges.set(id, { ...challenge, expiresAt })
        return id
      },
      async take(id, now) {
        const challenge = current(challenges, id, now)
        challenges.delete(id)
        return challenge
      },
    },
    accounts: memoryAccounts({
      removals,
      epoch: () => epoch,
      hasUser: (userId) => users.has(userId),
      eraseUser(userId) {
        users.delete(userId)
        dropWhere(passkeys, (passkey) => passkey.userId === userId)
      },
    }),
    removals: {
      add: async (name, dueAt) => void removals.set(name, dueAt),
      due: async (now) =>
        [...removals].filter(([, dueAt]) => dueAt <= now).map(([name]) => name),
      done: async (name) => void removals.delete(name),
    },
    async dropExpired(now) {
      const maps: Expiring<object>[] = [sessions, codes, counters, challenges]
      for (const map of maps)
        dropWhere(map, ({ expiresAt }) => expiresAt <= now)
    },
    async changeEpoch() {
      epoch = randomUUID()
    },
    async check() {},
  }
}
