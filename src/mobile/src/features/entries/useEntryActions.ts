import type { Entry } from '@voice-do-diary/core/model'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useUndoable } from '@/components'
import { useDatabase } from '@/db'
import { useServices } from '@/ports'
import { changeEntry, completion } from './entryChanges'

/** Ticking and deleting, each with its toast and Undo. */
export function useEntryActions() {
  const { t } = useTranslation()
  const database = useDatabase()
  const { haptics } = useServices()
  const undoable = useUndoable()
  return useMemo(
    () => ({
      setDone(id: string, done: boolean) {
        haptics.play(done ? 'success' : 'light')
        return undoable(
          t(done ? 'entries.completed' : 'entries.reopened'),
          () => changeEntry(database, id, completion(done))
        )
      },
      remove: ({ id, kind }: Pick<Entry, 'id' | 'kind'>) =>
        undoable(t(`entries.deleted.${kind}`), () =>
          changeEntry(database, id, { deleted: true })
        ),
    }),
    [database, haptics, t, undoable]
  )
}
