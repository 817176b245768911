import { placementIn } from '@voice-do-diary/core/matrix'
import { expect, test } from 'vitest'
import { withDrops } from './withDrops'

const task = (id, quadrant, deadline = null) => ({
  id,
  deadline,
  createdAt: 0,
  ...placementIn(quadrant),
})
const ids = (tasks) => tasks.map(({ id }) => id)

test('a dropped task takes its place by deadline, and other quadrants are left alone', () => {
  const tasks = [task('soon', 'do', '2027-01-01'), task('undated', 'do')]
  expect(
    ids(withDrops(tasks, 'do', [task('later', 'do', '2027-02-01')]))
  ).toEqual(['soon', 'later', 'undated'])
  expect(withDrops(tasks, 'do', [task('later', 'drop')])).toBe(tasks)
})

test.each(['drop', 'do', 'schedule'])(
  'a task dropped twice shows once, while it is saved as in %s',
  (saved) => {
    const drops = [task('a', 'do'), task('a', 'schedule')]
    const shown = ['drop', 'do', 'schedule'].map((quadrant) =>
      ids(
        withDrops(quadrant === saved ? [task('a', saved)] : [], quadrant, drops)
      )
    )
    expect(shown).toEqual([[], [], ['a']])
  }
)
