const dayFirstByLocale = new Map();

function readIsDayFirst(locale) {
  try {
    const sample = new Intl.DateTimeFormat(locale).format(
      new Date(2000, 10, 22),
    );
    return !/11.*22/.test(sample);
  } catch {
    // An invalid `locale` gets the order of en-US.
    return false;
  }
}

/** Returns whether `locale` writes the day before the month. */
export function isDayFirst(locale) {
  if (!dayFirstByLocale.has(locale))
    dayFirstByLocale.set(locale, readIsDayFirst(locale));
  return dayFirstByLocale.get(locale);
}
