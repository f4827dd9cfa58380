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
  FILLERS,
  INCOMPLETE_WORDS,
  NEGATIONS,
  NON_ACTION_WORDS,
  PARTICLES,
  PREPOSITIONS,
  REMARK_WORDS,
  SUBJECTS,
  SUBORDINATORS,
} from "./wordLists/grammar";
import {
  ABSTRACT_NOUNS,
  APPOINTMENT_NOUNS,
  CHORE_NOUNS,
  COMPOUND_HEADS,
  LEISURE_NOUNS,
  SUPPLY_NOUNS,
} from "./wordLists/nouns";
import {
  ACTION_VERBS,
  AUXILIARY_VERBS,
  MESSAGE_VERBS,
  PRESENT_VERBS,
  STATE_VERBS,
  TENSELESS_VERBS,
  UNAMBIGUOUS_VERBS,
} from "./wordLists/verbs";

// An intent is decided by the first words of a clause.
const MAX_INSPECTED_WORD_COUNT = 20;
const MAX_PHRASE_WORD_COUNT = 6;
const MAX_CONDITION_WORD_COUNT = 7;

const SHORTAGE =
  /^(?:(?:i|we)(?:'m|'re|'ve| am| are| have)? )?((?:(?:almost|nearly|all|totally|completely|running|run|ran) )*(?:out of|low on)|no more|need(?: more| some| new| an?)?) /;
const SHORTAGE_REMARK =
  /\b(?:running (?:low|out)|(?:almost|nearly) (?:out|empty|gone))$|^(?:\S+ ){0,2}\S*(?:'s|is|are) out of (?!the |my |this )|\bno \S+(?: \S+)? left$|^(?:i |we )?(?:still )?owe /;
const LOCATION_RECORD =
  /^put (?:the|my|our|\S+'s) .*\b(?:in|on|under|behind|inside) (?:the|my|our) (?!oven|dryer|wash|post|mail|bin|calendar|diary|car\b)/;
const PAST_REPORT =
  /^(?:read an? (?:great|good|\w+ing|really)|(?:cut|shut|split) my (?!hair|nails))/;
const IDIOM =
  /^(?:thank (?:god|goodness|you(?! card| note| letter| gift| email))|go (?:me|figure|away|team)|take (?:it easy|care$|a breath|a deep|it one|one day)|get (?:a grip|a life|it together|over|well)|do (?:i|you|we|they|not|people)|give (?:me|up)|make (?:it stop|sense)|look at (?:me|that|this)|see (?:you|ya)|help(?: me)?$|send help|leave me|bring it on|roll on|mind|long)\b/;
const STATE_VERB_ACTION =
  /^(?:stop (?:by|at|off|the)|be (?:at|in|there|home|ready)|have (?:the|my|our) .*ed|have a (?:look|word|chat|shower))\b/;
const UPKEEP =
  /\b(?:needs?|could do with|wants?) (?:\w+ing|\w+ed|to be \w+|to go|an?|new|more|her|his|its|their|some|the)\b|\bto be (?:paid|sent|done|\w+ed)\b|\b(?:overdue|due (?:an?|for))\b/;
const CHORE_PHRASE =
  /\b(?:buy|cancel|renew)$|^new .* for |^\S+ (?:about|re) (?:the|my) /;
const DEADLINE =
  /\b(?:due|deadline|expires?|expiring|renews|runs out|(?:trial|offer|sale|warranty|lease|contract|subscription|registration|applications?|entries) (?:ends?|closes?))\b|\b(?:wants?|needs?|expects?)\b.* by\b|\bneeds? (?:the|my|an?)\b|\bwants? (?:the|my)\b/;
const OWN_APPOINTMENT =
  /^(?:(?:i|we)(?:'ve| have)(?: got)?|(?:i|we) got|have|got|there's|(?:i|we)(?:'m|'re| am| are)(?= \w+ing| at)|it's(?= \S+'s))(?: an?| the| my| that)? /;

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
function matchLeadIn({ types, body, text }) {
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
function matchCommand({ body, text }) {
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
function matchConditionalCommand({ body, text }) {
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

/** "we're out of milk", "need new tyres" */
function matchShortage({ body, text }) {
  const match = SHORTAGE.exec(text);
  if (!match)
    return SHORTAGE_REMARK.test(text) && !hasNoun(body, ABSTRACT_NOUNS)
      ? createIntent("shortage", body)
      : null;
  const supply = takeMainPart(dropMatch(body, match[0]));
  const isSupply =
    supply.length > 0 &&
    !/^(?:to|the|my|this|here|there)$/.test(supply[0].word) &&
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
    /^(?:i|you|they|everyone|everybody|someone|people)\b|\b(?:was|were|due to|baby (?:is )?due)\b/.test(
      text,
    )
  )
    return null;
  const upkeep = UPKEEP.exec(text);
  const isUpkeep =
    upkeep !== null &&
    !hasNoun(body.slice(-2), ABSTRACT_NOUNS) &&
    !/\bwants? (?!\w+ing)/.test(upkeep[0]) &&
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

const getAppointmentRequirement = (body) =>
  hasNoun(body, LEISURE_NOUNS) ? "laterDate" : "date";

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
      hasWord(body, REMARK_WORDS) ? "time" : getAppointmentRequirement(body),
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

const countContentWords = (tokens) =>
  tokens.filter(({ word }) => !isDateWord(word)).length;

/** "student loan payment", "milk", "new tyres for the van", but not "order number 88123". */
function isChore(body, text) {
  const wordCount = countContentWords(body);
  const isRecord = /\d{3}/.test(text) || hasWord(body, COMPOUND_HEADS);
  const isActivity =
    body[0].word.endsWith("ing") &&
    !hasNoun(body.slice(0, 1), CHORE_NOUNS) &&
    !hasNoun(body.slice(0, 1), APPOINTMENT_NOUNS);
  if (
    wordCount > MAX_PHRASE_WORD_COUNT ||
    isRecord ||
    isActivity ||
    DETERMINERS.has(body[0].word)
  )
    return false;
  return (
    hasNoun(body, CHORE_NOUNS) ||
    CHORE_PHRASE.test(text) ||
    (wordCount <= 4 && hasNoun(body.slice(-1), SUPPLY_NOUNS))
  );
}

/** "dentist Friday 3pm", "student loan payment", "milk" */
function matchNounPhrase({ body, text, datePhrase, isTaskList }) {
  const { word: firstWord } = body[0];
  if (
    isStatement(body) ||
    hasWord(body, NEGATIONS) ||
    SUBORDINATORS.has(firstWord) ||
    /^(?:https?|www)\b/.test(text)
  )
    return null;
  const isNamed = hasNoun(body, APPOINTMENT_NOUNS);
  if (hasWord(body, REMARK_WORDS))
    return isNamed ? createIntent("appointment", body, "time") : null;
  if (isTaskList || isChore(body, text))
    return createIntent(isNamed ? "appointment" : "phrase", body);
  if (PREPOSITIONS.has(firstWord)) return null;
  if (isNamed)
    return createIntent("appointment", body, getAppointmentRequirement(body));
  if (firstWord.endsWith("ing"))
    return /\wday\b|tomorrow/.test(text.replace("today", ""))
      ? createIntent("appointment", body, "time")
      : null;
  const hasDate =
    datePhrase.length > 0 || body.some(({ word }) => isDateWord(word));
  if (!hasDate || countContentWords(body) > MAX_PHRASE_WORD_COUNT) return null;
  return createIntent(
    "appointment",
    body,
    DETERMINERS.has(firstWord) ? "time" : "laterDate",
  );
}

const RULES = [
  matchCommand,
  matchConditionalCommand,
  matchShortage,
  matchDemand,
  matchAppointment,
  matchNounPhrase,
];

/**
 * Returns `{ type, body, requirement, datePhrase, isReminderRequested }` if a
 * `parseLeadIns` result can state a to-do, else null. `requirement` names what its schedule must
 * have for that: "date", "time", "laterDate" (a time, or a day after today) or null. In a list of tasks
 * (`isTaskList`), any noun phrase is a to-do.
 */
export function findIntent(
  { types: allTypes, datePhrase, body },
  isTaskList = false,
) {
  if (body.length === 0) return null;
  const text = joinWords(body.slice(0, MAX_INSPECTED_WORD_COUNT));
  const types = new Set(allTypes);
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
