import { newEntry, REMINDER_OFFSETS } from '@voice-do-diary/core/model'
import { reminderTime } from '@voice-do-diary/core/reminders'
import { DAY, dayOf, deadlineAt, HOUR, MINUTE } from '@voice-do-diary/core/time'
import { randomUUID } from 'node:crypto'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { upsertStatement } from '@/db'
import { createFormat, createTranslator } from '@/i18n'
import {
  fakeServices,
  fakeSession,
} from '../../../../../test/fakes/fakeSession'
import { keepScheduled } from './keepScheduled'
import { candidatesQuery, taskReminders } from './taskReminders'

const NOON = Date.parse('2027-03-26T12:00Z')
const { t } = createTranslator()
let services, session

const wait = (ms = 0) => vi.advanceTimersByTimeAsync(ms)
const phone = () => services.notifier.state.getState()
const callsTo = (name) => phone().calls.filter(({ method }) => method === name)
const task = (fields) =>
  newEntry({
    id: randomUUID(),
    kind: 'task',
    title: 'Call Dana',
    createdAt: NOON,
    deadline: deadlineAt(NOON + 2 * HOUR),
    reminderOffsetMin: 60,
    ...fields,
  })

async function launch() {
  session = await fakeSession(services)
  const format = createFormat(services.locale, t)
  keepScheduled(session, taskReminders(session, t, format))
  await wait()
}
async function write(work) {
  await session.database.write(work)
  await wait()
}
async function add(fields) {
  const entry = task(fields)
  await write((tx) => tx.insert('entries', entry))
  return entry.id
}
const change = (id, patch) => write((tx) => tx.update('entries', id, patch))
async function changeInSettings(setting) {
  services.foreground.setState(false)
  services.notifier.state.setState(setting)
  services.foreground.setState(true)
  await wait()
}

beforeEach(async () => {
  vi.useFakeTimers({ now: NOON })
  services = fakeServices()
  await launch()
})
afterEach(async () => {
  await session.close()
  vi.useRealTimers()
  vi.unstubAllEnvs()
  expect(services.seen.failures).toEqual([])
})

test('a reminder fires once, at the deadline less its offset', async () => {
  await add()
  await wait(HOUR - 1)
  expect(phone().shown).toEqual([])
  await wait(1)
  expect(phone().shown).toMatchObject([
    { title: 'Call Dana', body: 'Due today, 14:00' },
  ])
  await wait(2 * HOUR)
  expect(callsTo('schedule')).toHaveLength(1)
  expect(
    await session.database.query('SELECT * FROM scheduledReminders')
  ).toEqual([])
})

test('it follows the deadline, offset and title, and ignores other edits', async () => {
  const id = await add()
  await change(id, { urgent: true })
  expect(callsTo('schedule')).toHaveLength(1)
  await change(id, { deadline: '2027-04-02', reminderOffsetMin: 1440 })
  await change(id, { title: 'Ring Dana' })
  expect(phone().scheduled).toEqual([
    {
      id: `task:${id}`,
      fireAt: Date.parse('2027-04-01T09:00+01:00'),
      title: 'Ring Dana',
      body: 'Due tomorrow',
    },
  ])
})

test.each([
  { status: 'done' },
  { deleted: true },
  { kind: 'note' },
  { deadline: null },
  { reminderOffsetMin: null },
  { reminderOffsetMin: 1440 },
])('%j cancels it, and undoing that restores it', async (patch) => {
  const id = await add()
  await change(id, patch)
  expect(phone().scheduled).toEqual([])
  await change(id, task({ id }))
  expect(phone().scheduled).toHaveLength(1)
})

test('nothing brings back the reminder of a task that is done', async () => {
  const entry = task()
  // The tick lands while the reminder is still being scheduled.
  await session.database.write((tx) => tx.insert('entries', entry))
  await change(entry.id, { status: 'done' })
  await change(entry.id, { deadline: deadlineAt(NOON + 3 * HOUR) })
  await session.close()
  await launch()
  await wait(4 * HOUR)
  expect(phone()).toMatchObject({ scheduled: [], shown: [] })
})

test('a pulled task is scheduled', async () => {
  const pulled = { row: task(), stamps: {} }
  await write((tx) =>
    tx.run('entries', ...upsertStatement('entries', pulled, false))
  )
  expect(phone().scheduled).toMatchObject([{ fireAt: NOON + HOUR }])
})

test('permission is asked at the first reminder to come, in front, and once', async () => {
  await add({ reminderOffsetMin: null })
  await add({ reminderOffsetMin: 1440 })
  services.foreground.setState(false)
  await add()
  expect(callsTo('requestPermission')).toEqual([])
  await changeInSettings({ answer: 'denied' })
  await add()
  expect(callsTo('requestPermission')).toHaveLength(1)
  expect(phone().scheduled).toEqual([])
  await changeInSettings({ permission: 'granted' })
  expect(phone().scheduled).toHaveLength(2)
})

