import { deriveTitle, getDefaultTimeRange, moveRangeStart } from "../itemRules";

describe("deriveTitle", () => {
  test("takes the first line that has text", () => {
    expect(deriveTitle("\n  buy stamps \r\nsecond class")).toBe("buy stamps");
  });

  test("cuts at 200 characters", () => {
    expect(deriveTitle("a".repeat(300))).toHaveLength(200);
  });

  test.each(["👍🏽", "👩‍👩‍👧", "🇳🇿", "❤️"])(
    "does not split %s at the limit",
    (emoji) => {
      expect(deriveTitle(`${"a".repeat(199)}${emoji} more`)).toBe(
        "a".repeat(199),
      );
    },
  );
});

test("a new event lasts one hour from the next full hour", () => {
  expect(getDefaultTimeRange(new Date(2027, 0, 11, 9, 41))).toEqual({
    start: new Date(2027, 0, 11, 10).getTime(),
    end: new Date(2027, 0, 11, 11).getTime(),
  });
});

describe("moveRangeStart", () => {
  test("keeps the duration", () => {
    expect(moveRangeStart({ start: 10, end: 40 }, 100)).toEqual({
      start: 100,
      end: 130,
    });
  });

  test("keeps the end of an invalid range", () => {
    expect(moveRangeStart({ start: 50, end: 40 }, 20)).toEqual({
      start: 20,
      end: 40,
    });
  });
});
