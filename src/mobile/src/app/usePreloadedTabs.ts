import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { useStore } from 'zustand'
import { useCapture } from '@/features/capture'

/** Someone who opened the app to speak has pressed the mic by now. */
const QUIET_MS = 2000
const BETWEEN_MS = 400

/** Builds the other tabs one at a time in a quiet moment, so that each opens at once. */
export function usePreloadedTabs(navigation: BottomTabBarProps['navigation']) {
  const idle = useStore(
    useCapture().machine.state,
    ({ phase }) => phase === 'idle'
  )
  const quiet = useIsFocused() && idle
  const built = useRef(1)

  useEffect(() => {
    if (!quiet) return
    function buildNext() {
      const name = navigation.getState().routeNames[built.current]
      if (!name) return
      built.current += 1
      navigation.preload(name)
      timer = setTimeout(buildNext, BETWEEN_MS)
    }
    let timer = setTimeout(buildNext, QUIET_MS)
    return () => clearTimeout(timer)
  }, [navigation, quiet])
}
