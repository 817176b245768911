import type { PlatformOSType } from 'react-native'
import type SystemPermissions from 'react-native-permissions'
import type { PermissionStatus } from 'react-native-permissions'
import type { KeyValueStore, Permissions, PermissionState } from '@/ports'
import type { NotificationAccess } from './notifier'

interface Surroundings {
  os: PlatformOSType
  flags: KeyValueStore
  whilePrompting<T>(prompt: () => Promise<T>): Promise<T>
}

type Question = () => Promise<PermissionStatus>

export function createPermissions(
  system: typeof SystemPermissions,
  { os, flags, whilePrompting }: Surroundings
) {
  const { IOS, ANDROID } = system.PERMISSIONS
  const android = os === 'android'

  /** Android's check cannot tell a refusal from never having asked, so a flag does. */
  const track = (refusedFlag: string, check: Question, request: Question) => ({
    async state(): Promise<PermissionState> {
      const status = await check()
      if (status === 'granted') return 'granted'
      const mayAsk = status === 'denied' && !(await flags.get(refusedFlag))
      return mayAsk ? 'undetermined' : 'denied'
    },
    async request(): Promise<PermissionState> {
      const granted = (await whilePrompting(request)) === 'granted'
      if (granted) await flags.remove(refusedFlag)
      else if (android) await flags.set(refusedFlag, 'yes')
      return granted ? 'granted' : 'denied'
    },
  })

  const mic = android ? ANDROID.RECORD_AUDIO : IOS.MICROPHONE
  const microphone = track(
    'microphoneRefused',
    () => system.check(mic),
    () => system.request(mic)
  )
  const notifications = track(
    'notificationsRefused',
    async () => (await system.checkNotifications()).status,
    async () => (await system.requestNotifications(['alert', 'sound'])).status
  )
  const speechUnasked = async () =>
    !android && (await system.check(IOS.SPEECH_RECOGNITION)) === 'denied'

  const permissions: Permissions = {
    async microphone() {
      const state = await microphone.state()
      // Allowing the mic in Settings skips the question about speech.
      const askAgain = state === 'granted' && (await speechUnasked())
      return askAgain ? 'undetermined' : state
    },
    async requestMicrophone() {
      const state = await microphone.request()
      if (state === 'granted' && (await speechUnasked()))
        await system.request(IOS.SPEECH_RECOGNITION)
      return state
    },
    openSettings: (page) => system.openSettings(page),
  }
  const notificationAccess: NotificationAccess = {
    permission: notifications.state,
    requestPermission: notifications.request,
    isPunctual: async () => !android || system.canScheduleExactAlarms(),
  }
  return { permissions, notificationAccess }
}
