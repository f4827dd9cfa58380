// Regular expression sources for full and abbreviated names.

export const WEEKDAY_NAME = "(?:sun|mon|tues|wednes|thurs|fri|satur)day";
export const WEEKDAY = `(?:${WEEKDAY_NAME}|sun|mon|tues?|wed|thu(?:rs?)?|fri|sat)`;
export const MONTH =
  "(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t|(?:t?em|o)ber)?";
export const ORDINAL = "\\d\\d?(?:st|nd|rd|th)";
