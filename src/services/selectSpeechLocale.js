// The usual region of a language, where it differs from the language's code.
const DEFAULT_REGIONS = { en: "US", pt: "BR", zh: "CN" };

/** Splits a tag such as "zh-Hans-CN" or "en_GB", and ignores its script. */
function parseLocale(tag) {
  const [language, ...subtags] = tag.split(/[-_]/);
  const region = subtags.find((subtag) => /^(?:[A-Z]{2}|\d{3})$/.test(subtag));
  return { tag, language, region };
}

/**
 * Returns the closest of `installedTags` in the language of `phoneTag`, or null.
 * A phone combines any language with any region, as in "en-DE", whereas a
 * recognizer accepts only the tags that it lists.
 */
export function selectSpeechLocale(phoneTag, installedTags) {
  if (installedTags.includes(phoneTag)) return phoneTag;
  const { language, region } = parseLocale(phoneTag);
  const defaultRegion = DEFAULT_REGIONS[language] ?? language.toUpperCase();
  const languageLocales = installedTags
    .map(parseLocale)
    .filter((locale) => locale.language === language);
  const closest =
    languageLocales.find((locale) => locale.region === region) ??
    languageLocales.find((locale) => locale.region === defaultRegion) ??
    languageLocales[0];
  return closest?.tag ?? null;
}
