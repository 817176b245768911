// A phone moves focus between screens and sheets itself. A browser drops it.
import { useNavigation } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'
import { type FocusEvent, Platform, type View } from 'react-native'

const MANAGED = Platform.OS === 'web'

type Control = FocusEvent['target'] | null

let lastFocused: Control = null

/** Starts at the top of a new screen, and returns to where it was on coming back. */
export function useScreenFocus(isTab: boolean) {
  const navigation = useNavigation()
  const top = useRef<View>(null)
  const last = useRef<Control>(null)

  useEffect(() => {
    if (!MANAGED) return
    // Between tabs it stays on the tab bar.
    const stacked = isTab ? navigation.getParent() : navigation
    if (!isTab && !last.current) top.current?.focus()
    let leftAt: Control | undefined
    const listeners = [
      stacked?.addListener('blur', () => (leftAt = last.current)),
      stacked?.addListener('focus', () => {
        if (leftAt === undefined || !navigation.isFocused()) return
        // The top keeps it if that control has gone meanwhile.
        top.current?.focus()
        leftAt?.focus()
      }),
    ]
    return () => listeners.forEach((stop) => stop?.())
  }, [navigation, isTab])

  function onFocus({ target }: FocusEvent) {
    last.current = target
    remember(target)
  }
  return [top, MANAGED ? onFocus : undefined] as const
}

function remember(control: Control) {
  lastFocused = control
}

/** Hands focus back to the control that opened a sheet. */
export function useReturnFocus() {
  const [opener] = useState(lastFocused)
  useEffect(() => () => opener?.focus(), [opener])
}
