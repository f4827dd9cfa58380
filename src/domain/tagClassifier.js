import { createYielder } from "../utils/createYielder";
import { extractKeywords, stemWord } from "./keywords";

const MAX_TEXT_LENGTH = 300;
const MIN_MARGIN = 0.1;

function extractTerms(text) {
  const keywords = extractKeywords(text.slice(0, MAX_TEXT_LENGTH));
  return [...new Set(keywords.map(({ term }) => stemWord(term)))];
}

/** Learns the tags of `notes`, given as `{ body, tags }`. */
export async function createTagClassifier(notes) {
  const yieldIfDue = createYielder();
  const tagCountsByTerm = new Map();
  for (const { body, tags } of notes) {
    for (const tag of tags) {
      for (const term of extractTerms(`${tag} ${body}`)) {
        const counts = tagCountsByTerm.get(term) ?? new Map();
        tagCountsByTerm.set(term, counts.set(tag, (counts.get(tag) ?? 0) + 1));
      }
    }
    await yieldIfDue();
  }

  function predictTag(body) {
    const terms = extractTerms(body);
    const scores = new Map();
    for (const term of terms) {
      const counts = tagCountsByTerm.get(term) ?? new Map();
      for (const [tag, count] of counts) {
        const weight = count / (count + 2) / counts.size / terms.length;
        scores.set(tag, (scores.get(tag) ?? 0) + weight);
      }
    }
    const [best, runnerUp] = [...scores].sort((a, b) => b[1] - a[1]);
    return best && best[1] - (runnerUp?.[1] ?? 0) >= MIN_MARGIN
      ? best[0]
      : null;
  }

  return { predictTag };
}
