import { createDateFormat } from "../dateFormat";

const TODAY = "2027-01-11";
const britishFormat = createDateFormat({ locale: "en-GB", is24Hour: true });

test.each([
  ["2027-01-11", "Today"],
  ["2027-01-12", "Tomorrow"],
  ["2027-01-09", "Saturday"],
  ["2027-01-04", "4 January"],
  ["2026-12-12", "12 December 2026"],
])("formatDay(%s) is %s", (dateKey, expected) => {
  expect(britishFormat.formatDay(dateKey, TODAY)).toBe(expected);
});

test("a date without a time is the same day in every time zone", () => {
  expect(britishFormat.formatDay("2027-03-10", TODAY)).toBe("10 March");
});

test("the phone's 12-hour setting overrides the locale", () => {
  const { formatTime } = createDateFormat({ locale: "en-GB", is24Hour: false });

  expect(formatTime(new Date(2027, 0, 11, 15, 5))).toMatch(/^3:05\spm$/);
});

test.each([
  [new Date(2027, 0, 11, 9, 40, 30), "Just now"],
  [new Date(2027, 0, 11, 9, 40), "1 minute ago"],
  [new Date(2027, 0, 11, 7, 32), "2 hours ago"],
  [new Date(2027, 0, 10, 23, 0), "Yesterday"],
])("formatAge(%s) is %s", (instant, expected) => {
  expect(britishFormat.formatAge(instant, new Date(2027, 0, 11, 9, 41))).toBe(
    expected,
  );
});
