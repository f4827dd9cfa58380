// The UPDATE statements give each row the values that `upgradeRecord` gives its file in
// the cloud, so an upgrade uploads nothing. The exception is a row with a value outside
// the limits of format 2. Its file no longer passes validation, so the row is corrected
// and uploaded to replace that file.
export const RECORD_SCHEMA = `
  ALTER TABLE canvasLinks ADD COLUMN fieldVersions TEXT NOT NULL DEFAULT '{}';
  ALTER TABLE items ADD COLUMN dueTime TEXT;
  ALTER TABLE canvases ADD COLUMN deletedAt INTEGER;
  ALTER TABLE canvases ADD COLUMN deletedNodeDigests TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE items ADD COLUMN canvasNodeId TEXT;
  ALTER TABLE notes ADD COLUMN pinnedAt INTEGER;
  ALTER TABLE notes ADD COLUMN taskSuggestionDismissedAt INTEGER;
  ALTER TABLE notes ADD COLUMN resolvedSuggestionIds TEXT NOT NULL DEFAULT '[]';

  UPDATE notes
  SET fieldVersions = json_set(fieldVersions, '$.format1', json_array(json_array('format1', updatedAt)))
  WHERE updatedAt > createdAt;
  UPDATE items
  SET fieldVersions = json_set(fieldVersions, '$.format1', json_array(json_array('format1', updatedAt)))
  WHERE updatedAt > createdAt;
  UPDATE canvases
  SET fieldVersions = json_set(fieldVersions, '$.format1', json_array(json_array('format1', updatedAt)))
  WHERE updatedAt > createdAt;
  UPDATE canvasNodes
  SET fieldVersions = json_set(fieldVersions, '$.format1', json_array(json_array('format1', updatedAt)))
  WHERE updatedAt > createdAt;
  UPDATE canvasLinks
  SET fieldVersions = json_set(fieldVersions, '$.format1', json_array(json_array('format1', updatedAt)))
  WHERE updatedAt > createdAt;
  UPDATE tombstones SET data = CASE
    WHEN ifnull(data -> 'fieldVersions', '{}') = '{}' THEN json_object(
      'fieldVersions', json('{}'),
      'isAutomatic', json(iif(type = 'item', 'true', 'false'))
    )
    ELSE json_set(
      json_remove(data, '$.deletedNodes'),
      '$.fieldVersions.format1', json_array(json_array('format1', updatedAt))
    )
  END;

  UPDATE canvasNodes
  SET x = 0, y = 0, syncState = iif(syncState = 'synced', 'pending', syncState)
  WHERE max(abs(x), abs(y)) > 1e7;
  UPDATE items
  SET reminderLeadMinutes = NULL, syncState = iif(syncState = 'synced', 'pending', syncState)
  WHERE reminderLeadMinutes > 527040;
  UPDATE items
  SET manualOrder = 0, syncState = iif(syncState = 'synced', 'pending', syncState)
  WHERE abs(manualOrder) > 1e12;

  CREATE INDEX itemsByNode ON items (canvasNodeId) WHERE canvasNodeId IS NOT NULL;
  CREATE INDEX pinnedNotes ON notes (pinnedAt) WHERE pinnedAt IS NOT NULL;
  CREATE INDEX conflictCopies ON notes (conflictOfId) WHERE conflictOfId IS NOT NULL;

  CREATE TABLE retentions (
    id TEXT PRIMARY KEY,
    startedAt INTEGER NOT NULL
  ) WITHOUT ROWID;
  INSERT INTO retentions SELECT id, deletedAt FROM notes WHERE deletedAt IS NOT NULL;

  CREATE TABLE retentionClock (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    confirmedAt INTEGER NOT NULL DEFAULT 0,
    jumpedAt INTEGER,
    readAt INTEGER NOT NULL DEFAULT 0
  );
  INSERT INTO retentionClock (id) VALUES (1);

  CREATE TABLE pendingCanvasPurges (canvasId TEXT PRIMARY KEY) WITHOUT ROWID;

  CREATE TABLE pendingErasures (searchTable TEXT PRIMARY KEY) WITHOUT ROWID;
  INSERT INTO pendingErasures
  SELECT DISTINCT iif(type = 'item', 'itemSearch', 'nodeSearch') FROM tombstones
  WHERE type IN ('item', 'canvasNode');

  -- The row outlives its item, so that the calendar event can still be removed.
  UPDATE calendarWrites SET writtenTitle = '' WHERE itemId NOT IN (SELECT id FROM items);
  CREATE TRIGGER eraseWrittenTitle AFTER DELETE ON items BEGIN
    UPDATE calendarWrites SET writtenTitle = '' WHERE itemId = old.id;
  END;
`;
