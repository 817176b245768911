import { randomBytes } from 'node:crypto'
import { existsSync } from 'node:fs'
import pg from 'pg'

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432'
const DUPLICATE_DATABASE = '42P04'

/** Something the developer can mend, shown without a stack trace. */
export class SetupProblem extends Error {}

function serverUrl(): URL {
  if (existsSync('.env')) process.loadEnvFile()
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_URL)
  if (url?.protocol.startsWith('postgres')) return url
  throw new SetupProblem(`DATABASE_URL should look like ${DEFAULT_URL}`)
}

function urlOf(database: string): string {
  const url = serverUrl()
  url.pathname = database
  return url.href
}

async function administer(statement: string): Promise<void> {
  const url = serverUrl()
  const client = new pg.Client({
    connectionString: urlOf(url.pathname.slice(1) || 'postgres'),
    connectionTimeoutMillis: 5000,
  })
  try {
    await client.connect()
    await client.query(statement)
  } catch (error) {
    const { code, message } = error as pg.DatabaseError
    if (code === DUPLICATE_DATABASE) return
    throw new SetupProblem(
      [
        `Cannot use PostgreSQL at ${url.host}: ${message || code}`,
        'Start the server, or set DATABASE_URL (in the environment or .env) to a user who may create databases:',
        '  DATABASE_URL=postgres://user:password@localhost:5432',
      ].join('\n')
    )
  } finally {
    await client.end()
  }
}

/** Creates the database if it is missing, and gives its address. */
export async function ensureDatabase(
  name: string,
  encoding = 'UTF8'
): Promise<string> {
  await administer(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING '${encoding}' LOCALE 'C' TEMPLATE template0`
  )
  return urlOf(name)
}

export async function createThrowawayDatabase(encoding?: string) {
  const name = `voice_do_diary_test_${randomBytes(6).toString('hex')}`
  return {
    url: await ensureDatabase(name, encoding),
    drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
  }
}
