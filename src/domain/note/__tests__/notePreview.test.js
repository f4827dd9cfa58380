import { createNotePreview } from "../notePreview";

const joinSegments = (segments) =>
  segments?.map(({ text }) => text).join("") ?? null;

test.each([
  ["one line", "", null, "one line"],
  ["# Trip\r\n\r\ntent\r\nstove", "", "Trip", "tent\nstove"],
  ["Trip\na\nb\nc\nstove\nmap", "stove", "Trip", "stove\nmap"],
  ["Shop\n- [x] milk\n- [ ] eggs\n[ ] tea", "", "Shop", "eggs · tea"],
  ["- [x] milk\n- [x] eggs", "", null, "milk · eggs"],
  ["- [x] milk\n- [ ] eggs", "milk", null, "milk · eggs"],
  ["Flat\nhttps://example.com/1", "", null, "Flat"],
  ["Sofa\ngreen\nhttps://a.com/sofa", "sofa", "Sofa", "green"],
  ["Flat\nhttps://a.com/sofa", "sofa", "Flat", "https://a.com/sofa"],
  ["https://example.com/1", "", null, "https://example.com/1"],
])(
  "%j with query %j has title %j and snippet %j",
  (body, query, ...expected) => {
    const { title, snippet } = createNotePreview(body, query);

    expect([joinSegments(title), joinSegments(snippet)]).toEqual(expected);
  },
);

test("empty checklist lines are not counted", () => {
  const { checklist } = createNotePreview("- [x] milk\n- [ ] eggs\n- [ ] ");

  expect(checklist).toMatchObject({ checkedCount: 1, lineCount: 2 });
});

test("matching lines are found throughout a long checklist", () => {
  const body = `[ ] oat milk\n${"[ ] tea\n".repeat(500)}[x] milk`;

  expect(createNotePreview(body, "milk").checklist.matchingLines).toMatchObject(
    [
      { title: "oat milk", isChecked: false },
      { title: "milk", isChecked: true },
    ],
  );
});

test.each([
  ["after the title", "Shop\nbin\nbags"],
  ["from the first line", "bin\nbags\nmilk"],
])("a phrase that spans a line break %s is highlighted", (_, body) => {
  const { snippet } = createNotePreview(body, "bin-bags");

  expect(snippet).toContainEqual({ text: "bin\nbags", isMatch: true });
});
