import { usePagedQuery } from '@/db/paging'
import { readSummaries, SUMMARY_TABLES } from '@/features/entries'
import {
  type DreamFilter,
  type JournalKind,
  latestEntries,
  underDays,
} from './journalPages'

export function useJournal(kind: JournalKind, filter?: DreamFilter) {
  return usePagedQuery({
    key: ['journal', kind, filter],
    tables: filter?.tag ? [...SUMMARY_TABLES, 'dreamTags'] : SUMMARY_TABLES,
    keepPrevious: filter !== undefined,
    read: (database, limit) =>
      readSummaries(database, ...latestEntries(kind, filter ?? {}, limit)).then(
        underDays
      ),
  })
}
