import {
  matchCommand,
  matchConditionalCommand,
  matchLeadIn,
} from "./intentRules/actions";
import { matchDemand, matchShortage } from "./intentRules/needs";
import { matchAppointment, matchNounPhrase } from "./intentRules/nounPhrases";
import { joinWords } from "./tokens";

// An intent is decided by the first words of a clause.
const MAX_INSPECTED_WORD_COUNT = 20;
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
