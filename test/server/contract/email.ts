import { DAY, HOUR, MINUTE } from '@voice-do-diary/core/time'
import { expect, test } from 'vitest'
import { newAddress, testServer } from '../support/testServer'

const times = (count, act) => Promise.all(Array.from({ length: count }, act))

export function emailContract(storage) {
  function setUp(overrides) {
    const server = testServer(storage, overrides)
    const email = newAddress()
    const start = () => server.call('POST', '/auth/email/start', { email })
    const verify = (code = server.codeFor(email)) =>
      server.call('POST', '/auth/email/verify', { email, code })
    const guess = () =>
      verify(server.codeFor(email) === '000000' ? '000001' : '000000')
    return { ...server, email, start, verify, guess }
  }

  test('takes the address and code as people type them, once', async () => {
    const { call, client, email, codeFor, verify } = setUp()
    await call('POST', '/auth/email/start', {
      email: ` ${email.toUpperCase()} `,
    })
    const { body } = await verify(codeFor(email).replace(/^.../, '$& '))
    expect(Buffer.from(body.token, 'base64url')).toHaveLength(32)
    expect((await client(body.token)('GET', '/account')).body).toMatchObject({
      email,
      isPremium: false,
    })
    expect((await verify()).body.error).toBe('code_invalid')
  })

  test('answers alike for every address, and makes the account only at verification', async () => {
    const { email, start, verify } = setUp()
    const unknown = await start()
    expect(await storage.stores.users.findByEmail(email)).toBeUndefined()
    const first = await verify()
    const known = await start()
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body])
    expect((await verify()).body.user.id).toBe(first.body.user.id)
  })

  test('a code ends after ten minutes, or when another is sent', async () => {
    const { email, codeFor, start, verify, clock } = setUp()
    await start()
    const older = codeFor(email)
    while (codeFor(email) === older) await start()
    expect((await verify(older)).status).toBe(400)
    clock.time += 10 * MINUTE
    expect((await verify()).status).toBe(400)
  })

  test.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i parallel wrong guesses, the right code gets %i',
    async (count, status) => {
      const { start, verify, guess } = setUp()
      await start()
      await times(count, guess)
      expect((await verify()).status).toBe(status)
    }
  )

  test('one of many parallel right guesses signs in', async () => {
    const { start, verify } = setUp()
    await start()
    const replies = await times(8, () => verify())
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1)
  })

  test('ten failures lock an address for a day', async () => {
    const { start, verify, guess, wait } = setUp()
    await start()
    const replies = await times(40, guess)
    expect(replies.filter(({ status }) => status === 400)).toHaveLength(10)
    await start()
    expect((await verify()).headers['retry-after']).toBe('86400')
    await wait(DAY)
    await start()
    expect((await verify()).status).toBe(200)
  })

  test('five sends an hour hold across instances', async () => {
    const { email, start, mails, wait } = setUp()
    await times(5, start)
    const other = await testServer(storage).call('POST', '/auth/email/start', {
      email,
    })
    expect([other.status, mails.length]).toEqual([429, 5])
    await wait(HOUR)
    expect((await start()).status).toBe(204)
  })

  test('limits each client, and believes only listed proxies about who that is', async () => {
    const { client } = setUp({
      allowances: { signInRequestsAnHour: 1 },
      trustedProxies: ['192.0.2.0/28'],
    })
    async function from(remoteAddress, claimed) {
      const reply = await client(null, { remoteAddress })(
        'POST',
        '/auth/email/start',
        { email: newAddress() },
        { 'x-forwarded-for': claimed }
      )
      return reply.status
    }
    expect(await from('192.0.2.1', '198.51.100.1')).toBe(204)
    expect(await from('192.0.2.1', '198.51.100.2')).toBe(204)
    expect(await from('192.0.2.2', '198.51.100.9, 198.51.100.1')).toBe(429)
    expect(await from('203.0.113.1', '198.51.100.3')).toBe(204)
    expect(await from('203.0.113.1', '198.51.100.4')).toBe(429)
    expect(await from('192.0.2.1', '2001:db8::1')).toBe(204)
    expect(await from('192.0.2.1', '2001:db8::2')).toBe(429)
  })

  test('says when the mail could not be sent, without logging the address', async () => {
    const { start, logs, email } = setUp({
      mailer: { send: ({ to }) => Promise.reject(new Error(`550 ${to}`)) },
    })
    expect((await start()).body.error).toBe('mail_failed')
    expect(JSON.stringify(logs)).not.toContain(email)
    expect(logs).toContainEqual(
      expect.objectContaining({ event: 'code_send', outcome: 'failure' })
    )
  })

  test('a token ends on sign-out or after a year, and leaves the others alone', async () => {
    const { signUp, email, clock } = setUp()
    const [phone, tablet] = [await signUp({ email }), await signUp({ email })]
    await phone.call('DELETE', '/auth/session')
    expect((await phone.call('GET', '/account')).body.error).toBe('signed_out')
    expect((await tablet.call('GET', '/account')).status).toBe(200)
    clock.time += 365 * DAY
    expect((await tablet.call('GET', '/account')).body.error).toBe('signed_out')
  })
}
