import { parseLeadIns } from "./leadIns";
import {
  findBaseForm,
  hasNoun,
  hasWord,
  isActionVerb,
  isDateWord,
  isNounIn,
  isPastForm,
  isStatementWord,
  joinWords,
  takeDatePhrase,
  takeUntil,
} from "./tokens";
import {
  DETERMINERS,
  NEGATIONS,
  PREPOSITIONS,
  REMARK_WORDS,
  SUBORDINATORS,
} from "./wordLists/grammar";
import {
  ABSTRACT_NOUNS,
  APPOINTMENT_NOUNS,
  CHORE_NOUNS,
  SUPPLY_NOUNS,
} from "./wordLists/nouns";
import {
  ACTION_VERBS,
  MESSAGE_VERBS,
  STATE_VERBS,
  TENSELESS_VERBS,
  UNAMBIGUOUS_VERBS,
} from "./wordLists/verbs";

// An intent is decided by the first words of a clause.
const MAX_INSPECTED_WORD_COUNT = 20;
const MAX_PHRASE_WORD_COUNT = 6;

const SHORTAGE =
  /^(?:(?:i|we)(?:'m|'re|'ve| am| are| have)? )?((?:(?:almost|nearly|all|totally|completely|running|run|ran) )*(?:out of|low on)|no more|need(?: more| some| new| an?)?) /;
const LOCATION_RECORD =
  /^put (?:the|my|our|\S+'s) .*\b(?:in|on|under|behind|inside) (?:the|my|our) (?!oven|dryer|wash|post|mail|bin|calendar|diary|car\b)/;
const IDIOM =
  /^(?:thank (?:god|goodness|you(?! card| note| letter| gift| email))|go (?:me|figure|away|team)|take (?:it easy|care$|a breath|a deep|it one|one day)|get (?:a grip|a life|it together|over|well)|do (?:i|you|we|they|not|people)|give (?:me|up)|make (?:it stop|sense)|look at (?:me|that|this)|see (?:you|ya)|help(?: me)?$|send help|leave me|bring it on|roll on|mind|long)\b/;
const UPKEEP =
  /\b(?:needs?|could do with|wants) (?:\w+ing|\w+ed|to be \w+|to go|an?|new|more|her|his|its|their|some|the)\b|\bto be (?:paid|sent|done|\w+ed)\b|\b(?:overdue|due (?:an?|for))\b/;
const DEADLINE =
  /\b(?:due|deadline|expires?|expiring|renews|runs out|(?:trial|offer|sale|warranty|lease|contract|subscription|registration|applications?|entries) (?:ends?|closes?))\b|\b(?:wants?|needs?|expects?)\b.* by\b|\bneeds? (?:the|my|an?)\b|\bwants? (?:the|my)\b/;
const OWN_APPOINTMENT =
  /^(?:(?:i|we)(?:'ve| have)(?: got)?|(?:i|we) got|have|got|there's|(?:i|we)(?:'m|'re| am| are)(?= \w+ing| at)|it's(?= \S+'s))(?: an?| the| my| that)? /;

const createIntent = (type, body, requirement = null) => ({
  type,
  body,
  requirement,
});
const dropMatch = (tokens, text) => tokens.slice(text.split(" ").length - 1);

/** Returns the words before a subordinate clause, an infinitive or a pause. */
function takeMainPart(tokens) {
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

function isCommand(body, text) {
  const [verb, object] = body;
  if (!isActionVerb(verb.word) || IDIOM.test(text)) return false;
  if (!object) return true;
  if (UNAMBIGUOUS_VERBS.has(verb.word) && !isStatementWord(object.word))
    return true;
  if (
    DETERMINERS.has(object.word) ||
    (MESSAGE_VERBS.has(verb.word) && /^(?:if|whether)$/.test(object.word))
  )
    return true;
  // The rest could be a noun phrase: "print quality was poor", "call with Sam".
  if (/^(?:of|today|again)$/.test(object.word) && hasWord(body, REMARK_WORDS))
    return false;
  if (
    object.word === "of" ||
    (object.word === "with" && isNounIn(APPOINTMENT_NOUNS, verb.word))
  )
    return false;
  const rest = takeMainPart(body).slice(1);
  const hasTense = rest.some(
    ({ word }, index) =>
      (isStatementWord(word) && word !== "may" && !/^(?:i|we)\b/.test(word)) ||
      (isPastForm(word) &&
        (index === rest.length - 1
          ? true
          : /^(?:went|came|got|took|felt|made)$/.test(word) ||
            PREPOSITIONS.has(rest[index + 1].word) ||
            DETERMINERS.has(rest[index + 1].word))),
  );
  return !hasTense && !REMARK_WORDS.has(rest.at(-1)?.word);
}

/** "remind me to…", "I need to…", "Sam asked me to…", "I still haven't…" */
function matchLeadIn({ types, body, text }) {
  const { word } = body[0];
  if (types.has("reminder"))
    return /^(?:why|never|not|you|i am|i'm)\b/.test(text)
      ? null
      : createIntent("action", body);
  if (types.has("obligation")) {
    const isAction =
      !STATE_VERBS.has(word) || /^stop (?:by|at|off|the)\b/.test(text);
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
  return createIntent("action", body, types.has("commitment") ? null : "date");
}

/** "book the dentist" */
function matchCommand({ body, text }) {
  if (!isCommand(body, text)) return null;
  const isAmbiguous =
    LOCATION_RECORD.test(text) ||
    (body.length === 1 &&
      !hasNoun(body, CHORE_NOUNS) &&
      !/^(?:vacuum|hoover|mop|study|pack|exercise|meditate|shower|tidy|clean)$/.test(
        text,
      ));
  return createIntent("action", body, isAmbiguous ? "date" : null);
}

/** "we're out of milk", "need new tyres" */
function matchShortage({ body, text }) {
  const match = SHORTAGE.exec(text);
  if (!match) return null;
  const supply = takeMainPart(dropMatch(body, match[0]));
  const isSupply =
    supply.length > 0 &&
    supply[0].word !== "to" &&
    !hasNoun(supply.slice(0, 3), ABSTRACT_NOUNS) &&
    (match[1] !== "no more" || hasNoun(supply, SUPPLY_NOUNS));
  return isSupply
    ? createIntent(
        "shortage",
        dropMatch(body, match[0].slice(0, -match[1].length - 1)),
      )
    : null;
}

/** "the gate needs oiling", "rent due Friday", "Sam wants the draft by May" */
function matchDemand({ body, text }) {
  if (
    hasWord(takeMainPart(body), NEGATIONS) ||
    /^(?:i|you|everyone|everybody|someone|people)\b|\b(?:was|were|due to|baby (?:is )?due)\b/.test(
      text,
    )
  )
    return null;
  const upkeep = UPKEEP.exec(text);
  const isUpkeep =
    upkeep !== null &&
    !hasNoun(body.slice(-2), ABSTRACT_NOUNS) &&
    !/\bwants (?!\w+ing)/.test(upkeep[0]) &&
    !/^(?:the world|my (?:brain|body|soul|heart))/.test(text);
  if (isUpkeep) return createIntent("demand", body);
  return DEADLINE.test(text)
    ? createIntent(
        "demand",
        body,
        /\bdue$/.test(text) && !isStatement(body) ? null : "date",
      )
    : null;
}

/** "I have the dentist on Friday", "the meeting is at 3" */
function matchAppointment({ body, text }) {
  if (
    hasWord(body, NEGATIONS) ||
    /\b(?:was|were|had|went|cancell?ed|would|usually|always)\b/.test(text)
  )
    return null;
  const isNamed = hasNoun(body, APPOINTMENT_NOUNS);
  const own = OWN_APPOINTMENT.exec(text);
  if (
    own &&
    (isNamed ||
      /^(?:meeting|seeing|picking|flying|working)/.test(
        text.slice(own[0].length),
      ))
  )
    return createIntent(
      "appointment",
      dropMatch(body, own[0]),
      hasWord(body, REMARK_WORDS) ? "time" : "date",
    );
  if (!isStatement(body) || /^(?:i|it|he|she|they)\b/.test(text)) return null;
  const subject = takeUntil(
    body,
    ({ word }) => isStatementWord(word) || isPastForm(word),
  );
  const predicate = joinWords(body.slice(subject.length, subject.length + 4));
  const isScheduled =
    /^(?:(?:is|are|has been|got|will be) )?(?:now )?(?:moved|booked|rescheduled|confirmed|scheduled|changed|pushed|coming|comes|starts|arrives|leaves|goes in|has|have)\b/.test(
      predicate,
    ) ||
    (/^(?:is|are)\b/.test(predicate) &&
      takeDatePhrase(body.slice(subject.length + 1)).length > 0);
  if (!isScheduled) return null;
  return createIntent(
    "appointment",
    body,
    hasNoun(subject, APPOINTMENT_NOUNS) ? "date" : "time",
  );
}

/** "dentist Friday 3pm", "student loan payment", "milk" */
function matchNounPhrase({ body, datePhrase, isTaskList }) {
  if (
    isStatement(body) ||
    hasWord(body, NEGATIONS) ||
    SUBORDINATORS.has(body[0].word) ||
    /^(?:https?|www)\b/.test(body[0].word)
  )
    return null;
  const isRemark =
    hasWord(body, REMARK_WORDS) ||
    (body[0].word.endsWith("ing") &&
      !hasNoun(body.slice(0, 1), APPOINTMENT_NOUNS) &&
      !hasNoun(body.slice(0, 1), CHORE_NOUNS));
  if (isRemark)
    return hasNoun(body, APPOINTMENT_NOUNS)
      ? createIntent("appointment", body, "time")
      : null;
  const words = body.filter(({ word }) => !isDateWord(word));
  const hasDate = datePhrase.length > 0 || words.length < body.length;
  const isNamed = hasNoun(body, APPOINTMENT_NOUNS);
  const isShort = words.length <= MAX_PHRASE_WORD_COUNT;
  const isChore =
    isShort &&
    !DETERMINERS.has(body[0].word) &&
    !body.some(({ word }) => /\d{3}/.test(word) && !isNamed) &&
    (hasNoun(body, CHORE_NOUNS) ||
      (hasNoun(body.slice(-1), SUPPLY_NOUNS) && words.length <= 4) ||
      /^(?:buy|cancel|renew)$/.test(body.at(-1).word));
  if (isTaskList || isChore)
    return createIntent(isNamed ? "appointment" : "phrase", body);
  if (isNamed) return createIntent("appointment", body, "date");
  return hasDate && isShort
    ? createIntent(
        "appointment",
        body,
        DETERMINERS.has(body[0].word) ? "time" : "date",
      )
    : null;
}

const RULES = [
  matchCommand,
  matchShortage,
  matchDemand,
  matchAppointment,
  matchNounPhrase,
];

/**
 * Returns `{ type, body, requirement, datePhrase, isReminderRequested }` if the clause
 * `tokens` can state a to-do, else null. `requirement` names what its schedule must
 * have for that: "date", "time" or null. In a list of tasks
 * (`isTaskList`), any noun phrase is a to-do.
 */
export function findIntent(tokens, isTaskList = false) {
  const { types, datePhrase, body } = parseLeadIns(tokens);
  if (body.length === 0) return null;
  const text = joinWords(body.slice(0, MAX_INSPECTED_WORD_COUNT));
  const hasLabel = types.delete("label");
  const clause = {
    types,
    body,
    text,
    datePhrase,
    isTaskList: isTaskList || hasLabel,
  };
  const intent =
    types.size > 0
      ? matchLeadIn(clause)
      : RULES.reduce((match, rule) => match ?? rule(clause), null);
  return (
    intent && {
      ...intent,
      datePhrase,
      isReminderRequested: types.has("reminder"),
    }
  );
}
