import fc from "fast-check";
import { getTagError, normalizeTag } from "../../note/tags";
import { analyzeText, getWordKey } from "../analyzeText";
import { assignKinds } from "../groups";
import { extractHashtags } from "../hashtags";
import { detectTopic } from "../topics";

const detectTopicTag = (text) =>
  detectTopic(analyzeText(text).keys)?.tags[0] ?? null;

test.each([
  ["Sow beans #Garden, then (#to-do) #garden.", ["garden", "to-do"]],
  ["#café #買い物 #dad #5k-plan", ["café", "買い物", "dad", "5k-plan"]],
  ["https://example.com/page#intro and example.com/#top", []],
  ["priority #1, flat #4b, C# and # heading", []],
  ["paint it #fff or #1a2b3c", []],
  [`#${"x".repeat(41)}`, []],
])("the hashtags of %j are %j", (text, expected) => {
  expect(extractHashtags(text)).toEqual(expected);
});

test("every hashtag is a valid, normalized tag", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) =>
      extractHashtags(`#${text}`).every(
        (tag) => tag === normalizeTag(tag) && !getTagError(tag),
      ),
    ),
    { seed: 1 },
  );
});

test.each([
  ["box", "boxes"],
  ["battery", "batteries"],
  ["movie", "movies"],
  ["headache", "headaches"],
  ["tomato", "tomatoes"],
  ["dress", "dresses"],
  ["shoe", "shoes"],
  ["slide", "slides"],
])("%s and %s share a word key", (singular, plural) => {
  expect(getWordKey(singular)).toBe(getWordKey(plural));
});

test.each([
  ["buy oat milk", "shopping"],
  ["buy dog food", "pets"],
  ["Dentist on Thursday", "health"],
  ["the printer doesn't work", null],
  ["watch out for the ice", null],
  ["dentist, then the gym", null],
  [`${"and so it went on ".repeat(12)} past the hotel`, null],
])("the topic of %j is %s", (text, expected) => {
  expect(detectTopicTag(text)).toBe(expected);
});

test.each([
  [2, "tag"],
  [3, "group"],
])(
  "%d notes with one tag get suggestions of the kind %s",
  (noteCount, kind) => {
    const suggestions = Array(noteCount).fill({ proposed: "work" });

    expect(assignKinds(suggestions)).toEqual(
      Array(noteCount).fill({ kind, proposed: "work" }),
    );
  },
);
