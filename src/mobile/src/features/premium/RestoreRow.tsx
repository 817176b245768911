import { useTranslation } from 'react-i18next'
import { CardRow, showToast } from '@/components'
import { useServices } from '@/ports'
import { useSubscription } from './SubscriptionProvider'
import { usePurchase } from './usePurchase'

export function RestoreRow() {
  const { t } = useTranslation()
  const { billing } = useServices()
  const restore = usePurchase(useSubscription().restore)
  return (
    <CardRow
      icon="rotate-ccw"
      label={t('premium.restorePurchases')}
      value={restore.isPending ? t('premium.checking') : undefined}
      disabled={restore.isPending}
      onPress={() =>
        billing ? restore.mutate() : showToast(t('premium.noStore'))
      }
    />
  )
}
