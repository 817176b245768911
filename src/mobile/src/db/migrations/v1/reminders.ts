export const reminders = [
  // What this phone's scheduler was given. The focus timer's rows have no entry.
  `CREATE TABLE scheduledReminders (
    osNotificationId TEXT PRIMARY KEY NOT NULL,
    entryId TEXT,
    fireAt INTEGER NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL
  )`,
  // Within one offset and one form of deadline, this is the order they fire in.
  `CREATE INDEX remindedTasks
   ON entries (reminderOffsetMin, length(deadline), deadline, id)
   WHERE deleted = 0 AND kind = 'task' AND status = 'open'
     AND reminderOffsetMin IS NOT NULL`,
]
