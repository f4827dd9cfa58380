import { isPlainList, makeChecklist } from "../makeChecklist";

test.each([
  ["milk\neggs", "- [ ] milk\n- [ ] eggs"],
  [
    "Shopping\nmilk\n\neggs\n#food",
    "Shopping\n- [ ] milk\n\n- [ ] eggs\n#food",
  ],
  [
    "Pack: socks, 1,200 pins, and a hat.",
    "Pack:\n- [ ] socks\n- [ ] 1,200 pins\n- [ ] a hat",
  ],
  [
    "Move\nboxes, books, coats\nMovers: 555-0142, mornings.",
    "Move\n- [ ] boxes\n- [ ] books\n- [ ] coats\nMovers: 555-0142, mornings.",
  ],
  ["- milk\n2. eggs\nThen go home", "- [ ] milk\n- [ ] eggs\nThen go home"],
  ["milk\n- eggs\nrice", "- [ ] milk\n- [ ] eggs\n- [ ] rice"],
  ["- [x] milk\neggs", "- [x] milk\neggs"],
])("makeChecklist converts %j", (body, expected) => {
  expect(makeChecklist(body)).toBe(expected);
});

test.each([
  ["buy oat milk, eggs, bin bags", true],
  ["Shopping list\nmilk\neggs\nbread", true],
  ["milk, eggs", false],
  ["Well, I think so, maybe", false],
  ["[ ] milk\n[ ] eggs\n[ ] bread", false],
  ["a\n".repeat(9000), false],
])("isPlainList case %#", (body, expected) => {
  expect(isPlainList(body)).toBe(expected);
});

test("converts a line that starts with a long run of hash signs", () => {
  const line = `${"#".repeat(80)} heading`;
  expect(makeChecklist(line)).toBe(`- [ ] ${line}`);
});
