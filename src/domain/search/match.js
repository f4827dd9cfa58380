import { createIndexText, createTokenSequence, joinTerms } from "./document";
import { isNumberPhrase } from "./numbers";
import { findSelectedWordStart } from "./prefilter";

// With a space around every term, a phrase match is a substring match.
function toSubstring({ terms, isPrefix }) {
  return ` ${terms.join(" ")}${isPrefix ? "" : " "}`;
}

/** Whether the index would match a record of `texts` for all of `clauses`. */
export function matchesClauses(texts, clauses) {
  const termText = ` ${createIndexText(texts)} `;
  return clauses.every((clause) =>
    clause.some((phrase) => termText.includes(toSubstring(phrase))),
  );
}

/** Returns the sorted, disjoint `{ start, end }` that match any one phrase. */
export function findMatchRanges(text, parsedQuery) {
  const { phrases, prefilterPattern } = parsedQuery;
  if (phrases.length === 0) return [];
  // A phrase of several terms, or a number, can continue beyond its first word.
  const isWordwise = phrases.every(
    (phrase) => phrase.terms.length === 1 && !isNumberPhrase(phrase),
  );
  const ranges = [];
  let start = findSelectedWordStart(text, prefilterPattern, 0);
  while (start !== -1) {
    const spaceIndex = isWordwise ? text.indexOf(" ", start) : -1;
    const end = spaceIndex === -1 ? text.length : spaceIndex + 1;
    for (const range of matchTokens(text.slice(start, end), parsedQuery)) {
      ranges.push({ start: start + range.start, end: start + range.end });
    }
    start = findSelectedWordStart(text, prefilterPattern, end);
  }
  return mergeRanges(ranges);
}

function matchTokens(text, { phrases, isPunctuation }) {
  const tokens = createTokenSequence(text, {
    includePunctuation: isPunctuation,
  });
  const termText = ` ${joinTerms(tokens)} `;
  const ranges = [];
  for (const phrase of phrases) {
    const substring = toSubstring(phrase);
    let tokenIndex = 0;
    let tokenOffset = 0;
    let offset = termText.indexOf(substring);
    while (offset !== -1) {
      while (tokenOffset < offset) {
        tokenOffset += tokens[tokenIndex].term.length + 1;
        tokenIndex += 1;
      }
      ranges.push({
        start: tokens[tokenIndex].start,
        end: tokens[tokenIndex + phrase.terms.length - 1].end,
      });
      offset = termText.indexOf(substring, offset + 1);
    }
  }
  return ranges;
}

function mergeRanges(ranges) {
  const merged = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const last = merged[merged.length - 1];
    if (last && range.start <= last.end) {
      last.end = Math.max(last.end, range.end);
    } else {
      merged.push(range);
    }
  }
  return merged;
}
