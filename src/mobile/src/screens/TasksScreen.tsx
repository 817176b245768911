import { Screen } from '@/components'
import { TabHeader } from './TabHeader'

export function TasksScreen() {
  return <Screen header={<TabHeader tab="Tasks" />} />
}
