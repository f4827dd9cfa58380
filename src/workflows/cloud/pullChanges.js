import { BATCH_SIZE } from "../../database/batches";
import { eraseDeletedText } from "../../database/search/erasure";
import { deferIndexWrites } from "../../database/search/searchIndex";
import {
  applyDownloads,
  listUnreadFiles,
  skipFile,
} from "../../database/sync/cloudFileRepository";
import { replaceOrphanedNodes } from "../../database/sync/orphanedNodes";
import { MAX_RECORD_SIZE, parseRecord } from "../../domain/sync/recordSchema";
import { forEachBatch, runBatch } from "./batches";

/** `{ record, isUploaded }`, `{ problem }`, or null while the file is not available. */
async function downloadFile(store, { fileId, size }) {
  if (size > MAX_RECORD_SIZE) return { problem: "corrupt" };
  const content = await store.readFile(fileId);
  return (
    content && { ...parseRecord(content.text), isUploaded: content.isUploaded }
  );
}

/** Merges the `downloadFile` results of one batch. */
async function storeDownloads(transaction, results) {
  const files = [];
  for (const { input, output } of results) {
    const { fileId } = input;
    if (output?.problem) await skipFile(transaction, fileId, output.problem);
    if (output?.record) files.push({ fileId, ...output });
  }
  await applyDownloads(transaction, files);
}

/** Merges each listed file. One that is not available yet stays listed for the next run. */
function downloadFiles(context) {
  const storeResults = (transaction, results) =>
    deferIndexWrites(transaction, (batchTransaction) =>
      storeDownloads(batchTransaction, results),
    );
  return forEachBatch(
    context,
    (transaction, lastFile) =>
      listUnreadFiles(transaction, lastFile?.fileId ?? "", BATCH_SIZE),
    (files) =>
      runBatch(
        context,
        files,
        (file) => downloadFile(context.store, file),
        storeResults,
      ),
  );
}

/** Merges the files that `updateListing` stored. */
export const PULL_STEPS = [
  downloadFiles,
  ({ database }) => database.write(replaceOrphanedNodes),
  ({ database }) => database.write(eraseDeletedText),
];
