import { findSiteName, listDistinctLinks, listLinks } from "../links";

test("listLinks returns each link with its range, in order", () => {
  expect(listLinks("555-0142, www.Example.com/a. jo@example.org")).toEqual([
    { kind: "phone", href: "tel:5550142", label: "555-0142", start: 0, end: 8 },
    {
      kind: "web",
      href: "https://www.Example.com/a",
      label: "example.com",
      start: 10,
      end: 27,
    },
    {
      kind: "email",
      href: "mailto:jo@example.org",
      label: "jo@example.org",
      start: 29,
      end: 43,
    },
  ]);
});

test.each([
  ["Dentist 07700 900123.", "tel:07700900123"],
  ["Sam (07700900123)", "tel:07700900123"],
  ["+44 (0)20 7946 0958", "tel:+442079460958"],
  ["(212) 555-0142", "tel:2125550142"],
  ["06 39 98 12 34", "tel:0639981234"],
  ["call 2125550142", "tel:2125550142"],
  ["HTTP://example.com/07700900123", "http://example.com/07700900123"],
])("listLinks finds one link in %j", (text, expectedHref) => {
  expect(listLinks(text).map(({ href }) => href)).toEqual([expectedHref]);
});

test.each([
  "call 2027-01-11",
  "01.02.2027 10",
  "£1,200,000 or 1 200 000",
  "rent 800-1200",
  "order number 0123456789",
  "AB-555-0142",
  "4111 1111 1111 1111",
  "192.168.100.200",
  "notes.md",
  "file:///notes/a ftp://example.com javascript:alert(1)",
])("listLinks finds no link in %j", (text) => {
  expect(listLinks(text)).toEqual([]);
});

test("a web link is labelled with its host, not its user name", () => {
  expect(listLinks("https://bank.com@example.com/")[0].label).toBe(
    "example.com",
  );
});

test("listDistinctLinks returns a repeated link once", () => {
  expect(listDistinctLinks("example.com https://example.com")).toHaveLength(1);
});

test.each([
  ["Buy milk. Then tea...", null],
  ["jo@example.org, notes.md", null],
  ["jo@example.org\n(see www.Ikea.com/sofas), bbc.co.uk", "ikea.com"],
  ["http://nas:8080", "nas:8080"],
])("findSiteName of %j is %j", (text, expected) => {
  expect(findSiteName(text)).toBe(expected);
});
