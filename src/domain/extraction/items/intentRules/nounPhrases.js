import {
  hasNoun,
  hasWord,
  isDateWord,
  isPastForm,
  isStatementWord,
  joinWords,
  takeDatePhrase,
  takeUntil,
} from "../tokens";
import {
  DETERMINERS,
  NEGATIONS,
  PREPOSITIONS,
  REMARK_WORDS,
  SUBORDINATORS,
} from "../wordLists/grammar";
import {
  APPOINTMENT_NOUNS,
  CHORE_NOUNS,
  COMPOUND_HEADS,
  LEISURE_NOUNS,
  SUPPLY_NOUNS,
} from "../wordLists/nouns";
import { createIntent, dropMatch, isStatement } from "./syntax";

const MAX_PHRASE_WORD_COUNT = 6;
const CHORE_PHRASE =
  /\b(?:buy|cancel|renew)$|^new .* for |^\S+ (?:about|re) (?:the|my) /;
const OWN_APPOINTMENT =
  /^(?:(?:i|we)(?:'ve| have)(?: got)?|(?:i|we) got|have|got|there's|(?:i|we)(?:'m|'re| am| are)(?= \w+ing| at)|it's(?= \S+'s))(?: an?| the| my| that)? /;

const getAppointmentRequirement = (body) =>
  hasNoun(body, LEISURE_NOUNS) ? "laterDate" : "date";

/** "I have the dentist on Friday", "the meeting is at 3" */
export function matchAppointment({ body, text }) {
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
export function matchNounPhrase({ body, text, datePhrase, isTaskList }) {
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
