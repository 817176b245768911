const lists = [
  'CREATE INDEX entriesByDate ON entries (kind, entryDate, createdAt) WHERE deleted = 0',
  `CREATE INDEX notesByAge ON entries (kind, createdAt)
   WHERE deleted = 0 AND kind = 'note'`,
  `CREATE INDEX lucidDreams ON entries (kind, lucid, entryDate, createdAt)
   WHERE deleted = 0 AND lucid = 1`,
]

// SQLite cannot fold text, so triggers only note which entries have changed.
// No writer has to know about search, and none can forget it.
function queueChanges(table: string, entryId: string, columns: string) {
  const trigger = (name: string, event: string, row: 'NEW' | 'OLD') =>
    `CREATE TRIGGER ${table}Search${name} AFTER ${event} ON ${table} BEGIN
       INSERT OR IGNORE INTO searchQueue VALUES (${row}.${entryId});
     END`
  return [
    trigger('Insert', 'INSERT', 'NEW'),
    trigger('Update', `UPDATE OF deleted, ${columns}`, 'NEW'),
    trigger('Delete', 'DELETE', 'OLD'),
  ]
}

const search = [
  'CREATE TABLE searchQueue (entryId TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID',
  ...queueChanges('entries', 'id', 'kind, title, body, tags, entryDate'),
  ...queueChanges('checklistItems', 'entryId', 'text'),
  ...queueChanges('recordings', 'entryId', 'transcript'),
  // Stored in the order of the results, so a search reads straight through.
  `CREATE TABLE searchWords (
    kind TEXT NOT NULL,
    entryDate TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    entryId TEXT NOT NULL,
    words TEXT NOT NULL,
    PRIMARY KEY (kind, entryDate, createdAt, entryId)
  ) WITHOUT ROWID`,
  'CREATE INDEX wordsOfEntry ON searchWords (entryId)',
]

const dreamTags = [
  `CREATE TABLE dreamTags (
    entryId TEXT NOT NULL,
    folded TEXT NOT NULL,
    tag TEXT NOT NULL,
    entryDate TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    PRIMARY KEY (entryId, folded)
  ) WITHOUT ROWID`,
  'CREATE INDEX dreamsByTag ON dreamTags (folded, entryDate, createdAt)',
  `CREATE TABLE dreamTagCounts (
    folded TEXT PRIMARY KEY NOT NULL,
    tag TEXT NOT NULL,
    count INTEGER NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TRIGGER countDreamTag AFTER INSERT ON dreamTags BEGIN
     INSERT OR IGNORE INTO dreamTagCounts VALUES (NEW.folded, NEW.tag, 0);
     UPDATE dreamTagCounts SET count = count + 1 WHERE folded = NEW.folded;
   END`,
  `CREATE TRIGGER discountDreamTag AFTER DELETE ON dreamTags BEGIN
     UPDATE dreamTagCounts SET count = count - 1 WHERE folded = OLD.folded;
     DELETE FROM dreamTagCounts WHERE folded = OLD.folded AND count = 0;
   END`,
]

export const journal = [...lists, ...search, ...dreamTags]
