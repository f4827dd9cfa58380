import { createFakeCloud } from "../../../../dev/fakeSyncStore";
import {
  createBackup,
  importAndVerify,
  listItems,
} from "../../../../test/backupDevices";
import {
  createTestDevice,
  syncInOrder,
} from "../../../../test/createTestDevice";
import { createTask } from "../../../../test/fixtures";
import { createCanvas } from "../../../database/canvas/canvasRepository";
import {
  completeTask,
  createItem,
  reopenTask,
  updateItem,
} from "../../../database/item/itemRepository";
import { addSubtask } from "../../../database/item/subtaskRepository";
import {
  saveDraft,
  saveDraftAsNote,
} from "../../../database/notes/draftRepository";
import { createNote } from "../../../database/notes/noteRepository";

let clock;
let device;
let otherDevice;

beforeEach(async () => {
  clock = { now: Date.UTC(2027, 0, 11, 15) };
  const cloud = createFakeCloud();
  device = await createTestDevice(cloud, clock);
  otherDevice = await createTestDevice(cloud, clock);
});

const replaceData = (record, changes) => ({
  ...record,
  data: { ...record.data, ...changes },
});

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
