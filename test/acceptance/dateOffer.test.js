import { screen } from "@testing-library/react-native";
import { createNote } from "../../src/database/notes/noteRepository";
import { updateSettings } from "../../src/database/settingsRepository";
import { DAY_MS, listRows, shiftClock } from "../fixtures";
import { advanceTime } from "../renderApp";
import { renderItems } from "../renderItems";
import {
  openNote,
  pressButton,
  pressByRole,
  submitSheet,
  typeText,
} from "../userActions";

const MEETING_TEXT = "meeting Thursday 10:00 to 12:30";
const MEETING_RANGE = {
  start: new Date(2027, 0, 14, 10).getTime(),
  end: new Date(2027, 0, 14, 12, 30).getTime(),
};
const WALK_TEXT = "Thoughts from the walk\nnice heron\ncall vet tomorrow";

async function renderNote(body, ageInDays = 0) {
  const app = await renderItems((transaction) =>
    createNote(shiftClock(transaction, -ageInDays * DAY_MS), { body }),
  );
  await openNote(body.split(" ")[0]);
  return app;
}

async function typeDraft(text) {
  const app = await renderItems();
  await typeText("New note", text);
  await advanceTime(200);
  return app;
}

test("two taps save the unchanged note with a dated task", async () => {
  const { database, listItems } = await typeDraft("call the dentist tomorrow");

  await pressByRole("checkbox", "Also a task for tomorrow");
  await pressButton("Save");

  expect(await listRows(database, "notes")).toMatchObject([
    { body: "call the dentist tomorrow" },
  ]);
  expect(await listItems()).toMatchObject([
    { dueDate: "2027-01-12", energyCost: "medium" },
  ]);
});

test("the offer is off until it is tapped", async () => {
  const { listItems } = await typeDraft("call the dentist tomorrow");

  await pressButton("Save");

  expect(await listItems()).toEqual([]);
});

test("a time offers an event", async () => {
  const { listItems } = await typeDraft("dentist tomorrow at 3");

  await pressByRole("checkbox", "Also an event tomorrow, 15:00");
  await pressButton("Save");

  expect(await listItems()).toMatchObject([
    { kind: "event", start: new Date(2027, 0, 12, 15).getTime() },
  ]);
});

test("the next draft's offer starts off again", async () => {
  await typeDraft("bins tomorrow");
  await pressByRole("checkbox", /^Also/);
  await pressButton("Save");

  await typeText("New note", "post tomorrow");
  await advanceTime(200);

  expect(screen.getByRole("checkbox")).not.toBeChecked();
});

test("Make task starts from the note's date", async () => {
  await renderNote("bins tomorrow");

  await pressButton("Make task");

  expect(screen.getByRole("radio", { name: "Tomorrow" })).toBeChecked();
});

test("the offered event has the stated end time", async () => {
  const { listItems } = await typeDraft(MEETING_TEXT);

  await pressByRole("checkbox", /^Also an event/);
  await pressButton("Save");

  expect(await listItems()).toMatchObject([MEETING_RANGE]);
});

test("Make event starts from the stated end time", async () => {
  const { listItems } = await renderNote(MEETING_TEXT);

  await pressButton("Make event");
  await submitSheet("Save");

  expect(await listItems()).toMatchObject([MEETING_RANGE]);
});

test("the offered item's title is the line that holds the date", async () => {
  const { listItems } = await typeDraft(WALK_TEXT);

  await pressByRole("checkbox", /^Also a task/);
  await pressButton("Save");

  expect(await listItems()).toMatchObject([{ title: "Call vet" }]);
});

test("Make task takes its title from the note's one to-do", async () => {
  await renderNote(WALK_TEXT);

  await pressButton("Make task");

  expect(screen.getByDisplayValue("Call vet")).toBeOnTheScreen();
});

test("a repeat offers a recurring task, due on its first occurrence", async () => {
  const { listItems } = await typeDraft("bins every Tuesday");

  await pressByRole("checkbox", "Also a task, every Tuesday");
  await pressButton("Save");

  const [task] = await listItems();
  expect(task).toMatchObject({ kind: "task", dueDate: "2027-01-12" });
  expect(JSON.parse(task.recurrence).frequency).toBe("weekly");
});

test("an unsupported repeat offers a task without a date", async () => {
  await typeDraft("bins every few weeks");

  expect(
    screen.getByRole("checkbox", { name: "Also a task" }),
  ).toBeOnTheScreen();
});

test.each([
  [1, "Today"],
  [10, "No date"],
])(
  "“tomorrow” in a note from %d days ago starts Make task at %s",
  async (ageInDays, optionName) => {
    await renderNote("bins tomorrow", ageInDays);

    await pressButton("Make task");

    expect(screen.getByRole("radio", { name: optionName })).toBeChecked();
  },
);

test("Make task starts from the note's repeat", async () => {
  const { listItems } = await renderNote("rent on the 1st of every month");
  await pressButton("Make task");

  await submitSheet("Save");

  const [task] = await listItems();
  expect(JSON.parse(task.recurrence).frequency).toBe("monthly");
});

test("a deadline with a time offers a reminder under Always remind me", async () => {
  await renderItems((transaction) =>
    updateSettings(transaction, { timedReminders: "on" }),
  );

  await typeText("New note", "pay council tax by 5pm tomorrow");
  await advanceTime(200);

  expect(
    screen.getByRole("checkbox", { name: "Remind me tomorrow, 17:00" }),
  ).toBeOnTheScreen();
});

test("the detected recurrence can be removed before saving", async () => {
  const { listItems } = await renderNote("rent on the 1st of every month");
  await pressButton("Make task");

  await pressButton("Monthly on the 1st");
  await submitSheet("Save");

  expect(await listItems()).toMatchObject([{ recurrence: "null" }]);
});
