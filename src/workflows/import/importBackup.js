import { getEntity } from "../../database/entities";
import { restoreNote } from "../../database/notes/deletedNoteRepository";
import { insertRecord } from "../../database/records";
import { deferIndexWrites } from "../../database/search/searchIndex";
import { mergeIncomingRecord } from "../../database/sync/mergeIncomingRecord";
import { getSyncRecord } from "../../database/sync/syncRecords";
import {
  getImportAction,
  WRITING_ACTIONS,
} from "../../domain/import/importAction";
import { countAction } from "../../domain/import/importSummary";
import { mergeRecords } from "../../domain/sync/mergeRecords";
import { validateRecord } from "../../domain/sync/recordSchema";
import { createYielder } from "../../utils/createYielder";

// Each batch is one transaction, and a Save waits for at most one of them.
const BATCH_SIZE = 50;

/**
 * Returns `{ action, record, local }` for one entry of a backup, without writing.
 * `plannedCopies` collects by id the conflict copies that a preview would have
 * stored, because the backup can contain the same copies.
 */
async function planImport(transaction, value, plannedCopies = new Map()) {
  const { record, problem } = validateRecord(value);
  if (problem) return { action: problem };
  // The format has no tombstones, so no file can delete a record permanently.
  if (record.deleted) return { action: "corrupt" };

  const local =
    plannedCopies.get(record.id) ??
    (await getSyncRecord(transaction, record.type, record.id));
  const { record: merged, conflictCopies } = mergeRecords(local, record);
  let hasNewCopy = false;
  for (const copy of conflictCopies) {
    if (await getSyncRecord(transaction, "note", copy.id)) continue;
    plannedCopies.set(copy.id, copy);
    hasNewCopy = true;
  }
  const action = getImportAction({
    local,
    incoming: record,
    merged,
    hasNewCopy,
  });
  return { action, record, local };
}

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
  if (type === "note") await restoreNote(transaction, id);
}

async function importRecord(transaction, value) {
  const plan = await planImport(transaction, value);
  const { action, record, local } = plan;
  if (action === "restore") await restoreRecord(transaction, local, record);
  if (WRITING_ACTIONS.includes(action)) {
    await mergeIncomingRecord(transaction, record);
  }
  return plan;
}

async function summarizeInBatches(
  records,
  runTransaction,
  processRecord,
  { onProgress, signal },
) {
  const summary = {};
  const yieldIfDue = createYielder();
  for (let offset = 0; offset < records.length; offset += BATCH_SIZE) {
    if (signal?.aborted) throw new Error(`Aborted at record index ${offset}`);
    const batch = records.slice(offset, offset + BATCH_SIZE);
    await runTransaction(async (transaction) => {
      for (const value of batch) {
        countAction(summary, await processRecord(transaction, value));
      }
    });
    onProgress?.((offset + batch.length) / records.length);
    await yieldIfDue();
  }
  return summary;
}

/**
 * Resolves to the summary of what `importBackup` would do, and writes nothing.
 * `options` is `{ onProgress(fraction), signal }`.
 */
export function previewImport(database, { records }, options = {}) {
  const plannedCopies = new Map();
  const planRecord = (transaction, value) =>
    planImport(transaction, value, plannedCopies);
  return summarizeInBatches(records, database.read, planRecord, options);
}

/**
 * Merges a parsed backup and resolves to its summary. After a failure the
 * committed batches stay, and a second call imports the remainder.
 */
export function importBackup(database, { records }, options = {}) {
  const writeBatch = (callback) =>
    database.write((transaction) => deferIndexWrites(transaction, callback));
  return summarizeInBatches(records, writeBatch, importRecord, options);
}
