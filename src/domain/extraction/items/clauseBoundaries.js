import { findIntent } from "./intent";
import { isStatement } from "./intentRules/syntax";
import { parseLeadIns } from "./leadIns";
import {
  hasNoun,
  hasWord,
  isActionVerb,
  isDateWord,
  isPastForm,
  isStatementWord,
  joinWords,
  takeUntil,
} from "./tokens";
import { createWordSet } from "./wordLists/createWordSet";
import {
  DETERMINERS,
  FILLERS,
  INCOMPLETE_WORDS,
  NEGATIONS,
  PARTICLES,
  PREPOSITIONS,
  STRONG_CONNECTORS,
  SUBJECTS,
  SUBORDINATORS,
  WEAK_CONNECTORS,
} from "./wordLists/grammar";
import { APPOINTMENT_NOUNS, PERSON_NOUNS } from "./wordLists/nouns";
import {
  ACTION_VERBS,
  AUXILIARY_VERBS,
  MESSAGE_VERBS,
  PRODUCT_VERBS,
  SHOPPING_VERBS,
  TENSELESS_VERBS,
  UNAMBIGUOUS_VERBS,
} from "./wordLists/verbs";

const OBLIGATION_WORDS = createWordSet(
  "don't gotta have must need ought remember remind should",
);
const SUBJECT_STARTS = createWordSet("it my our the");
const REPORTING_WORD =
  /^(?:asked|do|did|glad|hope|promised|said|says|sure|told|wish|should|can|could|would)$/;
// The rules read this many words on each side of a boundary, which keeps splitting linear.
const CONTEXT_WORD_COUNT = 20;

const isConnector = (word) =>
  WEAK_CONNECTORS.has(word) || STRONG_CONNECTORS.has(word);

/** "the rhubarb is", "Tom wants": a short subject and its verb. */
function startsWithSubject(next) {
  const subject = takeUntil(
    next.slice(0, 5),
    ({ word }, index) =>
      isStatementWord(word) ||
      (index > 0 && /^(?:said|asked|told|need|want)$/.test(word)),
  );
  return (
    subject.length < Math.min(5, next.length) &&
    !SUBJECTS.has(next[subject.length].word) &&
    subject.every(
      ({ word, isAfterPause }, index) =>
        !isConnector(word) &&
        !SUBORDINATORS.has(word) &&
        !PREPOSITIONS.has(word) &&
        (index === 0 || (!isAfterPause && !DETERMINERS.has(word))),
    )
  );
}

