export const focus = [
  'CREATE INDEX focusByEnd ON focusSessions (endedAt) WHERE deleted = 0',
  // One row: the task that this phone's next work phase will be linked to.
  'CREATE TABLE focusChoice (entryId TEXT)',
  'INSERT INTO focusChoice VALUES (NULL)',
]
