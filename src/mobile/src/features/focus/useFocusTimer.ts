import { useIsFocused } from '@react-navigation/native'
import {
  type FocusTimer,
  type StoredFocus,
  timerAt,
} from '@voice-do-diary/core/focus'
import { MINUTE, SECOND } from '@voice-do-diary/core/time'
import { useMemo } from 'react'
import { useLiveQuery } from '@/db'
import { formatClock } from '@/i18n'
import { type Observable, useObserved, useServices } from '@/ports'
import { FOCUS_TABLES, readFocus } from './storedFocus'

/** Whether this screen is the one that the user can see. */
export function useIsInFront(): boolean {
  const focused = useIsFocused()
  return useObserved(useServices().foreground) && focused
}

function observeTimer(
  stored: StoredFocus | undefined,
  ticking: boolean
): Observable<FocusTimer | undefined> {
  let timer = stored && timerAt(stored, Date.now())
  return {
    getState: () => timer,
    subscribe(listener) {
      let timeout: ReturnType<typeof setTimeout> | undefined
      function tick() {
        if (!stored || !ticking) return
        const now = Date.now()
        timer = timerAt(stored, now)
        // On the phase's own seconds, so that no digit lingers or is missed.
        // At rest, only the day can change.
        const wait =
          timer.status === 'running'
            ? timer.leftMs % SECOND || SECOND
            : MINUTE - (now % MINUTE)
        timeout = setTimeout(tick, wait)
        listener(timer)
      }
      tick()
      return () => clearTimeout(timeout)
    },
  }
}

/** Renders again whenever the digits change, while they can be seen. */
export function useFocusTimer(): FocusTimer | undefined {
  const inFront = useIsInFront()
  const stored = useLiveQuery({
    key: ['focus'],
    tables: FOCUS_TABLES,
    read: readFocus,
  })
  return useObserved(
    useMemo(() => observeTimer(stored, inFront), [stored, inFront])
  )
}

/** Rounded up, so that 0:00 never shows while time remains. */
export function digitsOf({ leftMs }: FocusTimer): string {
  return formatClock(Math.ceil(leftMs / SECOND))
}
