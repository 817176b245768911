export const tasks = [
  `CREATE INDEX openTasks ON entries (deadline)
   WHERE deleted = 0 AND kind = 'task' AND status = 'open'`,
]
