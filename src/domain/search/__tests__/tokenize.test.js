import fc from "fast-check";
import { tokenizeText } from "../tokenize";

function getTerms(text) {
  return tokenizeText(text).map((token) => token.term);
}

test("reports each token's type and offsets in the original text", () => {
  expect(tokenizeText("Thé, 茶🍵")).toEqual([
    { term: "the", type: "word", start: 0, end: 3 },
    { term: "茶", type: "character", start: 5, end: 6 },
    { term: "🍵", type: "symbol", start: 6, end: 8 },
  ]);
});

test("keeps the first 30 combining marks of a longer run", () => {
  expect(getTerms(`a${"\u20D0".repeat(20000)}b`)).toEqual([
    `a${"\u20D0".repeat(30)}b`,
  ]);
});

test("folds ligatures and fullwidth letters", () => {
  expect(getTerms("ﬁlm ＴＶ Œuvre")).toEqual(["film", "tv", "oeuvre"]);
});

test("gives composed and decomposed Hangul the same terms", () => {
  expect(getTerms("한글".normalize("NFD"))).toEqual(["한", "글"]);
});

test("gives ASCII text the same tokens on the ASCII and Unicode paths", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary-ascii" }), (text) => {
      expect(tokenizeText(`${text}\u00A0`)).toEqual(tokenizeText(text));
    }),
    { numRuns: 500 },
  );
});

test("leaves no FTS5 separator in the term of any code point", () => {
  const codePoints = Array.from({ length: 0x20000 }, (_, codePoint) =>
    String.fromCodePoint(codePoint),
  );

  const invalidTerms = getTerms(codePoints.join(" ")).filter(
    (term) => !/^[a-z0-9\u0080-\uFFFF]+$/.test(term),
  );

  expect(invalidTerms).toEqual([]);
});
