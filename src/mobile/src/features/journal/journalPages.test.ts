import { newEntry } from '@voice-do-diary/core/model'
import { v7 as uuid } from 'uuid'
import { beforeEach, expect, test } from 'vitest'
import { fakeSession } from '../../../../../test/fakes/fakeSession'
import { readDreamTags } from '../entries/dreamTags'
import { changeEntry } from '../entries/entryChanges'
import { readSummaries } from '../entries/summaries'
import { finishIndexing } from '../search/searchIndex'
import { latestEntries, underDays } from './journalPages'

const DREAMS = {
  Flood: { entryDate: '2027-01-05', tags: ['water', 'café'], lucid: true },
  Exam: { entryDate: '2027-01-05', tags: ['cafe', 'café'] },
  Beach: { entryDate: '2027-01-02', tags: ['water'] },
  Rain: { entryDate: '2027-01-06', tags: ['water'], lucid: true },
  Walk: { entryDate: '2027-01-06', tags: ['water'], kind: 'diary' },
}

let database
const ids = {}
beforeEach(async () => {
  database = (await fakeSession()).database
  await database.write(async (transaction) => {
    for (const [createdAt, title] of Object.keys(DREAMS).entries()) {
      const id = (ids[title] = uuid())
      await transaction.insert(
        'entries',
        newEntry({ id, kind: 'dream', title, createdAt, ...DREAMS[title] })
      )
    }
  })
  await finishIndexing(database)
})

async function listed(kind, filter = {}, limit = 30) {
  const entries = await readSummaries(
    database,
    ...latestEntries(kind, filter, limit)
  )
  return underDays(entries)
    .map((item) => item.day?.slice(-2) ?? item.entry.title)
    .join(' ')
}

async function change(title, patch) {
  await changeEntry(database, ids[title], patch)
  await finishIndexing(database)
}

test('entries sit under their own date, whenever they were made', async () => {
  expect(await listed('dream')).toBe('06 Rain 05 Exam Flood 02 Beach')
  expect(await listed('dream', {}, 2)).toBe('06 Rain 05 Exam')
  expect(await listed('diary')).toBe('06 Walk')
})

test('dreams filter by the lucid flag, a tag or both', async () => {
  expect(await listed('dream', { lucid: true })).toBe('06 Rain 05 Flood')
  expect(await listed('dream', { tag: 'café' })).toBe('05 Exam Flood')
  expect(await listed('dream', { tag: 'café', lucid: true })).toBe('05 Flood')
  await change('Beach', { entryDate: '2027-01-07' })
  expect(await listed('dream', { tag: 'water' }, 2)).toBe('07 Beach 06 Rain')
})

test('tags are counted once a dream however they are spelled, and go with their last dream', async () => {
  expect(await readDreamTags(database)).toEqual([
    { tag: 'water', count: 3 },
    { tag: 'café', count: 2 },
  ])
  await change('Flood', { deleted: true })
  await change('Exam', { kind: 'note' })
  await change('Beach', { tags: ['sand'] })
  expect(await readDreamTags(database)).toEqual([
    { tag: 'sand', count: 1 },
    { tag: 'water', count: 1 },
  ])
})

test.each([
  [{}, 'entriesByDate'],
  [{ lucid: true }, 'lucidDreams'],
  [{ tag: 'water' }, 'dreamsByTag'],
  [{ tag: 'water', lucid: true }, 'dreamsByTag'],
])('a page of %o is read from %s', async (filter, index) => {
  const [clause, params] = latestEntries('dream', filter, 30)
  const plan = JSON.stringify(
    await database.query(
      `EXPLAIN QUERY PLAN SELECT * FROM entries ${clause}`,
      params
    )
  )
  expect(plan).toContain(index)
  expect(plan).not.toContain('SCAN')
})
