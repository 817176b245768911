import { type PushReply, SYNC_BATCH } from '@voice-do-diary/core/api'
import { TABLE_NAMES, type TableName } from '@voice-do-diary/core/model'
import { CHILD_TABLES } from '@voice-do-diary/core/sync'
import { type Database, decodeStamped, placeholders } from '@/db'
import type { SqlRow } from '@/ports'
import { CLEAN, dirtyIs, REJECTED, SYNC_STATE, WAITING } from './syncState'

export interface Outgoing {
  table: TableName
  stored: SqlRow
}

const ROWS_A_TABLE = 250
const ENVELOPE_BYTES = 64

const isChild = (table: TableName) => CHILD_TABLES.some((it) => it === table)

/** At least the row's size as UTF-8 JSON. */
function bytesOf({ stored }: Outgoing): number {
  const json = JSON.stringify(stored)
  return json.length + 2 * json.replace(/[ -~]+/g, '').length + ENVELOPE_BYTES
}

async function waitingIn(database: Database, table: TableName) {
  const rows = await database.query(
    `SELECT * FROM ${table} WHERE ${dirtyIs(WAITING)} LIMIT ${ROWS_A_TABLE}`
  )
  return rows.map((stored): Outgoing => ({ table, stored }))
}

/** Groups of rows that travel together: an entry goes with its dirty children. */
async function waitingGroups(database: Database): Promise<Outgoing[][]> {
  const entries = await waitingIn(database, 'entries')
  const families = new Map(
    entries.map((entry) => [String(entry.stored.id), [entry]])
  )
  const entryIds = [...families.keys()]
  const singles: Outgoing[] = []
  for (const table of TABLE_NAMES) {
    if (table === 'entries') continue
    if (!isChild(table) || entries.length === 0) {
      singles.push(...(await waitingIn(database, table)))
      continue
    }
    const children = await database.query(
      `SELECT * FROM ${table} WHERE entryId IN (${placeholders(entryIds)}) AND dirty != ${CLEAN}`,
      entryIds
    )
    for (const stored of children)
      families.get(String(stored.entryId))?.push({ table, stored })
  }
  return [...singles.map((single) => [single]), ...families.values()]
}

/** Only a group too large for any batch is split, and its entry goes first. */
export async function nextBatch(
  database: Database,
  holdBack: (stored: SqlRow) => boolean
) {
  // Read between writes, so that no edit is sent by halves.
  const groups = await database.write(() => waitingGroups(database))
  const batch: Outgoing[] = []
  let bytes = 0
  for (const group of groups) {
    if (group.some(({ stored }) => holdBack(stored))) continue
    const wholeGroups = batch.length
    for (const outgoing of group) {
      if (batch.length >= SYNC_BATCH.rows || bytes >= SYNC_BATCH.bytes)
        return { batch: batch.slice(0, wholeGroups || undefined), more: true }
      batch.push(outgoing)
      bytes += bytesOf(outgoing)
    }
  }
  return { batch, more: groups.length >= ROWS_A_TABLE }
}

export function asChange({ table, stored }: Outgoing) {
  const { row, stamps } = decodeStamped(table, stored)
  return { table, row: { ...row, remoteKey: undefined }, stamps }
}

/** A row that was edited since it was sent has other stamps, and stays waiting. */
export function acknowledge(
  database: Database,
  batch: Outgoing[],
  { epoch, rejected }: PushReply
): Promise<void> {
  const refused = new Set(rejected.map(({ index }) => index))
  return database.write(({ run }) => {
    for (const [index, { table, stored }] of batch.entries()) {
      run(
        SYNC_STATE,
        `UPDATE ${table} SET dirty = ? WHERE id = ? AND stamps = ?`,
        [
          refused.has(index) ? REJECTED : CLEAN,
          String(stored.id),
          String(stored.stamps),
        ]
      )
    }
    run(SYNC_STATE, 'UPDATE syncState SET epoch = ?, caughtUp = 0', [epoch])
  })
}

export function requeueRejected(database: Database): Promise<void> {
  return database.write(({ run }) => {
    for (const table of TABLE_NAMES)
      run(
        SYNC_STATE,
        `UPDATE ${table} SET dirty = ${WAITING} WHERE ${dirtyIs(REJECTED)}`
      )
  })
}

const unsyncedRows = TABLE_NAMES.map(
  (table) =>
    `SELECT ${isChild(table) ? 'entryId' : 'id'} AS id, dirty FROM ${table} WHERE dirty > 0`
).join(' UNION ALL ')

/** An entry counts once, together with its checklist and recordings. */
export async function readBacklog(database: Database) {
  const [backlog] = await database.query<{
    total: number
    rejected: string | null
  }>(
    `SELECT count(*) AS total,
       group_concat(CASE WHEN worst = ${REJECTED} THEN id END) AS rejected
     FROM (SELECT id, max(dirty) AS worst FROM (${unsyncedRows}) GROUP BY id)`
  )
  const rejectedIds = backlog?.rejected?.split(',') ?? []
  return { waiting: (backlog?.total ?? 0) - rejectedIds.length, rejectedIds }
}

/** How many entries, projects and the like exist as they are only on this phone. */
export async function countUnsynced(database: Database): Promise<number> {
  const { waiting, rejectedIds } = await readBacklog(database)
  return waiting + rejectedIds.length
}
