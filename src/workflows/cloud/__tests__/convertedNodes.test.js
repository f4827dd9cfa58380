import { createFakeCloud } from "../../../../dev/fakeSyncStore";
import {
  createTestDevice,
  syncInOrder,
} from "../../../../test/createTestDevice";
import { listRows } from "../../../../test/fixtures";
import { convertNodeToNote } from "../../../database/canvas/canvasEdits";
import {
  createCanvas,
  createNode,
} from "../../../database/canvas/canvasRepository";
import {
  purgeNotes,
  softDeleteNote,
} from "../../../database/notes/deletedNoteRepository";
import { updateNoteBody } from "../../../database/notes/noteRepository";

let first;
let second;
let node;

const syncBoth = () => syncInOrder(first, second, first, second);
const listBodies = async ({ database }) =>
  (await listRows(database, "notes")).map(({ body }) => body);

async function convertUndoAndPurge(device) {
  const { record, undo } = await device.write(convertNodeToNote, node.id);
  await device.write(undo);
  await device.write(softDeleteNote, record.id);
  await device.write(purgeNotes, [record.id]);
}

beforeEach(async () => {
  const cloud = createFakeCloud();
  const clock = { now: Date.UTC(2027, 0, 11) };
  first = await createTestDevice(cloud, clock);
  second = await createTestDevice(cloud, clock);
  const { id } = await first.write(createCanvas, "blank");
  node = await first.write(createNode, id, { text: "kiln", x: 0, y: 0 });
  await syncBoth();
});

test("an edit of a converted note wins over a later conversion of the same node", async () => {
  const { record } = await first.write(convertNodeToNote, node.id);
  await first.write(updateNoteBody, record.id, "kiln at noon");
  await second.write(convertNodeToNote, node.id);

  await syncBoth();

  expect(await listBodies(second)).toEqual(["kiln at noon"]);
});

test("a conversion keeps its text when the note of an undone one was purged here", async () => {
  await convertUndoAndPurge(first);
  await syncBoth();
  await first.write(convertNodeToNote, node.id);

  await syncBoth();

  expect(await listBodies(second)).toEqual(["kiln"]);
});

test("a conversion keeps its text when the note of an undone one was purged elsewhere", async () => {
  await convertUndoAndPurge(first);
  await second.write(convertNodeToNote, node.id);

  await syncBoth();

  expect(await listBodies(second)).toEqual(["kiln"]);
});

test("a conversion that reuses a note keeps its text when that note was purged elsewhere", async () => {
  const { record, undo } = await first.write(convertNodeToNote, node.id);
  await first.write(undo);
  await syncBoth();
  await first.write(softDeleteNote, record.id);
  await first.write(purgeNotes, [record.id]);
  await second.write(convertNodeToNote, node.id);

  await syncBoth();

  expect(await listBodies(second)).toEqual(["kiln"]);
});
