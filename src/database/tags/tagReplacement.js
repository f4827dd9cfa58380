// Each function runs in batches, and calls `onProgress(remainingCount)` between
// batches. The start of an edit and its first batch share a transaction, so a small
// edit is atomic.
import { createYielder } from "../../utils/createYielder";
import {
  getPendingBatchFunction,
  runReplacementBatch,
  runRestorationBatch,
  startReplacement,
  startRestoration,
} from "./tagBatches";

const lastEditByDatabase = new WeakMap();

/** Runs `runBatch` until it completes, and `startEdit` before the first. Returns each result. */
async function runBatches(database, { startEdit, runBatch, onProgress }) {
  const yieldIfDue = createYielder();
  const results = [
    await database.write(async (transaction) => {
      await startEdit?.(transaction);
      return runBatch(transaction);
    }),
  ];
  while (!results.at(-1).isComplete) {
    onProgress?.(results.at(-1).remainingCount);
    await yieldIfDue();
    results.push(await database.write(runBatch));
  }
  return results;
}

/** Runs `callback` after the earlier edits, including one that a kill or a failure interrupted. */
function enqueueEdit(database, onProgress, callback) {
  async function runEdit() {
    const runBatch = await database.read(getPendingBatchFunction);
    if (runBatch) await runBatches(database, { runBatch, onProgress });
    return callback?.();
  }
  const lastEdit = lastEditByDatabase.get(database) ?? Promise.resolve();
  const edit = lastEdit.then(runEdit, runEdit);
  lastEditByDatabase.set(database, edit);
  return edit;
}

/** Finishes an interrupted replacement or Undo, if there is one. */
export function resumeTagEdit(database, onProgress) {
  return enqueueEdit(database, onProgress);
}

/**
 * Replaces `tag` on every note with `replacement`, which merges the two if it is
 * in use, or removes it if `replacement` is null. Reviewed suggestions take
 * the new name, and the old one is rejected. Returns `undo(onProgress)`.
 */
export async function replaceTag(database, tag, replacement, onProgress) {
  let suggestionIds;
  const results = await enqueueEdit(database, undefined, () =>
    runBatches(database, {
      async startEdit(transaction) {
        suggestionIds = await startReplacement(transaction, tag, replacement);
      },
      runBatch: runReplacementBatch,
      onProgress,
    }),
  );
  const changes = results.flatMap((result) => result.changes);

  return function undoReplacement(onUndoProgress) {
    return enqueueEdit(database, onUndoProgress, () =>
      runBatches(database, {
        startEdit: (transaction) =>
          startRestoration(transaction, { tag, suggestionIds, changes }),
        runBatch: runRestorationBatch,
        onProgress: onUndoProgress,
      }),
    );
  };
}
