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
 * Returns `isRejected(suggestion, noteSuggestions)`. A rejection applies to its own
 * note, and to every note if the user does not have that tag. It also applies to the
 * tag's plural and synonyms. A hashtag is explicit, so only a rejection of that exact
 * tag on that note stops it.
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
    // A note with any rejection gets no new tag, so that a rejected group does not
    // return under another name.
    const isNewTag = !userTags.has(proposed);
    return isNewTag && (noteRejections.length > 0 || rejectedKeys.has(key));
  };
}
