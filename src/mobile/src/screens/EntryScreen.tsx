import { Screen, StackHeader } from '@/components'

export function EntryScreen() {
  return <Screen header={<StackHeader />} />
}
