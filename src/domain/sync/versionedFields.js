import { MAX_SUBTASK_COUNT } from "../item/itemRules";

// The fields that merge one by one: each record's text, and each subtask's title
// and `isDone`. All other fields come from the later record.

/** The field that holds a record's text. A link has none, and no `fieldVersions`. */
export const TEXT_FIELDS = {
  note: "body",
  item: "title",
  canvas: "title",
  canvasNode: "text",
};

export function hasFieldVersions(type) {
  return type in TEXT_FIELDS;
}

export function getSubtaskField(subtaskId, property) {
  return `subtasks/${subtaskId}/${property}`;
}

/** The value of each versioned field, by name. `data` is null for a missing record. */
export function getFieldValues(type, data) {
  if (data === null) return {};
  const values = { [TEXT_FIELDS[type]]: data[TEXT_FIELDS[type]] };
  for (const { id, title, isDone } of data.subtasks ?? []) {
    values[getSubtaskField(id, "title")] = title;
    if (isDone) values[getSubtaskField(id, "isDone")] = true;
  }
  return values;
}

function combineSubtasks(subtasks, getSource) {
  const findSubtask = (id, property) =>
    getSource(getSubtaskField(id, property)).subtasks.find(
      (subtask) => subtask.id === id,
    );
  return [...new Set(subtasks.map((subtask) => subtask.id))]
    .map((id) => findSubtask(id, "title"))
    .filter(Boolean)
    .map((subtask) => ({
      ...subtask,
      isDone: findSubtask(subtask.id, "isDone")?.isDone ?? false,
    }))
    .slice(0, MAX_SUBTASK_COUNT);
}

/** `data`, with each versioned field from `getSource(field)`: `data` or `otherData`. */
export function combineFields(type, data, otherData, getSource) {
  const textField = TEXT_FIELDS[type];
  const textSource = getSource(textField);
  const combined = { ...data, [textField]: textSource[textField] };
  // A node shows either its text or a note, so the two fields stay together.
  if (type === "canvasNode") combined.noteId = textSource.noteId;
  if (type === "item")
    combined.subtasks = combineSubtasks(
      [...data.subtasks, ...otherData.subtasks],
      getSource,
    );
  return combined;
}
