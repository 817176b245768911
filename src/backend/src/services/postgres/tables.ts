import type { Generated } from 'kysely'

export interface Tables {
  users: {
    id: Generated<string>
    authSubject: string
    createdAt: Date
    isPremium: Generated<boolean>
    premiumExpiresAt: Date | null
    /** These two are bigints, which pg reads as text. */
    syncCounter: Generated<string>
    textBytes: Generated<string>
  }
  sessions: { tokenHash: string; userId: string | null; expiresAt: Date }
  signInCodes: {
    addressHash: string
    codeHash: string
    triesLeft: number
    expiresAt: Date
  }
  counters: { key: string; count: number; resetAt: Date }
  passkeys: {
    id: Generated<string>
    userId: string
    credentialId: string
    publicKey: Uint8Array
    counter: string
    createdAt: Date
    lastUsedAt: Date | null
  }
  challenges: {
    id: Generated<string>
    challenge: string
    userId: string | null
    expiresAt: Date
  }
  serverEpoch: { epoch: string }
  syncedRows: {
    userId: string
    id: string
    tableName: string
    seq: string
    entryId: string | null
    purged: boolean
    deletedAt: Date | null
    dueAt: Date | null
    change: string
  }
  mediaFiles: {
    userId: string
    recordingId: string
    name: string
    sizeBytes: number
  }
  fileRemovals: { name: string; dueAt: Date }
}

export const toDate = (time: number | null) =>
  time === null ? null : new Date(time)

export const toTime = (date: Date | null) => date?.getTime() ?? null
