import { listChecklistLines, replaceMarks } from "./checklistLines";
import { getBodyError } from "./noteRules";

// A mark is what stands between a checklist line's brackets. It merges apart from the text.

const NO_MARK = " ";

/** `body` as it is compared with another: equal for two bodies that differ only in ticks. */
export function clearMarks(body) {
  return replaceMarks(body, () => NO_MARK);
}

/** `[key, mark]` for each line whose mark `clearMarks` changes. */
export function listMarks(body) {
  return listChecklistLines(body)
    .filter(({ mark }) => mark !== NO_MARK)
    .map(({ key, mark }) => [key, mark]);
}

/** `body` with the `listMarks` entries `marks`, and no others. */
export function applyMarks(body, marks) {
  const marksByKey = new Map(marks);
  const markedBody = replaceMarks(
    body,
    ({ key }) => marksByKey.get(key) ?? NO_MARK,
  );
  // A mark in "[]" adds a character, for which a note at its limit has no room.
  return getBodyError(markedBody) ? replaceMarks(body, () => "") : markedBody;
}

/** `editedBody`, with the marks that changed between `baseBody` and `storedBody`. */
export function mergeStoredMarks(editedBody, baseBody, storedBody) {
  const [baseMarks, storedMarks] = [baseBody, storedBody].map(
    (body) => new Map(listMarks(body)),
  );
  return replaceMarks(editedBody, ({ key, mark }) =>
    baseMarks.get(key) === storedMarks.get(key)
      ? mark
      : (storedMarks.get(key) ?? NO_MARK),
  );
}
