import { INBOX_ID, LIMITS, type Project } from '@voice-do-diary/core/model'
import { applyEdit } from '@voice-do-diary/core/sync'
import { fitsWithin, foldText, singleLine } from '@voice-do-diary/core/text'
import { v7 as uuid } from 'uuid'
import { type Database, decodeStamped, upsertStatement } from '@/db'
import { TASKS_OF_PROJECT } from './taskCounts'
import { readProjects } from './useProjects'

export type ProjectFields = Pick<Project, 'name' | 'color'>

export type NameProblem =
  { reason: 'blank' | 'tooLong' } | { reason: 'taken'; name: string }

const comparable = (name: string) => foldText(name).replace(/\s/g, '')

/** Names that differ only by case, spaces or accents are the same name. */
function nameProblem(
  typed: string,
  others: Project[]
): NameProblem | undefined {
  const name = singleLine(typed)
  if (!name) return { reason: 'blank' }
  if (!fitsWithin(name, LIMITS.projectName)) return { reason: 'tooLong' }
  const twin = others.find(
    (other) => comparable(other.name) === comparable(name)
  )
  return twin && { reason: 'taken', name: twin.name }
}

/** Adds a project, or changes `project`. Resolves to why the name was refused, if it was. */
export function saveProject(
  database: Database,
  { name: typed, color }: ProjectFields,
  project?: Project
): Promise<NameProblem | undefined> {
  return database.write(async (transaction) => {
    const projects = await readProjects(database)
    const name = singleLine(typed)
    const renamed = name !== project?.name
    const others = projects.filter(({ id }) => id !== project?.id)
    const problem = renamed ? nameProblem(name, others) : undefined
    if (problem) return problem
    const recoloured = color !== project?.color
    if (!project)
      await transaction.insert('projects', {
        id: uuid(),
        name,
        color,
        isInbox: false,
        sortOrder: Math.max(0, ...projects.map((other) => other.sortOrder)) + 1,
        createdAt: Date.now(),
      })
    else if (renamed || recoloured)
      await transaction.update('projects', project.id, {
        ...(renamed && { name }),
        ...(recoloured && { color }),
      })
  })
}

/**
 * Whatever is left in a deleted project belongs to Inbox, so moving writes no
 * entry. Writing them would undo moves and deletes made on other devices.
 */
export function deleteProject(
  database: Database,
  id: string,
  tasks: 'move' | 'delete'
): Promise<void> {
  return database.write(async (transaction) => {
    if (id === INBOX_ID) throw new Error('Inbox cannot be deleted')
    await transaction.update('projects', id, { deleted: true })
    if (tasks === 'move') return
    // One read for them all: `update` would make a trip for each of thousands.
    for (const stored of await database.query(`SELECT * ${TASKS_OF_PROJECT}`, [
      id,
    ])) {
      const task = decodeStamped('entries', stored)
      const deleted = applyEdit(
        'entries',
        task,
        { deleted: true },
        database.editor
      )
      transaction.run('entries', ...upsertStatement('entries', deleted, true))
    }
  })
}
