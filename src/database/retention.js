import { getPurgeCutoff } from "../domain/note/noteRules";
import { advanceRetentionClock } from "../domain/note/retentionClock";

// The retention period never starts at `deletedAt`, which another device's clock or
// an old backup can have set. It starts when this device learns of the deletion.

/** The start of a retention period that begins now, even if the phone's clock is behind. */
export async function getRetentionStart(transaction) {
  const { confirmedAt } = await transaction.getFirst(
    "SELECT confirmedAt FROM retentionClock",
  );
  return Math.max(transaction.now, confirmedAt);
}

/** Starts or ends the retention period of a record whose `deletedAt` has changed. */
export async function trackDeletion(transaction, previous, next) {
  const deletedAt = next?.deletedAt ?? null;
  if (deletedAt === (previous?.deletedAt ?? null)) return;
  if (deletedAt === null)
    await transaction.run("DELETE FROM retentions WHERE id = ?", [previous.id]);
  else
    await transaction.run(
      "REPLACE INTO retentions (id, startedAt) VALUES (?, ?)",
      [next.id, await getRetentionStart(transaction)],
    );
}

/** Starts a retention period for each soft-deleted record that has none, as after a repair. */
export async function startMissingRetentions(transaction) {
  await transaction.run(
    `INSERT OR IGNORE INTO retentions (id, startedAt)
     SELECT id, ? FROM (
       SELECT id, deletedAt FROM notes UNION ALL SELECT id, deletedAt FROM canvases
     ) WHERE deletedAt IS NOT NULL`,
    [await getRetentionStart(transaction)],
  );
}

/** The latest start of a retention period that is over. */
export async function getRetentionCutoff(transaction) {
  const { confirmedAt } = await transaction.getFirst(
    "SELECT confirmedAt FROM retentionClock",
  );
  return getPurgeCutoff(Math.min(confirmedAt, transaction.now));
}

/** Reads the phone's clock, and returns the new `getRetentionCutoff`. */
export async function updateRetentionCutoff(transaction) {
  const { confirmedAt, jumpedAt, readAt } = advanceRetentionClock(
    await transaction.getFirst("SELECT * FROM retentionClock"),
    transaction.now,
  );
  await transaction.run(
    "UPDATE retentionClock SET confirmedAt = ?, jumpedAt = ?, readAt = ?",
    [confirmedAt, jumpedAt, readAt],
  );
  return getRetentionCutoff(transaction);
}

export async function listExpiredIds(transaction, cutoff) {
  const rows = await transaction.getAll(
    "SELECT id FROM retentions WHERE startedAt <= ?",
    [cutoff],
  );
  return rows.map((row) => row.id);
}
