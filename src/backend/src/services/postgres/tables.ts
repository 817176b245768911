import type { Generated } from 'kysely'

export interface Tables {
  users: {
    id: Generated<string>
    authSubject: string
    createdAt: Date
    isPremium: Generated<boolean>
    premiumExpiresAt: Date | null
  }
  sessions: { tokenHash: string; userId: string; expiresAt: Date }
  signInCodes: {
    addressHash: string
    codeHash: string
    triesLeft: number
    expiresAt: Date
  }
  counters: { key: string; count: number; resetAt: Date }
}
