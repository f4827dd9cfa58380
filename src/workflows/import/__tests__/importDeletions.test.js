import { createFakeCloud } from "../../../../dev/fakeSyncStore";
import { insertDemoData } from "../../../../dev/sampleData/insertDemoData";
import {
  createBackup,
  importAndVerify,
  listItems,
} from "../../../../test/backupDevices";
import { importJson } from "../../../../test/backupFiles";
import {
  createTestDevice,
  syncInOrder,
} from "../../../../test/createTestDevice";
import { createTask, DAY_MS, deleteCanvas } from "../../../../test/fixtures";
import {
  addSubtask,
  removeSubtask,
} from "../../../database/item/subtaskRepository";
import {
  purgeNotes,
  restoreNote,
  softDeleteNote,
} from "../../../database/notes/deletedNoteRepository";
import {
  addNoteTag,
  createNote,
  removeNoteTag,
  updateNoteBody,
} from "../../../database/notes/noteRepository";
import { purgeExpiredRecords } from "../../../database/softDeletion";
import { hasChanges } from "../../../domain/import/importSummary";
import { MAX_SUBTASK_COUNT } from "../../../domain/item/itemRules";
import { isLive } from "../../../domain/sync/mergeRecords";

let clock;
let device;
let otherDevice;

beforeEach(async () => {
  clock = { now: Date.UTC(2027, 0, 11, 15) };
  const cloud = createFakeCloud();
  device = await createTestDevice(cloud, clock);
  otherDevice = await createTestDevice(cloud, clock);
});

describe("a deletion from 40 days ago", () => {
  let note;
  let backup;

  beforeEach(async () => {
    note = await device.write(createNote, { body: "spare key" });
  });

  async function exportOldDeletion() {
    await device.write(softDeleteNote, note.id);
    backup = await createBackup(device);
    clock.now += 40 * DAY_MS;
  }

  const getDeletedAt = async (target) =>
    (await target.listNotes())[0].data.deletedAt;

  describe.each([
    ["has the live note", () => syncInOrder(device, otherDevice)],
    ["lacks the note", async () => {}],
  ])("on a device that %s", (_description, prepareDevice) => {
    beforeEach(async () => {
      await prepareDevice();
      await exportOldDeletion();
      await importJson(otherDevice.database, backup);
    });

    test("is dated at the import", async () => {
      expect(await getDeletedAt(otherDevice)).toBe(clock.now);
    });

    test("is not purged at the next launch", async () => {
      await otherDevice.write(purgeExpiredRecords);

      expect(await getDeletedAt(otherDevice)).toEqual(expect.any(Number));
    });

    test("is not dated again by a second import", async () => {
      const importedAt = clock.now;
      clock.now += DAY_MS;

      expect(hasChanges(await importJson(otherDevice.database, backup))).toBe(
        false,
      );
      expect(await getDeletedAt(otherDevice)).toBe(importedAt);
    });
  });

  test("syncs as a deletion made at the import", async () => {
    await syncInOrder(device, otherDevice);
    await exportOldDeletion();
    await importJson(otherDevice.database, backup);

    await syncInOrder(otherDevice, device);

    expect(await getDeletedAt(device)).toBe(clock.now);
  });

  test("keeps an edit that the deleting device had not seen", async () => {
    await syncInOrder(device, otherDevice);
    await otherDevice.write(updateNoteBody, note.id, "key under the mat");
    await exportOldDeletion();

    await importAndVerify(otherDevice, backup);

    const liveNotes = (await otherDevice.listNotes()).filter(isLive);
    expect(liveNotes).toMatchObject([{ data: { body: "key under the mat" } }]);
  });

  test("is not purged by a device whose own 30 days are over", async () => {
    await syncInOrder(device, otherDevice);
    await exportOldDeletion();
    await device.write(purgeNotes, [note.id], { isAutomatic: true });
    await importAndVerify(otherDevice, backup);

    await syncInOrder(device, otherDevice);

    expect(await otherDevice.listBodies()).toEqual(["spare key"]);
  });

  test("on a new device does not delete the note that was restored elsewhere", async () => {
    await exportOldDeletion();
    await device.write(restoreNote, note.id);
    await importAndVerify(otherDevice, backup);

    await syncInOrder(device, otherDevice, device);

    expect(await getDeletedAt(device)).toBeNull();
  });
});

describe("parts deleted since the backup", () => {
  async function exportAndRemoveFirstStep() {
    const { id } = await device.write(createTask, "Move house");
    const { subtasks } = await device.write(addSubtask, id, "Book a van");
    await device.write(addSubtask, id, "Pack");
    const backup = await createBackup(device);
    await device.write(removeSubtask, id, subtasks[0].id);
    return { backup, taskId: id };
  }

  async function listStepTitles(target) {
    const [{ subtasks }] = await listItems(target);
    return subtasks.map(({ title }) => title);
  }

  test("a step returns at its index", async () => {
    const { backup } = await exportAndRemoveFirstStep();

    expect(await importAndVerify(device, backup)).toEqual({
      restore: { subtask: 1 },
    });
    expect(await listStepTitles(device)).toEqual(["Book a van", "Pack"]);
  });

  test("a restored step reaches a device that saw its deletion", async () => {
    const { backup } = await exportAndRemoveFirstStep();
    await syncInOrder(device, otherDevice);
    await importAndVerify(device, backup);

    await syncInOrder(device, otherDevice);

    expect(await listStepTitles(otherDevice)).toEqual(["Book a van", "Pack"]);
  });

  test("a step does not displace one of a full task", async () => {
    const { backup, taskId } = await exportAndRemoveFirstStep();
    for (let index = 1; index < MAX_SUBTASK_COUNT; index += 1)
      await device.write(addSubtask, taskId, `Box ${index}`);
    const expectedTitles = await listStepTitles(device);

    await importAndVerify(device, backup);

    expect(await listStepTitles(device)).toEqual(expectedTitles);
  });

  test("a tag returns beside the tags added since", async () => {
    const { id } = await device.write(createNote, {
      body: "key",
      tags: ["home"],
    });
    const backup = await createBackup(device);
    await device.write(removeNoteTag, id, "home");
    await device.write(addNoteTag, id, "spare");

    expect(await importAndVerify(device, backup)).toEqual({
      restore: { tag: 1 },
    });
    expect((await device.listNotes())[0].data.tags).toEqual(["home", "spare"]);
  });
});

test("a restored canvas reaches a device that saw its deletion", async () => {
  await device.write(insertDemoData);
  const backup = await createBackup(device);
  const listIds = async (target) =>
    (await target.listRecords()).map(({ id }) => id);
  const expectedIds = await listIds(device);
  for (const { id } of await device.listRecordsOfType("canvas"))
    await device.write(deleteCanvas, id);
  await syncInOrder(device, otherDevice);
  await importAndVerify(device, backup);

  await syncInOrder(device, otherDevice, device);

  expect(await listIds(otherDevice)).toEqual(expectedIds);
});
