import { randomUUID } from 'node:crypto'
import { createStore } from 'zustand'
import { createApi } from '@/api'
import { openDatabase } from '@/db'
import { FakeBilling } from '../../dev/standIns/FakeBilling'
import { FakeNotifier } from '../../dev/standIns/FakeNotifier'
import { FakeRecorder } from './FakeRecorder'
import { FakeSpeech } from './FakeSpeech'
import { MemoryFiles, memorySql, memoryStore } from './memoryStorage'

const unreachable = () =>
  Promise.reject(new TypeError('Network request failed'))

/** A phone in memory, with no server unless one is handed in. */
export function fakeServices(overrides = {}) {
  const files = new MemoryFiles()
  const flags = memoryStore()
  const seen = { haptics: [], failures: [], awake: 0 }
  return {
    seen,
    files,
    flags,
    sql: memorySql(),
    secrets: memoryStore(),
    recorder: new FakeRecorder(files),
    speech: new FakeSpeech(),
    player: {
      play: async () => {},
      seek: async () => {},
      stop: async () => {},
    },
    permissions: {
      microphone: async () => 'granted',
      requestMicrophone: async () => 'granted',
    },
    haptics: { play: (cue) => seen.haptics.push(cue) },
    keepAwake: {
      hold() {
        seen.awake += 1
        return () => (seen.awake -= 1)
      },
    },
    notifier: new FakeNotifier(flags),
    billing: new FakeBilling(flags),
    server: { url: 'http://localhost', fetch: unreachable },
    transfer: { upload: unreachable, download: unreachable },
    background: { run: (_notice, work) => work() },
    online: createStore(() => true),
    foreground: createStore(() => true),
    locale: {
      tag: 'en-GB',
      uses24HourClock: true,
      timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    log: {
      failure: (operation, error) => seen.failures.push({ operation, error }),
    },
    ...overrides,
  }
}

/** Opening it again on the same services is a restart of the app. */
export async function fakeSession(services = fakeServices(), user = {}) {
  const database = await openDatabase(services.sql, 'account.db', {
    deviceId: 'phone',
    now: () => Date.now(),
  })
  const lifetime = new AbortController()
  const audioFolder = 'audio/account'
  await services.files.makeFolder(audioFolder)
  return {
    services,
    database,
    audioFolder,
    user: createStore(() => ({
      id: randomUUID(),
      email: 'ana@example.com',
      createdAt: 0,
      isPremium: false,
      premiumExpiresAt: null,
      ...user,
    })),
    api: createApi(services.server, {
      token: () => 'token',
      signal: lifetime.signal,
      onRefused() {},
    }),
    signal: lifetime.signal,
    close() {
      lifetime.abort()
      return database.close()
    },
  }
}
