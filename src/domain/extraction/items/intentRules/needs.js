import { hasNoun, hasWord } from "../tokens";
import { NEGATIONS } from "../wordLists/grammar";
import { ABSTRACT_NOUNS, SUPPLY_NOUNS } from "../wordLists/nouns";
import { createIntent, dropMatch, isStatement, takeMainPart } from "./syntax";

const SHORTAGE =
  /^(?:(?:i|we)(?:'m|'re|'ve| am| are| have)? )?((?:(?:almost|nearly|all|totally|completely|running|run|ran) )*(?:out of|low on)|no more|need(?: more| some| new| an?)?) /;
const SHORTAGE_REMARK =
  /\b(?:running (?:low|out)|(?:almost|nearly) (?:out|empty|gone))$|^(?:\S+ ){0,2}\S*(?:'s|is|are) out of (?!the |my |this )|\bno \S+(?: \S+)? left$|^(?:i |we )?(?:still )?owe /;
const UPKEEP =
  /\b(?:needs?|could do with|wants?) (?:\w+ing|\w+ed|to be \w+|to go|an?|new|more|her|his|its|their|some|the)\b|\bto be (?:paid|sent|done|\w+ed)\b|\b(?:overdue|due (?:an?|for))\b/;
const DEADLINE =
  /\b(?:due|deadline|expires?|expiring|renews|runs out|(?:trial|offer|sale|warranty|lease|contract|subscription|registration|applications?|entries) (?:ends?|closes?))\b|\b(?:wants?|needs?|expects?)\b.* by\b|\bneeds? (?:the|my|an?)\b|\bwants? (?:the|my)\b/;

/** "we're out of milk", "need new tyres" */
export function matchShortage({ body, text }) {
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
export function matchDemand({ body, text }) {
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
