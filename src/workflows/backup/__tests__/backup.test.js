import fc from "fast-check";
import { insertDemoData } from "../../../../dev/sampleData/insertDemoData";
import {
  exportJson,
  exportToMemory,
  importJson,
  previewJson,
} from "../../../../test/backupFiles";
import { createTestDatabase } from "../../../../test/createTestDatabase";
import { createTask, deleteCanvas, listRows } from "../../../../test/fixtures";
import { BATCH_SIZE } from "../../../database/batches";
import { createCanvas } from "../../../database/canvas/canvasRepository";
import { updateItem } from "../../../database/item/itemRepository";
import {
  purgeNotes,
  softDeleteNote,
} from "../../../database/notes/deletedNoteRepository";
import {
  createNote,
  updateNoteBody,
} from "../../../database/notes/noteRepository";
import { getSyncRecord } from "../../../database/sync/syncRecords";
import { hasChanges } from "../../../domain/import/importSummary";
import { isLive, mergeRecords } from "../../../domain/sync/mergeRecords";
import { exportMarkdown } from "../exportBackup";

const NOTE_ID = "note-1";
let now = Date.UTC(2027, 0, 11);

async function createDevice(seed) {
  const database = await createTestDatabase({ getNow: () => (now += 10) });
  if (seed) await database.write(seed);
  return database;
}

const seedNote = (transaction) =>
  createNote(transaction, { id: NOTE_ID, body: "original" });
const editNote = (body) => (transaction) =>
  updateNoteBody(transaction, NOTE_ID, body);
const softDeleteTestNote = (transaction) =>
  softDeleteNote(transaction, NOTE_ID);
const getNoteRecord = (transaction) =>
  getSyncRecord(transaction, "note", NOTE_ID);

async function purgeNote(transaction) {
  await softDeleteTestNote(transaction);
  await purgeNotes(transaction, [NOTE_ID]);
}

const seedNotes = (noteCount) => async (transaction) => {
  for (let index = 0; index < noteCount; index += 1) {
    await createNote(transaction, { body: `note ${index}` });
  }
};

async function createDevicePair(seed = seedNote) {
  const [source, target] = [await createDevice(seed), await createDevice()];
  await importJson(target, await exportJson(source));
  return { source, target };
}

async function listLiveBodies(database) {
  const notes = await listRows(database, "notes");
  return notes
    .filter((note) => note.deletedAt === null)
    .map((note) => note.body)
    .sort();
}

describe("export", () => {
  test("every kind of record survives a round trip", async () => {
    const backup = await exportJson(await createDevice(insertDemoData));
    const target = await createDevice();

    await importJson(target, backup);

    expect(new Set(backup.records.map(({ type }) => type)).size).toBe(5);
    // Import dates a deletion anew.
    const omitDeleted = (records) => records.filter(isLive);
    const { records } = await exportJson(target);
    expect(records).toHaveLength(backup.records.length);
    expect(omitDeleted(records)).toEqual(omitDeleted(backup.records));
  });

  test("includes every page", async () => {
    const { records } = await exportJson(await createDevice(seedNotes(401)));

    expect(new Set(records.map(({ id }) => id)).size).toBe(401);
  });

  test("omits tombstones", async () => {
    const database = await createDevice(seedNote);
    await database.write(purgeNote);

    expect(await exportToMemory(database)).toBeNull();
  });

  test("Markdown omits soft-deleted notes", async () => {
    const database = await createDevice(seedNote);
    await database.write(seedNotes(1));
    await database.write(softDeleteTestNote);

    const { text } = await exportToMemory(database, exportMarkdown);

    expect(text).toContain("note 0");
    expect(text).not.toContain("original");
  });
});

