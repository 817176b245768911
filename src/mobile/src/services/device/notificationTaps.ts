import { SECOND } from '@voice-do-diary/core/time'
import type * as NotifyKit from 'react-native-notify-kit'
import type { Log, Notifier } from '@/ports'

const ECHO_MS = 3 * SECOND

/** Call at launch. A tap is kept until the app has started and can listen. */
export function hearNotificationTaps(
  { default: kit, EventType }: typeof NotifyKit,
  log: Log
): Notifier['onOpen'] {
  const listeners = new Set<(id: string) => void>()
  let last: { id: string; at: number; heard: boolean } | undefined
  let launch: Promise<void> | undefined

  function deliver() {
    const tap = last
    if (!tap || tap.heard || listeners.size === 0) return
    tap.heard = true
    listeners.forEach((listener) => listener(tap.id))
  }

  function onTap(id: string | undefined) {
    // The tap that launched the app may also arrive as an event.
    const isEcho = last && last.id === id && Date.now() - last.at < ECHO_MS
    if (!id || isEcho) return
    last = { id, at: Date.now(), heard: false }
    deliver()
  }

  async function onEvent({ type, detail }: NotifyKit.Event) {
    if (type === EventType.PRESS) onTap(detail.notification?.id)
  }
  kit.onBackgroundEvent(onEvent)
  kit.onForegroundEvent(onEvent)

  return (listener) => {
    listeners.add(listener)
    launch ??= kit.getInitialNotification().then(
      (initial) => void (last || onTap(initial?.notification.id)),
      (error: unknown) => log.failure('read launch notification', error)
    )
    // Never at once, so that listeners which start together all hear it.
    void launch.then(deliver)
    return () => void listeners.delete(listener)
  }
}
