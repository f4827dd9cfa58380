import { createFakeCloud } from "../../../dev/fakeSyncStore";
import { openNodeDatabase } from "../../../dev/sqlite/openNodeDatabase";
import { importJson } from "../../../test/backupFiles";
import { createTestDevice, syncInOrder } from "../../../test/createTestDevice";
import { listRows } from "../../../test/fixtures";
import {
  copyReleasedDatabase,
  createReleasedCloud,
  listReleasedCloudRecords,
  readReleasedBackup,
  RELEASED_DATA_TIME,
} from "../../../test/releasedFixtures";
import { MIGRATIONS } from "../../database/migrations";
import {
  getDraft,
  saveDraftAsNote,
} from "../../database/notes/draftRepository";
import { updateNoteBody } from "../../database/notes/noteRepository";
import { searchLibrary } from "../../database/search/librarySearch";
import { getSettings } from "../../database/settingsRepository";
import {
  getSyncRecord,
  listUnsyncedRecords,
} from "../../database/sync/syncRecords";

const CLOUD_RECORDS = listReleasedCloudRecords();
const STORED_RECORDS = CLOUD_RECORDS.filter((record) => !record.deleted);
const TOMBSTONES = CLOUD_RECORDS.filter((record) => record.deleted);
const BACKUP = JSON.parse(readReleasedBackup());

let databaseCopy;
let clock;

beforeEach(() => {
  databaseCopy = copyReleasedDatabase();
  clock = { now: RELEASED_DATA_TIME };
});

afterEach(() => databaseCopy.removeCopy());

const createEmptyDevice = (cloud = createFakeCloud()) =>
  createTestDevice(cloud, clock);
const createUpgradedDevice = (cloud = createFakeCloud()) =>
  createTestDevice(cloud, clock, { filePath: databaseCopy.filePath });

/** The user-visible fields of `records`, ordered by id. */
function listContents(records) {
  return records
    .map(({ type, id, data }) => {
      const content = { type, id, ...data };
      delete content.fieldVersions;
      return content;
    })
    .sort((left, right) => left.id.localeCompare(right.id));
}

// `toMatchObject` allows the fields that later formats add.
async function expectContents(device, expectedRecords) {
  expect(listContents(await device.listRecords())).toMatchObject(
    listContents(expectedRecords),
  );
}

async function expectTombstones(device) {
  for (const { type, id } of TOMBSTONES) {
    const record = await device.database.read((transaction) =>
      getSyncRecord(transaction, type, id),
    );
    expect(record).toMatchObject({ type, id, deleted: true });
  }
}

test("migration 1 creates exactly the released schema", async () => {
  const listSchema = (connection) =>
    connection.getAllAsync(
      "SELECT type, name, sql FROM sqlite_schema ORDER BY name",
      [],
    );
  const released = await openNodeDatabase(databaseCopy.filePath);
  const migrated = await openNodeDatabase();

  await migrated.execAsync(MIGRATIONS[0]);

  expect(await listSchema(migrated)).toEqual(await listSchema(released));
});

describe("the released database", () => {
  test("keeps every record", async () => {
    await expectContents(await createUpgradedDevice(), STORED_RECORDS);
  });

  test("keeps every tombstone", async () => {
    await expectTombstones(await createUpgradedDevice());
  });

  test("keeps the draft", async () => {
    const { database } = await createUpgradedDevice();

    expect(await database.read(getDraft)).toMatchObject({
      body: "Half a thought about the garden",
    });
  });

  test("keeps the settings", async () => {
    const { database } = await createUpgradedDevice();

    expect(await database.read(getSettings)).toMatchObject({
      textSize: "large",
      theme: "dark",
      highContrast: true,
      reduceMotion: true,
      lowStimulation: true,
      energyLevel: 2,
      calendarId: "calendar-1",
      calendarFingerprint: "Home",
      addItemsToCalendar: true,
      aiEnabled: false,
    });
  });

  test.each([
    ["calendarWrites", [{ calendarEventId: "event-1" }]],
    ["suggestions", [{ proposed: "home", status: "pending" }]],
    ["tags", [{ name: "friends" }, { name: "plans" }]],
  ])("keeps the %s table", async (table, expectedRows) => {
    const { database } = await createUpgradedDevice();

    expect(await listRows(database, table)).toMatchObject(expectedRows);
  });

  test("keeps a usable search index", async () => {
    const { database } = await createUpgradedDevice();

    const results = await database.read((transaction) =>
      searchLibrary(transaction, { query: "landlord" }, { limit: 10 }),
    );

    expect(JSON.stringify(results)).toContain("about the boiler service");
  });
});

