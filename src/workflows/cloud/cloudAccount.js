import { readKnownFileIds } from "../../database/sync/cloudFileRepository";
import {
  getSyncProgress,
  saveAccount,
} from "../../database/sync/syncProgressRepository";
import { SyncStoreError } from "../../domain/sync/SyncStoreError";

/** The signed-in `account` is not the one that the database syncs with. */
export class AccountChangedError extends SyncStoreError {
  constructor(account) {
    super("accountChanged");
    this.account = account;
  }
}

async function registerAccount({ database, store }) {
  const newId = await database.write((transaction) => transaction.createId());
  return store.registerAccount(newId);
}

/**
 * Whether the store has more than half of the known files, which identifies the account
 * of a database without an `accountId`. One shared file would not, because importing a
 * backup gives another iCloud account the same file names.
 */
async function hasMostKnownFiles({ database, store }) {
  const knownIds = await readKnownFileIds(database);
  if (knownIds.size === 0) return true;
  const { files } = await store.listFiles(null);
  const sharedIds = new Set(
    files.map((file) => file.fileId).filter((fileId) => knownIds.has(fileId)),
  );
  return sharedIds.size > knownIds.size / 2;
}

/**
 * Rejects with `AccountChangedError` unless the signed-in account is the one that
 * the database syncs with. The first sync stores that account.
 */
export async function verifyAccount(context) {
  const { database, store } = context;
  const { accountId, accountName } = await database.read(getSyncProgress);
  let account = await store.getAccount(accountId);
  if (accountId === null) {
    if (!(await hasMostKnownFiles(context)))
      throw new AccountChangedError(account);
    account = await registerAccount(context);
  } else if (account.id !== accountId) {
    throw new AccountChangedError(account);
  }
  if (account.id !== accountId || account.displayName !== accountName)
    await database.write((transaction) => saveAccount(transaction, account));
}

/**
 * Makes `account`, from an `AccountChangedError`, the one that the database syncs
 * with. Does nothing if yet another account has signed in since that error.
 */
export async function acceptAccount(database, store, account) {
  const { id } = await store.getAccount(account.id);
  if (id !== account.id) return;
  const registeredAccount = await registerAccount({ database, store });
  await database.write((transaction) =>
    saveAccount(transaction, registeredAccount),
  );
}
