import { EVENT } from "../events";

/** Notes that the segments of the search `table` still hold the terms of deleted text. */
export async function requestErasure(transaction, table) {
  await transaction.run(
    "INSERT OR IGNORE INTO pendingErasures (searchTable) VALUES (?)",
    [table],
  );
}

/** Merges each index that awaits erasure into one segment, which drops the deleted terms. */
export async function eraseDeletedText(transaction) {
  const erasures = await transaction.getAll(
    "DELETE FROM pendingErasures RETURNING searchTable",
  );
  for (const { searchTable: table } of erasures) {
    await transaction.run(
      `INSERT INTO ${table} (${table}) VALUES ('optimize')`,
    );
    transaction.markChanged(EVENT.erasures);
  }
}
