import { createTestDatabase } from "../../../../test/createTestDatabase";
import { listRows } from "../../../../test/fixtures";
import { BATCH_SIZE, writeInBatches } from "../../batches";
import { CANVAS } from "../../entities";
import { insertRecord } from "../../records";
import { searchLibrary } from "../../search/librarySearch";
import { purgeExpiredRecords, purgeRecords } from "../../softDeletion";
import { createCanvas, createNode } from "../canvasRepository";
import { softDeleteCanvas } from "../deletedCanvasRepository";

const REMAINING_NODE_COUNT = 10;

let database;
let canvas;

// The purge of a canvas is interrupted after its first batch.
beforeEach(async () => {
  database = await createTestDatabase();
  await database.write(async (transaction) => {
    canvas = await createCanvas(transaction, "blank");
    for (let x = 0; x < BATCH_SIZE + REMAINING_NODE_COUNT; x += 1)
      await createNode(transaction, canvas.id, { text: "kiln", x, y: 0 });
    await softDeleteCanvas(transaction, canvas.id);
  });
  await database.write((transaction) => purgeRecords(transaction, [canvas.id]));
});

test("one transaction deletes one batch of nodes", async () => {
  expect(await listRows(database, "canvasNodes")).toHaveLength(
    REMAINING_NODE_COUNT,
  );
});

test("search does not find the nodes that remain", async () => {
  const { results } = await database.read((transaction) =>
    searchLibrary(transaction, { query: "kiln" }, { limit: 10 }),
  );

  expect(results).toEqual([]);
});

test("the next launch deletes the nodes that remain", async () => {
  await writeInBatches(database, purgeExpiredRecords);

  expect(await listRows(database, "canvasNodes")).toEqual([]);
});

test("the nodes that remain do not become notes", async () => {
  await writeInBatches(database, purgeExpiredRecords);

  expect(await listRows(database, "notes")).toEqual([]);
});

test("a canvas that is restored meanwhile keeps the nodes that remain", async () => {
  await database.write((transaction) =>
    insertRecord(transaction, CANVAS, canvas),
  );

  await writeInBatches(database, purgeExpiredRecords);

  expect(await listRows(database, "canvasNodes")).toHaveLength(
    REMAINING_NODE_COUNT,
  );
});
