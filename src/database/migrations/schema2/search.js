// Entries below `sortKeyBound` await reindexing. Those of schema 1 lack the number
// terms, and stay searchable by their other terms meanwhile.
export const SEARCH_SCHEMA = `
  CREATE TABLE pendingReindexes (
    searchTable TEXT PRIMARY KEY,
    sortKeyBound INTEGER NOT NULL
  ) WITHOUT ROWID;

  INSERT INTO pendingReindexes
  SELECT * FROM (
    SELECT 'noteSearch', max(sortKey) + 1 AS sortKeyBound FROM notes
    UNION ALL SELECT 'itemSearch', max(sortKey) + 1 FROM items
    UNION ALL SELECT 'canvasSearch', max(sortKey) + 1 FROM canvases
    UNION ALL SELECT 'nodeSearch', max(sortKey) + 1 FROM canvasNodes
  ) WHERE sortKeyBound IS NOT NULL;
`;
