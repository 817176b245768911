import type { Mailer } from './mailer'
import type { MediaStore } from './media'
import type { ReceiptVerifier } from './receipts'
import type { Stores } from './stores'

export interface RelyingParty {
  domain: string
  webOrigin: string
  /** As `TEAMID.bundle.id`. */
  appleAppIds: string[]
  /** Fingerprints are the signing certificates' SHA-256, as `AB:CD:…`. */
  android: { packageName: string; fingerprints: string[] } | null
}

export interface Allowances {
  /** For each client address, across every instance. */
  signInRequestsAnHour: number
  /** For each account, on each instance. */
  requestsAMinute: number
  /** For each account. */
  mediaBytes: number
  /** For each account's synced rows, as JSON. */
  textBytes: number
}

/** Everything the server needs from outside itself. Entry points hand it in. */
export interface Dependencies {
  stores: Stores
  mailer: Mailer
  media: MediaStore
  receipts: ReceiptVerifier
  now(): number
  /** Keys the hashes of codes and addresses. */
  secret: string
  /** Null switches passkeys off. */
  relyingParty: RelyingParty | null
  allowances: Allowances
  /** Only these may say who the client is, with X-Forwarded-For. */
  trustedProxies: string[]
}
