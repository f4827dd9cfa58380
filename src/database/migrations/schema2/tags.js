// The progress of a tag edit, so that it resumes after a kill. A replacement has
// changed the notes up to `lastSortKey`, and a null `replacement` deletes the tag. A
// row of `pendingTagRestorations` is the change of one note that Undo has yet to
// reverse.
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
