import { getPhraseKey, isGenericWord } from "./analyzeText";
import { createTagSuggestion, SOURCE } from "./sources";

/** Adds to each of `tags` what `findUserTagSuggestions` matches it by. */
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
export function findUserTagSuggestions(
  { body, keys, topic },
  { classifier, userTags },
) {
  const text = ` ${keys.join(" ")} `;
  const suggestions = userTags
    .filter(({ phrase }) => phrase.trim() !== "" && text.includes(phrase))
    .filter(
      ({ name, isAmbiguous }) => !isAmbiguous || topic?.tags.includes(name),
    )
    .map(({ name }) => createTagSuggestion(SOURCE.tagName, name));
  const tag = classifier.predictTag(body);
  if (tag === null) return suggestions;
  return [createTagSuggestion(SOURCE.classifier, tag), ...suggestions];
}
