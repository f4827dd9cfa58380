// A tag edit in progress. A replacement has reached the notes up to `lastSortKey`, and
// a null `replacement` deletes the tag. Each restoration is one note that an Undo has
// yet to reach.
export const TAG_SCHEMA = `
  CREATE TABLE pendingTagReplacement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    tag TEXT NOT NULL,
    replacement TEXT,
    lastSortKey INTEGER NOT NULL
  );

  CREATE TABLE pendingTagRestorations (
    id INTEGER PRIMARY KEY,
    change TEXT NOT NULL
  );
`;
