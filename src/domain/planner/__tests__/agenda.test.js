import { buildAgenda } from "../agenda";

const getInstant = (day, hour = 0) => new Date(2027, 0, day, hour).getTime();

function createAgenda(fields) {
  return buildAgenda({
    tasks: [],
    doneTasks: [],
    events: [],
    calendarEvents: [],
    energyLevel: 3,
    now: getInstant(11, 10),
    ...fields,
  });
}

function createEvent(start, end, fields) {
  return { id: "event", kind: "event", start, end, ...fields };
}

const listDateKeys = (agenda) => agenda.upcomingDays.map((day) => day.dateKey);
const listOccurrences = (agenda) =>
  agenda.upcomingDays.flatMap((day) => day.occurrences);

test.each([
  [10, ["2027-01-11"]],
  [11, []],
])(
  "at %d:00, an event from 9:00 to 11:00 is listed on %j",
  (hour, expectedDateKeys) => {
    const events = [createEvent(getInstant(11, 9), getInstant(11, 11))];

    const agenda = createAgenda({ events, now: getInstant(11, hour) });

    expect(listDateKeys(agenda)).toEqual(expectedDateKeys);
  },
);

test("an all-day event appears on its own day only", () => {
  const calendarEvents = [
    createEvent(getInstant(12), getInstant(13), { isAllDay: true }),
  ];

  expect(listDateKeys(createAgenda({ calendarEvents }))).toEqual([
    "2027-01-12",
  ]);
});

test("a multi-day event starts, fills the days between, and ends", () => {
  const events = [createEvent(getInstant(12, 18), getInstant(14, 9))];

  expect(listOccurrences(createAgenda({ events }))).toMatchObject([
    { isAllDay: false, isContinuation: false },
    { isAllDay: true },
    { isAllDay: false, isContinuation: true },
  ]);
});

test("instances of a recurring event have distinct keys", () => {
  const calendarEvents = [9, 15].map((hour) =>
    createEvent(getInstant(12, hour), getInstant(12, hour + 1)),
  );

  const [first, second] = listOccurrences(createAgenda({ calendarEvents }));

  expect(first.key).not.toBe(second.key);
});

test("an event that is also in the calendar appears once", () => {
  const event = createEvent(getInstant(12, 9), getInstant(12, 10));
  const calendarEvents = [{ ...event, id: "42", itemId: event.id }];

  const occurrences = listOccurrences(
    createAgenda({ events: [event], calendarEvents }),
  );

  expect(occurrences.map((occurrence) => occurrence.event)).toEqual([event]);
});

test("day 14 is upcoming and day 15 is later", () => {
  const tasks = ["2027-01-25", "2027-01-26"].map((dueDate) => ({
    id: dueDate,
    status: "open",
    dueDate,
  }));

  const agenda = createAgenda({ tasks });

  expect(listDateKeys(agenda)).toEqual(["2027-01-25"]);
  expect(agenda.laterItems).toEqual([tasks[1]]);
});

test.each([
  ["a recurring task", { status: "open", recurrence: { frequency: "daily" } }],
  [
    "a task that was snoozed until today",
    { status: "snoozed", snoozedUntil: "2027-01-11" },
  ],
])("%s from an earlier day is not overdue", (_name, fields) => {
  expect(
    createAgenda({ tasks: [{ dueDate: "2027-01-09", ...fields }] })
      .overdueTasks,
  ).toEqual([]);
});

test("a missed repeat has no priority over a task that is due today", () => {
  const task = { status: "open", energyCost: "low" };
  const tasks = [
    {
      ...task,
      id: "missed",
      dueDate: "2027-01-05",
      manualOrder: 2,
      recurrence: { frequency: "weekly", anchorDate: "2027-01-05" },
    },
    { ...task, id: "today", dueDate: "2027-01-11", manualOrder: 1 },
  ];

  expect(createAgenda({ tasks }).visibleTasks.map(({ id }) => id)).toEqual([
    "today",
    "missed",
  ]);
});

describe("enough for today", () => {
  const doneTask = { status: "done", dueDate: "2027-01-11" };

  test.each([
    [1, 0, false],
    [1, 1, true],
    [3, 3, false],
    [3, 4, true],
    [5, 50, false],
  ])(
    "at level %d with %d done tasks is %s",
    (energyLevel, doneTodayCount, isEnoughForToday) => {
      const doneTasks = Array(doneTodayCount).fill(doneTask);

      expect(createAgenda({ doneTasks, energyLevel })).toMatchObject({
        doneTodayCount,
        isEnoughForToday,
      });
    },
  );

  test.each([
    ["due today", {}, 0],
    [
      "snoozed until today",
      { dueDate: "2027-01-10", snoozedUntil: "2027-01-11" },
      0,
    ],
    ["overdue, and so took a slot", { dueDate: "2027-01-10" }, 1],
  ])("a done timed task that was %s", (_name, fields, expectedCount) => {
    const doneTasks = [{ ...doneTask, dueTime: "08:00", ...fields }];

    expect(createAgenda({ doneTasks }).doneTodayCount).toBe(expectedCount);
  });
});
