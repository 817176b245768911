import { Screen, StackHeader } from '@/components'

export function FocusScreen() {
  return <Screen header={<StackHeader />} />
}
