import type { EntryKind } from '@voice-do-diary/core/model'
import { previewOf } from '@voice-do-diary/core/search'
import type { Database } from '@/db'
import type { readSummaries } from '@/features/entries'
import type { ListItem } from './list/listItems'
import { readPassages } from './passages'
import { finishIndexing } from './searchIndex'

/** By the kind of the list that is searched. */
const SECTIONS = {
  note: ['note', 'task', 'diary', 'dream'],
  diary: ['diary', 'dream', 'note', 'task'],
  dream: ['dream', 'diary', 'note', 'task'],
} satisfies Record<string, EntryKind[]>

export type SearchedKind = keyof typeof SECTIONS

interface Search {
  /** At least one. */
  terms: string[]
  first: SearchedKind
  limit: number
}

/**
 * The newest matches of each kind, under their count. The first kind's count
 * is there even when it is none.
 */
export async function readResults(
  database: Database,
  summaries: typeof readSummaries,
  { terms, first, limit }: Search
): Promise<ListItem[]> {
  await finishIndexing(database)
  // Unlike LIKE, instr has no wildcards to escape.
  const matching = `WHERE searchWords.kind = ?${' AND instr(words, ?)'.repeat(terms.length)}`

  async function countAll(kind: EntryKind) {
    const [all] = await database.query(
      `SELECT count(*) AS count FROM searchWords ${matching}`,
      [kind, ...terms]
    )
    return Number(all?.count)
  }

  const items: ListItem[] = []
  let room = limit
  for (const kind of SECTIONS[first]) {
    const entries = await summaries(
      database,
      `JOIN searchWords ON searchWords.entryId = entries.id ${matching}
       ORDER BY searchWords.entryDate DESC, searchWords.createdAt DESC
       LIMIT ${room}`,
      [kind, ...terms]
    )
    room -= entries.length
    const [count, passages] = await Promise.all([
      room > 0 ? entries.length : countAll(kind),
      readPassages(
        database,
        entries.map(({ id }) => id)
      ),
    ])
    if (count > 0 || kind === first) items.push({ type: 'count', kind, count })
    for (const entry of entries) {
      const preview = previewOf(
        entry.title,
        passages.get(entry.id) ?? [],
        terms
      )
      items.push({ type: 'entry', entry, match: { terms, preview } })
    }
    if (room === 0) break
  }
  return items
}
