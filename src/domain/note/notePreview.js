import { findFirstMatchRanges } from "../search/firstMatches";
import { createSnippet, highlightText } from "../search/highlight";
import { toParsedQuery } from "../search/parseQuery";
import { listChecklistLines } from "./checklistLines";

const MAX_TITLE_LENGTH = 80;
const MAX_LINE_COUNT = 3;
const LINE_BREAK = { text: "\n", isMatch: false };
const HEADING_MARK = /^#{1,6} +/;
const URL_LINE = /^https?:\/\/\S+$/i;

function splitLines(text) {
  return text
    .split("\n")
    .map((line) => line.trim())
    .filter((line) => line !== "");
}

/** The index of the first match of `query` in `text`, or -1. */
function findMatchIndex(text, query) {
  return findFirstMatchRanges(text, toParsedQuery(query))[0]?.start ?? -1;
}

/** The first `MAX_LINE_COUNT` of `checklistLines` whose titles match `query`. */
function listMatchingLines(checklistLines, query) {
  const matchingLines = [];
  let remainingLines = checklistLines;
  while (matchingLines.length < MAX_LINE_COUNT) {
    const text = remainingLines.map((line) => line.title).join(" \n");
    const matchIndex = findMatchIndex(text, query);
    if (matchIndex === -1) break;
    const lineIndex = text.slice(0, matchIndex).split("\n").length - 1;
    const { key, title, isChecked } = remainingLines[lineIndex];
    matchingLines.push({
      key,
      title,
      isChecked,
      snippet: createSnippet(title, query),
    });
    remainingLines = remainingLines.slice(lineIndex + 1);
  }
  return matchingLines;
}

/** The lines of `text` in one paragraph, without marks. A blank `query` omits checked lines. */
function createChecklistSnippet(text, query) {
  const checklistLines = listChecklistLines(text);
  const omitsChecked =
    toParsedQuery(query).clauses.length === 0 &&
    checklistLines.some((line) => !line.isChecked);
  let plainText = "";
  let index = 0;
  for (const { start, end, title, isChecked } of checklistLines) {
    plainText += text.slice(index, start);
    if (!(omitsChecked && isChecked)) plainText += title;
    index = end;
  }
  plainText += text.slice(index);
  return createSnippet(splitLines(plainText).join(" · "), query);
}

/** The first lines of `text`, starting at the one that matches `query`. */
function createTextSnippet(text, query) {
  const matchIndex = findMatchIndex(text, query);
  const start = matchIndex === -1 ? 0 : text.lastIndexOf("\n", matchIndex) + 1;
  return splitLines(text.slice(start))
    .slice(0, MAX_LINE_COUNT)
    .flatMap((line) => [LINE_BREAK, ...createSnippet(line, query)])
    .slice(1);
}

/** Lines that hold only a URL are omitted, unless they match `query` or are all of `body`. */
function listVisibleLines(body, query) {
  const lines = splitLines(body);
  const visibleLines = lines.filter(
    (line) => !URL_LINE.test(line) || findMatchIndex(line, query) !== -1,
  );
  return visibleLines.length > 0 ? visibleLines : lines;
}

/**
 * What a card shows of `body`. `title` and `snippet` are segments that highlight
 * `query`. `title` is the first line if it is short and others follow, or null.
 * `checklist` is `{ checkedCount, lineCount, matchingLines }`, or null.
 */
export function createNotePreview(body, query = "") {
  const lines = listVisibleLines(body, query);
  const hasTitle =
    lines.length > 1 &&
    lines[0].length <= MAX_TITLE_LENGTH &&
    listChecklistLines(lines[0]).length === 0;
  const title = hasTitle
    ? highlightText(lines[0].replace(HEADING_MARK, ""), query)
    : null;
  const text = lines.slice(hasTitle ? 1 : 0).join("\n");
  const checklistLines = listChecklistLines(body).filter(
    (line) => line.title !== "",
  );
  if (checklistLines.length === 0)
    return { title, snippet: createTextSnippet(text, query), checklist: null };
  return {
    title,
    snippet: createChecklistSnippet(text, query),
    checklist: {
      checkedCount: checklistLines.filter((line) => line.isChecked).length,
      lineCount: checklistLines.length,
      matchingLines: listMatchingLines(checklistLines, query),
    },
  };
}
