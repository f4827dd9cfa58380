import { createMarkdownFormat, escapeMarkdown } from "../markdownFile";

test.each([
  "Call Sam (before 5.30), it's £4 & a half!",
  "#garden and snake_case at https://example.com/a_b?c=1&d=2",
  "- milk",
  "3.5 hours",
])("leaves %j unchanged", (text) => {
  expect(escapeMarkdown(text)).toBe(text);
});

test.each([
  ["## title", "\\## title"],
  ["> quote", "\\> quote"],
  ["---", "\\---"],
  ["===", "\\==="],
  ["```", "\\`\\`\\`"],
  ["1987. A good year", "1987\\. A good year"],
  ["2*3*4 and _this_", "2\\*3\\*4 and \\_this\\_"],
  ["<!-- hidden", "\\<!-- hidden"],
  ["![image](a.png)", "!\\[image](a.png)"],
  ["&amp; C:\\", "\\&amp; C:\\\\"],
  ["  # indented", "\u00A0\u00A0# indented"],
  ["one\r\ntwo\nthree", "one  \ntwo  \nthree"],
  ["- milk\n- 2 eggs\nThen go home", "- milk  \n- 2 eggs\n\nThen go home"],
  ["[ ] books\n- [x] *boxes", "- [ ] books  \n- [x] \\*boxes"],
  ["- # one", "- \\# one"],
])("escapes %j", (text, expectedMarkdown) => {
  expect(escapeMarkdown(text)).toBe(expectedMarkdown);
});

test("each note has its date, body and tags", () => {
  const createdAt = new Date(2027, 0, 9, 14, 5).getTime();
  const { header, formatEntry } = createMarkdownFormat(
    new Date(2027, 0, 11).getTime(),
  );

  const entry = formatEntry({
    createdAt,
    body: "Plant beans",
    tags: ["garden", "x"],
  });

  expect(header + entry).toBe(
    "# Lowtide notes\n\nExported on 11 January 2027.\n\n## Saturday 9 January 2027, 14:05\n\nPlant beans\n\nTags: garden, x\n",
  );
});
