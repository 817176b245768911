import { type Database, useLiveQuery } from '@/db'

export interface TagCount {
  tag: string
  count: number
}

async function readDreamTags(database: Database): Promise<TagCount[]> {
  const sets = await database.query<{ tags: string; count: number }>(
    "SELECT tags, count(*) AS count FROM entries WHERE deleted = 0 AND kind = 'dream' GROUP BY tags"
  )
  const counts = new Map<string, number>()
  for (const { tags, count } of sets) {
    for (const tag of JSON.parse(tags) as string[])
      counts.set(tag, count + (counts.get(tag) ?? 0))
  }
  return Array.from(counts, ([tag, count]) => ({ tag, count })).sort(
    (a, b) => b.count - a.count
  )
}

/** The most used first. */
export function useDreamTags(): TagCount[] {
  return (
    useLiveQuery({
      key: ['dreamTags'],
      tables: ['entries'],
      read: readDreamTags,
    }) ?? []
  )
}
