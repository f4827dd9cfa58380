import {
  buildAgenda,
  findImminentAgendaEntry,
  selectNextTimedItems,
} from "../agenda";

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
const listAgendaEntries = (agenda) =>
  agenda.upcomingDays.flatMap((day) => day.agendaEntries);

test.each([
  [10, 1],
  [11, 0],
])(
  "at %d:00, an event from 9:00 to 11:00 has %d timed items",
  (hour, expectedCount) => {
    const events = [createEvent(getInstant(11, 9), getInstant(11, 11))];

    const agenda = createAgenda({ events, now: getInstant(11, hour) });

    expect(agenda.timedItems).toHaveLength(expectedCount);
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

  expect(listAgendaEntries(createAgenda({ events }))).toMatchObject([
    { isAllDay: false, isContinuation: false },
    { isAllDay: true },
    { isAllDay: false, isContinuation: true },
  ]);
});

test("instances of a recurring event have distinct keys", () => {
  const calendarEvents = [9, 15].map((hour) =>
    createEvent(getInstant(12, hour), getInstant(12, hour + 1)),
  );

  const [first, second] = listAgendaEntries(createAgenda({ calendarEvents }));

  expect(first.key).not.toBe(second.key);
});

test("an event that is also in the calendar appears once", () => {
  const event = createEvent(getInstant(12, 9), getInstant(12, 10));
  const calendarEvents = [{ ...event, id: "42", itemId: event.id }];

  const agendaEntries = listAgendaEntries(
    createAgenda({ events: [event], calendarEvents }),
  );

  expect(agendaEntries.map((agendaEntry) => agendaEntry.item)).toEqual([event]);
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
    createAgenda({
      tasks: [
        { kind: "task", dueDate: "2027-01-09", reminderTime: null, ...fields },
      ],
    }).overdueTasks,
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

test("a task that was moved to the top precedes one whose snooze ended", () => {
  const tasks = [
    {
      id: "snoozed",
      status: "snoozed",
      dueDate: "2027-01-09",
      snoozedUntil: "2027-01-11",
      manualOrder: 1,
    },
    { id: "moved", status: "open", dueDate: "2027-01-11", manualOrder: 0 },
  ].map((task) => ({ ...task, energyCost: "low" }));

  expect(createAgenda({ tasks }).visibleTasks[0].id).toBe("moved");
});

const listItemIds = (agendaEntries) => agendaEntries.map(({ item }) => item.id);

function createTimedTask(dueTime, fields) {
  return {
    id: dueTime,
    kind: "task",
    status: "open",
    energyCost: "low",
    dueDate: "2027-01-11",
    dueTime,
    ...fields,
  };
}

describe("timed items", () => {
  test("list all-day events, then events and tasks by start", () => {
    const agenda = createAgenda({
      tasks: [createTimedTask("20:00"), createTimedTask("08:00")],
      events: [createEvent(getInstant(11, 15), getInstant(11, 16))],
      calendarEvents: [
        createEvent(getInstant(11), getInstant(12), {
          id: "holiday",
          isAllDay: true,
        }),
      ],
    });

    expect(listItemIds(agenda.timedItems)).toEqual([
      "holiday",
      "08:00",
      "event",
      "20:00",
    ]);
  });

  test.each([
    ["an overdue task", null, []],
    [
      "a missed daily task",
      { frequency: "daily", anchorDate: "2027-01-07" },
      ["19:00"],
    ],
    [
      "Thursday's missed weekly task",
      { frequency: "weekly", anchorDate: "2027-01-07" },
      [],
    ],
  ])("on Monday, %s with %j gives %j", (_name, recurrence, expectedIds) => {
    const tasks = [
      createTimedTask("19:00", { dueDate: "2027-01-07", recurrence }),
    ];

    expect(listItemIds(createAgenda({ tasks }).timedItems)).toEqual(
      expectedIds,
    );
  });

  test.each([
    [6, ["07:00", "08:00", "12:00"]],
    [10, ["12:00", "15:00", "18:00"]],
    [23, ["15:00", "18:00", "21:00"]],
  ])("at %d:00 collapse to %j", (hour, expectedIds) => {
    const now = getInstant(11, hour);
    const tasks = ["07:00", "08:00", "12:00", "15:00", "18:00", "21:00"].map(
      (time) => createTimedTask(time),
    );

    const { timedItems } = createAgenda({ tasks, now });

    expect(listItemIds(selectNextTimedItems(timedItems, now))).toEqual(
      expectedIds,
    );
  });
});

test.each([
  [10, "2027-01-11", "13:00", true],
  [10, "2027-01-11", "13:01", false],
  [10, "2027-01-11", "09:58", true],
  [10, "2027-01-11", "09:30", false],
  [23, "2027-01-12", "00:30", true],
])(
  "at %d:00, a task on %s at %s is imminent: %s",
  (hour, dueDate, dueTime, isExpected) => {
    const agendaEntry = findImminentAgendaEntry({
      tasks: [createTimedTask(dueTime, { dueDate })],
      events: [],
      calendarEvents: [],
      now: getInstant(11, hour),
    });

    expect(agendaEntry !== null).toBe(isExpected);
  },
);
