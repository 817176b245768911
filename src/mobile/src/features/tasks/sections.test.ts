import { expect, test } from 'vitest'
import { withSections } from './sections'

test('names each section once, and shows a task that is in both lists once', () => {
  const tasks = [
    { id: 'a', status: 'open', deadline: '2027-03-09' },
    { id: 'b', status: 'open', deadline: null },
    { id: 'c', status: 'open', deadline: null },
    { id: 'c', status: 'done', deadline: null },
    { id: 'd', status: 'done', deadline: '2027-03-09' },
  ]
  const lines = withSections(tasks, Date.parse('2027-03-10T12:00'))
  expect(lines.map((line) => line.id ?? line).join(' ')).toBe(
    'overdue a noDeadline b c completed d'
  )
})
