const LEADING_WORDS =
  /(?:(?:^|\s+)(?:on|at|(?<!\b(?:stop|come|drop|pop|swing|pass) )by|for|from|before|until|till|around|about|between|starting|the|of|this|no later than|@))+\s*$/i;
// The full stop of "p.m.", and words that only qualify a time.
const TRAILING_WORDS = /^(?:\.(?=\s+[a-z])|\s+(?:sharp|at the latest)\b)/;
const EDGE_CHARACTERS = " \t\n,;:-–—";

function trimSeparators(text) {
  let startIndex = 0;
  let endIndex = text.length;
  while (startIndex < endIndex && EDGE_CHARACTERS.includes(text[startIndex]))
    startIndex += 1;
  while (startIndex < endIndex && EDGE_CHARACTERS.includes(text[endIndex - 1]))
    endIndex -= 1;
  return text.slice(startIndex, endIndex);
}

/** Returns `text` without `spans` (`{ startIndex, endIndex }`, which may overlap) and their prepositions. */
export function removeSpans(text, spans) {
  const parts = [];
  let index = 0;
  for (const span of [...spans].sort((a, b) => a.startIndex - b.startIndex)) {
    parts.push(text.slice(index, span.startIndex).replace(LEADING_WORDS, ""));
    index = Math.max(index, span.endIndex);
    index += TRAILING_WORDS.exec(text.slice(index))?.[0].length ?? 0;
  }
  return [...parts, text.slice(index)]
    .map(trimSeparators)
    .filter(Boolean)
    .join(" ")
    .replace(/ ?\( \)| (?=[.!?)]+(?: |$))/g, "");
}
