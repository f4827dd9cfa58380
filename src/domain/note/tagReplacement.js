import { MAX_STORED_TAG_COUNT } from "./tags";

/** `tags` with `replacement` in place of `tag`, or without `tag` if `replacement` is null. */
export function getReplacedTags(tags, { tag, replacement }) {
  const replacedTags = tags.map((name) => (name === tag ? replacement : name));
  return [...new Set(replacedTags)].filter((name) => name !== null);
}

/** Reverses `getReplacedTags(previousTags)`, and keeps the later changes in `tags`. */
export function getRestoredTags(tags, { previousTags, tag, replacement }) {
  const keptTags = previousTags.filter(
    (name) => name === tag || tags.includes(name),
  );
  const addedTags = tags.filter(
    (name) => name !== replacement && !previousTags.includes(name),
  );
  return [...keptTags, ...addedTags].slice(0, MAX_STORED_TAG_COUNT);
}
