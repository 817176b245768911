import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState, KIND_EMBLEMS } from '@/components'
import { useDreamTags } from '@/features/entries'
import { useAfterSave, useSaveCount } from '@/features/review'
import { SearchableList } from '@/features/search'
import { DreamFilters } from './DreamFilters'
import type { DreamFilter, JournalKind } from './journalPages'
import { useJournal } from './useJournal'

/** One list serves both kinds, with each read ahead, so that switching is immediate. */
export function JournalList({
  kind,
  query,
}: {
  kind: JournalKind
  query: string
}) {
  const { t } = useTranslation()
  const tags = useDreamTags()
  const [filter, setFilter] = useState<DreamFilter>({})
  const saves = useSaveCount(kind)
  useAfterSave((saved) => saved === 'dream' && setFilter({}))
  const { lucid, tag } = filter
  // A tag goes with its last dream, and leaves no chip to switch it off by.
  if (tag && !tags.some((known) => known.tag === tag)) setFilter({ lucid })

  const filtered = Boolean(lucid || tag)
  const dreams = useJournal('dream', filtered ? filter : undefined)
  const diary = useJournal('diary')
  const dreaming = kind === 'dream'
  const nothingYet = dreaming ? 'noDreams' : 'noDiary'
  const filterable =
    dreaming && !query.trim() && (filtered || !!dreams.rows?.length)

  return (
    <>
      {filterable && (
        <DreamFilters tags={tags} value={filter} onChange={setFilter} />
      )}
      <SearchableList
        kind={kind}
        query={query}
        list={dreaming ? dreams : diary}
        filter={JSON.stringify([kind, filter, saves])}
        empty={
          dreaming && lucid ? (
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
              {...KIND_EMBLEMS[kind]}
              title={t(`journal.${nothingYet}.title`)}
              hint={t(`journal.${nothingYet}.hint`)}
            />
          )
        }
      />
    </>
  )
}
