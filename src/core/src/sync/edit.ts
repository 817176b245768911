import { type Rows, rowSchemas, type TableName } from '../model'
import { withSeenBody } from './bodyHistory'
import { type Editor, nextStamp, type Stamped } from './stamps'

export function isStampedField(table: TableName, field: string): boolean {
  return (
    field !== 'id' &&
    field !== 'remoteKey' &&
    Object.hasOwn(rowSchemas[table].shape, field)
  )
}

/**
 * Applies a user's edit and stamps each field that it names. Any edit also
 * stamps `deleted = false`, so the later of an edit and a delete wins.
 * Throws if the result is not a valid row.
 */
export function applyEdit<T extends TableName>(
  table: T,
  current: Stamped<T> | undefined,
  patch: Partial<Rows[T]>,
  editor: Editor
): Stamped<T> {
  const changes = { deleted: false, ...patch }
  const stamps = { ...current?.stamps }
  const stamp = nextStamp(stamps, editor)
  for (const field of Object.keys(changes)) {
    if (isStampedField(table, field)) stamps[field] = stamp
  }
  const row = rowSchemas[table].parse({ ...current?.row, ...changes })
  return {
    row: row as Rows[T],
    stamps: withSeenBody(stamps, current?.stamps.body),
  }
}
