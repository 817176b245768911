import { newEntry } from '@voice-do-diary/core/model'
import { v7 as uuid } from 'uuid'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { insertRecording, upsertStatement } from '@/db'
import {
  fakeServices,
  fakeSession,
} from '../../../../../test/fakes/fakeSession'
import {
  countFailed,
  findAudioFile,
  requeue,
  setUploadState,
} from './audioFiles'
import { createDownloader } from './downloader'
import { createUploader } from './uploader'

beforeEach(() => vi.useFakeTimers({ now: 1e12 }))
afterEach(() => vi.useRealTimers())
const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms)

async function phone({ answer = () => 204, isPremium = true } = {}) {
  const tries = []
  async function upload({ path }) {
    tries.push({ path, at: Date.now() - 1e12 })
    const reply = answer(path)
    return reply.status ? reply : { status: reply, retryAfter: null }
  }
  const session = await fakeSession(fakeServices({ transfer: { upload } }), {
    isPremium,
  })
  const { database } = session
  return {
    ...session,
    tries,
    launch: () =>
      createUploader(session, {
        syncNow: async () => true,
        notice: '',
      }).watch(),
    stateOf: async (id) => (await findAudioFile(database, id)).uploadState,
    async record(path = 'memo') {
      const id = uuid()
      await database.write(async (transaction) => {
        await transaction.insert(
          'entries',
          newEntry({ id, kind: 'note', title: 'Memo', createdAt: 1 })
        )
        await insertRecording(transaction, path, {
          id,
          entryId: id,
          mediaType: 'audio/wav',
          durationSec: 2,
          sizeBytes: 3,
          levels: [],
          transcript: '',
          createdAt: 1,
        })
      })
      await pass()
      return id
    },
  }
}

test('a free account uploads nothing, until it upgrades', async () => {
  const { launch, record, tries, user, stateOf } = await phone({
    isPremium: false,
  })
  launch()
  const id = await record()
  await pass(60_000)
  expect(tries).toEqual([])
  user.setState({ isPremium: true })
  await pass()
  expect(await stateOf(id)).toBe('uploaded')
})

test('retries three times with backoff, fails, and blocks no other upload', async () => {
  const { launch, record, tries, stateOf, database } = await phone({
    answer: (path) => (path === 'bad' ? 500 : 204),
  })
  launch()
  const bad = await record('bad')
  expect(await stateOf(await record('good'))).toBe('uploaded')
  expect(await stateOf(bad)).toBe('uploading')
  await pass(60_000)
  expect(
    tries.filter(({ path }) => path === 'bad').map(({ at }) => at)
  ).toEqual([0, 2000, 6000, 14_000])
  expect(await stateOf(bad)).toBe('failed')
  expect(await countFailed(database)).toBe(1)
})

test('a 403 fails at once, and Retry all tries again', async () => {
  let status = 403
  const { launch, record, tries, stateOf, database } = await phone({
    answer: () => status,
  })
  launch()
  const id = await record()
  expect([await stateOf(id), tries.length]).toEqual(['failed', 1])
  status = 204
  await requeue(database, ['failed'])
  await pass()
  expect(await stateOf(id)).toBe('uploaded')
})

test('waits as long as the server asks', async () => {
  const { launch, record, tries } = await phone({
    answer: () => ({ status: 429, retryAfter: '30' }),
  })
  launch()
  await record()
  await pass(31_000)
  expect(tries.map(({ at }) => at)).toEqual([0, 30_000])
})

test.each(['uploading', 'failed'])(
  'a launch picks up one left %s',
  async (state) => {
    const { launch, record, stateOf, database } = await phone()
    const id = await record()
    await setUploadState(database, id, state)
    launch()
    await pass()
    expect(await stateOf(id)).toBe('uploaded')
  }
)

test('stops for a deleted entry, and when the account closes', async () => {
  const { launch, record, tries, database, close } = await phone({
    answer: () => 500,
  })
  launch()
  const id = await record()
  await database.write((transaction) =>
    transaction.update('entries', id, { deleted: true })
  )
  await pass(60_000)
  await record()
  await close()
  await pass(60_000)
  expect(tries).toHaveLength(2)
})

test('uploads again when the server turns out to have lost the audio', async () => {
  const { launch, record, tries, database } = await phone()
  launch()
  const row = await database.find('recordings', await record())
  await database.write((transaction) =>
    transaction.run(
      'recordings',
      ...upsertStatement('recordings', { row, stamps: {} }, false)
    )
  )
  await pass()
  expect(tries).toHaveLength(2)
})

test('downloads once, however often it is played', async () => {
  const session = await fakeSession()
  const { files, transfer } = session.services
  transfer.download = async ({ path }) => {
    await files.append(path, Uint8Array.of(1, 2, 3))
    return { status: 200 }
  }
  const { locate } = createDownloader(session)
  const recording = { id: uuid(), mediaType: 'audio/aac' }
  await Promise.all([locate(recording), locate(recording)])
  expect(await files.read(await locate(recording))).toEqual(
    Uint8Array.of(1, 2, 3)
  )
})
