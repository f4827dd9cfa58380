import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { openNodeDatabase } from "../../../../dev/sqlite/openNodeDatabase";
import { createTestDatabase } from "../../../../test/createTestDatabase";
import { purgeNotes, softDeleteNote } from "../deletedNoteRepository";
import { saveDraft, saveDraftAsNote } from "../draftRepository";
import { createNote } from "../noteRepository";

test("a permanently deleted note's words are in none of the database's files", async () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "lowtide-"));
  const connection = await openNodeDatabase(path.join(directory, "lowtide.db"));
  const database = await createTestDatabase({ connection });
  const readFiles = () =>
    fs
      .readdirSync(directory)
      .map((name) => fs.readFileSync(path.join(directory, name), "latin1"))
      .join();
  const draft = { body: "quagmire", source: "typed" };
  await database.write((transaction) =>
    createNote(transaction, { body: "another note" }),
  );
  await database.write((transaction) => saveDraft(transaction, draft));
  const note = await database.write((transaction) =>
    saveDraftAsNote(transaction, draft),
  );
  await database.write((transaction) => softDeleteNote(transaction, note.id));
  expect(readFiles()).toContain("quagmire");

  await database.write((transaction) => purgeNotes(transaction, [note.id]));

  expect(readFiles().includes("uagmi")).toBe(false);
  await connection.closeAsync();
  fs.rmSync(directory, { recursive: true });
});
