import fc from "fast-check";
import { createTestDatabase } from "../../../test/createTestDatabase";
import { allocateSortKeys } from "../sortKeys";

let database;

beforeAll(async () => {
  database = await createTestDatabase();
  await database.write((transaction) =>
    transaction.run("CREATE TABLE samples (sortKey INTEGER PRIMARY KEY)"),
  );
});

function allocateAmong(usedKeys, createdAtValues) {
  return database.write(async (transaction) => {
    await transaction.run("DELETE FROM samples");
    await transaction.run(
      "INSERT INTO samples SELECT value FROM json_each(?)",
      [JSON.stringify(usedKeys)],
    );
    return allocateSortKeys(
      transaction,
      "samples",
      createdAtValues.map((createdAt) => ({ createdAt })),
    );
  });
}

test("fills the nearest unused keys in the order of the records", async () => {
  expect(await allocateAmong([10, 12, 13], [10, 10, 11, 5])).toEqual([
    11, 14, 15, 5,
  ]);
});

test("continues after a long sequence of used keys", async () => {
  const usedKeys = Array.from({ length: 5000 }, (_, index) => 100 + index);

  expect(await allocateAmong(usedKeys, [100, 100])).toEqual([5100, 5101]);
});

test("allocates distinct unused keys, none before its createdAt", async () => {
  const keyArbitrary = fc.integer({ min: 0, max: 150 });
  const property = fc.asyncProperty(
    fc.array(keyArbitrary, { maxLength: 10 }),
    fc.array(keyArbitrary, { maxLength: 30 }),
    async (gaps, createdAtValues) => {
      const usedKeys = [...Array(150).keys()].filter(
        (key) => !gaps.includes(key),
      );

      const sortKeys = await allocateAmong(usedKeys, createdAtValues);

      expect(new Set([...usedKeys, ...sortKeys]).size).toBe(
        usedKeys.length + createdAtValues.length,
      );
      expect(
        sortKeys.filter((key, index) => key < createdAtValues[index]),
      ).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 50 });
});
