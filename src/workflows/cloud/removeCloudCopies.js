import {
  getSyncSummary,
  listMergedFiles,
} from "../../database/sync/cloudFileRepository";
import { saveAccount } from "../../database/sync/syncProgressRepository";
import { PULL_STEPS } from "./pullChanges";
import { deleteFiles } from "./pushChanges";
import { requestFullCheck } from "./requestFullCheck";
import { runSteps } from "./runSteps";
import { updateListing } from "./updateListing";

const STEPS = [
  ({ database }) => database.write(requestFullCheck),
  updateListing,
  ...PULL_STEPS,
  (context) => deleteFiles(context, listMergedFiles),
  // The store is listed again, because an acknowledged deletion does not prove that the
  // file is gone.
  ({ database }) => database.write(requestFullCheck),
  updateListing,
];

/**
 * Deletes the store's files after merging them, because a file can hold the only
 * copy of another device's text. A file that cannot be read stays. Resolves to
 * whether the store is empty, and rejects with a `SyncStoreError`.
 */
export async function removeCloudCopies(database, store) {
  await runSteps({ database, store, isCancelled: () => false }, STEPS);
  const { hasCloudFiles } = await database.read(getSyncSummary);
  if (hasCloudFiles) return false;
  await database.write((transaction) => saveAccount(transaction, null));
  return true;
}
