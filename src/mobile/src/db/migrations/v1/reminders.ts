export const reminders = [
  `CREATE TABLE scheduledReminders (
    entryId TEXT PRIMARY KEY NOT NULL,
    fireAt INTEGER NOT NULL,
    osNotificationId TEXT NOT NULL
  )`,
]
