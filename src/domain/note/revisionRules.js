import { getReplacedText, isInsertion, isMajorRemoval } from "./revisionDiff";

/**
 * Whether `revision` already holds what the change from `before` to `after` removes.
 * A run of backspaces continues any revision. An unlisted one also spans minor
 * replacements, so that rewriting a sentence word by word adds up.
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
