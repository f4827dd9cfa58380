import { findIntent } from "./intent";

import {
  dropFillers,
  isDateWord,
  isPastForm,
  isStatementWord,
  joinWords,
  takeUntil,
} from "./tokens";
import {
  DETERMINERS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PREPOSITIONS,
} from "./wordLists/grammar";
import { TENSELESS_VERBS } from "./wordLists/verbs";

const MAX_TOPIC_WORD_COUNT = 5;
const TIME_OF_DAY = /\b(?:at|in)\b|\d(?:[ap]m|:)/;
const FOLLOW_UP =
  /^(?:do (?:it|that)|(?:has|needs) to be|(?:the )?deadline|(?:it's|it is|they're|they are|that's|is)? ?due|it (?:expires|closes|ends|runs out|(?:has|needs) to be)|(?:i told \S+ )?(?:he|she|they)(?:'d)? (?:needs?|wants?|have) (?:it|them))\b/;

/** Returns what `clause` is about: "the smoke alarm" in "the smoke alarm is chirping". */
function getTopic({ tokens }) {
  const words = dropFillers(tokens);
  const endsTopic = ({ word }) =>
    isStatementWord(word) ||
    isPastForm(word) ||
    isDateWord(word) ||
    /^(?:due|never|and)$/.test(word);
  const subject = takeUntil(words, endsTopic);
  const objectIndex = words.findLastIndex(
    ({ word }, index) =>
      /^(?:the|my|our)$/.test(word) ||
      (word === "a" && words[index - 1]?.word === "for"),
  );
  const isSubjectTopic =
    objectIndex === -1 || /^(?:the|my|our)$/.test(words[0].word);
  const topic = isSubjectTopic
    ? subject
    : takeUntil(words.slice(objectIndex), endsTopic);
  if (
    topic.length === 0 ||
    topic.length > MAX_TOPIC_WORD_COUNT ||
    OBJECT_PRONOUNS.has(topic.at(-1).word)
  )
    return [];
  const [first, ...rest] = topic;
  return [
    DETERMINERS.has(first.word) ? { ...first, text: first.word } : first,
    ...rest,
  ];
}

/** Returns the index of the pronoun in "file that" or "it needs a battery", or -1. */
function findPronounIndex({ type, body }) {
  if (type === "demand") return body[0].word === "it" ? 0 : -1;
  const index = /^(?:for|at|into|up|with)$/.test(body[1]?.word) ? 2 : 1;
  if (type !== "action" || !OBJECT_PRONOUNS.has(body[index]?.word)) return -1;
  const next = body[index + 1]?.word;
  const isDeterminer =
    !/^(?:it|them)$/.test(body[index].word) &&
    next !== undefined &&
    !PARTICLES.has(next) &&
    !PREPOSITIONS.has(next) &&
    !isDateWord(next);
  return isDeterminer ? -1 : index;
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
  const intents = clauses.map(({ parts, line }) =>
    findIntent(parts, line.section === "tasks"),
  );
  const isList = isTaskList(clauses, intents);
  return clauses.map((clause, index) => {
    const isEntry =
      isList &&
      clauses[index - 1]?.line !== clause.line &&
      (index > 0 || clause.line.isListEntry) &&
      !clause.line.text.endsWith(":");
    const intent =
      isEntry && intents[index]?.requirement !== null
        ? findIntent(clause.parts, true)
        : intents[index];
    if (!intent) return null;
    // Under a heading such as "Ideas", a bare action counts only with a date.
    if (clause.line.section === "other" && clause.parts.types.size === 0)
      return intent.type === "action"
        ? { ...intent, requirement: "date" }
        : null;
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

/** Returns the date words of a clause that only dates the to-do before it, or null: "the deadline is Friday", "do that today". */
function findFollowUpDate({ body, datePhrase }) {
  const text = joinWords(body);
  if (!FOLLOW_UP.test(text)) return null;
  const index = body.findIndex(
    ({ word }) => isDateWord(word) || PREPOSITIONS.has(word),
  );
  return index === -1 ? datePhrase : body.slice(index);
}

/** Adds `intent` to `state.suggestions`, with its pronoun resolved and the date that it inherits. */
function addSuggestion(state, intent, clause, previousClause) {
  const { previous, heading, suggestions } = state;
  const canResolve =
    previousClause?.line === clause.line && previous?.type !== "action";
  const resolved = canResolve ? resolvePronoun(intent, previousClause) : null;
  // "The form is due Friday, so send it" is one to-do.
  const isRestatement = resolved !== null && previous !== null;
  if (isRestatement) suggestions.pop();
  // "Tomorrow I must post the form and ring Sam" dates both.
  const sharedDay =
    previous && !clause.isSentenceStart ? previous.leadingDay : [];
  const hasLeadingDay =
    intent.datePhrase.length > 0 &&
    !TIME_OF_DAY.test(joinWords(intent.datePhrase));
  state.previous = {
    ...(resolved ?? intent),
    isReminderRequested:
      intent.isReminderRequested || heading?.isReminderRequested === true,
    leadingDay: hasLeadingDay ? intent.datePhrase : sharedDay,
    dateSources: [
      isRestatement ? previousClause.tokens : [],
      sharedDay,
      heading?.datePhrase ?? [],
    ],
    reminderPhrase: [],
  };
  suggestions.push(state.previous);
}

/**
 * Returns the intents of `clauses` in their context. Each gains `dateSources`, the
 * token lists of other clauses that can date it (a deadline, a heading), and
 * `reminderPhrase`, the date words of a separate "remind me".
 */
export function listSuggestions(clauses) {
  const intents = listIntents(clauses);
  const state = { suggestions: [], previous: null, heading: null };
  for (const [index, clause] of clauses.entries()) {
    const { previous } = state;
    const { parts } = clause;
    const { datePhrase } = parts;
    const isReminderRequested = parts.types.has("reminder");
    const isSameLine = clauses[index - 1]?.line === clause.line;
    const isScheduleOnly =
      (datePhrase.length > 0 || isReminderRequested) &&
      parts.body.every(({ word }) => OBJECT_PRONOUNS.has(word));
    const followUpDate =
      previous && isSameLine ? findFollowUpDate(parts) : null;

    if (isScheduleOnly && previous && isReminderRequested) {
      Object.assign(previous, {
        isReminderRequested,
        reminderPhrase: datePhrase,
      });
    } else if (
      isScheduleOnly &&
      previous &&
      (isSameLine || index === clauses.length - 1)
    ) {
      previous.dateSources.push(datePhrase);
    } else if (isScheduleOnly && isReminderRequested && clauses.length === 1) {
      addSuggestion(
        state,
        {
          type: "phrase",
          body: clause.tokens,
          datePhrase: [],
          requirement: "date",
          isReminderRequested,
        },
        clause,
      );
    } else if (isScheduleOnly) {
      state.heading = { datePhrase, isReminderRequested, line: clause.line };
      state.previous = null;
    } else if (followUpDate) {
      previous.dateSources.push(followUpDate);
    } else {
      if (intents[index])
        addSuggestion(state, intents[index], clause, clauses[index - 1]);
      else state.previous = null;
      // Only a date on a line of its own applies to more than the next clause.
      if (state.heading?.line === clause.line) state.heading = null;
    }
  }
  return state.suggestions;
}
