import {
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  useQuery,
} from '@tanstack/react-query'
import { requiredContext } from '@/ports'
import type { Database } from './database'

export const [DatabaseContext, useDatabase] =
  requiredContext<Database>('Database')

export interface LiveQuery<T> {
  key: QueryKey
  /** A commit to any of these reads it again. */
  tables: string[]
  read: (database: Database) => Promise<T>
  /** Keeps the last answer on screen while a changed key is read. */
  keepPrevious?: boolean
}

/** A failed read throws to the screen's error boundary. */
export function useLiveQuery<T>({
  key,
  tables,
  read,
  keepPrevious,
}: LiveQuery<T>): T | undefined {
  const database = useDatabase()
  // Each account has its own cache, and callers key whatever `read` uses.
  // eslint-disable-next-line @tanstack/query/exhaustive-deps
  return useQuery({
    queryKey: key,
    queryFn: () => read(database),
    meta: { tables },
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
    throwOnError: true,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  }).data
}

export function keepQueriesLive(
  database: Database,
  client: QueryClient
): () => void {
  return database.subscribe(({ tables }) => {
    const affected = {
      predicate: ({ meta }: { meta?: { tables?: string[] } }) =>
        meta?.tables?.some((table) => tables.has(table)) ?? false,
    }
    // Invalidating alone would let a first read from before the commit stand.
    void client
      .cancelQueries(affected)
      .then(() => client.invalidateQueries(affected))
  })
}
