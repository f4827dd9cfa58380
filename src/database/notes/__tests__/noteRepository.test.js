import { createTestDatabase } from "../../../../test/createTestDatabase";
import { addNoteTag, createNote } from "../noteRepository";

async function writeNote(body, tagInputs = []) {
  const database = await createTestDatabase();
  return database.write(async (transaction) => {
    let note = await createNote(transaction, { body });
    for (const input of tagInputs)
      note = await addNoteTag(transaction, note.id, input);
    return note;
  });
}

test("the length limit counts an emoji as one character", async () => {
  const body = "🎂".repeat(20000);

  expect((await writeNote(body)).body).toBe(body);
});

test("a body over the limit is refused with its length", async () => {
  await expect(writeNote("a".repeat(20001))).rejects.toThrow("20,001");
});

test("a blank body is refused", async () => {
  await expect(writeNote(" \n")).rejects.toThrow("needs some text");
});

test("tags that differ in case or in a leading # are one tag", async () => {
  const note = await writeNote("beans", ["Garden", " #GARDEN "]);

  expect(note.tags).toEqual(["garden"]);
});
