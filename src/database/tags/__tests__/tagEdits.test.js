import { createTestDatabase } from "../../../../test/createTestDatabase";
import { MAX_TAGS_PER_NOTE } from "../../../domain/note/tags";
import { createNote, getNote } from "../../notes/noteRepository";
import { rejectNoteTag } from "../tagEdits";

test("Undo returns a tag to a note that a merge took past the limit", async () => {
  const database = await createTestDatabase();
  const tags = Array.from(
    { length: MAX_TAGS_PER_NOTE + 2 },
    (_, index) => `tag${index}`,
  );

  const note = await database.write(async (transaction) => {
    const { id } = await createNote(transaction, { body: "list", tags });
    const undo = await rejectNoteTag(transaction, id, "tag3");
    await undo(transaction);
    return getNote(transaction, id);
  });

  expect(note.tags).toContain("tag3");
});
