import { isMajorRemoval } from "../revisionDiff";
import { highlightRevision } from "../revisionExcerpt";

const formatSegments = (segments) =>
  segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join("");

test.each([
  [
    "three words",
    "ring the bell twice then wait for Sam",
    "ring the bell twice Sam",
  ],
  ["a one-word line", "milk\neggs\nrice", "milk\nrice"],
  ["a sentence that resembles another", "Call Ann. Call Bob.", "Call Bob."],
  ["a one-word note", "passport", "x"],
  ["a line without words", "mood\n:-)", "mood"],
  ["a Chinese sentence", "买牛奶。打电话。", "买牛奶。"],
  [
    "a sentence whose words are scattered",
    "feed the cat",
    "feed me. the end. cat nap.",
  ],
])("removing %s is major", (_name, before, after) => {
  expect(isMajorRemoval(before, after)).toBe(true);
});

test.each([
  ["an insertion", "buy stamps", "buy more stamps"],
  ["a corrected word", "buy stmaps today", "buy stamps today"],
  ["removing two words", "buy stamps at the shop", "buy stamps at"],
  ["reordering lines", "milk\neggs\nrice", "rice\neggs\nmilk"],
  [
    "a change of case and punctuation",
    "buy milk. call ann",
    "Buy milk, call Ann!",
  ],
])("%s is not a major removal", (_name, before, after) => {
  expect(isMajorRemoval(before, after)).toBe(false);
});

test("a revision's removed words are highlighted", () => {
  const { whole } = highlightRevision("Mornings. Gate code, 4471", "Mornings.");

  expect(formatSegments(whole)).toBe("Mornings. [Gate code, 4471]");
});

test("a long revision's excerpt starts shortly before the removed words", () => {
  const currentBody = "Pack the books.\n".repeat(20);

  const { excerpt } = highlightRevision(
    `${currentBody}Sell the sofa`,
    currentBody,
  );

  expect(formatSegments(excerpt)).toBe(
    "…books. Pack the books. [Sell the sofa]",
  );
});
