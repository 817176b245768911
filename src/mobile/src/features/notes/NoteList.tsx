import { useTranslation } from 'react-i18next'
import { EmptyState, KIND_EMBLEMS } from '@/components'
import { usePagedQuery } from '@/db/paging'
import { readSummaries, SUMMARY_TABLES } from '@/features/entries'
import { useSaveCount } from '@/features/review'
import { type ListItem, SearchableList } from '@/features/search'
import { newestNotes } from './newestNotes'

export function NoteList({ query }: { query: string }) {
  const { t } = useTranslation()
  const notes = usePagedQuery<ListItem>({
    key: ['notes'],
    tables: SUMMARY_TABLES,
    async read(database, limit) {
      const entries = await readSummaries(database, newestNotes(limit))
      return entries.map((entry) => ({ type: 'entry', entry }))
    },
  })
  return (
    <SearchableList
      kind="note"
      query={query}
      list={notes}
      filter={String(useSaveCount('note'))}
      empty={
        <EmptyState
          {...KIND_EMBLEMS.note}
          title={t('notes.empty.title')}
          hint={t('notes.empty.hint')}
        />
      }
    />
  )
}
