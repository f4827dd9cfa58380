import { getLengthError } from "../text";

const MAX_TAG_LENGTH = 40;
export const MAX_TAGS_PER_NOTE = 50;
// A merge can hold more than a user can add: the tags of four devices at that limit.
export const MAX_STORED_TAG_COUNT = 4 * MAX_TAGS_PER_NOTE;

/** Returns the stored form of a typed tag: lower case, no "#", no spaces, no commas. */
export function normalizeTag(input) {
  return input
    .replace(/,/g, " ")
    .replace(/^[\s#]+/, "")
    .trimEnd()
    .replace(/\s+/g, "-")
    .toLowerCase()
    .normalize("NFC");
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
