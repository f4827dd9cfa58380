// A row of `pendingReindexes` marks the entries below its `sortKeyBound` as outdated.
// Every entry of schema 1 is marked, because it lacks the terms for numbers. Until it
// is reindexed, it is found by its other terms.
// FTS5's `automerge` is turned off in favour of `search/compaction.js`. With
// `usermerge` at 2, a merge command combines any two segments of one size.
export const SEARCH_SCHEMA = `
  CREATE TABLE pendingReindexes (
    searchTable TEXT NOT NULL,
    noteId TEXT NOT NULL DEFAULT '',
    sortKeyBound INTEGER NOT NULL,
    PRIMARY KEY (searchTable, noteId)
  ) WITHOUT ROWID;

  INSERT INTO pendingReindexes (searchTable, sortKeyBound)
  SELECT * FROM (
    SELECT 'noteSearch', max(sortKey) + 1 AS sortKeyBound FROM notes
    UNION ALL SELECT 'itemSearch', max(sortKey) + 1 FROM items
    UNION ALL SELECT 'canvasSearch', max(sortKey) + 1 FROM canvases
    UNION ALL SELECT 'nodeSearch', max(sortKey) + 1 FROM canvasNodes
  ) WHERE sortKeyBound IS NOT NULL;

  INSERT INTO noteSearch (noteSearch, rank)
  VALUES ('automerge', 0), ('usermerge', 2), ('crisismerge', 64);
  INSERT INTO itemSearch (itemSearch, rank)
  VALUES ('automerge', 0), ('usermerge', 2), ('crisismerge', 64);
  INSERT INTO canvasSearch (canvasSearch, rank)
  VALUES ('automerge', 0), ('usermerge', 2), ('crisismerge', 64);
  INSERT INTO nodeSearch (nodeSearch, rank)
  VALUES ('automerge', 0), ('usermerge', 2), ('crisismerge', 64);
`;
