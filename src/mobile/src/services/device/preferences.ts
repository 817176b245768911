import type { Dimensions } from 'react-native'
import type * as Localize from 'react-native-localize'
import { createStore } from 'zustand'
import type { Locale, Observable } from '@/ports'

export const createLocale = (localize: typeof Localize): Locale => ({
  tag: localize.getLocales()[0]?.languageTag ?? 'en',
  uses24HourClock: localize.uses24HourClock(),
  timeZone: () => localize.getTimeZone(),
})

export function createTextScale(dimensions: Dimensions): Observable<number> {
  const scale = createStore(() => dimensions.get('window').fontScale)
  dimensions.addEventListener('change', ({ window }) =>
    scale.setState(window.fontScale)
  )
  return scale
}
