import { Screen, StackHeader } from '@/components'

export function TriageScreen() {
  return <Screen header={<StackHeader />} />
}
