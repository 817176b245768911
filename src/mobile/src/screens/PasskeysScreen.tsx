import { Screen, StackHeader } from '@/components'

export function PasskeysScreen() {
  return <Screen header={<StackHeader />} />
}
