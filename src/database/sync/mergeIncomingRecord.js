import { mergeRecords } from "../../domain/sync/mergeRecords";
import { isEqualData } from "../../utils/isEqualData";
import { getEntity } from "../entities";
import {
  removeTombstone,
  requestUpload,
  storeRecord,
  storeTombstone,
} from "../recordStorage";
import { deleteRedundantCopies } from "./redundantCopies";
import { getLocalVersion, setSyncState } from "./syncRecords";

async function storeSyncRecord(
  transaction,
  local,
  { type, id, updatedAt, deleted, data },
  syncState,
) {
  const entity = getEntity(type);
  if (deleted)
    return storeTombstone(transaction, entity, local.row, {
      id,
      updatedAt,
      syncState,
      data,
    });
  if (local.record?.deleted) await removeTombstone(transaction, entity, id);
  return storeRecord(transaction, entity, local.row, {
    ...data,
    id,
    updatedAt,
    syncState,
  });
}

/**
 * Merges a validated record from another device or a backup, keeping its
 * `updatedAt`. The result waits for upload, unless it is the version that came
 * `isFromCloud`. `isCurrent` says whether `incoming` is now the local version,
 * and `wasSynced` whether that version was already known to be in the cloud.
 */
export async function mergeIncomingRecord(
  transaction,
  incoming,
  { isFromCloud = false } = {},
) {
  const local = await getLocalVersion(transaction, incoming.type, incoming.id);
  const { record, conflictCopies } = mergeRecords(local.record, incoming);
  const isCurrent = record === incoming || isEqualData(record, incoming);
  const isInCloud = isFromCloud && isCurrent;

  if (record !== local.record) {
    await storeSyncRecord(
      transaction,
      local,
      record,
      isInCloud ? "synced" : await requestUpload(transaction),
    );
  } else if (isInCloud) {
    await setSyncState(transaction, record, "synced");
  }
  for (const conflictCopy of conflictCopies)
    await mergeIncomingRecord(transaction, conflictCopy);
  if (record.data.conflictOfId)
    await deleteRedundantCopies(transaction, record.data.conflictOfId);

  return {
    isCurrent,
    wasSynced: record === local.record && local.syncState === "synced",
  };
}
