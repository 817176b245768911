import { expect, it } from 'vitest'
import { createStore } from 'zustand'
import { createOnline } from './online'

it('follows the connection without polling anyone', () => {
  let configuration = { reachabilityShouldRun: () => true }
  let tell, polls
  const netInfo = {
    configure: (next) => (configuration = next),
    addEventListener(listener) {
      polls = configuration.reachabilityShouldRun()
      tell = (isConnected) =>
        listener({ isConnected, isInternetReachable: false })
    },
    refresh: () => tell(true),
  }
  const foreground = createStore(() => false)
  const online = createOnline(netInfo, foreground)
  expect(polls).toBe(false)

  tell(null)
  expect(online.getState()).toBe(true)
  tell(false)
  expect(online.getState()).toBe(false)
  foreground.setState(true)
  expect(online.getState()).toBe(true)
})
