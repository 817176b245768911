import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  Text,
  View,
} from 'react-native'
import { create } from 'zustand'

const useAnnouncement = create(() => ({ message: '', serial: 0 }))

/** Tells a screen reader of something that happened away from its focus. */
export function announce(message: string) {
  AccessibilityInfo.announceForAccessibility(message)
  useAnnouncement.setState(({ serial }) => ({ message, serial: serial + 1 }))
}

/** Browsers ignore `announceForAccessibility` and need a live region. */
export function Announcer() {
  const { message, serial } = useAnnouncement()
  if (Platform.OS !== 'web') return null
  return (
    <View role="log" aria-live="polite" style={styles.unseen}>
      <Text key={serial}>{message}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  unseen: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
  },
})
