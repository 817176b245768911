import type { SqlConnection, SqlStatement } from '@/ports'
import { version1 } from './migrations/v1'

/** Append only: a released migration never changes. */
const MIGRATIONS: SqlStatement[][] = [version1]

export async function migrate(
  connection: SqlConnection,
  migrations = MIGRATIONS
): Promise<void> {
  const [stored] = await connection.query('PRAGMA user_version')
  const version = Number(stored?.user_version)
  if (version > migrations.length) {
    throw new Error('The database was written by a newer version of the app')
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < version) continue
    await connection.batch([
      ...statements,
      [`PRAGMA user_version = ${index + 1}`],
    ])
  }
}
