export const CLOUD_SCHEMA = `
  ALTER TABLE syncProgress ADD COLUMN accountId TEXT;
  ALTER TABLE syncProgress ADD COLUMN accountName TEXT;
  ALTER TABLE syncProgress ADD COLUMN fullyListedAt INTEGER;

  -- A Drive cursor starts with the 21-digit account id, an iCloud cursor with a file count.
  UPDATE syncProgress SET accountId = substr(cursor, 1, instr(cursor, ':') - 1)
    WHERE instr(cursor, ':') > 10;

  ALTER TABLE cloudFiles ADD COLUMN problem TEXT;
  ALTER TABLE cloudFiles ADD COLUMN failureCount INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE cloudFiles ADD COLUMN failedAt INTEGER;
  ALTER TABLE cloudFiles ADD COLUMN isDuplicate INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX duplicateCloudFiles ON cloudFiles (fileId) WHERE isDuplicate;

  UPDATE cloudFiles SET isDuplicate = 1
    WHERE state = 'current' AND EXISTS (
      SELECT 1 FROM cloudFiles AS other INDEXED BY cloudFilesByRecord
      WHERE other.type = cloudFiles.type AND other.id = cloudFiles.id
        AND other.state = 'current' AND other.fileId < cloudFiles.fileId
    );
`;
