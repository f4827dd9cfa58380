import { getTagError, normalizeTag } from "../note/tags";
import { SCORES } from "./scores";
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
 * Returns a candidate for each of the note's words that recurs as a noun, most
 * frequent first. A vocabulary word takes its topic's tag: "milk" is shopping.
 */
export function findRepeatedWordCandidates(
  { subjects, topic },
  { wordCounts, userTags },
) {
  return [...subjects.keys()]
    .map((key) => ({ key, ...wordCounts.get(key) }))
    .filter((word) => word.noteCount >= MIN_NOTE_COUNT)
    .sort((left, right) => right.noteCount - left.noteCount)
    .map((word) => ({
      tag: getWordTag(word, topic, userTags),
      word: word.text,
      reason: `Mentions ${word.text}`,
      score: SCORES.repeatedWord,
    }))
    .filter(({ tag }) => tag !== null && !getTagError(tag));
}

function getWordTag({ key, text, noteCount, nounCount }, topic, userTags) {
  const wordTopics = listWordTopics(key);
  if (wordTopics.length > 0) {
    return wordTopics.includes(topic) ? getTopicTag(topic, userTags) : null;
  }
  return nounCount * MIN_NOTE_COUNT >= noteCount ? normalizeTag(text) : null;
}
