export const entries = [
  'CREATE INDEX entriesRecent ON entries (createdAt) WHERE deleted = 0',
  'CREATE INDEX itemsOfEntry ON checklistItems (entryId, deleted, done)',
  'CREATE INDEX recordingsOfEntry ON recordings (entryId, deleted, durationSec)',
]
