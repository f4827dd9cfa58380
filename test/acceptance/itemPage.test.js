import { fireEvent, screen, within } from "@testing-library/react-native";
import { createItem } from "../../src/database/item/itemRepository";
import { createNote } from "../../src/database/notes/noteRepository";
import { createTask } from "../fixtures";
import { advanceTime, TODAY } from "../renderApp";
import { renderPlanner } from "../renderItems";
import {
  pickDateTime,
  pressButton,
  pressByRole,
  pressMenuItem,
  pressOption,
  submitSheet,
} from "../userActions";

const LEAVE_QUESTION = "Leave without the new time?";
const toJanuaryDate = (day, hour) => new Date(2027, 0, day, hour);
const seedEvent = (day) => (transaction) =>
  createItem(transaction, {
    kind: "event",
    title: "dentist",
    start: toJanuaryDate(day, 15).getTime(),
    end: toJanuaryDate(day, 16).getTime(),
  });

async function renderTask(fields) {
  const app = await renderPlanner((transaction) =>
    createTask(transaction, "bins", { dueDate: TODAY, ...fields }),
  );
  await pressButton(/bins/);
  return app;
}

async function renderInvalidEvent() {
  const app = await renderPlanner(seedEvent(11));
  await pressButton(/dentist/);
  await pickDateTime("Ends time", toJanuaryDate(11, 8));
  return app;
}

test("the checkbox beside the title completes the task", async () => {
  const { listItems } = await renderTask();
  await pressByRole("checkbox", "Task done");
  expect(await listItems()).toMatchObject([{ status: "done" }]);
});

test("a snoozed task offers Back to today in place of Snooze", async () => {
  await renderTask();
  await pressButton("Snooze");
  expect(screen.getByLabelText("Back to today")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Snooze" })).toBeNull();
});

test("the actions are outside the area that a toast shortens", async () => {
  await renderTask();
  const frame = within(screen.getByTestId("screen-scroll-frame"));
  expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  expect(frame.queryByRole("button", { name: "Start" })).toBeNull();
});

test("the date of a missed occurrence reads as a past day", async () => {
  const dueDate = "2027-01-09";
  const recurrence = { frequency: "weekly", anchorDate: dueDate };
  await renderTask({ dueDate, recurrence });
  expect(screen.getByLabelText("Date, From Saturday")).toBeOnTheScreen();
});

test("a reminder starts from the task's time", async () => {
  const { listItems } = await renderTask();
  await pressButton("Time");
  await pressOption("19:00");

  await pressByRole("switch", "Remind me");

  expect(await listItems()).toMatchObject([
    { dueTime: "19:00", reminderTime: "19:00" },
  ]);
});

test("a time chosen before the reminder is stored also applies to the reminder", async () => {
  const { listItems } = await renderTask();
  await pressButton("Time");

  fireEvent.press(screen.getByRole("switch", { name: "Remind me" }));
  fireEvent.press(screen.getByRole("radio", { name: "19:00" }));
  await advanceTime();

  expect(await listItems()).toMatchObject([
    { dueTime: "19:00", reminderTime: "19:00" },
  ]);
});

test("a past event is not listed as Done", async () => {
  await renderPlanner(seedEvent(4));
  expect(
    screen.getByRole("button", { name: "Done and past" }),
  ).toBeOnTheScreen();
});

describe("an event with an invalid time range", () => {
  test("asks before the screen closes", async () => {
    await renderInvalidEvent();
    await pressButton("Back");
    expect(screen.getByText(LEAVE_QUESTION)).toBeOnTheScreen();
  });

  test("closes after Leave", async () => {
    await renderInvalidEvent();
    await pressButton("Back");
    await submitSheet("Leave");
    expect(screen.queryByLabelText("Title")).toBeNull();
  });

  test("is deleted without the question", async () => {
    await renderInvalidEvent();
    await pressMenuItem("Delete");
    expect(screen.queryByText(LEAVE_QUESTION)).toBeNull();
    expect(screen.getByText("Nothing planned.")).toBeOnTheScreen();
  });
});

test("a task does not show a note that is in Recently deleted", async () => {
  await renderPlanner(async (transaction) => {
    const note = await createNote(transaction, {
      body: "collection days",
      deletedAt: transaction.now,
    });
    await createTask(transaction, "bins", { dueDate: TODAY, noteId: note.id });
  });
  await pressButton(/bins/);
  expect(screen.queryByText("collection days")).toBeNull();
});
