import { createStore } from 'zustand'
import { createApi } from '@/api'
import { openDatabase } from '@/db'
import { createSync } from '@/features/sync/engine/createSync'
import { fakeServices } from '../../fakes/fakeSession'
import { rowOf } from './rows'

/** The app's database and sync engine, signed in to a server. */
export async function syncedPhone({
  server,
  token,
  deviceId = 'a',
  now = () => Date.now(),
  ...overrides
}) {
  const services = fakeServices({ server, ...overrides })
  const database = await openDatabase(services.sql, 'account', {
    deviceId,
    now,
  })
  const { signal } = new AbortController()
  const signIns = createStore(() => ({ expired: false }))
  const api = createApi(server, { token: () => token, signal, onRefused() {} })
  return {
    ...createSync({ services, database, api, signal }, signIns),
    services,
    database,
    signIns,
    async add(table, fields) {
      const row = rowOf(table, fields)
      await database.write((it) => it.insert(table, row))
      return row.id
    },
    edit: (table, id, patch) =>
      database.write((it) => it.update(table, id, patch)),
    live: (table) => database.select(table, 'WHERE deleted = 0 ORDER BY id'),
  }
}
