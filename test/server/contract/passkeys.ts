import { MINUTE } from '@voice-do-diary/core/time'
import { expect, test } from 'vitest'
import {
  assertion,
  createAuthenticator,
  registration,
} from '../support/authenticator'
import { testServer } from '../support/testServer'

const verify = (call, body) => call('POST', '/auth/passkey/verify', body)
const listOf = async (user) => (await user.call('GET', '/auth/passkeys')).body

export function passkeyContract(storage) {
  async function setUp(overrides, context) {
    const server = testServer(storage, overrides)
    const ana = await server.signUp()
    const passkey = createAuthenticator()
    const added = await verify(
      ana.call,
      await registration(ana.call, passkey, context)
    )
    expect(added.status).toBe(204)
    const signIn = async (how = context, key = passkey) =>
      verify(server.call, await assertion(server.call, key, how))
    return { ...server, ana, passkey, signIn }
  }

  test('signs in, is listed, and stops working once removed', async () => {
    const { ana, signIn, clock } = await setUp()
    expect((await signIn()).body.user.id).toBe(ana.id)
    const list = await listOf(ana)
    expect(list).toEqual([
      { id: expect.any(String), createdAt: clock.time, lastUsedAt: clock.time },
    ])
    await ana.call('DELETE', `/auth/passkeys/${list[0].id}`)
    expect((await signIn()).body.error).toBe('passkey_invalid')
  })

  test('a challenge works once, for five minutes', async () => {
    const { call, passkey, clock } = await setUp()
    const answer = await assertion(call, passkey)
    const replies = await Promise.all([
      verify(call, answer),
      verify(call, answer),
    ])
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400])
    const late = await assertion(call, passkey)
    clock.time += 5 * MINUTE
    expect((await verify(call, late)).status).toBe(400)
  })

  test('refuses another origin, domain or key, and an unverified user', async () => {
    const { signIn, passkey } = await setUp()
    for (const reply of [
      await signIn({ origin: 'https://elsewhere.example' }),
      await signIn({ domain: 'elsewhere.example' }),
      await signIn({ verified: false }),
      await signIn({}, createAuthenticator(passkey.id)),
    ])
      expect(reply.body.error).toBe('passkey_invalid')
  })

  test('only the signed-in user can add or remove theirs', async () => {
    const { ana, call, signUp, passkey } = await setUp()
    const ben = await signUp()
    const anonymous = await call('POST', '/auth/passkey/options', {
      purpose: 'register',
    })
    expect(anonymous.status).toBe(401)
    const anas = () => registration(ana.call, createAuthenticator())
    expect((await verify(call, await anas())).status).toBe(401)
    expect((await verify(ben.call, await anas())).status).toBe(400)
    const sameId = await registration(ben.call, createAuthenticator(passkey.id))
    expect((await verify(ben.call, sameId)).status).toBe(400)

    const [{ id }] = await listOf(ana)
    expect((await ben.call('DELETE', `/auth/passkeys/${id}`)).status).toBe(404)
    expect([await listOf(ben), (await listOf(ana)).length]).toEqual([[], 1])
  })

  test('works while codes are locked out', async () => {
    const { ana, call, signIn } = await setUp()
    const guess = () =>
      call('POST', '/auth/email/verify', { email: ana.email, code: '000000' })
    for (let count = 0; count < 10; count++) await guess()
    expect((await guess()).status).toBe(429)
    expect((await signIn()).status).toBe(200)
  })

  test('goes with the account', async () => {
    const { ana, signIn } = await setUp()
    await ana.call('DELETE', '/account')
    expect((await signIn()).body.error).toBe('passkey_invalid')
  })

  test("serves the association files, and takes the Android app's origin", async () => {
    const fingerprint = Array(32).fill('AB').join(':')
    const { call, signIn } = await setUp(
      {
        relyingParty: {
          domain: 'diary.example',
          webOrigin: 'https://diary.example',
          appleAppIds: ['ABCDE12345.example.diary'],
          android: {
            packageName: 'example.diary',
            fingerprints: [fingerprint],
          },
        },
      },
      {
        domain: 'diary.example',
        origin: `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`,
      }
    )
    expect((await signIn()).status).toBe(200)
    const apple = await call('GET', '/.well-known/apple-app-site-association')
    expect(apple.body).toEqual({
      webcredentials: { apps: ['ABCDE12345.example.diary'] },
    })
    const android = await call('GET', '/.well-known/assetlinks.json')
    expect(android.body[0].target.sha256_cert_fingerprints).toEqual([
      fingerprint,
    ])
  })

  test('is off until a domain is configured', async () => {
    const { call } = testServer(storage, { relyingParty: null })
    expect((await call('GET', '/auth/methods')).body).toEqual({
      passkeys: false,
    })
    const reply = await call('POST', '/auth/passkey/options', {
      purpose: 'signIn',
    })
    expect(reply.status).toBe(404)
  })
}
