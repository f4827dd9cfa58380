import fc from "fast-check";
import {
  getDefaultReminder,
  getReminderChanges,
  getReminderInstant,
  listUpcomingReminders,
} from "../reminders";

const LIMIT = 64;
const TODAY = "2027-01-11";
const getInstant = (day, hour) => new Date(2027, 0, day, hour).getTime();
const TASK = {
  kind: "task",
  status: "open",
  dueDate: "2027-01-20",
  snoozedUntil: null,
  reminderTime: "09:00",
};
const EVENT = {
  kind: "event",
  status: "open",
  start: getInstant(12, 15),
  reminderLeadMinutes: 60,
};

test.each([
  ["a task", TASK, getInstant(20, 9)],
  [
    "a snoozed task",
    { ...TASK, status: "snoozed", snoozedUntil: TODAY },
    getInstant(11, 9),
  ],
  [
    "a task whose snooze is over",
    { ...TASK, status: "snoozed", snoozedUntil: "2027-01-10" },
    getInstant(20, 9),
  ],
  [
    "a task on a daylight-saving day",
    { ...TASK, dueDate: "2027-03-14" },
    new Date(2027, 2, 14, 9).getTime(),
  ],
  [
    "a weekly task after a missed occurrence",
    {
      ...TASK,
      dueDate: "2027-01-05",
      recurrence: { frequency: "weekly", anchorDate: "2027-01-05" },
    },
    getInstant(12, 9),
  ],
  [
    "a daily task before its due date",
    { ...TASK, recurrence: { frequency: "daily", anchorDate: TODAY } },
    getInstant(20, 9),
  ],
  ["an undated task", { ...TASK, dueDate: null }, null],
  ["a done task", { ...TASK, status: "done" }, null],
  ["an event", EVENT, getInstant(12, 14)],
  [
    "an event with a lead of 0",
    { ...EVENT, reminderLeadMinutes: 0 },
    EVENT.start,
  ],
])("the reminder instant of %s", (_description, item, expectedInstant) => {
  expect(getReminderInstant(item, getInstant(11, 8))).toBe(expectedInstant);
});

test("a time after an event's start means the previous day", () => {
  expect(getReminderChanges(EVENT, new Date(getInstant(12, 20)))).toEqual({
    reminderLeadMinutes: 19 * 60,
  });
});

test("the upcoming reminders are the nearest future ones, up to the limit", () => {
  const now = getInstant(11, 9);
  const offsetsArbitrary = fc.array(fc.integer({ min: -100, max: 500 }), {
    maxLength: 150,
    size: "max",
  });
  fc.assert(
    fc.property(offsetsArbitrary, (offsets) => {
      const events = offsets.map((offset) => ({
        ...EVENT,
        start: now + offset,
        reminderLeadMinutes: 0,
      }));
      const expectedOffsets = offsets
        .filter((offset) => offset > 0)
        .sort((left, right) => left - right)
        .slice(0, LIMIT);

      expect(
        listUpcomingReminders(events, now, LIMIT).map(
          ({ fireAt }) => fireAt - now,
        ),
      ).toEqual(expectedOffsets);
    }),
    { seed: 1 },
  );
});

test.each([
  [60, 30],
  [20, 10],
  [5, 0],
])(
  "an event in %d minutes gets a reminder %d minutes before",
  (minuteCount, reminderLeadMinutes) => {
    const now = EVENT.start - minuteCount * 60000;

    expect(getDefaultReminder(EVENT, now, null)).toEqual({
      reminderLeadMinutes,
    });
  },
);

test("several series are merged in order of time", () => {
  const createSeries = (frequency, reminderTime) => ({
    ...TASK,
    dueDate: TODAY,
    reminderTime,
    recurrence: { frequency, anchorDate: TODAY },
  });
  const tasks = [
    createSeries("weekly", "20:00"),
    createSeries("daily", "09:00"),
  ];

  expect(
    listUpcomingReminders(tasks, getInstant(11, 8), 4).map(
      ({ fireAt }) => fireAt,
    ),
  ).toEqual([
    getInstant(11, 9),
    getInstant(11, 20),
    getInstant(12, 9),
    getInstant(13, 9),
  ]);
});

test.each([
  ["an overdue task", { dueDate: "2027-01-10" }],
  [
    "a repeat due today",
    { dueDate: TODAY, recurrence: { frequency: "weekly", anchorDate: TODAY } },
  ],
  [
    "a missed repeat",
    {
      dueDate: "2027-01-09",
      recurrence: { frequency: "weekly", anchorDate: "2027-01-09" },
    },
  ],
])("the default reminder of %s is later today", (_description, fields) => {
  const now = getInstant(11, 14);
  const task = { ...TASK, ...fields, reminderTime: null };

  const changes = getDefaultReminder(task, now, null);

  expect(getReminderInstant({ ...task, ...changes }, now)).toBe(
    getInstant(11, 15),
  );
});
