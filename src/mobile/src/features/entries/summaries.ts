import { type Entry, rowSchemas } from '@voice-do-diary/core/model'
import { type Database, decodeRow } from '@/db'
import type { SqlValue } from '@/ports'

/** What a list shows of an entry. Its `body` is only the opening. */
export interface EntrySummary extends Entry {
  itemCount: number
  itemsDone: number
  /** Null without a recording. */
  audioSec: number | null
}

export const SUMMARY_TABLES = ['entries', 'checklistItems', 'recordings']

const LIVE_CHILDREN = 'WHERE entryId = entries.id AND deleted = 0'
const COLUMNS = [
  ...Object.keys(rowSchemas.entries.shape).map((name) =>
    name === 'body' ? 'substr(entries.body, 1, 240) AS body' : `entries.${name}`
  ),
  `(SELECT count(*) FROM checklistItems ${LIVE_CHILDREN}) AS itemCount`,
  `(SELECT total(done) FROM checklistItems ${LIVE_CHILDREN}) AS itemsDone`,
  `(SELECT sum(durationSec) FROM recordings ${LIVE_CHILDREN}) AS audioSec`,
].join(', ')

/** `clause` follows `FROM entries`, and should limit its rows by an index. */
export async function readSummaries(
  database: Database,
  clause: string,
  params?: SqlValue[]
): Promise<EntrySummary[]> {
  const rows = await database.query(
    `SELECT ${COLUMNS} FROM entries ${clause}`,
    params
  )
  return rows.map((row) => ({
    ...decodeRow('entries', row),
    itemCount: Number(row.itemCount),
    itemsDone: Number(row.itemsDone),
    audioSec: row.audioSec as number | null,
  }))
}
