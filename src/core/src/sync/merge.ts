import { v5 as uuidFrom } from 'uuid'
import type { Rows, TableName } from '../model'
import { hasSeenBody, withSeenBody } from './bodyHistory'
import { applyEdit } from './edit'
import { editorOf, isLater, type Stamped } from './stamps'

/** The latest stamp wins, field by field. On a tie, what is held stays. */
export function mergeRows<T extends TableName>(
  held: Stamped<T>,
  incoming: Stamped<T>
): Stamped<T> {
  const row = { ...held.row }
  const stamps = { ...held.stamps }
  for (const [key, stamp] of Object.entries(incoming.stamps)) {
    if (!isLater(stamp, stamps[key])) continue
    stamps[key] = stamp
    const field = key as keyof Rows[T]
    if (field in row) row[field] = incoming.row[field]
  }
  return { row, stamps }
}

/** Also gives a copy holding the losing body, if the winner never saw it. */
export function mergeEntries(
  held: Stamped<'entries'>,
  incoming: Stamped<'entries'>
): { merged: Stamped<'entries'>; copy?: Stamped<'entries'> } {
  const { row, stamps } = mergeRows(held, incoming)
  const [winner, loser] = isLater(incoming.stamps.body, held.stamps.body)
    ? [incoming, held]
    : [held, incoming]
  const lost = loser.stamps.body
  const merged = { row, stamps: withSeenBody(stamps, lost) }
  if (
    !lost ||
    row.deleted ||
    hasSeenBody(winner.stamps, lost) ||
    row.body.startsWith(loser.row.body)
  )
    return { merged }

  const copy = {
    ...loser.row,
    // Derived, so that a repeated push cannot make a second copy.
    id: uuidFrom(lost, row.id),
    conflictOf: row.id,
    reminderOffsetMin: null,
    deleted: false,
  }
  return { merged, copy: applyEdit('entries', undefined, copy, editorOf(lost)) }
}
