import { prependStep } from "./prependStep";
import {
  captureNote,
  fillField,
  openItem,
  tapButton,
  tapButtons,
  tapControl,
  tapOption,
  waitForText,
} from "./steps";

const LIST_NOTE =
  "Weekend jobs\n- wash the car\n- fix the gate\n- post the parcel on Friday";

async function startTaskFromList(page) {
  await captureNote(page, LIST_NOTE);
  await tapButton(page, "Make task");
}

/** Adds a reminder, taps each of `buttonNames`, and scrolls the reminder into view. */
async function showReminder(page, ...buttonNames) {
  await tapButton(page, "Remind me");
  await page.getByRole("button", { name: "Remove reminder" }).waitFor();
  await tapButtons(page, ...buttonNames);
  await page
    .getByRole("button", { name: /^Reminder,/ })
    .evaluate((row) => row.scrollIntoView());
}

export const ITEM_SCENES = [
  ...prependStep(startTaskFromList, [
    {
      name: "make-task-steps",
      prepare: (page) => tapOption(page, "With steps"),
    },
    {
      name: "make-several-tasks",
      prepare: (page) => tapOption(page, "Several"),
    },
  ]),
  ...prependStep(
    (page) => openItem(page, /^Water the tomatoes/),
    [
      { name: "task" },
      {
        name: "task-done",
        prepare: (page) => tapControl(page, "checkbox", "Task done"),
      },
      { name: "task-date", prepare: (page) => tapButton(page, /^Date/) },
      {
        name: "task-steps",
        async prepare(page) {
          for (const title of [
            "Fill the can",
            "Do the pots by the back step first",
          ]) {
            await fillField(page, "Add a small step", title);
            await page.keyboard.press("Enter");
            await page.getByRole("checkbox", { name: title }).waitFor();
          }
          await tapControl(page, "checkbox", /Fill the can/);
        },
      },
      { name: "task-emptied", prepare: (page) => fillField(page, "Title", "") },
      {
        name: "task-cost",
        prepare: (page) => tapButton(page, /^Energy it takes/),
      },
      { name: "task-repeat", prepare: (page) => tapButton(page, "Repeat") },
      {
        name: "task-repeat-monthly",
        prepare: async (page) => {
          await tapButton(page, "Repeat");
          await tapOption(page, "Months");
        },
      },
      {
        name: "reminder-passed",
        async prepare(page) {
          await tapButton(page, /^Time/);
          await tapControl(page, "switch", /^Remind me/);
          await tapOption(page, /^0?9:00/);
          await waitForText(page, "already passed");
        },
      },
    ],
  ),
  ...prependStep(
    (page) => openItem(page, /^Dentist, 15:00/),
    [
      { name: "event" },
      { name: "event-write-failed", fakeStates: { calendar: "failing" } },
      {
        name: "event-delete",
        prepare: (page) => tapButtons(page, "More options", "Delete"),
      },
      {
        name: "event-unsaved-time",
        async prepare(page) {
          await tapButton(page, /^Ends time/);
          await fillField(page, "Ends time", "08:00");
          await tapButton(page, "Back");
          await waitForText(page, "Leave without the new time?");
        },
      },
      { name: "reminder-event", prepare: showReminder },
      {
        name: "reminder-inexact",
        fakeStates: { notifications: "inexact" },
        prepare: (page) => showReminder(page, /^Reminder,/),
      },
      {
        name: "reminder-denied",
        fakeStates: { notifications: "denied" },
        prepare: (page) => showReminder(page, /^Reminder,/),
      },
    ],
  ),
  {
    name: "make-repeating-task",
    async prepare(page) {
      await captureNote(page, "Pay the rent on the 1st of every month");
      await tapButton(page, "Make task");
    },
  },
  {
    name: "task-repeating",
    async prepare(page) {
      await openItem(page, /^Sort the recycling/);
      await tapButton(page, "More options");
    },
  },
  {
    name: "task-series-moved",
    async prepare(page) {
      await openItem(page, /^Sort the recycling/);
      await tapButton(page, /^Date/);
      await tapOption(page, "Tomorrow");
      await waitForText(page, "Now repeats");
    },
  },
  {
    name: "missing-record",
    fakeStates: { link: "lowtide://item/missing" },
    prepare: (page) => waitForText(page, "This was deleted."),
  },
];
