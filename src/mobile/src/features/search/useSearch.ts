import { useNavigationState, useRoute } from '@react-navigation/native'
import { useIsFetching, useQueryClient } from '@tanstack/react-query'
import { searchTerms } from '@voice-do-diary/core/search'
import { useEffect, useState } from 'react'
import { type PagedRows, usePagedQuery } from '@/db/paging'
import { readSummaries } from '@/features/entries'
import type { ListItem } from './list/listItems'
import { TEXT_TABLES } from './passages'
import { readResults, type SearchedKind } from './readResults'

const NOTICEABLE_MS = 400

/** Still true while an entry is open over the tab. */
function useIsCurrentTab(): boolean {
  const { key } = useRoute()
  return useNavigationState(({ routes, index }) => routes[index]?.key === key)
}

function useLongWait(waiting: boolean): boolean {
  const [long, setLong] = useState(false)
  useEffect(() => {
    if (!waiting) return
    const timer = setTimeout(() => setLong(true), NOTICEABLE_MS)
    return () => {
      clearTimeout(timer)
      setLong(false)
    }
  }, [waiting])
  return waiting && long
}

interface Search {
  /** Null with a blank query, and until the first answer. */
  results: PagedRows<ListItem> | null
  /** The first answer is late, as when a new phone has years to index. */
  slow: boolean
}

export function useSearch(query: string, first: SearchedKind): Search {
  const client = useQueryClient()
  const watched = useIsCurrentTab()
  const typed = searchTerms(query).join(' ')

  // One search runs at a time, so quick typing cannot pile them up.
  const [asked, setAsked] = useState(typed)
  const busy = useIsFetching({ queryKey: ['search', first, asked] }) > 0
  if (asked !== typed && (!busy || !typed)) setAsked(typed)

  const found = usePagedQuery({
    key: ['search', first, asked],
    // A search left open on another tab must not run again after every save.
    tables: asked && watched ? TEXT_TABLES : [],
    keepPrevious: true,
    read: async (database, limit) =>
      asked
        ? readResults(database, readSummaries, {
            terms: asked.split(' '),
            first,
            limit,
          })
        : [],
  })

  useEffect(() => {
    if (watched) void client.invalidateQueries({ queryKey: ['search', first] })
  }, [client, first, watched])
  // A kept answer would show for a moment, out of date, if asked for again.
  useEffect(
    () => client.removeQueries({ queryKey: ['search'], type: 'inactive' }),
    [client, asked]
  )

  const results = typed && found.rows?.length ? found : null
  return { results, slow: useLongWait(typed !== '' && !results) }
}
