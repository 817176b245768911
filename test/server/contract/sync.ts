import { SYNC_BATCH } from '@voice-do-diary/core/api'
import { DAY } from '@voice-do-diary/core/time'
import { randomUUID } from 'node:crypto'
import { setImmediate } from 'node:timers/promises'
import { expect, test } from 'vitest'
import { edited, made, pull, pulled, push } from '../support/rows'
import { testServer } from '../support/testServer'

function family() {
  const entry = made('entries', { body: 'secret body' })
  const entryId = entry.row.id
  return [
    entry,
    made('checklistItems', { entryId, text: 'secret item' }),
    made('recordings', { entryId, transcript: 'secret words' }),
  ]
}

export function syncContract(storage) {
  async function setUp() {
    const server = testServer(storage)
    return { ...server, ana: await server.signUp() }
  }

  test('every accepted row takes the next number, even if unchanged', async () => {
    const { ana } = await setUp()
    const changes = [made('projects'), made('focusSessions'), ...family()]
    await push(ana, ...changes)
    const first = await pull(ana)
    expect(first).toMatchObject({ latest: 5, cursor: 5, changes })
    await push(ana, changes[0])
    expect(await pull(ana, 5)).toMatchObject({
      cursor: 6,
      changes: [changes[0]],
    })
  })

  test('rejects rows one by one', async () => {
    const { ana } = await setUp()
    const good = made('entries')
    const { rejected } = await push(
      ana,
      { ...good, row: { ...good.row, title: '' } },
      'nonsense',
      made('projects', { isInbox: true }),
      made('checklistItems', { entryId: randomUUID() }),
      good
    )
    expect(rejected.map(({ reason }) => reason)).toEqual([
      'invalid',
      'invalid',
      'invalid',
      'no_entry',
    ])
    expect((await pull(ana)).changes).toMatchObject([good])
  })

  test('text stays text, less what cannot be stored', async () => {
    const { ana } = await setUp()
    const entry = made('entries')
    const body = `'); DROP TABLE users; -- "\\u0000" \\ \n\r\t {a,b} $1 👩‍👩‍👧 مرحبا`
    await push(ana, {
      ...entry,
      row: { ...entry.row, body: `\0${body}\ud800` },
    })
    expect((await pulled(ana, entry)).row.body).toBe(body)
  })

  test("another user's ids reach nothing of theirs", async () => {
    const { ana, signUp } = await setUp()
    const ben = await signUp()
    const [entry, item] = family()
    await push(ana, entry)
    expect((await pull(ben)).changes).toEqual([])
    expect((await push(ben, item)).rejected).toHaveLength(1)
    await push(ben, { ...edited(entry, { deleted: true }), userId: ana.id })
    expect((await pull(ana)).changes).toMatchObject([entry])
  })

  test('a phone cannot set a remote key', async () => {
    const { ana } = await setUp()
    const [entry, , recording] = family()
    await push(ana, entry, edited(recording, { remoteKey: '../other' }))
    expect((await pulled(ana, recording)).row.remoteKey).toBeNull()
  })

  test('a repeated conflict makes one copy, which stays deleted once deleted', async () => {
    const { ana } = await setUp()
    const entry = made('entries')
    const loser = edited(entry, { body: 'earlier' }, 5, 'b')
    await push(ana, edited(entry, { body: 'later' }, 9))
    await push(ana, loser, loser)
    const { changes } = await pull(ana)
    expect(changes.map(({ row }) => [row.body, row.conflictOf])).toEqual([
      ['earlier', entry.row.id],
      ['later', null],
    ])
    await push(ana, edited(changes[0], { deleted: true }), loser)
    expect((await pulled(ana, changes[0])).row.deleted).toBe(true)
  })

  test('pages are capped by rows and by bytes', async () => {
    const { ana } = await setUp()
    const entries = (length, fields) =>
      Array.from({ length }, () => made('entries', fields))
    await push(ana, ...entries(SYNC_BATCH.rows))
    await push(ana, ...entries(20, { body: '😴'.repeat(20_000) }))
    expect(await pull(ana)).toMatchObject({ cursor: 500, latest: 520 })
    expect((await pull(ana, 500)).changes).toHaveLength(13)
  })

  test('a full account takes edits and deletes but no new rows, until a purge makes room', async () => {
    const { signUp, wait } = testServer(storage, {
      allowances: { textBytes: 20_000 },
    })
    const [ana, ben] = [await signUp(), await signUp()]
    const long = made('entries', { body: 'é'.repeat(10_000) })
    const another = made('entries')
    const refusals = async (user, ...changes) =>
      (await push(user, ...changes)).rejected.map(({ reason }) => reason)

    expect(await refusals(ana, long)).toEqual([])
    expect(await refusals(ana, long, another)).toEqual(['account_full'])
    expect(await refusals(ben, another)).toEqual([])
    const longer = edited(long, { body: 'é'.repeat(12_000) })
    expect(await refusals(ana, longer)).toEqual([])
    expect(
      await refusals(ana, edited(longer, { body: 'é'.repeat(13_000) }))
    ).toEqual(['account_full'])
    expect(await refusals(ana, edited(longer, { deleted: true }))).toEqual([])
    await wait(31 * DAY)
    expect(await refusals(ana, another)).toEqual([])
  })

  test('a row that is pushed again and again counts once', async () => {
    const ana = await testServer(storage, {
      allowances: { textBytes: 4000 },
    }).signUp()
    const changes = family()
    for (let count = 0; count < 5; count++) await push(ana, ...changes)
    expect((await push(ana, made('entries'))).rejected).toEqual([])
  })

  test('concurrent pushes skip no row for a reader between them', async () => {
    const { ana } = await setUp()
    async function write() {
      for (let count = 0; count < 25; count++)
        await push(ana, made('entries'), made('projects'))
    }
    let writing = true
    const writers = Promise.all([write(), write(), write(), write()]).finally(
      () => (writing = false)
    )
    const seen = new Set()
    for (let cursor = 0, last = false; !last;) {
      last = !writing
      const page = await pull(ana, cursor)
      page.changes.forEach(({ id }) => seen.add(id))
      cursor = page.cursor
      await setImmediate()
    }
    await writers
    expect(seen.size).toBe(200)
  })

  test('content goes 30 days after its delete arrived, and a stale push cannot restore it', async () => {
    const { ana, wait } = await setUp()
    const [entry, item, recording] = family()
    await push(ana, edited(entry, { deleted: true }, 100), item, recording)
    await wait(29 * DAY)
    await push(ana, entry)
    expect((await pulled(ana, entry)).row.body).toBe('secret body')
    await wait(DAY)
    await push(
      ana,
      edited(entry, { body: 'secret, stale' }, 50, 'b'),
      item,
      recording
    )

    expect(JSON.stringify(await pull(ana))).not.toContain('secret')
    expect((await pulled(ana, entry)).row).toBeNull()
    expect((await pulled(ana, recording)).row).toMatchObject({
      deleted: true,
      createdAt: recording.row.createdAt,
    })
  })

  test('an edit after the delete revives the entry, whichever side of the purge it lands', async () => {
    const { ana, wait } = await setUp()
    const families = Array.from({ length: 20 }, family)
    for (const [entry, ...children] of families)
      await push(ana, edited(entry, { deleted: true }, 100), ...children)
    await wait(DAY)
    const revive = ([entry, item]) =>
      push(ana, edited(entry, { urgent: true }, 200, 'b'), item)
    await Promise.all([wait(30 * DAY), ...families.slice(1).map(revive)])
    await revive(families[0])
    await wait(DAY)

    for (const [entry, item, recording] of families) {
      expect((await pulled(ana, entry)).row).toMatchObject({
        deleted: false,
        body: 'secret body',
      })
      expect((await pulled(ana, item)).row).toEqual(item.row)
      expect((await pulled(ana, recording)).row.deleted).toBe(true)
    }
  })
}
