import { LIMITS } from '@voice-do-diary/core/model'
import {
  changeOf,
  deleteWithEntry,
  purge,
  purgeWithEntry,
  type RowChange,
} from '@voice-do-diary/core/sync'
import type { LockedAccount, Stores } from '../../ports'
import { purgedRow, storedRow, workingSet } from './storedRows'

/** Few enough that a push never waits long for the account's lock. */
const ROWS_AT_A_TIME = 100

const withoutAudio = (change: RowChange): RowChange =>
  change.table === 'recordings'
    ? { ...change, row: { ...change.row, remoteKey: null } }
    : change

/** Resolves to whether there was anything to do. */
async function tidySome(account: LockedAccount, now: number) {
  const due = await account.due(now, ROWS_AT_A_TIME)
  if (due.length === 0) return false
  const children = await account.childrenOf(due.map(({ change }) => change.id))
  const rows = workingSet([])

  for (const stored of due) {
    const change = stored.change as RowChange
    const purgeAt = (stored.deletedAt ?? now) + LIMITS.purgeAfterMs
    rows.put(
      purgeAt <= now
        ? purgedRow(purge(change), stored.entryId)
        : { ...stored, change: withoutAudio(change), dueAt: purgeAt }
    )
  }

  for (const { change, entryId, purged } of children) {
    const entry = entryId && rows.get('entries', entryId)
    if (!entry || purged || !change.row) continue
    const { stamps } = entry.change
    if (entry.purged)
      rows.put(purgedRow(purgeWithEntry(change, stamps), entryId))
    else if (change.table === 'recordings' && !change.row.deleted) {
      const deleted = changeOf('recordings', deleteWithEntry(change, stamps))
      const { deletedAt, dueAt } = entry
      rows.put({ ...storedRow(withoutAudio(deleted), now), deletedAt, dueAt })
    }
  }

  const written = rows.written()
  await account.write(written)
  await account.releaseFiles(
    written
      .filter(({ change }) => change.table === 'recordings')
      .map(({ change }) => change.id),
    now
  )
  return true
}

/**
 * Finishes an account's deletes: recordings and their audio go once Undo is
 * past, and all content after 30 days. It holds the lock that a push takes, so
 * a revival comes wholly before or wholly after it.
 */
export async function tidyAccount(stores: Stores, userId: string, now: number) {
  while (await stores.accounts.lock(userId, (it) => tidySome(it, now)));
}
