import fs from "node:fs";
import path from "node:path";
import { createFakeCloud } from "../../../../dev/fakeSyncStore";
import { createNodeStorage } from "../../../../dev/sqlite/createNodeStorage";
import { createTestDevice } from "../../../../test/createTestDevice";
import {
  createTemporaryDirectory,
  damagePage,
  listPages,
  overwritePage,
} from "../../../../test/damagedFiles";
import { createSeededId } from "../../../../test/seededIds";
import { initializeDatabase } from "../../../database/initializeDatabase";
import { MIGRATIONS } from "../../../database/migrations";
import { createNote } from "../../../database/notes/noteRepository";
import { saveJournalNote } from "../../../database/repair/repairJournal";
import { searchNotes } from "../../../database/search/searchRepository";
import { getPurgeCutoff } from "../../../domain/note/noteRules";
import { deleteSetAsideFiles, MAIN_FILE } from "../databaseFiles";
import { openJournal, resumeRepair, transferJournal } from "../journalFile";
import { repairDatabase } from "../repairDatabase";

const LONG_BODY = `Long ${"café tide ".repeat(1500)}end`;
const BODIES = [
  ...Array.from({ length: 120 }, (_, index) => `Harbour note ${index} 🌊`),
  LONG_BODY,
].sort();
const NOTE_LEAF = "name = 'notes' AND pagetype = 'leaf'";
const NOTE_OVERFLOW = "name = 'notes' AND pagetype = 'overflow'";
const DAY_MS = 24 * 60 * 60 * 1000;

let directory;
let storage;
let template;

async function insertNotes(transaction) {
  for (const body of BODIES)
    await createNote(transaction, { body, tags: ["sea"] });
}

function selectDirectory(nextDirectory) {
  directory = nextDirectory;
  storage = { ...createNodeStorage(directory), createId: createSeededId };
}

function copyTemplate() {
  selectDirectory(createTemporaryDirectory());
  fs.writeFileSync(path.join(directory, MAIN_FILE), template);
}

async function openMainDatabase() {
  return initializeDatabase(await storage.openDatabase(MAIN_FILE), storage);
}

async function readMainDatabase(callback) {
  const database = await openMainDatabase();
  return database.read(callback).finally(database.close);
}

const queryRows = (sql) =>
  readMainDatabase((transaction) => transaction.getAll(sql));

async function listBodies() {
  const rows = await queryRows("SELECT body FROM notes");
  return rows.map(({ body }) => body).sort();
}

async function runRepair(repairStorage = storage) {
  const journal = await openJournal(storage);
  return repairDatabase(repairStorage, journal).finally(journal.close);
}

async function executeScript(sql) {
  const connection = await storage.openDatabase(MAIN_FILE);
  await connection.execAsync(sql);
  await connection.closeAsync();
}

beforeAll(async () => {
  selectDirectory(createTemporaryDirectory());
  const database = await openMainDatabase();
  await database.write(insertNotes);
  await database.close();
  template = fs.readFileSync(path.join(directory, MAIN_FILE));
});

beforeEach(copyTemplate);

describe.each([0x00, 0xff])("a page filled with byte %i", (fillByte) => {
  test.each([
    ["header", "pageno = 1"],
    ["schema", "name = 'sqlite_schema' AND pagetype = 'leaf'"],
    ["table interior", "name = 'notes' AND pagetype = 'internal'"],
    ["index", "name = 'sqlite_autoindex_notes_1' AND pagetype = 'leaf'"],
    ["FTS", "name = 'noteSearch_data'"],
  ])("loses no note if it is a %s page", async (_kind, condition) => {
    const expectedRows = await queryRows("SELECT * FROM notes");
    await damagePage(directory, condition, fillByte);

    await runRepair();

    expect(await queryRows("SELECT * FROM notes")).toEqual(expectedRows);
    expect(await queryRows("PRAGMA integrity_check")).toEqual([
      { integrity_check: "ok" },
    ]);
  });

  test("loses and reports only its own rows if it is a table leaf", async () => {
    const { cellCount } = await damagePage(directory, NOTE_LEAF, fillByte);

    const report = await runRepair();

    expect(report.counts.notes).toEqual({
      recoveredCount: BODIES.length - cellCount,
      lostCount: cellCount,
    });
  });

  test("keeps the start of a note if it is its last overflow page", async () => {
    const pages = await listPages(directory, NOTE_OVERFLOW);
    overwritePage(directory, pages.at(-1).pageNumber, fillByte);

    await runRepair();

    const fragment = (await listBodies()).at(-1);
    expect(fragment.length).toBeGreaterThan(LONG_BODY.length / 2);
    expect(LONG_BODY.startsWith(fragment)).toBe(true);
  });
});

test("a damaged freelist page loses no note", async () => {
  await executeScript(`CREATE TABLE padding AS SELECT zeroblob(50000);
    PRAGMA secure_delete = ON; DROP TABLE padding`);
  const bytes = fs.readFileSync(path.join(directory, MAIN_FILE));
  overwritePage(directory, bytes.readUInt32BE(32));

  await runRepair();

  expect(await listBodies()).toEqual(BODIES);
});

test("no damaged root or schema page loses a note", async () => {
  const pages = await listPages(
    directory,
    "path = '/' OR name = 'sqlite_schema'",
  );
  for (const { pageNumber } of pages) {
    copyTemplate();
    overwritePage(directory, pageNumber);
    await runRepair();
    expect([pageNumber, await listBodies()]).toEqual([pageNumber, BODIES]);
  }
});

