import { LIMITS } from '@voice-do-diary/core/model'
import { afterAll, expect, test } from 'vitest'
import { createThrowawayDatabase } from '../../dev/server/postgresServer'
import { connectPostgres } from '../../src/backend/src/services/postgres'
import { testServer } from '../server/support/testServer'

const database = await createThrowawayDatabase()
const postgres = await connectPostgres(database.url)
afterAll(async () => {
  await postgres.close()
  await database.drop()
})
const server = testServer(postgres)
const subscriber = await server.signUp({ premium: true })
const sort = (body, user = subscriber) => user.call('POST', '/sort', body)

test("a transcript is sorted by the speaker's clock, and never logged", async () => {
  const { body } = await sort({
    transcript: 'buy quince and eggs tomorrow at six pm',
    now: '2027-01-13T23:30:00Z',
    timeZone: 'Europe/Paris',
  })
  expect(body).toEqual({
    kind: 'task',
    title: 'Buy quince and eggs',
    deadline: '2027-01-15T17:00:00.000Z',
    items: ['Quince', 'Eggs'],
  })
  expect(JSON.stringify(server.logs)).not.toMatch(/quince/i)
})

test("a transcript alone is sorted by the server's clock, in UTC", async () => {
  const { body } = await sort({ transcript: 'call Ada at 3' })
  expect(body.deadline).toBe('2027-03-01T15:00:00.000Z')
})

test('only a subscriber is answered', async () => {
  const body = { transcript: 'call Ada' }
  expect((await sort(body, await server.signUp())).body.error).toBe(
    'premium_required'
  )
  expect((await sort(body, server)).body.error).toBe('signed_out')
})

test('the longest transcript is accepted, even in emoji', async () => {
  expect((await sort({ transcript: '🎂'.repeat(LIMITS.body) })).body.kind).toBe(
    'note'
  )
})

test.each([
  ['an unknown time zone', { timeZone: 'Mars/Olympus' }, 400, /time zone/],
  ['a time that is not one', { now: 'yesterday' }, 400, /now/],
  [
    'text past the limit',
    { transcript: 'a'.repeat(LIMITS.body + 1) },
    400,
    /20000 characters/,
  ],
  ['a huge request', { transcript: 'a'.repeat(500_000) }, 413, /too large/],
])('%s is refused with the reason', async (_, fault, status, reason) => {
  const reply = await sort({ transcript: 'call Ada', ...fault })
  expect(reply.status).toBe(status)
  expect(reply.body.message).toMatch(reason)
})
