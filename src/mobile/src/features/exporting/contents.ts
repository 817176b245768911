import {
  type EntryKind,
  INBOX_ID,
  type TableName,
} from '@voice-do-diary/core/model'
import { type Database, placeholders } from '@/db'
import type { SqlRow } from '@/ports'

const PAGE_ROWS = 200
/** Covers a row's other fields, or a file's headers, once in the zip. */
const OVERHEAD_BYTES = 400

const live = (table: TableName) => `${table} own WHERE own.deleted = 0`
const underLiveEntry = (table: TableName) =>
  `${table} own CROSS JOIN entries parent ON parent.id = own.entryId
   WHERE own.deleted = 0 AND parent.deleted = 0`

/** What the user can see in the app. Each follows `FROM`, as `own`. */
const VISIBLE: Record<TableName, string> = {
  projects: live('projects'),
  entries: live('entries'),
  checklistItems: underLiveEntry('checklistItems'),
  recordings: underLiveEntry('recordings'),
  focusSessions: live('focusSessions'),
  settings: live('settings'),
}

export const isFiled = (kind: EntryKind) => kind === 'task' || kind === 'note'

/** Tasks and notes go by project, with open tasks first; the journal by date. */
function inReadingOrder(kind: EntryKind): string {
  const wanted = `WHERE own.deleted = 0 AND own.kind = '${kind}'`
  return isFiled(kind)
    ? `entries own LEFT JOIN projects ON projects.id = own.projectId
         AND projects.deleted = 0 AND projects.id <> '${INBOX_ID}' ${wanted}
       ORDER BY projects.sortOrder, projects.id, own.status DESC, own.createdAt`
    : `entries own ${wanted} ORDER BY own.entryDate, own.createdAt`
}

type Visit = (rows: SqlRow[], ids: string[]) => Promise<void>

/** Reads what is visible of a table, a page at a time. */
export async function eachPage(
  database: Database,
  table: TableName,
  visit: Visit
): Promise<void> {
  let last: string | undefined = ''
  while (last !== undefined) {
    const rows: SqlRow[] = await database.query(
      `SELECT own.* FROM ${VISIBLE[table]} AND own.id > ? ORDER BY own.id LIMIT ${PAGE_ROWS}`,
      [last]
    )
    const ids = rows.map(({ id }) => String(id))
    await visit(rows, ids)
    last = ids[PAGE_ROWS - 1]
  }
}

/**
 * Reads one kind of entry in reading order. The ids are listed first, so a
 * sync that moves an entry meanwhile cannot have it skipped or repeated.
 */
export async function eachPageOfKind(
  database: Database,
  kind: EntryKind,
  visit: Visit
): Promise<void> {
  const listed = (
    await database.query<{ id: string }>(
      `SELECT own.id AS id FROM ${inReadingOrder(kind)}`
    )
  ).map(({ id }) => id)
  for (let from = 0; from < listed.length; from += PAGE_ROWS) {
    const ids = listed.slice(from, from + PAGE_ROWS)
    const rows = await database.query(
      `SELECT * FROM entries WHERE id IN (${placeholders(ids)})`,
      ids
    )
    const byId = new Map(rows.map((row) => [row.id, row]))
    await visit(
      ids.map((id) => byId.get(id)).filter((row) => row !== undefined),
      ids
    )
  }
}

export interface ExportSize {
  entries: number
  /** Those whose audio is on this phone. */
  recordings: number
  absentRecordings: number
  /** A generous guess at the zip's size. */
  bytes: number
}

export async function measureExport(database: Database): Promise<ExportSize> {
  async function total(size: string, source: string) {
    const [sums] = await database.query(
      `SELECT count(*) AS count, total(${size} + ${OVERHEAD_BYTES}) AS bytes FROM ${source}`
    )
    return { count: Number(sums?.count), bytes: Number(sums?.bytes) }
  }
  const entries = await total('length(own.body)', VISIBLE.entries)
  const spoken = await total('length(own.transcript)', VISIBLE.recordings)
  const audio = await total(
    'own.sizeBytes',
    `${VISIBLE.recordings} AND own.id IN (SELECT recordingId FROM audioFiles)`
  )
  return {
    entries: entries.count,
    recordings: audio.count,
    absentRecordings: spoken.count - audio.count,
    bytes: entries.bytes + spoken.bytes + audio.bytes,
  }
}
