import { newEntry } from '@voice-do-diary/core/model'
import { searchTerms } from '@voice-do-diary/core/search'
import { v7 as uuid } from 'uuid'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { upsertStatement } from '@/db'
import { fakeSession } from '../../../../../test/fakes/fakeSession'
import { readSummaries } from '../entries/summaries'
import { readResults } from './readResults'
import { keepIndexFresh } from './searchIndex'

let session, database, clock
beforeEach(async () => {
  session = await fakeSession()
  database = session.database
  clock = Date.UTC(2027, 0, 7, 12)
})
afterEach(() => vi.useRealTimers())

const entry = (title, fields) =>
  newEntry({ id: uuid(), kind: 'note', createdAt: clock++, title, ...fields })
const add = (table, row) =>
  database
    .write((transaction) => transaction.insert(table, row))
    .then(() => row.id)
const change = (table, id, patch) =>
  database.write((transaction) => transaction.update(table, id, patch))
const run = (table, ...statement) =>
  database.write((transaction) => transaction.run(table, ...statement))
const addEntry = (title, fields) => add('entries', entry(title, fields))
const addItem = (entryId, text) =>
  add('checklistItems', {
    id: uuid(),
    entryId,
    text,
    done: false,
    sortOrder: 0,
  })
const addMemo = (entryId, transcript) =>
  add('recordings', {
    id: uuid(),
    entryId,
    transcript,
    remoteKey: null,
    mediaType: 'audio/aac',
    durationSec: 2,
    sizeBytes: 1,
    levels: [],
    createdAt: clock,
  })
const addNotes = (count) =>
  Promise.all(
    Array.from({ length: count }, (_, index) => addEntry(`Note ${index}`))
  )

const results = (query, { first = 'note', limit = 30 } = {}) =>
  readResults(database, readSummaries, {
    terms: searchTerms(query),
    first,
    limit,
  })
const lines = async (...search) =>
  (await results(...search)).map(
    (item) => item.entry?.title ?? `${item.count} ${item.kind}`
  )
const titles = async (query) =>
  (await results(query)).flatMap((item) => item.entry?.title ?? [])
const indexed = async () =>
  (await database.query('SELECT words FROM searchWords')).map(
    ({ words }) => words
  )

test('every word must be somewhere in the title, body, items or transcripts', async () => {
  const id = await addEntry('Café list', { body: 'On Mill Street' })
  await addItem(id, 'Rye bread')
  await addMemo(id, 'Closed on Mondays')
  await addEntry('Another café')
  expect(await titles('MONDAY rye  mill cafe')).toEqual(['Café list'])
  expect(await titles('cafe tuesday')).toEqual([])
  expect((await results('monday'))[1].match.preview).toEqual({
    source: 'transcript',
    text: 'Closed on Mondays',
  })
})

test('percent signs, underscores, quotes and backslashes are plain text', async () => {
  const texts = {
    '%': '50% off',
    _: 'a_b',
    '"': 'say “hi”',
    "'": 'it’s',
    '\\': 'c:\\d',
  }
  for (const title of Object.values(texts)) await addEntry(title)
  for (const [query, title] of Object.entries(texts))
    expect(await titles(query)).toEqual([title])
})

test("the list's own kind comes first, and the others follow under their counts", async () => {
  await addEntry('Boat trip', { kind: 'diary' })
  await addEntry('Paint the boat', { kind: 'task' })
  await addEntry('Sell the boat', { kind: 'task' })
  await addEntry('Adrift', { kind: 'dream', tags: ['boat'] })
  await addEntry('Once a dream', { tags: ['boat'] })
  expect((await lines('boat')).join(', ')).toBe(
    '0 note, 2 task, Sell the boat, Paint the boat, 1 diary, Boat trip, 1 dream, Adrift'
  )
  expect((await lines('boat', { first: 'dream', limit: 3 })).join(', ')).toBe(
    '1 dream, Adrift, 1 diary, Boat trip, 2 task, Sell the boat'
  )
})

test('edits, pulled rows and Undo show in the very next search', async () => {
  const row = entry('Apples')
  await add('entries', row)
  expect(await titles('apples')).toEqual(['Apples'])
  await change('entries', row.id, { title: 'Pears', kind: 'task' })
  expect(await titles('apples')).toEqual([])
  expect(await lines('pears')).toEqual(['0 note', '1 task', 'Pears'])
  await run(
    'entries',
    ...upsertStatement('entries', { row, stamps: {} }, false)
  )
  expect(await titles('apples')).toEqual(['Apples'])
  await change('entries', row.id, { deleted: true })
  expect(await titles('apples')).toEqual([])
  await change('entries', row.id, { deleted: false })
  expect(await titles('apples')).toEqual(['Apples'])
})

test('a search finishes a backlog of several batches first', async () => {
  await addNotes(1300)
  const found = await lines('note', { limit: 1200 })
  expect(found.slice(0, 2)).toEqual(['1300 note', 'Note 1299'])
  expect(found).toHaveLength(1201)
})

test('deleted and purged text leaves the index with no search', async () => {
  vi.useFakeTimers()
  keepIndexFresh(session)
  const settled = () => vi.runAllTimersAsync().then(indexed)
  const id = await addEntry('title', { body: 'body' })
  const item = await addItem(id, 'item')
  await addMemo(id, 'memo')
  expect(await settled()).toEqual(['title body item memo'])
  await change('checklistItems', item, { deleted: true })
  expect(await settled()).toEqual(['title body memo'])
  await run('recordings', 'DELETE FROM recordings')
  expect(await settled()).toEqual(['title body'])
  await run('entries', "UPDATE entries SET body = ''")
  expect(await settled()).toEqual(['title'])
  await run('entries', 'DELETE FROM entries')
  expect(await settled()).toEqual([])
})

test('upkeep works in batches, stops with the account and carries on after a restart', async () => {
  await addNotes(250)
  vi.useFakeTimers()
  keepIndexFresh(session)
  await vi.advanceTimersToNextTimerAsync()
  expect(await indexed()).toHaveLength(100)
  await session.close()
  await vi.runAllTimersAsync()

  session = await fakeSession(session.services)
  database = session.database
  keepIndexFresh(session)
  await vi.runAllTimersAsync()
  expect(await indexed()).toHaveLength(250)
  expect(session.services.seen.failures).toEqual([])
})

test('marking rows as synced queues nothing', async () => {
  await addEntry('Apples')
  await results('apples')
  await run('entries', 'UPDATE entries SET dirty = 0')
  expect(await database.query('SELECT * FROM searchQueue')).toEqual([])
})

test('neither indexing nor a search scans or sorts the entries', async () => {
  await addNotes(3)
  const query = vi.spyOn(database, 'query')
  await results('note', { limit: 2 })
  const asked = [...query.mock.calls]
  expect(asked.length).toBeGreaterThan(4)
  for (const [sql, params] of asked) {
    const plan = await database.query(`EXPLAIN QUERY PLAN ${sql}`, params)
    expect(JSON.stringify(plan)).not.toMatch(/SCAN (?!searchQueue)|TEMP B-TREE/)
  }
})
