export const drafts = [
  `CREATE TABLE drafts (
    id TEXT PRIMARY KEY NOT NULL,
    startedAt INTEGER NOT NULL,
    discardedAt INTEGER,
    content TEXT NOT NULL
  )`,
]
