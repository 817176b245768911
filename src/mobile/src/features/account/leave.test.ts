import { newEntry } from '@voice-do-diary/core/model'
import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { insertRecording } from '@/db'
import { fakeServices } from '../../../../../test/fakes/fakeSession'
import { accountFlag, openAccountStorage } from '../auth/accountStorage'
import { clearDeparted } from '../auth/departure'
import { openSession } from '../auth/openSession'
import { createSignInStore } from '../auth/signInStore'
import { countUnbackedRecordings, deleteAccount, signOut } from './leave'

const user = {
  id: randomUUID(),
  email: 'ana@example.com',
  createdAt: 0,
  isPremium: false,
  premiumExpiresAt: null,
}
const INTACT = {
  signedIn: true,
  entries: 1,
  files: 1,
  reminders: 1,
  offer: 'due',
}
const HIDDEN = { ...INTACT, signedIn: false, reminders: 0 }
const ERASED = { ...HIDDEN, entries: 0, files: 0, offer: null }

const agrees = async () => new Response(null, { status: 204 })
const offline = () => Promise.reject(new TypeError('Network request failed'))
const refuses = (error) => async () =>
  Response.json({ error, message: '' }, { status: 401 })

async function addDream({ database, services, audioFolder }) {
  const [entryId, id] = [randomUUID(), randomUUID()]
  const path = `${audioFolder}/${id}.aac`
  await services.files.append(path, new Uint8Array(8))
  await database.write(async (transaction) => {
    await transaction.insert(
      'entries',
      newEntry({ id: entryId, kind: 'dream', title: 'Flying', createdAt: 1 })
    )
    await insertRecording(transaction, path, {
      id,
      entryId,
      mediaType: 'audio/aac',
      durationSec: 2,
      sizeBytes: 8,
      levels: [],
      transcript: '',
      createdAt: 1,
    })
  })
  return { entryId, id }
}

async function usedPhone(fetch) {
  const services = fakeServices({ server: { url: 'http://localhost', fetch } })
  const signIns = createSignInStore(services)
  const signIn = { token: 'token', user }
  await signIns.accept(signIn)
  await clearDeparted(services, user.id)
  const session = await openSession(services, signIns, signIn)
  await addDream(session)
  await services.flags.set(accountFlag('passkeyOffer', user.id), 'due')
  await services.notifier.schedule('reminder', Date.now() + 60_000, {
    title: 'Flying',
    body: '',
  })
  return { services, signIns, session }
}

async function launch(services) {
  const signIns = createSignInStore(services)
  await signIns.restore()
  const { signIn } = signIns.state.getState()
  await clearDeparted(services, signIn?.user.id ?? null)
  return signIn
}

async function afterRestart({ services, session }) {
  if (!session.signal.aborted) await session.close()
  const signIn = await launch(services)
  const { database } = await openAccountStorage(services, user.id)
  return {
    signedIn: signIn?.user.id === user.id,
    entries: (await database.select('entries', '')).length,
    files: services.files.contents.size,
    reminders: (await services.notifier.pending()).length,
    offer: await services.flags.get(accountFlag('passkeyOffer', user.id)),
  }
}

test.each([
  ['keep', HIDDEN],
  ['remove', ERASED],
])(
  'signing out works offline, with the choice to %s the data',
  async (data, left) => {
    const phone = await usedPhone(offline)
    await signOut(phone.session, phone.signIns, data)
    expect(await afterRestart(phone)).toEqual(left)
  }
)

test("a second account ends the first one's reminders and keeps its data", async () => {
  const phone = await usedPhone(agrees)
  await phone.signIns.accept({
    token: 'other',
    user: { ...user, id: randomUUID(), email: 'ben@example.com' },
  })
  const { services, signIns } = phone
  const second = await openSession(
    services,
    signIns,
    signIns.state.getState().signIn
  )
  expect(await second.database.select('entries', '')).toEqual([])
  expect(await afterRestart(phone)).toEqual(HIDDEN)
})

test.each([
  ['the connection is back', ({ online }) => online.setState(true)],
  ['the next launch', launch],
])('a token that was given up offline is revoked at %s', async (_, resume) => {
  const revoked = []
  let server = offline
  const { services, session, signIns } = await usedPhone((...request) =>
    server(...request)
  )
  services.online.setState(false)
  await signOut(session, signIns, 'remove')
  server = (url, { method, headers }) => {
    revoked.push(`${method} ${url} ${headers.Authorization}`)
    return agrees()
  }
  await resume(services)
  await expect
    .poll(() => revoked)
    .toEqual(['DELETE http://localhost/auth/session Bearer token'])
  await expect.poll(() => services.secrets.get('unrevoked')).toBeNull()
})

