import { findIntent } from "./intent";
import { parseLeadIns } from "./leadIns";
import {
  dropFillers,
  isDateWord,
  isPastForm,
  isStatementWord,
  joinWords,
  takeUntil,
} from "./tokens";
import { OBJECT_PRONOUNS, PARTICLES, PREPOSITIONS } from "./wordLists/grammar";
import { TENSELESS_VERBS } from "./wordLists/verbs";

const MAX_TOPIC_WORD_COUNT = 5;
const DEADLINE_REMARK =
  /^(?:(?:the )?deadline|(?:it's|it is|they're|they are|that's|is)? ?due|it (?:expires|closes|ends|runs out|(?:has|needs) to be)|(?:i told \S+ )?(?:he|she|they)(?:'d)? (?:needs?|wants?|have) (?:it|them))\b/;

/** Returns what `clause` is about: "the smoke alarm" in "the smoke alarm is chirping". */
function getTopic(clause) {
  const words = dropFillers(clause.tokens);
  const topic = takeUntil(
    words,
    ({ word }) =>
      isStatementWord(word) ||
      isPastForm(word) ||
      isDateWord(word) ||
      word === "due",
  );
  const isNounPhrase =
    topic.length > 0 &&
    topic.length <= MAX_TOPIC_WORD_COUNT &&
    !OBJECT_PRONOUNS.has(topic.at(-1).word);
  if (!isNounPhrase) return [];
  const [first, ...rest] = topic;
  return [
    /^(?:the|my|our)$/.test(first.word)
      ? { ...first, text: first.word }
      : first,
    ...rest,
  ];
}

/** Returns the index of the pronoun in "file that" or "it needs a battery", or -1. */
function findPronounIndex({ type, body }) {
  if (type === "demand") return body[0].word === "it" ? 0 : -1;
  if (type !== "action" || !OBJECT_PRONOUNS.has(body[1]?.word)) return -1;
  const next = body[2]?.word;
  const isDeterminer =
    !/^(?:it|them)$/.test(body[1].word) &&
    next !== undefined &&
    !PARTICLES.has(next) &&
    !PREPOSITIONS.has(next) &&
    !isDateWord(next);
  return isDeterminer ? -1 : 1;
}

/** Returns `intent` with its pronoun replaced by the topic of `previousClause`, or null if there is none. */
function resolvePronoun(intent, previousClause) {
  const isBackReference = /^\S+ (?:by|before) then$/.test(
    joinWords(intent.body),
  );
  const index = isBackReference ? 1 : findPronounIndex(intent);
  if (index === -1 || !previousClause) return null;
  const topic = getTopic(previousClause);
  if (topic.length === 0) return null;
  const rest = isBackReference ? [] : intent.body.slice(index + 1);
  return {
    ...intent,
    body: [...intent.body.slice(0, index), ...topic, ...rest],
  };
}

/** Whether `clause` continues a story: "Went to the park. Read a book." */
function isNarration(clause, previousClause) {
  return (
    TENSELESS_VERBS.has(clause.tokens[0].word) &&
    previousClause?.line === clause.line &&
    previousClause.tokens.slice(0, 2).some(({ word }) => isPastForm(word))
  );
}

/** The lines in which every noun phrase is a to-do: those under a task heading, or short ones among to-dos. */
function isTaskList(clauses, intents) {
  const lineCount = new Set(clauses.map(({ line }) => line)).size;
  const todoCount = intents.filter(
    (intent) => intent?.requirement === null,
  ).length;
  return (
    lineCount >= 3 &&
    clauses.length <= lineCount * 1.5 &&
    todoCount >= lineCount / 2
  );
}

function listIntents(clauses) {
  const intents = clauses.map(({ tokens, line }) =>
    findIntent(tokens, line.section === "tasks"),
  );
  const isList = isTaskList(clauses, intents);
  return clauses.map((clause, index) => {
    const isEntry =
      isList &&
      clauses[index - 1]?.line !== clause.line &&
      (index > 0 || clause.line.isListEntry) &&
      !clause.line.text.endsWith(":");
    const intent = isEntry ? findIntent(clause.tokens, true) : intents[index];
    if (!intent) return null;
    if (clause.line.section === "other")
      return parseLeadIns(clause.tokens).types.size > 0 ? intent : null;
    if (
      clause.isQuestion &&
      intent.type !== "action" &&
      intent.requirement === null &&
      intent.type !== "shortage"
    )
      return null;
    return isNarration(clause, clauses[index - 1])
      ? { ...intent, requirement: "date" }
      : intent;
  });
}

/**
 * Returns the intents of `clauses` in their context. Each gains `dateSources`, the
 * token lists of other clauses that can date it ("the deadline is Friday", a heading),
 * and `reminderPhrase`, the date words of a separate "remind me".
 */
export function listCandidates(clauses) {
  const intents = listIntents(clauses);
  const candidates = [];
  let previous = null;
  let heading = null;
  for (const [index, clause] of clauses.entries()) {
    const previousClause = clauses[index - 1];
    const { types, datePhrase, body } = parseLeadIns(clause.tokens);
    const isReminderRequested = types.has("reminder");
    const isSameLine = previousClause?.line === clause.line;
    const hasNoContent = body.every(({ word }) => OBJECT_PRONOUNS.has(word));

    if (hasNoContent && isReminderRequested && previous) {
      Object.assign(previous, {
        isReminderRequested,
        reminderPhrase: datePhrase,
      });
    } else if (hasNoContent && (datePhrase.length > 0 || isReminderRequested)) {
      const isTrailing =
        previous && (isSameLine || index === clauses.length - 1);
      if (isTrailing) previous.dateSources.push(datePhrase);
      else
        [heading, previous] = [
          { datePhrase, isReminderRequested, line: clause.line },
          null,
        ];
    } else if (
      previous &&
      isSameLine &&
      DEADLINE_REMARK.test(joinWords(dropFillers(clause.tokens)))
    ) {
      previous.dateSources.push(
        clause.tokens.slice(
          clause.tokens.findIndex(
            ({ word }) => isDateWord(word) || PREPOSITIONS.has(word),
          ),
        ),
      );
    } else if (intents[index]) {
      const isAfterAction = previous?.type === "action";
      const resolved =
        isSameLine && !isAfterAction
          ? resolvePronoun(intents[index], previousClause)
          : null;
      // "The form is due Friday, so send it" is one to-do.
      const isRestatement = resolved && previous !== null;
      if (isRestatement) candidates.pop();
      const dateSources = [
        isRestatement && previousClause.tokens,
        heading?.datePhrase,
      ].filter(Boolean);
      previous = {
        ...(resolved ?? intents[index]),
        dateSources,
        reminderPhrase: [],
      };
      previous.isReminderRequested ||= heading?.isReminderRequested === true;
      candidates.push(previous);
      // Only a line of its own dates more than the next clause.
      if (heading?.line === clause.line) heading = null;
    } else {
      previous = null;
      if (heading?.line === clause.line) heading = null;
    }
  }
  return candidates;
}
