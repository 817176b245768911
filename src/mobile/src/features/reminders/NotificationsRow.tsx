import { useTranslation } from 'react-i18next'
import { CardRow } from '@/components'
import { useServices } from '@/ports'
import { checkAccess, useNotificationAccess } from './access'

/** Shows the permission. A tap asks for it, or opens the phone's settings. */
export function NotificationsRow() {
  const { t } = useTranslation()
  const { notifier, permissions, log } = useServices()
  const { permission, punctual } = useNotificationAccess()
  const status = permission === 'granted' && !punctual ? 'late' : permission
  const change = (): Promise<unknown> =>
    status === 'undetermined'
      ? checkAccess(notifier, { prompt: true })
      : permissions.openSettings(status === 'late' ? 'alarms' : 'notifications')
  return (
    <CardRow
      icon={status === 'denied' ? 'bell-off' : 'bell'}
      label={t('reminders.notifications')}
      value={t(`reminders.status.${status}`)}
      onPress={() =>
        change().catch((error: unknown) =>
          log.failure('change notification permission', error)
        )
      }
    />
  )
}
