import { act, fireEvent, screen } from "@testing-library/react-native";
import { setFakeState } from "../../dev/fakeStates";
import { createCanvas } from "../../src/database/canvas/canvasRepository";
import { createNote } from "../../src/database/notes/noteRepository";
import { createTask } from "../fixtures";
import { advanceTime, renderApp } from "../renderApp";
import {
  openNote,
  openTab,
  pressButton,
  pressByRole,
  typeText,
} from "../userActions";

const TEXT = "precious";

async function renderFullDisk() {
  await renderApp({
    async seed(transaction) {
      await createNote(transaction, { body: "stamps" });
      await createTask(transaction, "bins");
      await createCanvas(transaction, "compare");
    },
  });
  setFakeState("database", "full");
}

async function pressInOrder(tabName, ...buttonNames) {
  await openTab(tabName);
  for (const name of buttonNames) await pressButton(name);
}

const waitForAutosave = () => advanceTime(500);
const submitField = (label) =>
  act(async () => fireEvent(screen.getByLabelText(label), "submitEditing"));

test.each([
  ["New note", () => openTab("Capture"), () => pressButton("Save")],
  ["Note text", () => openNote("stamps"), waitForAutosave],
  [
    "Tag name",
    () => pressInOrder("Capture", /stamps/, "Add a tag"),
    () => pressButton("Add tag"),
  ],
  [
    "Title",
    () => pressInOrder("Capture", /stamps/, "Make task"),
    () => pressButton("Save"),
  ],
  ["Title", () => pressInOrder("Planner", /^bins/), waitForAutosave],
  [
    "Add a small step",
    () => pressInOrder("Planner", /^bins/),
    () => submitField("Add a small step"),
  ],
  [
    "Canvas name",
    () => pressInOrder("Canvas", /^Options for/),
    waitForAutosave,
  ],
  [
    "Idea text",
    () =>
      pressInOrder(
        "Canvas",
        /, 4 ideas/,
        "Show as a list",
        /^Idea A/,
        "Edit text",
      ),
    () => pressButton("Done"),
  ],
])(
  "on a full disk, %s keeps its text and says why (%#)",
  async (label, openField, saveField) => {
    await renderFullDisk();
    await openField();

    await typeText(label, TEXT);
    await saveField();
    await advanceTime(300);

    expect(screen.getByLabelText(label)).toHaveDisplayValue(TEXT);
    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  },
);

test("on a full disk, a task stays open and says why", async () => {
  await renderFullDisk();
  await openTab("Planner");

  await pressByRole("checkbox", "bins");

  expect(screen.getByRole("checkbox", { name: "bins" })).not.toBeChecked();
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});
