import { Screen, StackHeader } from '@/components'

export function ProjectsScreen() {
  return <Screen header={<StackHeader />} />
}
