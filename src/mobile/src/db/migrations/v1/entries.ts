import { INBOX_ID } from '@voice-do-diary/core/model'

/**
 * Notes a row's audio however the row goes: by an edit, a pull or a purge.
 * Audio that was live takes a new serial, which restarts the wait for Undo.
 */
const noteDeletedAudio = (table: string, recordingColumn: string) =>
  [
    ['Replaced', `INSERT ON ${table} WHEN NEW.deleted = 1`, 'NEW'],
    ['Marked', `UPDATE OF deleted ON ${table} WHEN NEW.deleted = 1`, 'NEW'],
    ['Purged', `DELETE ON ${table}`, 'OLD'],
  ].map(
    ([name, event, row]) => `CREATE TRIGGER ${table}${name}Audio BEFORE ${event}
    BEGIN
      INSERT OR REPLACE INTO deletedAudio (recordingId)
      SELECT recordingId FROM recordings
      JOIN audioFiles ON recordingId = recordings.id
      LEFT JOIN entries ON entries.id = recordings.entryId
      WHERE recordings.${recordingColumn} = ${row}.id AND (
        recordings.deleted + entries.deleted = 0
        OR recordings.id NOT IN (SELECT recordingId FROM deletedAudio)
      );
    END`
  )

export const entries = [
  'CREATE INDEX entriesRecent ON entries (createdAt) WHERE deleted = 0',
  'CREATE INDEX itemsOfEntry ON checklistItems (entryId, deleted, done)',
  'CREATE INDEX recordingsOfEntry ON recordings (entryId, deleted, durationSec)',
  // For deleting a project, which Inbox never is.
  `CREATE INDEX tasksOfProject ON entries (projectId, kind, status, deleted)
   WHERE deleted = 0 AND kind = 'task' AND projectId <> '${INBOX_ID}'`,
  `CREATE TABLE unsavedEdits (
    entryId TEXT PRIMARY KEY NOT NULL,
    content TEXT NOT NULL
  )`,
  `CREATE TABLE deletedAudio (
    serial INTEGER PRIMARY KEY AUTOINCREMENT,
    recordingId TEXT UNIQUE NOT NULL
  )`,
  ...noteDeletedAudio('entries', 'entryId'),
  ...noteDeletedAudio('recordings', 'id'),
]
