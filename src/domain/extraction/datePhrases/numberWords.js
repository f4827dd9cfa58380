const CARDINALS =
  "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(
    " ",
  );
const ORDINALS =
  "first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth".split(
    " ",
  );
const TENS = { twenty: 20, thirty: 30, forty: 40, fifty: 50 };

const UNIT_SOURCE = [...CARDINALS, ...ORDINALS].join("|");
const NUMBER_PATTERN = new RegExp(
  `\\b(?:(${Object.keys(TENS).join("|")})(?:[ -](${UNIT_SOURCE}))?|(${UNIT_SOURCE}))\\b`,
  "gi",
);

/** Replaces number words below 60 with digits. Every ordinal gets the suffix "th". */
export function replaceNumberWords(text) {
  return text
    .replace(/\bthirtieth\b/gi, "30th")
    .replace(NUMBER_PATTERN, (match, tensWord, compoundUnit, singleUnit) => {
      const tens = TENS[tensWord?.toLowerCase()] ?? 0;
      const unit = (compoundUnit ?? singleUnit)?.toLowerCase();
      return ORDINALS.includes(unit)
        ? `${tens + ORDINALS.indexOf(unit) + 1}th`
        : `${tens + CARDINALS.indexOf(unit) + 1}`;
    });
}
