import type { SyncPosition } from '@voice-do-diary/core/api'
import type { Change } from '@voice-do-diary/core/sync'
import { type Selectable, sql, type Transaction } from 'kysely'
import type { LockedAccount, StoredRow } from '../../ports'
import { PREPARED } from './preparing'
import { type Tables, toDate, toTime } from './tables'

export function lockedAccount(
  db: Transaction<Tables>,
  userId: string,
  { textBytes, ...position }: SyncPosition & { textBytes: number }
): LockedAccount {
  const sizes = new Map<string, number>()
  /** Gives how much the row has grown since this work last saw it. */
  function measure({ table, id }: Change, json: string) {
    const before = sizes.get(table + id) ?? 0
    const bytes = Buffer.byteLength(json)
    sizes.set(table + id, bytes)
    return bytes - before
  }

  const toStored = (rows: Selectable<Tables['syncedRows']>[]) =>
    rows.map((row): StoredRow => {
      const change = JSON.parse(row.change) as Change
      measure(change, row.change)
      return {
        change,
        entryId: row.entryId,
        purged: row.purged,
        deletedAt: toTime(row.deletedAt),
        dueAt: toTime(row.dueAt),
      }
    })

  // One probe for each id. Given a plain list, the planner reads the whole
  // account whenever its statistics take that account for a small one.
  async function rowsBy(column: 'id' | 'entryId', ids: string[]) {
    const { rows } = await sql<Selectable<Tables['syncedRows']>>`
      SELECT found.* FROM unnest(${[...new Set(ids)]}::uuid[]) AS wanted, LATERAL (
        SELECT * FROM synced_rows
        WHERE user_id = ${userId} AND ${sql.ref(column)} = wanted OFFSET 0
      ) AS found
    `.execute(db)
    return toStored(rows)
  }

  return {
    position,
    textBytes,
    read: (ids) => rowsBy('id', ids),
    childrenOf: (ids) => rowsBy('entryId', ids),
    due: (now, limit) =>
      db
        .selectFrom('syncedRows')
        .selectAll()
        .where('userId', '=', userId)
        .where('dueAt', '<=', new Date(now))
        .limit(limit)
        .execute()
        .then(toStored),

    async write(rows) {
      let growth = 0
      // JSON holds no raw line break, and joining on one spares escaping an array.
      const changes = rows
        .map(({ change }) => {
          const json = JSON.stringify(change)
          growth += measure(change, json)
          return json
        })
        .join('\n')
      await sql`
        ${PREPARED} WITH counter AS (
          UPDATE users SET sync_counter = sync_counter + ${rows.length},
            text_bytes = text_bytes + ${growth}
          WHERE id = ${userId}
          RETURNING id AS user_id, sync_counter - ${rows.length} AS before
        )
        INSERT INTO synced_rows
          (user_id, seq, id, table_name, entry_id, purged, deleted_at, due_at, change)
        SELECT user_id, before + place, id, table_name, entry_id, purged, deleted_at, due_at, change
        FROM counter, unnest(
          ${rows.map(({ change }) => change.id)}::uuid[],
          ${rows.map(({ change }) => change.table)}::text[],
          ${rows.map(({ entryId }) => entryId)}::uuid[],
          ${rows.map(({ purged }) => purged)}::boolean[],
          ${rows.map(({ deletedAt }) => toDate(deletedAt))}::timestamptz[],
          ${rows.map(({ dueAt }) => toDate(dueAt))}::timestamptz[],
          string_to_array(${changes}, chr(10))
        ) WITH ORDINALITY
          AS given (id, table_name, entry_id, purged, deleted_at, due_at, change, place)
        ON CONFLICT (user_id, id, table_name) DO UPDATE SET
          seq = excluded.seq, entry_id = excluded.entry_id, purged = excluded.purged,
          deleted_at = excluded.deleted_at, due_at = excluded.due_at, change = excluded.change
      `.execute(db.withoutPlugins())
    },

    async bytesBeside(recordingId) {
      const { total } = await db
        .selectFrom('mediaFiles')
        .select(({ fn }) => fn.sum('sizeBytes').as('total'))
        .where('userId', '=', userId)
        .where('recordingId', '!=', recordingId)
        .executeTakeFirstOrThrow()
      return Number(total)
    },
    async attachFile(recordingId, file) {
      await db
        .deleteFrom('fileRemovals')
        .where('name', '=', file.name)
        .execute()
      await db
        .insertInto('mediaFiles')
        .values({ userId, recordingId, ...file })
        .execute()
    },
    async releaseFiles(recordingIds, now) {
      await sql`
        WITH released AS (
          DELETE FROM media_files
          WHERE user_id = ${userId} AND recording_id = ANY(${recordingIds}::uuid[])
          RETURNING name
        )
        INSERT INTO file_removals SELECT name, ${new Date(now)} FROM released
      `.execute(db)
    },

    async erase(now) {
      await db.deleteFrom('users').where('id', '=', userId).execute()
      await db
        .insertInto('fileRemovals')
        .values({ name: userId, dueAt: new Date(now) })
        .execute()
    },
  }
}