test('an account that the server lost keeps its diary on signing in again', async () => {
  const phone = await usedPhone(refuses('signed_out'))
  const { services, signIns } = phone
  const anew = { token: 'other', user: { ...user, id: randomUUID() } }
  await signIns.accept(anew)
  await phone.session.close()
  await signIns.forget()
  await signIns.accept(anew)
  const session = await openSession(services, signIns, anew)
  await addDream(session)
  expect(await session.database.select('entries', '')).toHaveLength(2)

  await signOut(session, signIns, 'remove')
  expect(await afterRestart({ services, session })).toEqual(ERASED)
})

test("a phone set up from another's backup does not edit under its id", async () => {
  const first = await usedPhone(agrees)
  const services = fakeServices({ flags: first.services.flags })
  const signIns = createSignInStore(services)
  const signIn = { token: 'other', user }
  await signIns.restore()
  await signIns.accept(signIn)
  const { database } = await openSession(services, signIns, signIn)
  expect(database.editor.deviceId).not.toBe(
    first.session.database.editor.deviceId
  )
})

test('a late reply about the user does not undo a sign-out', async () => {
  const phone = await usedPhone(agrees)
  await Promise.all([phone.signIns.forget(), phone.signIns.updateUser(user)])
  expect(await afterRestart(phone)).toEqual(HIDDEN)
})

test.each([
  ['agrees', agrees],
  ['had deleted it already', refuses('account_deleted')],
])(
  'deleting the account erases the phone when the server %s',
  async (_, server) => {
    const phone = await usedPhone(server)
    await deleteAccount(phone.session, phone.signIns)
    expect(phone.signIns.state.getState().erased).toBe('deleted')
    expect(await afterRestart(phone)).toEqual(ERASED)
  }
)

test.each([
  ['unreachable', offline],
  ['signed_out', refuses('signed_out')],
  ['not_found', refuses('not_found')],
  ['server_error', refuses('server_error')],
])('the answer %s erases nothing', async (code, server) => {
  const phone = await usedPhone(server)
  await expect(deleteAccount(phone.session, phone.signIns)).rejects.toThrow(
    code
  )
  expect(phone.signIns.state.getState().expired).toBe(code === 'signed_out')
  expect(await afterRestart(phone)).toEqual(INTACT)
})

test('"account deleted" in answer to any request erases another device', async () => {
  const phone = await usedPhone(refuses('account_deleted'))
  await expect(phone.session.api.request('GET', '/sync/pull')).rejects.toThrow()
  await expect.poll(() => phone.signIns.state.getState().signIn).toBeNull()
  expect(await afterRestart(phone)).toEqual(ERASED)
})

/** The same phone, whose storage stops answering after `steps` calls. */
function killedAfter(steps, services) {
  const mortal = (port) =>
    new Proxy(port, {
      get:
        (_, name) =>
        async (...values) => {
          if (steps-- <= 0) throw new Error('Killed')
          return port[name](...values)
        },
    })
  const ports = ['flags', 'secrets', 'sql', 'files', 'notifier']
  return {
    ...services,
    ...Object.fromEntries(ports.map((name) => [name, mortal(services[name])])),
  }
}

test('an erasure killed at any step is completed by the next launch', async () => {
  let kills = 0
  for (let steps = 1; kills === steps - 1; steps++) {
    const phone = await usedPhone(agrees)
    await phone.session.close()
    const dying = killedAfter(steps, phone.services)
    const signIns = createSignInStore(dying)
    signIns.state.setState(phone.signIns.state.getState())
    await signIns
      .erase(user.id, 'deleted')
      .then(() => clearDeparted(dying, null))
      .catch(() => kills++)
    expect(await afterRestart(phone), `after ${steps} steps`).toEqual(ERASED)
  }
  expect(kills).toBeGreaterThan(5)
})

test('audio counts as only here until it is backed up or deleted', async () => {
  const { session } = await usedPhone(offline)
  const [backedUp, deleted] = [await addDream(session), await addDream(session)]
  expect(await countUnbackedRecordings(session.database)).toBe(3)
  await session.database.write(async (transaction) => {
    await transaction.update('entries', deleted.entryId, { deleted: true })
    transaction.run(
      'recordings',
      "UPDATE recordings SET remoteKey = 'key' WHERE id = ?",
      [backedUp.id]
    )
  })
  expect(await countUnbackedRecordings(session.database)).toBe(1)
})
