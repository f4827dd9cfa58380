// Regular expression sources for full and abbreviated names.

export const WEEKDAY_NAME = "(?:sun|mon|tues|wednes|thurs|fri|satur)day";
export const WEEKDAY = `(?:${WEEKDAY_NAME}|sun|mon|tues?|wed|thu(?:rs?)?|fri|sat)`;
export const MONTH =
  "(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t|(?:t?em|o)ber)?";
export const ORDINAL = "\\d\\d?(?:st|nd|rd|th)";

/** The first three letters of each name, by `Date#getDay` index. */
export const WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];

/** A word or number that names a day, or starts its name. */
export const DAY = `\\b(?:on )?(?:(?:the|this|next) )?(?:today|tomorrow|${WEEKDAY}|${ORDINAL}|\\d\\d?/\\d\\d?|(?:\\d\\d? )?${MONTH})\\b`;

export const CHANGE_VERB =
  "\\b(?:mov|reschedul|chang|postpon|switch|push|bump)ed?";
