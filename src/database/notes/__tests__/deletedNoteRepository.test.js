import { createTestDatabase } from "../../../../test/createTestDatabase";
import { createTask, DAY_MS, listRows } from "../../../../test/fixtures";
import { BATCH_SIZE, writeInBatches } from "../../batches";
import { completeTask } from "../../item/itemRepository";
import {
  listSoftDeletedRecords,
  purgeExpiredRecords,
} from "../../softDeletion";
import {
  purgeNotes,
  restoreNote,
  softDeleteNote,
} from "../deletedNoteRepository";
import { createNote } from "../noteRepository";

let now;
let database;
let note;

beforeEach(async () => {
  now = new Date(2027, 0, 11, 12).getTime();
  database = await createTestDatabase({ getNow: () => now });
  await database.write(async (transaction) => {
    note = await createNote(transaction, { body: "eggs" });
    await createTask(transaction, "buy eggs", { noteId: note.id });
    await softDeleteNote(transaction, note.id);
  });
});

test("deleting a note keeps its item, unlinked", async () => {
  expect(await listRows(database, "items")).toMatchObject([{ noteId: null }]);
});

test("restoring a note relinks its item", async () => {
  await database.write((transaction) => restoreNote(transaction, note.id));

  expect(await listRows(database, "items")).toMatchObject([
    { noteId: note.id, deletedNoteId: null },
  ]);
});

test.each([
  [30 * DAY_MS - 1, 1],
  [30 * DAY_MS, 0],
])(
  "%d ms after deletion, %d notes remain",
  async (elapsedMs, expectedCount) => {
    const endTime = now + elapsedMs;
    for (; now < endTime; now += DAY_MS)
      await database.write(purgeExpiredRecords);
    now = endTime;

    await database.write(purgeExpiredRecords);

    expect(await listRows(database, "notes")).toHaveLength(expectedCount);
  },
);

test("a note that was restored meanwhile is not purged", async () => {
  await database.write((transaction) => restoreNote(transaction, note.id));

  await database.write((transaction) => purgeNotes(transaction, [note.id]));

  expect(await listRows(database, "notes")).toHaveLength(1);
});

test("purging in batches reaches every note", async () => {
  const ids = [note.id];
  await database.write(async (transaction) => {
    for (let index = 0; index < 2 * BATCH_SIZE; index += 1) {
      const { id } = await createNote(transaction, { body: "old" });
      await softDeleteNote(transaction, id);
      ids.push(id);
    }
  });

  await writeInBatches(database, (transaction) => purgeNotes(transaction, ids));

  expect(await listRows(database, "notes")).toEqual([]);
});

test("restoring a note with 1,100 items relinks them in under 30 writes", async () => {
  await database.write(async (transaction) => {
    await restoreNote(transaction, note.id);
    for (let index = 1; index < 1100; index += 1)
      await createTask(transaction, "water plants", { noteId: note.id });
    await softDeleteNote(transaction, note.id);
  });

  const run = await database.write(async (transaction) => {
    const countedRun = jest.fn(transaction.run);
    await restoreNote({ ...transaction, run: countedRun }, note.id);
    return countedRun;
  });

  const items = await listRows(database, "items");
  expect(items.filter(({ noteId }) => noteId === note.id)).toHaveLength(1100);
  expect(run.mock.calls.length).toBeLessThan(30);
});

test("deleting a note does not change the finished occurrences of its repeat", async () => {
  await database.write(async (transaction) => {
    await restoreNote(transaction, note.id);
    const { id } = await createTask(transaction, "water plants", {
      noteId: note.id,
      dueDate: "2027-01-11",
      recurrence: { frequency: "daily", anchorDate: "2027-01-11" },
    });
    await completeTask(transaction, id);
  });
  const findDoneItem = async () =>
    (await listRows(database, "items")).find(({ status }) => status === "done");
  const doneItem = await findDoneItem();

  await database.write((transaction) => softDeleteNote(transaction, note.id));

  expect(await findDoneItem()).toEqual(doneItem);
});

test("the days left of a note that was deleted elsewhere count from its arrival", async () => {
  const { id } = await database.write((transaction) =>
    createNote(transaction, { body: "rice", deletedAt: now - 40 * DAY_MS }),
  );

  const records = await database.read(listSoftDeletedRecords);

  expect(records.find((record) => record.id === id).retainedSince).toBe(now);
});
