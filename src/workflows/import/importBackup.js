import { BATCH_SIZE, limitBatch } from "../../database/batches";
import { getEntity } from "../../database/entities";
import { removeNextOccurrence } from "../../database/item/nextOccurrence";
import {
  advancePast,
  insertRecord,
  updateRecord,
} from "../../database/records";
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
import { createPlanningBatch } from "./planningBatch";

const getPlanner = ({ isAddOnly }) => (isAddOnly ? planAddition : planImport);

/** Reverses the deletion of `local` as a new local write, which sync then uploads. */
async function restoreRecord(transaction, local, record) {
  const { type, id, updatedAt, data } = record;
  if (local.deleted) {
    // The write must also be newer than a backup from a clock that runs ahead.
    await insertRecord(advancePast(transaction, updatedAt), getEntity(type), {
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

/** Whether `plan` inserts its record and changes no other record. */
const isIndependentInsertion = ({ action, record, local }) =>
  action === "add" && local === null && !record.data.conflictOfId;

async function importPlan(batch, plan) {
  if (isIndependentInsertion(plan)) batch.queueInsertion(plan.record);
  else if (WRITING_ACTIONS.includes(plan.action) || plan.removedParts)
    await batch.write((transaction) => applyPlan(transaction, plan));
}

/**
 * Plans each entry of `context`, a backup, and calls `processPlan(batch, plan)` with
 * the result of `createPlanningBatch`. Resolves to the summary of the plans.
 */
async function summarizeInBatches(
  context,
  runTransaction,
  processPlan,
  { onProgress, signal },
) {
  const summary = {};
  const yieldIfDue = createYielder();
  let processedCount = 0;

  /** Removes the entries that it processes from `pendingValues`. */
  async function processValues(transaction, pendingValues) {
    const values = limitBatch(transaction, pendingValues, {
      getData: (value) => value?.data,
    });
    const batch = await createPlanningBatch(transaction, values);
    for (const value of values) {
      if (batch.isFull()) break;
      pendingValues.shift();
      const plan = await getPlanner(context)(batch.transaction, value, context);
      await processPlan(batch, plan);
      countPlan(summary, plan);
      processedCount += 1;
    }
    await batch.flushInsertions();
  }

  for (const values of context.readBatches(BATCH_SIZE)) {
    const pendingValues = [...values];
    while (pendingValues.length > 0) {
      if (signal?.aborted)
        throw new Error(`Aborted at record index ${processedCount}`);
      await runTransaction((transaction) =>
        processValues(transaction, pendingValues),
      );
      onProgress?.(processedCount / context.recordCount);
      await yieldIfDue();
    }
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
  return summarizeInBatches(context, database.read, () => {}, options);
}

/**
 * Merges a result of `readImport` and resolves to its summary. After a failure the
 * committed batches stay, and a second call imports the remainder.
 */
export function importBackup(database, backup, options = {}) {
  const writeBatch = (callback) =>
    database.write((transaction) => deferIndexWrites(transaction, callback));
  return summarizeInBatches(backup, writeBatch, importPlan, options);
}
