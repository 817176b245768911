import { type TurboModule, TurboModuleRegistry } from 'react-native'

export interface Spec extends TurboModule {
  /** Makes `Date` read the phone's time zone afresh, before it returns. */
  reset(): void
}

export default TurboModuleRegistry.get<Spec>('TimeZoneCacheCxx')
