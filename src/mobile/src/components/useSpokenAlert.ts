import { NavigationContext } from '@react-navigation/native'
import { use, useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** A message that changes with each key is spoken once the typing pauses. */
const SETTLE_MS = 600

/** A browser speaks `role="alert"` by itself; VoiceOver and TalkBack have to be told. */
export function useSpokenAlert(message?: string | null) {
  const screen = use(NavigationContext)
  useEffect(() => {
    if (!message || Platform.OS === 'web') return
    const timer = setTimeout(() => {
      if (screen && !screen.isFocused()) return
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      })
    }, SETTLE_MS)
    return () => clearTimeout(timer)
  }, [message, screen])
}
