import fc from "fast-check";
import { getItemError } from "../../item/itemRules";
import {
  describeAsItem,
  extractItems,
  extractStoredItems,
} from "../itemExtraction";

const getInstant = (day, hour, minute = 0) =>
  new Date(2027, 0, day, hour, minute).getTime();
// Monday 11 January 2027, 10:20 local time.
const NOW = getInstant(11, 10, 20);

const extractFrom = (text) => extractItems(text, NOW, "en-US");
const listTitles = (text) => extractFrom(text).map(({ title }) => title);

test.each([
  ["pick up prescription", "Pick up prescription"],
  ["remind me to call the dentist tomorrow at 3pm", "Call the dentist"],
  ["ugh I really need to um renew my passport", "Renew my passport"],
  ["Sam asked me to print the tickets", "Print the tickets"],
  ["I still haven't paid the nursery", "Pay the nursery"],
  ["we're out of milk", "Out of milk"],
  ["the gate needs oiling", "The gate needs oiling"],
  ["first thing ring the supplier", "Ring the supplier"],
  ["first aid class Friday at 3", "First aid class"],
  ["student loan payment", "Student loan payment"],
  ["torque the wheel nuts", "Torque the wheel nuts"],
  ["emial the landlord", "Emial the landlord"],
  ["if Sam replies send him the deck", "If Sam replies send him the deck"],
  ["tell Jo I can't come", "Tell Jo I can't come"],
  ["wash and dry the sheets", "Wash and dry the sheets"],
  ["push the code before I break it", "Push the code"],
  ["the tax form is due Friday so send it", "Send the tax form"],
])("%j gives the title %j", (text, title) => {
  expect(listTitles(text)).toEqual([title]);
});

test.each([
  "",
  "everything is too much today",
  "idea: remind people to drink water",
  "paid the window cleaner",
  "[x] pay rent",
  "no need to book flights",
  "I don't think I need to renew it",
  "I must say that was lovely",
  "print quality was poor",
  "order number 88123",
  "put the spare keys in the drawer",
  "need a hug",
  "lunch with my son today",
])("%j gives nothing", (text) => {
  expect(extractFrom(text)).toEqual([]);
});

test.each([
  [
    "ok so my head is full I need to call the vet and buy milk also pay the gas bill",
    ["Call the vet", "Buy milk", "Pay the gas bill"],
  ],
  ["buy milk call mum send invoice", ["Buy milk", "Call mum", "Send invoice"]],
  ["Shopping:\n- quinoa\n- halloumi", ["Quinoa", "Halloumi"]],
  ["[x] pay rent\n[ ] cancel gym", ["Cancel gym"]],
  ["Email Dr. Lee. Slept badly. Email Dr. Lee.", ["Email Dr. Lee"]],
])("%j gives the titles %j", (text, titles) => {
  expect(listTitles(text)).toEqual(titles);
});

test("a to-do in the middle of 20,000 characters is found", () => {
  const diary = "It was a quiet day. ".repeat(500);
  expect(listTitles(`${diary}Renew the passport. ${diary}`)).toEqual([
    "Renew the passport",
  ]);
});

test.each([
  ["remind me tomorrow at 4 to test the smoke alarm", "2027-01-12", "16:00"],
  ["remind me tomorrow at 10 to buy party supplies", "2027-01-12", "10:00"],
  ["remind me tomorrow morning to book date night", "2027-01-12", "09:00"],
  ["remind me about the 3pm meeting at 2:30pm", "2027-01-11", "14:30"],
  ["call the bank at 3pm, remind me", "2027-01-11", "15:00"],
  ["set a reminder for 5pm to feed the cat", "2027-01-11", "17:00"],
  ["set a reminder for tomorrow at 9", "2027-01-12", "09:00"],
  ["Tomorrow at 3pm\ncall the dentist", "2027-01-12", "15:00"],
  ["tomorrow at 4 remind me to call", "2027-01-12", "16:00"],
  ["remind me every day at 8 to take pills", "2027-01-11", "08:00"],
  ["remind me tonight to lock up", "2027-01-11", "19:00"],
  ["remind me to call today", "2027-01-11", "11:00"],
  ["apply for funding, deadline is January 20", "2027-01-20", null],
  ["remind me to buy stamps", null, null],
])(
  "%j is a task due %s with a reminder at %s",
  (text, dueDate, reminderTime) => {
    expect(extractFrom(text)).toMatchObject([
      { kind: "task", dueDate, reminderTime },
    ]);
  },
);

test("a day at the start of a sentence dates each of its to-dos", () => {
  const items = extractFrom(
    "Tomorrow I must post the form and ring Sam. Buy milk.",
  );
  expect(items.map(({ dueDate }) => dueDate)).toEqual([
    "2027-01-12",
    "2027-01-12",
    null,
  ]);
});

