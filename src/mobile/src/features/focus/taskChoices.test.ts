import { newEntry } from '@voice-do-diary/core/model'
import { searchTerms } from '@voice-do-diary/core/search'
import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { finishIndexing } from '@/features/search/searchIndex'
import { fakeSession } from '../../../../../test/fakes/fakeSession'
import { readTaskChoices } from './taskChoices'

const { database } = await fakeSession()
await database.write(async (tx) => {
  for (const fields of [
    { title: 'Book the café' },
    { title: 'Save 10%', important: true },
    { title: 'Later', deadline: '2027-02-01' },
    { title: 'Sooner', deadline: '2027-01-20T18:00:00.000Z' },
    { title: 'Café, done', status: 'done' },
    { title: 'Café, deleted', deleted: true },
    { title: 'Café, a note', kind: 'note' },
  ]) {
    const entry = { id: randomUUID(), kind: 'task', createdAt: 1, ...fields }
    await tx.insert('entries', newEntry(entry))
  }
})
await finishIndexing(database)

test.each([
  ['', 9, ['Sooner', 'Later', 'Save 10%', 'Book the café']],
  ['', 3, ['Sooner', 'Later', 'Save 10%']],
  ['', 1, ['Sooner']],
  [' CAFE  book', 9, ['Book the café']],
  ['cafe', 9, ['Book the café']],
  ['%', 9, ['Save 10%']],
])('%j, at most %i, offers %j', async (query, limit, titles) => {
  const tasks = await readTaskChoices(database, searchTerms(query), limit)
  expect(tasks.map(({ title }) => title)).toEqual(titles)
})
