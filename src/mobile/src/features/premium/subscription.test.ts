import { newEntry } from '@voice-do-diary/core/model'
import { v7 as uuid } from 'uuid'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { insertRecording } from '@/db'
import { fakeSession } from '../../../../../test/fakes/fakeSession'
import { createSubscription } from './subscription'

// In summer, London's month turns an hour before UTC's.
beforeEach(() =>
  vi.useFakeTimers({
    now: new Date('2027-06-30T23:30:00+01:00'),
    toFake: ['Date'],
  })
)
afterEach(() => vi.useRealTimers())

async function account(recordings, user) {
  const session = await fakeSession(undefined, user)
  const subscription = createSubscription(session, {
    updateUser: async (latest) => session.user.setState(latest),
    purchaserFlag: 'purchaser',
  })
  subscription.watch()
  const entryId = uuid()
  await session.database.write(async (transaction) => {
    await transaction.insert(
      'entries',
      newEntry({ id: entryId, kind: 'note', title: 'Memos', createdAt: 1 })
    )
    for (let index = 0; index < recordings; index++) {
      await insertRecording(transaction, 'path', {
        id: uuid(),
        entryId,
        mediaType: 'audio/wav',
        durationSec: 2,
        sizeBytes: 3,
        levels: [],
        transcript: '',
        createdAt: Date.now(),
        deleted: index % 2 === 0,
      })
    }
  })
  await expect
    .poll(() => subscription.usage.getState().recordings)
    .toBe(recordings)
  return { ...session, ...subscription }
}

test('allows the 20th recording but not the 21st, counting deleted ones', async () => {
  expect((await account(19)).mayRecord()).toBe(true)
  expect((await account(20)).mayRecord()).toBe(false)
})

test("renews at the phone's midnight", async () => {
  const { mayRecord } = await account(20)
  vi.setSystemTime(new Date('2027-07-01T00:01:00+01:00'))
  expect(mayRecord()).toBe(true)
})

test('premium holds with no server until it expires', async () => {
  const { mayRecord } = await account(25, {
    isPremium: true,
    premiumExpiresAt: Date.now() + 60_000,
  })
  expect(mayRecord()).toBe(true)
  vi.setSystemTime(Date.now() + 61_000)
  expect(mayRecord()).toBe(false)
})

test('a purchase that the server missed is handed in when the connection returns', async () => {
  const { buy, services, user } = await account(0)
  expect(await buy('monthly')).toBe('unconfirmed')
  expect(user.getState().isPremium).toBe(false)
  services.server.fetch = async (url) =>
    Response.json({ ...user.getState(), isPremium: url.endsWith('/receipt') })
  services.online.setState(false)
  services.online.setState(true)
  await expect.poll(() => user.getState().isPremium).toBe(true)
})

test('a receipt that the server refuses changes nothing', async () => {
  const { buy, services, user } = await account(0)
  services.server.fetch = async () =>
    Response.json({ error: 'receipt_invalid', message: '' }, { status: 400 })
  expect(await buy('yearly')).toBe('refused')
  expect(user.getState().isPremium).toBe(false)
})
