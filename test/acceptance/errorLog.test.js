import { screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { setFakeState } from "../../dev/fakeStates";
import { clearErrorLog } from "../../src/stores/errorLogStore";
import { renderApp } from "../renderApp";
import { captureNote, pressButton } from "../userActions";

async function openAboutPage(title) {
  for (const name of ["Settings", "About Lowtide", title])
    await pressButton(name);
}

async function openLogAfterFailedSave() {
  await renderApp();
  setFakeState("database", "full");
  await captureNote("buy stamps");
  await openAboutPage("Error log");
}

beforeEach(clearErrorLog);

test("a failed save appears in the log with its code", async () => {
  await openLogAfterFailedSave();

  expect(
    screen.getByLabelText(/^database.write: .*SQLITE_FULL/),
  ).toBeOnTheScreen();
});

test("the shared log has the code and none of the note", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await openLogAfterFailedSave();

  await pressButton("Share");

  const [[{ message }]] = share.mock.calls;
  expect(message).toContain("SQLITE_FULL");
  expect(message).not.toContain("stamps");
});

test("Clear empties the log", async () => {
  await openLogAfterFailedSave();

  await pressButton("Clear");

  expect(screen.getByText("Nothing to report.")).toBeOnTheScreen();
});

test("the privacy policy opens from About", async () => {
  await renderApp();

  await openAboutPage("Privacy policy");

  expect(screen.getByText(/lock screen/)).toBeOnTheScreen();
});
