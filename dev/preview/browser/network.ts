import { createStore } from 'zustand'
import type { Services } from '@/ports'
import { switches } from '../switches'

export function createNetwork(): Pick<Services, 'online' | 'server'> {
  const isOnline = () => navigator.onLine && !switches.getState().offline
  const online = createStore(isOnline)
  const refresh = () => online.setState(isOnline())
  switches.subscribe(refresh)
  addEventListener('online', refresh)
  addEventListener('offline', refresh)

  return {
    online,
    server: {
      url: `${location.origin}/api`,
      async fetch(url, init) {
        if (!isOnline()) throw new TypeError('Network request failed')
        return fetch(url, init)
      },
    },
  }
}
