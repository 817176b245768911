import { INBOX_ID, SETTINGS_ID } from '@voice-do-diary/core/model'
import { DAY, HOUR, MINUTE, SECOND } from '@voice-do-diary/core/time'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { countUnsynced } from '@/features/sync/engine/outbox'
import { pull, rowOf } from './support/rows'
import { openTestStorage } from './support/storage'
import { syncedPhone } from './support/syncedPhone'
import { testServer } from './support/testServer'

let storage
beforeAll(async () => void (storage = await openTestStorage('PostgreSQL')))
afterAll(() => storage.close())

async function sync(...phones) {
  for (const phone of phones) expect(await phone.syncNow()).toBe(true)
}

/** Two phones that both hold one entry, with an item and a recording. */
async function setUp(fields) {
  const server = testServer(storage)
  const ana = await server.signUp()
  const newPhone = (deviceId) =>
    syncedPhone({
      server: { url: '', fetch: server.fetch },
      token: ana.token,
      deviceId,
      now: () => server.clock.time,
    })
  const [a, b] = [await newPhone('a'), await newPhone('b')]
  const id = await a.add('entries', fields)
  await a.add('checklistItems', { entryId: id })
  await a.add('recordings', { entryId: id })
  await sync(a, b)
  await server.wait(HOUR)
  return { ...server, ana, a, b, id, newPhone }
}

test('an edit made offline at 09:00 and pushed at 10:00 reaches a phone that pulled at 09:30', async () => {
  const { a, b, id, wait } = await setUp()
  await a.edit('entries', id, { title: 'Made at nine' })
  await wait(30 * MINUTE)
  await b.add('entries')
  await sync(b)
  await wait(30 * MINUTE)
  await sync(a, b)
  expect((await b.database.find('entries', id)).title).toBe('Made at nine')
})

test('a paragraph added on one phone and a Matrix move on the other both survive', async () => {
  const { a, b, id } = await setUp({ kind: 'task' })
  await a.edit('entries', id, { body: 'A new paragraph' })
  await b.edit('entries', id, { urgent: true, important: true })
  await sync(a, b, a)
  for (const phone of [a, b])
    expect(await phone.live('entries')).toMatchObject([
      { body: 'A new paragraph', urgent: true, important: true },
    ])
})

test('a phone that was off for 50 days brings back no deleted dream and loses no new note', async () => {
  const { a, b, id, wait } = await setUp({ kind: 'dream' })
  await b.edit('entries', id, { lucid: true })
  await b.add('entries', { title: 'New note' })
  await wait(HOUR)
  await a.edit('entries', id, { deleted: true })
  await sync(a)
  await wait(50 * DAY)
  await sync(b, a)
  for (const { database } of [a, b]) {
    expect(await database.select('entries', '')).toMatchObject([
      { title: 'New note' },
    ])
    expect(await database.select('checklistItems', '')).toEqual([])
  }
})

test.each([
  ['before the delete has synced', false, 2 * MINUTE],
  ['soon after', true, 2 * MINUTE],
  ['a day later', true, DAY],
  ['after the purge', true, 50 * DAY],
])(
  'an entry revived %s has its text and checklist, and no recording',
  async (_, synced, delay) => {
    const { a, b, id, wait } = await setUp({ body: 'Its text' })
    await a.edit('entries', id, { deleted: true })
    if (synced) await sync(a)
    await wait(delay)
    await b.edit('entries', id, { urgent: true })
    await sync(b, a, b, a)
    for (const phone of [a, b]) {
      expect(await phone.live('entries')).toMatchObject([{ body: 'Its text' }])
      expect(await phone.live('checklistItems')).toHaveLength(1)
      expect(await phone.live('recordings')).toEqual([])
    }
  }
)

test('an Undo that reaches the server a day late keeps the recording', async () => {
  const { a, b, id, wait } = await setUp()
  await a.edit('entries', id, { deleted: true })
  await sync(a)
  await wait(5 * SECOND)
  await a.edit('entries', id, { deleted: false })
  await wait(DAY)
  await sync(b, a, b)
  for (const phone of [a, b])
    expect(await phone.live('recordings')).toHaveLength(1)
})

test("a purge refunds none of the month's recordings, even on a new phone", async () => {
  const { a, b, id, wait, newPhone } = await setUp()
  await a.edit('entries', id, { deleted: true })
  await sync(a)
  await wait(30 * DAY + HOUR)
  const c = await newPhone('c')
  await sync(a, b, c)
  const bare = {
    deleted: true,
    transcript: '',
    createdAt: rowOf('recordings').createdAt,
  }
  for (const { database } of [a, b, c])
    expect(await database.select('recordings', '')).toMatchObject([bare])
  await wait(4 * DAY)
  await sync(c)
  expect(await c.database.select('recordings', '')).toEqual([])
})