test('signing back in restores what signing out cancelled', async () => {
  await add()
  await session.close()
  await services.notifier.cancelAll()
  await changeInSettings({})
  expect(phone().scheduled).toEqual([])
  await launch()
  expect(phone().scheduled).toMatchObject([{ fireAt: NOON + HOUR }])
})

test('reminders of no known task go, and other topics stay', async () => {
  const text = { title: '', body: '' }
  await services.notifier.schedule(`task:${randomUUID()}`, NOON + DAY, text)
  await services.notifier.schedule('focus:work', NOON + DAY, text)
  await changeInSettings({})
  expect(await services.notifier.pending()).toEqual(['focus:work'])
})

test('alarms are set anew at launch and when exact ones are allowed', async () => {
  await changeInSettings({ punctual: false })
  await add()
  await changeInSettings({ punctual: true })
  expect(callsTo('schedule')).toHaveLength(2)
  await session.close()
  await launch()
  expect(callsTo('schedule')).toHaveLength(3)
  expect(phone().scheduled).toHaveLength(1)
})

test('a reminder that Android is late with is left to come, until its task is done', async () => {
  const id = await add()
  services.notifier.pending = async () => [`task:${id}`]
  await wait(HOUR + 5 * MINUTE)
  await change(id, { title: 'Ring Dana' })
  expect(callsTo('cancel')).toEqual([])
  await change(id, { status: 'done' })
  expect(callsTo('cancel')).toHaveLength(1)
})

test('one that the phone refuses costs no other, and is tried again', async () => {
  vi.spyOn(services.notifier, 'schedule').mockRejectedValueOnce(new Error('No'))
  await write(async (tx) => {
    await tx.insert('entries', task())
    await tx.insert('entries', task())
  })
  expect(phone().scheduled).toHaveLength(1)
  expect(services.seen.failures.splice(0)).toHaveLength(1)
  await changeInSettings({})
  expect(phone().scheduled).toHaveLength(2)
})

test('a date-only reminder comes at 09:00 after the clocks go forward', async () => {
  await add({ deadline: '2027-03-28', reminderOffsetMin: 0 })
  await wait(Date.parse('2027-03-28T08:59+01:00') - NOON)
  expect(phone().shown).toEqual([])
  await wait(MINUTE)
  expect(phone().shown).toMatchObject([{ body: 'Due today' }])
})

// On a phone, `Date` stays in the old zone until the app is next launched.
test.each(['America/New_York', 'Europe/London'])(
  'in New York a day keeps its 09:00 and a time its moment, with Date in %s',
  async (zone) => {
    await add({ deadline: '2027-03-27', reminderOffsetMin: 0 })
    await add()
    services.locale.timeZone = () => 'America/New_York'
    vi.stubEnv('TZ', zone)
    await wait(MINUTE)
    expect(phone().scheduled).toMatchObject([
      { fireAt: NOON + HOUR, body: 'Due today, 10:00' },
      { fireAt: Date.parse('2027-03-27T09:00-04:00'), body: 'Due today' },
    ])
  }
)

test('of 900 reminders the nearest 45 are held, topped up as they fire', async () => {
  const tasks = Array.from({ length: 900 }, (_, index) => {
    const due = NOON + (index - 300) * 17 * MINUTE
    return task({
      deadline: index % 3 ? deadlineAt(due) : dayOf(due),
      reminderOffsetMin: REMINDER_OFFSETS[index % 4],
    })
  })
  await write(async (tx) => {
    for (const entry of tasks) await tx.insert('entries', entry)
  })
  const times = tasks
    .map((entry) =>
      reminderTime(entry.deadline, entry.reminderOffsetMin, 'Europe/London')
    )
    .filter((time) => time > NOON)
    .sort((a, b) => a - b)
  const timesOf = (list) => list.map(({ fireAt }) => fireAt)
  expect(timesOf(phone().scheduled)).toEqual(times.slice(0, 45))

  await wait(DAY)
  const fired = times.filter((time) => time <= NOON + DAY)
  expect(fired.length).toBeGreaterThan(45)
  expect(timesOf(phone().shown)).toEqual(fired)
  expect(timesOf(phone().scheduled)).toEqual(
    times.slice(fired.length, fired.length + 45)
  )
})

test('tasks are found by index, never by reading them all', async () => {
  const [sql, params] = candidatesQuery(NOON, 'Europe/London')
  const plan = await session.database.query(`EXPLAIN QUERY PLAN ${sql}`, params)
  const steps = plan.map(({ detail }) => detail).join('\n')
  expect(steps.match(/remindedTasks \(.*deadline>\?\)/g)).toHaveLength(8)
  expect(steps).not.toMatch(/SCAN entries|ORDER BY/)
})
