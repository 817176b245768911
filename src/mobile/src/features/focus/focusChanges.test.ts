import {
  pausePhase,
  resumePhase,
  skipPhase,
  timerAt,
} from '@voice-do-diary/core/focus'
import { newEntry } from '@voice-do-diary/core/model'
import { mergeRows } from '@voice-do-diary/core/sync'
import { DAY, MINUTE } from '@voice-do-diary/core/time'
import { randomUUID } from 'node:crypto'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { decodeStamped, upsertStatement } from '@/db'
import { changePreferences } from '@/features/preferences'
import { keepScheduled } from '@/features/reminders/keepScheduled'
import { createTranslator } from '@/i18n'
import { fakeSession } from '../../../../../test/fakes/fakeSession'
import { actOnPhase, linkTask, startWork } from './focusChanges'
import { phaseAlerts } from './phaseAlerts'
import { readFocus, readLinkedTask, RECENT_PHASES } from './storedFocus'

const TEN = Date.parse('2027-01-20T10:00Z')
const { t } = createTranslator()
const wait = (minutes = 0) => vi.advanceTimersByTimeAsync(minutes * MINUTE)
const opened = []

async function launch(services = undefined) {
  const session = await fakeSession(services)
  const { database } = session
  opened.push(session)
  keepScheduled(session, phaseAlerts(database, t))
  const timer = async () => timerAt(await readFocus(database), Date.now())
  return {
    ...session,
    timer,
    start: () => startWork(database),
    press: async (action) =>
      actOnPhase(database, (await timer()).current.id, action),
    rows: () =>
      database.select('focusSessions', 'WHERE deleted = 0 ORDER BY startedAt'),
    linked: async () =>
      (await readLinkedTask(database, (await timer()).current))?.id,
    /** As minutes after ten. */
    async alerts(list = 'scheduled') {
      await wait()
      const notifications = session.services.notifier.state.getState()[list]
      return notifications.map(({ fireAt }) => (fireAt - TEN) / MINUTE)
    },
  }
}

/** Leaves both devices with what the server would make of their rows. */
async function sync(...devices) {
  const merged = new Map()
  for (const { database } of devices) {
    for (const stored of await database.query('SELECT * FROM focusSessions')) {
      const sent = decodeStamped('focusSessions', stored)
      merged.set(stored.id, mergeRows(merged.get(stored.id) ?? sent, sent))
    }
  }
  for (const { database } of devices) {
    await database.write((tx) =>
      merged.forEach((row) =>
        tx.run('focusSessions', ...upsertStatement('focusSessions', row, false))
      )
    )
  }
  await wait()
}

beforeEach(() => vi.useFakeTimers({ now: TEN }))
afterEach(async () => {
  for (const session of opened.splice(0)) {
    if (!session.signal.aborted) await session.close()
    expect(session.services.seen.failures).toEqual([])
  }
  vi.useRealTimers()
})

test('both ends are scheduled up front, and follow pause, skip and the settings', async () => {
  const phone = await launch()
  await phone.start()
  expect(await phone.alerts()).toEqual([25, 30])
  await wait(10)
  await phone.press(pausePhase)
  expect(await phone.alerts()).toEqual([])
  await wait(7)
  await phone.press(resumePhase)
  expect(await phone.alerts()).toEqual([32, 37])
  await changePreferences(phone.database, { shortBreakMin: 10 })
  expect(await phone.alerts()).toEqual([32, 42])
  await phone.press(skipPhase)
  expect(await phone.alerts()).toEqual([27])
  await phone.press(skipPhase)
  expect(await phone.alerts()).toEqual([])
  expect(await phone.rows()).toMatchObject([
    { phase: 'work', completed: false, endedAt: TEN + 17 * MINUTE },
    { phase: 'shortBreak', completed: false, endedAt: TEN + 17 * MINUTE },
  ])
})

test('phases are stored as they end, and an alert that is late is left to come', async () => {
  const phone = await launch()
  await phone.start()
  await wait()
  const { notifier } = phone.services
  const pending = new Set(await notifier.pending())
  notifier.pending = async () => [...pending]
  const cancel = vi.spyOn(notifier, 'cancel')
  await wait(26)
  pending.delete('focus:work')
  await wait(5)
  expect(cancel).not.toHaveBeenCalled()
  expect(await phone.rows()).toMatchObject([
    { phase: 'work', completed: true, endedAt: TEN + 25 * MINUTE },
    { phase: 'shortBreak', completed: true, endedAt: TEN + 30 * MINUTE },
  ])
})

