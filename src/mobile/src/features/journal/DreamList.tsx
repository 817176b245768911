import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState, KIND_EMBLEMS } from '@/components'
import { useDreamTags } from '@/features/entries'
import { useAfterSave, useSaveCount } from '@/features/review'
import { SearchableList } from '@/features/search'
import { DreamFilters } from './DreamFilters'
import type { DreamFilter } from './journalPages'
import { useJournal } from './useJournal'

export function DreamList({ query }: { query: string }) {
  const { t } = useTranslation()
  const tags = useDreamTags()
  const [filter, setFilter] = useState<DreamFilter>({})
  const saves = useSaveCount('dream')
  useAfterSave((kind) => kind === 'dream' && setFilter({}))
  const { lucid, tag } = filter
  // A tag goes with its last dream, and leaves no chip to switch it off by.
  if (tag && !tags.some((known) => known.tag === tag)) setFilter({ lucid })

  const filtered = Boolean(lucid || tag)
  const dreams = useJournal('dream', filtered ? filter : undefined)
  const filterable = !query.trim() && (filtered || !!dreams.rows?.length)

  return (
    <>
      {filterable && (
        <DreamFilters tags={tags} value={filter} onChange={setFilter} />
      )}
      <SearchableList
        kind="dream"
        query={query}
        list={dreams}
        filter={JSON.stringify([filter, saves])}
        empty={
          lucid ? (
            <EmptyState
              icon="sparkles"
              tone="violet"
              title={
                tag
                  ? t('journal.noLucid.tagged', { tag })
                  : t('journal.noLucid.title')
              }
              hint={t('journal.noLucid.hint')}
              action={{
                label: t('journal.noLucid.showAll'),
                onPress: () => setFilter({}),
              }}
            />
          ) : (
            <EmptyState
              {...KIND_EMBLEMS.dream}
              title={t('journal.noDreams.title')}
              hint={t('journal.noDreams.hint')}
            />
          )
        }
      />
    </>
  )
}
