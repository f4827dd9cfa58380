import { createFakeCloud } from "../../../../dev/fakeSyncStore";
import {
  createTestDevice,
  syncInOrder,
} from "../../../../test/createTestDevice";
import { DAY_MS } from "../../../../test/fixtures";
import {
  createCanvas,
  createNode,
} from "../../../database/canvas/canvasRepository";
import {
  restoreCanvas,
  softDeleteCanvas,
} from "../../../database/canvas/deletedCanvasRepository";
import { CANVAS_LINK } from "../../../database/entities";
import { insertRecord } from "../../../database/records";
import { searchLibrary } from "../../../database/search/librarySearch";
import { purgeExpiredRecords } from "../../../database/softDeletion";

let clock;
let first;
let second;
let canvasId;

const syncBoth = () => syncInOrder(first, second, first, second);
const listTypes = async (device) =>
  (await device.listRecords()).map(({ type }) => type);

async function passDays(dayCount) {
  for (let day = 0; day < dayCount; day += 1) {
    clock.now += DAY_MS;
    await first.write(purgeExpiredRecords);
  }
}

beforeEach(async () => {
  const cloud = createFakeCloud();
  clock = { now: Date.UTC(2027, 0, 11) };
  first = await createTestDevice(cloud, clock);
  second = await createTestDevice(cloud, clock);
  ({ id: canvasId } = await first.write(createCanvas, "blank"));
  for (const id of ["train", "bus"])
    await first.write(createNode, canvasId, { id, text: id, x: 0, y: 0 });
  await first.write(insertRecord, CANVAS_LINK, {
    canvasId,
    fromNodeId: "train",
    toNodeId: "bus",
    relation: "supports",
  });
  await syncBoth();
  await first.write(softDeleteCanvas, canvasId);
});

test("search leaves out a deleted canvas", async () => {
  const { results } = await first.database.read((transaction) =>
    searchLibrary(transaction, { query: "train", tag: null }, { limit: 12 }),
  );

  expect(results).toEqual([]);
});

test.each([
  [29, 4],
  [31, 0],
])(
  "after %d days, %d of its records remain",
  async (dayCount, expectedCount) => {
    await passDays(dayCount);

    await syncBoth();

    expect(await listTypes(second)).toHaveLength(expectedCount);
  },
);

test("an idea that the deleting user never saw outlives the purge as a note", async () => {
  await second.write(createNode, canvasId, { text: "ferry", x: 0, y: 0 });
  await syncBoth();

  await passDays(31);

  expect(await first.listBodies()).toEqual(["ferry"]);
});

test("a restore on an offline device wins over the purge, with the whole canvas", async () => {
  await syncBoth();
  await second.write(restoreCanvas, canvasId);
  await passDays(31);

  await syncBoth();

  expect(await listTypes(first)).toEqual([
    "canvas",
    "canvasNode",
    "canvasNode",
    "canvasLink",
  ]);
});
