import { getTagError, MAX_TAGS_PER_NOTE, normalizeTag } from "../note/tags";
import { createTagSuggestion, SOURCE } from "./sources";

// Requiring a delimiter before "#" excludes URL fragments, "C#" and "&#39;".
const HASHTAG =
  /(?:^|[\s([{"“,;、。])#([\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:[_-][\p{L}\p{N}\p{M}]+)*)/gu;
const NUMBER = /^\d[\d_-]*(?:[a-z]|st|nd|rd|th)?$/;
const HEXADECIMAL_COLOR = /^(?:[\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$/;
const HEXADECIMAL_WORDS = new Set(
  "ace add bad bed bee cab dad dec fab feb fee babe beef cafe dead deaf face feed decade decaf facade".split(
    " ",
  ),
);

function isColorCode(tag) {
  return HEXADECIMAL_COLOR.test(tag) && !HEXADECIMAL_WORDS.has(tag);
}

/** Returns the distinct valid tags that `text` has as hashtags, as many as a note can hold. */
export function extractHashtags(text) {
  const tags = [...text.matchAll(HASHTAG)].map(([, name]) =>
    normalizeTag(name),
  );
  return [...new Set(tags)]
    .filter((tag) => !NUMBER.test(tag) && !isColorCode(tag))
    .filter((tag) => !getTagError(tag))
    .slice(0, MAX_TAGS_PER_NOTE);
}

export function findHashtagSuggestions(text) {
  return extractHashtags(text).map((tag) =>
    createTagSuggestion(SOURCE.hashtag, tag),
  );
}
