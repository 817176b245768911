import fc from 'fast-check'
import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { DEFAULT_SETTINGS } from '../model'
import { MINUTE } from '../time'
import { pausePhase, resumePhase, skipPhase } from './actions'
import { newPhase } from './phases'
import { timerAt } from './timer'

const TEN = Date.parse('2027-01-20T10:00Z')

/** A timer whose times are minutes from `origin`. */
function pomodoro(overrides = {}, origin = TEN) {
  const settings = { ...DEFAULT_SETTINGS, ...overrides }
  const rows = new Map()
  const store = (list) => list.forEach((row) => rows.set(row.id, row))
  const at = (minute) =>
    timerAt({ phases: [...rows.values()], settings }, origin + minute * MINUTE)
  const settle = (minute) => store(at(minute).unstored)
  const work = (minute) =>
    newPhase(
      {
        id: randomUUID(),
        phase: 'work',
        entryId: null,
        startedAt: origin + minute * MINUTE,
      },
      settings
    )
  const press = (action) => (minute) => {
    settle(minute)
    const { current } = at(minute)
    if (current) store(action(current, origin + minute * MINUTE, settings))
  }
  function start(minute) {
    settle(minute)
    if (!at(minute).current) store([work(minute)])
  }
  const [pause, resume, skip] = [pausePhase, resumePhase, skipPhase].map(press)
  return { settings, at, store, settle, work, start, pause, resume, skip }
}

const face = ({ status, phase, leftMs, completedToday }) =>
  `${status} ${phase}, ${leftMs / MINUTE} left, ${completedToday} today`

test('a break starts by itself, and three hours away count as one work phase', () => {
  const { start, at } = pomodoro()
  expect(face(at(0))).toBe('waiting work, 25 left, 0 today')
  start(0)
  expect([18, 25, 27, 30, 180].map(at).map(face)).toEqual([
    'running work, 7 left, 0 today',
    'running shortBreak, 5 left, 1 today',
    'running shortBreak, 3 left, 1 today',
    'waiting work, 25 left, 1 today',
    'waiting work, 25 left, 1 today',
  ])
})

test('every fourth completed work phase earns a long break, skipped or not', () => {
  const { start, skip, at } = pomodoro()
  const breaks = Array.from({ length: 9 }, (_, hour) => {
    start(hour * 60)
    const { leftMs, cycleDone } = at(hour * 60 + 25)
    if (hour < 4) skip(hour * 60 + 26)
    return `${cycleDone}:${leftMs / MINUTE}`
  })
  expect(breaks.join(' ')).toBe('1:5 2:5 3:5 4:15 1:5 2:5 3:5 4:15 1:5')
})

test('skipped work is not counted, and does not earn the long break', () => {
  const { start, skip, at } = pomodoro()
  for (const minute of [0, 30, 60, 90]) start(minute)
  skip(114)
  expect(face(at(114))).toBe('running shortBreak, 5 left, 3 today')
  expect(at(114).previous).toMatchObject({ phase: 'work', completed: false })
  start(120)
  expect(face(at(145))).toBe('running longBreak, 15 left, 4 today')
})

test('a pause holds for any length of time', () => {
  const { start, pause, resume, at } = pomodoro()
  start(0)
  pause(10)
  expect(face(at(300))).toBe('paused work, 15 left, 0 today')
  resume(300)
  pause(317)
  expect(face(at(400))).toBe('paused shortBreak, 3 left, 1 today')
})

test('new lengths apply from the next phase', () => {
  const { start, settings, at } = pomodoro()
  start(0)
  Object.assign(settings, { workMin: 50, shortBreakMin: 10 })
  expect([5, 25, 35].map((minute) => at(minute).leftMs / MINUTE)).toEqual([
    20, 10, 50,
  ])
})

test('work counts on the day it ends, and the cycle carries over', () => {
  const { start, at } = pomodoro({}, Date.parse('2027-01-20T23:15Z'))
  start(0)
  start(30)
  expect([44, 45, 55].map((minute) => at(minute).completedToday)).toEqual([
    1, 0, 1,
  ])
  expect(at(55).cycleDone).toBe(2)
})

test('a clock set back never shows more than the planned time, nor blocks Start', () => {
  const { start, settle, at } = pomodoro()
  start(0)
  expect(face(at(-60))).toBe('running work, 25 left, 0 today')
  settle(30)
  start(-120)
  expect(at(-110)).toMatchObject({ status: 'running', leftMs: 15 * MINUTE })
})

test('of two work phases that overlap, only the later counts', () => {
  const { store, work, at } = pomodoro()
  store([work(5), work(0)])
  expect(face(at(26))).toBe('running work, 4 left, 0 today')
  expect(face(at(60))).toBe('waiting work, 25 left, 1 today')
})

test('what it shows does not depend on when the app was there to store it', () => {
  const step = fc.record({
    gap: fc.integer({ min: 1, max: 40 }),
    press: fc.constantFrom('start', 'pause', 'resume', 'skip', 'settle'),
  })
  fc.assert(
    fc.property(fc.array(step, { minLength: 30 }), (steps) => {
      const [open, killed] = [0, 1].map(() =>
        pomodoro({ sessionsBeforeLong: 2 })
      )
      let minute = 0
      for (const { gap, press } of steps) {
        minute += gap
        open[press](minute)
        if (press !== 'settle') killed[press](minute)
        expect(open.at(minute).unstored).toEqual([])
        expect(face(killed.at(minute))).toBe(face(open.at(minute)))
      }
    })
  )
})
