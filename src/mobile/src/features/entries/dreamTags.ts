import { type Database, useLiveQuery } from '@/db'

export interface TagCount {
  tag: string
  count: number
}

const NONE: TagCount[] = []

/** The search index keeps these counts, so no dream has to be read. */
export function readDreamTags(database: Database): Promise<TagCount[]> {
  return database.query<TagCount>(
    'SELECT tag, count FROM dreamTagCounts ORDER BY count DESC, folded'
  )
}

/** The most used first. */
export function useDreamTags(): TagCount[] {
  return (
    useLiveQuery({
      key: ['dreamTags'],
      tables: ['dreamTags'],
      read: readDreamTags,
    }) ?? NONE
  )
}
