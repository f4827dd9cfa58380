import { isBlank } from "../text";
import { listChecklistLines } from "./checklistLines";

export const UNCHECKED_PREFIX = "- [ ] ";
export const BULLET = /^\s*(?:[-*+•]|\d{1,3}[.)]) +/;

// Bounds the work of `isPlainList`, which runs on each keystroke. A list of this length
// also stays within a note's limit once its prefixes are added.
const MAX_PLAIN_LIST_LENGTH = 3000;
const MIN_LIST_LENGTH = 3;
const MAX_MEAN_WORD_COUNT = 3;
const MAX_LINE_COUNT_AROUND_COMMA_LIST = 3;
// Not the comma in "1,200".
const ITEM_SEPARATOR = /,(?!\d)|, |[，、]/;
const INLINE_HEADING = /^[^,:]+: /;
const HEADING = /:$|^(?:shopping|groceries|packing|to[ -]?do)$|\blist$/i;
const HASHTAG_LINE = /^#\S+(?:\s+#\S+)*$/;
const SENTENCE = /[.!?](?: |$)|\b(?:I|we|he|she|they|you|it|but|is|was)\b/i;

const toChecklistLine = (text) =>
  UNCHECKED_PREFIX + text.replace(BULLET, "").trim();

// A single bullet among plain lines is a slip, and does not mark the only item.
const hasBulletedList = (lines) =>
  lines.filter((line) => BULLET.test(line)).length > 1;

/** The lines that replace `line`, or null if it has fewer than `minItemCount` items. */
function expandCommaList(line, minItemCount) {
  const heading = line.match(INLINE_HEADING)?.[0] ?? "";
  const items = line
    .slice(heading.length)
    .trim()
    .replace(/\.$/, "")
    .split(ITEM_SEPARATOR)
    .filter((item) => !isBlank(item));
  if (items.length < minItemCount) return null;
  const lines = items.map((item) =>
    toChecklistLine(item.replace(/^ and /, "")),
  );
  return heading ? [heading.trim(), ...lines] : lines;
}

function convertLines(lines) {
  if (hasBulletedList(lines))
    return lines.map((line) =>
      BULLET.test(line) ? toChecklistLine(line) : line,
    );

  const lineCount = lines.filter((line) => !isBlank(line)).length;
  const minItemCount = lineCount === 1 ? 2 : MIN_LIST_LENGTH;
  if (
    lineCount <= MAX_LINE_COUNT_AROUND_COMMA_LIST &&
    lines.some((line) => expandCommaList(line, minItemCount))
  )
    return lines.flatMap((line) => expandCommaList(line, minItemCount) ?? line);

  return lines.map((line, index) => {
    const text = line.trim();
    const isHeading =
      index === 0 ? lineCount > 1 && HEADING.test(text) : text.endsWith(":");
    return text === "" || isHeading || HASHTAG_LINE.test(text)
      ? line
      : toChecklistLine(line);
  });
}

/**
 * Converts `body` to a checklist: its bulleted lines if it has several, else its
 * comma-separated list, else every line. Headings stay as they are, as does a `body`
 * that already has a checklist line.
 */
export function makeChecklist(body) {
  if (listChecklistLines(body).length > 0) return body;
  return convertLines(body.trim().split(/\r?\n/)).join("\n");
}

/** Whether `body` is a list of short items that is not a checklist yet. */
export function isPlainList(body) {
  if (
    body.length > MAX_PLAIN_LIST_LENGTH ||
    listChecklistLines(body).length > 0
  )
    return false;
  const checklist = makeChecklist(body);
  const titles = listChecklistLines(checklist).map(({ title }) => title);
  if (titles.length < MIN_LIST_LENGTH) return false;
  if (hasBulletedList(body.split("\n"))) return true;
  const wordCount = titles.join(" ").split(/\s+/).length;
  return (
    wordCount / titles.length <= MAX_MEAN_WORD_COUNT &&
    !titles.some((title) => SENTENCE.test(title))
  );
}
