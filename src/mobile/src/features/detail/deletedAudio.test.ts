import { newEntry } from '@voice-do-diary/core/model'
import { nextStamp } from '@voice-do-diary/core/sync'
import { DAY } from '@voice-do-diary/core/time'
import { v7 as uuid } from 'uuid'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { createStore } from 'zustand'
import { insertRecording } from '@/db'
import { fakeSession } from '../../../../../test/fakes/fakeSession'
import { ERASE_AFTER_MS, eraseDeletedAudio } from './deletedAudio'

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())
const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms)

/** Each note shares its id with its one recording and that one's file. */
async function phoneWithNotes(count) {
  const session = await fakeSession()
  const { database, services, audioFolder } = session
  const syncStatus = createStore(() => ({ syncedAt: null }))
  const ids = Array.from({ length: count }, () => uuid())
  await database.write(async (transaction) => {
    for (const id of ids) {
      await services.files.append(`${audioFolder}/${id}`, new Uint8Array(3))
      await transaction.insert(
        'entries',
        newEntry({ id, kind: 'note', title: 'Idea', createdAt: 1 })
      )
      await insertRecording(transaction, `${audioFolder}/${id}`, {
        id,
        entryId: id,
        transcript: 'An idea',
        levels: [40],
        mediaType: 'audio/aac',
        sizeBytes: 3,
        durationSec: 1,
        createdAt: 1,
      })
    }
  })
  return {
    session,
    ids,
    files: () => services.files.list(audioFolder),
    async launch() {
      eraseDeletedAudio(session, syncStatus)
      await pass()
    },
    async sync() {
      syncStatus.setState({ syncedAt: Date.now() })
      await pass()
    },
    mark: (table, id, deleted) =>
      database.write((transaction) =>
        transaction.update(table, id, { deleted })
      ),
    run: (table, sql) =>
      database.write((transaction) => transaction.run(table, sql)),
  }
}

test.each(['entries', 'recordings'])(
  'a delete in %s erases its file and row once Undo has gone, and edits nothing',
  async (table) => {
    const { session, ids, files, launch, mark } = await phoneWithNotes(2)
    await launch()
    await mark(table, ids[0], true)
    const changes = []
    session.database.subscribe(({ byUser }) => changes.push(byUser))
    await pass(ERASE_AFTER_MS - 1)
    expect(await files()).toEqual(ids)
    await pass(1)
    expect(await files()).toEqual([ids[1]])
    expect(
      await session.database.query('SELECT recordingId FROM audioFiles')
    ).toEqual([{ recordingId: ids[1] }])
    expect(changes).toEqual([false])
    expect((await session.database.find(table, ids[0])).deleted).toBe(true)
  }
)

test('Undo keeps the audio, and each new delete waits its own minute', async () => {
  const { ids, files, launch, mark } = await phoneWithNotes(1)
  await launch()
  await mark('entries', ids[0], true)
  await mark('entries', ids[0], false)
  await pass(ERASE_AFTER_MS - 1000)
  await mark('entries', ids[0], true)
  await pass(5000)
  await mark('entries', ids[0], false)
  await pass(2 * ERASE_AFTER_MS)
  expect(await files()).toEqual(ids)
})

test('marking the recordings of a deleted entry does not lengthen the wait', async () => {
  const { ids, files, launch, mark, run } = await phoneWithNotes(1)
  await launch()
  await mark('entries', ids[0], true)
  await pass(ERASE_AFTER_MS / 2)
  await run('recordings', 'UPDATE recordings SET deleted = 1')
  await pass(ERASE_AFTER_MS / 2)
  expect(await files()).toEqual([])
})

test("another device's delete erases nothing while its Undo could be on the way", async () => {
  const { ids, files, launch, sync, run } = await phoneWithNotes(1)
  const stamp = nextStamp({}, { deviceId: 'tablet', now: Date.now })
  const pullDelete = (table) =>
    run(
      table,
      `UPDATE ${table} SET deleted = 1, stamps = '{"deleted":"${stamp}"}'`
    )
  await launch()
  await pullDelete('entries')
  await pass(ERASE_AFTER_MS)
  await sync()
  await pullDelete('recordings')
  await pass(ERASE_AFTER_MS)
  await sync()
  await launch()
  await pass(1000)
  await sync()
  await pass(DAY)
  await launch()
  expect(await files()).toEqual(ids)
  await sync()
  expect(await files()).toEqual([])
})

test('a delete from a device whose clock is years ahead erases the audio with the purge', async () => {
  const { files, launch, sync, run } = await phoneWithNotes(1)
  await run(
    'recordings',
    `UPDATE recordings SET deleted = 1, sizeBytes = 0, stamps = '{"deleted":"100000000.tablet"}'`
  )
  await launch()
  await sync()
  expect(await files()).toEqual([])
})

test('launch erases all that an earlier run left, but no file that merely lacks a row', async () => {
  const { session, files, launch, run } = await phoneWithNotes(120)
  await session.services.files.append(
    `${session.audioFolder}/draft`,
    new Uint8Array(1)
  )
  await run('entries', 'UPDATE entries SET deleted = 1')
  await launch()
  expect(await files()).toEqual(['draft'])
  expect(await session.database.query('SELECT * FROM deletedAudio')).toEqual([])
})

test.each(['entries', 'recordings'])(
  'a purge of %s erases the audio too',
  async (table) => {
    const { files, launch, run } = await phoneWithNotes(1)
    await launch()
    await run(table, `DELETE FROM ${table}`)
    await pass(ERASE_AFTER_MS)
    expect(await files()).toEqual([])
  }
)

test('a file that will not go holds up no other, and is tried again', async () => {
  const { session, ids, files, launch, run } = await phoneWithNotes(2)
  await run('entries', 'UPDATE entries SET deleted = 1')
  vi.spyOn(session.services.files, 'remove').mockRejectedValueOnce(new Error())
  await launch()
  expect(await files()).toEqual([ids[0]])
  await launch()
  expect(await files()).toEqual([])
})