test('an offline phone purges only the deletes that the server has', async () => {
  const { a, id, wait } = await setUp()
  const unsent = await a.add('entries')
  await a.edit('entries', id, { deleted: true })
  await sync(a)
  a.services.online.setState(false)
  await a.edit('entries', unsent, { deleted: true })
  await wait(31 * DAY)
  await a.syncNow()
  expect(await a.database.select('entries', '')).toMatchObject([{ id: unsent }])
})

test('a phone cut off after pushing a delete that lost does not purge the entry', async () => {
  const { a, b, id, wait } = await setUp()
  await a.edit('entries', id, { deleted: true })
  await wait(HOUR)
  await b.edit('entries', id, { urgent: true })
  await sync(b)
  const resume = a.addEditor(() => Promise.reject(new Error('Cut off')))
  expect(await a.syncNow()).toBe(false)
  resume()
  await wait(31 * DAY)
  await sync(a)
  expect(await a.live('checklistItems')).toHaveLength(1)
})

test('typing in an open editor is saved before a pull can replace it', async () => {
  const { a, b, id, wait } = await setUp()
  await a.edit('entries', id, { body: 'From the first phone' })
  await sync(a)
  await wait(SECOND)
  const close = b.addEditor(() =>
    b.edit('entries', id, { body: 'Still typing' })
  )
  await sync(b)
  close()
  await sync(b, a)
  expect(
    await a.database.select('entries', 'ORDER BY conflictOf')
  ).toMatchObject([
    { id, body: 'Still typing' },
    { conflictOf: id, body: 'From the first phone' },
  ])
})

test("a new phone's defaults overwrite nothing and add no Inbox", async () => {
  const { a, newPhone } = await setUp()
  await a.edit('settings', SETTINGS_ID, { workMin: 50 })
  await a.edit('projects', INBOX_ID, { color: '#000000' })
  const c = await newPhone('c')
  await c.edit('settings', SETTINGS_ID, { longBreakMin: 20 })
  await sync(a, c, a)
  for (const phone of [a, c]) {
    expect(await phone.live('settings')).toMatchObject([
      { workMin: 50, longBreakMin: 20 },
    ])
    expect(await phone.live('projects')).toMatchObject([{ color: '#000000' }])
  }
})

test('a rejected row stays, blocks nothing, and syncs once mended', async () => {
  const { a, b } = await setUp()
  const bad = await a.add('entries')
  await a.add('checklistItems', { entryId: bad })
  await a.add('entries')
  await a.database.write(({ run }) =>
    run('entries', `UPDATE entries SET title = '' WHERE id = ?`, [bad])
  )
  await sync(a, b)
  expect(a.status.getState()).toMatchObject({ waiting: 0, rejectedIds: [bad] })
  expect(await countUnsynced(a.database)).toBe(1)
  expect(await b.live('entries')).toHaveLength(2)

  await a.edit('entries', bad, { title: 'Mended' })
  await sync(a, b)
  expect(await countUnsynced(a.database)).toBe(0)
  expect(await b.live('checklistItems')).toHaveLength(2)
})

test.each([
  ['a new epoch', () => storage.stores.changeEpoch()],
  [
    'a cursor above the counter',
    ({ database }) =>
      database.write(({ run }) =>
        run('syncState', 'UPDATE syncState SET cursor = cursor + 1')
      ),
  ],
])(
  'on %s, a phone pushes the rows that the server lost',
  async (_, restore) => {
    const { a, ana } = await setUp()
    const lost = await a.add('entries')
    await a.database.write(({ run }) =>
      run('entries', 'UPDATE entries SET dirty = 0')
    )
    await restore(a)
    await a.add('projects')
    await sync(a)
    expect((await pull(ana)).changes.map(({ id }) => id)).toContain(lost)
    expect(await countUnsynced(a.database)).toBe(0)
  }
)

test('a large backlog goes in capped batches, and arrives with progress', async () => {
  const { a, b, id } = await setUp()
  const long = '😴'.repeat(20_000)
  await a.database.write(async ({ insert }) => {
    for (let count = 0; count < 700; count++)
      await insert('entries', rowOf('entries'))
    for (let count = 0; count < 40; count++)
      await insert(
        'recordings',
        rowOf('recordings', { entryId: id, transcript: long })
      )
  })
  const progress = []
  b.status.subscribe((status) => progress.push(status.progress))
  await sync(a, b)
  expect(await countUnsynced(a.database)).toBe(0)
  expect(await b.live('entries')).toHaveLength(701)
  expect(await b.live('recordings')).toHaveLength(41)
  expect(progress.pop()).toBeNull()
  expect(progress.length).toBeGreaterThan(1)
  expect(progress).toEqual(progress.toSorted())
})
