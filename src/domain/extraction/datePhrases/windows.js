import { NUMBER_WORD } from "./numberWords";
import { CHANGE_VERB, MONTH, WEEKDAY } from "./patterns";
import { SPELLINGS } from "./spellings";

// A URL is one token, so that its digits are not read as a date.
const TOKEN = /(?:https?:\/\/|www\.)\S+|[a-z\d]+|@/gi;
const DATE_WORD = new RegExp(
  `^(?:${WEEKDAY}|${MONTH}|${Object.keys(SPELLINGS).join("|")}|today|tonight|tomorrow|yesterday|noon|lunchtime|midday|midnight|morning|afternoon|evening|night|(?:min|minute|hr|hour|day|weekday|weekend|wk|week|fortnight|month|year)s?)$`,
);
const NUMBER = new RegExp(`^(?:\\d|${NUMBER_WORD}$)`);
const LINK_WORDS = new Set(
  `@ a about after ago am an and around at before beginning between by clock
  coming couple early end few for from half in ish last late later m mid middle
  next now o oclock of oh on p past pm quarter start the this through till to
  until upcoming within thing`.split(/\s+/),
);

// A `prefix` of a window is not a date if the text before it matches `context`.
const IGNORED_PREFIXES = [
  {
    // The old value in "moved from 2pm to 4pm".
    prefix: /^from .+? to /i,
    context: new RegExp(`${CHANGE_VERB}(?: \\w+){0,3}? $`, "i"),
  },
  {
    // The birthday in "Ali's 21st at 8".
    prefix: /^\d\d?(?:st|nd|rd|th),? (?=at \d|\d)/i,
    context: /(?:\b(?:my|your|her|our|their)|s['’]?) $/i,
  },
];

// chrono-node's cost grows with the square of its input. A longer window is a
// table or a list of numbers, and is skipped.
const MAX_WINDOW_LENGTH = 120;
const MAX_WINDOW_COUNT = 20;
// Rules read at most this many characters on each side of a window.
const CONTEXT_LENGTH = 200;

export const getTextBefore = (text, index) =>
  text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
export const getTextAfter = (text, index) =>
  text.slice(index, index + CONTEXT_LENGTH);

// "2" and "one" in "buy 2 tickets" are counts.
const COUNT = new RegExp(`^(?:\\d+|${NUMBER_WORD})$`, "i");

const isAnchor = (word) => NUMBER.test(word) || DATE_WORD.test(word);

function skipIgnoredPrefix({ startIndex, endIndex }, text) {
  for (const { prefix, context } of IGNORED_PREFIXES) {
    const match = prefix.exec(text.slice(startIndex, endIndex));
    if (match && context.test(getTextBefore(text, startIndex)))
      return { startIndex: startIndex + match[0].length, endIndex };
  }
  return { startIndex, endIndex };
}

/**
 * Returns `{ startIndex, endIndex }` for each run of date words, numbers and
 * link words in `text`. Parsing only these keeps the cost of other prose low.
 */
export function listDateWindows(text) {
  const windows = [];
  let current = null;
  for (const match of text.matchAll(TOKEN)) {
    const word = match[0].toLowerCase();
    const isLinkWord = LINK_WORDS.has(word);
    if (!isLinkWord && !isAnchor(word)) {
      current = null;
      continue;
    }
    current ??= { startIndex: match.index };
    current.endIndex = match.index + word.length;
    if (!isLinkWord && windows.at(-1) !== current) windows.push(current);
  }
  return windows
    .filter(
      ({ startIndex, endIndex }) =>
        endIndex - startIndex <= MAX_WINDOW_LENGTH &&
        !COUNT.test(text.slice(startIndex, endIndex)),
    )
    .slice(0, MAX_WINDOW_COUNT)
    .map((window) => skipIgnoredPrefix(window, text));
}
