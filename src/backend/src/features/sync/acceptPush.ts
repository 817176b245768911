import type { PushReply } from '@voice-do-diary/core/api'
import {
  changeOf,
  isLater,
  mergeEntries,
  mergeRows,
  parentId,
  purge,
  purgeWithEntry,
  type RowChange,
} from '@voice-do-diary/core/sync'
import type { LockedAccount, StoredRow } from '../../ports'
import { hasRoom } from './quota'
import { purgedRow, storedRow, workingSet } from './storedRows'

/** What to keep of a pushed row, and the conflict copy if that calls for one. */
interface Resolution {
  kept: StoredRow
  copy?: RowChange
}

function resolve(
  incoming: RowChange,
  held: StoredRow | undefined,
  now: number
): Resolution {
  if (!held) return { kept: storedRow(incoming, now) }
  const { change } = held

  if (held.purged || !change.row) {
    if (!isLater(incoming.stamps.deleted, change.stamps.deleted))
      return { kept: held }
    return incoming.row.deleted
      ? { kept: purgedRow(purge(incoming), held.entryId) }
      : { kept: storedRow(incoming, now) }
  }

  if (change.table === 'entries' && incoming.table === 'entries') {
    const { merged, copy } = mergeEntries(change, incoming)
    return {
      kept: storedRow(changeOf('entries', merged), now, held),
      copy: copy && changeOf('entries', copy),
    }
  }
  const merged = changeOf(incoming.table, mergeRows(change, incoming))
  return { kept: storedRow(merged, now, held) }
}

function resolveUnderPurged(
  entry: StoredRow,
  child: RowChange,
  held: StoredRow | undefined
): Resolution {
  const erased = purgeWithEntry(child, entry.change.stamps)
  const isNews = isLater(erased.stamps.deleted, held?.change.stamps.deleted)
  return { kept: held && !isNews ? held : purgedRow(erased, entry.change.id) }
}

const isLive = ({ change }: StoredRow) => change.row?.deleted === false

/** Merges a push, in which null stands for a row that was not valid. */
export async function acceptPush(
  account: LockedAccount,
  changes: (RowChange | null)[],
  quotaBytes: number,
  now: number
): Promise<PushReply> {
  const ids = changes
    .flatMap((change) => change && [change.id, parentId(change)])
    .filter((id) => id !== null)
  const rows = workingSet(await account.read(ids))
  const rejected: PushReply['rejected'] = []
  const copies: RowChange[] = []
  const revived: string[] = []
  const fullness = account.textBytes / quotaBytes

  function accept(index: number, change: RowChange, entry?: StoredRow) {
    const held = rows.get(change.table, change.id)
    const { kept, copy } = entry?.purged
      ? resolveUnderPurged(entry, change, held)
      : resolve(change, held, now)
    const after = copy ? [kept.change, copy] : [kept.change]
    if (!hasRoom(fullness, held?.change, after)) {
      rejected.push({ index, reason: 'account_full' })
      return
    }
    rows.put(kept)
    if (copy) copies.push(copy)
    if (change.table === 'entries' && held && !isLive(held) && isLive(kept))
      revived.push(change.id)
  }

  // Entries go first, since each decides what becomes of its children.
  for (const [index, change] of changes.entries())
    if (change && !parentId(change)) accept(index, change)
  for (const [index, change] of changes.entries()) {
    if (!change) rejected.push({ index, reason: 'invalid' })
    const entryId = change && parentId(change)
    if (!entryId) continue
    const entry = rows.get('entries', entryId)
    if (entry) accept(index, change, entry)
    else rejected.push({ index, reason: 'no_entry' })
  }

  if (copies.length > 0) {
    // Written first, so that no phone's text is replaced before it has the copy.
    const made = workingSet(await account.read(copies.map(({ id }) => id)))
    for (const copy of copies)
      if (!made.get('entries', copy.id)) made.put(storedRow(copy, now))
    await account.write(made.written())
  }
  if (revived.length > 0) {
    // A phone may have purged these already, so they are sent out again.
    for (const child of await account.childrenOf(revived))
      rows.put(rows.get(child.change.table, child.change.id) ?? child)
  }

  await account.write(rows.written())
  return { ...account.position, rejected }
}
