import { SECOND } from '@voice-do-diary/core/time'
import { useEffect } from 'react'
import { createPortal } from 'react-dom'
import { useStore } from 'zustand'
import icon from '../preview/favicon.svg'
import type { FakeNotifier } from '../standIns/FakeNotifier'

const SHOWN_MS = 8 * SECOND

/** Drops the latest notification over the top of the app, as a phone would. */
export function NotificationPopup({ notifier }: { notifier: FakeNotifier }) {
  const latest = useStore(notifier.state, ({ shown, popup }) =>
    shown.find(({ id }) => id === popup)
  )
  useEffect(() => {
    if (!latest) return
    const timer = setTimeout(
      () => notifier.state.setState({ popup: null }),
      SHOWN_MS
    )
    return () => clearTimeout(timer)
  }, [latest, notifier])
  if (!latest) return null

  // Outside the drawer, which is folded away in a narrow window.
  return createPortal(
    <div
      key={latest.id}
      role="group"
      aria-label="Notification"
      className="notification"
    >
      <button onClick={() => notifier.tap(latest.id)}>
        <img src={icon} alt="" />
        <span>
          <strong>{latest.title}</strong> {latest.body}
        </span>
      </button>
      <button
        aria-label="Clear the notification"
        onClick={() => notifier.clear(latest.id)}
      >
        ×
      </button>
    </div>,
    document.getElementById('panel')!
  )
}
