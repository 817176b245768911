import type { PlatformOSType } from 'react-native'
import type * as NotifyKit from 'react-native-notify-kit'
import type { Log, Notifier } from '@/ports'
import { lightColors } from '@/theme/colors'
import { hearNotificationTaps } from './notificationTaps'

export type NotificationAccess = Pick<
  Notifier,
  'permission' | 'requestPermission' | 'isPunctual'
>

/** A drawable in the Android project. */
export const NOTIFICATION_ICON = 'ic_notification'
const CHANNEL_ID = 'alerts'

interface Surroundings {
  os: PlatformOSType
  access: NotificationAccess
  channelName: string
  log: Log
}

export function createNotifier(
  library: typeof NotifyKit,
  { os, access, channelName, log }: Surroundings
): Notifier {
  const { default: kit, AndroidImportance, TriggerType } = library
  // On Android the library reads text as HTML.
  const verbatim = (text: string) =>
    os === 'android'
      ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
      : text

  return {
    ...access,
    onOpen: hearNotificationTaps(library, log),
    async schedule(id, fireAt, text) {
      await kit.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      })
      if (fireAt <= Date.now()) return kit.cancelTriggerNotification(id)
      await kit.createTriggerNotification(
        {
          id,
          title: verbatim(text.title),
          body: verbatim(text.body),
          android: {
            channelId: CHANNEL_ID,
            smallIcon: NOTIFICATION_ICON,
            color: lightColors.brand,
          },
          ios: { sound: 'default' },
        },
        { type: TriggerType.TIMESTAMP, timestamp: fireAt }
      )
    },
    cancel: (id) => kit.cancelTriggerNotification(id),
    cancelAll: () => kit.cancelAllNotifications(),
    pending: () => kit.getTriggerNotificationIds(),
  }
}
