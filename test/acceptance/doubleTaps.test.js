import { fireEvent, screen } from "@testing-library/react-native";
import { createNote } from "../../src/database/notes/noteRepository";
import { createTask, listRows } from "../fixtures";
import { advanceTime, renderApp, TODAY } from "../renderApp";
import {
  getCheckboxLabels,
  openNote,
  openTab,
  pressButton,
} from "../userActions";

const DOUBLE_TAP_INTERVAL_MS = 120;

let tapCount = 0;

/** Presses twice at one new screen position, with time for the first write to commit in between. */
async function pressTwice(getControl) {
  tapCount += 1;
  const event = { nativeEvent: { pageX: 100 * tapCount, pageY: 0 } };
  const control = getControl();
  fireEvent.press(control, event);
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  fireEvent.press(getControl() ?? control, event);
  await advanceTime(500);
}

const getButton = (name) => () =>
  screen.queryByRole("button", { name, includeHiddenElements: true });

test("a double tap on Save makes one task", async () => {
  const { database } = await renderApp({
    seed: (transaction) => createNote(transaction, { body: "stamps" }),
  });
  await openNote("stamps");
  await pressButton("Make task");

  await pressTwice(() =>
    screen.getAllByLabelText("Save", { includeHiddenElements: true }).at(-1),
  );

  expect(await listRows(database, "items")).toHaveLength(1);
});

test("a double tap on a template makes one canvas", async () => {
  const { database } = await renderApp();
  await openTab("Canvas");
  await pressButton("New");

  await pressTwice(getButton(/^Blank/));

  expect(await listRows(database, "canvases")).toHaveLength(1);
});

test("a double tap on a circle does not also finish the task that moves up", async () => {
  await renderApp({
    async seed(transaction) {
      for (const title of ["bins", "post"])
        await createTask(transaction, title, { dueDate: TODAY });
    },
  });
  await openTab("Planner");

  await pressTwice(() =>
    screen.getByRole("checkbox", { name: getCheckboxLabels()[0] }),
  );

  expect(getCheckboxLabels()).toEqual(["post"]);
});
