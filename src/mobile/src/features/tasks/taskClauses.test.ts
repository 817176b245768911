import { inTaskOrder, quadrantOf, QUADRANTS } from '@voice-do-diary/core/matrix'
import { INBOX, INBOX_ID, newEntry } from '@voice-do-diary/core/model'
import { deadlineAt, HOUR } from '@voice-do-diary/core/time'
import fc from 'fast-check'
import { randomUUID } from 'node:crypto'
import { afterEach, expect, test, vi } from 'vitest'
import { fakeSession } from '../../../../../test/fakes/fakeSession'
import { readSummaries } from '../entries/summaries'
import {
  countByPlace,
  lastCompletedTasks,
  newTasksAfter,
  soonestTasks,
} from './taskClauses'

afterEach(() => vi.unstubAllEnvs())

const [WORK, DELETED, UNKNOWN] = [randomUUID(), randomUUID(), randomUUID()]

async function holding(fields) {
  const { database } = await fakeSession()
  const tasks = fields.map((task) =>
    newEntry({
      id: randomUUID(),
      kind: 'task',
      title: 'Task',
      createdAt: 1,
      ...task,
    })
  )
  await database.write(async (transaction) => {
    for (const id of [WORK, DELETED])
      await transaction.insert('projects', {
        ...INBOX,
        id,
        isInbox: false,
        deleted: id === DELETED,
      })
    for (const task of tasks) await transaction.insert('entries', task)
  })
  return {
    database,
    tasks,
    read: (clause) => readSummaries(database, ...clause),
  }
}

const titles = (tasks) => tasks.map(({ title }) => title)
const idsOfFirst = (limit, tasks) =>
  inTaskOrder(tasks)
    .slice(0, limit)
    .map(({ id }) => id)

// Crowded around a change of the clocks, with many ties.
const anyTask = fc.record({
  deadline: fc.oneof(
    fc.constant(null),
    fc.integer({ min: 26, max: 30 }).map((day) => `2027-03-${day}`),
    fc
      .nat(40)
      .map((step) => deadlineAt(Date.UTC(2027, 2, 26) + step * 3 * HOUR))
  ),
  urgent: fc.boolean(),
  important: fc.boolean(),
  createdAt: fc.nat(12),
  projectId: fc.constantFrom(INBOX_ID, WORK),
})

test.each([
  'Europe/London',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
])('in %s every page is the start of the whole order', async (zone) => {
  vi.stubEnv('TZ', zone)
  const { tasks, read } = await holding(
    fc.sample(anyTask, { numRuns: 160, seed: 1 })
  )
  tasks.sort((a, b) => (a.id < b.id ? -1 : 1))
  for (const scope of [null, WORK]) {
    for (const quadrant of [undefined, ...QUADRANTS]) {
      const all = tasks.filter(
        (task) =>
          (!scope || task.projectId === scope) &&
          (!quadrant || quadrantOf(task) === quadrant)
      )
      for (const limit of [1, 7, 30, 120, 240]) {
        const page = await read(soonestTasks(scope, quadrant, limit))
        expect(page.length).toBeLessThanOrEqual(2 * limit)
        expect(idsOfFirst(limit, page)).toEqual(idsOfFirst(limit, all))
      }
    }
  }
})

test('Inbox shows and counts the tasks whose project is deleted or unknown', async () => {
  const { database, read } = await holding([
    { title: 'own', createdAt: 3 },
    {
      title: 'deleted project',
      createdAt: 2,
      projectId: DELETED,
      placed: true,
    },
    { title: 'unknown project', projectId: UNKNOWN, important: true },
    { title: 'done', projectId: DELETED, status: 'done' },
    { projectId: WORK },
    { deleted: true },
    { kind: 'note' },
  ])
  const open = inTaskOrder(await read(soonestTasks(INBOX_ID, undefined, 30)))
  expect(titles(open)).toEqual(['unknown project', 'own', 'deleted project'])
  expect(titles(await read(lastCompletedTasks(INBOX_ID, 30)))).toEqual(['done'])
  expect(await countByPlace(database, INBOX_ID)).toEqual({
    do: 0,
    schedule: 1,
    delegate: 0,
    drop: 2,
    new: 1,
  })
  expect(await countByPlace(database, WORK)).toMatchObject({ drop: 1, new: 1 })
  expect(await countByPlace(database, null)).toMatchObject({ drop: 3, new: 2 })
})

test('completed tasks come last completed first', async () => {
  const { read } = await holding(
    [9, 100, 20].map((completedAt) => ({
      title: `at ${completedAt}`,
      status: 'done',
      completedAt,
    }))
  )
  expect(titles(await read(lastCompletedTasks(null, 2)))).toEqual([
    'at 100',
    'at 20',
  ])
})

test('sorting meets each new task once, oldest first, even those made together', async () => {
  const { read } = await holding([
    ...[100, 9, 20, 20, 20].map((createdAt) => ({ createdAt })),
    { placed: true },
    { urgent: true },
    { status: 'done' },
  ])
  const met = []
  for (let left = 5; left >= 0; left--) {
    const waiting = await read(newTasksAfter(null, met.at(-1)))
    expect(waiting).toHaveLength(left)
    met.push(...waiting.slice(0, 1))
  }
  expect(met.map(({ createdAt }) => createdAt)).toEqual([9, 20, 20, 20, 100])
})

test.each([null, INBOX_ID, 'a project'])(
  'no list of %s scans or sorts the whole table',
  async (scope) => {
    const { database } = await holding([])
    const clauses = [
      soonestTasks(scope, undefined, 30),
      soonestTasks(scope, 'schedule', 30),
      lastCompletedTasks(scope, 30),
      newTasksAfter(scope),
    ]
    for (const [clause, params] of clauses) {
      // The page itself may be sorted; what it is picked from may not.
      const picking = clause.replace('ORDER BY +id', '')
      const plan = await database.query(
        `EXPLAIN QUERY PLAN SELECT * FROM entries ${picking}`,
        params
      )
      const steps = plan.map(({ detail }) => detail).join('\n')
      expect(steps).not.toMatch(/TEMP B-TREE|^SCAN entries$/m)
    }
  }
)
