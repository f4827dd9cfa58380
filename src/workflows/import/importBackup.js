import { getEntity } from "../../database/entities";
import { removeNextOccurrence } from "../../database/item/nextOccurrence";
import { insertRecord, updateRecord } from "../../database/records";
import { deferIndexWrites } from "../../database/search/searchIndex";
import { SOFT_DELETIONS } from "../../database/softDeletion";
import { mergeIncomingRecord } from "../../database/sync/mergeIncomingRecord";
import {
  isReopenedRepeat,
  WRITING_ACTIONS,
} from "../../domain/import/importAction";
import { countPlan } from "../../domain/import/importSummary";
import { isLive, isSoftDeleted } from "../../domain/sync/mergeRecords";
import { createYielder } from "../../utils/createYielder";
import { planAddition } from "./planAddition";
import { planImport } from "./planImport";

// Each batch is one transaction, and a Save waits for at most one of them.
const BATCH_SIZE = 50;

const getPlanner = ({ isAddOnly }) => (isAddOnly ? planAddition : planImport);

/** Reverses the deletion of `local` as a new local write, which sync then uploads. */
async function restoreRecord(transaction, local, record) {
  const { type, id, updatedAt, data } = record;
  if (local.deleted) {
    // The write must also be newer than a backup from a clock that runs ahead.
    const now = Math.max(transaction.now, updatedAt + 1);
    await insertRecord({ ...transaction, now }, getEntity(type), {
      ...data,
      id,
    });
  }
  // For a note that was purged, this only links its items again.
  await SOFT_DELETIONS[type]?.restore(transaction, id);
}

async function applyPlan(
  transaction,
  { action, record, local, merged, removedParts },
) {
  if (action === "restore") await restoreRecord(transaction, local, record);
  if (WRITING_ACTIONS.includes(action)) {
    await mergeIncomingRecord(transaction, record);
    // A local write, so the note's items are unlinked and sync gets a new deletion.
    if (local && isLive(local) && isSoftDeleted(merged))
      await SOFT_DELETIONS[record.type].softDelete(transaction, record.id);
    if (isReopenedRepeat(local, merged))
      await removeNextOccurrence(transaction, record);
  }
  if (removedParts) {
    await updateRecord(
      transaction,
      getEntity(record.type),
      record.id,
      removedParts.changes,
    );
  }
}

async function summarizeInBatches(
  backup,
  runTransaction,
  processRecord,
  { onProgress, signal },
) {
  const summary = {};
  const yieldIfDue = createYielder();
  let processedCount = 0;
  for (const batch of backup.readBatches(BATCH_SIZE)) {
    if (signal?.aborted)
      throw new Error(`Aborted at record index ${processedCount}`);
    await runTransaction(async (transaction) => {
      for (const value of batch) {
        countPlan(summary, await processRecord(transaction, value));
      }
    });
    processedCount += batch.length;
    onProgress?.(processedCount / backup.recordCount);
    await yieldIfDue();
  }
  return summary;
}

/**
 * Resolves to the summary of what `importBackup` would do, and writes nothing.
 * `options` is `{ onProgress(fraction), signal }`.
 */
export function previewImport(database, backup, options = {}) {
  const context = {
    ...backup,
    plannedKeys: new Set(),
    plannedRecords: new Map(),
  };
  const planRecord = (transaction, value) =>
    getPlanner(backup)(transaction, value, context);
  return summarizeInBatches(backup, database.read, planRecord, options);
}

/**
 * Merges a result of `readImport` and resolves to its summary. After a failure the
 * committed batches stay, and a second call imports the remainder.
 */
export function importBackup(database, backup, options = {}) {
  async function importRecord(transaction, value) {
    const plan = await getPlanner(backup)(transaction, value, backup);
    await applyPlan(transaction, plan);
    return plan;
  }
  const writeBatch = (callback) =>
    database.write((transaction) => deferIndexWrites(transaction, callback));
  return summarizeInBatches(backup, writeBatch, importRecord, options);
}
