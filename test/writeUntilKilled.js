// The child process of the crash test. It writes to the database at argv[2] until
// it is killed, and prints each note's id and body once its save is confirmed.
// argv[3] seeds its ids.
import { writeSync } from "node:fs";
import { openNodeDatabase } from "../dev/sqlite/openNodeDatabase";
import {
  restoreNote,
  softDeleteNote,
} from "../src/database/notes/deletedNoteRepository";
import {
  saveDraft,
  saveDraftAsNote,
} from "../src/database/notes/draftRepository";
import { addNoteTag } from "../src/database/notes/noteRepository";
import { createTestDatabase } from "./createTestDatabase";
import { createTask } from "./fixtures";
import { createSeededId, setIdSeed } from "./seededIds";

async function writeUntilKilled(filePath) {
  const database = await createTestDatabase({
    connection: await openNodeDatabase(filePath),
  });
  for (let count = 0; ; count += 1) {
    const draft = {
      body: `word${createSeededId().replaceAll("-", "")}`,
      source: "typed",
    };
    await database.write((transaction) => saveDraft(transaction, draft));
    const { id, body } = await database.write((transaction) =>
      saveDraftAsNote(transaction, draft),
    );
    writeSync(1, `${id} ${body}\n`);
    await database.write((transaction) =>
      addNoteTag(transaction, id, `tag${count % 3}`),
    );
    await database.write((transaction) =>
      createTask(transaction, body, { noteId: id }),
    );
    await database.write((transaction) => softDeleteNote(transaction, id));
    await database.write((transaction) => restoreNote(transaction, id));
  }
}

setIdSeed(process.argv[3]);
writeUntilKilled(process.argv[2]);
