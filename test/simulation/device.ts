import { createApi } from '@/api'
import { openDatabase } from '@/db'
import { createSync } from '@/features/sync/engine/createSync'
import { memorySql } from '../fakes/memoryStorage'

class Killed extends Error {}

const always = (value) => ({ getState: () => value })

/** The app's database and sync engine, on a phone that can die at any step. */
export async function createDevice({ deviceId, now, fetch, onFailure }) {
  const disk = memorySql()
  let stepsLeft = Infinity
  function step() {
    if (stepsLeft-- <= 0) throw new Killed()
  }
  /** Can die before it takes effect, or after and unheard. */
  const mortal =
    (work) =>
    async (...args) => {
      step()
      const result = await work(...args)
      step()
      return result
    }
  const sql = {
    async open(name) {
      const { query, batch, close } = await disk.open(name)
      return { query: mortal(query), batch: mortal(batch), close }
    },
  }

  let engine
  async function launch() {
    stepsLeft = Infinity
    device.database = await openDatabase(sql, 'account', { deviceId, now })
    const log = {
      failure: (_, error) => error instanceof Killed || onFailure(error),
    }
    engine = createSync(
      {
        database: device.database,
        api: createApi({ url: '', fetch: mortal(fetch) }),
        signal: new AbortController().signal,
        services: {
          log,
          online: { getState: () => device.offlineUntil <= now() },
          foreground: always(true),
        },
      },
      always({ expired: false })
    )
  }

  const device = {
    deviceId,
    now,
    database: undefined,
    offlineUntil: 0,
    syncing: false,
    /** Resolves to 'killed', or to whether the round ended well. */
    async sync(killAfterSteps = Infinity) {
      stepsLeft = killAfterSteps
      device.syncing = true
      const synced = await engine.syncNow()
      device.syncing = false
      const killed = stepsLeft < 0
      stepsLeft = Infinity
      if (killed) await launch()
      return killed ? 'killed' : synced
    },
    /** A user's edit in the middle of a round, which the kill waits for. */
    async undisturbed(work) {
      const left = stepsLeft
      stepsLeft = Infinity
      await work()
      stepsLeft = left
    },
    discard: () => disk.remove('account'),
  }
  await launch()
  return device
}