/** "if I have to", "she said I should", "I don't think I need to", "tell Sam I am late" */
function expectsEmbeddedClause({ previous, body }) {
  const lastWords = joinWords(previous.slice(-3));
  if (/\b(?:remembered|reali[sz]ed) that$/.test(lastWords)) return false;
  const { word } = previous.at(-1);
  return (
    SUBORDINATORS.has(word) ||
    REPORTING_WORD.test(word) ||
    /(?:(?:told|promised) \S+|(?:n't|not) (?:think|like|mean)|feel like)$/.test(
      lastWords,
    ) ||
    (MESSAGE_VERBS.has(body[0].word) &&
      ((body.length === 2 && /^(?:tell|text|remind)$/.test(body[0].word)) ||
        word === "know"))
  );
}

/** Whether the verb at the start of `next` begins a to-do of its own. */
function startsAction({ previous, parts, body, next, isJoined, isAfterPause }) {
  const [verb, object] = next;
  if (!isActionVerb(verb.word)) return false;
  const isAfterAction = findIntent(parts)?.type === "action";
  if (!object)
    return (
      isAfterAction &&
      (isJoined || isAfterPause) &&
      body.length > 1 &&
      !SHOPPING_VERBS.has(body[0].word) &&
      /^(?:vacuum|hoover|mop|shower|study|pack|stretch)$/.test(verb.word)
    );
  // "wash and dry the sheets", "find the form and send it"
  if (
    isAfterAction &&
    (body.length === 1 || /^(?:it|them|him)$/.test(object.word))
  )
    return false;
  const isClearVerb =
    UNAMBIGUOUS_VERBS.has(verb.word) ||
    DETERMINERS.has(object.word) ||
    PERSON_NOUNS.has(object.word) ||
    (PARTICLES.has(object.word) && !PREPOSITIONS.has(object.word));
  if (isJoined || isAfterPause) {
    if (isAfterAction)
      return (
        isClearVerb ||
        !SHOPPING_VERBS.has(body[0].word) ||
        !PRODUCT_VERBS.has(verb.word)
      );
    // The verb continues "I like to sit and read" or "don't stop and chat".
    const sharesSubject = previous.some(({ word }) =>
      /^(?:to|i|we|you|they|can|could|would|will|don't|never)$/.test(word),
    );
    return (
      (isAfterPause && !isJoined
        ? !previous.some(({ word }) => word === "to" || word === "don't")
        : !sharesSubject) && !TENSELESS_VERBS.has(verb.word)
    );
  }
  const { word: lastWord } = previous.at(-1);
  const hasObject = body.slice(1).some(({ word }) => !PARTICLES.has(word));
  const isCommonVerb =
    /^(?:book|call|email|text|ring|order|clean|return|print|wash)$/.test(
      verb.word,
    ) &&
    !PREPOSITIONS.has(object.word) &&
    !isDateWord(object.word) &&
    !isConnector(object.word) &&
    !DETERMINERS.has(previous.at(-2)?.word);
  return (
    isAfterAction &&
    hasObject &&
    (isClearVerb || isCommonVerb) &&
    !DETERMINERS.has(lastWord) &&
    !SUBJECTS.has(lastWord) &&
    !AUXILIARY_VERBS.has(lastWord) &&
    !lastWord.endsWith("'s") &&
    !/^(?:help|let|make)$/.test(body[0].word) &&
    !hasWord(body, SUBORDINATORS)
  );
}

/** "so tired need to sleep", but not "the kids need to sleep" or "I don't need to". */
function startsObligation({ previous, body, next, isJoined, isAfterPause }) {
  if (!OBLIGATION_WORDS.has(next[0].word)) return false;
  if (parseLeadIns(next).types.size === 0 && next[0].word !== "need")
    return false;
  if (isJoined || isAfterPause || /^(?:don't|remind)$/.test(next[0].word))
    return true;
  const { word } = previous.findLast((token) => !FILLERS.has(token.word));
  const hasSubject =
    SUBJECTS.has(word) ||
    NEGATIONS.has(word) ||
    AUXILIARY_VERBS.has(word) ||
    SUBORDINATORS.has(word) ||
    /^(?:you|people|someone|even|longer)$/.test(word);
  return (
    !hasSubject &&
    (isStatement(body) || ACTION_VERBS.has(body[0].word) || isDateWord(word))
  );
}

/** "call mum, dentist on Friday", "vet at 3 and yoga at 6" */
function startsAppointment({ body, next, isJoined, isAfterPause }) {
  const phrase = takeUntil(next.slice(0, 6), ({ word }) => isConnector(word));
  const hasDate = (tokens) => tokens.some(({ word }) => isDateWord(word));
  return (
    (isJoined || isAfterPause) &&
    !isDateWord(next[0].word) &&
    hasNoun(phrase.slice(0, 2), APPOINTMENT_NOUNS) &&
    hasDate(phrase) &&
    (!isJoined || hasDate(body) || isStatement(body))
  );
}

function startsStatement(boundary) {
  const { previous, body, next, isJoined, isAfterPause } = boundary;
  const { word } = next[0];
  if (isJoined || isAfterPause)
    return (
      SUBJECTS.has(word) ||
      /^(?:it|out|no|running)$/.test(word) ||
      (isPastForm(word) && isStatement(body)) ||
      startsWithSubject(next)
    );
  const hasSubject =
    SUBJECTS.has(word) ||
    (SUBJECT_STARTS.has(word) &&
      body.length > 1 &&
      !PARTICLES.has(previous.at(-1).word) &&
      startsWithSubject(next));
  return hasSubject && !expectsEmbeddedClause(boundary);
}

/** Whether a new clause starts at `next`, which follows `clause` and its trailing connectors. */
function isBoundary(clause, connectors, next) {
  const previous = clause.slice(-CONTEXT_WORD_COUNT);
  const parts = parseLeadIns(clause.slice(0, CONTEXT_WORD_COUNT));
  const { types, body } = parts;
  const isJoined = connectors.some(({ word }) => isConnector(word));
  if (body.length === 0) return types.has("reminder") && isJoined;
  if (connectors.some(({ word }) => STRONG_CONNECTORS.has(word))) return true;
  const isAfterPause = (connectors[0] ?? next[0]).isAfterPause;

  const boundary = {
    previous: [...previous, ...(isJoined ? [] : connectors)],
    parts,
    body,
    next,
    isJoined,
    isAfterPause,
  };
  return [
    startsObligation,
    startsAction,
    startsStatement,
    startsAppointment,
  ].some((startsClause) => startsClause(boundary));
}

/** A cheap test that every boundary passes. */
function canStartClause(tokens, index, connectors) {
  if (connectors.some(({ word }) => isConnector(word))) return true;
  const { word, isAfterPause } = tokens[index];
  const last = tokens[index - connectors.length - 1];
  if (INCOMPLETE_WORDS.has(last.word) && !last.text.endsWith(",")) return false;
  if (
    isAfterPause ||
    connectors.length > 0 ||
    SUBJECTS.has(word) ||
    OBLIGATION_WORDS.has(word)
  )
    return true;
  if (ACTION_VERBS.has(word))
    return (
      (!SUBJECTS.has(last.word) &&
        !ACTION_VERBS.has(tokens[index + 1]?.word)) ||
      UNAMBIGUOUS_VERBS.has(word)
    );
  return (
    SUBJECT_STARTS.has(word) &&
    startsWithSubject(tokens.slice(index, index + 5))
  );
}

/**
 * Whether a new clause starts at `tokens[index]`. `clause` holds the tokens of the
 * current clause, and `connectors` the fillers that follow them.
 */
export function isClauseStart(tokens, index, clause, connectors) {
  return (
    canStartClause(tokens, index, connectors) &&
    isBoundary(
      clause,
      connectors,
      tokens.slice(index, index + CONTEXT_WORD_COUNT),
    )
  );
}
