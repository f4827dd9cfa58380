import { openNodeDatabase } from "../../../../dev/sqlite/openNodeDatabase";
import { countStatements } from "../../../../test/countStatements";
import { createTestDatabase } from "../../../../test/createTestDatabase";
import { listRows } from "../../../../test/fixtures";
import { BATCH_SIZE } from "../../../database/batches";
import { listTags } from "../../../database/tags/tagRepository";
import { MAX_BODY_LENGTH } from "../../../domain/note/noteRules";
import { RECORD_FORMAT } from "../../../domain/sync/recordSchema";
import { splitIntoChunks } from "../../../utils/splitIntoChunks";
import { importBackup } from "../importBackup";

let connection;
let database;

const createNoteRecord = (id, body = "eggs") => ({
  format: RECORD_FORMAT,
  type: "note",
  id,
  updatedAt: 1000,
  deleted: false,
  data: { createdAt: 1000, body, tags: ["food"] },
});

const createNoteRecords = (count, body) =>
  Array.from({ length: count }, (_, index) =>
    createNoteRecord(`note-${index}`, body),
  );

const importRecords = (records, options) =>
  importBackup(
    database,
    {
      exportedAt: 2000,
      recordCount: records.length,
      previousOccurrences: new Map(),
      readBatches: (batchSize) => splitIntoChunks(records, batchSize),
    },
    options,
  );

beforeEach(async () => {
  connection = await openNodeDatabase();
  database = await createTestDatabase({ connection });
});

test("runs under 0.1 statements for each new note", async () => {
  const records = createNoteRecords(BATCH_SIZE);

  const statementCount = await countStatements(connection, () =>
    importRecords(records),
  );

  expect(await listRows(database, "notes")).toHaveLength(records.length);
  expect(statementCount).toBeLessThan(0.1 * records.length);
});

test("counts a tag once for each note of a batch", async () => {
  await importRecords(createNoteRecords(3));

  expect(await database.read(listTags)).toEqual([
    { name: "food", noteCount: 3 },
  ]);
});

test("keeps both texts of an id that one batch repeats", async () => {
  await importRecords([
    createNoteRecord("a", "eggs"),
    createNoteRecord("a", "rice"),
  ]);

  const notes = await listRows(database, "notes");
  expect(notes.map(({ body }) => body).sort()).toEqual(["eggs", "rice"]);
});

test("imports the entries that follow a conflict in their batch", async () => {
  await importRecords([createNoteRecord("a", "eggs")]);

  await importRecords([
    createNoteRecord("a", "rice"),
    ...createNoteRecords(BATCH_SIZE),
  ]);

  expect(await listRows(database, "notes")).toHaveLength(BATCH_SIZE + 2);
});

test("splits a batch of long notes into several transactions", async () => {
  const onProgress = jest.fn();

  await importRecords(createNoteRecords(12, "a".repeat(MAX_BODY_LENGTH)), {
    onProgress,
  });

  expect(onProgress.mock.calls.length).toBeGreaterThan(1);
});
