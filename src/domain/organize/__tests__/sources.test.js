import fc from "fast-check";
import { getTagError, normalizeTag } from "../../note/tags";
import { analyzeText, getWordKey } from "../analyzeText";
import { groupSelections } from "../groups";
import { findHashtagCandidates } from "../hashtags";
import { SCORES } from "../scores";
import { detectTopic } from "../topics";

const listHashtags = (text) =>
  findHashtagCandidates(text).map(({ tag }) => tag);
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
  expect(listHashtags(text)).toEqual(expected);
});

test("every hashtag is a valid, normalized tag", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) =>
      listHashtags(`#${text}`).every(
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
])("%d notes with one tag get proposals of the kind %s", (noteCount, kind) => {
  const selections = Array.from({ length: noteCount }, (_, index) => ({
    note: { id: `note-${index}` },
    candidate: { tag: "work", reason: "Looks like work", score: SCORES.topic },
    isGroupable: true,
  }));

  expect(groupSelections(selections)).toMatchObject(
    Array(noteCount).fill({ kind, proposed: "work" }),
  );
});
