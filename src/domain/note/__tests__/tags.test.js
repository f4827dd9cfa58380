import { getTagError, normalizeTag } from "../tags";

test("composes a tag of the maximum length from decomposed letters", () => {
  expect(normalizeTag("\u1F82".normalize("NFD").repeat(40))).toBe(
    "\u1F82".repeat(40),
  );
});

test("keeps a run of marks that is too long for a tag as it was typed", () => {
  const input = `a${"\u0301\u0316".repeat(1000)}`;
  expect(normalizeTag(input)).toBe(input);
  expect(getTagError(normalizeTag(input))).toMatch(/the limit is 40/);
});
