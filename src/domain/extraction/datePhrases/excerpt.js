const SECTION_LENGTH = 180;

function listSections(text) {
  if (text.length <= 2 * SECTION_LENGTH) return [text];
  // Each slice has one extra character, which shows whether it splits a word.
  const headWords = text.slice(0, SECTION_LENGTH + 1).split(/(\s)/);
  const tailWords = text.slice(-SECTION_LENGTH - 1).split(/(\s)/);
  return [headWords.slice(0, -1).join(""), tailWords.slice(1).join("")];
}

/**
 * Returns `text`, or only its first and last SECTION_LENGTH characters without
 * partial words, so that the cost of detection is independent of its length.
 */
export function extractExcerpt(text) {
  return listSections(text).join("\n");
}

/** Returns the whole line of `text` that is at `lineIndex` in its excerpt. */
export function getSourceLine(text, lineIndex) {
  const lines = text.split("\n");
  const [headLineCount, tailLineCount] = listSections(text).map(
    (section) => section.split("\n").length,
  );
  return lineIndex < headLineCount
    ? lines[lineIndex]
    : lines[lines.length - tailLineCount + (lineIndex - headLineCount)];
}
