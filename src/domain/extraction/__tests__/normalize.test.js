import { normalizeText } from "../datePhrases/normalize";
import { REWRITE_RULES } from "../datePhrases/rewriteRules";

test.each(
  REWRITE_RULES.map(({ example: [source, expected, textBefore = ""] }) => [
    source,
    expected,
    textBefore,
  ]),
)("rewrites %j to %j", (source, expected, textBefore) => {
  expect(normalizeText(source, textBefore).text).toBe(expected);
});

test("maps a span back to the source across several rewrites", () => {
  const source = "tmrw half past ten until noon";
  const { text, getSourceIndex } = normalizeText(source);
  const startIndex = text.indexOf("at 10:30");
  const endIndex = startIndex + "at 10:30".length;

  expect(
    source.slice(
      getSourceIndex(startIndex, "start"),
      getSourceIndex(endIndex, "end"),
    ),
  ).toBe("half past ten");
});
