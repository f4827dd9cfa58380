import { listItemTexts } from "../item/itemRules";
import { addWordVariants } from "./expandQuery";
import { highlightText } from "./highlight";
import { matchesClauses } from "./match";
import { parseQuery } from "./parseQuery";

function listSegments({ match, query }) {
  const texts = match.snippet ? (match.tags ?? []) : listItemTexts(match);
  return [
    ...(match.snippet ?? []),
    ...texts.flatMap((text) => highlightText(text, query)),
  ];
}

/**
 * Returns the distinct highlighted words of `results`, as written, that are no
 * variant of a word in `typedText`: "Dr" for "doctor".
 */
export function listSubstituteWords(results, typedText) {
  if (results.length === 0) return [];
  const typedPhrases = addWordVariants(parseQuery(typedText)).phrases;
  const wordsByLowerCase = new Map(
    results
      .flatMap(listSegments)
      .filter(({ isMatch }) => isMatch)
      .map(({ text }) => [text.toLowerCase(), text]),
  );
  return [...wordsByLowerCase.values()].filter(
    (word) => !matchesClauses([word], [typedPhrases]),
  );
}
