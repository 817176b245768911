import type { NavigationContainerRef } from '@react-navigation/native'
import type { Session } from '@/features/auth'
import type { Routes } from '@/navigation'
import { keyWithin } from './notificationIds'

/** Opens what a tapped notification is about, as soon as the navigator can. */
export function followTaps(
  { database, services }: Session,
  navigation: NavigationContainerRef<Routes>,
  onTaskGone: () => void
): () => void {
  let waiting: string | null = null

  async function open(id: string) {
    if (keyWithin('focus', id)) return navigation.navigate('Focus')
    const taskId = keyWithin('task', id)
    if (!taskId) return
    const task = await database.find('entries', taskId)
    if (task && !task.deleted) navigation.navigate('Entry', { id: taskId })
    else onTaskGone()
  }

  function openWaiting() {
    if (waiting === null || !navigation.isReady()) return
    open(waiting).catch((error: unknown) =>
      services.log.failure('open notification', error)
    )
    waiting = null
  }

  const subscriptions = [
    navigation.addListener('ready', openWaiting),
    services.notifier.onOpen((id) => {
      waiting = id
      openWaiting()
    }),
  ]
  return () => subscriptions.forEach((unsubscribe) => unsubscribe())
}
