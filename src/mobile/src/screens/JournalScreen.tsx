import { Screen } from '@/components'
import { TabHeader } from './TabHeader'

export function JournalScreen() {
  return <Screen header={<TabHeader tab="Journal" />} />
}
