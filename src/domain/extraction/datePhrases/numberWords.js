const CARDINALS =
  "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(
    " ",
  );
const ORDINALS =
  "first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth".split(
    " ",
  );
const TENS = { twenty: 20, thirty: 30, forty: 40, fifty: 50 };

const TENS_SOURCE = Object.keys(TENS).join("|");
const UNIT_SOURCE = [...CARDINALS, ...ORDINALS].join("|");

/** The regular expression source for one number word. */
export const NUMBER_WORD = `(?:${TENS_SOURCE}|${UNIT_SOURCE}|thirtieth)`;
export const SPELLED_NUMBER = new RegExp(
  `\\b(?:(?:${TENS_SOURCE})[ -](?:${UNIT_SOURCE})|${NUMBER_WORD})\\b`,
  "gi",
);

/** Returns the digits for a match of SPELLED_NUMBER. Every ordinal gets the suffix "th". */
export function convertToDigits(spelledNumber) {
  const words = spelledNumber.toLowerCase().split(/[ -]/);
  const unit = words.at(-1);
  if (unit === "thirtieth") return "30th";
  const tens = TENS[words[0]] ?? 0;
  return ORDINALS.includes(unit)
    ? `${tens + ORDINALS.indexOf(unit) + 1}th`
    : `${tens + CARDINALS.indexOf(unit) + 1}`;
}
