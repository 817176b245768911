import { INBOX_ID, SETTINGS_ID } from '@voice-do-diary/core/model'

const synced = (table: string, columns: string) => `CREATE TABLE ${table} (
  id TEXT PRIMARY KEY NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0,
  dirty INTEGER NOT NULL DEFAULT 0,
  ${columns},
  stamps TEXT NOT NULL DEFAULT '{}'
)`

export const syncedTables = [
  synced(
    'projects',
    `name TEXT NOT NULL, color TEXT NOT NULL, isInbox INTEGER NOT NULL,
     sortOrder INTEGER NOT NULL, createdAt INTEGER NOT NULL`
  ),
  // The body comes last, so reading the other columns skips its overflow pages.
  synced(
    'entries',
    `kind TEXT NOT NULL, projectId TEXT NOT NULL, status TEXT NOT NULL,
     deadline TEXT, reminderOffsetMin INTEGER, urgent INTEGER NOT NULL,
     important INTEGER NOT NULL, placed INTEGER NOT NULL, mood INTEGER,
     lucid INTEGER NOT NULL, tags TEXT NOT NULL, entryDate TEXT NOT NULL,
     utcOffsetMin INTEGER NOT NULL, conflictOf TEXT, completedAt INTEGER,
     createdAt INTEGER NOT NULL, title TEXT NOT NULL, body TEXT NOT NULL`
  ),
  synced(
    'checklistItems',
    `entryId TEXT NOT NULL, done INTEGER NOT NULL, sortOrder INTEGER NOT NULL,
     text TEXT NOT NULL`
  ),
  synced(
    'recordings',
    `entryId TEXT NOT NULL, remoteKey TEXT, mediaType TEXT NOT NULL,
     durationSec REAL NOT NULL, sizeBytes INTEGER NOT NULL,
     createdAt INTEGER NOT NULL, levels TEXT NOT NULL, transcript TEXT NOT NULL`
  ),
  synced(
    'focusSessions',
    `entryId TEXT, phase TEXT NOT NULL, plannedMin INTEGER NOT NULL,
     startedAt INTEGER NOT NULL, pausedAt INTEGER, pausedMs INTEGER NOT NULL,
     endedAt INTEGER, completed INTEGER NOT NULL`
  ),
  synced(
    'settings',
    `workMin INTEGER NOT NULL, shortBreakMin INTEGER NOT NULL,
     longBreakMin INTEGER NOT NULL, sessionsBeforeLong INTEGER NOT NULL,
     defaultKind TEXT NOT NULL`
  ),
  `INSERT INTO projects (id, name, color, isInbox, sortOrder, createdAt)
   VALUES ('${INBOX_ID}', 'Inbox', '#565E76', 1, 0, 0)`,
  `INSERT INTO settings
     (id, workMin, shortBreakMin, longBreakMin, sessionsBeforeLong, defaultKind)
   VALUES ('${SETTINGS_ID}', 25, 5, 15, 4, 'auto')`,
]
