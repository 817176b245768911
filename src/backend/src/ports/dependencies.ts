import type { Mailer } from './mailer'
import type { Stores } from './stores'

/** Everything the server needs from outside itself. Entry points hand it in. */
export interface Dependencies {
  stores: Stores
  mailer: Mailer
  now(): number
  /** Keys the hashes of codes and addresses. */
  secret: string
}
