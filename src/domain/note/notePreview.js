import { findFirstMatchRanges } from "../search/firstMatches";
import { createSegments, createSnippet } from "../search/highlight";
import { findMatchRanges } from "../search/match";
import { toParsedQuery } from "../search/parseQuery";
import { listChecklistLines } from "./checklistLines";

const MAX_TITLE_LENGTH = 80;
const MAX_LINE_COUNT = 3;
const HEADING_MARK = /^#{1,6} +/;
const URL_LINE = /^https?:\/\/\S+$/i;

function splitLines(text) {
  return text
    .split("\n")
    .map((line) => line.trim())
    .filter((line) => line !== "");
}

/** The index of the line where the first match of `query` starts, or -1. */
function findLineIndex(lines, query) {
  // The space lets `findFirstMatchRanges` divide a list of single words into chunks.
  const text = lines.join(" \n");
  const [range] = findFirstMatchRanges(text, toParsedQuery(query));
  return range ? text.slice(0, range.start).split("\n").length - 1 : -1;
}

/** The first `MAX_LINE_COUNT` of `checklistLines` whose titles match `query`. */
function listMatchingLines(checklistLines, query) {
  const matchingLines = [];
  let remainingLines = checklistLines;
  while (matchingLines.length < MAX_LINE_COUNT) {
    const titles = remainingLines.map((line) => line.title);
    const lineIndex = findLineIndex(titles, query);
    if (lineIndex === -1) break;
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

/**
 * A snippet of up to MAX_LINE_COUNT of `lines`, from the one where `query` first
 * matches.
 */
function createTextSnippet(lines, query) {
  const start = lines.length > 1 ? Math.max(0, findLineIndex(lines, query)) : 0;
  const text = lines.slice(start, start + MAX_LINE_COUNT).join("\n");
  return createSnippet(text, query, { keepsLineBreaks: true });
}

/**
 * The highlighted segments of the first of `lines`. Returns null if that line is not a
 * title, or if a match of `query` continues into the next line.
 */
function createTitle(lines, query) {
  if (lines.length < 2 || lines[0].length > MAX_TITLE_LENGTH) return null;
  if (listChecklistLines(lines[0]).length > 0) return null;
  const title = lines[0].replace(HEADING_MARK, "");
  const followingText = lines.slice(1, MAX_LINE_COUNT).join(" ");
  const ranges = findMatchRanges(
    `${title} ${followingText.slice(0, MAX_TITLE_LENGTH)}`,
    toParsedQuery(query),
  ).filter(({ start }) => start < title.length);
  return ranges.some(({ end }) => end > title.length)
    ? null
    : createSegments(title, ranges);
}

/** Lines that hold only a URL are omitted, unless they are all of `body` or its only match. */
function listVisibleLines(body, query) {
  const lines = splitLines(body);
  const proseLines = lines.filter((line) => !URL_LINE.test(line));
  if (proseLines.length === 0 || proseLines.length === lines.length)
    return lines;
  const matchesOnlyUrl =
    findLineIndex(proseLines, query) === -1 &&
    findLineIndex(lines, query) !== -1;
  return matchesOnlyUrl ? lines : proseLines;
}

/**
 * What a card shows of `body`. `title` and `snippet` are segments that highlight
 * `query`. `title` is the first line if it is short and others follow, or null.
 * `checklist` is `{ checkedCount, lineCount, matchingLines }`, or null.
 */
export function createNotePreview(body, query = "") {
  const lines = listVisibleLines(body, query);
  const title = createTitle(lines, query);
  const textLines = title ? lines.slice(1) : lines;
  const checklistLines = listChecklistLines(body).filter(
    (line) => line.title !== "",
  );
  if (checklistLines.length === 0)
    return {
      title,
      snippet: createTextSnippet(textLines, query),
      checklist: null,
    };
  return {
    title,
    snippet: createChecklistSnippet(textLines.join("\n"), query),
    checklist: {
      checkedCount: checklistLines.filter((line) => line.isChecked).length,
      lineCount: checklistLines.length,
      matchingLines: listMatchingLines(checklistLines, query),
    },
  };
}
