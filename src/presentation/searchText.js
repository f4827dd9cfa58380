const MAX_LISTED_WORD_COUNT = 3;

function formatWords(words) {
  return words
    .slice(0, MAX_LISTED_WORD_COUNT)
    .map((word) => `“${word}”`)
    .join(", ");
}

/** The notice above a `searchLibrary` page, or null if its results have the typed words. */
export function formatSearchNotice({ approximation, substituteWords = [] }) {
  if (approximation === null) {
    return substituteWords.length > 0
      ? `Including matches for ${formatWords(substituteWords)}.`
      : null;
  }
  const words = formatWords(approximation.substituteWords);
  if (!approximation.isPartial)
    return words
      ? `No exact match. Including matches for ${words}.`
      : `No exact match. Showing “${approximation.query}”.`;
  return words
    ? `No exact match. These have some of your words, or similar ones: ${words}.`
    : "No exact match. These have some of your words.";
}
