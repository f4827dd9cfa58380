import { isPastForm, isStatementWord, takeUntil } from "../tokens";
import { DETERMINERS, SUBORDINATORS } from "../wordLists/grammar";

export const createIntent = (type, body, requirement = null) => ({
  type,
  body,
  requirement,
});

export const dropMatch = (tokens, text) =>
  tokens.slice(text.split(" ").length - 1);

/** Returns the words before a subordinate clause, an infinitive or a pause. */
export function takeMainPart(tokens) {
  return takeUntil(
    tokens,
    ({ word, isAfterPause }, index) =>
      index > 0 && (isAfterPause || word === "to" || SUBORDINATORS.has(word)),
  );
}

/** Whether `tokens` have a subject or a verb in a tense, unlike a command or a noun phrase. */
export function isStatement(tokens) {
  return takeMainPart(tokens).some(({ word }, index) => {
    // "the signed form", "a can of paint"
    if (
      index > 0 &&
      DETERMINERS.has(tokens[index - 1].word) &&
      !/^(?:that|this|all)$/.test(tokens[index - 1].word)
    )
      return false;
    return (isStatementWord(word) && word !== "may") || isPastForm(word);
  });
}
