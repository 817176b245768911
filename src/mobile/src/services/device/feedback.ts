import type * as Screen from '@sayem314/react-native-keep-awake'
import type HapticFeedback from 'react-native-haptic-feedback'
import type { Haptics, KeepAwake } from '@/ports'

const PATTERNS = {
  light: 'impactLight',
  medium: 'impactMedium',
  heavy: 'impactHeavy',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const

export const createHaptics = (library: typeof HapticFeedback): Haptics => ({
  play: (cue) => library.trigger(PATTERNS[cue]),
})

/** The library is one switch, which a recording and the focus timer share. */
export function createKeepAwake(screen: typeof Screen): KeepAwake {
  const holders = new Set<symbol>()
  return {
    hold() {
      const holder = Symbol()
      holders.add(holder)
      screen.activateKeepAwake()
      return () => {
        holders.delete(holder)
        if (holders.size === 0) screen.deactivateKeepAwake()
      }
    },
  }
}
