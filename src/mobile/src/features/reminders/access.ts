import { create } from 'zustand'
import type { Notifier, PermissionState } from '@/ports'

export interface NotificationAccess {
  permission: PermissionState
  punctual: boolean
}

/** What the phone last said. Upkeep asks again each time the app returns. */
export const useNotificationAccess = create<NotificationAccess>(() => ({
  permission: 'undetermined',
  punctual: true,
}))

/** With `prompt`, asks the user if they have not yet been asked. */
export async function checkAccess(
  notifier: Notifier,
  { prompt }: { prompt: boolean }
): Promise<NotificationAccess> {
  let permission = await notifier.permission()
  if (prompt && permission === 'undetermined')
    permission = await notifier.requestPermission()
  const access = { permission, punctual: await notifier.isPunctual() }
  useNotificationAccess.setState(access)
  return access
}
