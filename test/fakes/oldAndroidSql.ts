import type { SqlStatement, SqlValue } from '@/ports'
import type { SqlHost } from '../../dev/standIns/sqlHost'

const MAX_VARIABLES = 999

/** What SQLite 3.9, on Android 7, does not have. */
const TOO_NEW = {
  upsert: /\bON CONFLICT\b[^;]*\bDO\b/i,
  returning: /\bRETURNING\b/i,
  'window functions': /\bOVER\s*\(|\bFILTER\s*\(/i,
  'row values': /(?<!\w)\([\w.]+(\s*,\s*[\w.]+)+\)\s*([<>=]|IN\b)/i,
  'TRUE and FALSE': /\b(TRUE|FALSE)\b/i,
  'NULLS FIRST and LAST': /\bNULLS (FIRST|LAST)\b/i,
  'column renames and drops': /\b(RENAME|DROP) COLUMN\b/i,
  JSON: /\bjson\w*\s*\(|->/i,
  FTS5: /\bfts5\b/i,
  'newer functions':
    /\b(iif|concat|concat_ws|unixepoch|format|string_agg)\s*\(/i,
}

function asAndroidRuns(sql: string, params: SqlValue[] = []): SqlStatement {
  for (const [feature, pattern] of Object.entries(TOO_NEW)) {
    if (pattern.test(sql))
      throw new Error(`Android 7's SQLite lacks ${feature}: ${sql}`)
  }
  if (params.length > MAX_VARIABLES) throw new Error('Too many SQL variables')
  const keepsTypes = /^\s*(INSERT|UPDATE|DELETE)\b/i.test(sql)
  return [sql, keepsTypes ? params : params.map((value) => String(value ?? ''))]
}

/** Refuses newer syntax, and binds values as sqlite-storage does on Android. */
export const likeOldAndroid = (host: SqlHost): SqlHost => ({
  ...host,
  query: async (name, sql, params) =>
    host.query(name, ...asAndroidRuns(sql, params)),
  batch: async (name, statements) =>
    host.batch(
      name,
      statements.map((statement) => asAndroidRuns(...statement))
    ),
})
