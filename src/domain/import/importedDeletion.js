import { isSoftDeleted } from "../sync/mergeRecords";

/**
 * Dates the deletion in `record` at `now`, unless `local` is already soft-deleted.
 * The versions stay, so a later restore or purge on another device still wins.
 */
export function redateDeletion(record, local, now) {
  if (!isSoftDeleted(record)) return record;
  const deletedAt = local && isSoftDeleted(local) ? local.data.deletedAt : now;
  return { ...record, data: { ...record.data, deletedAt } };
}
