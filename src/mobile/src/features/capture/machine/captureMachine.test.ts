import fc from 'fast-check'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import {
  createDraftStore,
  unfinishedDrafts,
} from '@/features/drafts/draftStore'
import { fakeSession } from '../../../../../../test/fakes/fakeSession'
import { createCaptureMachine } from './captureMachine'

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())
const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms)
const AUTO = { as: 'auto' }

async function setUp({ prepare = () => {}, mayRecord = () => true } = {}) {
  const session = await fakeSession()
  const { services } = session
  prepare(services)
  const drafts = createDraftStore(session)
  const outcomes = []
  const machine = createCaptureMachine(session, drafts, {
    mayRecord,
    onOutcome: (outcome) => outcomes.push(outcome),
  })
  machine.watch()
  await pass()
  async function draftsAfterKill() {
    const reloaded = createDraftStore(await fakeSession(services))
    await reloaded.load()
    return unfinishedDrafts(reloaded.state.getState())
  }
  return { ...services, machine, drafts, outcomes, draftsAfterKill }
}

test('a press starts the recorder, buzzes, keeps the screen on and stores a draft', async () => {
  const { machine, recorder, seen, speech, draftsAfterKill } = await setUp()
  speech.script = () => 'First thought. Second thought'
  machine.press(AUTO)
  await pass()
  expect([recorder.recording, seen.haptics, seen.awake]).toEqual([
    true,
    ['medium'],
    1,
  ])
  expect(await draftsAfterKill()).toHaveLength(1)
  await pass(2000)
  expect(await draftsAfterKill()).toMatchObject([
    { transcript: 'First thought. Second thought', audio: { durationSec: 2 } },
  ])
})

test.each([
  [300, []],
  [301, ['tooShort']],
  [999, ['tooShort']],
  [1000, ['recorded']],
])('a release after %i ms gives %j', async (ms, expected) => {
  const { machine, outcomes, recorder } = await setUp()
  machine.press(AUTO)
  await pass(ms)
  machine.release()
  await pass(3000)
  expect(outcomes.map(({ type }) => type)).toEqual(expected)
  expect(recorder.recording).toBe(expected.length === 0)
})

test('a recogniser that ends at a pause is restarted, and words come once, in order', async () => {
  const { machine, speech, draftsAfterKill } = await setUp()
  machine.tap(AUTO)
  for (const text of ['before the pause', '', '', '', 'after it']) {
    await pass(20_000)
    speech.emit({ type: 'partial', text })
    speech.emit({ type: 'end', retry: true })
  }
  machine.stop()
  await pass(3000)
  expect(await draftsAfterKill()).toMatchObject([
    { transcript: 'before the pause after it' },
  ])
})

test('three failures in a row end recognition, but not the audio', async () => {
  const { machine, speech, recorder } = await setUp()
  machine.tap(AUTO)
  for (let failure = 0; failure < 3; failure++) {
    await pass(10)
    expect(machine.state.getState().take.live.getState().listening).toBe(true)
    speech.emit({ type: 'end', retry: true })
  }
  await pass(10)
  expect(machine.state.getState().take.live.getState().listening).toBe(false)
  expect(recorder.recording).toBe(true)
})

test('a cancelled file stays for Undo, and goes afterwards', async () => {
  const { machine, files, draftsAfterKill } = await setUp()
  machine.tap(AUTO)
  await pass(2000)
  machine.cancel()
  await pass(10_000)
  expect(files.contents.size).toBe(1)
  await pass(60_000)
  expect([files.contents.size, await draftsAfterKill()]).toEqual([0, []])
})

test.each([
  ['granted', 'micAllowed'],
  ['denied', 'micDenied'],
])(
  'a prompt that takes the touch and is %s records nothing',
  async (answer, type) => {
    const { machine, outcomes, recorder } = await setUp({
      prepare({ permissions }) {
        permissions.microphone = async () => 'undetermined'
        permissions.requestMicrophone = () =>
          new Promise((resolve) => setTimeout(resolve, 2000, answer))
      },
    })
    machine.press(AUTO)
    machine.loseTouch()
    await pass(3000)
    expect([outcomes, recorder.recording]).toEqual([[{ type }], false])
  }
)

test('past the monthly limit the mic never comes on', async () => {
  const { machine, outcomes, files } = await setUp({ mayRecord: () => false })
  machine.press(AUTO)
  await pass(2000)
  expect([outcomes, files.contents.size]).toEqual([
    [{ type: 'limitReached', target: AUTO }],
    0,
  ])
})

