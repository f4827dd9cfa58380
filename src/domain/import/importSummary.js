import { isSoftDeleted } from "../sync/mergeRecords";
import { WRITING_ACTIONS } from "./importAction";

// A summary maps each action that occurs to its counts by category, such as
// `{ add: { note: 2, task: 1 }, corrupt: { record: 1 } }`.

function getCategory(action, record) {
  if (!record) return "record";
  if (record.type === "item") return record.data.kind;
  const isAlreadyDeleted = isSoftDeleted(record) && action !== "softDelete";
  return isAlreadyDeleted ? "deletedNote" : record.type;
}

/** Counts `record`, which is undefined when it failed validation, in `summary`. */
export function countAction(summary, { action, record }) {
  const category = getCategory(action, record);
  summary[action] ??= {};
  summary[action][category] = (summary[action][category] ?? 0) + 1;
}

export function hasChanges(summary) {
  return WRITING_ACTIONS.some((action) => action in summary);
}

export function hasSkippedRecords(summary) {
  return "corrupt" in summary || "newerFormat" in summary;
}
