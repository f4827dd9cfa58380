import { createFakeCloud } from "../../../../dev/fakeSyncStore";
import {
  createTestDevice,
  syncInOrder,
} from "../../../../test/createTestDevice";
import { completeTask, getItem, updateItem } from "../../item/itemRepository";
import { searchCanvasNodes } from "../../search/canvasSearchRepository";
import {
  deleteLink,
  linkNodes,
  reverseLink,
  saveEditedCanvasName,
  setNodeText,
} from "../canvasEdits";
import {
  createCanvas,
  createNode,
  getCanvasContent,
} from "../canvasRepository";
import { createNodeTask, setNodeTaskDone } from "../nodeTaskEdits";

const NOW = new Date(2027, 0, 11, 9).getTime();
const CONTEXT = { now: NOW, locale: "en-GB", timedReminders: null };
let first;
let second;
let canvasId;

const getContent = (device) => device.write(getCanvasContent, canvasId);
const getCardTask = async (device) =>
  (await getContent(device)).nodes.find(({ id }) => id === "node").task;
const makeTask = () => first.write(createNodeTask, "node", CONTEXT);

beforeEach(async () => {
  const cloud = createFakeCloud();
  const clock = { now: NOW };
  first = await createTestDevice(cloud, clock);
  second = await createTestDevice(cloud, clock);
  ({ id: canvasId } = await first.write(createCanvas, "blank"));
  await first.write(createNode, canvasId, {
    id: "node",
    text: "Water the fern every day",
    x: 0,
    y: 0,
  });
  await first.write(createNode, canvasId, {
    id: "other",
    text: "Buy a pot",
    x: 0,
    y: 200,
  });
});

describe("a node's task", () => {
  test("follows the next occurrence after a completion on another device", async () => {
    const { record: task } = await makeTask();
    await syncInOrder(first, second);

    await second.write(completeTask, task.id);
    await syncInOrder(second, first);

    expect(await getCardTask(first)).toMatchObject({
      status: "open",
      dueDate: "2027-01-12",
    });
  });

  test("returns to its occurrence when a completion is undone", async () => {
    const { record: task } = await makeTask();
    const { undo } = await first.write(setNodeTaskDone, task.id, true);

    await first.write(undo);

    expect(await getCardTask(first)).toMatchObject({
      id: task.id,
      status: "open",
    });
  });

  test("is deleted by Undo while it is unchanged", async () => {
    const { record: task, undo } = await makeTask();

    await first.write(undo);

    expect(await first.write(getItem, task.id)).toBeNull();
  });

  test("is only detached by Undo after an edit", async () => {
    const { record: task, undo } = await makeTask();
    await first.write(updateItem, task.id, { title: "Mist the fern" });

    await first.write(undo);

    expect(await first.write(getItem, task.id)).toMatchObject({
      title: "Mist the fern",
      canvasNodeId: null,
    });
  });
});

describe("a canvas's name", () => {
  test("comes from the goal of a plan", async () => {
    ({ id: canvasId } = await first.write(createCanvas, "plan"));
    const { nodes } = await getContent(first);

    await first.write(setNodeText, nodes[1].id, "Boxes");
    await first.write(setNodeText, nodes[0].id, "Move by April\nor May");

    expect((await getContent(first)).canvas.name).toBe("Move by April");
  });

  test("is shown with a search result", async () => {
    const { results } = await first.write(searchCanvasNodes, { query: "pot" });

    expect(results).toMatchObject([
      { canvasTitle: "Water the fern every day" },
    ]);
  });

  test("replaces the derived name without a conflict copy", async () => {
    await first.write(
      saveEditedCanvasName,
      canvasId,
      "Plants",
      "Water the fern every day",
    );

    expect(await first.listBodies()).toEqual([]);
  });
});

describe("one link in each direction", () => {
  const addLink = (fromNodeId, toNodeId) =>
    first.write(linkNodes, {
      canvasId,
      fromNodeId,
      toNodeId,
      relation: "supports",
    });

  test("refuses a reversal into a duplicate", async () => {
    await addLink("node", "other");
    const { record } = await addLink("other", "node");

    await expect(first.write(reverseLink, record.id)).rejects.toThrow(
      "already linked",
    );
  });

  test("holds when a deletion is undone after linking again", async () => {
    const { record } = await addLink("node", "other");
    const { undo } = await first.write(deleteLink, record.id);
    await addLink("node", "other");

    await first.write(undo);

    expect((await getContent(first)).links).toHaveLength(1);
  });
});
