import { mergeRecords } from "../../domain/sync/mergeRecords";
import { isEqualData } from "../../utils/isEqualData";
import { ENTITIES } from "../entities";
import {
  removeTombstone,
  requestUpload,
  storeRecords,
  storeTombstones,
} from "../recordStorage";
import { deleteRedundantCopies } from "./redundantCopies";
import { getLocalVersions, getRecordKey, setSyncState } from "./syncRecords";

/** Writes the `record` of each of `merges` over its `local` version. */
async function storeMerges(transaction, merges) {
  const needsUpload = merges.some(({ isInCloud }) => !isInCloud);
  const unsyncedState = needsUpload ? await requestUpload(transaction) : null;
  for (const entity of ENTITIES) {
    const tombstoneWrites = [];
    const recordWrites = [];
    for (const { local, record, isInCloud } of merges) {
      const { type, id, updatedAt, deleted, data } = record;
      if (type !== entity.type) continue;
      const syncState = isInCloud ? "synced" : unsyncedState;
      const previous = local.row;
      if (deleted) {
        const tombstone = { id, updatedAt, syncState, data };
        tombstoneWrites.push({ previous, tombstone });
        continue;
      }
      if (local.record?.deleted) await removeTombstone(transaction, entity, id);
      recordWrites.push({
        previous,
        record: { ...data, id, updatedAt, syncState },
      });
    }
    await storeTombstones(transaction, entity, tombstoneWrites);
    await storeRecords(transaction, entity, recordWrites);
  }
}

/**
 * Merges validated records from another device or a backup, keeping their `updatedAt`.
 * No two of `incomingRecords` may have the same type and id. A changed record is queued
 * for upload, unless `isFromCloud` is set and it equals the incoming one.
 *
 * Returns `{ isCurrent, wasSynced }` for each incoming record: whether it is now the
 * local version, and whether that version was already known to be in the cloud.
 */
export async function mergeIncomingRecords(
  transaction,
  incomingRecords,
  { isFromCloud = false } = {},
) {
  const localVersions = await getLocalVersions(transaction, incomingRecords);
  const merges = incomingRecords.map((incoming) => {
    const local = localVersions.get(getRecordKey(incoming));
    const { record, conflictCopies } = mergeRecords(local.record, incoming);
    const isCurrent = record === incoming || isEqualData(record, incoming);
    return {
      local,
      record,
      conflictCopies,
      isCurrent,
      isChanged: record !== local.record,
      isInCloud: isFromCloud && isCurrent,
    };
  });

  await storeMerges(
    transaction,
    merges.filter(({ isChanged }) => isChanged),
  );
  for (const { record, isChanged, isInCloud } of merges) {
    if (isInCloud && !isChanged)
      await setSyncState(transaction, record, "synced");
  }
  // These steps can change other records of the batch, so they follow its writes.
  for (const { record, conflictCopies } of merges) {
    for (const conflictCopy of conflictCopies)
      await mergeIncomingRecord(transaction, conflictCopy);
    if (record.data.conflictOfId)
      await deleteRedundantCopies(transaction, record.data.conflictOfId);
  }

  return merges.map(({ local, isCurrent, isChanged }) => ({
    isCurrent,
    wasSynced: !isChanged && local.syncState === "synced",
  }));
}

/** `mergeIncomingRecords` for one record that did not come from the cloud. */
export async function mergeIncomingRecord(transaction, incoming) {
  await mergeIncomingRecords(transaction, [incoming]);
}
