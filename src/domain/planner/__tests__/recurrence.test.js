import fc from "fast-check";
import { toLocalInstant } from "../../dates";
import { applyFrequency, FREQUENCIES, getNextDueDate } from "../recurrence";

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
const MAX_GAPS = { daily: 1, weekdays: 3, weekly: 7, monthly: 31 };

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
    applyFrequency({ dueDate: null }, "weekdays", "2027-01-16").dueDate,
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
