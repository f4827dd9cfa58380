import { getLengthError } from "../text";

const MAX_TAG_LENGTH = 40;
// A character decomposes to at most four code points of two UTF-16 units.
const MAX_DECOMPOSED_LENGTH = 8 * MAX_TAG_LENGTH;
export const MAX_TAGS_PER_NOTE = 50;
// A merge can hold more than a user can add: the tags of four devices at that limit.
export const MAX_STORED_TAG_COUNT = 4 * MAX_TAGS_PER_NOTE;

/** Returns the stored form of a typed tag: lower case, no "#", no spaces, no commas. */
export function normalizeTag(input) {
  const tag = input
    .replace(/,/g, " ")
    .replace(/^[\s#]+/, "")
    .trimEnd()
    .replace(/\s+/g, "-")
    .toLowerCase();
  // `normalize` takes quadratic time on a run of marks, and cannot make a longer tag valid.
  return tag.length > MAX_DECOMPOSED_LENGTH ? tag : tag.normalize("NFC");
}

export function getTagError(tag) {
  if (tag === "") return "A tag needs a name.";
  return getLengthError(tag, MAX_TAG_LENGTH);
}

export function getTagCountError(tags) {
  return tags.length > MAX_TAGS_PER_NOTE
    ? `A note can have up to ${MAX_TAGS_PER_NOTE} tags.`
    : null;
}
