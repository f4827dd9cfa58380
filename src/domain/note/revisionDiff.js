import { tokenizeText } from "../search/tokenize";

const MAX_MINOR_WORD_COUNT = 2;
// Comparing sentences in pairs is quadratic. Above this count, the added sentences are
// compared as one.
const MAX_COMPARED_SENTENCE_COUNT = 30;
// A line, or the part of one up to a sentence terminator.
const SENTENCE = /\S.*?(?:[.!?](?=\s)|[。！？]|$)/gm;
const SEPARATOR = /^[\p{P} ]*$/u;

/** The range of `before` that is outside its common prefix and suffix with `after`. */
function findChangedRange(before, after) {
  let start = 0;
  while (start < before.length && before[start] === after[start]) start += 1;
  const lengthChange = after.length - before.length;
  let end = before.length;
  while (
    Math.min(end, end + lengthChange) > start &&
    before[end - 1] === after[end - 1 + lengthChange]
  )
    end -= 1;
  return { start, end };
}

/** Whether `after` is `before` with at most one run of characters inserted. */
export function isInsertion(before, after) {
  const { start, end } = findChangedRange(before, after);
  return start === end;
}

/** The part of `before` that `after` replaces, from the start of its first word. */
export function getReplacedText(before, after) {
  const { start, end } = findChangedRange(before, after);
  let wordStart = start;
  while (wordStart > 0 && /\S/.test(before[wordStart - 1])) wordStart -= 1;
  return before.slice(wordStart, end);
}

/** The multiset difference of two lists of `{ term }`. */
function subtractTerms(entries, otherEntries) {
  const counts = new Map();
  for (const { term } of otherEntries)
    counts.set(term, (counts.get(term) ?? 0) + 1);
  return entries.filter(({ term }) => {
    const count = counts.get(term) ?? 0;
    counts.set(term, count - 1);
    return count <= 0;
  });
}

function splitSentences(text) {
  return [...text.matchAll(SENTENCE)].map((match) => ({
    term: match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** A sentence without words, such as ":-)", is its own token. */
function tokenizeSentence(sentence) {
  const tokens = tokenizeText(sentence.term).map(({ term, start, end }) => ({
    term,
    start: sentence.start + start,
    end: sentence.start + end,
  }));
  return tokens.length > 0 ? tokens : [sentence];
}

/** The token lists of the sentences that only `before` has, and that only `after` has. */
function diffSentences(before, after) {
  const [beforeSentences, afterSentences] = [before, after].map(splitSentences);
  return {
    removed: subtractTerms(beforeSentences, afterSentences).map(
      tokenizeSentence,
    ),
    added: subtractTerms(afterSentences, beforeSentences).map(tokenizeSentence),
  };
}

/**
 * The `removed` sentences that were not merely reworded: no `added` sentence has more
 * than half of their words.
 */
function listLostSentences({ removed, added }) {
  const comparedSentences =
    added.length > MAX_COMPARED_SENTENCE_COUNT ? [added.flat()] : added;
  const termSets = comparedSentences.map(
    (tokens) => new Set(tokens.map(({ term }) => term)),
  );
  const isRetainedIn = (tokens, terms) =>
    tokens.filter(({ term }) => terms.has(term)).length > tokens.length / 2;
  return removed.filter(
    (tokens) => !termSets.some((terms) => isRetainedIn(tokens, terms)),
  );
}

function listLostWords({ removed, added }) {
  return subtractTerms(removed.flat(), added.flat());
}

/** Whether `after` lacks more than two words of `before`, or a whole sentence or line. */
export function isMajorRemoval(before, after) {
  if (isInsertion(before, after)) return false;
  const diff = diffSentences(before, after);
  return (
    listLostWords(diff).length > MAX_MINOR_WORD_COUNT ||
    listLostSentences(diff).length > 0
  );
}

/** The ordered `{ start, end }` ranges of `before` whose words `after` lacks. */
export function findRemovedRanges(before, after) {
  const diff = diffSentences(before, after);
  const lostTokens = new Set([
    ...listLostWords(diff),
    ...listLostSentences(diff).flat(),
  ]);
  const ranges = [];
  for (const token of diff.removed.flat()) {
    if (!lostTokens.has(token)) continue;
    const lastRange = ranges.at(-1);
    if (lastRange && SEPARATOR.test(before.slice(lastRange.end, token.start)))
      lastRange.end = token.end;
    else ranges.push({ start: token.start, end: token.end });
  }
  return ranges;
}
