import { createFakeCloud } from "../../../../dev/fakeSyncStore";
import {
  createTestDevice,
  syncInOrder,
} from "../../../../test/createTestDevice";
import { createTask, deleteCanvas } from "../../../../test/fixtures";
import {
  convertNodeToNote,
  deleteNode,
  setNodeText,
} from "../../../database/canvas/canvasEdits";
import {
  createCanvas,
  createNode,
  renameCanvas,
} from "../../../database/canvas/canvasRepository";
import { moveNode } from "../../../database/canvas/nodePlacement";
import {
  deleteItem,
  restoreItem,
  snoozeTask,
  updateItem,
} from "../../../database/item/itemRepository";
import {
  addSubtask,
  removeSubtask,
  updateSubtask,
} from "../../../database/item/subtaskRepository";
import { getSyncRecord } from "../../../database/sync/syncRecords";
import { MAX_SUBTASK_COUNT } from "../../../domain/item/itemRules";
import { MAX_RECORD_SIZE } from "../../../domain/sync/recordSchema";

let cloud;
let first;
let second;
let canvasId;

const syncBoth = () => syncInOrder(first, second, first, second);
const getData = async (type) => (await first.listRecordsOfType(type))[0]?.data;
const listSubtaskTitles = async () =>
  (await getData("item")).subtasks.map((subtask) => subtask.title);

const renameTask = (transaction, title) =>
  updateItem(transaction, "task", { title });
const renameSubtask = (transaction, title) =>
  updateSubtask(transaction, "task", "socks", { title });
const editNode = (transaction, text) => setNodeText(transaction, "node", text);
const editCanvasTitle = (transaction, title) =>
  renameCanvas(transaction, canvasId, title);
const addNode = (transaction, text, id) =>
  createNode(transaction, canvasId, { id, text, x: 0, y: 0 });

beforeEach(async () => {
  cloud = createFakeCloud();
  const clock = { now: Date.UTC(2027, 0, 11) };
  first = await createTestDevice(cloud, clock);
  second = await createTestDevice(cloud, clock);
  await first.write(createTask, "pack", {
    id: "task",
    subtasks: ["socks", "shoes"].map((id) => ({
      id,
      title: id,
      isDone: false,
    })),
  });
  ({ id: canvasId } = await first.write(createCanvas, "blank"));
  await first.write(addNode, "by train", "node");
  await syncBoth();
});

describe.each([
  {
    name: "a task's title",
    editText: renameTask,
    getText: async () => (await getData("item"))?.title,
    deleteText: (transaction) => deleteItem(transaction, "task"),
  },
  {
    name: "a subtask's title",
    editText: renameSubtask,
    getText: async () => (await listSubtaskTitles())[0],
    deleteText: (transaction) => removeSubtask(transaction, "task", "socks"),
  },
  {
    name: "a node's text",
    editText: editNode,
    getText: async () => (await getData("canvasNode"))?.text,
    deleteText: (transaction) => deleteNode(transaction, "node"),
  },
  {
    name: "a canvas's title",
    editText: editCanvasTitle,
    getText: async () => (await getData("canvas"))?.title,
    deleteText: (transaction) => deleteCanvas(transaction, canvasId),
  },
])("$name", ({ editText, getText, deleteText }) => {
  test("of two concurrent edits, the earlier becomes a note", async () => {
    await first.write(editText, "earlier");
    await second.write(editText, "later");

    await syncBoth();

    expect([await getText(), await first.listBodies()]).toEqual([
      "later",
      ["earlier"],
    ]);
  });

  test("the same edit on both devices makes no copy", async () => {
    await first.write(editText, "same");
    await second.write(editText, "same");

    await syncBoth();

    expect(await first.listBodies()).toEqual([]);
  });

  test("successive edits make no copy", async () => {
    await first.write(editText, "earlier");
    await syncBoth();
    await second.write(editText, "later");

    await syncBoth();

    expect([await getText(), await first.listBodies()]).toEqual(["later", []]);
  });

  test("an edit that the deleting user never saw becomes a note", async () => {
    await second.write(editText, "unseen");
    await first.write(deleteText);

    await syncBoth();

    expect(await first.listBodies()).toEqual(["unseen"]);
  });

  test("an edit that the deleting user saw makes no copy", async () => {
    await second.write(editText, "seen");
    await syncBoth();
    await first.write(deleteText);

    await syncBoth();

    expect(await first.listBodies()).toEqual([]);
  });
});

