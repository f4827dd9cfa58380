// A checklist line is a Markdown task line, with or without its bullet: "- [x] books".
const CHECKLIST_LINE =
  /^([ \t]*(?:[-*+•] +|\d{1,3}[.)] +)?\[)([ xX]?)\](?: +|$)(.*)$/gm;

/**
 * Each checklist line of `body`, as `{ title, isChecked, key, start, end, markIndex, mark }`.
 * `key` identifies a line by its title, so it survives edits of the other lines.
 */
export function listChecklistLines(body) {
  // Most text has no checklist, and this test is much faster than the pattern.
  if (!body.includes("]")) return [];
  const countsByTitle = new Map();
  return [...body.matchAll(CHECKLIST_LINE)].map((match) => {
    const [line, opening, mark, text] = match;
    const title = text.trim();
    const count = (countsByTitle.get(title) ?? 0) + 1;
    countsByTitle.set(title, count);
    return {
      title,
      isChecked: mark.trim() !== "",
      key: `${hashText(title)}-${count}`,
      start: match.index,
      end: match.index + line.length,
      markIndex: match.index + opening.length,
      mark,
    };
  });
}

/** A short hash, so that a `key` in a synced record does not keep a removed line's words. */
function hashText(text) {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1)
    hash = (Math.imul(hash, 31) + text.charCodeAt(index)) >>> 0;
  return hash.toString(36);
}

/** `body` with `getMark(line)`, such as "x" or " ", between the brackets of each checklist line. */
export function replaceMarks(body, getMark) {
  let result = "";
  let index = 0;
  for (const line of listChecklistLines(body)) {
    result += body.slice(index, line.markIndex) + getMark(line);
    index = line.markIndex + line.mark.length;
  }
  return result + body.slice(index);
}

export function setLineChecked(body, key, isChecked) {
  return replaceMarks(body, (line) =>
    line.key === key ? (isChecked ? "x" : " ") : line.mark,
  );
}

export function uncheckAllLines(body) {
  return replaceMarks(body, (line) => (line.isChecked ? " " : line.mark));
}

/** `body` for display as plain text, with "•" or "✓" in place of each checklist line's prefix. */
export function formatChecklistMarks(body) {
  return body.replace(
    CHECKLIST_LINE,
    (_line, _opening, mark, text) => `${mark.trim() ? "✓" : "•"} ${text}`,
  );
}

export function removeChecklistLines(body) {
  return body.replace(CHECKLIST_LINE, "");
}
