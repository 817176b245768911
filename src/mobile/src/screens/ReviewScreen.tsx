import { Review } from '@/features/review'
import type { RouteProps } from '@/navigation'

export function ReviewScreen({ route: { params } }: RouteProps<'Review'>) {
  return <Review key={params.draftId} draftId={params.draftId} />
}
