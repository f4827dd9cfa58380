// An expansion adds alternative phrases to each clause of a parsed query, so it
// matches a superset of that query's records.
import { createNumberPhrase } from "./numbers";
import { createParsedQuery } from "./parseQuery";
import { listSynonyms, listTopicEntries } from "./synonyms";
import {
  listAgentForms,
  listSingularAndPlural,
  listWordForms,
} from "./wordForms";

const SPLITTABLE_WORD = /^\p{L}{6,20}$/u;
const MIN_PART_LENGTH = 3;
const HIRAGANA = /[ぁ-ゖ]/g;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_OFFSET = 0x60;

export function createExactPhrase(terms) {
  return { terms, isPrefix: false };
}

/** Returns the phrases of `terms` with the last term in singular and plural. */
function listInflectedPhrases(terms) {
  return listSingularAndPlural(terms.at(-1)).map((lastTerm) =>
    createExactPhrase([...terms.slice(0, -1), lastTerm]),
  );
}

/** Returns the single word that `clause` stands for: "wifi" for "wi-fi", and "mum" for "mum's". */
function getClauseWord([{ terms }]) {
  const isPossessive = terms.length === 2 && terms[1] === "s";
  return isPossessive ? terms[0] : terms.join("");
}

/** Returns "bin bags", "binb ags" and their singulars for "binbags". */
function listSplitPhrases(word) {
  if (!SPLITTABLE_WORD.test(word)) return [];
  const phrases = [];
  const lastIndex = word.length - MIN_PART_LENGTH;
  for (let index = MIN_PART_LENGTH; index <= lastIndex; index += 1)
    phrases.push(
      ...listInflectedPhrases([word.slice(0, index), word.slice(index)]),
    );
  return phrases;
}

function listKanaPhrases([{ terms }]) {
  const shiftKana = (pattern, offset) =>
    terms.map((term) =>
      term.replace(pattern, (kana) =>
        String.fromCharCode(kana.charCodeAt(0) + offset),
      ),
    );
  return [
    shiftKana(HIRAGANA, KATAKANA_OFFSET),
    shiftKana(KATAKANA, -KATAKANA_OFFSET),
  ].map((shiftedTerms) => ({ terms: shiftedTerms, isPrefix: true }));
}

/** Returns the two-word sequences of `words` that include `words[index]`. */
function listAdjacentPairs(words, index) {
  return [
    [words[index - 1], words[index]],
    [words[index], words[index + 1]],
  ].filter((pair) => !pair.includes(undefined));
}

/** Whether every record that matches `phrase` already matches `clause` by prefix. */
function isCovered(phrase, clause) {
  const text = phrase.terms.join(" ");
  return clause.some(
    ({ terms, isPrefix }) => isPrefix && text.startsWith(terms.join(" ")),
  );
}

/** Returns `parsedQuery` itself if `listPhrases(words, index)` adds nothing to any clause. */
function addAlternatives(parsedQuery, listPhrases) {
  const words = parsedQuery.clauses.map(getClauseWord);
  const clauses = parsedQuery.clauses.map((clause, index) => [
    ...clause,
    ...listPhrases(words, index).filter((phrase) => !isCovered(phrase, clause)),
  ]);
  return clauses.flat().length === parsedQuery.phrases.length
    ? parsedQuery
    : createParsedQuery(clauses);
}

/** Adds other ways to write the same words: forms, compounds, kana and digit grouping. */
export function addWordVariants(parsedQuery) {
  return addAlternatives(parsedQuery, (words, index) => {
    const word = words[index];
    // Both clauses of a pair get the joined word, so it satisfies them together.
    const joinedWords = listAdjacentPairs(words, index).map((pair) =>
      pair.join(""),
    );
    return [
      ...listWordForms(word).map((form) => createExactPhrase([form])),
      ...listSplitPhrases(word),
      ...joinedWords.flatMap((joined) => listInflectedPhrases([joined])),
      ...[word, ...joinedWords].map(createNumberPhrase).filter(Boolean),
      ...listKanaPhrases(parsedQuery.clauses[index]),
    ];
  });
}

export function addSynonyms(parsedQuery) {
  return addAlternatives(parsedQuery, (words, index) =>
    [[words[index]], ...listAdjacentPairs(words, index)]
      .flatMap(listSynonyms)
      .concat(listAgentForms(words[index]).map((form) => [form]))
      .flatMap(listInflectedPhrases),
  );
}

/** Adds the words of each topic that the query names. `strength` is "strong" or "weak". */
export function addTopicWords(parsedQuery, strength) {
  return addAlternatives(parsedQuery, (words, index) =>
    listTopicEntries(words[index], strength).flatMap(listInflectedPhrases),
  );
}
