import { createFakeCloud } from "../../../../dev/fakeSyncStore";
import { exportJson, importJson } from "../../../../test/backupFiles";
import {
  createTestDevice,
  syncInOrder,
} from "../../../../test/createTestDevice";
import { listRows } from "../../../../test/fixtures";
import { BATCH_SIZE, writeInBatches } from "../../../database/batches";
import {
  createCanvas,
  createNode,
} from "../../../database/canvas/canvasRepository";
import {
  restoreCanvas,
  softDeleteCanvas,
} from "../../../database/canvas/deletedCanvasRepository";
import { searchLibrary } from "../../../database/search/librarySearch";
import { purgeRecords } from "../../../database/softDeletion";

const NODE_COUNT = BATCH_SIZE + 10;
const HOUR_MS = 3_600_000;

let clock;
let first;
let second;
let canvasId;

const syncBoth = () => syncInOrder(first, second, first, second, first);
const listNodes = ({ database }) => listRows(database, "canvasNodes");
const purgeByUser = (transaction) => purgeRecords(transaction, [canvasId]);
const purgeAutomatically = (transaction) =>
  purgeRecords(transaction, [canvasId], { isAutomatic: true });

/** Syncs while the store has yet to deliver the files of canvas records. */
async function syncWithoutCanvases(device) {
  const { readFile } = device.store;
  device.store.readFile = async (fileId) => {
    const content = await readFile(fileId);
    return JSON.parse(content.text).type === "canvas" ? null : content;
  };
  await device.sync();
  device.store.readFile = readFile;
}

// The nodes come from a clock that is an hour fast.
beforeEach(async () => {
  const cloud = createFakeCloud();
  clock = { now: Date.UTC(2027, 0, 11) };
  first = await createTestDevice(cloud, clock);
  second = await createTestDevice(cloud, clock);
  ({ id: canvasId } = await first.write(createCanvas, "blank"));
  await syncBoth();
  second.clockOffsetMs = HOUR_MS;
  await second.write(async (transaction) => {
    for (let x = 0; x < NODE_COUNT; x += 1)
      await createNode(transaction, canvasId, { text: "kiln", x, y: 0 });
  });
  second.clockOffsetMs = 0;
  await syncBoth();
  await first.write(softDeleteCanvas, canvasId);
  await syncBoth();
});

describe("after the first batch of a user's purge", () => {
  beforeEach(() => first.write(purgeByUser));

  test("a sync makes no note of the nodes that remain", async () => {
    await syncBoth();

    expect(await first.listBodies()).toEqual([]);
  });

  test("another device's search does not find them", async () => {
    await syncBoth();

    const { results } = await second.database.read((transaction) =>
      searchLibrary(transaction, { query: "kiln" }, { limit: 10 }),
    );

    expect(results).toEqual([]);
  });

  test("a backup leaves them out", async () => {
    const newDevice = await createTestDevice(createFakeCloud(), clock);

    await importJson(newDevice.database, await exportJson(first.database));

    expect(await listNodes(newDevice)).toEqual([]);
  });

  test("the purge ends if a repair lost the canvas's tombstone", async () => {
    await first.write((transaction) =>
      transaction.run("DELETE FROM tombstones"),
    );

    await writeInBatches(first.database, purgeByUser);

    expect(await listRows(first.database, "pendingCanvasPurges")).toEqual([]);
  });
});

describe("a restore whose nodes arrive before its canvas keeps every node", () => {
  beforeEach(async () => {
    await second.write(restoreCanvas, canvasId);
    await second.sync();
  });

  test("before the automatic purge", async () => {
    await syncWithoutCanvases(first);
    await writeInBatches(first.database, purgeAutomatically);

    await syncBoth();

    expect(await listNodes(second)).toHaveLength(NODE_COUNT);
  });

  test("during the automatic purge", async () => {
    await first.write(purgeAutomatically);
    await syncWithoutCanvases(first);
    await writeInBatches(first.database, purgeAutomatically);

    await syncBoth();

    expect(await listNodes(second)).toHaveLength(NODE_COUNT);
  });

  test("after the automatic purge", async () => {
    await writeInBatches(first.database, purgeAutomatically);
    await syncWithoutCanvases(first);

    await syncBoth();

    expect(await listNodes(second)).toHaveLength(NODE_COUNT);
  });
});
