import { createStore } from 'zustand'
import { persist } from 'zustand/middleware'
import type { Observable } from '@/ports'

export interface Switches {
  /** `fake` records a made-up voice even where there is a microphone. */
  microphone: 'on' | 'fake' | 'denied'
  /** `typed` uses `heard` even where the browser can recognise speech. */
  speech: 'on' | 'typed' | 'off'
  heard: string
  offline: boolean
  diskFull: boolean
  textScale: number
}

export const switches = createStore(
  persist<Switches>(
    () => ({
      microphone: 'on',
      speech: 'on',
      heard: 'Buy milk, eggs and bread tomorrow at six pm',
      offline: false,
      diskFull: false,
      textScale: 1,
    }),
    { name: 'switches' }
  )
)

export function observeSwitch<T>(pick: (state: Switches) => T): Observable<T> {
  const value = createStore(() => pick(switches.getState()))
  switches.subscribe((state) => value.setState(pick(state), true))
  return value
}
