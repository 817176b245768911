import type { Passage } from '@voice-do-diary/core/search'
import { type Database, placeholders } from '@/db'

export const TEXT_TABLES = ['entries', 'checklistItems', 'recordings']

// Each id is bound three times, and a statement takes 999 values.
const IDS_A_QUERY = 300

/** Each entry's body, then its checklist items, then its transcripts. */
export async function readPassages(
  database: Database,
  entryIds: string[]
): Promise<Map<string, Passage[]>> {
  const passages = new Map<string, Passage[]>(entryIds.map((id) => [id, []]))
  for (let from = 0; from < entryIds.length; from += IDS_A_QUERY) {
    const ids = entryIds.slice(from, from + IDS_A_QUERY)
    const wanted = `IN (${placeholders(ids)}) AND NOT deleted`
    const rows = await database.query<Passage & { id: string }>(
      `SELECT id, 'body' AS source, body AS text FROM entries WHERE id ${wanted}
       UNION ALL
       SELECT entryId, 'item', text FROM checklistItems WHERE entryId ${wanted}
       UNION ALL
       SELECT entryId, 'transcript', transcript FROM recordings WHERE entryId ${wanted}`,
      [...ids, ...ids, ...ids]
    )
    for (const { id, ...passage } of rows) passages.get(id)?.push(passage)
  }
  return passages
}
