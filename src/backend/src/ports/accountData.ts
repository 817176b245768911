import type { SyncPosition } from '@voice-do-diary/core/api'
import type { Change } from '@voice-do-diary/core/sync'

export interface StoredRow {
  change: Change
  /** Set on an entry's children. */
  entryId: string | null
  purged: boolean
  /** When the delete arrived. Phones' clocks never decide a purge. */
  deletedAt: number | null
  /** When upkeep next has work to do on this row. */
  dueAt: number | null
}

export interface StoredFile {
  name: string
  sizeBytes: number
}

/** One account, which nothing else can write until the work ends. */
export interface LockedAccount {
  position: SyncPosition
  /** The size of its rows as JSON, when the work began. */
  textBytes: number
  /** Rows with these ids, from any table. */
  read(ids: string[]): Promise<StoredRow[]>
  childrenOf(entryIds: string[]): Promise<StoredRow[]>
  due(now: number, limit: number): Promise<StoredRow[]>
  /**
   * Each row takes the counter's next number, in order. Read a row before
   * replacing it, or its old size still counts.
   */
  write(rows: StoredRow[]): Promise<void>
  /** The size of the audio held for every other recording. */
  bytesBeside(recordingId: string): Promise<number>
  /** Takes the file off the removal queue, and makes it the recording's. */
  attachFile(recordingId: string, file: StoredFile): Promise<void>
  /** Queues these recordings' files for removal. */
  releaseFiles(recordingIds: string[], now: number): Promise<void>
  /** Erases the user with all they own, and queues their folder for removal. */
  erase(now: number): Promise<void>
}

export interface Page extends SyncPosition {
  /** Changes stay JSON text, so that a pull parses nothing. */
  rows: { seq: number; json: string }[]
}

/** `lock` and `page` resolve to undefined if the account is gone. */
export interface AccountStore {
  /** Commits all of the work or none. The work must use no other store. */
  lock<R>(
    userId: string,
    work: (account: LockedAccount) => Promise<R>
  ): Promise<R | undefined>
  /** Ends with the row that reaches either cap. */
  page(
    userId: string,
    since: number,
    cap: { rows: number; bytes: number }
  ): Promise<Page | undefined>
  fileOf(userId: string, recordingId: string): Promise<StoredFile | undefined>
  withWorkDue(now: number): Promise<string[]>
}

/** Names to remove from the media store. One stays until its removal has worked. */
export interface RemovalQueue {
  add(name: string, dueAt: number): Promise<void>
  due(now: number): Promise<string[]>
  done(name: string): Promise<void>
}
