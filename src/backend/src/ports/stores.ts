import type { Passkey } from '@voice-do-diary/core/api'
import type { User } from '@voice-do-diary/core/model'
import type { AccountStore, RemovalQueue } from './accountData'

export interface UserStore {
  find(userId: string): Promise<User | undefined>
  findByEmail(email: string): Promise<User | undefined>
  findOrCreate(email: string, now: number): Promise<User>
  setPremium(
    userId: string,
    premium: Pick<User, 'isPremium' | 'premiumExpiresAt'>
  ): Promise<User>
}

export interface SessionStore {
  create(tokenHash: string, userId: string, expiresAt: number): Promise<void>
  findUser(
    tokenHash: string,
    now: number
  ): Promise<User | 'deleted' | undefined>
  revoke(tokenHash: string): Promise<void>
}

export interface CodeStore {
  /** An address has one live code, so this ends any earlier one. */
  replace(
    addressHash: string,
    code: { hash: string; expiresAt: number; tries: number }
  ): Promise<void>
  /** Atomically spends one try, and all of them on a match. */
  redeem(addressHash: string, codeHash: string, now: number): Promise<boolean>
}

/** Counts in fixed windows, shared by every instance of the server. */
export interface CounterStore {
  add(
    key: string,
    windowMs: number,
    now: number
  ): Promise<{ count: number; resetAt: number }>
  refund(key: string): Promise<void>
}

export interface StoredPasskey extends Passkey {
  userId: string
  credentialId: string
  publicKey: Uint8Array<ArrayBuffer>
  counter: number
}

export interface PasskeyStore {
  /** False if anyone has registered that credential already. */
  add(passkey: Omit<StoredPasskey, 'id' | 'lastUsedAt'>): Promise<boolean>
  find(credentialId: string): Promise<StoredPasskey | undefined>
  list(userId: string): Promise<StoredPasskey[]>
  markUsed(id: string, counter: number, now: number): Promise<void>
  /** False if the user has no such passkey. */
  remove(userId: string, id: string): Promise<boolean>
}

export interface Challenge {
  challenge: string
  /** Who is adding a passkey; null for a sign-in. */
  userId: string | null
}

export interface ChallengeStore {
  /** Resolves to the challenge's id. */
  create(challenge: Challenge, expiresAt: number): Promise<string>
  /** Gives a challenge out once. */
  take(id: string, now: number): Promise<Challenge | undefined>
}

export interface Stores {
  users: UserStore
  sessions: SessionStore
  codes: CodeStore
  counters: CounterStore
  passkeys: PasskeyStore
  challenges: ChallengeStore
  accounts: AccountStore
  removals: RemovalQueue
  /** Forgets lapsed sessions, codes, challenges and counters. */
  dropExpired(now: number): Promise<void>
  /** Makes every phone push all it has and pull from the start. */
  changeEpoch(): Promise<void>
  /** Rejects if the stores cannot be reached. */
  check(): Promise<void>
}
