import { stem } from "porter2";
import { listItemTexts } from "../item/itemRules";
import { addWordVariants } from "./expandQuery";
import { highlightText } from "./highlight";
import { matchesClauses } from "./match";
import { parseQuery } from "./parseQuery";

/** Cards of notes and canvases come highlighted. Items do not. */
function listSegments({ section, match, query }) {
  if (section === "items")
    return listItemTexts(match).flatMap((text) => highlightText(text, query));
  if (section !== "notes") return match.snippet;
  const checklistLines = match.checklist?.matchingLines ?? [];
  return [
    ...(match.title ?? []),
    ...match.snippet,
    ...checklistLines.flatMap((line) => line.snippet),
    ...match.tagSegments.flat(),
  ];
}

/**
 * Returns the highlighted words of `results`, as first written and one for each
 * stem, that are no variant of a word in `typedText`: "Dr" for "doctor".
 */
export function listSubstituteWords(results, typedText) {
  if (results.length === 0) return [];
  const typedPhrases = addWordVariants(parseQuery(typedText)).phrases;
  const wordsByStem = new Map();
  for (const { text, isMatch } of results.flatMap(listSegments)) {
    if (!isMatch) continue;
    const wordStem = stem(text.toLowerCase());
    if (!wordsByStem.has(wordStem)) wordsByStem.set(wordStem, text);
  }
  return [...wordsByStem.values()].filter(
    (word) => !matchesClauses([word], [typedPhrases]),
  );
}
