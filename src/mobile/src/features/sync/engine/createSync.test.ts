import { HOUR, MINUTE, SECOND } from '@voice-do-diary/core/time'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { memorySql } from '../../../../../../test/fakes/memoryStorage'
import { syncedPhone } from '../../../../../../test/server/support/syncedPhone'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms)
const reply = (status, body, headers) => ({
  status,
  ok: status === 200,
  headers: new Headers(headers),
  json: async () => body,
})

/** A started phone, on a server that gives back whatever it was pushed. */
async function setUp(overrides) {
  const rows = []
  const server = {
    url: '',
    requests: [],
    intercept: async () => undefined,
    async fetch(url, { body }) {
      server.requests.push(Date.now())
      const intercepted = await server.intercept(url)
      if (intercepted) return intercepted
      const position = { epoch: 'one', latest: rows.length }
      if (body)
        rows.push(
          ...JSON.parse(body).changes.map((it) => ({ ...it, id: it.row.id }))
        )
      const changes = rows.slice(Number(url.split('=')[1]))
      return reply(200, {
        ...position,
        rejected: [],
        cursor: rows.length,
        changes,
      })
    },
  }
  const phone = await syncedPhone({ server, ...overrides })
  const stop = phone.start()
  await pass()
  expect(server.requests.splice(0)).toHaveLength(1)
  return { ...phone, server, rows, stop }
}

test('syncs a second after a change, and lists do not re-read for the echo', async () => {
  const { add, status, rows, database } = await setUp()
  await add('entries')
  await add('entries')
  const told = []
  database.subscribe(({ tables }) => told.push(...tables))
  await pass()
  expect(status.getState().waiting).toBe(2)
  await pass(SECOND)
  expect(rows).toHaveLength(2)
  expect(status.getState()).toMatchObject({ phase: 'synced', waiting: 0 })
  expect(told).not.toContain('entries')
})

test('looks for news while open, not in the background, and again on returning', async () => {
  const { server, services, stop } = await setUp()
  await pass(MINUTE)
  expect(server.requests.splice(0)).toHaveLength(2)
  services.foreground.setState(false)
  await pass(HOUR)
  expect(server.requests.splice(0)).toHaveLength(1)
  services.foreground.setState(true)
  await pass()
  stop()
  await pass(HOUR)
  expect(server.requests).toHaveLength(1)
})

test.each([
  ['offline', ({ services }, on) => services.online.setState(!on)],
  ['paused', ({ signIns }, expired) => signIns.setState({ expired })],
])('sends nothing while %s, and resumes at once', async (phase, block) => {
  const phone = await setUp()
  block(phone, true)
  await phone.add('entries')
  await pass(MINUTE)
  expect(await phone.syncNow()).toBe(false)
  expect(phone.server.requests).toEqual([])
  expect(phone.status.getState()).toMatchObject({ phase, waiting: 1 })
  block(phone, false)
  await pass()
  expect(phone.rows).toHaveLength(1)
})

test('backs off up to five minutes while the server fails', async () => {
  const { server, add, status, rows } = await setUp()
  server.intercept = async () =>
    reply(500, { error: 'server_error', message: '' })
  await add('entries')
  await pass(HOUR)
  const gaps = server.requests
    .slice(1)
    .map((at, index) => at - server.requests[index])
  expect(gaps[0]).toBeLessThanOrEqual(2 * SECOND)
  expect(gaps[5]).toBeGreaterThan(45 * SECOND)
  expect(Math.max(...gaps)).toBeLessThanOrEqual(5 * MINUTE)
  expect(status.getState().phase).toBe('failing')
  server.intercept = async () => undefined
  await pass(5 * MINUTE)
  expect(rows).toHaveLength(1)
})

test('nothing cuts a Retry-After short', async () => {
  const { server, add, syncNow, services, rows } = await setUp()
  server.intercept = async () =>
    reply(429, { error: 'rate_limited', message: '' }, { 'Retry-After': '90' })
  await syncNow()
  server.intercept = async () => undefined
  await add('entries')
  services.foreground.setState(false)
  expect(await syncNow()).toBe(false)
  await pass(89 * SECOND)
  expect(server.requests).toHaveLength(1)
  await pass(SECOND)
  expect(rows).toHaveLength(1)
})

test('syncNow waits for a round begun after it, and an edit made in flight is sent too', async () => {
  const { server, add, edit, syncNow, rows } = await setUp()
  const id = await add('entries')
  let release
  server.intercept = () => new Promise((resolve) => (release = resolve))
  const first = syncNow()
  await pass()
  await edit('entries', id, { title: 'Changed in flight' })
  const second = syncNow()
  expect(second).not.toBe(first)
  server.intercept = async () => undefined
  release()
  expect(await second).toBe(true)
  expect(rows.map(({ row }) => row.title)).toEqual([
    'A note',
    'Changed in flight',
  ])
})

test('no other phone hears of a delete until its Undo has gone', async () => {
  const { add, edit, rows } = await setUp()
  const id = await add('entries')
  await edit('entries', id, { deleted: true })
  await pass(8 * SECOND)
  await edit('entries', id, { deleted: false })
  await pass(MINUTE)
  expect(rows.map(({ row }) => row.deleted)).toEqual([false])
  await edit('entries', id, { deleted: true })
  await pass(10 * SECOND)
  expect(rows.map(({ row }) => row.deleted)).toEqual([false, true])
})

test('neither launch nor a save makes sync scan a table', async () => {
  const connection = await memorySql().open('account')
  const statements = []
  const watched = {
    query(...statement) {
      statements.push(statement)
      return connection.query(...statement)
    },
    batch(batch) {
      statements.push(...batch)
      return connection.batch(batch)
    },
  }
  const { add, syncNow } = await setUp({ sql: { open: async () => watched } })
  await add('recordings', { entryId: await add('entries') })
  await syncNow()

  const scans = []
  for (const [sql, params] of statements) {
    if (!/^(SELECT|UPDATE|DELETE)/.test(sql)) continue
    const plan = await connection.query(`EXPLAIN QUERY PLAN ${sql}`, params)
    scans.push(
      ...plan.map(({ detail }) => detail).filter((it) => /^SCAN \w/.test(it))
    )
  }
  expect(scans).toContain('SCAN syncState')
  expect(scans.filter((it) => !/(syncState|Dirty|ToPurge)$/.test(it))).toEqual(
    []
  )
})
