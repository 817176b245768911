import { monthAround, recordingsLeft } from '@voice-do-diary/core/allowance'
import { hasPremium } from '@voice-do-diary/core/model'
import { type PropsWithChildren, useEffect, useMemo, useState } from 'react'
import { useNow } from '@/components'
import { accountFlag, useSession, useSignInStore } from '@/features/auth'
import { useFormat } from '@/i18n'
import { requiredContext, useObserved } from '@/ports'
import { createSubscription, type Subscription } from './subscription'

export const [SubscriptionContext, useSubscription] =
  requiredContext<Subscription>('Subscription')

export function SubscriptionProvider({ children }: PropsWithChildren) {
  const session = useSession()
  const { updateUser } = useSignInStore()
  const [subscription] = useState(() =>
    createSubscription(session, {
      updateUser,
      purchaserFlag: accountFlag('purchaser', session.user.getState().id),
    })
  )
  useEffect(() => subscription.watch(), [subscription])
  return (
    <SubscriptionContext value={subscription}>{children}</SubscriptionContext>
  )
}

export function usePlan() {
  const now = useNow()
  const { formatter } = useFormat()
  const dayAndMonth = useMemo(
    () => formatter({ day: 'numeric', month: 'long' }),
    [formatter]
  )
  const user = useObserved(useSession().user)
  const usage = useObserved(useSubscription().usage)
  return {
    premium: hasPremium(user, now),
    premiumUntil: user.premiumExpiresAt,
    left: recordingsLeft(user, usage, now),
    renewsOn: dayAndMonth(monthAround(now).until),
  }
}
