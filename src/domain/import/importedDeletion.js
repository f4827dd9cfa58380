import { isLive, isSoftDeleted } from "../sync/mergeRecords";

/**
 * Dates the deletion in `record` at `now`, or as in `local` if that has one. The
 * versions stay, so a later restore on another device still wins. Deleting a live
 * `local` is a local write instead, which has its own date and version.
 */
export function redateDeletion(record, local, now) {
  if (!isSoftDeleted(record) || (local && isLive(local))) return record;
  const deletedAt = local?.data.deletedAt ?? now;
  return { ...record, data: { ...record.data, deletedAt } };
}
