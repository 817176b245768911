// What this device knows about a recording's file, kept apart from what syncs.
export const audio = [
  `CREATE TABLE audioFiles (
    recordingId TEXT PRIMARY KEY NOT NULL,
    localPath TEXT NOT NULL,
    uploadState TEXT NOT NULL DEFAULT 'local'
  )`,
  'CREATE INDEX audioByUploadState ON audioFiles (uploadState, recordingId)',
  'CREATE INDEX recordingsByTime ON recordings (createdAt)',
  // A server restored from a backup may have lost audio that this phone still has.
  `CREATE TRIGGER backUpAgain AFTER INSERT ON recordings
   WHEN NEW.remoteKey IS NULL AND NEW.dirty = 0 AND NEW.deleted = 0
   BEGIN
     UPDATE audioFiles SET uploadState = 'local'
     WHERE recordingId = NEW.id AND uploadState = 'uploaded';
   END`,
]
