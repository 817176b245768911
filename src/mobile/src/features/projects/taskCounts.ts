import { INBOX_ID, type Project } from '@voice-do-diary/core/model'
import type { Database } from '@/db'
import { projectOf, readProjects } from './useProjects'

export const TASKS_OF_PROJECT = `FROM entries INDEXED BY tasksOfProject
  WHERE deleted = 0 AND kind = 'task' AND projectId <> '${INBOX_ID}' AND projectId = ?`

export interface CountedProject extends Project {
  openTasks: number
}

export async function readCountedProjects(
  database: Database
): Promise<CountedProject[]> {
  const [projects, groups] = await Promise.all([
    readProjects(database),
    database.query<{ projectId: string; count: number }>(
      `SELECT projectId, count(*) AS count FROM entries INDEXED BY tasksOfQuadrant
       WHERE deleted = 0 AND kind = 'task' AND status = 'open' GROUP BY projectId`
    ),
  ])
  const counts = new Map<string, number>()
  for (const { projectId, count } of groups) {
    const { id } = projectOf(projects, projectId)
    counts.set(id, count + (counts.get(id) ?? 0))
  }
  return projects.map((project) => ({
    ...project,
    openTasks: counts.get(project.id) ?? 0,
  }))
}

export interface TaskCount {
  all: number
  done: number
}

/** What deleting a project would touch. */
export async function countTasks(
  database: Database,
  projectId: string
): Promise<TaskCount> {
  const [row] = await database.query(
    `SELECT count(*) AS tasks, total(status = 'done') AS done ${TASKS_OF_PROJECT}`,
    [projectId]
  )
  return { all: Number(row?.tasks), done: Number(row?.done) }
}
