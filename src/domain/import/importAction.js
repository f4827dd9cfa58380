import { isLive } from "../sync/mergeRecords";

// Every other action ("unchanged", "corrupt", "newerFormat") writes nothing.
export const WRITING_ACTIONS = [
  "add",
  "restore",
  "update",
  "keepBoth",
  "softDelete",
];

/**
 * Names what importing `incoming` does to `local`, which may be null or a
 * tombstone. `merged` is the record that sync's merge makes of the two, and
 * `hasNewCopy` is whether it also makes a conflict copy that is not yet stored.
 */
export function getImportAction({ local, incoming, merged, hasNewCopy }) {
  if (local === null) return "add";
  if (isLive(incoming) && !isLive(local)) return "restore";
  if (hasNewCopy) return "keepBoth";
  if (merged === local || merged.deleted) return "unchanged";
  if (local.deleted) return "add";
  return isLive(local) && !isLive(merged) ? "softDelete" : "update";
}

/** Whether `merged` reopens the completed recurring task `local`, which may be null. */
export function isReopenedRepeat(local, merged) {
  return (
    local?.data?.status === "done" &&
    merged.data.status !== "done" &&
    merged.data.recurrence !== null
  );
}
