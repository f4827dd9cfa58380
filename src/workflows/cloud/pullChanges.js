import { eraseDeletedText } from "../../database/search/erasure";
import { deferIndexWrites } from "../../database/search/searchIndex";
import {
  applyDownload,
  listUnreadFiles,
  skipFile,
} from "../../database/sync/cloudFileRepository";
import { replaceOrphanedNodes } from "../../database/sync/orphanedNodes";
import { MAX_RECORD_SIZE, parseRecord } from "../../domain/sync/recordSchema";
import { BATCH_SIZE, forEachBatch, runBatch } from "./batches";

/** `{ record, isUploaded }`, `{ problem }`, or null while the file is not available. */
async function downloadFile(store, { fileId, size }) {
  if (size > MAX_RECORD_SIZE) return { problem: "corrupt" };
  const content = await store.readFile(fileId);
  return (
    content && { ...parseRecord(content.text), isUploaded: content.isUploaded }
  );
}

/** Merges the `downloadFile` results of one batch. */
async function applyDownloads(transaction, results) {
  for (const { input, output } of results) {
    if (output?.problem)
      await skipFile(transaction, input.fileId, output.problem);
    if (!output?.record) continue;
    const file = { fileId: input.fileId, isUploaded: output.isUploaded };
    await applyDownload(transaction, file, output.record);
  }
}

/** Merges each listed file. One that is not available yet stays listed for the next run. */
function downloadFiles(context) {
  const storeResults = (transaction, results) =>
    deferIndexWrites(transaction, (batchTransaction) =>
      applyDownloads(batchTransaction, results),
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
