import { clearRetryDelays } from "../../database/sync/cloudFileRepository";
import { requestFullListing } from "../../database/sync/syncProgressRepository";

/** Makes the next run list every file, and read each corrupt one again. */
export async function requestFullCheck(transaction) {
  await requestFullListing(transaction);
  await clearRetryDelays(transaction);
}
