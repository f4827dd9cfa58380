import { fireEvent, screen } from "@testing-library/react-native";
import { createNote } from "../../src/database/notes/noteRepository";
import { createTask } from "../fixtures";
import { renderItems, renderPlanner } from "../renderItems";
import {
  getCheckboxLabels,
  openNote,
  pressButton,
  pressByRole,
  pressOption,
  searchLibrary,
  submitSheet,
  typeText,
} from "../userActions";

const SUBTASKS = [
  { id: "first", title: "find the number", isDone: false },
  { id: "second", title: "call them", isDone: false },
];

const seedTask = (fields) => (transaction) =>
  createTask(transaction, "haircut", fields);
const seedNote = (body) => (transaction) => createNote(transaction, { body });

test("a row shows the progress of its steps", async () => {
  await renderPlanner(seedTask({ subtasks: SUBTASKS }));
  await pressButton(/^haircut/);

  await typeText("Add a small step", "pay");
  fireEvent(screen.getByLabelText("Add a small step"), "submitEditing");
  await pressByRole("checkbox", "find the number");
  await pressButton("Back");

  expect(screen.getByText("1 of 3 steps")).toBeOnTheScreen();
});

test("Undo puts a removed step back in its position", async () => {
  await renderPlanner(seedTask({ subtasks: SUBTASKS }));
  await pressButton(/^haircut/);
  await pressButton("Remove step find the number");

  await pressButton("Undo");

  expect(getCheckboxLabels()).toEqual([
    "Task done",
    "find the number",
    "call them",
  ]);
});

test("search finds a task by a step, and shows that step", async () => {
  await renderItems(seedTask({ subtasks: SUBTASKS }));

  await searchLibrary("numb");

  expect(screen.getByTestId("search-match")).toHaveTextContent("number");
});

async function splitNote(optionName) {
  const app = await renderItems(
    seedNote("Jobs\n- wash the car\n- fix the gate"),
  );
  await openNote("Jobs");
  await pressButton("Make task");
  await pressOption(optionName);
  return app;
}

test("a note's lines become one task with steps", async () => {
  const { listItems } = await splitNote("With steps");

  await submitSheet("Save");

  const [task] = await listItems();
  expect(JSON.parse(task.subtasks)).toMatchObject([
    { title: "wash the car" },
    { title: "fix the gate" },
  ]);
});

test("only the ticked lines below the heading become tasks", async () => {
  const { listItems } = await splitNote("Several");

  await pressByRole("checkbox", "wash the car");
  await submitSheet("Save");

  expect(await listItems()).toMatchObject([{ title: "Fix the gate" }]);
});

test.each([
  [
    "a line's date applies to that line only",
    "Jobs\n- wash the car\n- post it by Wednesday",
    [null, "2027-01-13"],
  ],
  [
    "a heading's date applies to the undated lines",
    "Jobs for tomorrow:\nwash the car\npost it by Wednesday",
    ["2027-01-12", "2027-01-13"],
  ],
])("in several tasks, %s", async (_description, body, expectedDates) => {
  const { listItems } = await renderItems(seedNote(body));
  await openNote("Jobs");
  await pressButton("Make task");
  await pressOption("Several");

  await submitSheet("Save 2 tasks");

  expect((await listItems()).map((task) => task.dueDate)).toEqual(
    expectedDates,
  );
});

test("reopening Make task after an edit of the note uses its new lines", async () => {
  const { listItems } = await renderItems(
    seedNote("wash car\npost it by Wednesday"),
  );
  await openNote("wash car");
  await pressButton("Make task");
  await pressOption("Several");
  await submitSheet("Close");
  await typeText("Note text", "wash car\nbuy milk\npost it by Friday");

  await pressButton("Make task");
  await submitSheet("Save 3 tasks");

  expect((await listItems()).map((task) => task.dueDate)).toEqual([
    null,
    null,
    "2027-01-15",
  ]);
});
