import measureEditDistance from "damerau-levenshtein";

const MIN_WORD_LENGTH = 4;
const MAX_WORD_LENGTH = 30;
const TWO_EDIT_WORD_LENGTH = 6;

/** The edits to tolerate in `term`. Numbers and short words are never corrected. */
export function getMaxEditCount(term) {
  const isCorrectable =
    term.length >= MIN_WORD_LENGTH &&
    term.length <= MAX_WORD_LENGTH &&
    /^\p{L}+$/u.test(term);
  if (!isCorrectable) return 0;
  return term.length >= TWO_EDIT_WORD_LENGTH ? 2 : 1;
}

/** The words that differ from `term` by one edit of its first letter. */
export function listFirstLetterVariants(term) {
  const rest = term.slice(1);
  const replacements = [..."abcdefghijklmnopqrstuvwxyz"].flatMap((letter) => [
    letter + rest,
    letter + term,
  ]);
  return [rest, term[1] + term[0] + term.slice(2), ...replacements];
}

/**
 * The nearest of `words`, each `{ term, useCount }`, or null. A
 * transposition is one edit, and the more used word wins a tie.
 */
export function findClosestWord(term, words) {
  const maxEditCount = getMaxEditCount(term);
  const [closest] = words
    .map((word) => ({
      ...word,
      editCount: measureEditDistance(term, word.term).steps,
    }))
    .filter(({ editCount }) => editCount <= maxEditCount)
    .sort(
      (left, right) =>
        left.editCount - right.editCount || right.useCount - left.useCount,
    );
  return closest?.term ?? null;
}