test('a killed app notifies once, and catches up at its next launch', async () => {
  const killed = await launch()
  await killed.start()
  await wait(18)
  await killed.close()
  await wait(9)
  const phone = await launch(killed.services)
  expect(await phone.alerts('shown')).toEqual([25])
  expect(await phone.alerts()).toEqual([30])
  expect(await phone.timer()).toMatchObject({
    leftMs: 3 * MINUTE,
    completedToday: 1,
    unstored: [],
  })
})

test('a double tap starts once and skips once, and Undo puts the work back', async () => {
  const phone = await launch()
  await Promise.all([phone.start(), phone.start()])
  await wait(20)
  const [undo] = await Promise.all([
    phone.press(skipPhase),
    phone.press(skipPhase),
  ])
  expect((await phone.timer()).phase).toBe('shortBreak')
  await undo()
  expect(await phone.rows()).toMatchObject([{ phase: 'work', endedAt: null }])
  expect(await phone.alerts()).toEqual([25, 30])
})

test('a break can be paused before it has been stored', async () => {
  const phone = await launch()
  await phone.start()
  await wait()
  vi.setSystemTime(TEN + 26 * MINUTE)
  await phone.press(pausePhase)
  expect(await phone.rows()).toMatchObject([
    { completed: true },
    { phase: 'shortBreak', pausedAt: TEN + 26 * MINUTE },
  ])
})

test('two devices that both see a phase end count it once', async () => {
  const [phone, tablet] = [await launch(), await launch()]
  await phone.start()
  await sync(phone, tablet)
  await wait(27)
  await sync(phone, tablet)
  expect(await tablet.rows()).toHaveLength(2)
  expect(await tablet.timer()).toMatchObject({
    leftMs: 3 * MINUTE,
    completedToday: 1,
    cycleDone: 1,
  })
})

test.each([
  ['pause', pausePhase, { status: 'paused', leftMs: 15 * MINUTE }],
  ['skip', skipPhase, { status: 'waiting' }],
])(
  'a %s stands against a device that missed it and saw time run out',
  async (_name, action, expected) => {
    const [phone, tablet] = [await launch(), await launch()]
    await phone.start()
    await sync(phone, tablet)
    await wait(10)
    await phone.press(action)
    await wait(17)
    expect((await tablet.rows())[0].completed).toBe(true)
    await sync(phone, tablet)
    for (const device of [phone, tablet]) {
      expect(await device.timer()).toMatchObject({
        ...expected,
        completedToday: 0,
      })
      expect(await device.alerts()).toEqual([])
    }
  }
)

test('a linked task carries over to the next work phase until it is done or deleted', async () => {
  const phone = await launch()
  const id = randomUUID()
  const task = newEntry({ id, kind: 'task', title: 'Essay', createdAt: TEN })
  const store = (fields) =>
    phone.database.write((tx) => tx.insert('entries', { ...task, ...fields }))
  await store({})
  await phone.start()
  await linkTask(phone.database, id)
  await wait(30)
  await phone.start()
  await store({ deleted: true })
  expect(await phone.linked()).toBeUndefined()
  await store({ status: 'done' })
  await wait(30)
  expect(await phone.linked()).toBe(id)
  await phone.start()
  const work = (await phone.rows()).filter(({ phase }) => phase === 'work')
  expect(work.map(({ entryId }) => entryId)).toEqual([id, id, null])
})

test('a long history is read by index, and only as far back as the cycle needs', async () => {
  const phone = await launch()
  await changePreferences(phone.database, { sessionsBeforeLong: 8 })
  for (let week = 1; week <= 39; week++) {
    await phone.start()
    await wait()
    vi.setSystemTime(TEN + week * 7 * DAY)
  }
  expect((await readFocus(phone.database)).phases.length).toBeLessThan(20)
  expect(await phone.timer()).toMatchObject({
    cycleDone: 7,
    nextBreak: 'longBreak',
  })
  const plan = await phone.database.query(
    `EXPLAIN QUERY PLAN SELECT * FROM focusSessions ${RECENT_PHASES}`,
    [TEN]
  )
  expect(plan.map(({ detail }) => detail).join('\n')).not.toMatch(
    /SCAN (?!.*focusByEnd)|ORDER BY/
  )
})
