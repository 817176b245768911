import type { Dimensions } from 'react-native'
import type * as Localize from 'react-native-localize'
import { createStore } from 'zustand'
import type { Locale, Observable } from '@/ports'
import type { Spec as TimeZoneCache } from '../../../specs/NativeTimeZoneCache'

/** `Date` catches up with the phone's zone whenever that is read, and on returning to the app. */
export function createLocale(
  localize: typeof Localize,
  cache: TimeZoneCache | null,
  foreground: Observable<boolean>
): Locale {
  foreground.subscribe(() => cache?.reset())
  return {
    tag: localize.getLocales()[0]?.languageTag ?? 'en',
    uses24HourClock: localize.uses24HourClock(),
    timeZone() {
      cache?.reset()
      return localize.getTimeZone()
    },
  }
}

export function createTextScale(dimensions: Dimensions): Observable<number> {
  const scale = createStore(() => dimensions.get('window').fontScale)
  dimensions.addEventListener('change', ({ window }) =>
    scale.setState(window.fontScale)
  )
  return scale
}
