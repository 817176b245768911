import { newEntry } from '@voice-do-diary/core/model'
import { v7 as uuid } from 'uuid'
import { expect, test } from 'vitest'
import { fakeSession } from '../../../../../test/fakes/fakeSession'
import { newestNotes } from './newestNotes'

test('the newest notes are read from an index, without other kinds or deleted ones', async () => {
  const { database } = await fakeSession()
  await database.write(async (transaction) => {
    for (const [createdAt, fields] of [
      {},
      {},
      {},
      { kind: 'task' },
      { deleted: true },
    ].entries()) {
      const note = {
        id: uuid(),
        kind: 'note',
        title: `Note ${createdAt}`,
        createdAt,
      }
      await transaction.insert('entries', newEntry({ ...note, ...fields }))
    }
  })
  const notes = await database.select('entries', newestNotes(2))
  expect(notes.map(({ title }) => title)).toEqual(['Note 2', 'Note 1'])
  expect(
    await database.query(
      `EXPLAIN QUERY PLAN SELECT * FROM entries ${newestNotes(2)}`
    )
  ).toMatchObject([{ detail: expect.stringContaining('notesByAge') }])
})
