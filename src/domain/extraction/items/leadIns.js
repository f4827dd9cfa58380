import { dropFillers, joinWords, takeDatePhrase } from "./tokens";

const MAX_LEAD_IN_WORD_COUNT = 12;

const ADVERBS =
  "(?:(?:absolutely|actually|also|def|definitely|desperately|do|just|like|maybe|now|prob|probably|prolly|really|seriously|still|totally|urgently) )*";
const SELF = `(?:(?:i|we)(?:'m|'re|'ve|'ll|'d| am| are| will| shall| would)? )?${ADVERBS}(?:(?:going to|gonna) )?`;
// Up to four words that name someone else.
const OTHER = "(?:\\S+ ){1,4}?";
const NEGATION = /n't |\b(?:no|nobody|never|not) /;

const createPattern = (...alternatives) =>
  new RegExp(`^(?:${alternatives.join("|")}) `);

/** The phrases that introduce a to-do, by type, in order of precedence. */
const PATTERN_BY_TYPE = Object.entries({
  reminder: createPattern(
    "(?:siri |google |(?:can|could|will) (?:you|u) (?:please )?)?remind (?:me|myself)",
    `(?:(?:can|could) you |${SELF}need )?(?:set|add|make|create|put)?(?: me| up)? ?(?:an? )?reminder(?: for me)?`,
  ),
  label: createPattern(
    "(?:note to (?:self|myself)|mental note|nts|todo|to-do|task|action(?: item)?|first thing(?! is| tomorrow| in| on)|before i forget|(?:one more|another|other|last) thing|while i remember|if i (?:get|have) (?:time|a chance)|at some point|after (?:work|school|that|lunch|dinner)|on (?:the|my) way (?:home|back)(?! to))",
    "to do",
  ),
  obligation: createPattern(
    `${SELF}(?:need|have|have got|(?<='ve |still |really )got|ought|(?:was |were )?supposed|meant|been meaning|have been meaning|keep meaning|keep forgetting|(?:nearly |almost )?forgot|have yet) (?:to|2|ta)`,
    `${SELF}(?:gotta|hafta|needa|must|have gotta)(?! not)`,
    `${SELF}(?:don't|do not|mustn't|must not|can't|not)(?: let me)? forget(?: to| about| that)?`,
    "(?:remember|be sure|make sure) (?:to|2)",
    "(?:i|we)'ve to",
    "(?:the )?(?:next steps?|first thing|priority) (?:is|are) to",
    "make sure (?:i|we|you)",
  ),
  commitment: createPattern(
    `${SELF}(?:should|(?:had )?better|best)`,
    `${SELF}(?:promised|agreed|offered|said|told)(?: \\S+){0,2}? (?:to|(?:i|we)(?:'d|'ll| would| will))`,
    "(?:someone|somebody|one of us) (?:has|needs) to",
    "(?:it would|it'd) be (?:good|wise|a good idea) to",
    "(?:it's )?my turn to|got to",
  ),
  request: createPattern(
    `${OTHER}(?:(?:asked|asks|asking|wants?|needs?|told|reminded|would like|expects) (?:me|us) to|(?:asked|asks|asking) (?:me )?if (?:i|we) (?:could|can|would)|(?:said|says) (?:to|(?:i|we) (?:need to|have to|am to|should|must)))`,
  ),
  omission: createPattern(
    `${SELF}(?:haven't|have ${ADVERBS}not|never(?: got a?round to)?)(?: even| yet)?`,
    "not yet|not(?= \\w+ed (?:the|my))",
    `${SELF}(?:(?:have )?been|keep) (?:putting off|avoiding)`,
    "get a?round to",
  ),
  plan: createPattern(
    `(?:(?:i|we)(?:'m|'re| am| are)? )?${ADVERBS}(?:going to|gonna|planning to|plan to|want to|wanna)`,
    "(?:i|we)(?:'ll| will)|ill|will|let's|time to",
  ),
});

function findLeadIn(tokens) {
  const text = `${joinWords(tokens.slice(0, MAX_LEAD_IN_WORD_COUNT))} `;
  for (const [type, pattern] of PATTERN_BY_TYPE) {
    const match = pattern.exec(text);
    if (match && !(type === "request" && NEGATION.test(match[0])))
      return { type, length: match[0].split(" ").length - 1 };
  }
  return null;
}

/**
 * Splits a clause into `{ types, datePhrase, body }`: the types of its lead-ins, a date
 * among them, and the rest. "ok remind me at 4 to call" has the body "call".
 */
export function parseLeadIns(tokens) {
  const types = new Set();
  const datePhrase = [];
  let body = dropFillers(tokens);
  while (body.length > 0) {
    const leadIn = findLeadIn(body);
    const dateTokens = leadIn ? [] : takeDatePhrase(body);
    const isLink =
      types.has("reminder") &&
      /^(?:to|about|that|of|for|re)$/.test(body[0].word);
    const length = leadIn?.length ?? (dateTokens.length || Number(isLink));
    if (length === 0) break;
    if (leadIn) types.add(leadIn.type);
    datePhrase.push(...dateTokens);
    const isTopicNext = isLink && /^(?:about|of|re)$/.test(body[0].word);
    body = dropFillers(body.slice(length));
    // The date in "about the 3pm meeting" is part of the topic.
    if (isTopicNext) break;
  }
  return { types, datePhrase, body };
}
