import { TABLE } from "../events";

export function getSyncProgress(transaction) {
  return transaction.getFirst(
    "SELECT cursor, fullyListedAt, accountId, accountName FROM syncProgress",
  );
}

export async function saveCursor(transaction, cursor, { isFullListing }) {
  await transaction.run("UPDATE syncProgress SET cursor = ?", [cursor]);
  if (isFullListing)
    await transaction.run("UPDATE syncProgress SET fullyListedAt = ?", [
      transaction.now,
    ]);
}

export async function requestFullListing(transaction) {
  await transaction.run("UPDATE syncProgress SET fullyListedAt = NULL");
}

export async function saveSyncCompletion(transaction) {
  await transaction.run("UPDATE syncProgress SET lastSyncedAt = ?", [
    transaction.now,
  ]);
  transaction.markChanged(TABLE.cloudFiles);
}

/** Stores the account that this database syncs with. `account` is null for none. */
export async function saveAccount(transaction, account) {
  await transaction.run(
    "UPDATE syncProgress SET accountId = ?, accountName = ?, cursor = NULL, lastSyncedAt = NULL",
    [account?.id ?? null, account?.displayName ?? null],
  );
  transaction.markChanged(TABLE.cloudFiles);
}