describe("a task", () => {
  test("subtasks added on both devices are merged", async () => {
    await first.write(addSubtask, "task", "hat");
    await second.write(addSubtask, "task", "map");

    await syncBoth();

    expect(await listSubtaskTitles()).toEqual(["socks", "shoes", "map", "hat"]);
  });

  test("a new title and an edited subtask are merged", async () => {
    await first.write(renameTask, "pack for Rome");
    await second.write(renameSubtask, "wool socks");

    await syncBoth();

    expect(await getData("item")).toMatchObject({
      title: "pack for Rome",
      subtasks: [{ title: "wool socks" }, { title: "shoes" }],
    });
  });

  test("a subtask that is edited on one device and completed on another has both changes", async () => {
    await first.write(renameSubtask, "wool socks");
    await second.write(updateSubtask, "task", "socks", { isDone: true });

    await syncBoth();

    expect((await getData("item")).subtasks[0]).toMatchObject({
      title: "wool socks",
      isDone: true,
    });
  });

  test("completing different subtasks completes both, with no copy", async () => {
    await first.write(updateSubtask, "task", "socks", { isDone: true });
    await second.write(updateSubtask, "task", "shoes", { isDone: true });

    await syncBoth();

    expect((await getData("item")).subtasks).toMatchObject([
      { isDone: true },
      { isDone: true },
    ]);
    expect(await first.listBodies()).toEqual([]);
  });

  test("a later snooze does not restore a removed subtask", async () => {
    await first.write(removeSubtask, "task", "socks");
    await second.write(snoozeTask, "task");

    await syncBoth();

    expect(await listSubtaskTitles()).toEqual(["shoes"]);
  });

  test("a subtask beyond the limit becomes a note", async () => {
    for (let count = 2; count < MAX_SUBTASK_COUNT - 1; count += 1)
      await first.write(addSubtask, "task", `step ${count}`);
    await syncBoth();
    await first.write(addSubtask, "task", "hat");
    await second.write(addSubtask, "task", "map");

    await syncBoth();

    expect([
      (await listSubtaskTitles()).at(-1),
      await first.listBodies(),
    ]).toEqual(["map", ["hat"]]);
  });

  test("the unseen texts of a deleted task become one marked note", async () => {
    await first.write(deleteItem, "task");
    await second.write(renameTask, "pack for Rome");
    await second.write(addSubtask, "task", "map");

    await syncBoth();

    expect(await first.listNotes()).toMatchObject([
      { data: { body: "pack for Rome\nmap", conflictOfId: "task" } },
    ]);
  });

  test("an undone deletion restores the task on the other device", async () => {
    const task = await first.write(deleteItem, "task");
    await syncBoth();
    await first.write(restoreItem, task);

    await syncBoth();

    expect(await second.listRecordsOfType("item")).toMatchObject([
      { data: { title: "pack" } },
    ]);
  });

  test("removed subtasks do not grow the record without bound", async () => {
    async function measureAfterRemovals(removalCount) {
      for (let count = 0; count < removalCount; count += 1) {
        const { subtasks } = await first.write(addSubtask, "task", "milk");
        await first.write(removeSubtask, "task", subtasks.at(-1).id);
      }
      return JSON.stringify(await getData("item")).length;
    }
    const initialLength = await measureAfterRemovals(200);

    expect(await measureAfterRemovals(10)).toBe(initialLength);
  });
});

describe("a canvas", () => {
  test("a later move does not revert a node's text", async () => {
    await first.write(editNode, "by bus");
    await second.write(moveNode, "node", { x: 7, y: 7 });

    await syncBoth();

    expect(await getData("canvasNode")).toMatchObject({ text: "by bus", x: 7 });
  });

  test("a node that became a note on another device shows a later edit", async () => {
    await first.write(convertNodeToNote, "node");
    await second.write(editNode, "by bus");

    await syncBoth();

    expect(await getData("canvasNode")).toMatchObject({
      text: "by bus",
      noteId: null,
    });
  });

  test.each([
    ["edited", editNode],
    ["added", addNode],
  ])(
    "a node that was %s after its canvas was deleted becomes a note",
    async (_name, writeText) => {
      await first.write(deleteCanvas, canvasId);
      await second.write(writeText, "by bus");

      await syncBoth();

      expect(await first.listBodies()).toEqual(["by bus"]);
    },
  );

  test("the tombstone of a canvas with 5,000 nodes is small enough to sync", async () => {
    await first.write(async (transaction) => {
      for (let count = 0; count < 5000; count += 1)
        await addNode(transaction, null);
    });

    await first.write(deleteCanvas, canvasId);

    const tombstone = await first.database.read((transaction) =>
      getSyncRecord(transaction, "canvas", canvasId),
    );
    expect(JSON.stringify(tombstone).length).toBeLessThan(MAX_RECORD_SIZE);
  });

  test("a canvas's tombstone that arrives before those of its nodes makes no copy", async () => {
    await first.write(deleteCanvas, canvasId);
    await first.sync();
    second.store.readFile = async (fileId) => {
      const text = cloud.readFile(fileId);
      return JSON.parse(text).type === "canvas"
        ? { text, isUploaded: true }
        : null;
    };

    await second.sync();

    expect(await second.listBodies()).toEqual([]);
  });
});
