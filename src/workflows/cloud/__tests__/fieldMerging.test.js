import { createFakeCloud } from "../../../../dev/fakeSyncStore";
import {
  createTestDevice,
  syncInOrder,
} from "../../../../test/createTestDevice";
import { createTask } from "../../../../test/fixtures";
import { createCanvas } from "../../../database/canvas/canvasRepository";
import { ensureNoteNode } from "../../../database/canvas/nodePlacement";
import {
  completeTask,
  moveTaskToTop,
  updateItem,
} from "../../../database/item/itemRepository";
import { addSubtask } from "../../../database/item/subtaskRepository";
import { softDeleteNote } from "../../../database/notes/deletedNoteRepository";
import {
  addNoteTag,
  createNote,
  removeNoteTag,
  saveEditedBody,
  updateNoteBody,
} from "../../../database/notes/noteRepository";
import { MAX_TAGS_PER_NOTE } from "../../../domain/note/tags";

let first;
let second;

const syncBoth = () => syncInOrder(first, second, first, second);
const getData = async (id) =>
  (await first.listRecords()).find((record) => record.id === id).data;

beforeEach(async () => {
  const cloud = createFakeCloud();
  const clock = { now: new Date(2027, 0, 11, 9).getTime() };
  first = await createTestDevice(cloud, clock);
  second = await createTestDevice(cloud, clock);
  await first.write(createNote, { id: "note", body: "pakc", tags: ["trip"] });
  await first.write(createTask, "pakc", { id: "task", noteId: "note" });
  await syncBoth();
});

test("a date and a reminder survive a later step", async () => {
  const schedule = { dueDate: "2027-01-15", reminderTime: "09:00" };
  await first.write(updateItem, "task", schedule);
  await second.write(addSubtask, "task", "socks");

  await syncBoth();

  expect(await getData("task")).toMatchObject({
    ...schedule,
    subtasks: [{ title: "socks" }],
  });
});

test("a done task stays done after a later edit of its title", async () => {
  await first.write(completeTask, "task");
  await second.write(updateItem, "task", { title: "pack" });

  await syncBoth();

  expect(await getData("task")).toMatchObject({
    status: "done",
    title: "pack",
  });
});

test("a finished daily task that is later moved to the top leaves one open task", async () => {
  const recurrence = { frequency: "daily", anchorDate: "2027-01-11" };
  await first.write(updateItem, "task", { dueDate: "2027-01-11", recurrence });
  await syncBoth();
  await first.write(completeTask, "task");
  await second.write(moveTaskToTop, "task");

  await syncBoth();

  const items = await first.listRecordsOfType("item");
  expect(items.filter(({ data }) => data.status === "open")).toHaveLength(1);
});

test("a tag survives a later edit of the text", async () => {
  await first.write(addNoteTag, "note", "rome");
  await second.write(updateNoteBody, "note", "pack");

  await syncBoth();

  expect(await getData("note")).toMatchObject({
    body: "pack",
    tags: ["trip", "rome"],
  });
});

test("tags merge one by one", async () => {
  await first.write(removeNoteTag, "note", "trip");
  await second.write(addNoteTag, "note", "rome");

  await syncBoth();

  expect((await getData("note")).tags).toEqual(["rome"]);
});

test("tags from two devices all stay when together they pass the limit", async () => {
  for (let index = 1; index < MAX_TAGS_PER_NOTE; index += 1)
    await first.write(addNoteTag, "note", `tag${index}`);
  await second.write(addNoteTag, "note", "rome");

  await syncBoth();

  expect((await getData("note")).tags).toHaveLength(MAX_TAGS_PER_NOTE + 1);
});

test("a deleted note stays deleted after its tag is renamed", async () => {
  await first.write(softDeleteNote, "note");
  await second.replaceTag("trip", "travel");

  await syncBoth();

  expect(await getData("note")).toMatchObject({
    deletedAt: expect.any(Number),
    tags: ["travel"],
  });
});

test("words typed into a note that was deleted elsewhere become a live note", async () => {
  await first.write(softDeleteNote, "note");
  await second.write(updateNoteBody, "note", "pack socks");

  await syncBoth();

  const liveNotes = (await first.listNotes()).filter(
    ({ data }) => data.deletedAt === null,
  );
  expect(liveNotes).toMatchObject([
    { data: { body: "pack socks", conflictOfId: "note" } },
  ]);
});

test("typing in one note on two devices leaves one conflict copy", async () => {
  const texts = new Map([
    [first, "pakc"],
    [second, "pakc"],
  ]);
  for (let round = 0; round < 5; round += 1) {
    for (const [device, word] of [
      [first, "hat"],
      [second, "map"],
    ]) {
      const baseText = texts.get(device);
      texts.set(device, `${baseText} ${word}`);
      await device.write(saveEditedBody, "note", texts.get(device), baseText);
    }
    await syncInOrder(first, second, first);
  }

  await syncBoth();

  expect(await second.listBodies()).toEqual([...texts.values()]);
});

describe("a conflict copy whose writer typed on", () => {
  let copyId;

  beforeEach(async () => {
    await first.write(updateNoteBody, "note", "pakc hat");
    await second.write(updateNoteBody, "note", "pakc map");
    await syncInOrder(first, second);
    const notes = await second.listNotes();
    copyId = notes.find(({ data }) => data.conflictOfId).id;
    await first.write(updateNoteBody, "note", "pakc hat and coat");
  });

  test("stays if a task was made from it", async () => {
    await second.write(createTask, "hat", { noteId: copyId });

    await syncInOrder(second, first, second, first);

    expect(await first.listBodies()).toContain("pakc hat");
  });

  test("stays if it is on a canvas", async () => {
    const canvas = await second.write(createCanvas, "blank");
    await second.write(ensureNoteNode, canvas.id, copyId);

    await syncInOrder(second, first, second, first);

    expect(await first.listBodies()).toContain("pakc hat");
  });
});
