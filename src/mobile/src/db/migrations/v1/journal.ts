export const journal = [
  'CREATE INDEX entriesByDate ON entries (kind, entryDate, createdAt) WHERE deleted = 0',
]
