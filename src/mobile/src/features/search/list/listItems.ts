import type { EntryKind } from '@voice-do-diary/core/model'
import type { Passage } from '@voice-do-diary/core/search'
import type { Day } from '@voice-do-diary/core/time'
import type { EntrySummary } from '@/features/entries'

export interface ListedEntry {
  entry: EntrySummary
  /** Set where a search found it. */
  match?: { terms: string[]; preview: Passage }
}

/** An entry, or one of the two headings that entries are grouped under. */
export type ListItem =
  | ({ type: 'entry' } & ListedEntry)
  | { type: 'day'; day: Day }
  | { type: 'count'; kind: EntryKind; count: number }

export function keyOf(item: ListItem): string {
  if (item.type === 'entry') return item.entry.id
  return item.type === 'day' ? item.day : item.kind
}

/** Rows of one shape are recycled into each other. */
export function shapeOf(item: ListItem): string {
  if (item.type !== 'entry') return 'heading'
  return item.entry.kind === 'note' ? 'plain' : 'withTile'
}
