import { useTranslation } from 'react-i18next'
import { EmptyState, KIND_EMBLEMS } from '@/components'
import { useSaveCount } from '@/features/review'
import { SearchableList } from '@/features/search'
import { useJournal } from './useJournal'

export function DiaryList({ query }: { query: string }) {
  const { t } = useTranslation()
  return (
    <SearchableList
      kind="diary"
      query={query}
      list={useJournal('diary')}
      filter={String(useSaveCount('diary'))}
      empty={
        <EmptyState
          {...KIND_EMBLEMS.diary}
          title={t('journal.noDiary.title')}
          hint={t('journal.noDiary.hint')}
        />
      }
    />
  )
}
