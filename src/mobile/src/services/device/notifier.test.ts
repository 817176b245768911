import { setImmediate as settle } from 'node:timers/promises'
import { expect, it, vi } from 'vitest'
import { notifyKitDouble } from '../../../../../test/doubles/notifyKit'
import { createNotifier } from './notifier'

const text = { title: 'Fix <b> in R&D', body: 'Due at 9' }
const later = Date.now() + 3_600_000

function setUp({ os = 'ios', launchedBy } = {}) {
  const kit = notifyKitDouble(launchedBy)
  return { kit, notifier: createNotifier(kit, { os, channelName: 'Alerts' }) }
}

it('schedules, replaces and cancels, and takes a past time as none', async () => {
  const { kit, notifier } = setUp()
  for (const id of ['a', 'b', 'c']) await notifier.schedule(id, later, text)
  await notifier.schedule('a', later + 1, text)
  await notifier.schedule('b', Date.now(), text)
  await notifier.cancel('c')
  expect(await notifier.pending()).toEqual(['a'])
  expect(kit.triggers.get('a')).toMatchObject({ ...text, timestamp: later + 1 })
  await notifier.cancelAll()
  expect(await notifier.pending()).toEqual([])
})

it('keeps a title from being read as HTML on Android', async () => {
  const { kit, notifier } = setUp({ os: 'android' })
  await notifier.schedule('a', later, text)
  expect(kit.triggers.get('a').title).toBe('Fix &lt;b> in R&amp;D')
})

it('hears taps in the foreground and background, until told to stop', () => {
  const { kit, notifier } = setUp()
  const opened = vi.fn()
  const stop = notifier.onOpen(opened)
  kit.emit('foreground', 'DELIVERED', 'a')
  kit.emit('foreground', 'PRESS', 'b')
  kit.emit('background', 'PRESS', 'c')
  stop()
  kit.emit('foreground', 'PRESS', 'd')
  expect(opened.mock.calls).toEqual([['b'], ['c']])
})

it.each(['before', 'after', 'never'])(
  'tells each listener once of the tap that launched the app (event: %s)',
  async (when) => {
    const { kit, notifier } = setUp({ launchedBy: 'a' })
    const listeners = [vi.fn(), vi.fn()]
    if (when === 'before') kit.emit('background', 'PRESS', 'a')
    listeners.forEach(notifier.onOpen)
    await settle()
    if (when === 'after') kit.emit('background', 'PRESS', 'a')
    notifier.onOpen(listeners[0])
    await settle()
    for (const listener of listeners)
      expect(listener).toHaveBeenCalledExactlyOnceWith('a')
  }
)
