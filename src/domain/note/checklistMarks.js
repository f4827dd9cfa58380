import { listChecklistLines, replaceMarks } from "./checklistLines";
import { getBodyError } from "./noteRules";

// A mark is the character between a checklist line's brackets. Marks merge separately
// from the text, so a tick on one device does not conflict with an edit on another.

const NO_MARK = " ";

/**
 * `body` with every line unticked, so that bodies that differ only in ticks compare as
 * equal.
 */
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
  // Writing a mark into "[]" adds a character. If the body would then exceed its limit,
  // every line gets "[]" instead.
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
