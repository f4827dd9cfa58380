import { truncateMarkRuns } from "../text";

const NON_ASCII = /[\u0080-\uFFFF]/;
// Most tokens need no change, and one test is cheaper than the steps that find none.
const NORMALIZED_WORD = /^[a-z0-9]+$/;
const ASCII_SYMBOL = /[ -/:-@[-`{-~]/g;
const FULLWIDTH_OFFSET = 0xfee0;

// Group 1 keeps й, ў and ї, which are letters and not accented variants. The
// rest are Latin, Greek, Cyrillic, Hebrew and Arabic marks, the zero-width
// joiner, variation selectors, keycaps and skin tones.
const IGNORED_MARK =
  /([иу]\u0306|і\u0308)|[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u05C4\u05C5\u05C7\u0640\u064B-\u065F\u0670\u200D\u20E3\uFE00-\uFE0F\u{1F3FB}-\u{1F3FF}]/gu;

// Characters that NFKD does not decompose.
const REPLACEMENTS = {
  ß: "ss",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  þ: "th",
  æ: "ae",
  œ: "oe",
  ı: "i",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
};
const REPLACED_CHARACTER = new RegExp(
  `[${Object.keys(REPLACEMENTS).join("")}]`,
  "g",
);

export function isAscii(text) {
  return !NON_ASCII.test(text);
}

/** Removes differences of case, accent, character width and skin tone. */
export function foldText(text) {
  if (isAscii(text)) return text.toLowerCase();
  return truncateMarkRuns(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_MARK, "$1")
    .replace(REPLACED_CHARACTER, (character) => REPLACEMENTS[character])
    .normalize("NFC");
}

/**
 * Returns the indexed form of one token. ASCII symbols become their fullwidth
 * forms, which FTS5 treats as neither separators nor query syntax.
 */
export function normalizeTerm(text) {
  if (NORMALIZED_WORD.test(text)) return text;
  return foldText(text).replace(ASCII_SYMBOL, toFullwidth);
}

function toFullwidth(symbol) {
  return String.fromCharCode(symbol.charCodeAt(0) + FULLWIDTH_OFFSET);
}
