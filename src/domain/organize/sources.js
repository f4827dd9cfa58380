/** The codes that a suggestion's `source` can have. */
export const SOURCE = {
  hashtag: "hashtag",
  project: "project",
  classifier: "classifier",
  tagName: "tagName",
  repeatedWord: "repeatedWord",
  topic: "topic",
  ai: "ai",
  // Only rejections have it: the user removed or renamed the tag.
  user: "user",
};

const SCORES = {
  [SOURCE.hashtag]: 6,
  [SOURCE.project]: 5,
  [SOURCE.classifier]: 4,
  [SOURCE.tagName]: 3,
  [SOURCE.repeatedWord]: 2,
  [SOURCE.topic]: 1,
  [SOURCE.ai]: 0,
};

/** Returns the fields that a source decides. `reason` is a topic's id, or null. */
export function createTagSuggestion(source, proposed, reason = null) {
  return { proposed, source, reason, score: SCORES[source] };
}
