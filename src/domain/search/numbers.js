// No typed text yields a private-use character, so only `createNumberPhrase`
// matches these terms.
const NUMBER_TERM_PREFIX = "\uE002";
const MIN_DIGIT_COUNT = 3;
// 3 to 20 digits, however they are grouped: "(614) 555-0142" or "1,200".
const GROUPED_NUMBER = /\d(?:(?:\) |[ \u00A0,./)-])?\d){2,19}/g;

/**
 * Returns a token for each suffix of three or more digits of each number in
 * `text`, without separators. A prefix query then finds any run of its digits.
 */
export function tokenizeNumberSuffixes(text) {
  const tokens = [];
  for (let match; (match = GROUPED_NUMBER.exec(text));) {
    const end = GROUPED_NUMBER.lastIndex;
    let digits = match[0].replace(/\D/g, "");
    for (
      let start = match.index;
      digits.length >= MIN_DIGIT_COUNT;
      start += 1
    ) {
      if (text[start] !== digits[0]) continue;
      const term = NUMBER_TERM_PREFIX + digits;
      tokens.push({ term, type: "number", start, end });
      digits = digits.slice(1);
    }
  }
  return tokens;
}

/** Returns the phrase that finds `digits` inside a number, or null if it is not three or more digits. */
export function createNumberPhrase(digits) {
  return digits.length >= MIN_DIGIT_COUNT && /^\d+$/.test(digits)
    ? { terms: [NUMBER_TERM_PREFIX + digits], isPrefix: true }
    : null;
}

export function isNumberPhrase({ terms }) {
  return terms[0].startsWith(NUMBER_TERM_PREFIX);
}
