import { INBOX_ID, newEntry } from '@voice-do-diary/core/model'
import { v7 as uuid } from 'uuid'
import { expect, test } from 'vitest'
import { fakeSession } from '../../../../../test/fakes/fakeSession'
import { deleteProject, saveProject } from './projectChanges'
import { countTasks, readCountedProjects } from './taskCounts'
import { projectOf, readProjects } from './useProjects'

const color = '#4350D8'

async function withProject() {
  const { database } = await fakeSession()
  await saveProject(database, { name: ' Café  plans ', color })
  const [, project] = await readProjects(database)
  await database.write(async (transaction) => {
    for (const fields of [
      { kind: 'task', title: 'Open' },
      { kind: 'task', title: 'Done', status: 'done' },
      { kind: 'task', title: 'Deleted', deleted: true },
      { kind: 'task', title: 'Elsewhere', projectId: INBOX_ID },
      { kind: 'note', title: 'Note' },
      { kind: 'dream', title: 'Dream' },
    ]) {
      const filed = { id: uuid(), createdAt: 1, projectId: project.id }
      await transaction.insert('entries', newEntry({ ...filed, ...fields }))
    }
  })
  return { database, project }
}

const openCounts = async (database) =>
  (await readCountedProjects(database)).map(
    ({ name, openTasks }) => `${name} ${openTasks}`
  )

test.each([
  ['café plans', { reason: 'taken', name: 'Café plans' }],
  [' CAFEPLANS ', { reason: 'taken', name: 'Café plans' }],
  ['in box', { reason: 'taken', name: 'Inbox' }],
  [' \n', { reason: 'blank' }],
  ['🙂'.repeat(41), { reason: 'tooLong' }],
])('the name %j is refused with its reason', async (name, problem) => {
  const { database } = await withProject()
  expect(await saveProject(database, { name, color })).toEqual(problem)
  expect(await readProjects(database)).toHaveLength(2)
})

test('a project may be respelled, which leaves its colour unstamped', async () => {
  const { database, project } = await withProject()
  await saveProject(database, { name: 'CAFÉ PLANS', color }, project)
  const [{ name, stamps }] = await database.query(
    'SELECT name, stamps FROM projects WHERE isInbox = 0'
  )
  const stamped = JSON.parse(stamps)
  expect([name, stamped.name > stamped.color]).toEqual(['CAFÉ PLANS', true])
})

test('the list counts open tasks, and the question counts completed ones too', async () => {
  const { database, project } = await withProject()
  expect(await openCounts(database)).toEqual(['Inbox 1', 'Café plans 1'])
  expect(await countTasks(database, project.id)).toEqual({ all: 2, done: 1 })
})

test.each([
  ['move', ['Done', 'Dream', 'Elsewhere', 'Note', 'Open'], 'Inbox 2'],
  ['delete', ['Dream', 'Elsewhere', 'Note'], 'Inbox 1'],
])('answering %s leaves %j in Inbox', async (answer, titles, count) => {
  const { database, project } = await withProject()
  await deleteProject(database, project.id, answer)
  const projects = await readProjects(database)
  const left = await database.select(
    'entries',
    'WHERE deleted = 0 ORDER BY title'
  )
  expect(left.map(({ title }) => title)).toEqual(titles)
  for (const { projectId } of left)
    expect(projectOf(projects, projectId).id).toBe(INBOX_ID)
  expect(await openCounts(database)).toEqual([count])
})

test('Inbox cannot be deleted', async () => {
  const { database } = await withProject()
  await expect(deleteProject(database, INBOX_ID, 'move')).rejects.toThrow(
    'Inbox'
  )
})