const STEPS = {
  press: ({ machine }) => machine.press(AUTO),
  tap: ({ machine }) => machine.tap(AUTO),
  release: ({ machine }) => machine.release(),
  slideOff: ({ machine }) => machine.slide(true),
  slideBack: ({ machine }) => machine.slide(false),
  loseTouch: ({ machine }) => machine.loseTouch(),
  stop: ({ machine }) => machine.stop(),
  cancel: ({ machine }) => machine.cancel(),
  call: ({ recorder }) => recorder.interrupt(),
  background: ({ foreground }) =>
    [false, true].forEach((active) => foreground.setState(active)),
  speechEnds: ({ speech }) => speech.emit({ type: 'end', retry: true }),
  speechDies: ({ speech }) => speech.emit({ type: 'end', retry: false }),
}

const scenario = fc.record({
  steps: fc.array(
    fc.tuple(
      fc.constantFrom('press', 'press', 'release', ...Object.keys(STEPS)),
      fc.constantFrom(null, 0, 50, 250, 450, 1100, 3500)
    ),
    { minLength: 5, maxLength: 40, size: 'max' }
  ),
  faults: fc.array(
    fc.constantFrom('none', 'none', 'none', 'slow', 'slow', 'fails', 'hangs'),
    { minLength: 1, maxLength: 23, size: 'max' }
  ),
  asks: fc.boolean(),
})

/** Makes each call to the hardware slow, failing or, for speech, unanswered. */
function misbehave(
  { recorder, speech, permissions },
  { faults, asks },
  onOverlap
) {
  let calls = 0
  const nextFault = () => faults[calls++ % faults.length]
  const delay = () => new Promise((resolve) => setTimeout(resolve, 700))
  if (asks) permissions.microphone = async () => 'undetermined'
  const ports = [
    [recorder, 'start'],
    [recorder, 'stop'],
    [speech, 'start'],
    [speech, 'finish'],
    [permissions, 'requestMicrophone'],
  ]
  for (const [port, method] of ports) {
    const real = port[method].bind(port)
    port[method] = async (...args) => {
      const fault = nextFault()
      if (fault === 'slow') await delay()
      if (port === recorder && method === 'start' && recorder.recording)
        onOverlap()
      if (fault === 'hangs' && port === speech) await new Promise(() => {})
      if (fault !== 'fails') return real(...args)
      if (method === 'stop') await real()
      throw new Error('Hardware fault')
    }
  }
}

test('no order of events leaves the mic on, starts two recorders or drops a recording', async () => {
  let keptInAll = 0
  await fc.assert(
    fc.asyncProperty(scenario, async ({ steps, ...hardware }) => {
      let overlaps = 0
      const phone = await setUp({
        prepare: (services) => misbehave(services, hardware, () => overlaps++),
      })
      const { machine, recorder, speech, seen, files } = phone
      speech.script = () => 'Some words. And more of them'

      // What the user is owed, judged only by what they did and saw.
      const owed = []
      let cancelling = false
      machine.state.subscribe((now, before) => {
        if (before.phase !== 'recording' || now.phase === 'recording') return
        if (!cancelling && Date.now() - before.take.startedAt >= 1000)
          owed.push(before.take)
      })
      for (const [step, wait] of steps) {
        cancelling =
          step === 'cancel' ||
          (step === 'release' && machine.state.getState().grip === 'slidOff')
        STEPS[step](phone)
        cancelling = false
        if (wait !== null) await pass(wait)
      }
      machine.stop()
      await pass(180_000)

      expect({
        overlaps,
        phase: machine.state.getState().phase,
        mic: recorder.recording,
        speech: speech.listening,
        awake: seen.awake,
      }).toEqual({
        overlaps: 0,
        phase: 'idle',
        mic: false,
        speech: false,
        awake: 0,
      })
      const sounded = await Promise.all(owed.map(({ recorded }) => recorded))
      const kept = await phone.draftsAfterKill()
      expect(kept.map(({ id }) => id).reverse()).toEqual(
        owed.filter((_, index) => sounded[index]).map(({ draftId }) => draftId)
      )
      expect([...files.contents.keys()]).toEqual(
        kept.map(({ audio }) => audio.path).reverse()
      )
      keptInAll += kept.length
    }),
    { seed: 20270107, numRuns: 200 }
  )
  expect(keptInAll).toBeGreaterThan(100)
})
