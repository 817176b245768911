import { EntryDetail } from '@/features/detail'
import type { RouteProps } from '@/navigation'

export function EntryScreen({ route: { params } }: RouteProps<'Entry'>) {
  return <EntryDetail key={params.id} id={params.id} />
}
