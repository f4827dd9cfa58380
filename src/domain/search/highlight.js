import { countCharacters, isBlank, truncateText } from "../text";
import { findFirstMatchRanges } from "./firstMatches";
import { findMatchRanges } from "./match";
import { toParsedQuery } from "./parseQuery";

const SNIPPET_LENGTH = 160;
// About two lines of a card, in Latin characters.
const VISIBLE_WIDTH = 60;
const CONTEXT_LENGTH = 20;
const MAX_WORD_LENGTH = 15;
const MAX_UNCUT_LENGTH = 1500;
const ELLIPSIS = "…";

const COLLAPSIBLE_WHITESPACE = /\s{2,}|[^\S ]/g;
const COLLAPSIBLE_INLINE_WHITESPACE = /\s{2,}|[^\S \n]/g;
const WIDE_CHARACTER = /[\u2E80-\uD7FF]/g;

/** Splits the whole of `text` into `{ text, isMatch }` segments. */
export function highlightText(text, query) {
  return createSegments(text, findMatchRanges(text, toParsedQuery(query)));
}

/**
 * Returns segments for about `SNIPPET_LENGTH` characters of `body` that show
 * its first match, or its start when there is none. "…" marks omitted text.
 * Each run of whitespace becomes a space, except a lone line break with `keepsLineBreaks`.
 */
export function createSnippet(body, query, { keepsLineBreaks = false } = {}) {
  const parsedQuery = toParsedQuery(query);
  const { passage, hasTextBefore, hasTextAfter } = findPassage(
    body,
    parsedQuery,
  );
  const whitespace = keepsLineBreaks
    ? COLLAPSIBLE_INLINE_WHITESPACE
    : COLLAPSIBLE_WHITESPACE;
  const text = passage.replace(whitespace, " ").trim();
  const ranges = findFirstMatchRanges(text, parsedQuery);
  const start = ranges.length > 0 ? findSnippetStart(text, ranges[0]) : 0;
  const end =
    text.length - start > SNIPPET_LENGTH
      ? findBoundary(text, start + SNIPPET_LENGTH)
      : text.length;

  const prefix = hasTextBefore || start > 0 ? ELLIPSIS : "";
  const excerpt = text.slice(start, end).trimEnd();
  const suffix = hasTextAfter || end < text.length ? ELLIPSIS : "";
  const excerptRanges = ranges
    .filter((range) => range.start - start < excerpt.length)
    .map((range) => ({
      start: prefix.length + range.start - start,
      end: prefix.length + Math.min(range.end - start, excerpt.length),
    }));
  return createSegments(prefix + excerpt + suffix, excerptRanges);
}

// Collapsing the whitespace of a long body would cost more than the search.
function findPassage(body, parsedQuery) {
  if (body.length <= MAX_UNCUT_LENGTH) {
    return { passage: body, hasTextBefore: false, hasTextAfter: false };
  }
  const textStart = body.search(/\S|$/);
  const [range = { start: textStart, end: textStart }] = findFirstMatchRanges(
    body,
    parsedQuery,
  );
  const start = body.lastIndexOf(" ", range.start - SNIPPET_LENGTH) + 1;
  const spaceIndex = body.indexOf(" ", range.end + 2 * SNIPPET_LENGTH);
  const end = spaceIndex === -1 ? body.length : spaceIndex;
  return {
    passage: body.slice(start, end),
    hasTextBefore: !isBlank(body.slice(0, start)),
    hasTextAfter: !isBlank(body.slice(end)),
  };
}

function findSnippetStart(text, range) {
  const isVisible =
    range.end <= VISIBLE_WIDTH &&
    getDisplayWidth(text.slice(0, range.end)) <= VISIBLE_WIDTH;
  if (isVisible || range.start <= CONTEXT_LENGTH) return 0;
  return findBoundary(text, range.start - CONTEXT_LENGTH);
}

function getDisplayWidth(text) {
  return text.length + (text.match(WIDE_CHARACTER)?.length ?? 0);
}

/** Returns the start of the word at `index`, or of its grapheme if it is long. */
export function findBoundary(text, index) {
  const wordStart = text.lastIndexOf(" ", index) + 1;
  if (index - wordStart <= MAX_WORD_LENGTH) return wordStart;
  const scanStart = Math.max(wordStart, text.lastIndexOf("。", index));
  const maxLength = countCharacters(text.slice(scanStart, index));
  return scanStart + truncateText(text.slice(scanStart), maxLength).length;
}

/** Splits `text` into `{ text, isMatch }` segments at the ordered `ranges`. */
export function createSegments(text, ranges) {
  const segments = [];
  let offset = 0;
  for (const { start, end } of ranges) {
    segments.push(
      { text: text.slice(offset, start), isMatch: false },
      { text: text.slice(start, end), isMatch: true },
    );
    offset = end;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== "");
}
