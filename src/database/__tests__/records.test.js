import { createTestDatabase } from "../../../test/createTestDatabase";
import { listRows } from "../../../test/fixtures";
import { NOTE } from "../entities";
import { createNote, updateNoteBody } from "../notes/noteRepository";
import { deleteRecord, insertRecord } from "../records";
import { updateSettings } from "../settingsRepository";

let now;
let database;
let note;

const editNote = (body) =>
  database.write((transaction) => updateNoteBody(transaction, note.id, body));
const deleteNote = (options) =>
  database.write((transaction) =>
    deleteRecord(transaction, NOTE, note.id, options),
  );

beforeEach(async () => {
  now = 5000;
  database = await createTestDatabase({ getNow: () => now });
  note = await database.write((transaction) =>
    createNote(transaction, { body: "eggs" }),
  );
});

test("updatedAt advances when the clock has moved backwards", async () => {
  now = 1000;

  expect((await editNote("rice")).updatedAt).toBe(5001);
});

test("an update without changes keeps updatedAt", async () => {
  now = 9000;

  expect((await editNote("eggs")).updatedAt).toBe(5000);
});

test.each([
  [false, "local"],
  [true, "pending"],
])(
  "with syncEnabled %s, a change is %s",
  async (syncEnabled, expectedState) => {
    await database.write((transaction) =>
      updateSettings(transaction, { syncEnabled }),
    );

    expect((await editNote("rice")).syncState).toBe(expectedState);
  },
);

test("records created in the same millisecond get successive sort keys", async () => {
  const secondNote = await database.write((transaction) =>
    createNote(transaction, { body: "rice" }),
  );

  expect(secondNote.sortKey).toBe(note.sortKey + 1);
});

test("deletion leaves a tombstone without content", async () => {
  now = 9000;

  await deleteNote();

  const tombstones = await listRows(database, "tombstones");
  expect(tombstones).toMatchObject([
    { type: "note", id: note.id, updatedAt: 9000, syncState: "local" },
  ]);
  expect(JSON.stringify(tombstones)).not.toContain("eggs");
});

test("an automatic deletion adds no version", async () => {
  await deleteNote({ isAutomatic: true });

  const [tombstone] = await listRows(database, "tombstones");
  expect(JSON.parse(tombstone.data).fieldVersions).toEqual(note.fieldVersions);
});

test("a restored record supersedes its tombstone", async () => {
  await deleteNote();

  const restoredNote = await database.write((transaction) =>
    insertRecord(transaction, NOTE, note),
  );

  expect(restoredNote.updatedAt).toBe(5002);
  expect(await listRows(database, "tombstones")).toEqual([]);
});
