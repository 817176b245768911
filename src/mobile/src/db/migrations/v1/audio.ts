// What this device knows about a recording's file, kept apart from what syncs.
export const audio = [
  `CREATE TABLE audioFiles (
    recordingId TEXT PRIMARY KEY NOT NULL,
    localPath TEXT NOT NULL,
    uploadState TEXT NOT NULL DEFAULT 'local'
  )`,
]
