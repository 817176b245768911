import type { Player, Recorder } from './audio'
import type { Billing } from './billing'
import type {
  Haptics,
  KeepAwake,
  Locale,
  Log,
  Observable,
  Permissions,
  Share,
} from './device'
import type { Background, Server, Transfer } from './network'
import type { Notifier } from './notifier'
import type { Passkeys } from './passkeys'
import type { Speech } from './speech'
import type { Files, KeyValueStore, SqlDriver } from './storage'

/** Everything the app needs from outside itself. Entry points hand it in. */
export interface Services {
  sql: SqlDriver
  files: Files
  /** The keychain. */
  secrets: KeyValueStore
  flags: KeyValueStore
  recorder: Recorder
  player: Player
  speech: Speech
  permissions: Permissions
  haptics: Haptics
  keepAwake: KeepAwake
  notifier: Notifier
  /** Null until a store binding is attached. */
  billing: Billing | null
  passkeys: Passkeys
  share: Share
  server: Server
  transfer: Transfer
  background: Background
  online: Observable<boolean>
  /** False only in the background, not under a permission prompt. */
  foreground: Observable<boolean>
  /** The system's text size, where 1 is normal. */
  textScale: Observable<number>
  locale: Locale
  log: Log
  hideSplash(): void
}
