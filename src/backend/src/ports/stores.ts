import type { User } from '@voice-do-diary/core/model'

export interface UserStore {
  findOrCreate(email: string, now: number): Promise<User>
  setPremium(
    userId: string,
    premium: Pick<User, 'isPremium' | 'premiumExpiresAt'>
  ): Promise<User>
}

export interface SessionStore {
  create(tokenHash: string, userId: string, expiresAt: number): Promise<void>
  findUser(tokenHash: string, now: number): Promise<User | undefined>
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

export interface Stores {
  users: UserStore
  sessions: SessionStore
  codes: CodeStore
  counters: CounterStore
}
