import { getTagError, normalizeTag } from "../note/tags";
import { createTagSuggestion, SOURCE } from "./sources";
import { getTopicTag, listWordTopics } from "./topics";

const MIN_NOTE_COUNT = 3;

/** Adds one note's `subjects` to `wordCounts`, a map from word key to its statistics. */
export function countSubjects(wordCounts, subjects) {
  for (const [key, { text, isNoun }] of subjects) {
    const word = wordCounts.get(key) ?? { text, noteCount: 0, nounCount: 0 };
    if (isNoun && word.nounCount === 0) word.text = text;
    word.noteCount += 1;
    word.nounCount += isNoun ? 1 : 0;
    wordCounts.set(key, word);
  }
}

/**
 * Returns a suggestion for each of the note's words that recurs as a noun, most
 * frequent first. A vocabulary word takes its topic's tag: "milk" is shopping.
 */
export function findRepeatedWordSuggestions({ subjects, topic }, model) {
  return [...subjects.keys()]
    .map((key) => ({ key, ...model.wordCounts.get(key) }))
    .filter((word) => word.noteCount >= MIN_NOTE_COUNT)
    .sort((left, right) => right.noteCount - left.noteCount)
    .map((word) => createWordSuggestion(word, topic, model))
    .filter((suggestion) => suggestion && !getTagError(suggestion.proposed));
}

function createWordSuggestion(
  { key, text, noteCount, nounCount },
  topic,
  model,
) {
  const wordTopics = listWordTopics(key);
  if (wordTopics.includes(topic)) {
    const tag = getTopicTag(topic, model);
    return createTagSuggestion(SOURCE.repeatedWord, tag, topic.id);
  }
  const isNoun = nounCount * MIN_NOTE_COUNT >= noteCount;
  if (wordTopics.length > 0 || !isNoun) return null;
  return createTagSuggestion(SOURCE.repeatedWord, normalizeTag(text));
}
