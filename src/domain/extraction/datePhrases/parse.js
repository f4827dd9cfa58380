import { casual } from "chrono-node/en";

export const WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];
const DAY_OF_MONTH =
  /\b(?:(sun|mon|tue|wed|thu|fri|sat)(?:s|rs?|(?:s|nes|rs|ur)?day)?,? (?:the )?|the )(\d\d?)(?:st|nd|rd|th)\b(?! (?:of )?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:\b|uary|ruary|ch|il|e\b|y\b|ust|t\b|tember|ober|ember))/i;
const SEARCH_MONTH_COUNT = 12;
export const SENTENCE_SEPARATOR = /[.!?;] |\n/;
// chrono-node merges phrases across a line break, but not across "|".
const LINE_SEPARATOR = "\n|\n";

/** A chrono-node parser for "the 21st" and "Friday 21st": the next such day. */
const dayOfMonthParser = {
  pattern: () => DAY_OF_MONTH,
  extract({ refDate }, [, weekdayName, dayText]) {
    const day = Number(dayText);
    const firstOffset = day < refDate.getDate() ? 1 : 0;
    for (let offset = firstOffset; offset <= SEARCH_MONTH_COUNT; offset += 1) {
      const date = new Date(
        refDate.getFullYear(),
        refDate.getMonth() + offset,
        day,
      );
      const matchesWeekday =
        !weekdayName || WEEKDAYS[date.getDay()] === weekdayName.toLowerCase();
      if (date.getDate() === day && matchesWeekday)
        return { year: date.getFullYear(), month: date.getMonth() + 1, day };
    }
    return null;
  },
};

const parser = casual.clone();
parser.parsers.push(dayOfMonthParser);

function createPhrase({ text, index, start, end }, source) {
  const precedingSentences = source.slice(0, index).split(SENTENCE_SEPARATOR);
  return {
    text: text.trim(),
    before: precedingSentences.at(-1).trim(),
    after: source
      .slice(index + text.length)
      .split(SENTENCE_SEPARATOR)[0]
      .trim(),
    sentenceIndex: precedingSentences.length - 1,
    lineIndex: source.slice(0, index + 1).split(LINE_SEPARATOR).length - 1,
    components: start,
    endComponents: end,
    hasDay:
      start.isCertain("day") ||
      start.isCertain("weekday") ||
      /\b(?:this (?:morning|afternoon|evening)|weekend|in \w+ (?:month|year)s?)\b/i.test(
        text,
      ),
    hasTime: start.isCertain("hour"),
  };
}

/**
 * Returns the date and time phrases in `text`. The `before` and `after` of a
 * phrase are the rest of its sentence.
 */
export function parsePhrases(text, now) {
  const source = text.replace(/\n/g, LINE_SEPARATOR);
  return parser
    .parse(source, now, { forwardDate: true })
    .map((result) => createPhrase(result, source));
}
