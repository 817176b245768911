import { expect, test } from 'vitest'
import { openTestStorage } from '../server/support/storage'
import { createSimulator } from './simulate'

test(
  'three troubled phones end alike and lose nothing',
  { timeout: 180_000 },
  async () => {
    const { simulate, tally } = createSimulator(await openTestStorage('memory'))
    for (let seed = 1; seed <= 25; seed++)
      expect(await simulate(seed), `seed ${seed}`).toEqual([])
    for (const [trouble, count] of Object.entries(tally))
      expect(count, trouble).toBeGreaterThan(0)
  }
)
