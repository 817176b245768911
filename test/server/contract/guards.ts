import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { addFaults } from '../../../dev/server/faults'
import { made, pull, push } from '../support/rows'
import { newAddress, testServer } from '../support/testServer'

const JSON_TYPE = { 'content-type': 'application/json' }

/** Read from the server itself, so that a new route cannot escape these tests. */
async function routesOf(app) {
  await app.ready()
  return Object.entries(app.swagger().paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => ({
      method: method.toUpperCase(),
      url: path.replace(/{.*}/, randomUUID()),
    }))
  )
}

export function guardContract(storage) {
  test.each([undefined, 'made-up'])(
    'only sign-in, health and association answer the token %s',
    async (token) => {
      const { app, client } = testServer(storage)
      const open = []
      for (const { method, url } of await routesOf(app))
        if ((await client(token)(method, url)).status !== 401) open.push(url)
      expect(open.sort()).toEqual([
        '/.well-known/apple-app-site-association',
        '/.well-known/assetlinks.json',
        '/auth/email/start',
        '/auth/email/verify',
        '/auth/methods',
        '/auth/passkey/options',
        '/auth/passkey/verify',
        '/health/live',
        '/health/ready',
      ])
    }
  )

  test('refuses malformed and oversized bodies', async () => {
    const { app, signUp } = testServer(storage)
    const ana = await signUp({ premium: true })
    for (const { method, url } of await routesOf(app)) {
      if (method === 'GET') continue
      const errorFor = async (body) =>
        (await ana.call(method, url, body, JSON_TYPE)).body.error
      const wrongShapes =
        method === 'POST' ? ['', 'null', '[]', '{}', '"text"'] : []
      for (const body of ['{"cut', '{"__proto__":{"a":1}}', ...wrongShapes])
        expect(await errorFor(body), `${url} ${body}`).toBe('invalid_request')
      expect(await errorFor(`"${'a'.repeat(3_000_000)}"`), url).toBe(
        url.startsWith('/media') ? 'invalid_request' : 'too_large'
      )
    }
    expect((await ana.call('GET', '/media/%')).body.error).toBe(
      'invalid_request'
    )
    for (const since of ['-1', '1.5', 'x', '1e30'])
      expect((await pull(ana, since)).error).toBe('invalid_request')
    expect((await push(ana, ...Array(501).fill({}))).error).toBe(
      'invalid_request'
    )
    expect((await ana.call('DELETE', '/auth/passkeys/x')).status).toBe(400)
  })

  test('limits each account across its routes, and says when to return', async () => {
    const { signUp } = testServer(storage, {
      allowances: { requestsAMinute: 2 },
    })
    const [ana, ben] = [await signUp(), await signUp()]
    await push(ana)
    await pull(ana)
    const { body, headers } = await ana.call('GET', '/account')
    expect(body.error).toBe('rate_limited')
    expect(Number(headers['retry-after'])).toBeGreaterThan(0)
    expect((await ben.call('GET', '/account')).status).toBe(200)
  })

  test('logs hold no text, code, token, address or URL', async () => {
    const accounts = { ...storage.stores.accounts }
    const { call, client, codeFor, logs } = testServer({
      ...storage,
      stores: { ...storage.stores, accounts },
    })
    const email = newAddress()
    await call('POST', '/auth/email/start', { email })
    const code = codeFor(email)
    const { token, user } = (
      await call('POST', '/auth/email/verify', { email, code })
    ).body
    const ana = { call: client(token) }
    const entry = made('entries', { title: 'secret' })
    await push(ana, entry)
    await pull(ana, 'secret')
    await ana.call('POST', '/sort', { transcript: 'secret' })
    await ana.call('POST', '/sync/push', '{secret', JSON_TYPE)
    for (const url of [
      '/secret',
      '/media/secret',
      '/media/secret%',
      `/account?token=${token}`,
    ])
      await ana.call('GET', url)
    accounts.lock = () =>
      Promise.reject(new Error('Failing row contains (secret)'))
    expect(await push(ana, entry)).toEqual({
      error: 'server_error',
      message: 'Something went wrong on our side',
    })

    const written = JSON.stringify(
      logs.map(({ time, pid, userId, hostname, ...line }) => line)
    )
    for (const secret of ['secret', email, code, token, '127.0.0.1'])
      expect(written).not.toContain(secret)
    for (const line of [
      { event: 'code_verify', outcome: 'success', userId: user.id },
      { event: 'media_download', outcome: 'denied', error: 'not_found' },
      { route: '/sync/push', status: 500, error: 'server_error' },
    ])
      expect(logs).toContainEqual(expect.objectContaining(line))
  })

  test('is alive but not ready without its storage', async () => {
    const media = { ...storage.media }
    const { call } = testServer({ ...storage, media })
    expect((await call('GET', '/health/ready')).status).toBe(200)
    media.check = () => Promise.reject(new Error('Unmounted'))
    expect((await call('GET', '/health/ready')).status).toBe(503)
    expect((await call('GET', '/health/live')).status).toBe(200)
  })

  test('in development, can be set to delay, fail or refuse', async () => {
    const { app, call, signUp } = testServer(storage)
    addFaults(app)
    const [ana, ben] = [await signUp(), await signUp()]
    await call('PUT', '/dev/fault', { mode: 'fail', token: ana.token })
    expect([(await pull(ana)).error, (await pull(ben)).error]).toEqual([
      'server_error',
      undefined,
    ])
    await call('PUT', '/dev/fault', { mode: 'refuse', ms: 7000 })
    expect((await ben.call('GET', '/account')).headers['retry-after']).toBe('7')
    await call('PUT', '/dev/fault', { mode: 'delay', ms: 200, path: '/sync' })
    const began = performance.now()
    expect((await pull(ben)).changes).toEqual([])
    expect(performance.now() - began).toBeGreaterThan(150)
  })
}