describe("the released backup", () => {
  test("imports every record", async () => {
    const device = await createEmptyDevice();

    await importJson(device.database, BACKUP);

    const redateRecord = (record) =>
      record.data.deletedAt
        ? { ...record, data: { ...record.data, deletedAt: clock.now } }
        : record;
    await expectContents(device, BACKUP.records.map(redateRecord));
  });

  test("changes nothing in the upgraded database that it came from", async () => {
    const { database } = await createUpgradedDevice();

    const summary = await importJson(database, BACKUP);

    expect(Object.keys(summary)).toEqual(["unchanged"]);
  });

  test("does not add its draft after that was saved", async () => {
    const device = await createUpgradedDevice();
    await device.write(saveDraftAsNote, await device.database.read(getDraft));

    const summary = await importJson(device.database, BACKUP);

    expect(Object.keys(summary)).toEqual(["unchanged"]);
  });
});

describe("the released cloud", () => {
  test("gives a new device every record", async () => {
    const device = await createEmptyDevice(createReleasedCloud());

    await device.sync();

    await expectContents(device, STORED_RECORDS);
  });

  test("gives a new device every tombstone", async () => {
    const device = await createEmptyDevice(createReleasedCloud());

    await device.sync();

    await expectTombstones(device);
  });

  test("changes nothing on the upgraded device or on a new one", async () => {
    const cloud = createReleasedCloud();
    const upgradedDevice = await createUpgradedDevice(cloud);
    const newDevice = await createEmptyDevice(cloud);

    await syncInOrder(upgradedDevice, newDevice, upgradedDevice);

    await expectContents(upgradedDevice, STORED_RECORDS);
    await expectContents(newDevice, STORED_RECORDS);
    expect(cloud.listTexts()).toHaveLength(CLOUD_RECORDS.length);
  });

  test.each([
    ["canvasNodes", "x"],
    ["items", "reminderLeadMinutes"],
    ["items", "manualOrder"],
  ])(
    "is due to receive the %s whose %s the migration corrected",
    async (table, column) => {
      const connection = await openNodeDatabase(databaseCopy.filePath);
      await connection.execAsync(`UPDATE ${table} SET ${column} = 9e15`);
      await connection.closeAsync();
      const cloud = createReleasedCloud();
      const upgradedDevice = await createUpgradedDevice(cloud);

      const uploads = await upgradedDevice.database.read((transaction) =>
        listUnsyncedRecords(transaction, 100),
      );

      expect(uploads).toHaveLength(
        (await listRows(upgradedDevice.database, table)).length,
      );
    },
  );

  test("carries an edit after the upgrade without a conflict copy", async () => {
    const cloud = createReleasedCloud();
    const upgradedDevice = await createUpgradedDevice(cloud);
    const newDevice = await createEmptyDevice(cloud);
    await newDevice.sync();
    const note = STORED_RECORDS.find(({ data }) => data.source === "dictated");
    const body = "The boiler is fixed";

    await upgradedDevice.write(updateNoteBody, note.id, body);
    await syncInOrder(upgradedDevice, newDevice);

    await expectContents(newDevice, [
      ...STORED_RECORDS.filter((record) => record !== note),
      { ...note, data: { ...note.data, body } },
    ]);
  });
});
