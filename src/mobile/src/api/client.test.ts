import { afterEach, expect, test, vi } from 'vitest'
import { z } from 'zod'
import { createApi } from './client'

afterEach(() => vi.useRealTimers())

function clientOf(answer) {
  const lifetime = new AbortController()
  const account = { token: 'first', refusals: [] }
  const fetch = vi.fn(async (_url, init) => answer(init))
  const api = createApi(
    { url: 'http://localhost', fetch },
    {
      token: () => account.token,
      signal: lifetime.signal,
      onRefused: ({ code }, token) => account.refusals.push([code, token]),
    }
  )
  return { api, fetch, account, lifetime }
}

const refusal = (status, error, headers) =>
  Response.json({ error, message: '' }, { status, headers })

const silence = ({ signal }) =>
  new Promise((_, reject) => {
    signal.throwIfAborted()
    signal.addEventListener('abort', reject)
  })

test('sends JSON with the current token, and reads the reply through its schema', async () => {
  const { api, fetch, account } = clientOf(() =>
    Response.json({ kind: 'task', extra: 1 })
  )
  account.token = 'renewed'
  const reply = await api.request('POST', '/sort', {
    body: { transcript: 'café "x"' },
    reply: z.object({ kind: z.string() }),
  })
  expect(reply).toEqual({ kind: 'task' })
  expect(fetch.mock.calls).toMatchObject([
    [
      'http://localhost/sort',
      {
        method: 'POST',
        headers: {
          Authorization: 'Bearer renewed',
          'Content-Type': 'application/json',
        },
        body: '{"transcript":"café \\"x\\""}',
      },
    ],
  ])
})

test('sends no token before sign-in, and no content type without a body', async () => {
  const fetch = vi.fn(async () => new Response(null, { status: 204 }))
  const api = createApi({ url: 'http://localhost', fetch })
  expect(await api.request('GET', '/auth/methods')).toBeNull()
  expect(fetch.mock.calls[0][1].headers).toEqual({})
})

test("a refusal carries the server's code and its Retry-After", async () => {
  const { api } = clientOf(() =>
    refusal(429, 'rate_limited', { 'Retry-After': '90' })
  )
  await expect(api.request('GET', '/account')).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterMs: 90_000,
  })
})

test('a refusal names the token that was sent, not one that replaced it meanwhile', async () => {
  const { api, account } = clientOf(() => {
    account.token = 'renewed'
    return refusal(401, 'signed_out')
  })
  await expect(api.request('GET', '/account')).rejects.toThrow('signed_out')
  expect(account.refusals).toEqual([['signed_out', 'first']])
})

test.each([
  ['no network', () => Promise.reject(new TypeError('Network request failed'))],
  ["a hotel's sign-in page", () => new Response('<html>')],
  [
    "a proxy's 401",
    () => Response.json({ error: 'Unauthorized' }, { status: 401 }),
  ],
  ['a reply of the wrong shape', () => Response.json({ id: 7 })],
])('%s counts as unreachable, never as a refusal', async (_, answer) => {
  const { api, account } = clientOf(answer)
  await expect(
    api.request('GET', '/account', { reply: z.object({ id: z.string() }) })
  ).rejects.toThrow('unreachable')
  expect(account.refusals).toEqual([])
})

test('gives up on a silent server after 20 seconds', async () => {
  vi.useFakeTimers()
  const failed = vi.fn()
  clientOf(silence).api.request('GET', '/account').catch(failed)
  await vi.advanceTimersByTimeAsync(19_999)
  expect(failed).not.toHaveBeenCalled()
  await vi.advanceTimersByTimeAsync(1)
  expect(failed.mock.calls).toMatchObject([[{ code: 'unreachable' }]])
})

test('closing the account ends requests in flight and refuses later ones', async () => {
  const { api, lifetime } = clientOf(silence)
  const inFlight = api.request('GET', '/account')
  lifetime.abort()
  await expect(inFlight).rejects.toThrow('unreachable')
  await expect(api.request('GET', '/account')).rejects.toThrow('unreachable')
})
