import fc from "fast-check";
import { toLocalInstant } from "../../dates";
import {
  applyDueDate,
  createRecurrence,
  findOccurrenceFrom,
  FREQUENCIES,
  getNextDueDate,
  LAST_POSITION,
} from "../recurrence";

// The reference uses UTC, which has no clock changes, and the code uses local time.
const DAY_MS = 86400000;
const toUtcDate = (dateKey) => new Date(`${dateKey}T00:00:00Z`);
const getDayCount = (fromKey, toKey) =>
  (toUtcDate(toKey) - toUtcDate(fromKey)) / DAY_MS;
const dateKey = fc
  .integer({ min: 0, max: 800 })
  .map((offset) =>
    new Date(Date.UTC(2027, 0, 1 + offset)).toISOString().slice(0, 10),
  );
const MAX_GAPS = { daily: 1, weekdays: 3, weekly: 7, monthly: 31, yearly: 366 };

function assertNextDate(frequency, checkDate) {
  const property = fc.property(dateKey, dateKey, (anchorDate, today) => {
    const nextDate = getNextDueDate(
      { recurrence: { frequency, anchorDate }, dueDate: anchorDate },
      toLocalInstant(today, "12:00"),
    );
    return checkDate({ anchorDate, today, nextDate });
  });
  fc.assert(property, { numRuns: 500 });
}

test.each(FREQUENCIES)(
  "a %s task moves to within one period after today or its due date",
  (frequency) => {
    assertNextDate(frequency, ({ anchorDate, today, nextDate }) => {
      const gap = Math.min(
        getDayCount(today, nextDate),
        getDayCount(anchorDate, nextDate),
      );
      return gap >= 1 && gap <= MAX_GAPS[frequency];
    });
  },
);

test("a weekly task keeps its weekday", () => {
  assertNextDate(
    "weekly",
    ({ anchorDate, nextDate }) => getDayCount(anchorDate, nextDate) % 7 === 0,
  );
});

test("a weekday task never falls on a weekend", () => {
  assertNextDate(
    "weekdays",
    ({ nextDate }) => ![0, 6].includes(toUtcDate(nextDate).getUTCDay()),
  );
});

test("a monthly task keeps its day, or takes the last day of a shorter month", () => {
  assertNextDate("monthly", ({ anchorDate, nextDate }) => {
    const next = toUtcDate(nextDate);
    const monthLength = new Date(
      Date.UTC(next.getUTCFullYear(), next.getUTCMonth() + 1, 0),
    ).getUTCDate();
    return (
      next.getUTCDate() ===
      Math.min(toUtcDate(anchorDate).getUTCDate(), monthLength)
    );
  });
});

test("a series on the 31st returns to it after February", () => {
  const recurrence = { frequency: "monthly", anchorDate: "2027-01-31" };

  expect(
    getNextDueDate(
      { recurrence, dueDate: "2027-02-28" },
      toLocalInstant("2027-02-28", "12:00"),
    ),
  ).toBe("2027-03-31");
});

test("an undated weekday task made on a Saturday starts on Monday", () => {
  expect(
    createRecurrence({ frequency: "weekdays" }, "2027-01-16").anchorDate,
  ).toBe("2027-01-18");
});

test.each([
  ["2027-01-11", "00:19", "2027-01-12"],
  ["2027-01-11", "04:00", "2027-01-13"],
  ["2027-01-12", "00:19", "2027-01-13"],
])(
  "a daily task due %s and completed at %s on 12 January is next due %s",
  (dueDate, time, expectedDate) => {
    const recurrence = { frequency: "daily", anchorDate: dueDate };

    expect(
      getNextDueDate(
        { recurrence, dueDate },
        toLocalInstant("2027-01-12", time),
      ),
    ).toBe(expectedDate);
  },
);

function isNaiveOccurrence(recurrence, date) {
  const { frequency, interval, weekdays, dayOfMonth, weekOfMonth } = recurrence;
  const anchor = toUtcDate(recurrence.anchorDate);
  const dayCount = (date - anchor) / DAY_MS;
  if (frequency === "daily") return dayCount % interval === 0;
  if (frequency === "weekly") {
    const weekCount = Math.floor(
      (dayCount + ((anchor.getUTCDay() + 6) % 7)) / 7,
    );
    return weekCount % interval === 0 && weekdays.includes(date.getUTCDay());
  }
  const monthCount =
    (date.getUTCFullYear() - anchor.getUTCFullYear()) * 12 +
    date.getUTCMonth() -
    anchor.getUTCMonth();
  if (monthCount % (frequency === "yearly" ? interval * 12 : interval) !== 0)
    return false;
  const isNextMonthIn = (days) =>
    new Date(date.getTime() + days * DAY_MS).getUTCMonth() !==
    date.getUTCMonth();
  const day = date.getUTCDate();
  if (weekOfMonth)
    return (
      date.getUTCDay() === anchor.getUTCDay() &&
      (weekOfMonth === LAST_POSITION
        ? isNextMonthIn(7)
        : Math.ceil(day / 7) === weekOfMonth)
    );
  const expectedDay =
    dayOfMonth === LAST_POSITION ? 31 : (dayOfMonth ?? anchor.getUTCDate());
  return day === expectedDay || (day < expectedDay && isNextMonthIn(1));
}

test.each([
  ["daily", {}],
  [
    "weekly",
    { weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }) },
  ],
  ["monthly", {}],
  ["monthly", { dayOfMonth: fc.constantFrom(1, 29, 30, 31, LAST_POSITION) }],
  ["monthly", { weekOfMonth: fc.constantFrom(1, 2, 3, 4, LAST_POSITION) }],
  ["yearly", {}],
])("a %s series agrees with a day-by-day search (%#)", (frequency, fields) => {
  const recurrences = fc.record({
    frequency: fc.constant(frequency),
    anchorDate: dateKey,
    interval: fc.integer({ min: 1, max: 5 }),
    ...fields,
  });
  const property = fc.property(
    recurrences,
    dateKey,
    (recurrence, startDate) => {
      let expected = toUtcDate(startDate);
      while (!isNaiveOccurrence(recurrence, expected))
        expected = new Date(expected.getTime() + DAY_MS);
      expect(findOccurrenceFrom(recurrence, startDate)).toBe(
        expected.toISOString().slice(0, 10),
      );
    },
  );
  fc.assert(property, { numRuns: 300, seed: 1 });
});

test("a new date moves a series on the second Tuesday to that date's week", () => {
  const recurrence = {
    frequency: "monthly",
    anchorDate: "2027-01-12",
    weekOfMonth: 2,
  };

  expect(applyDueDate({ recurrence }, "2027-01-20").recurrence).toEqual({
    frequency: "monthly",
    anchorDate: "2027-01-20",
    weekOfMonth: 3,
  });
});
