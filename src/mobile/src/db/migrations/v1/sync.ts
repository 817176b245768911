const SYNCED = [
  'projects',
  'entries',
  'checklistItems',
  'recordings',
  'focusSessions',
  'settings',
]

export const sync = [
  ...SYNCED.flatMap((table) => [
    `CREATE INDEX ${table}Dirty ON ${table} (dirty) WHERE dirty > 0`,
    `CREATE INDEX ${table}ToPurge ON ${table} (deleted) WHERE deleted = 1`,
  ]),
  `CREATE TABLE syncState (
    epoch TEXT,
    cursor INTEGER NOT NULL,
    caughtUp INTEGER NOT NULL
  )`,
  'INSERT INTO syncState (cursor, caughtUp) VALUES (0, 0)',
]
