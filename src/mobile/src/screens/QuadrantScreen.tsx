import { Screen, StackHeader } from '@/components'

export function QuadrantScreen() {
  return <Screen header={<StackHeader />} />
}