test("search and tag counts are rebuilt", async () => {
  await damagePage(directory, "name = 'noteSearch_data'");

  await runRepair();

  const { results } = await readMainDatabase((transaction) =>
    searchNotes(transaction, { query: "harbour 119", tag: "sea" }),
  );
  expect(results).toHaveLength(1);
  expect(await queryRows("SELECT name, noteCount FROM tags")).toEqual([
    { name: "sea", noteCount: BODIES.length },
  ]);
});

test("a note with damaged JSON keeps its text", async () => {
  await executeScript(
    "UPDATE notes SET tags = '[\"se' WHERE body LIKE '% 7 %'",
  );

  await runRepair();

  expect(await listBodies()).toEqual(BODIES);
});

test("unreadable settings are reported", async () => {
  await damagePage(directory, "name = 'settings'");

  expect((await runRepair()).areSettingsLost).toBe(true);
});

test("a schema 1 file without a header is repaired and migrated", async () => {
  selectDirectory(createTemporaryDirectory());
  await executeScript(`${MIGRATIONS[0]}; PRAGMA user_version = 1;
    INSERT INTO notes VALUES
      (5, '${createSeededId()}', 5, 5, 'local', 'typed', '[]', NULL, NULL, '{}', 'Old note')`);
  overwritePage(directory, 1);

  await runRepair();

  expect(await listBodies()).toEqual(["Old note"]);
});

test("a note that is only in the write-ahead log is recovered", async () => {
  const database = await openMainDatabase();
  await database.write((transaction) =>
    createNote(transaction, { body: "Logged" }),
  );
  const killedDirectory = createTemporaryDirectory();
  fs.cpSync(directory, killedDirectory, { recursive: true });
  await database.close();
  selectDirectory(killedDirectory);
  overwritePage(directory, 1);

  await runRepair();

  expect(await listBodies()).toContain("Logged");
});

test("a kill before any file operation or commit loses nothing", async () => {
  await damagePage(directory, "pageno = 1");
  const journal = await openJournal(storage);
  await journal.write((transaction) =>
    saveJournalNote(transaction, { body: "Meanwhile", source: "typed" }),
  );
  await journal.close();
  const snapshots = [];
  const snapshotBefore =
    (operation) =>
    (...parameters) => {
      snapshots.push(createTemporaryDirectory());
      fs.cpSync(directory, snapshots.at(-1), { recursive: true });
      return operation(...parameters);
    };
  const { openDatabase, databaseFiles } = storage;
  await runRepair({
    ...storage,
    async openDatabase(name) {
      const connection = await openDatabase(name);
      return { ...connection, execAsync: snapshotBefore(connection.execAsync) };
    },
    databaseFiles: {
      ...databaseFiles,
      listNames: snapshotBefore(databaseFiles.listNames),
    },
  });

  expect(snapshots.length).toBeGreaterThan(20);
  for (const snapshot of snapshots) {
    selectDirectory(snapshot);
    const content = await resumeRepair(storage);
    if (!content.report) await runRepair();
    const database = await openMainDatabase();
    await transferJournal(storage, database, content);
    await database.close();
    expect(await listBodies()).toEqual([...BODIES, "Meanwhile"]);
  }
});

test.each([1, 50, 60])(
  "a disk that is full at %i pages leaves the damaged file as it was",
  async (maxPageCount) => {
    await damagePage(directory, NOTE_LEAF);
    const expectedBytes = fs.readFileSync(path.join(directory, MAIN_FILE));
    async function openDatabase(name) {
      const connection = await storage.openDatabase(name);
      await connection.execAsync(`PRAGMA max_page_count = ${maxPageCount}`);
      return connection;
    }

    await expect(runRepair({ ...storage, openDatabase })).rejects.toThrow();

    const bytes = fs.readFileSync(path.join(directory, MAIN_FILE));
    expect(bytes.equals(expectedBytes)).toBe(true);
    expect(fs.readdirSync(directory)).toEqual(["lowtide-repair.db", MAIN_FILE]);
  },
);

test("sync fetches lost notes again, and other phones keep them", async () => {
  selectDirectory(createTemporaryDirectory());
  const cloud = createFakeCloud();
  const clock = { now: Date.now() };
  const filePath = path.join(directory, MAIN_FILE);
  const original = await createTestDevice(cloud, clock, { filePath });
  await original.write(insertNotes);
  await original.sync();
  await original.database.close();
  await damagePage(directory, NOTE_LEAF);
  await runRepair();

  const repaired = await createTestDevice(cloud, clock, { filePath });
  await repaired.sync();
  const other = await createTestDevice(cloud, clock);
  await other.sync();

  expect(await repaired.listBodies()).toEqual(BODIES);
  expect(await other.listBodies()).toEqual(BODIES);
});

test.each([
  [29, true],
  [31, false],
])(
  "after %i days the set-aside file exists: %s",
  async (dayCount, expected) => {
    await runRepair();
    const cutoff = getPurgeCutoff(Date.now() + dayCount * DAY_MS);

    await deleteSetAsideFiles(storage.databaseFiles, cutoff);

    const names = fs.readdirSync(directory);
    expect(names.some((name) => name.includes("damaged"))).toBe(expected);
  },
);

test("a deleted note whose retention row is unreadable gets a new one", async () => {
  const database = await openMainDatabase();
  const { id } = await database.write((transaction) =>
    createNote(transaction, { body: "old list", deletedAt: transaction.now }),
  );
  await database.close();
  await damagePage(directory, "name = 'retentions'");

  await runRepair();

  expect(await queryRows("SELECT id FROM retentions")).toEqual([{ id }]);
});
