import { Screen } from '@/components'
import { TabHeader } from './TabHeader'

export function MatrixScreen() {
  return <Screen header={<TabHeader tab="Matrix" />} />
}
