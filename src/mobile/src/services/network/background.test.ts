import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { backgroundActionsDouble } from '../../../../../test/doubles/backgroundActions'
import { createBackground } from './background'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

const lasting = (ms) => () => new Promise((done) => setTimeout(done, ms))
function setUp(refusal) {
  const service = backgroundActionsDouble(refusal)
  return { service, ...createBackground(service, { failure() {} }) }
}

it('keeps one service until the last piece of work ends', async () => {
  const { service, run } = setUp()
  void run('Backing up', lasting(1000))
  void run('Backing up', lasting(3000))
  await vi.advanceTimersByTimeAsync(2000)
  expect(service.phase).toBe('running')
  await vi.advanceTimersByTimeAsync(1000)
  expect(service).toMatchObject({ phase: 'stopped', crashed: false })
})

it('survives work that ends, or fails, before the service has started', async () => {
  const { service, run } = setUp()
  await run('Backing up', async () => {})
  const failing = () => Promise.reject(new Error('Offline'))
  await expect(run('Backing up', failing)).rejects.toThrow('Offline')
  await vi.advanceTimersByTimeAsync(1000)
  expect(service).toMatchObject({ phase: 'stopped', crashed: false })
})

it.each(['loud', 'silent'])(
  'does the work after a %s refusal',
  async (refusal) => {
    const work = vi.fn(async () => {})
    await setUp(refusal).run('Backing up', work)
    await vi.runAllTimersAsync()
    expect(work).toHaveBeenCalledOnce()
  }
)
