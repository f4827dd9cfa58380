import { findMatchRanges } from "./match";
import { foldText } from "./normalize";
import { findSelectedWordStart } from "./prefilter";
import { JOINERS } from "./tokenize";

const CHUNK_LENGTH = 160;
const CHUNK_DELIMITER = /[ 。]/g;
const JOINER = new RegExp(`[${JOINERS}]`, "g");
const LEADING_LETTERS = /^[\p{L}\p{N}]*/u;

/**
 * Returns the first match range of `text` and those in at least the next
 * `CHUNK_LENGTH` characters, without tokenizing the rest.
 */
export function findFirstMatchRanges(text, parsedQuery) {
  const { phrases, prefilterPattern } = parsedQuery;
  if (phrases.length === 0) return [];
  if (text.length <= 2 * CHUNK_LENGTH)
    return findMatchRanges(text, parsedQuery);

  let start = findSelectedWordStart(text, prefilterPattern, 0);
  while (start !== -1) {
    const end = findChunkEnd(text, start);
    const ranges = canContainMatch(text.slice(start, end), phrases)
      ? matchChunkPair(text, start, end, parsedQuery)
      : [];
    if (ranges.length > 0 && ranges[0].start < end) return ranges;
    start = findSelectedWordStart(text, prefilterPattern, end);
  }
  return [];
}

// The prefilter selects every non-ASCII word, so such text needs this second filter.
function canContainMatch(chunk, phrases) {
  const foldedChunk = foldText(chunk.replace(JOINER, ""));
  return phrases.some(({ terms }) =>
    foldedChunk.includes(terms[0].match(LEADING_LETTERS)[0]),
  );
}

// A phrase or a snippet that starts in one chunk can end in the next.
function matchChunkPair(text, start, end, parsedQuery) {
  const chunkPair = text.slice(start, findChunkEnd(text, end));
  return findMatchRanges(chunkPair, parsedQuery).map((range) => ({
    start: start + range.start,
    end: start + range.end,
  }));
}

function findChunkEnd(text, start) {
  CHUNK_DELIMITER.lastIndex = start + CHUNK_LENGTH;
  return CHUNK_DELIMITER.test(text) ? CHUNK_DELIMITER.lastIndex : text.length;
}
