import { getPhraseKey, isGenericWord } from "./analyzeText";
import { SCORES } from "./scores";

/** Adds to each of `tags` what `findUserTagCandidates` matches it by. */
export function indexUserTags(tags) {
  return tags.map(({ name }) => ({
    name,
    phrase: ` ${getPhraseKey(name)} `,
    isAmbiguous: name.length === 1 || isGenericWord(name),
  }));
}

/**
 * Returns the classifier's prediction, and then the tags that the text names.
 * An ambiguous name such as "work" counts only if the note's topic agrees.
 */
export function findUserTagCandidates(
  { body, keys, topic },
  { classifier, userTags },
) {
  const text = ` ${keys.join(" ")} `;
  const candidates = userTags
    .filter(({ phrase }) => phrase.trim() !== "" && text.includes(phrase))
    .filter(
      ({ name, isAmbiguous }) => !isAmbiguous || topic?.tags.includes(name),
    )
    .map(({ name }) => ({
      tag: name,
      reason: `Mentions ${name}, one of your tags`,
      score: SCORES.tagName,
    }));
  const tag = classifier.predictTag(body);
  if (tag === null) return candidates;
  const reason = `Like your other ${tag} notes`;
  return [{ tag, reason, score: SCORES.classifier }, ...candidates];
}
