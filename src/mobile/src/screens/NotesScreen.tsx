import { Screen } from '@/components'
import { TabHeader } from './TabHeader'

export function NotesScreen() {
  return <Screen header={<TabHeader tab="Notes" />} />
}
