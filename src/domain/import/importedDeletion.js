import { isLive, isSoftDeleted } from "../sync/mergeRecords";

/**
 * Returns a soft-deleted `record` with the `deletedAt` of `local`, or else `now`. Its
 * versions are unchanged, so a later restore on another device still wins. If `local`
 * is live, `record` is returned as it is, because the import then deletes `local` in a
 * local write with its own date and version.
 */
export function redateDeletion(record, local, now) {
  if (!isSoftDeleted(record) || (local && isLive(local))) return record;
  const deletedAt = local?.data.deletedAt ?? now;
  return { ...record, data: { ...record.data, deletedAt } };
}
