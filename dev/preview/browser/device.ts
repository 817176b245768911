import { createStore } from 'zustand'
import type { Services } from '@/ports'
import { observeSwitch } from '../switches'

export function createDevice() {
  const foreground = createStore(() => !document.hidden)
  document.addEventListener('visibilitychange', () =>
    foreground.setState(!document.hidden)
  )
  // These stand for system settings, which a phone's user leaves the app to change.
  observeSwitch(({ microphone, speech, diskFull }) =>
    [microphone, speech, diskFull].join()
  ).subscribe(() => {
    foreground.setState(false)
    foreground.setState(true)
  })
  const clock = () =>
    new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()

  return {
    foreground,
    textScale: observeSwitch(({ textScale }) => textScale),
    locale: {
      tag: clock().locale,
      uses24HourClock: !clock().hour12,
      timeZone: () => clock().timeZone,
    },
    // A desktop cannot buzz, so cues go on the performance timeline, where tests read them.
    haptics: {
      play: (cue) => void performance.mark('haptic', { detail: cue }),
    },
    keepAwake: {
      hold() {
        const lock = navigator.wakeLock.request().catch(() => null)
        return () => void lock.then((held) => held?.release())
      },
    },
    background: { run: (_notice, work) => work() },
    hideSplash: () => void performance.mark('splash hidden'),
  } satisfies Partial<Services>
}
