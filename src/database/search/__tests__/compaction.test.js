import { createTestDatabase } from "../../../../test/createTestDatabase";
import { createNote } from "../../notes/noteRepository";
import { finishIndexMaintenance } from "../erasure";

const SAVE_COUNT = 40;

let database;

async function saveNotes(createBody) {
  for (let index = 0; index < SAVE_COUNT; index += 1)
    await database.write((transaction) =>
      createNote(transaction, { body: createBody(index) }),
    );
}

async function countSegments() {
  const { segmentCount } = await database.read((transaction) =>
    transaction.getFirst(
      "SELECT count(DISTINCT segid) AS segmentCount FROM noteSearch_idx",
    ),
  );
  return segmentCount;
}

beforeEach(async () => {
  database = await createTestDatabase();
});

test("a Save of a short note compacts nothing", async () => {
  await saveNotes(() => "buy stamps");

  expect(await countSegments()).toBe(SAVE_COUNT);
});

test("maintenance combines the segments of many Saves", async () => {
  await saveNotes(() => "buy stamps");

  await finishIndexMaintenance(database);

  expect(await countSegments()).toBe(1);
});

test("large writes keep the segments few without maintenance", async () => {
  await saveNotes((index) => `stamp${index} `.repeat(1000));

  expect(await countSegments()).toBeLessThan(10);
});
