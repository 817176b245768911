import type { Recording } from '@voice-do-diary/core/model'
import { useLiveQuery } from '@/db'

/** The oldest first. */
export function useRecordings(entryId: string): Recording[] | undefined {
  return useLiveQuery({
    key: ['recordingsOf', entryId],
    tables: ['recordings'],
    read: (database) =>
      database.select(
        'recordings',
        'WHERE entryId = ? AND deleted = 0 ORDER BY createdAt, id',
        [entryId]
      ),
  })
}
