import { type PostgresPool, type PostgresPoolClient, sql } from 'kysely'
import { hash } from 'node:crypto'
import type { Pool } from 'pg'

const MARK = '/* prepared */'

/**
 * Marks a statement to be planned once for each connection. It suits only
 * frequent ones whose best plan does not depend on an account's size.
 */
export const PREPARED = sql.raw(MARK)

export const preparing = (pool: Pool): PostgresPool => ({
  end: () => pool.end(),
  async connect() {
    const client = await pool.connect()
    const query = (text: string, values: unknown[]) =>
      client.query({
        text,
        values,
        name: text.includes(MARK) ? hash('sha1', text) : undefined,
      })
    return {
      // The type also covers cursors, which nothing here uses.
      query: query as unknown as PostgresPoolClient['query'],
      release: () => client.release(),
    }
  },
})
