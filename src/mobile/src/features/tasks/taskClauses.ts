import { type Quadrant, QUADRANT_FLAGS } from '@voice-do-diary/core/matrix'
import { type Entry, INBOX_ID } from '@voice-do-diary/core/model'
import type { Database } from '@/db'
import type { SqlValue } from '@/ports'

/** SQL that follows `FROM entries`, with its parameters. */
export type Clause = [sql: string, params: SqlValue[]]

/** One project's id, or null for all of them. */
export type Scope = string | null

const TASK = `deleted = 0 AND kind = 'task'`

function tasksIn(scope: Scope, index: string, condition: string): Clause {
  const all = `INDEXED BY ${index} WHERE ${TASK} AND ${condition}`
  if (scope === null) return [all, []]
  if (scope !== INBOX_ID) return [`${all} AND projectId = ?`, [scope]]
  // Inbox also holds the tasks whose project is gone.
  const others = 'SELECT id FROM projects WHERE deleted = 0 AND isInbox = 0'
  return [`${all} AND projectId NOT IN (${others})`, []]
}

function openTasks(scope: Scope, quadrant?: Quadrant): Clause {
  if (!quadrant) return tasksIn(scope, 'openTasks', `status = 'open'`)
  const { urgent, important } = QUADRANT_FLAGS[quadrant]
  return tasksIn(
    scope,
    'tasksOfQuadrant',
    `status = 'open' AND important = ${+important} AND urgent = ${+urgent}`
  )
}

/**
 * Holds the first `limit` open tasks, among others, for `inTaskOrder` to pick.
 * How days and moments interleave depends on the time zone, which no index
 * knows, so this takes the first of each, and fills up with undated tasks.
 */
export function soonestTasks(
  scope: Scope,
  quadrant: Quadrant | undefined,
  limit: number
): Clause {
  const [open, params] = openTasks(scope, quadrant)
  const priority = quadrant ? '' : 'important DESC, urgent DESC,'
  const runs = [
    `deadline > '' AND length(deadline) = 10`,
    `deadline > '' AND length(deadline) > 10`,
    'deadline IS NULL',
  ].map(
    (form) => `SELECT * FROM (
      SELECT rowid FROM entries ${open} AND ${form}
      ORDER BY deadline, ${priority} createdAt DESC, id LIMIT ${limit}
    )`
  )
  return [
    `WHERE rowid IN (${runs.join(' UNION ALL ')} LIMIT ${2 * limit}) ORDER BY +id`,
    runs.flatMap(() => params),
  ]
}

export function lastCompletedTasks(scope: Scope, limit: number): Clause {
  const [done, params] = tasksIn(scope, 'completedTasks', `status = 'done'`)
  return [`${done} ORDER BY completedAt DESC, id DESC LIMIT ${limit}`, params]
}

/** New tasks made after `last`, oldest first. */
export function newTasksAfter(
  scope: Scope,
  last: Pick<Entry, 'id' | 'createdAt'> = { id: '', createdAt: 0 }
): Clause {
  const [unplaced, params] = tasksIn(
    scope,
    'newTasks',
    `status = 'open' AND placed = 0 AND urgent = 0 AND important = 0`
  )
  return [
    `${unplaced} AND createdAt >= ? AND (createdAt > ? OR id > ?) ORDER BY createdAt, id`,
    [...params, last.createdAt, last.createdAt, last.id],
  ]
}

/** Counts each clause's tasks in one read, so that the figures agree. */
export async function countTasks<Name extends string>(
  database: Database,
  clauses: Record<Name, Clause>
): Promise<Record<Name, number>> {
  const named = Object.entries<Clause>(clauses)
  const columns = named.map(
    ([name, [clause]]) =>
      `(SELECT count(*) FROM entries ${clause}) AS "${name}"`
  )
  const [counts] = await database.query(
    `SELECT ${columns.join(', ')}`,
    named.flatMap(([, [, params]]) => params)
  )
  return counts as Record<Name, number>
}

export type TaskCounts = Record<Quadrant | 'new', number>

export function countByPlace(
  database: Database,
  scope: Scope
): Promise<TaskCounts> {
  return countTasks(database, {
    do: openTasks(scope, 'do'),
    schedule: openTasks(scope, 'schedule'),
    delegate: openTasks(scope, 'delegate'),
    drop: openTasks(scope, 'drop'),
    new: newTasksAfter(scope),
  })
}
