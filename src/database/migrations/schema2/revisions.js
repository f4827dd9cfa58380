// A revision is a text that a note, or the draft with that `noteId`, no longer has.
// It is not synced, and a trigger deletes it with the note or its draft.
export const REVISION_SCHEMA = `
  CREATE TABLE revisions (
    id INTEGER PRIMARY KEY,
    noteId TEXT NOT NULL,
    replacedAt INTEGER NOT NULL,
    isListed INTEGER NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX revisionsByNote ON revisions (noteId);
  CREATE INDEX revisionsByReplacedAt ON revisions (replacedAt);

  CREATE TRIGGER deleteNoteRevisions AFTER DELETE ON notes BEGIN
    DELETE FROM revisions WHERE noteId = old.id;
  END;
  CREATE TRIGGER deleteDraftRevisions AFTER DELETE ON draft
  WHEN NOT EXISTS (SELECT 1 FROM notes WHERE id = old.noteId) BEGIN
    DELETE FROM revisions WHERE noteId = old.noteId;
  END;
`;
