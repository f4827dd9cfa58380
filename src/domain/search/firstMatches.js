import { findMatchRanges } from "./match";
import { foldText } from "./normalize";
import { JOINERS } from "./tokenize";

const CHUNK_LENGTH = 200;
const CHUNK_DELIMITER = /[ 。]/g;
const JOINER = new RegExp(`[${JOINERS}]`, "g");
const LEADING_LETTERS = /^[\p{L}\p{N}]*/u;

/**
 * Returns the first match range of `text` and those in at least the next
 * `CHUNK_LENGTH` characters. Tokenizing is slow under an interpreter, so chunks
 * that fail a substring test are skipped.
 */
export function findFirstMatchRanges(text, parsedQuery) {
  if (parsedQuery.clauses.length === 0) return [];
  if (text.length <= CHUNK_LENGTH) return findMatchRanges(text, parsedQuery);
  const prefixes = parsedQuery.clauses
    .flat()
    .map(({ terms }) => terms[0].match(LEADING_LETTERS)[0]);

  for (let start = 0, end; start < text.length; start = end) {
    end = findChunkEnd(text, start);
    const chunk = foldText(text.slice(start, end).replace(JOINER, ""));
    if (!prefixes.some((prefix) => chunk.includes(prefix))) continue;
    // A phrase or a snippet that starts in this chunk can end in the next.
    const chunkPair = text.slice(start, findChunkEnd(text, end));
    const ranges = findMatchRanges(chunkPair, parsedQuery);
    if (ranges.length > 0 && start + ranges[0].start < end) {
      return ranges.map((range) => ({
        start: start + range.start,
        end: start + range.end,
      }));
    }
  }
  return [];
}

function findChunkEnd(text, start) {
  CHUNK_DELIMITER.lastIndex = start + CHUNK_LENGTH;
  return CHUNK_DELIMITER.test(text) ? CHUNK_DELIMITER.lastIndex : text.length;
}
