import { fireEvent, screen } from "@testing-library/react-native";
import { setFakeState } from "../../dev/fakeStates";
import { getBatchSize, TYPING_BATCH_SIZE } from "../../src/database/batches";
import { useStartupStore } from "../../src/stores/startupStore";
import { listRows } from "../fixtures";
import { advanceTime, renderApp } from "../renderApp";
import {
  captureNote,
  openTab,
  pressButton,
  submitSheet,
  typeText,
} from "../userActions";

const getField = () => screen.getByLabelText("New note");
const getSaveButton = () => screen.getByRole("button", { name: "Save" });

test("acceptance 1: a saved note appears in the recent cards and in Library", async () => {
  await renderApp();

  await captureNote("buy stamps");

  expect(screen.getByText("buy stamps")).toBeOnTheScreen();
  await openTab("Library");
  expect(await screen.findByText("buy stamps")).toBeOnTheScreen();
});

test("saving clears the field and confirms", async () => {
  await renderApp();

  await captureNote("buy stamps");

  expect(getField()).toHaveDisplayValue("");
  expect(screen.getByText("Saved")).toBeOnTheScreen();
});

test("only the three newest notes are shown", async () => {
  await renderApp();

  for (const number of [1, 2, 3, 4]) await captureNote(`thought ${number}`);

  expect(screen.getAllByText(/^thought/)).toHaveLength(3);
  expect(screen.queryByText("thought 1")).toBeNull();
});

test("whitespace cannot be saved", async () => {
  await renderApp();

  await typeText("New note", " \n\t ");

  expect(getSaveButton()).toBeDisabled();
});

test("a double tap saves one note", async () => {
  const { database } = await renderApp();
  await typeText("New note", "buy stamps");

  fireEvent.press(getSaveButton());
  fireEvent.press(getSaveButton());
  await advanceTime();

  expect(await listRows(database, "notes")).toHaveLength(1);
});

test("text typed while the note is being written stays in the field", async () => {
  await renderApp();
  await typeText("New note", "buy stamps");

  fireEvent.press(getSaveButton());
  fireEvent.changeText(getField(), "buy stampsand tape");
  await advanceTime();

  expect(getField()).toHaveDisplayValue("and tape");
});

test("the draft is restored after the process is killed", async () => {
  const { restartApp } = await renderApp();
  await typeText("New note", "ring the vet about");

  await restartApp();

  expect(getField()).toHaveDisplayValue("ring the vet about");
});

test("the last keystrokes are stored without a debounce delay", async () => {
  const { restartApp } = await renderApp();
  await typeText("New note", "ring the vet");

  fireEvent.changeText(getField(), "ring the vet by 6pm");
  await advanceTime(0);
  await restartApp();

  expect(getField()).toHaveDisplayValue("ring the vet by 6pm");
});

test("a saved note does not return as a draft", async () => {
  const { restartApp } = await renderApp();
  await captureNote("buy stamps");

  await restartApp();

  expect(getField()).toHaveDisplayValue("");
});

test("text over the limit stays whole, with its character count", async () => {
  await renderApp();
  const text = "a".repeat(20001);

  await typeText("New note", text);

  expect(getField()).toHaveDisplayValue(text);
  expect(getSaveButton()).toBeDisabled();
  expect(screen.getByText(/20,001 characters/)).toBeOnTheScreen();
});

test("a failed write keeps the text and names the cause", async () => {
  await renderApp();
  setFakeState("database", "full");

  await captureNote("buy stamps");

  expect(getField()).toHaveDisplayValue("buy stamps");
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});

test("the confirmation's Make task links a task to the saved note", async () => {
  const { database } = await renderApp();
  await captureNote("buy stamps");

  await pressButton("Make task");
  await submitSheet("Save");

  const [note] = await listRows(database, "notes");
  expect(await listRows(database, "items")).toMatchObject([
    { title: "Buy stamps", noteId: note.id },
  ]);
});

test("typing a note makes long work use small batches", async () => {
  await renderApp();
  const { database } = useStartupStore.getState();

  await typeText("New note", "b");

  expect(await database.read(getBatchSize)).toBe(TYPING_BATCH_SIZE);
});
