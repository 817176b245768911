import { useLayoutEffect, useState } from 'react'
import { Keyboard, Platform } from 'react-native'

const CHANGES = ['keyboardDidShow', 'keyboardDidHide'] as const

/**
 * The height of a keyboard that the previous screen left open, until it next
 * changes. Android sends no event for it, so `KeyboardAvoidingView` misses it.
 */
export function useInheritedKeyboard(): number {
  const [height, setHeight] = useState(() =>
    Platform.OS === 'android' ? (Keyboard.metrics()?.height ?? 0) : 0
  )
  useLayoutEffect(() => {
    const subscriptions = CHANGES.map((change) =>
      Keyboard.addListener(change, () => setHeight(0))
    )
    return () => subscriptions.forEach((one) => one.remove())
  }, [])
  return height
}
