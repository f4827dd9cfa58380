import { MAX_SUBTASK_COUNT } from "../item/itemRules";
import { MAX_STORED_TAG_COUNT } from "../note/tags";

// The list in each record type whose elements a user can delete one by one.
const PART_LISTS = {
  note: {
    category: "tag",
    field: "tags",
    maxCount: MAX_STORED_TAG_COUNT,
    getKey: (tag) => tag,
  },
  item: {
    category: "subtask",
    field: "subtasks",
    maxCount: MAX_SUBTASK_COUNT,
    getKey: (subtask) => subtask.id,
  },
};

/**
 * Finds the tags or subtasks that `incoming` has and `merged` lacks. Returns null,
 * or `{ category, count, changes }`, where `changes` restores as many as fit.
 */
export function findRemovedParts(incoming, merged) {
  if (!(incoming.type in PART_LISTS)) return null;
  const { category, field, maxCount, getKey } = PART_LISTS[incoming.type];
  const parts = [...merged.data[field]];
  for (const [index, part] of incoming.data[field].entries()) {
    const isPresent = parts.some((other) => getKey(other) === getKey(part));
    if (!isPresent && parts.length < maxCount) parts.splice(index, 0, part);
  }
  const count = parts.length - merged.data[field].length;
  return count > 0 ? { category, count, changes: { [field]: parts } } : null;
}
