import { expect, test } from 'vitest'
import { edited, made, pull, pulled, push } from '../support/rows'
import { newAddress, testServer } from '../support/testServer'

const typed = (type) => ({ 'content-type': type })

export function carelessContract(storage) {
  async function setUp() {
    const server = testServer(storage)
    const ana = await server.signUp({ premium: true })
    const entry = made('entries')
    const recording = made('recordings', { entryId: entry.row.id })
    await push(ana, entry, recording)
    return { ...server, ana, entry, path: `/media/${recording.row.id}.aac` }
  }

  test('may name JSON as the type of a DELETE that has no body', async () => {
    const { ana, path, signUp } = await setUp()
    for (const [user, url] of [
      [ana, path],
      [await signUp(), '/auth/session'],
      [ana, '/account'],
    ]) {
      const reply = await user.call(
        'DELETE',
        url,
        '',
        typed('application/json')
      )
      expect(reply.status, url).toBe(204)
    }
  })

  test.each([{}, typed('application/octet-stream')])(
    'may upload audio with the headers %o',
    async (headers) => {
      const { ana, path } = await setUp()
      const audio = Buffer.from('sound')
      expect((await ana.call('PUT', path, audio, headers)).status).toBe(204)
      expect((await ana.call('GET', path)).body).toEqual(audio)
    }
  )

  test.each([
    {},
    typed('text/plain'),
    typed('application/x-www-form-urlencoded'),
  ])('is told what is wrong with JSON sent with %o', async (headers) => {
    const { call } = await setUp()
    const json = JSON.stringify({ email: newAddress() })
    const { body } = await call('POST', '/auth/email/start', json, headers)
    expect(body.error).toBe('invalid_request')
    expect(body.message).toContain('Content-Type')
  })

  test('misses no row for a `since` that is missing, empty or a time', async () => {
    const { ana } = await setUp()
    expect((await ana.call('GET', '/sync/pull')).body.changes).toHaveLength(2)
    expect((await pull(ana, '')).changes).toHaveLength(2)
    const { cursor } = await pull(ana, Date.now())
    expect((await pull(ana, cursor)).changes).toHaveLength(2)
  })

  test('may push a row twice at once, the later version first', async () => {
    const { ana, entry } = await setUp()
    const later = edited(entry, { title: 'Later' })
    expect((await push(ana, later, entry, entry)).rejected).toEqual([])
    expect((await pulled(ana, entry)).row.title).toBe('Later')
  })

  test('cannot leave a stamp that no delete could follow', async () => {
    const { ana, entry } = await setUp()
    await push(ana, {
      ...entry,
      stamps: { ...entry.stamps, title: 'zzzzzzzzz.a' },
    })
    await push(ana, edited(await pulled(ana, entry), { deleted: true }))
    expect((await pulled(ana, entry)).row.deleted).toBe(true)
  })

  test('hears that an edit without stamps was not taken', async () => {
    const { ana, entry } = await setUp()
    const bare = { table: 'entries', row: { ...entry.row, title: 'Edited' } }
    const { rejected } = await push(ana, bare, { ...bare, stamps: {} })
    expect(rejected).toHaveLength(2)
  })

  test('hears that an id in capitals would name no project', async () => {
    const { ana } = await setUp()
    const projectId = 'ABCDEF00-0000-4000-8000-000000000000'
    const { rejected } = await push(ana, {
      ...made('entries'),
      row: { ...made('entries').row, projectId },
    })
    expect(rejected).toEqual([{ index: 0, reason: 'invalid' }])
  })
}
