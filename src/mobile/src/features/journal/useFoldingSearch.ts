import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { BackHandler, Platform } from 'react-native'

/** The query of a search field that is put away (null) until it is asked for. */
export function useFoldingSearch() {
  const [query, setQuery] = useState<string | null>(null)
  const open = query !== null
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
