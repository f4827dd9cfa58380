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

/** Starts or ends the retention period of each record whose `deletedAt` has changed. */
export async function trackDeletions(transaction, changes) {
  const startedIds = [];
  const endedIds = [];
  for (const { previous, next } of changes) {
    const deletedAt = next?.deletedAt ?? null;
    if (deletedAt === (previous?.deletedAt ?? null)) continue;
    if (deletedAt === null) endedIds.push(previous.id);
    else startedIds.push(next.id);
  }
  if (endedIds.length > 0)
    await transaction.run(
      "DELETE FROM retentions WHERE id IN (SELECT value FROM json_each(?))",
      [JSON.stringify(endedIds)],
    );
  if (startedIds.length > 0)
    await transaction.run(
      "REPLACE INTO retentions (id, startedAt) SELECT value, ? FROM json_each(?)",
      [await getRetentionStart(transaction), JSON.stringify(startedIds)],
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

/** A retention period that started at or before the returned instant is over. */
export async function getRetentionCutoff(transaction) {
  const { confirmedAt } = await transaction.getFirst(
    "SELECT confirmedAt FROM retentionClock",
  );
  return getPurgeCutoff(Math.min(confirmedAt, transaction.now));
}

/**
 * Advances the retention clock to `transaction.now`, and returns the new
 * `getRetentionCutoff`.
 */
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
