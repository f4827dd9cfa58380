import { selectSpeechLocale } from "../selectSpeechLocale";

const INSTALLED_TAGS = [
  "de-AT",
  "de-DE",
  "en-AE",
  "en-GB",
  "en-US",
  "sv-SE",
  "zh-CN",
  "zh-TW",
];

test.each([
  ["the same tag", "en-GB", "en-GB"],
  ["the same region, whatever the script", "zh-Hant-TW", "zh-TW"],
  ["the usual region of English", "en-DE", "en-US"],
  ["the region with the language's code", "de-BE", "de-DE"],
  ["the usual region for a tag without one", "en", "en-US"],
  ["any region of the language", "sv-FI", "sv-SE"],
  ["nothing in another language", "fr-DE", null],
])("selects %s", (_description, phoneTag, expectedTag) => {
  expect(selectSpeechLocale(phoneTag, INSTALLED_TAGS)).toBe(expectedTag);
});
