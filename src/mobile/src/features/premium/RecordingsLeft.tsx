import { useTranslation } from 'react-i18next'
import { Text } from '@/components'
import { usePlan } from './SubscriptionProvider'

const SHOWN_FROM = 5

export function RecordingsLeft() {
  const { t } = useTranslation()
  const { left, renewsOn } = usePlan()
  if (left > SHOWN_FROM) return null
  return (
    <Text variant="tab" color="amber" centered>
      {t('premium.left', { count: left, renewsOn })}
    </Text>
  )
}
