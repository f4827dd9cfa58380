import { casual } from "chrono-node/en";
import { isDayFirst } from "./dateOrder";
import { DAY_PARSERS } from "./dayParsers";
import { normalizeText } from "./normalize";
import { getTextAfter, getTextBefore, listDateWindows } from "./windows";

const NUMERIC_DATE = /(?<![\d/.-])(\d\d?)(\/|[.-](?=\d\d?[.-]\d\d))(\d\d?)\b/g;
const IMPLIED_DAY =
  /\b(?:this (?:morning|afternoon|evening)|weekend|next (?:week|month)|in \w+ (?:month|year)s?)\b/i;

const parser = casual.clone();
parser.parsers.unshift(...DAY_PARSERS);

/** Keeps the length of `text`. chrono-node's day-first parser is not used, because it reads "Jan 21" as a year. */
function swapDayAndMonth(text) {
  return text.replace(NUMERIC_DATE, "$3$2$1");
}

const straightenQuotes = (text) => text.replace(/’/g, "'");

function parseWindow(sentence, { startIndex, endIndex }, now, locale) {
  const prefix = getTextBefore(sentence, startIndex);
  const { text, getSourceIndex } = normalizeText(
    sentence.slice(startIndex, endIndex),
    prefix,
  );
  const suffix = getTextAfter(sentence, endIndex);
  const results = parser.parse(
    isDayFirst(locale) ? swapDayAndMonth(text) : text,
    now,
    { forwardDate: true },
  );
  return results.map(({ index, text: match, start, end }) => ({
    text: text.slice(index, index + match.length).trim(),
    before: straightenQuotes(prefix + text.slice(0, index)).trim(),
    after: straightenQuotes(text.slice(index + match.length) + suffix).trim(),
    startIndex: startIndex + getSourceIndex(index, "start"),
    endIndex: startIndex + getSourceIndex(index + match.length, "end"),
    components: start,
    endComponents: end,
    hasDay:
      start.isCertain("day") ||
      start.isCertain("weekday") ||
      IMPLIED_DAY.test(match),
    hasTime: start.isCertain("hour"),
  }));
}

/**
 * Returns the date and time phrases in `sentence`. A phrase has its normalized
 * `text`, the words `before` and `after` it, and its `startIndex` and `endIndex`
 * in `sentence`.
 */
export function parsePhrases(sentence, now, locale) {
  return listDateWindows(sentence).flatMap((window) =>
    parseWindow(sentence, window, now, locale),
  );
}
