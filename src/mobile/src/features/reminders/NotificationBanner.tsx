import { useTranslation } from 'react-i18next'
import { type Action, Banner } from '@/components'
import { useServices } from '@/ports'
import { useNotificationAccess } from './access'
import type { Topic } from './notificationIds'

interface Props {
  topic: Topic
  dismiss?: Action
}

/** Says so when the phone would withhold or delay a notification. */
export function NotificationBanner({ topic, dismiss }: Props) {
  const { t } = useTranslation()
  const { permissions } = useServices()
  const { permission, punctual } = useNotificationAccess()
  const denied = permission === 'denied'
  const late = permission === 'granted' && !punctual
  if (!denied && !late) return null
  return (
    <Banner
      icon={denied ? 'bell-off' : 'alarm-clock'}
      message={t(`reminders.${denied ? 'denied' : 'late'}.${topic}`)}
      action={{
        label: t('common.openSettings'),
        onPress: () =>
          void permissions.openSettings(denied ? 'notifications' : 'alarms'),
      }}
      dismiss={dismiss}
    />
  )
}
