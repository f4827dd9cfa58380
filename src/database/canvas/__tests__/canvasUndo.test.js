import { createFakeCloud } from "../../../../dev/fakeSyncStore";
import {
  createTestDevice,
  syncInOrder,
} from "../../../../test/createTestDevice";
import { convertNodeToNote, deleteNode, setNodeText } from "../canvasEdits";
import { createCanvas, createNode } from "../canvasRepository";
import { addNode, moveNode } from "../nodePlacement";

const INCOMING_TEXT = "by train, then the ferry";
let first;
let second;
let canvasId;

async function receiveText(nodeId) {
  await syncInOrder(first, second);
  await second.write(setNodeText, nodeId, INCOMING_TEXT);
  await syncInOrder(second, first);
}

beforeEach(async () => {
  const cloud = createFakeCloud();
  const clock = { now: Date.UTC(2027, 0, 11) };
  first = await createTestDevice(cloud, clock);
  second = await createTestDevice(cloud, clock);
  ({ id: canvasId } = await first.write(createCanvas, "blank"));
  await first.write(createNode, canvasId, {
    id: "node",
    text: "go",
    x: 0,
    y: 0,
  });
});

test.each([
  ["a text edit", () => first.write(setNodeText, "node", "by train")],
  ["an addition", () => first.write(addNode, canvasId)],
  [
    "a restoration",
    async () => first.write((await first.write(deleteNode, "node")).undo),
  ],
])(
  "undoing %s keeps text that another device wrote since",
  async (_name, runEdit) => {
    const { record, undo } = await runEdit();
    await receiveText(record.id);

    await first.write(undo);

    expect(await first.listBodies()).toEqual([INCOMING_TEXT]);
  },
);

test("undoing a conversion keeps text that another device wrote since", async () => {
  const { undo } = await first.write(convertNodeToNote, "node");
  await receiveText("node");

  await first.write(undo);

  expect(await first.listBodies()).toContain(INCOMING_TEXT);
});

test("undo keeps another device's text that this device then extended", async () => {
  const { undo } = await first.write(setNodeText, "node", "by train");
  await receiveText("node");
  await first.write(setNodeText, "node", `${INCOMING_TEXT} home`);

  await first.write(undo);

  expect(await first.listBodies()).toEqual([`${INCOMING_TEXT} home`]);
});

test("undoing this device's own typing makes no copy", async () => {
  await receiveText("node");
  const { undo } = await first.write(setNodeText, "node", "by");
  await first.write(setNodeText, "node", "by bus");

  await first.write(undo);

  expect(await first.listBodies()).toEqual([]);
});

test("undoing a move makes no copy", async () => {
  const { undo } = await first.write(moveNode, "node", { x: 9, y: 9 });
  await receiveText("node");

  await first.write(undo);

  expect(await first.listBodies()).toEqual([]);
});
