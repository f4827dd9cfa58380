import { isAscii, normalizeTerm } from "./normalize";

// Thai, Lao, Myanmar, Khmer, Hangul, kana and Han: searched by character,
// because spaces do not delimit their words.
const UNSEGMENTED =
  "\\u0E00-\\u0EFF\\u1000-\\u109F\\u1100-\\u11FF\\u1780-\\u17FF\\u3005-\\u3007" +
  "\\u3040-\\u31FF\\u3400-\\u9FFF\\uAC00-\\uD7FF\\uF900-\\uFAFF\\uFF66-\\uFFDC" +
  "\\u{20000}-\\u{3FFFF}";
// The range covers emoji that are newer than the engine's Unicode tables.
const EMOJI = "\\p{So}\\u{1F000}-\\u{1FAFF}";
// U+02BC is an apostrophe that Unicode classifies as a letter.
const NOT_EXCLUDED = `(?![${UNSEGMENTED}\\u02BC])`;

// Hermes tests a Unicode property range by range, so ASCII is decided before one.
const NOT_ASCII = "(?![\\0-\\x7F])";
const POSSIBLE_TOKEN_START = `(?=[A-Za-z0-9$]|${NOT_ASCII})`;

const WORD = `${NOT_EXCLUDED}[\\p{L}\\p{N}](?:[A-Za-z0-9]|${NOT_ASCII}${NOT_EXCLUDED}[\\p{L}\\p{N}\\p{M}\\u200D])*(?:\\+\\+|#)?`;
const CHARACTER = `(?=[\\p{L}\\p{N}])[${UNSEGMENTED}][\\p{M}\\u1160-\\u11FF\\uFF9E\\uFF9F]*`;
const FLAG = "[\\u{1F1E6}-\\u{1F1FF}]{2}";
const SYMBOL = `(?:${FLAG}|[${EMOJI}\\p{Sc}])(?:[\\p{M}\\u{1F3FB}-\\u{1F3FF}\\u{E0020}-\\u{E007F}]|\\u200D[${EMOJI}\\p{Sm}]?)*`;

const TOKEN = new RegExp(
  `${POSSIBLE_TOKEN_START}(?:(${WORD})|(${CHARACTER})|${SYMBOL})`,
  "gu",
);
const ASCII_TOKEN = /([A-Za-z0-9]+(?:\+\+|#)?)|\$/g;
const PUNCTUATION = /(?![A-Za-z0-9 ])[\p{P}\p{Sm}^`]\p{M}*/gu;

export const APOSTROPHES = "'‘’\u02BC";
/** Apostrophes, hyphens and the zero-width non-joiner. */
export const JOINERS = `${APOSTROPHES}\u2010\u2011\u00AD\u200C-`;

// "2-3" is a range and not 23, whereas "555-0123" is one number.
const SHORT_NUMBER = /^\d{1,4}$/;

/**
 * Splits `text` into `{ term, type, start, end }`, where `term` is normalized,
 * `start` and `end` are offsets in `text`, and `type` is "word", "character"
 * (of a script such as Chinese) or "symbol" (an emoji or a currency sign).
 */
export function tokenizeText(text) {
  const pattern = isAscii(text) ? ASCII_TOKEN : TOKEN;
  const tokens = [];
  for (let match; (match = pattern.exec(text));) {
    const term = normalizeTerm(match[0]);
    if (term === "") continue;
    const type = getTokenType(match);
    tokens.push({ term, type, start: match.index, end: pattern.lastIndex });
  }
  return tokens;
}

function getTokenType(match) {
  if (match[1]) return "word";
  return match[2] ? "character" : "symbol";
}

/** Returns a token for each punctuation mark, which `tokenizeText` skips. */
export function tokenizePunctuation(text) {
  const tokens = [];
  for (let match; (match = PUNCTUATION.exec(text));) {
    const start = match.index;
    const end = PUNCTUATION.lastIndex;
    // An ellipsis folds to three full stops.
    for (const term of normalizeTerm(match[0])) {
      tokens.push({ term, type: "punctuation", start, end });
    }
  }
  return tokens;
}

/** Groups consecutive tokens for which `isLinked(previous, next)` is true. */
export function groupTokens(tokens, isLinked) {
  const groups = [];
  tokens.forEach((token, index) => {
    if (index > 0 && isLinked(tokens[index - 1], token)) {
      groups[groups.length - 1].push(token);
    } else {
      groups.push([token]);
    }
  });
  return groups;
}

export function areAdjacent(previous, next) {
  return next.start <= previous.end;
}

/** Whether one apostrophe or hyphen of `text` connects two words. */
export function areJoined(text, previous, next) {
  return (
    next.start === previous.end + 1 &&
    JOINERS.includes(text[previous.end]) &&
    previous.type === "word" &&
    next.type === "word"
  );
}

/** Returns a token for each compound among `tokens`: "email" for "e-mail". */
export function findCompounds(text, tokens) {
  const compounds = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const first = tokens[index];
    let { term, end } = first;
    while (
      index + 1 < tokens.length &&
      areJoined(text, tokens[index], tokens[index + 1])
    ) {
      index += 1;
      term += tokens[index].term;
      end = tokens[index].end;
    }
    if (end > first.end && !SHORT_NUMBER.test(term)) {
      compounds.push({ ...first, term, end });
    }
  }
  return compounds;
}
