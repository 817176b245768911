import { expect, test } from 'vitest'
import { DAY, deadlineAt } from '../time'
import { isNewTask, looksUrgent, placementIn } from './placing'
import { quadrantOf, QUADRANTS } from './quadrants'

const now = Date.parse('2027-03-10T09:00')

test.each(QUADRANTS)(
  'a task placed in %s is there, and no longer new',
  (quadrant) => {
    expect(quadrantOf(placementIn(quadrant))).toBe(quadrant)
    expect(isNewTask(placementIn(quadrant))).toBe(false)
  }
)

test('only an unplaced task without flags is new', () => {
  const fresh = { placed: false, urgent: false, important: false }
  expect(isNewTask(fresh)).toBe(true)
  expect(isNewTask({ ...fresh, important: true })).toBe(false)
})

test.each([
  [{ deadline: deadlineAt(now + DAY) }, true],
  [{ deadline: deadlineAt(now + DAY + 1) }, false],
  [{ deadline: '2027-03-10' }, true],
  [{ deadline: '2027-03-11' }, false],
  [{ deadline: '2020-01-01' }, true],
  [{ deadline: '2020-01-01', urgent: true }, false],
  [{ deadline: '2020-01-01', status: 'done' }, false],
  [{ deadline: null }, false],
])('"urgent?" on %o: %s', (fields, asked) => {
  expect(looksUrgent({ status: 'open', urgent: false, ...fields }, now)).toBe(
    asked
  )
})
