import { isSoftDeleted } from "../sync/mergeRecords";
import { WRITING_ACTIONS } from "./importAction";

// A summary maps each action that occurs to its counts by category, such as
// `{ add: { note: 2, task: 1 }, corrupt: { record: 1 } }`.

const DELETED_CATEGORIES = { note: "deletedNote", canvas: "deletedCanvas" };

function getCategory(action, record) {
  if (!record) return "record";
  if (record.type === "item") return record.data.kind;
  const isAlreadyDeleted = isSoftDeleted(record) && action !== "softDelete";
  return isAlreadyDeleted ? DELETED_CATEGORIES[record.type] : record.type;
}

function addCount(summary, action, category, count) {
  summary[action] ??= {};
  summary[action][category] = (summary[action][category] ?? 0) + count;
}

/** Counts the plan for one entry in `summary`. An invalid entry has no `record`. */
export function countPlan(summary, { action, record, removedParts }) {
  if (removedParts) {
    addCount(summary, "restore", removedParts.category, removedParts.count);
    if (action === "unchanged") return;
  }
  addCount(summary, action, getCategory(action, record), 1);
}

export function hasChanges(summary) {
  return WRITING_ACTIONS.some((action) => action in summary);
}

export function hasSkippedRecords(summary) {
  return "corrupt" in summary || "newerFormat" in summary;
}
