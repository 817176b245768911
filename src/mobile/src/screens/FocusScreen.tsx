import { Focus } from '@/features/focus'
import type { RouteProps } from '@/navigation'

export function FocusScreen({ route }: RouteProps<'Focus'>) {
  return <Focus taskId={route.params?.taskId} />
}
