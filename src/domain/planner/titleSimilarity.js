import { extractKeywords, stemWord } from "../search/keywords";
import { tokenizeText } from "../search/tokenize";

// "Call the dentist" scores 0.8 with "Call dentist about bill", and 0.5 with "Call Mum".
const MIN_SIMILARITY = 0.6;

const ARTICLES = new Set(["a", "an", "the", "my"]);

/** Equal for titles that differ only in case, accents, punctuation or articles. */
export function getTitleKey(title) {
  const terms = tokenizeText(title)
    .map(({ term }) => term)
    .filter((term) => !ARTICLES.has(term));
  return terms.length > 0 ? terms.join(" ") : title.trim();
}

/** The distinct keyword stems of `title`. A final "e" is dropped, so "taxes" and "filing" match "tax" and "file". */
export function listTitleStems(title) {
  const stems = extractKeywords(title).map(({ term }) =>
    stemWord(term).replace(/(?<=[a-z]{3})e$/, ""),
  );
  return [...new Set(stems)];
}

/** The Dice coefficient of two lists of distinct stems. */
function getSimilarity(stems, otherStems) {
  const sharedCount = stems.filter((stem) => otherStems.includes(stem)).length;
  return (2 * sharedCount) / (stems.length + otherStems.length);
}

/** The first of `tasks` whose title is closest to `title`, or null if none is similar. */
export function findSimilarTask(title, tasks) {
  const stems = listTitleStems(title);
  const [closest] = tasks
    .map((task) => ({
      task,
      similarity: getSimilarity(stems, listTitleStems(task.title)),
    }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort((left, right) => right.similarity - left.similarity);
  return closest?.task ?? null;
}
