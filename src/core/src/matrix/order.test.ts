import { afterEach, expect, test, vi } from 'vitest'
import { inTaskOrder, sectionOf } from './order'
import { QUADRANT_FLAGS, quadrantOf, QUADRANTS } from './quadrants'

afterEach(() => vi.unstubAllEnvs())

const task = (deadline, quadrant = 'drop', createdAt = 0) => ({
  deadline,
  createdAt,
  status: 'open',
  ...QUADRANT_FLAGS[quadrant],
})

const DAY = '2027-03-10'
const EVENING = '2027-03-10T20:00:00.000Z'
const SMALL_HOURS = '2027-03-11T03:00:00.000Z'

test.each([
  ['Europe/London', [EVENING, DAY, SMALL_HOURS, null]],
  ['Asia/Tokyo', [DAY, EVENING, SMALL_HOURS, null]],
  ['America/Los_Angeles', [EVENING, SMALL_HOURS, DAY, null]],
])('in %s a day follows the moments that fall on it', (zone, order) => {
  vi.stubEnv('TZ', zone)
  const tasks = [null, SMALL_HOURS, DAY, EVENING].map((due) => task(due))
  expect(inTaskOrder(tasks).map(({ deadline }) => deadline)).toEqual(order)
})

test.each([DAY, null])(
  'tasks due %s go by quadrant, then newest first',
  (due) => {
    const tasks = QUADRANTS.toReversed().flatMap((quadrant) => [
      task(due, quadrant, 1),
      task(due, quadrant, 2),
    ])
    expect(
      inTaskOrder(tasks)
        .map((one) => quadrantOf(one) + one.createdAt)
        .join(' ')
    ).toBe('do2 do1 schedule2 schedule1 delegate2 delegate1 drop2 drop1')
  }
)

test.each([
  // The clocks go back on this day, which makes it 25 hours long.
  ['2027-10-31', '2027-10-30T23:59', 'upcoming'],
  ['2027-10-31', '2027-10-31T00:00', 'today'],
  ['2027-10-31', '2027-10-31T23:59', 'today'],
  ['2027-10-31', '2027-11-01T00:00', 'overdue'],
  ['2027-07-01T23:30:00.000Z', '2027-07-01T12:00', 'upcoming'],
  [EVENING, '2027-03-10T19:59', 'today'],
  [EVENING, '2027-03-10T20:01', 'overdue'],
  [null, '2027-03-10T12:00', 'noDeadline'],
])('due %s, at %s a task is under %s', (deadline, now, section) => {
  expect(sectionOf(task(deadline), Date.parse(now))).toBe(section)
})

test('a completed task is never overdue', () => {
  expect(
    sectionOf({ deadline: DAY, status: 'done' }, Date.parse('2028-01-01'))
  ).toBe('completed')
})
