import { TABLE_NAMES } from '@voice-do-diary/core/model'
import { useId } from 'react'
import { useStore } from 'zustand'
import { useLiveQuery } from '@/db'
import { unfinishedDrafts, useDrafts } from '@/features/drafts'
import { countUnsynced } from '@/features/sync'
import { countUnbackedRecordings } from './leave'

/** Counts what exists on this phone and nowhere else. */
export function useOnlyHere() {
  const drafts = useStore(
    useDrafts().state,
    (kept) => unfinishedDrafts(kept).length
  )
  const saved = useLiveQuery({
    // A key of its own, so that an earlier "nothing" never shows while counting.
    key: ['onlyHere', useId()],
    tables: [...TABLE_NAMES, 'audioFiles', 'syncState'],
    read: async (database) => ({
      changes: await countUnsynced(database),
      recordings: await countUnbackedRecordings(database),
    }),
  })
  return saved && { ...saved, drafts }
}
