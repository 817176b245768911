import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { BackHandler, Platform } from 'react-native'
import { useAfterSave } from '@/features/review'
import { inJournal } from './useJournalKind'

/** The query of a search field that is put away (null) until it is asked for. */
export function useFoldingSearch() {
  const [query, setQuery] = useState<string | null>(null)
  const open = query !== null
  useAfterSave((kind) => inJournal(kind) && setQuery(null))
  useFocusEffect(
    useCallback(() => {
      if (!open || Platform.OS !== 'android') return
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        setQuery(null)
        return true
      })
      return () => back.remove()
    }, [open])
  )
  return [query, setQuery] as const
}
