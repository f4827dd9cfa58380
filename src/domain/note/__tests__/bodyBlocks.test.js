import fc from "fast-check";
import { applyBlockText, parseBlocks, serializeBlocks } from "../bodyBlocks";

test("serializeBlocks restores the parsed body", () => {
  const fragment = fc.constantFrom("\n", "- [ ] ", "[x]", "[]", " ", "milk");
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const body = fragments.join("");
      expect(serializeBlocks(parseBlocks(body))).toBe(body);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ["oat\nmilk", "- [x] oat\n- [ ] milk"],
  ["milk\n", "- [x] milk"],
  ["\nmilk", "- [x] milk"],
  ["milk\r\n- eggs\r\n[x] tea", "- [x] milk\n- [ ] eggs\n[x] tea"],
])("applyBlockText splits a checklist line changed to %j", (text, expected) => {
  const [block] = parseBlocks("- [x] milk");

  expect(serializeBlocks(applyBlockText(block, text))).toBe(expected);
});
