import { createFakeCloud } from "../../../../dev/fakeSyncStore";
import { insertDemoData } from "../../../../dev/sampleData/insertDemoData";
import {
  exportJson,
  importJson,
  previewJson,
} from "../../../../test/backupFiles";
import {
  createTestDevice,
  syncInOrder,
} from "../../../../test/createTestDevice";
import { createTask, DAY_MS, deleteCanvas } from "../../../../test/fixtures";
import { createCanvas } from "../../../database/canvas/canvasRepository";
import {
  completeTask,
  createItem,
  reopenTask,
  updateItem,
} from "../../../database/item/itemRepository";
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
  saveDraft,
  saveDraftAsNote,
} from "../../../database/notes/draftRepository";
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

async function createBackup({ database }) {
  clock.now += 1000;
  return exportJson(database);
}

/** Imports, and asserts that the preview was exact and that a second import changes nothing. */
async function importAndVerify({ database }, backup) {
  clock.now += 1000;
  const preview = await previewJson(database, backup);
  expect(await importJson(database, backup)).toEqual(preview);
  clock.now += 1000;
  expect(hasChanges(await importJson(database, backup))).toBe(false);
  return preview;
}

const replaceData = (record, changes) => ({
  ...record,
  data: { ...record.data, ...changes },
});

async function listItems(target) {
  return (await target.listRecordsOfType("item")).map(({ data }) => data);
}

describe("an edited file", () => {
  test.each(["A first text", "The last text"])(
    "a hand edit to %j keeps both texts",
    async (body) => {
      await device.write(createNote, { body: "Original words" });
      const backup = await createBackup(device);
      const records = [replaceData(backup.records[0], { body })];

      const summary = await importAndVerify(device, { ...backup, records });

      expect(summary).toEqual({ keepBoth: { note: 1 } });
      expect(await device.listBodies()).toEqual(
        [body, "Original words"].sort(),
      );
    },
  );

  test("a repeated id keeps every text", async () => {
    await device.write(createNote, { body: "one" });
    const backup = await createBackup(device);
    const bodies = ["one", "three", "two"];
    const records = bodies.map((body) =>
      replaceData(backup.records[0], { body }),
    );

    await importAndVerify(otherDevice, { ...backup, records });

    expect(await otherDevice.listBodies()).toEqual(bodies);
  });

  test("reordered keys are no change", async () => {
    const task = await device.write(createTask, "Call");
    await device.write(addSubtask, task.id, "Find the number");
    const reverseKeys = (_key, value) =>
      value?.constructor === Object
        ? Object.fromEntries(Object.entries(value).reverse())
        : value;
    const text = JSON.stringify(await createBackup(device), reverseKeys);

    expect(await importAndVerify(device, JSON.parse(text))).toEqual({
      unchanged: { task: 1 },
    });
  });

  test.each([
    ["canvasNode", "x"],
    ["canvasNode", "y"],
    ["item", "reminderLeadMinutes"],
    ["item", "end"],
  ])("a %s whose %s is 9e15 is skipped", async (type, field) => {
    await device.write(createCanvas, "plan");
    await device.write(createItem, {
      kind: "event",
      title: "Dentist",
      start: clock.now,
      end: clock.now + 60000,
    });
    const backup = await createBackup(device);
    const record = backup.records.find((value) => value.type === type);
    const records = [replaceData(record, { [field]: 9e15 })];

    expect(await importAndVerify(otherDevice, { ...backup, records })).toEqual({
      corrupt: { record: 1 },
    });
  });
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

describe("an exported draft", () => {
  const createDraft = (body) => ({ body, source: "typed" });
  let backup;

  beforeEach(async () => {
    await device.write(saveDraft, createDraft("call the dentst "));
    backup = await createBackup(device);
  });

  test("is not added while it is still in Capture", async () => {
    await importAndVerify(device, backup);

    expect(await device.listBodies()).toEqual([]);
  });

  test.each(["call the dentst", "call the dentst today", "call the dentist"])(
    "is not added after it was saved as %j",
    async (body) => {
      await device.write(saveDraftAsNote, createDraft(body));

      await importAndVerify(device, backup);

      expect(await device.listBodies()).toEqual([body]);
    },
  );

  test("is added after it was discarded", async () => {
    await device.write(saveDraft, createDraft(""));

    await importAndVerify(device, backup);

    expect(await device.listBodies()).toEqual(["call the dentst"]);
  });

  test.each(["call the dentst", "call the dentst today"])(
    "on another device merges with the note %j that it became",
    async (body) => {
      await importAndVerify(otherDevice, backup);
      await device.write(saveDraftAsNote, createDraft(body));

      await syncInOrder(device, otherDevice, device);

      expect(await device.listBodies()).toEqual([body]);
    },
  );
});

describe("a reopened repeat", () => {
  let task;
  let completedBackup;

  beforeEach(async () => {
    task = await device.write(createTask, "Water the plants", {
      dueDate: "2027-01-11",
      recurrence: { frequency: "daily", anchorDate: "2027-01-11" },
    });
    await device.write(completeTask, task.id);
    completedBackup = await createBackup(device);
    await device.write(reopenTask, task.id);
  });

  const ONE_OPEN_TASK = [{ status: "open", dueDate: "2027-01-11" }];

  test("does not get its next occurrence back", async () => {
    await importAndVerify(device, completedBackup);

    expect(await listItems(device)).toMatchObject(ONE_OPEN_TASK);
  });

  test("loses its next occurrence on the importing device", async () => {
    await importAndVerify(otherDevice, completedBackup);

    await importAndVerify(otherDevice, await createBackup(device));

    expect(await listItems(otherDevice)).toMatchObject(ONE_OPEN_TASK);
  });

  test("keeps a next occurrence that was edited on the importing device", async () => {
    await importAndVerify(otherDevice, completedBackup);
    const occurrence = completedBackup.records.find(({ id }) => id !== task.id);
    await otherDevice.write(updateItem, occurrence.id, {
      title: "Water the fern",
    });

    await importAndVerify(otherDevice, await createBackup(device));

    expect(await listItems(otherDevice)).toContainEqual(
      expect.objectContaining({ title: "Water the fern" }),
    );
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
