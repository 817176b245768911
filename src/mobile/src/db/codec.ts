import {
  type Rows,
  rowSchemas,
  TABLE_NAMES,
  type TableName,
} from '@voice-do-diary/core/model'
import type { Stamped, Stamps } from '@voice-do-diary/core/sync'
import type { z } from 'zod'
import type { SqlRow, SqlStatement, SqlValue } from '@/ports'

interface Layout {
  columns: { name: string; type: string }[]
  upsert: string
}

// Columns carry the schemas' field names, so one codec serves every table.
function layoutOf(table: TableName): Layout {
  const columns = Object.entries<z.ZodType>(rowSchemas[table].shape).map(
    ([name, schema]) => ({ name, type: schema.type })
  )
  const names = [...columns.map(({ name }) => name), 'stamps', 'dirty']
  const upsert = `INSERT OR REPLACE INTO ${table} (${names.join(', ')}) VALUES (${placeholders(names)})`
  return { columns, upsert }
}

const layouts = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, layoutOf(table)])
) as Record<TableName, Layout>

export function placeholders(values: readonly unknown[]): string {
  return values.map(() => '?').join(', ')
}

export function decodeRow<T extends TableName>(
  table: T,
  stored: SqlRow
): Rows[T] {
  const row: Record<string, unknown> = {}
  for (const { name, type } of layouts[table].columns) {
    const value = stored[name]
    if (type === 'boolean') row[name] = value === 1
    else if (type === 'array') row[name] = JSON.parse(String(value))
    else row[name] = value
  }
  return row as Rows[T]
}

export function decodeStamped<T extends TableName>(
  table: T,
  stored: SqlRow
): Stamped<T> {
  const stamps = JSON.parse(String(stored.stamps)) as Stamps
  return { row: decodeRow(table, stored), stamps }
}

export function upsertStatement<T extends TableName>(
  table: T,
  { row, stamps }: Stamped<T>,
  dirty: boolean
): SqlStatement {
  const { columns, upsert } = layouts[table]
  const values = columns.map(({ name, type }) => {
    const value = row[name as keyof Rows[T]]
    if (type === 'boolean') return Number(value)
    return type === 'array' ? JSON.stringify(value) : (value as SqlValue)
  })
  return [upsert, [...values, JSON.stringify(stamps), Number(dirty)]]
}