describe("import", () => {
  test("a preview writes nothing", async () => {
    const backup = await exportJson(await createDevice(seedNote));
    const target = await createDevice();

    expect(await previewJson(target, backup)).toEqual({ add: { note: 1 } });
    expect(await listRows(target, "notes")).toEqual([]);
  });

  test("an older backup does not revert an edit", async () => {
    const database = await createDevice(seedNote);
    const backup = await exportJson(database);
    await database.write(editNote("edited"));

    await importJson(database, backup);

    expect(await listLiveBodies(database)).toEqual(["edited"]);
  });

  test.each([
    ["update", editNote("edited"), ["edited"]],
    ["softDelete", softDeleteTestNote, []],
  ])("applies a newer %s", async (action, change, expectedBodies) => {
    const { source, target } = await createDevicePair();
    await source.write(change);

    const summary = await importJson(target, await exportJson(source));

    expect(summary).toEqual({ [action]: { note: 1 } });
    expect(await listLiveBodies(target)).toEqual(expectedBodies);
  });

  test("concurrent edits keep both bodies", async () => {
    const { source, target } = await createDevicePair();
    await source.write(editNote("from source"));
    await target.write(editNote("from target"));

    const summary = await importJson(target, await exportJson(source));

    expect(summary).toEqual({ keepBoth: { note: 1 } });
    expect(await listLiveBodies(target)).toEqual([
      "from source",
      "from target",
    ]);
  });

  test("concurrent renames of a task keep the earlier title as a note", async () => {
    const { source, target } = await createDevicePair((transaction) =>
      createTask(transaction, "Call", { id: "task" }),
    );
    const renameTask = (title) => (transaction) =>
      updateItem(transaction, "task", { title });
    await source.write(renameTask("Call the bank"));
    await target.write(renameTask("Call the vet"));

    const summary = await importJson(target, await exportJson(source));

    expect(summary).toEqual({ keepBoth: { task: 1 } });
    expect(await listLiveBodies(target)).toEqual(["Call the bank"]);
  });

  test("a preview counts a conflict copy that is in the backup once", async () => {
    const { source, target } = await createDevicePair();
    await source.write(editNote("from source"));
    await target.write(editNote("from target"));
    await importJson(target, await exportJson(source));

    expect(await previewJson(source, await exportJson(target))).toEqual({
      keepBoth: { note: 1 },
      unchanged: { note: 1 },
    });
  });

  test.each([
    ["soft deletion", softDeleteTestNote],
    ["purge", purgeNote],
  ])("a restore wins over the %s in sync", async (_name, deleteNote) => {
    const database = await createDevice(seedNote);
    const backup = await exportJson(database);
    await database.write(deleteNote);
    const deletion = await database.read(getNoteRecord);

    await importJson(database, backup);

    const restored = await database.read(getNoteRecord);
    expect(restored.data).toMatchObject({ body: "original", deletedAt: null });
    expect(mergeRecords(deletion, restored).record).toBe(restored);
  });

  test("restoring a purged note links its task again", async () => {
    const database = await createDevice(async (transaction) => {
      await seedNote(transaction);
      await createTask(transaction, "Call", { noteId: NOTE_ID });
    });
    const backup = await exportJson(database);
    await database.write(purgeNote);

    await importJson(database, backup);

    expect(await listRows(database, "items")).toMatchObject([
      { noteId: NOTE_ID, deletedNoteId: null },
    ]);
  });

  test("restores a deleted canvas with its nodes", async () => {
    const database = await createDevice();
    const { id } = await database.write((transaction) =>
      createCanvas(transaction, "plan"),
    );
    const nodeCount = (await listRows(database, "canvasNodes")).length;
    const backup = await exportJson(database);
    await database.write((transaction) => deleteCanvas(transaction, id));

    expect(await importJson(database, backup)).toEqual({
      restore: { canvas: 1, canvasNode: nodeCount },
    });
    expect(await listRows(database, "tombstones")).toEqual([]);
  });

  test("skips and counts invalid records", async () => {
    const [record] = (await exportJson(await createDevice(seedNote))).records;
    const records = [null, { ...record, data: {} }, { format: 3 }, record];

    expect(await importJson(await createDevice(), { records })).toEqual({
      corrupt: { record: 2 },
      newerFormat: { record: 1 },
      add: { note: 1 },
    });
  });

  test("a tombstone in the file deletes nothing", async () => {
    const { source, target } = await createDevicePair();
    await source.write(purgeNote);

    await importJson(target, { records: [await source.read(getNoteRecord)] });

    expect(await listLiveBodies(target)).toEqual(["original"]);
  });

  test("a save commits between batches", async () => {
    const backup = await exportJson(
      await createDevice(seedNotes(2 * BATCH_SIZE)),
    );
    const target = await createDevice();

    const importPromise = importJson(target, backup);
    await target.write(seedNote);

    expect((await listRows(target, "notes")).length).toBeLessThan(
      2 * BATCH_SIZE,
    );
    await importPromise;
  });

  test("after any edits, the preview is exact and a second import changes nothing", async () => {
    const step = fc.record({
      deviceName: fc.constantFrom("source", "target"),
      change: fc.constantFrom(
        editNote("a"),
        editNote("b"),
        softDeleteTestNote,
        purgeNote,
      ),
      clockOffsetMs: fc.constantFrom(0, 1e7, -1e7),
    });
    const property = fc.asyncProperty(fc.array(step), async (steps) => {
      const devices = await createDevicePair();
      for (const { deviceName, change, clockOffsetMs } of steps) {
        await devices[deviceName].write(async (transaction) => {
          if ((await getNoteRecord(transaction)).deleted) return;
          await change({ ...transaction, now: now + clockOffsetMs });
        });
      }
      const backup = await exportJson(devices.source);

      const preview = await previewJson(devices.target, backup);

      expect(await importJson(devices.target, backup)).toEqual(preview);
      expect(hasChanges(await importJson(devices.target, backup))).toBe(false);
    });
    await fc.assert(property, { seed: 1, numRuns: 100 });
  });
});
