import { DAY, HOUR, MINUTE, SECOND } from '@voice-do-diary/core/time'
import { testServer } from '../server/support/testServer'
import { createDevice } from './device'
import { createDice } from './dice'
import { createUser } from './user'
import { divergences, keyOf, leftovers, losses, rowsOn } from './verdict'

const STEPS = 110
const EVERYTHING = { rows: 1e6, bytes: 1e9 }
const CLOCK_ERRORS = [0, 3 * SECOND, -5 * MINUTE, 2 * HOUR, -DAY, 2 * DAY]

/** Three phones and the real server, through a run of troubles that a seed decides. */
export function createSimulator({ stores, media }) {
  const tally = {
    edits: 0,
    rounds: 0,
    kills: 0,
    lostReplies: 0,
    latePushes: 0,
    restores: 0,
    purges: 0,
    revivalsAfterPurge: 0,
    conflictCopies: 0,
  }
  const { accounts } = stores
  // Short pages, so that pulls are cut off and overtaken half-way.
  const pageCap = { ...EVERYTHING }
  const page = (userId, since) => accounts.page(userId, since, pageCap)
  const server = testServer(
    { media, stores: { ...stores, accounts: { ...accounts, page } } },
    { logsFrom: 'error' }
  )
  const start = server.clock.time

  async function simulate(seed) {
    const dice = createDice(seed)
    const user = createUser(dice)
    // A backup from before a purge would rightly bring rows back, so a run has one or the other.
    const hasRestores = seed % 5 === 0
    const problems = []
    const purged = new Map()
    const latePushes = []
    let troubled = true
    let backup = []
    server.clock.time = start
    pageCap.rows = dice.pick([3, 8, 500])
    let account = await server.signUp()

    const send = (url, init) =>
      server.fetch(url, {
        ...init,
        headers: { ...init.headers, Authorization: `Bearer ${account.token}` },
      })

    async function carry(device, url, init) {
      if (troubled && init.body && dice.chance(0.08)) {
        latePushes.push(() => send(url, init))
        throw new Error('The request is held up')
      }
      const reply = await send(url, init)
      await notePurges()
      if (!troubled) return reply
      if (!device.undoing && dice.chance(0.15))
        await device.undisturbed(() => user.edit(device))
      if (dice.chance(0.05)) await sync(dice.pick(devices))
      if (!dice.chance(0.1)) return reply
      tally.lostReplies += 1
      throw new Error('The reply is lost')
    }

    const devices = []
    for (const [index, deviceId] of ['a', 'b', 'c'].entries()) {
      const clockError = dice.pick(CLOCK_ERRORS)
      devices[index] = await createDevice({
        deviceId,
        now: () => server.clock.time + clockError,
        fetch: (url, init) => carry(devices[index], url, init),
        onFailure: (error) => problems.push(`failure: ${error.stack}`),
      })
    }

    async function sync(device) {
      if (device.syncing) return
      tally.rounds += 1
      const killAfter = dice.chance(0.2) ? dice.below(70) : Infinity
      const outcome = await device.sync(killAfter)
      if (outcome === 'killed') tally.kills += 1
      return outcome
    }

    async function serverChanges() {
      const { rows } = await accounts.page(account.id, 0, EVERYTHING)
      return rows.map(({ json }) => JSON.parse(json))
    }

    let noted = 0
    async function notePurges() {
      const { rows, latest } = await accounts.page(
        account.id,
        noted,
        EVERYTHING
      )
      noted = latest
      for (const { table, id, row, stamps } of rows.map(({ json }) =>
        JSON.parse(json)
      ))
        if (stamps.deleted && (!row || row.transcript === ''))
          purged.set(keyOf(table, id), stamps.deleted)
    }

    async function wait(ms) {
      await server.wait(ms)
      // A run can outlast a token.
      account = await server.signUp(account)
      await notePurges()
    }

    async function backUpOrRestore() {
      if (dice.chance(0.5)) {
        const ids = (await serverChanges()).map(({ id }) => id)
        backup = await accounts.lock(account.id, (it) => it.read(ids))
        return
      }
      tally.restores += 1
      await account.call('DELETE', '/account')
      account = await server.signUp()
      await accounts.lock(account.id, (it) => it.write(backup))
      await stores.changeEpoch()
      noted = 0
    }

    async function takeStep() {
      const device = dice.pick(devices)
      const roll = dice.below(100)
      server.clock.time += dice.below(2 * SECOND)
      if (roll < 46) await user.edit(device)
      else if (roll < 80) await sync(device)
      else if (roll < 83) {
        device.undoing = true
        await user.deleteThenUndo(device, () => sync(device))
        device.undoing = false
      } else if (roll < 86)
        device.offlineUntil = device.now() + dice.pick([MINUTE, HOUR, 50 * DAY])
      else if (roll < 90 && latePushes.length > 0) {
        tally.latePushes += 1
        await latePushes.shift()()
        await notePurges()
      } else if (roll < 96) await wait(dice.below(2 * HOUR))
      else if (hasRestores) await backUpOrRestore()
      else await wait((26 + dice.below(10)) * DAY)
    }

    async function settle() {
      for (let round = 0; round < 3; round++)
        for (const device of devices)
          if (!(await device.sync()))
            problems.push(`${device.deviceId} cannot sync`)
    }

    async function judge({ afterPurge }) {
      const held = new Map(
        (await serverChanges())
          .filter(({ row }) => row)
          .map(({ table, id, row }) => [keyOf(table, id), row])
      )
      problems.push(...losses(held, user.record, purged))
      if (afterPurge) problems.push(...leftovers(held, 'the server'))
      for (const device of devices) {
        const rows = await rowsOn(device)
        problems.push(...divergences(held, rows, device.deviceId))
        if (afterPurge) problems.push(...leftovers(rows, device.deviceId))
      }
      return held
    }

    for (const device of devices) await user.addEntry(device)
    for (let step = 0; step < STEPS; step++) await takeStep()

    troubled = false
    pageCap.rows = EVERYTHING.rows
    for (const device of devices) device.offlineUntil = 0
    await settle()
    const held = await judge({ afterPurge: false })
    tally.edits += new Set(user.record.edits.map(({ stamp }) => stamp)).size
    tally.purges += purged.size
    for (const [key, row] of held) {
      if (row.conflictOf) tally.conflictCopies += 1
      if (purged.has(key) && !row.deleted) tally.revivalsAfterPurge += 1
    }
    await wait(35 * DAY)
    await settle()
    await judge({ afterPurge: true })

    await account.call('DELETE', '/account')
    for (const device of devices) await device.discard()
    return [
      ...problems,
      ...server.logs.splice(0).map((line) => JSON.stringify(line)),
    ]
  }

  return { simulate, tally }
}
