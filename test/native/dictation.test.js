import { act, screen } from "@testing-library/react-native";
import { advanceTime, setAppState } from "../renderApp";
import { pressButton } from "../userActions";
import { launchApp, restartApp } from "./appProcess";
import { device } from "./device";
import { describeOnAndroid, testOnIos } from "./platformTests";

const getField = () => screen.getByLabelText("New note");
const queryButton = (name) => screen.queryByRole("button", { name });

async function launchAndDictate(transcript) {
  await launchApp();
  await pressButton("Dictate");
  act(() => device.speech.emitInterimResult(transcript));
  await advanceTime();
}

test("dictation prompts for the microphone only", async () => {
  await launchAndDictate("buy stamps");
  await pressButton("Stop dictating");

  expect(device.speech.listPromptedPermissions()).toEqual(["microphone"]);
  expect(getField()).toHaveDisplayValue("buy stamps");
});

test("a refused microphone offers the system settings", async () => {
  device.speech.promptAnswer = false;
  await launchApp();

  await pressButton("Dictate");
  await pressButton("Open settings");

  expect(device.linking.openSettings).toHaveBeenCalled();
});

test("the wake lock is held only while recording", async () => {
  await launchAndDictate("buy stamps");
  expect(device.keepAwake.activeTags.size).toBe(1);

  await pressButton("Stop dictating");
  expect(device.keepAwake.activeTags.size).toBe(0);
});

testOnIos("dictation continues after an audio interruption", async () => {
  await launchAndDictate("buy stamps");

  act(() => device.speech.interruptAudio());
  await pressButton("Continue");
  act(() => device.speech.emitInterimResult("and tape"));
  await pressButton("Stop dictating");

  expect(getField()).toHaveDisplayValue("buy stamps and tape");
});

test("the background ends the recording as an interruption", async () => {
  await launchAndDictate("buy stamps");

  await setAppState("background");

  expect(device.speech.isRecording).toBe(false);
  expect(screen.getByText(/was interrupted/)).toBeOnTheScreen();
});

test("an interim transcript survives a kill in the background", async () => {
  await launchAndDictate("buy stamps");

  await setAppState("background");
  await restartApp();

  expect(getField()).toHaveDisplayValue("buy stamps");
});

describeOnAndroid("without the language's model", () => {
  beforeEach(() => {
    device.speech.installedLocales = ["de-DE"];
  });

  test("a download makes dictation available", async () => {
    await launchApp();
    expect(queryButton("Dictate")).not.toBeOnTheScreen();

    await pressButton("Download");
    await pressButton("Dictate");

    expect(device.speech.isRecording).toBe(true);
  });

  test("a failed download can be retried", async () => {
    device.speech.downloadStatus = null;
    await launchApp();
    await pressButton("Download");

    device.speech.downloadStatus = "download_success";
    await pressButton("Try again");

    expect(queryButton("Dictate")).toBeOnTheScreen();
  });

  test("a deferred download is detected on request", async () => {
    device.speech.downloadStatus = "download_scheduled";
    await launchApp();
    await pressButton("Download");

    device.speech.installedLocales.push("en-GB");
    await pressButton("Check again");

    expect(queryButton("Dictate")).toBeOnTheScreen();
  });

  test("a download in Android 13's dialog is detected on foreground", async () => {
    device.speech.downloadStatus = "opened_dialog";
    await launchApp();
    await pressButton("Download");

    device.speech.installedLocales.push("en-GB");
    await setAppState("active");

    expect(queryButton("Dictate")).toBeOnTheScreen();
  });
});
