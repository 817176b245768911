import {
  DEFAULT_SETTINGS,
  INBOX,
  rowSchemas,
  TABLE_NAMES,
} from '@voice-do-diary/core/model'
import { QueryClient, QueryObserver } from '@tanstack/react-query'
import { expect, test } from 'vitest'
import { memorySql } from '../../../../test/fakes/memoryStorage'
import { rowOf } from '../../../../test/server/support/rows'
import {
  decodeStamped,
  insertRecording,
  keepQueriesLive,
  openDatabase,
} from '.'

async function setUp() {
  const database = await openDatabase(memorySql(), 'account', {
    deviceId: 'a',
    now: () => 1000,
  })
  const entry = rowOf('entries', { tags: ['sea', '"quoted"'], lucid: true })
  await database.write(({ insert }) => insert('entries', entry))
  const stored = async () => (await database.query('SELECT * FROM entries'))[0]
  return { database, entry, stored }
}

test('starts with the Inbox and the settings, and has a column for every field', async () => {
  const { database } = await setUp()
  expect(await database.select('projects', 'WHERE dirty = 0')).toEqual([INBOX])
  expect(await database.select('settings', 'WHERE dirty = 0')).toEqual([
    DEFAULT_SETTINGS,
  ])
  for (const table of TABLE_NAMES) {
    const columns = await database.query(`PRAGMA table_info(${table})`)
    expect(columns.map(({ name }) => name).sort()).toEqual(
      [...Object.keys(rowSchemas[table].shape), 'dirty', 'stamps'].sort()
    )
  }
})

test('reads back what was written', async () => {
  const { database, entry } = await setUp()
  expect(await database.find('entries', entry.id)).toEqual(entry)
})

test('an edit marks the row dirty and stamps only what it names', async () => {
  const { database, entry, stored } = await setUp()
  await database.write(({ run }) =>
    run('entries', 'UPDATE entries SET dirty = 0')
  )
  const before = decodeStamped('entries', await stored()).stamps
  await database.write(({ update }) =>
    update('entries', entry.id, { title: 'New' })
  )
  const after = decodeStamped('entries', await stored()).stamps
  expect(
    Object.keys(after).filter((field) => after[field] > before[field])
  ).toEqual(['deleted', 'title'])
  expect((await stored()).dirty).toBe(1)
})

test('adding a child revives its entry', async () => {
  const { database, entry, stored } = await setUp()
  await database.write(({ update }) =>
    update('entries', entry.id, { deleted: true })
  )
  await database.write((it) =>
    insertRecording(it, 'a.aac', rowOf('recordings', { entryId: entry.id }))
  )
  expect((await stored()).deleted).toBe(0)
})

test.each([
  ['an invalid row', (it, { id }) => it.update('entries', id, { title: '' })],
  ['a missing row', (it) => it.update('projects', 'none', {})],
  [
    'a failing statement',
    (it) => it.run('entries', 'UPDATE entries SET title = NULL'),
  ],
])('%s undoes the whole write, and tells no reader', async (_, fail) => {
  const { database, entry } = await setUp()
  const changes = []
  database.subscribe((change) => changes.push(change))
  const writing = database.write(async (it) => {
    await it.update('entries', entry.id, { body: 'Half' })
    await fail(it, entry)
  })
  await expect(writing).rejects.toThrow()
  expect([await database.find('entries', entry.id), changes]).toEqual([
    entry,
    [],
  ])
})

test('writers take turns', async () => {
  const { database, entry, stored } = await setUp()
  const append = (letter) =>
    database.write(async ({ find, update }) => {
      const { body } = await find('entries', entry.id)
      await update('entries', entry.id, { body: body + letter })
    })
  await Promise.all([...'abc'].map(append))
  expect((await stored()).body).toBe('abc')
})

test('a live query re-reads only after a commit to its own tables', async () => {
  const { database, entry } = await setUp()
  const client = new QueryClient()
  keepQueriesLive(database, client)
  const reads = { entries: 0, projects: 0 }
  const countRead = async ({ queryKey: [table] }) => ++reads[table]
  for (const table of Object.keys(reads))
    new QueryObserver(client, {
      queryKey: [table],
      queryFn: countRead,
      meta: { tables: [table] },
    }).subscribe(() => {})
  await database.write(({ update }) => update('entries', entry.id, {}))
  await expect.poll(() => reads).toEqual({ entries: 2, projects: 1 })
})
