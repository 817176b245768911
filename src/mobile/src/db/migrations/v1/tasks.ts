const TASK = `deleted = 0 AND kind = 'task'`

// Each ends with the project, so that filtering by one reads no other's rows.
export const tasks = [
  `CREATE INDEX openTasks ON entries
   (deadline, important DESC, urgent DESC, createdAt DESC, id, projectId)
   WHERE ${TASK} AND status = 'open'`,
  // Older SQLite counts from an index alone only if it holds every column named.
  `CREATE INDEX tasksOfQuadrant ON entries
   (important, urgent, deadline, createdAt DESC, id, projectId, deleted, kind, status)
   WHERE ${TASK} AND status = 'open'`,
  `CREATE INDEX newTasks ON entries (createdAt, id, projectId)
   WHERE ${TASK} AND status = 'open' AND placed = 0 AND urgent = 0 AND important = 0`,
  `CREATE INDEX completedTasks ON entries (completedAt, id, projectId)
   WHERE ${TASK} AND status = 'done'`,
]
