import { readFile } from 'node:fs/promises'
import { request } from 'node:http'
import { once } from 'node:events'
import { join } from 'node:path'
import pg from 'pg'
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest'
import { createThrowawayDatabase } from '../../dev/server/postgresServer'
import { buildProduction, httpClient } from './support/production'
import { made, pull, push } from './support/rows'
import { newAddress } from './support/testServer'

let production, server
beforeAll(async () => {
  production = await buildProduction()
  server = await production.start()
})
afterAll(() => production.remove())

const on = ({ url }, user) => ({ ...user, call: httpClient(url, user?.token) })
const SOON = { timeout: 20_000 }

/** Sends the start of an upload, and waits until the server is writing it. */
async function beginUpload(instance) {
  const user = on(instance, await production.signUp({ premium: true }))
  const entry = made('entries', { title: 'A private thought' })
  const recording = made('recordings', { entryId: entry.row.id })
  await push(user, entry, recording)
  const upload = request(`${instance.url}/media/${recording.row.id}.aac`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'audio/aac',
    },
  })
  upload.on('error', () => {})
  upload.write('first half')
  await expect
    .poll(() => production.storage.filesOf(user), SOON)
    .toHaveLength(1)
  async function finish(rest = 'second half') {
    const [response] = await once(upload.end(rest), 'response')
    return response.resume().statusCode
  }
  return { user, entry, upload, finish }
}

test('holds nothing from development', async () => {
  const bundle = await readFile(join(production.folder, 'main.js'), 'utf8')
  expect(bundle).not.toMatch(/\/dev\/|fake-receipt|for development only/)
  const ana = on(server, await production.signUp())
  const receipt = 'fake-receipt:9999999999999'
  expect(
    (await ana.call('POST', '/account/receipt', { receipt })).body.error
  ).toBe('receipt_invalid')
  expect((await ana.call('GET', '/auth/methods')).body.passkeys).toBe(false)
  await production.run(['operator.js', 'grant-premium', ana.email])
  expect((await ana.call('GET', '/account')).body.isPremium).toBe(true)
})

test('names each bad setting, and no value', async () => {
  const failure = await production
    .run(['main.js'], { SECRET_KEY: 'hunter2', MEDIA_FOLDER: '' })
    .catch((error) => error)
  expect(failure.code).toBe(1)
  expect(failure.stderr).toMatch(/SECRET_KEY[^]*MEDIA_FOLDER/)
  expect(failure.stderr).not.toContain('hunter2')
})

test('will not start on a database that cannot hold every character', async () => {
  const database = await createThrowawayDatabase('LATIN1')
  onTestFinished(database.drop)
  await expect(
    production.run(['operator.js', 'change-epoch'], {
      DATABASE_URL: database.url,
    })
  ).rejects.toThrow(/LATIN1.*UTF8/)
})

test('two instances start together on an empty database and share a sign-in', async () => {
  const database = await createThrowawayDatabase()
  onTestFinished(database.drop)
  const start = () => production.start({ DATABASE_URL: database.url })
  const [first, second] = await Promise.all([start(), start()])
  const email = newAddress()
  await on(first).call('POST', '/auth/email/start', { email })
  const [code] = /\d{6}/.exec(production.mails[0].text)
  const signIn = await on(second).call('POST', '/auth/email/verify', {
    email,
    code,
  })
  expect(
    (await on(first, signIn.body).call('GET', '/account')).body.email
  ).toBe(email)
  expect([await first.stop(), await second.stop('SIGINT')]).toEqual([0, 0])
})

test('killed mid-push, it loses nothing it acknowledged and keeps no half of a push', async () => {
  const doomed = await production.start()
  const ana = await production.signUp()
  const acknowledged = []
  async function pushUntilKilled() {
    for (;;) {
      const changes = [made('entries'), made('entries'), made('entries')]
      expect((await push(on(doomed, ana), ...changes)).rejected).toEqual([])
      acknowledged.push(...changes.map(({ row }) => row.id))
      if (acknowledged.length > 90) void doomed.stop('SIGKILL')
    }
  }
  await Promise.allSettled(Array.from({ length: 6 }, pushUntilKilled))

  const kept = (await pull(on(server, ana))).changes.map(({ id }) => id)
  expect(acknowledged.length).toBeGreaterThan(90)
  expect(kept).toEqual(expect.arrayContaining(acknowledged))
  expect(kept.length % 3).toBe(0)
})

test('asked to stop, it finishes the request in hand', async () => {
  const stopping = await production.start()
  const { finish } = await beginUpload(stopping)
  const exit = stopping.stop()
  const isReady = () =>
    on(stopping)
      .call('GET', '/health/ready')
      .then(
        ({ status }) => status === 200,
        () => false
      )
  await expect.poll(isReady, SOON).toBe(false)
  expect([await finish(), await exit]).toEqual([204, 0])
})

test('an upload that is cut off, or grows too large, leaves no file', async () => {
  const cut = await beginUpload(server)
  cut.upload.destroy()
  await expect
    .poll(() => production.storage.filesOf(cut.user), SOON)
    .toEqual([])

  const large = await beginUpload(server)
  expect(await large.finish(Buffer.alloc(13 * 1024 * 1024))).toBe(413)
  expect(await production.storage.filesOf(large.user)).toEqual([])
})

test('a deleted account leaves nothing in any table or in the media folder', async () => {
  const { user, entry, finish } = await beginUpload(server)
  await finish()
  const client = new pg.Client(production.storage.databaseUrl)
  await client.connect()
  onTestFinished(() => client.end())
  async function traces() {
    const { rows: tables } = await client.query(
      `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`
    )
    let dump = ''
    for (const { tablename } of tables)
      dump += JSON.stringify((await client.query(`TABLE ${tablename}`)).rows)
    return [user.id, user.email, entry.row.id, user.token].filter((it) =>
      dump.includes(it)
    )
  }

  expect(await traces()).toEqual([user.id, user.email, entry.row.id])
  await user.call('DELETE', '/account')
  expect(await traces()).toEqual([])
  expect(await production.storage.filesOf(user)).toEqual([])
})
