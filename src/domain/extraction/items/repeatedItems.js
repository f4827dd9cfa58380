import { joinText, tokenizeText } from "./tokens";

const TIME = "\\d\\d?(?:(?:[:.]\\d\\d)? ?[ap]m|:\\d\\d)";
const TIMES = new RegExp(TIME, "gi");
const TIME_LIST = new RegExp(
  `(?<!between )\\b${TIME}(?:(?:,? (?:and|&)|,) (?:at )?${TIME}){1,5}\\b`,
  "i",
);
const ANNIVERSARY = /\b(?:birthday|bday|anniversary)(?: is)?$/i;
// "card for Mum's birthday" and "Sam's 40th birthday" happen once.
const SINGLE_OCCASION = /\b(?:for|\d+(?:st|nd|rd|th))\b/i;

/** Returns a copy of a `listSuggestions` result for each time in "8am and 8pm", or none without such a list. */
export function splitTimeList(suggestion) {
  for (const field of ["body", "datePhrase"]) {
    const text = joinText(suggestion[field]);
    const [timeList] = TIME_LIST.exec(text) ?? [];
    if (timeList)
      return timeList.match(TIMES).map((time) => ({
        ...suggestion,
        [field]: tokenizeText(text.replace(timeList, time)),
      }));
  }
  return [];
}

/** Adds a yearly recurrence to a `todo` that is a birthday or an anniversary without a time. */
export function applyAnniversary(todo) {
  const { type, title, schedule } = todo;
  const isAnniversary =
    type !== "action" &&
    schedule?.time === null &&
    schedule.recurrence === null &&
    ANNIVERSARY.test(title) &&
    !SINGLE_OCCASION.test(title);
  if (!isAnniversary) return todo;
  const recurrence = { frequency: "yearly", anchorDate: schedule.date };
  return { ...todo, schedule: { ...schedule, recurrence } };
}