test.each([
  ["dentist Friday at 3pm", null],
  ["I have the dentist on Friday at 3", null],
  ["dentist Friday at 3pm, remind me", 30],
  ["dentist Friday at 3pm, remind me at 2pm", 60],
  ["dentist Friday at 3pm remind me the day before", 1440],
])(
  "%j is an event with a reminder lead of %s minutes",
  (text, reminderLeadMinutes) => {
    expect(extractFrom(text)).toEqual([
      {
        kind: "event",
        title: "Dentist",
        start: getInstant(15, 15),
        end: getInstant(15, 16),
        reminderLeadMinutes,
      },
    ]);
  },
);

test.each([
  ["ring the bank", "medium"],
  ["fill in the tax form", "medium"],
  ["water the plants", "low"],
])("%j costs %s energy", (text, energyCost) => {
  expect(extractFrom(text)).toMatchObject([{ energyCost }]);
});

describe("describeAsItem", () => {
  test.each([
    ["the blue thing", { title: "The blue thing", dueDate: null }],
    ["call Sam and book a table", { title: "Call Sam and book a table" }],
    [
      "Awful day. Must call the bank tomorrow.",
      { title: "Call the bank", dueDate: "2027-01-12" },
    ],
    [
      "Tomorrow at 3pm\nthe blue thing",
      { title: "The blue thing", reminderTime: "15:00" },
    ],
    ["🎉", { title: "🎉" }],
  ])("%j as a task has %j", (text, fields) => {
    expect(describeAsItem(text, "task", NOW, "en-US")).toMatchObject(fields);
  });

  test("an action can be an event", () => {
    expect(
      describeAsItem("call Sam Friday at 3", "event", NOW, "en-US"),
    ).toMatchObject({
      kind: "event",
      title: "Call Sam",
      start: getInstant(15, 15),
    });
  });
});

describe("a time that has passed today", () => {
  test.each([
    ["take the pills today at 8am", "Take the pills"],
    ["this morning at 8 call the bank", "Call the bank"],
    ["need to meet Sam today at 8am", "Meet Sam"],
  ])("%j is a task due today without a reminder", (text, title) => {
    expect(extractFrom(text)).toMatchObject([
      {
        kind: "task",
        title,
        dueDate: "2027-01-11",
        dueTime: "08:00",
        reminderTime: null,
      },
    ]);
  });

  test("a requested reminder moves to the next full hour", () => {
    expect(extractFrom("remind me to call Sam today at 8am")).toMatchObject([
      { dueDate: "2027-01-11", reminderTime: "11:00" },
    ]);
  });

  test("an upcoming date in the same clause takes precedence", () => {
    expect(
      extractFrom("call Sam today at 8am or tomorrow at 9am"),
    ).toMatchObject([{ dueDate: "2027-01-12", dueTime: "09:00" }]);
  });

  test("an appointment is not offered", () => {
    expect(extractFrom("dentist today at 8am")).toEqual([]);
  });

  test("a heading's day keeps a line's time on that day", () => {
    expect(extractFrom("Today:\n- call Sam at 8am")).toMatchObject([
      { dueDate: "2027-01-11", dueTime: "08:00", reminderTime: null },
    ]);
  });
});

describe("extractStoredItems", () => {
  const options = { writtenAt: NOW, now: getInstant(14, 9), locale: "en-US" };

  test("a task keeps its past date without the reminder", () => {
    expect(extractStoredItems("call Sam tomorrow at 3", options)).toMatchObject(
      [{ dueDate: "2027-01-12", reminderTime: null }],
    );
  });

  test("a task keeps an upcoming reminder", () => {
    expect(extractStoredItems("call Sam Friday at 3", options)).toMatchObject([
      { reminderTime: "15:00" },
    ]);
  });

  test("a past event is dropped", () => {
    expect(extractStoredItems("dentist tomorrow at 3", options)).toEqual([]);
  });
});

describe("for arbitrary text", () => {
  const fragment = fc.oneof(
    {
      weight: 6,
      arbitrary: fc.constantFrom(
        ..."remind me|I need to|call|buy|send|it|that|the|and|so|um|dentist|milk|tomorrow|at 3|Friday|every day|due|is|out of|needs|don't|about|to|,|.|:|?|\n|- |[ ]|🎉".split(
          "|",
        ),
      ),
    },
    { weight: 1, arbitrary: fc.string({ unit: "grapheme", maxLength: 6 }) },
  );
  const text = fc
    .array(fragment, { maxLength: 14 })
    .map((fragments) => fragments.join(" "));
  const options = { seed: 16, numRuns: 500 };

  test("every item is valid", () => {
    fc.assert(
      fc.property(text, (body) => {
        const items = [
          ...extractFrom(body),
          ...["task", "event"].map((kind) =>
            describeAsItem(`${body} x`, kind, NOW, "en-US"),
          ),
        ];
        expect(items.map(getItemError).filter(Boolean)).toEqual([]);
      }),
      options,
    );
  });

  test("a title consists of words of the text", () => {
    fc.assert(
      fc.property(text, (body) => {
        const words =
          listTitles(body)
            .join(" ")
            .toLowerCase()
            .match(/[a-z]+/g) ?? [];
        expect(
          words.filter((word) => !body.toLowerCase().includes(word)),
        ).toEqual([]);
      }),
      options,
    );
  });
});
