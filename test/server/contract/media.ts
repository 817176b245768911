import { LIMITS } from '@voice-do-diary/core/model'
import { HOUR, MINUTE } from '@voice-do-diary/core/time'
import { randomBytes, randomUUID } from 'node:crypto'
import { PassThrough, Readable } from 'node:stream'
import { expect, test } from 'vitest'
import { edited, made, pulled, push } from '../support/rows'
import { testServer } from '../support/testServer'

const AUDIO = randomBytes(3000)
const upload = (user, path, content = AUDIO) =>
  user.call('PUT', path, content, { 'content-type': 'audio/aac' })

async function record(user) {
  const entry = made('entries')
  const recording = made('recordings', { entryId: entry.row.id })
  await push(user, entry, recording)
  return { entry, recording, path: `/media/${recording.row.id}.aac` }
}

export function mediaContract(storage) {
  async function setUp(overrides) {
    const server = testServer(storage, overrides)
    const ana = await server.signUp({ premium: true })
    return { ...server, ana, ...(await record(ana)) }
  }

  test('gives back the same bytes, and sets the key without stamping the row', async () => {
    const { ana, path, recording } = await setUp()
    expect((await upload(ana, path)).status).toBe(204)
    const { body, headers } = await ana.call('GET', path)
    expect([body, headers['content-type']]).toEqual([AUDIO, 'audio/aac'])
    await push(ana, recording)
    expect(await pulled(ana, recording)).toMatchObject({
      row: { remoteKey: `${recording.row.id}.aac` },
      stamps: recording.stamps,
    })
  })

  test('only uploading needs premium', async () => {
    const { ana, path, recording, clock } = await setUp()
    await upload(ana, path)
    await storage.stores.users.setPremium(ana.id, {
      isPremium: true,
      premiumExpiresAt: clock.time,
    })
    expect((await upload(ana, path)).status).toBe(403)
    expect((await ana.call('GET', path)).status).toBe(200)
    expect((await ana.call('DELETE', path)).status).toBe(204)
    expect(await storage.filesOf(ana)).toEqual([])
    expect((await pulled(ana, recording)).row.remoteKey).toBeNull()
  })

  test("any key but one's own recording's is not found", async () => {
    const { ana, path, signUp, entry } = await setUp()
    await upload(ana, path)
    const tries = [
      [await signUp({ premium: true }), path],
      [ana, path.replace('.aac', '.wav')],
      [ana, `/media/${randomUUID()}.aac`],
      [ana, `/media/${entry.row.id}.aac`],
      [ana, `/media/..%2F${ana.id}`],
      [ana, `${path}%00`],
    ]
    for (const [user, key] of tries) {
      expect((await upload(user, key)).status, key).toBe(404)
      expect((await user.call('GET', key)).status, key).toBe(404)
      expect((await user.call('DELETE', key)).status, key).toBe(404)
    }
    expect((await ana.call('GET', path)).body).toEqual(AUDIO)
  })

  test('refuses what is too large, empty or not audio, and keeps the earlier file', async () => {
    const { ana, path } = await setUp()
    const largest = Buffer.alloc(LIMITS.uploadBytes)
    expect((await upload(ana, path, largest)).status).toBe(204)
    const undeclared = Readable.from([largest, AUDIO])
    expect((await upload(ana, path, undeclared)).body.error).toBe('too_large')
    expect(
      (await upload(ana, path, Buffer.concat([largest, AUDIO]))).status
    ).toBe(413)
    expect((await upload(ana, path, Buffer.alloc(0))).status).toBe(400)
    expect((await ana.call('PUT', path, { not: 'audio' })).status).toBe(400)
    expect(await storage.filesOf(ana)).toHaveLength(1)
    expect((await ana.call('GET', path)).body.length).toBe(largest.length)
  })

  test('the quota holds for parallel uploads, and a repeat counts once', async () => {
    const { ana, path, wait } = await setUp({
      allowances: { mediaBytes: 2 * AUDIO.length },
    })
    for (let count = 0; count < 3; count++)
      expect((await upload(ana, path)).status).toBe(204)
    const others = [await record(ana), await record(ana)]
    const replies = await Promise.all(
      others.map((other) => upload(ana, other.path))
    )
    expect(replies.map(({ body }) => body.error).sort()).toEqual([
      'quota_exceeded',
      undefined,
    ])
    await wait(MINUTE)
    expect(await storage.filesOf(ana)).toHaveLength(2)
  })

  test.each(['entry', 'recording'])(
    'deleting the %s removes the file once Undo is past',
    async (which) => {
      const { ana, path, wait, ...rows } = await setUp()
      await upload(ana, path)
      const deleted = edited(rows[which], { deleted: true })
      await push(ana, deleted)
      await wait(MINUTE)
      const undone = edited(deleted, {})
      await push(ana, undone)
      await wait(HOUR)
      expect((await ana.call('GET', path)).status).toBe(200)

      await push(ana, edited(undone, { deleted: true }))
      await wait(5 * MINUTE)
      expect(await storage.filesOf(ana)).toEqual([])
      expect((await pulled(ana, rows.recording)).row).toMatchObject({
        deleted: true,
        remoteKey: null,
      })
      expect((await pulled(ana, rows.entry)).row.deleted).toBe(
        which === 'entry'
      )
      expect((await upload(ana, path)).status).toBe(404)
    }
  )

  test('a removal that fails is tried again', async () => {
    const media = {
      ...storage.media,
      remove: () => Promise.reject(new Error('Busy')),
    }
    const { ana, path } = await setUp({ media })
    await upload(ana, path)
    expect((await ana.call('DELETE', '/account')).status).toBe(204)
    expect(await storage.filesOf(ana)).toHaveLength(1)
    await testServer(storage).wait(MINUTE)
    expect(await storage.filesOf(ana)).toEqual([])
  })

  test('an upload that outlasts its account leaves nothing', async () => {
    let began
    const beginning = new Promise((resolve) => (began = resolve))
    function write(...args) {
      began()
      return storage.media.write(...args)
    }
    const { ana, path } = await setUp({ media: { ...storage.media, write } })
    const slow = new PassThrough()
    const uploading = upload(ana, path, slow)
    await beginning
    await ana.call('DELETE', '/account')
    slow.end(AUDIO)
    expect((await uploading).status).toBeGreaterThanOrEqual(400)
    expect(await storage.filesOf(ana)).toEqual([])
  })
}
