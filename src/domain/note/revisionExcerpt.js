import { createSegments, findBoundary } from "../search/highlight";
import { findRemovedRanges } from "./revisionDiff";

const CONTEXT_LENGTH = 16;
const EXCERPT_LENGTH = 100;
const MAX_UNCUT_LENGTH = 130;
const ELLIPSIS = { text: "…", isMatch: false };

/**
 * Returns `{ whole, excerpt }`, both segments of `body` with `isMatch` on the words
 * that `currentBody` lacks. `excerpt` is one paragraph around the first such word, or
 * null if `body` is short.
 */
export function highlightRevision(body, currentBody) {
  const ranges = findRemovedRanges(body, currentBody);
  const whole = createSegments(body, ranges);
  if (body.length <= MAX_UNCUT_LENGTH) return { whole, excerpt: null };

  const contextStart = (ranges[0]?.start ?? 0) - CONTEXT_LENGTH;
  const start = contextStart > 0 ? findBoundary(body, contextStart) : 0;
  const maxEnd = start + EXCERPT_LENGTH;
  const end = maxEnd < body.length ? findBoundary(body, maxEnd) : body.length;
  const text = body.slice(start, end).trimEnd();
  const segments = createSegments(
    text,
    ranges.map((range) => ({
      start: range.start - start,
      end: range.end - start,
    })),
  ).map((segment) => ({ ...segment, text: segment.text.replace(/\s+/g, " ") }));
  return {
    whole,
    excerpt: [
      ...(start > 0 ? [ELLIPSIS] : []),
      ...segments,
      ...(end < body.length ? [ELLIPSIS] : []),
    ],
  };
}
