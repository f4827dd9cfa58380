import {
  findBaseForm,
  hasNoun,
  hasWord,
  isActionVerb,
  isDateWord,
  isNounIn,
  isPastForm,
  isStatementWord,
  takeUntil,
} from "../tokens";
import {
  DETERMINERS,
  FILLERS,
  INCOMPLETE_WORDS,
  NEGATIONS,
  NON_ACTION_WORDS,
  PARTICLES,
  PREPOSITIONS,
  REMARK_WORDS,
  SUBJECTS,
  SUBORDINATORS,
} from "../wordLists/grammar";
import {
  APPOINTMENT_NOUNS,
  CHORE_NOUNS,
  COMPOUND_HEADS,
} from "../wordLists/nouns";
import {
  ACTION_VERBS,
  MESSAGE_VERBS,
  PRESENT_VERBS,
  STATE_VERBS,
  TENSELESS_VERBS,
  UNAMBIGUOUS_VERBS,
} from "../wordLists/verbs";
import { createIntent, isStatement, takeMainPart } from "./syntax";

const MAX_CONDITION_WORD_COUNT = 7;
const LOCATION_RECORD =
  /^put (?:the|my|our|\S+'s) .*\b(?:in|on|under|behind|inside) (?:the|my|our) (?!oven|dryer|wash|post|mail|bin|calendar|diary|car\b)/;
const PAST_REPORT =
  /^(?:read an? (?:great|good|\w+ing|really)|(?:cut|shut|split) my (?!hair|nails))/;
const IDIOM =
  /^(?:thank (?:god|goodness|you(?! card| note| letter| gift| email))|go (?:me|figure|away|team)|take (?:it easy|care$|a breath|a deep|it one|one day)|get (?:a grip|a life|it together|over|well)|do (?:i|you|we|they|not|people)|give (?:me|up)|make (?:it stop|sense)|look at (?:me|that|this)|see (?:you|ya)|help(?: me)?$|send help|leave me|bring it on|roll on|mind|long)\b/;
const STATE_VERB_ACTION =
  /^(?:stop (?:by|at|off|the)|be (?:at|in|there|home|ready|(?!feel|sleep|kidd|jok)\w+ing)|have (?:the|my|our) .*ed|have a (?:look|word|chat|shower))\b/;
const NON_VERB_LISTS = [
  DETERMINERS,
  FILLERS,
  INCOMPLETE_WORDS,
  NEGATIONS,
  PARTICLES,
  REMARK_WORDS,
  STATE_VERBS,
  SUBORDINATORS,
  NON_ACTION_WORDS,
];

/** An unlisted word before "the" or "my" is a verb: "torque the wheel nuts". */
function isUnlistedVerb([{ word }, object, ...rest]) {
  return (
    /^(?:the|my|our)$/.test(object?.word) &&
    rest.length > 0 &&
    /^[a-z]{3,}(?<!ing|ly|[^s]s)$/.test(word) &&
    !isPastForm(word) &&
    !isStatementWord(word) &&
    !NON_VERB_LISTS.some((words) => words.has(word)) &&
    !hasWord(rest, REMARK_WORDS) &&
    !isStatement(rest)
  );
}

/** Whether the words after a command's verb have a verb of their own: "(pick) up was chaos". */
function hasPredicate(tokens) {
  const words = takeUntil(
    tokens,
    ({ word, isAfterPause }) =>
      isAfterPause || SUBORDINATORS.has(word) || SUBJECTS.has(word),
  );
  return words.some(({ word }, index) => {
    if (
      /^(?:to|the|an?|my)$/.test(words[index - 1]?.word) ||
      /^(?:may|can|will|am)$/.test(word)
    )
      return false;
    const next = words[index + 1]?.word;
    const isPastVerb =
      /^(?:went|came|got|took|felt)$/.test(word) ||
      (isPastForm(word) &&
        (!next || PREPOSITIONS.has(next) || DETERMINERS.has(next)));
    return isStatementWord(word) || isPastVerb;
  });
}

function isCommand(body, text) {
  const [verb, object] = body;
  if (IDIOM.test(text)) return false;
  if (!isActionVerb(verb.word)) return isUnlistedVerb(body);
  if (!object || DETERMINERS.has(object.word)) return true;
  if (UNAMBIGUOUS_VERBS.has(verb.word))
    return !isStatementWord(body[PARTICLES.has(object.word) ? 2 : 1]?.word);
  if (MESSAGE_VERBS.has(verb.word) && /^(?:if|whether)$/.test(object.word))
    return true;
  // The rest could be a noun phrase: "print quality was poor", "call with Sam".
  if (object.word === "of" || COMPOUND_HEADS.has(object.word)) return false;
  if (object.word === "with" && isNounIn(APPOINTMENT_NOUNS, verb.word))
    return false;
  const lastWord = takeMainPart(body).findLast(
    ({ word }) => !isDateWord(word),
  )?.word;
  return !hasPredicate(body.slice(1)) && !REMARK_WORDS.has(lastWord);
}

/** "remind me to…", "I need to…", "Sam asked me to…", "I still haven't…" */
export function matchLeadIn({ types, body, text }) {
  const { word } = body[0];
  if (types.has("reminder"))
    return /^(?:why|never|not|you|i am|i'm)\b/.test(text)
      ? null
      : createIntent("action", body);
  if (types.has("obligation") && !types.has("omission")) {
    const isAction = !STATE_VERBS.has(word) || STATE_VERB_ACTION.test(text);
    return isAction && !IDIOM.test(text) && !/^(?:i|you|it|how)\b/.test(text)
      ? createIntent("action", body)
      : null;
  }
  if (types.has("omission")) {
    const verb = TENSELESS_VERBS.has(word) ? word : findBaseForm(word);
    const isAction =
      ACTION_VERBS.has(verb) &&
      !/^(?:see|eat|go|leave)$/.test(verb) &&
      !/\b(?:in (?:ages|years|days|weeks|months|a while)|since|this \w+ in)\b/.test(
        text,
      );
    return isAction
      ? createIntent("action", [{ text: verb, word: verb }, ...body.slice(1)])
      : null;
  }
  if (!isActionVerb(word) || IDIOM.test(text) || STATE_VERBS.has(word))
    return null;
  return createIntent(
    "action",
    body,
    types.has("plan") && types.size === 1 ? "date" : null,
  );
}

/** "book the dentist" */
export function matchCommand({ body, text }) {
  if (!isCommand(body, text)) return null;
  const isAmbiguous =
    LOCATION_RECORD.test(text) ||
    PAST_REPORT.test(text) ||
    (body.length === 1 &&
      !hasNoun(body, CHORE_NOUNS) &&
      !/^(?:vacuum|hoover|mop|study|pack|exercise|meditate|shower|tidy|clean)$/.test(
        text,
      ));
  return createIntent("action", body, isAmbiguous ? "date" : null);
}

/** "when I get home water the plants" */
export function matchConditionalCommand({ body, text }) {
  if (
    !/^(?:when|if|once|after|before) /.test(text) ||
    body.some(({ word }) => isPastForm(word) || word === "would")
  )
    return null;
  const hasCommand = body
    .slice(0, MAX_CONDITION_WORD_COUNT)
    .some(({ word }, index) => {
      if (index < 3 || !ACTION_VERBS.has(word)) return false;
      const before = body[index - 1].word;
      const isInCondition =
        (isStatementWord(before) && !PRESENT_VERBS.has(before)) ||
        /^(?:to|you|and)$/.test(before) ||
        DETERMINERS.has(before);
      return (
        !isInCondition &&
        (UNAMBIGUOUS_VERBS.has(word) || DETERMINERS.has(body[index + 1]?.word))
      );
    });
  return hasCommand ? createIntent("action", body) : null;
}
