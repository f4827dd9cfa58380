import { getWordKey } from "./analyzeText";
import { createTagSuggestion, SOURCE } from "./sources";
import { TOPICS } from "./topicVocabulary";

const STRONG_WEIGHT = 2;
const WEAK_WEIGHT = 1;
// A long note mentions topics in passing, so it needs more evidence.
const WORDS_PER_EXTRA_WEIGHT = 25;
const MAX_TAG_COUNT_FOR_TOPICS = 20;

// The first word of these phrases does not have its vocabulary meaning.
const IDIOMS = new Set(["watch_out", "watch_for", "pay_attention", "buy_time"]);

const ENTRIES_BY_TERM = indexVocabulary();

function indexVocabulary() {
  const entriesByTerm = new Map();
  for (const topic of TOPICS) {
    for (const [terms, weight] of [
      [topic.strong, STRONG_WEIGHT],
      [topic.weak, WEAK_WEIGHT],
    ]) {
      for (const term of parseTerms(terms)) {
        const entries = entriesByTerm.get(term) ?? [];
        entriesByTerm.set(term, [...entries, { topic, weight }]);
      }
    }
  }
  return entriesByTerm;
}

/** Returns the set of keys of a vocabulary string's terms. */
export function parseTerms(terms) {
  return new Set(terms.replace(/[a-z\d]+/g, getWordKey).split(/\s+/));
}

/** Returns the set of terms that the word `keys` of a note can match in the vocabulary. */
export function listTerms(keys) {
  const phrases = keys.slice(1).map((key, index) => `${keys[index]}_${key}`);
  const words = keys.filter((_, index) => !IDIOMS.has(phrases[index]));
  return new Set([`^${keys[0]}`, ...words, ...phrases]);
}

/** Returns the topic that the word `keys` of a note clearly indicate, or null. */
export function detectTopic(keys) {
  const weights = new Map();
  for (const term of listTerms(keys)) {
    for (const { topic, weight } of ENTRIES_BY_TERM.get(term) ?? []) {
      weights.set(topic, (weights.get(topic) ?? 0) + weight);
    }
  }
  const [best, second] = [...weights].sort((left, right) => right[1] - left[1]);
  const minWeight =
    STRONG_WEIGHT + Math.floor(keys.length / WORDS_PER_EXTRA_WEIGHT);
  return best && best[1] >= minWeight && best[1] !== second?.[1]
    ? best[0]
    : null;
}

/** Returns the topics whose vocabulary contains the word `key`. */
export function listWordTopics(key) {
  return (ENTRIES_BY_TERM.get(key) ?? []).map((entry) => entry.topic);
}

/** Prefers the name that the user gave the topic, then a synonym that they have, to its default tag. */
export function getTopicTag(topic, { userTags, tagsByTopicId }) {
  const synonym = userTags.find(({ name }) => topic.tags.includes(name));
  return tagsByTopicId.get(topic.id) ?? synonym?.name ?? topic.tags[0];
}

export function findTopicSuggestions(topic, model) {
  if (!topic || model.userTags.length > MAX_TAG_COUNT_FOR_TOPICS) return [];
  return [
    createTagSuggestion(SOURCE.topic, getTopicTag(topic, model), topic.id),
  ];
}
