import { CHANGE_VERB } from "./patterns";

const PREPOSITION =
  /(?:^|\s)(?:(?:starting )?(?:on|from)|(?<!\b(?:stop|come|drop|pop|swing|pass) )by|at|for|before|until|till|starting|no later than)(?: the)?\s*$/i;
// A phrase that has its own preposition or takes none: "on" stays in "put the heating on at 5".
const COMPLETE_PHRASE =
  /^(?:@|(?:at|around|in|on|every|each|daily|weekly|monthly)\b)/i;
const RELATIVE_DAY = /^(?:today|tonight|tomorrow|this|next)\b/i;
// "moved from 2pm to", "moved to"
const CHANGE = new RegExp(
  `(${CHANGE_VERB}(?: back)?)(?: from .+)? to\\s*$`,
  "i",
);
const POSSESSIVE = /^['’]s\b/;
// The full stop of "p.m.", a possessive, and words that only qualify a time.
const TRAILING_WORDS =
  /^(?:['’]s\b|\.(?=\s+[a-z])|\s+(?:sharp|at the latest)\b)/;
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

function removePreposition(textBefore, span, text) {
  const isOnParticle =
    RELATIVE_DAY.test(span.text) && /\bon\s*$/i.test(textBefore);
  const isPrepositionKept =
    isOnParticle ||
    COMPLETE_PHRASE.test(text.slice(span.startIndex, span.endIndex)) ||
    POSSESSIVE.test(text.slice(span.endIndex));
  return isPrepositionKept
    ? textBefore
    : textBefore.replace(CHANGE, "$1").replace(PREPOSITION, "");
}

/**
 * Returns `text` without `spans` and their prepositions. A span is
 * `{ text, startIndex, endIndex }`, and can overlap another.
 */
export function removeSpans(text, spans) {
  const parts = [];
  let index = 0;
  for (const span of [...spans].sort((a, b) => a.startIndex - b.startIndex)) {
    parts.push(
      removePreposition(text.slice(index, span.startIndex), span, text),
    );
    index = Math.max(index, span.endIndex);
    index += TRAILING_WORDS.exec(text.slice(index))?.[0].length ?? 0;
  }
  parts.push(text.slice(index));
  const remainder = parts.reduce(joinParts);
  return trimSeparators(remainder.replace(/ ?\(\)/g, ""));
}
