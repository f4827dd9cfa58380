import fc from "fast-check";
import { parseAppLink } from "../appLinks";

test.each([
  ["lowtide://capture", ""],
  ["lowtide://capture?text=buy+oat%20milk", "buy oat milk"],
  ["lowtide://capture/?from=x&text=caf%C3%A9", "café"],
  ["lowtide://capture?text=100%%20sure%E0%A4", "100% sure%E0%A4"],
  ["lowtide://capture?text=%ED%A0%80%00x", "%ED%A0%80%00x"],
  ["lowtide://capture?text=salt&pepper#food", "salt&pepper#food"],
])("%s captures %j", (url, text) => {
  expect(parseAppLink(url)).toEqual({ target: "capture", text });
});

test("any encoded text without NUL round-trips", () => {
  const textArbitrary = fc
    .string({ unit: "binary" })
    .filter((text) => !text.includes("\0"));
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(
        parseAppLink(`lowtide://capture?text=${encodeURIComponent(text)}`).text,
      ).toBe(text);
    }),
    { seed: 1 },
  );
});

test.each(["item", "note", "canvas"])(
  "a link to a %s carries its id",
  (target) => {
    expect(parseAppLink(`lowtide://${target}/a-1`)).toEqual({
      target,
      recordId: "a-1",
    });
  },
);

test.each([
  "lowtide://expo-sharing",
  "lowtide://item/",
  "lowtide://captured",
  "https://capture?text=a",
  "",
])("%j is not a link of the app", (url) => {
  expect(parseAppLink(url)).toBeNull();
});
