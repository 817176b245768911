import { expect, test } from 'vitest'
import { firstDeadlinesAhead, reminderTime } from './reminderTimes'

const LONDON = 'Europe/London'

test.each([
  ['2027-01-20T18:00:00.000Z', 0, '2027-01-20T18:00Z'],
  ['2027-01-20T18:00:00.000Z', 10, '2027-01-20T17:50Z'],
  ['2027-01-20T00:30:00.000Z', 60, '2027-01-19T23:30Z'],
  ['2027-01-20', 0, '2027-01-20T09:00Z'],
  ['2027-01-20', 1440, '2027-01-19T09:00Z'],
  // London's clocks go forward on 28 March and back on 31 October.
  ['2027-03-28', 0, '2027-03-28T09:00+01:00'],
  ['2027-03-28', 1440, '2027-03-27T08:00Z'],
  ['2027-10-31', 60, '2027-10-31T08:00Z'],
  ['2027-10-31T01:30:00.000Z', 60, '2027-10-31T01:30+01:00'],
])('%s less %i minutes is %s', (deadline, offset, expected) => {
  expect(reminderTime(deadline, offset, LONDON)).toBe(Date.parse(expected))
})

test('a day that has no midnight still has its 09:00', () => {
  expect(reminderTime('2027-03-14', 0, 'America/Havana')).toBe(
    Date.parse('2027-03-14T09:00-04:00')
  )
})

test.each([
  [0, '2027-01-20T08:59Z', '2027-01-20', '2027-01-20T08:59:00.001Z'],
  [0, '2027-01-20T09:00Z', '2027-01-21', '2027-01-20T09:00:00.001Z'],
  [60, '2027-01-20T23:30Z', '2027-01-21', '2027-01-21T00:30:00.001Z'],
  [1440, '2027-01-20T10:00Z', '2027-01-22', '2027-01-21T10:00:00.001Z'],
])('%i minutes before, at %s, reaches %s and %s', (offset, now, ...first) => {
  expect(firstDeadlinesAhead(offset, Date.parse(now), LONDON)).toEqual(first)
})
