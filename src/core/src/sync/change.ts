import { z } from 'zod'
import {
  INBOX_ID,
  type Rows,
  rowSchemas,
  SETTINGS_ID,
  TABLE_NAMES,
  type TableName,
} from '../model'
import { isBodyHistory } from './bodyHistory'
import { isStampedField } from './edit'
import { STAMP_PATTERN, type Stamped, type Stamps } from './stamps'

export type RowChange = {
  [T in TableName]: { table: T; id: string; row: Rows[T]; stamps: Stamps }
}[TableName]

/** What is left of a purged row. */
export interface Marker {
  table: TableName
  id: string
  row: null
  stamps: Stamps
}

export type Change = RowChange | Marker

/** Rows that belong to an entry, and live and die with it. */
export const CHILD_TABLES = ['checklistItems', 'recordings'] as const

export function changeOf<T extends TableName>(
  table: T,
  { row, stamps }: Stamped<T>
): RowChange {
  return { table, id: row.id, row, stamps } as RowChange
}

export function parentId({ table, row }: RowChange): string | null {
  return table === 'checklistItems' || table === 'recordings'
    ? row.entryId
    : null
}

const MAX_STAMPS = 200

const anyObject = z.custom<Record<string, unknown>>(
  (value) =>
    typeof value === 'object' && value !== null && !Array.isArray(value)
)

const envelopeSchema = z.object({
  table: z.enum(TABLE_NAMES),
  row: anyObject,
  stamps: anyObject,
})

/** Most of a row's stamps are alike, and a schema would check each on every push. */
function areStamps(
  table: TableName,
  stamps: Record<string, unknown>
): stamps is Stamps {
  const keys = Object.keys(stamps)
  return (
    keys.length <= MAX_STAMPS &&
    keys.every((key) => isStampedField(table, key) || isBodyHistory(key)) &&
    Object.values(stamps).every(
      (stamp, index, all) =>
        typeof stamp === 'string' &&
        ((index > 0 && stamp === all[0]) || STAMP_PATTERN.test(stamp))
    )
  )
}

/** There is one Inbox and one row of settings, and neither can be deleted. */
function keepsFixedRows({ table, id, row }: RowChange): boolean {
  if (table === 'settings') return id === SETTINGS_ID && !row.deleted
  if (table !== 'projects') return true
  return id === INBOX_ID ? row.isInbox && !row.deleted : !row.isInbox
}

/** Checks and cleans a pushed row. Null if it is not valid. */
export function readChange(pushed: unknown): RowChange | null {
  const envelope = envelopeSchema.safeParse(pushed).data
  if (!envelope) return null
  const { table, stamps } = envelope
  const row = rowSchemas[table].safeParse(
    table === 'recordings' ? { ...envelope.row, remoteKey: null } : envelope.row
  ).data
  if (!row || !areStamps(table, stamps)) return null
  // Every edit stamps `deleted`. A row without it would lose each merge unheard.
  if (!stamps.deleted && row.id !== INBOX_ID && row.id !== SETTINGS_ID)
    return null
  const change = changeOf(table, { row, stamps })
  return keepsFixedRows(change) ? change : null
}
