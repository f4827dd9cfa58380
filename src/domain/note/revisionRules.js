import { getReplacedText, isInsertion, isMajorRemoval } from "./revisionDiff";

/**
 * Whether `revision` already holds the text that the change from `before` to `after`
 * removes. That is so if `before` is `revision.body` with one run of characters
 * deleted, as during backspacing. An unlisted revision also covers minor replacements,
 * so that rewriting a sentence word by word adds up to a major removal.
 */
export function coversRemoval(revision, before, after) {
  if (isInsertion(before, revision.body)) return true;
  return (
    !revision.isListed &&
    revision.body.includes(getReplacedText(before, after)) &&
    !isMajorRemoval(before, revision.body) &&
    !isMajorRemoval(before, after)
  );
}
