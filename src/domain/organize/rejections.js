import { getPhraseKey } from "./analyzeText";
import { SOURCE } from "./sources";
import { TOPICS } from "./topicVocabulary";

const TOPIC_IDS_BY_TAG_KEY = new Map(
  TOPICS.flatMap(({ id, tags }) => tags.map((tag) => [getPhraseKey(tag), id])),
);

/** Returns the key that a tag shares with its plural and its synonyms. */
function getSynonymKey(tag) {
  const key = getPhraseKey(tag) || tag;
  return TOPIC_IDS_BY_TAG_KEY.get(key) ?? key;
}

/**
 * Returns `isRejected(suggestion, noteSuggestions)`. A rejection holds for its
 * note and, while `userTagNames` lacks the tag, for every note. It extends to
 * synonyms. A hashtag is explicit, so only its exact rejection on its note holds.
 */
export function createRejectionCheck({ rejectedTags, userTagNames }) {
  const userTags = new Set(userTagNames);
  const rejectedKeys = new Set(rejectedTags.map(getSynonymKey));

  return function isRejected({ proposed, source }, noteSuggestions) {
    const noteRejections = noteSuggestions
      .filter(({ status }) => status === "rejected")
      .map((suggestion) => suggestion.proposed);
    if (source === SOURCE.hashtag) return noteRejections.includes(proposed);
    const key = getSynonymKey(proposed);
    if (noteRejections.some((tag) => getSynonymKey(tag) === key)) return true;
    // A note with a rejection must not bring its group back under a new name.
    const isNewTag = !userTags.has(proposed);
    return isNewTag && (noteRejections.length > 0 || rejectedKeys.has(key));
  };
}
