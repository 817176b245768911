import { newEntry } from '@voice-do-diary/core/model'
import { randomUUID } from 'node:crypto'
import { setImmediate as settled } from 'node:timers/promises'
import { expect, test } from 'vitest'
import { fakeSession } from '../../../../../test/fakes/fakeSession'
import { followTaps } from './followTaps'

async function launchBy(idOf, fields = {}) {
  const session = await fakeSession()
  const id = randomUUID()
  const task = { id, kind: 'task', title: 'Call Dana', createdAt: 1, ...fields }
  await session.database.write((tx) => tx.insert('entries', newEntry(task)))
  session.services.notifier.tapWhileClosed(idOf(id))

  const seen = []
  let ready = false
  let onReady
  const navigation = {
    isReady: () => ready,
    addListener: (_event, listener) => (onReady = listener),
    navigate: (...route) => seen.push(route),
  }
  followTaps(session, navigation, () => seen.push('gone'))
  await settled()
  expect(seen).toEqual([])
  ready = true
  onReady()
  await settled()
  return { id, seen }
}

test('the tap that launched the app opens its task once the navigator is ready', async () => {
  const { id, seen } = await launchBy((id) => `task:${id}`)
  expect(seen).toEqual([['Entry', { id }]])
})

test('a tap on a deleted task says so', async () => {
  const { seen } = await launchBy((id) => `task:${id}`, { deleted: true })
  expect(seen).toEqual(['gone'])
})

test("the timer's notifications open Focus", async () => {
  expect((await launchBy(() => 'focus:work')).seen).toEqual([['Focus']])
})
