import { useNavigation } from '@react-navigation/native'
import {
  placementIn,
  type Quadrant,
  quadrantOf,
} from '@voice-do-diary/core/matrix'
import type { Entry } from '@voice-do-diary/core/model'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useUndoable } from '@/components'
import { useDatabase } from '@/db'
import { changeEntry, useEntryActions } from '@/features/entries'
import { useServices } from '@/ports'

/** What a row or a card can do. Each change offers Undo and tells if it was saved. */
export function useTaskActions() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const database = useDatabase()
  const { haptics } = useServices()
  const undoable = useUndoable()
  const { setDone, remove } = useEntryActions()
  return useMemo(() => {
    function place(task: Entry, patch: Partial<Entry>) {
      const to = quadrantOf({ ...task, ...patch })
      const outcome = to === quadrantOf(task) ? 'kept' : 'moved'
      haptics.play('medium')
      return undoable(
        t(`matrix.${outcome}`, { quadrant: t(`common.quadrants.${to}`) }),
        () => changeEntry(database, task.id, patch)
      )
    }
    return {
      remove,
      open: ({ id }: Entry) => navigation.navigate('Entry', { id }),
      toggleDone: ({ id, status }: Entry) => setDone(id, status === 'open'),
      move: (task: Entry, to: Quadrant) => place(task, placementIn(to)),
      markUrgent: (task: Entry) => place(task, { urgent: true, placed: true }),
    }
  }, [database, haptics, navigation, remove, setDone, t, undoable])
}

export type TaskActions = ReturnType<typeof useTaskActions>
