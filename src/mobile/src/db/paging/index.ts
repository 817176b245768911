import { hashKey } from '@tanstack/react-query'
import { useCallback, useState } from 'react'
import type { Database } from '../database'
import { type LiveQuery, useLiveQuery } from '../liveQuery'

const FIRST_PAGE = 30

export interface PagedQuery<Row> extends Omit<LiveQuery<Row[]>, 'read'> {
  /** The first `limit` rows of the list. Fewer means that it ends there. */
  read: (database: Database, limit: number) => Promise<Row[]>
}

export interface PagedRows<Row> {
  /** Undefined until the first page has been read. */
  rows: Row[] | undefined
  hasMore: boolean
  /** For `onEndReached`. Does nothing at the end, or while a page is read. */
  loadMore: () => void
}

/**
 * A live list that grows as it is scrolled. It is always read from its start,
 * so a commit can neither repeat a row nor drop one between two pages.
 */
export function usePagedQuery<Row>({
  key,
  tables,
  read,
  keepPrevious,
}: PagedQuery<Row>): PagedRows<Row> {
  const list = hashKey(key)
  const [wanted, setWanted] = useState({ list, limit: FIRST_PAGE })
  const limit = wanted.list === list ? wanted.limit : FIRST_PAGE
  if (wanted.list !== list) setWanted({ list, limit })

  const page = useLiveQuery({
    key: [...key, limit],
    tables,
    keepPrevious: true,
    read: async (database) => ({ list, rows: await read(database, limit) }),
  })

  const sameList = page?.list === list
  const hasMore = sameList && page.rows.length >= limit
  // Doubling keeps the cost of a long scroll in proportion to its length.
  const loadMore = useCallback(() => {
    if (hasMore) setWanted({ list, limit: limit * 2 })
  }, [hasMore, list, limit])

  const rows = sameList || keepPrevious ? page?.rows : undefined
  return { rows, hasMore, loadMore }
}
