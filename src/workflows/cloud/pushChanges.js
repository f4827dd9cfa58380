import { BATCH_SIZE } from "../../database/batches";
import {
  applyUploads,
  confirmFiles,
  deleteFileRows,
  listRemovableFiles,
  listUnconfirmedFiles,
} from "../../database/sync/cloudFileRepository";
import { listUnsyncedRecords } from "../../database/sync/syncRecords";
import { forEachBatch, runBatch } from "./batches";

const getFileId = ({ input }) => input.fileId;

function uploadRecords(context) {
  const storeResults = (transaction, results) =>
    applyUploads(
      transaction,
      results.map(({ input: record, output: file }) => ({ ...file, record })),
    );
  return forEachBatch(
    context,
    (transaction) => listUnsyncedRecords(transaction, BATCH_SIZE),
    (records) =>
      runBatch(
        context,
        records,
        (record) => context.store.putRecord(record),
        storeResults,
      ),
  );
}

/** iCloud accepts a file at once and uploads it later. */
function confirmUploads(context) {
  const applyConfirmations = (transaction, results) =>
    confirmFiles(
      transaction,
      results.filter(({ output }) => output).map(getFileId),
    );
  return forEachBatch(
    context,
    (transaction, lastFile) =>
      listUnconfirmedFiles(transaction, lastFile?.fileId ?? "", BATCH_SIZE),
    (files) =>
      runBatch(
        context,
        files,
        ({ fileId }) => context.store.isUploaded(fileId),
        applyConfirmations,
      ),
  );
}

/** Deletes files until `listFiles(transaction, limit)` returns none. */
export function deleteFiles(context, listFiles) {
  const applyRemovals = (transaction, results) =>
    deleteFileRows(transaction, results.map(getFileId));
  return forEachBatch(
    context,
    (transaction) => listFiles(transaction, BATCH_SIZE),
    (files) =>
      runBatch(
        context,
        files,
        ({ fileId }) => context.store.deleteFile(fileId),
        applyRemovals,
      ),
  );
}

export const PUSH_STEPS = [
  uploadRecords,
  confirmUploads,
  (context) => deleteFiles(context, listRemovableFiles),
];
