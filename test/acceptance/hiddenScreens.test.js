import { screen } from "@testing-library/react-native";
import { HIDDEN_SCREEN_DELAY_MS } from "../../src/hooks/data/useCommitSubscription";
import { advanceTime, renderApp } from "../renderApp";
import { captureNote, openTab } from "../userActions";

/** Capture shows one card for the note, and Library a second once it has reloaded. */
const countCards = () =>
  screen.queryAllByText("buy stamps", { includeHiddenElements: true }).length;

beforeEach(async () => {
  await renderApp();
  await openTab("Library");
  await openTab("Capture");
  await captureNote("buy stamps");
});

test("a save does not wait for a hidden screen to reload", () => {
  expect(countCards()).toBe(1);
});

test("a hidden screen reloads after a pause in the writes", async () => {
  await advanceTime(HIDDEN_SCREEN_DELAY_MS);

  expect(countCards()).toBe(2);
});

test("a hidden screen reloads at once when it is opened", async () => {
  await openTab("Library");

  expect(countCards()).toBe(2);
});
