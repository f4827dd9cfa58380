import { ENTITIES } from "../entities";
import { listRecords } from "../records";
import { deferIndexWrites, SEARCH_TABLES } from "./searchIndex";

const BATCH_SIZE = 200;

async function clearSearchIndex(transaction) {
  for (const table of SEARCH_TABLES)
    await transaction.run(
      `INSERT INTO ${table} (${table}) VALUES ('delete-all')`,
    );
  await transaction.run("DELETE FROM tags");
}

/** Indexes the records after `sortKey`. Returns the last one's key, or null at the end. */
async function indexBatch(transaction, entity, sortKey) {
  const records = await listRecords(
    transaction,
    entity,
    "WHERE sortKey > ? ORDER BY sortKey LIMIT ?",
    [sortKey, BATCH_SIZE],
  );
  await deferIndexWrites(transaction, async (batchTransaction) => {
    for (const record of records)
      await entity.updateIndex(batchTransaction, null, record);
  });
  return records.length < BATCH_SIZE ? null : records.at(-1).sortKey;
}

/**
 * Rebuilds every search table and the tag counts, in short transactions. No record may
 * be written meanwhile, or its tags count twice. After an interruption, call it again.
 */
export async function rebuildSearchIndex(database) {
  await database.write(clearSearchIndex);
  for (const entity of ENTITIES.filter(({ updateIndex }) => updateIndex)) {
    let sortKey = Number.MIN_SAFE_INTEGER;
    while (sortKey !== null)
      sortKey = await database.write((transaction) =>
        indexBatch(transaction, entity, sortKey),
      );
  }
}
