const PREPOSITION =
  /(?:^|\s)(?:(?:starting )?(?:on|from)|(?<!\b(?:stop|come|drop|pop|swing|pass) )by|at|for|before|until|till|starting|no later than)(?: the)?\s*$/i;
// A phrase that takes no preposition: "on" stays in "put the heating on at 5".
const COMPLETE_PHRASE = /^(?:at|in|on|every|each|daily|weekly|monthly)\b/i;
const RELATIVE_DAY = /^(?:today|tonight|tomorrow|this|next)\b/i;
// "moved from 2pm to", "moved to"
const CHANGE =
  /\b((?:mov|reschedul|chang|postpon|switch|push|bump)ed)(?: from .+)? to\s*$/i;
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

/** Joins with one space, or with none before punctuation. */
function joinParts(left, right) {
  const separator = /^\s*[,.!?)]/.test(right) ? "" : " ";
  return trimSeparators(left) + separator + right.trimStart();
}

function removePreposition(textBefore, span) {
  const isOnParticle =
    RELATIVE_DAY.test(span.text) && /\bon\s*$/i.test(textBefore);
  if (isOnParticle || COMPLETE_PHRASE.test(span.text)) return textBefore;
  return textBefore.replace(CHANGE, "$1").replace(PREPOSITION, "");
}

/**
 * Returns `text` without `spans` and their prepositions. A span is
 * `{ text, startIndex, endIndex }`, and can overlap another.
 */
export function removeSpans(text, spans) {
  const parts = [];
  let index = 0;
  for (const span of [...spans].sort((a, b) => a.startIndex - b.startIndex)) {
    parts.push(removePreposition(text.slice(index, span.startIndex), span));
    index = Math.max(index, span.endIndex);
    index += TRAILING_WORDS.exec(text.slice(index))?.[0].length ?? 0;
  }
  parts.push(text.slice(index));
  const remainder = parts.reduce(joinParts);
  return trimSeparators(remainder.replace(/ ?\(\)/g, ""));
}
