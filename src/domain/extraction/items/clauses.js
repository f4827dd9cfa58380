import { isClauseStart } from "./clauseBoundaries";
import { parseLeadIns } from "./leadIns";
import { listLines } from "./lines";
import { tokenizeText } from "./tokens";
import { FILLERS } from "./wordLists/grammar";

const SENTENCE_END = /(?<=[.!?;…]["')]?)\s+/;
const ABBREVIATION =
  /(?:^|[\s.])(?:dr|mr|mrs|ms|prof|st|vs|appt|approx|dept|jan|feb|aug|sept?|oct|nov|dec|e\.g|i\.e)\.$|(?:^|\s)[a-z]\.$/i;

function splitSentences(line) {
  const sentences = [];
  let isOpen = false;
  for (const part of line.split(SENTENCE_END)) {
    sentences.push(isOpen ? `${sentences.pop()} ${part}` : part);
    isOpen = ABBREVIATION.test(part.slice(-10));
  }
  return sentences;
}

function splitSentence(tokens) {
  const clauses = [[]];
  let connectors = [];
  for (const [index, token] of tokens.entries()) {
    const clause = clauses.at(-1);
    if (FILLERS.has(token.word)) {
      connectors.push(token);
      continue;
    }
    if (clause.length > 0 && isClauseStart(tokens, index, clause, connectors))
      clauses.push([token]);
    else clause.push(...connectors, token);
    connectors = [];
  }
  clauses.at(-1).push(...connectors);
  return clauses.filter((clause) => clause.length > 0);
}

/**
 * Splits typed or dictated `text` into `{ tokens, parts, line, isSentenceStart,
 * isQuestion }`. `parts` is its `parseLeadIns` result, and `line` its entry of `listLines`.
 */
export function splitClauses(text) {
  return listLines(text).flatMap((line) =>
    splitSentences(line.text).flatMap((sentence) =>
      splitSentence(tokenizeText(sentence)).map((tokens, index) => ({
        tokens,
        parts: parseLeadIns(tokens),
        line,
        isSentenceStart: index === 0,
        isQuestion: tokens.at(-1).text.endsWith("?"),
      })),
    ),
  );
}
