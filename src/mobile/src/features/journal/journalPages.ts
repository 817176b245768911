import { foldText } from '@voice-do-diary/core/text'
import type { EntrySummary } from '@/features/entries'
import type { ListItem } from '@/features/search'
import type { SqlStatement } from '@/ports'

export type JournalKind = 'diary' | 'dream'

export interface DreamFilter {
  lucid?: boolean
  tag?: string
}

/** The clause for `readSummaries`, and its values: the latest day first. */
export function latestEntries(
  kind: JournalKind,
  { lucid, tag }: DreamFilter,
  limit: number
): SqlStatement {
  const live = lucid ? 'deleted = 0 AND lucid = 1' : 'deleted = 0'
  const latest = (table: string) =>
    `ORDER BY ${table}.entryDate DESC, ${table}.createdAt DESC LIMIT ${limit}`
  if (tag === undefined)
    return [`WHERE ${live} AND kind = ? ${latest('entries')}`, [kind]]
  // Sorted again, because the tag index follows a changed date a moment later.
  return [
    `WHERE id IN (
       SELECT id FROM dreamTags CROSS JOIN entries ON id = entryId
       WHERE folded = ? AND ${live} ${latest('dreamTags')}
     ) ${latest('entries')}`,
    [foldText(tag)],
  ]
}

/** Puts each day's heading before its entries, which come sorted by day. */
export function underDays(entries: EntrySummary[]): ListItem[] {
  return entries.flatMap((entry, index): ListItem[] =>
    entry.entryDate === entries[index - 1]?.entryDate
      ? [{ type: 'entry', entry }]
      : [
          { type: 'day', day: entry.entryDate },
          { type: 'entry', entry },
        ]
  )
}
