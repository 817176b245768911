import { type Change, changeOf, type RowChange } from './change'
import { applyEdit } from './edit'
import { editorOf, type Stamp, type Stamped, type Stamps } from './stamps'

const NEVER_EDITED: Stamp = '000000000.none'

/** When and where a deleted row was deleted. */
export function deleteStamp(stamps: Stamps): Stamp {
  return stamps.deleted ?? NEVER_EDITED
}

/**
 * Deletes a recording as of its entry's delete. Phone and server reach the
 * same stamp, and an Undo, which comes after it, still wins.
 */
export function deleteWithEntry(
  recording: Stamped<'recordings'>,
  entryStamps: Stamps
): Stamped<'recordings'> {
  if (recording.row.deleted) return recording
  const deleter = editorOf(deleteStamp(entryStamps))
  return applyEdit('recordings', recording, { deleted: true }, deleter)
}

/** A recording keeps when it was made, since it still counts towards that month. */
export function purgeRecording({
  row,
  stamps,
}: Stamped<'recordings'>): Stamped<'recordings'> {
  const empty = { transcript: '', levels: [], durationSec: 0, sizeBytes: 0 }
  return {
    row: { ...row, ...empty, remoteKey: null },
    stamps: { deleted: deleteStamp(stamps) },
  }
}

/** Erases a deleted row's content and keeps when it was deleted. */
export function purge(change: RowChange): Change {
  return change.table === 'recordings'
    ? changeOf('recordings', purgeRecording(change))
    : { ...change, row: null, stamps: { deleted: deleteStamp(change.stamps) } }
}

/**
 * Erases a child with its entry. An item that was never deleted itself keeps
 * no stamp, so the phone that revives the entry can bring the item back too.
 */
export function purgeWithEntry(child: RowChange, entryStamps: Stamps): Change {
  if (child.table === 'recordings')
    return purge(changeOf('recordings', deleteWithEntry(child, entryStamps)))
  return child.row.deleted ? purge(child) : { ...child, row: null, stamps: {} }
}
