import { ENTITIES } from "../entities";
import { countRows, listRecords } from "../records";

const BATCH_SIZE = 500;

async function canParseRange(transaction, entity, sortKeys) {
  try {
    await listRecords(transaction, entity, "WHERE sortKey BETWEEN ? AND ?", [
      sortKeys[0],
      sortKeys.at(-1),
    ]);
    return true;
  } catch (error) {
    if (error instanceof SyntaxError) return false;
    throw error;
  }
}

/** Deletes the rows with a damaged JSON column, leaving no tombstone, and returns them. */
export async function deleteUnparsableRows(transaction, entity) {
  const rows = await transaction.getAll(
    `SELECT sortKey FROM ${entity.table} ORDER BY sortKey`,
  );
  const deletedRows = [];
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const sortKeys = rows
      .slice(start, start + BATCH_SIZE)
      .map((row) => row.sortKey);
    if (await canParseRange(transaction, entity, sortKeys)) continue;
    for (const sortKey of sortKeys) {
      if (await canParseRange(transaction, entity, [sortKey])) continue;
      deletedRows.push(
        await transaction.getFirst(
          `DELETE FROM ${entity.table} WHERE sortKey = ? RETURNING *`,
          [sortKey],
        ),
      );
    }
  }
  return deletedRows;
}

/** `{ recoveredCount, lostCount }` by entity table. `lostCount` is null if unknown. */
export async function countRecoveredRows(transaction, expectedCounts) {
  const counts = {};
  for (const { table } of ENTITIES) {
    const recoveredCount = await countRows(transaction, [table]);
    const { [table]: expectedCount = 0 } = expectedCounts;
    const lostCount =
      expectedCount === null
        ? null
        : Math.max(0, expectedCount - recoveredCount);
    counts[table] = { recoveredCount, lostCount };
  }
  return counts;
}

/**
 * Makes the next sync download every cloud file again, which restores lost records.
 * Every synced record becomes pending. Its download marks it as synced again, so only
 * what the cloud lacks is uploaded.
 */
export async function resetSyncProgress(transaction) {
  await transaction.run(
    "UPDATE cloudFiles SET state = 'listed', type = NULL, id = NULL",
  );
  await transaction.run("UPDATE syncProgress SET cursor = NULL");
  for (const table of [...ENTITIES.map(({ table }) => table), "tombstones"])
    await transaction.run(
      `UPDATE ${table} SET syncState = 'pending' WHERE syncState = 'synced'`,
    );
}
