import fc from "fast-check";
import { createSnippet, highlightText } from "../highlight";

const FILLER = "lorem ipsum dolor sit amet ";

function formatSegments(segments) {
  return segments
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join("");
}

function formatSnippet(body, query) {
  return formatSegments(createSnippet(body, query));
}

describe("highlightText", () => {
  test.each([
    ["the whole word for a prefix", "Go gardening", "gard", "Go [gardening]"],
    ["every query word", "red and blue", "blue red", "[red] and [blue]"],
    ["a composed accent", "Pâté épicé", "epice", "Pâté [épicé]"],
    ["a decomposed accent", "un the\u0301!", "the", "un [the\u0301]!"],
    ["a word whose folded form is longer", "Fuß weh", "weh", "Fuß [weh]"],
    [
      "only the matched Han characters",
      "我想喝绿茶了",
      "绿茶",
      "我想喝[绿茶]了",
    ],
    ["an emoji with its skin tone", "hi👋🏾there", "👋", "hi[👋🏾]there"],
    ["a whole joined emoji", "new 👩‍🔬 job", "👩", "new [👩‍🔬] job"],
    ["a whole compound", "the co-op shop", "coop", "the [co-op] shop"],
    ["punctuation searched alone", "Why? Fine.", "?", "Why[?] Fine."],
    ["nothing inside a word", "scarf", "car", "scarf"],
    ["nothing for a blank query", "plain", " ", "plain"],
  ])("marks %s", (_, text, query, expected) => {
    expect(formatSegments(highlightText(text, query))).toBe(expected);
  });

  test("covers any text exactly", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), fc.nat(5), (text, start) => {
        const segments = highlightText(text, text.slice(start, start + 3));

        expect(segments.map((segment) => segment.text).join("")).toBe(text);
      }),
    );
  });
});

describe("createSnippet", () => {
  test("collapses whitespace", () => {
    expect(formatSnippet("\n one\n\ntwo\tthree ", "")).toBe("one two three");
  });

  test.each(["", "absent"])("shows the start for the query %p", (query) => {
    expect(formatSnippet(FILLER.repeat(20), query)).toBe(
      `${FILLER.repeat(5)}lorem ipsum dolor sit…`,
    );
  });

  test("keeps the start when the match is in the first two lines", () => {
    expect(formatSnippet(`${FILLER}kettle`, "kett")).toBe(`${FILLER}[kettle]`);
  });

  test("starts at a word shortly before a later match", () => {
    expect(formatSnippet(`${FILLER.repeat(700)}kettle on`, "kett")).toBe(
      "…ipsum dolor sit amet [kettle] on",
    );
  });

  test("skips the leading whitespace of a long body", () => {
    expect(formatSnippet(`${" ".repeat(3000)}kettle`, "")).toBe("kettle");
  });

  test("finds a late match in a long body without ASCII letters", () => {
    const snippet = formatSnippet(`${"слово ".repeat(900)}Чайник`, "чай");

    expect(snippet).toBe("…слово слово слово слово [Чайник]");
  });

  test("counts Han characters as double width", () => {
    expect(formatSnippet(`${"天".repeat(40)}绿茶`, "绿茶")).toBe(
      `…${"天".repeat(20)}[绿茶]`,
    );
  });

  test("marks a phrase at any offset in a long body", () => {
    for (let length = 0; length < 450; length += 1) {
      const body = `${"x".repeat(length)} check in ${FILLER.repeat(10)}`;

      expect(formatSnippet(body, "check-in")).toContain("[check in]");
    }
  });

  test.each(["👨‍👩‍👧", "🇳🇴", "👋🏾", "o\u0323\u0302"])(
    "never cuts inside %s",
    (grapheme) => {
      const run = grapheme.repeat(100);

      const snippet = formatSnippet(`${run}.kettle.${run}`, "kettle");

      expect(snippet.replaceAll(grapheme, "")).toBe("….[kettle].…");
    },
  );
});
