import { randomUUID } from 'node:crypto'
import { buildApp } from '../../../src/backend/src/app/buildApp'
import { runUpkeep } from '../../../src/backend/src/app/upkeep'
import { startSession } from '../../../src/backend/src/features/auth'
import { devSettings } from '../../../dev/server/devSettings'

export const ORIGIN = 'http://localhost:5173'

/** The real routes on the given storage, with a clock to move and no socket. */
export function testServer({ stores, media }, overrides = {}) {
  const clock = { time: Date.parse('2027-03-01T08:00:00Z') }
  const mails = []
  const logs = []
  const settings = devSettings(ORIGIN)
  const dependencies = {
    ...settings,
    stores,
    media,
    now: () => clock.time,
    mailer: { send: async (mail) => void mails.unshift(mail) },
    ...overrides,
    allowances: { ...settings.allowances, ...overrides.allowances },
  }
  const app = buildApp(dependencies, {
    level: overrides.logsFrom ?? 'info',
    stream: { write: (line) => void logs.push(JSON.parse(line)) },
  })

  function client(token, defaults = {}) {
    return async (method, url, payload, headers) => {
      const reply = await app.inject({
        ...defaults,
        method,
        url,
        payload,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
      })
      const isJson = reply.headers['content-type']?.includes('json')
      return {
        status: reply.statusCode,
        headers: reply.headers,
        body: isJson ? reply.json() : reply.rawPayload,
      }
    }
  }

  return {
    app,
    dependencies,
    clock,
    mails,
    logs,
    client,
    call: client(),
    codeFor: (email) =>
      /\d{6}/.exec(mails.find(({ to }) => to === email).text)[0],
    /** Lets time pass, and upkeep run. */
    async wait(ms) {
      clock.time += ms
      await runUpkeep(dependencies, app.log)
    },
    async signUp({ email = newAddress(), premium = false } = {}) {
      const { id } = await stores.users.findOrCreate(email, clock.time)
      const user = await stores.users.setPremium(id, {
        isPremium: premium,
        premiumExpiresAt: null,
      })
      const { token } = await startSession(dependencies, user)
      return { ...user, token, call: client(token) }
    },
    /** What the app's `Server` port calls. */
    async fetch(url, { method, headers, body }) {
      const reply = await app.inject({ url, method, headers, payload: body })
      return {
        status: reply.statusCode,
        ok: reply.statusCode < 300,
        headers: { get: (name) => reply.headers[name.toLowerCase()] ?? null },
        json: async () => reply.json(),
      }
    },
  }
}

export const newAddress = () => `ana.${randomUUID().slice(0, 8)}@example.com`
