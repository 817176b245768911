import { useCapture } from '@/features/capture'
import { Paywall } from '@/features/premium'
import type { CaptureTarget, RouteProps } from '@/navigation'

export function PaywallScreen({ route, navigation }: RouteProps<'Paywall'>) {
  const { type } = useCapture()
  const blocked = route.params?.blocked

  function typeInstead(target: CaptureTarget) {
    navigation.goBack()
    // In place of a memo, the entry behind is the place to type.
    if (!target.entryId) type(target)
  }

  return <Paywall onTypeInstead={blocked && (() => typeInstead(blocked))} />
}
