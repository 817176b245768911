const SYNCED = [
  'projects',
  'entries',
  'checklistItems',
  'recordings',
  'focusSessions',
  'settings',
]

export const sync = SYNCED.map(
  (table) => `CREATE INDEX ${table}Dirty ON ${table} (dirty) WHERE dirty > 0`
)
