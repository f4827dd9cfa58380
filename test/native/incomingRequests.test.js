import { act, screen } from "@testing-library/react-native";
import { advanceTime, setAppState } from "../renderApp";
import { openTab } from "../userActions";
import { killApp, launchApp, remountApp, restartApp } from "./appProcess";
import { device } from "./device";

const TRANSITION_MS = 300;
const getField = () => screen.getByLabelText("New note");
const selectDictate = () => device.quickActions.selectItem("Dictate");
const shareText = (value) =>
  device.sharing.receivePayloads([{ shareType: "text", value }]);

async function sendToRunningApp(sendRequest) {
  await openTab("Library");
  await setAppState("background");
  act(sendRequest);
  await setAppState("active");
}

async function sendToKilledApp(sendRequest) {
  await killApp();
  sendRequest();
  await launchApp();
}

beforeEach(launchApp);

describe.each([
  ["a running app", sendToRunningApp],
  ["a cold start", sendToKilledApp],
  ["a recreated activity", remountApp],
])("in %s", (_name, sendToApp) => {
  test("the Dictate action starts a recording", async () => {
    await sendToApp(selectDictate);
    await advanceTime(TRANSITION_MS);

    expect(device.speech.isRecording).toBe(true);
  });

  test("a share is added to the draft", async () => {
    await sendToApp(() => shareText("tide tables"));

    expect(getField()).toHaveDisplayValue("tide tables");
  });

  test("a share is not repeated by a restart", async () => {
    await sendToApp(() => shareText("tide tables"));

    await restartApp();

    expect(getField()).toHaveDisplayValue("tide tables");
  });

  test("a share without text shows a message", async () => {
    await sendToApp(() => shareText(""));

    expect(screen.getByText(/share had no text/)).toBeOnTheScreen();
  });
});

test("a recreated activity does not repeat a quick action", async () => {
  await sendToRunningApp(selectDictate);
  await advanceTime(TRANSITION_MS);

  await remountApp();
  await advanceTime(TRANSITION_MS);

  expect(device.speech.isRecording).toBe(false);
});

test("a shared file is cleared", async () => {
  await sendToRunningApp(() =>
    device.sharing.receivePayloads([
      { shareType: "file", value: "file:///notes.txt" },
    ]),
  );

  expect(device.sharing.payloads).toEqual([]);
});

test("a readable share shows no message when the foreground precedes its link", async () => {
  device.sharing.payloads = [{ shareType: "text", value: "tide tables" }];
  await setAppState("active");

  act(() => device.linking.receiveUrl("lowtide://expo-sharing"));
  await advanceTime();

  expect(screen.queryByText(/share had no text/)).not.toBeOnTheScreen();
});
