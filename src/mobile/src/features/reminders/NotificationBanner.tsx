import { useTranslation } from 'react-i18next'
import { Banner } from '@/components'
import { useServices } from '@/ports'
import { useNotificationAccess } from './access'
import type { Topic } from './notificationIds'

/** Says so when the phone would withhold or delay a notification. */
export function NotificationBanner({ topic }: { topic: Topic }) {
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
    />
  )
}
