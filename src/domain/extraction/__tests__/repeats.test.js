import { extractItems } from "../itemExtraction";

// Monday 11 January 2027, 10:20 local time.
const NOW = new Date(2027, 0, 11, 10, 20).getTime();

const extractFrom = (text) => extractItems(text, NOW, "en-US");

test.each([
  [
    "bins every other week",
    "Bins",
    "01-11",
    { frequency: "weekly", interval: 2 },
  ],
  [
    "bins every other Tuesday",
    "Bins",
    "01-12",
    { frequency: "weekly", interval: 2 },
  ],
  [
    "water the fern every 3 days",
    "Water the fern",
    "01-11",
    { frequency: "daily", interval: 3 },
  ],
  [
    "clean the filter every two weeks from Friday",
    "Clean the filter",
    "01-15",
    { frequency: "weekly", interval: 2 },
  ],
  [
    "gym every Tuesday and Thursday",
    "Gym",
    "01-12",
    { frequency: "weekly", weekdays: [2, 4] },
  ],
  [
    "gym Tuesday and Thursday",
    "Gym",
    "01-12",
    { frequency: "weekly", weekdays: [2, 4] },
  ],
  [
    "walk the dog every Mon, Wed and Fri",
    "Walk the dog",
    "01-11",
    { frequency: "weekly", weekdays: [1, 3, 5] },
  ],
  [
    "pay rent on the last day of every month",
    "Pay rent",
    "01-31",
    { frequency: "monthly", dayOfMonth: -1 },
  ],
  [
    "pay rent every month on the 5th",
    "Pay rent",
    "02-05",
    { frequency: "monthly" },
  ],
  [
    "call Gran on the first Monday of every month",
    "Call Gran",
    "02-01",
    { frequency: "monthly", weekOfMonth: 1 },
  ],
  [
    "renew the permit every year on 4 March",
    "Renew the permit",
    "03-04",
    { frequency: "yearly" },
  ],
  [
    "Mum's birthday 4 March",
    "Mum's birthday",
    "03-04",
    { frequency: "yearly" },
  ],
  [
    "Mum's birthday is on 4 March",
    "Mum's birthday",
    "03-04",
    { frequency: "yearly" },
  ],
])("reads the repeat in %j", (text, title, monthAndDay, fields) => {
  const dueDate = `2027-${monthAndDay}`;

  expect(extractFrom(text)).toEqual([
    expect.objectContaining({
      title,
      dueDate,
      recurrence: { ...fields, anchorDate: dueDate },
    }),
  ]);
});

test.each([
  ["choir every Thursday at 7pm", "Choir", ["19:00"]],
  ["choir every Thursday evening at 7", "Choir", ["19:00"]],
  ["take pills at 8am and 8pm every day", "Take pills", ["08:00", "20:00"]],
  ["meds 8am and 8pm every day", "Meds", ["08:00", "20:00"]],
  [
    "feed the cat every day at 7:30am, 1pm and 6pm",
    "Feed the cat",
    ["07:30", "13:00", "18:00"],
  ],
])("makes a recurring task for each time in %j", (text, title, times) => {
  expect(extractFrom(text)).toMatchObject(
    times.map((dueTime) => ({
      title,
      dueTime,
      recurrence: expect.any(Object),
    })),
  );
});

test.each([
  "buy a card for Mum's birthday on Friday",
  "call the bank this Tuesday and Thursday",
])("%j does not repeat", (text) => {
  expect(extractFrom(text)).toMatchObject([{ recurrence: null }]);
});
