import type NetInfo from '@react-native-community/netinfo'
import { createStore } from 'zustand'
import type { Observable } from '@/ports'

export function createOnline(
  netInfo: typeof NetInfo,
  foreground: Observable<boolean>
): Observable<boolean> {
  // Left on, this polls a Google address on iOS.
  netInfo.configure({ reachabilityShouldRun: () => false })
  const online = createStore(() => true)
  netInfo.addEventListener(({ isConnected }) =>
    online.setState(isConnected !== false)
  )
  // iOS sends no changes to a suspended app.
  foreground.subscribe((inFront) => void (inFront && netInfo.refresh()))
  return online
}
