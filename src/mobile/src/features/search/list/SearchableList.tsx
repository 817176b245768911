import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { announce, EmptyState } from '@/components'
import type { PagedRows } from '@/db/paging'
import { useProjects } from '@/features/projects'
import type { SearchedKind } from '../readResults'
import { useSearch } from '../useSearch'
import { EntryList } from './EntryList'
import type { ListItem } from './listItems'

interface Props {
  kind: SearchedKind
  query: string
  /** What shows while the query is blank. */
  list: PagedRows<ListItem>
  /** Names what `list` is narrowed to. A change scrolls back to the top. */
  filter?: string
  empty: ReactElement
}

/** A tab's entries, which give way to what a search finds among all kinds. */
export function SearchableList({
  kind,
  query,
  list,
  filter = '',
  empty,
}: Props) {
  const { t } = useTranslation()
  const projects = useProjects()
  const { results, slow } = useSearch(query, kind)
  const { rows, loadMore } = results ?? list

  const counts = results?.rows
    ?.filter((item) => item.type === 'count')
    .map((item) => t(`search.found.${item.kind}`, { count: item.count }))
    .join(', ')
  useEffect(() => {
    if (counts) announce(counts)
  }, [counts])

  if (slow) {
    return (
      <EmptyState
        icon="hourglass"
        tone="slate"
        title={t('search.slow.title')}
        hint={t('search.slow.hint')}
      />
    )
  }
  if (!rows) return null
  if (rows.length === 0) return empty
  if (!rows.some(({ type }) => type === 'entry')) {
    return (
      <EmptyState
        icon="search"
        tone="slate"
        title={t('search.nothing.title')}
        hint={t('search.nothing.hint')}
      />
    )
  }
  return (
    <EntryList
      items={rows}
      projects={projects}
      subject={`${filter}/${query}`}
      onEndReached={loadMore}
    />
  )
}
