import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { setFakeState } from "../../dev/fakeStates";
import { createSpeechRecognizer } from "../../src/services/createSpeechRecognizer";
import { listRows } from "../fixtures";
import { advanceTime, renderApp, setAppState } from "../renderApp";
import { createSpeechModuleStub } from "../speechModuleStub";
import { openTab, pressButton, typeText } from "../userActions";

const getField = () => screen.getByLabelText("New note");

/** Renders the real adapter over a native stub that ends when it is stopped. */
async function renderDictation() {
  const speechModule = createSpeechModuleStub();
  speechModule.stop.mockImplementation(() => speechModule.emitEvent("end"));
  const speechRecognizer = createSpeechRecognizer({
    speechModule,
    platform: { OS: Platform.OS, Version: 34 },
    getLocale: () => "en-GB",
  });
  const app = await renderApp({ services: { speechRecognizer } });

  async function emitResult(transcript, isFinal = false) {
    act(() => speechModule.emitResult(transcript, isFinal));
    await advanceTime();
  }
  return { ...app, speechModule, emitResult };
}

test("acceptance 2: a denied permission is explained, and typing still works", async () => {
  setFakeState("speech", "denied");
  await renderApp();

  await pressButton("Dictate");
  await typeText("New note", "buy stamps");

  expect(
    screen.getByRole("button", { name: "Open settings" }),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
});

test("acceptance 3: dictation runs on the device and persists no audio", async () => {
  const { speechModule, emitResult } = await renderDictation();

  await pressButton("Dictate");
  await emitResult("buy stamps");
  await pressButton("Stop dictating");

  expect(getField()).toHaveDisplayValue("buy stamps");
  expect(speechModule.start.mock.calls).toMatchObject([
    [
      {
        lang: "en-GB",
        requiresOnDeviceRecognition: true,
        recordingOptions: { persist: false },
      },
    ],
  ]);
});

test("the denied notice goes when the user returns with permission", async () => {
  setFakeState("speech", "denied");
  await renderApp();
  await pressButton("Dictate");

  setFakeState("speech", "available");
  await setAppState("active");

  expect(screen.queryByText("Open settings")).not.toBeOnTheScreen();
});

test("without on-device recognition the microphone is replaced by a reason", async () => {
  setFakeState("speech", "unsupported");
  await renderApp();

  expect(screen.queryByLabelText("Dictate")).not.toBeOnTheScreen();
  expect(screen.getByText(/can’t do it privately/)).toBeOnTheScreen();
});

test("speech after a pause is appended to the field and to earlier speech", async () => {
  const { emitResult } = await renderDictation();
  await typeText("New note", "Errands:");
  await pressButton("Dictate");

  await emitResult("buy stamps", true);
  await emitResult("and tape");

  expect(screen.getByText("Errands: buy stamps and tape")).toBeOnTheScreen();
});

test("the elapsed time is shown", async () => {
  await renderDictation();
  await pressButton("Dictate");

  await advanceTime(72000);

  expect(screen.getByText("Listening · 1:12")).toBeOnTheScreen();
});

test("a transcript that outlived a kill saves as a dictated note", async () => {
  const { emitResult, restartApp, database } = await renderDictation();
  await pressButton("Dictate");
  await emitResult("buy stamps");

  await restartApp();
  await pressButton("Save");

  expect(await listRows(database, "notes")).toMatchObject([
    { body: "buy stamps", source: "dictated" },
  ]);
});

test("recording stops after five minutes and can be continued", async () => {
  const { emitResult } = await renderDictation();
  await pressButton("Dictate");
  await emitResult("first part");
  await advanceTime(300000);

  await pressButton("Continue");
  await emitResult("second part");

  expect(screen.getByText("first part second part")).toBeOnTheScreen();
});

test.each([
  ["backgrounding", () => setAppState("background")],
  [
    "leaving the screen",
    () => openTab("Planner").then(() => openTab("Capture")),
  ],
])(
  "%s stops the microphone and keeps the text",
  async (_name, leaveCapture) => {
    const { emitResult, speechModule } = await renderDictation();
    await pressButton("Dictate");
    await emitResult("buy stamps");

    await leaveCapture();

    expect(speechModule.stop).toHaveBeenCalled();
    expect(getField()).toHaveDisplayValue("buy stamps");
  },
);

test.each([
  ["interrupted", /was interrupted/],
  ["no-speech", /Nothing was heard/],
  ["audio-capture", /stopped working/],
  ["service-not-allowed", /needs your language/],
])("the error %s is explained", async (error, expected) => {
  const { speechModule } = await renderDictation();
  await pressButton("Dictate");

  act(() => speechModule.emitEvent("error", { error }));
  act(() => speechModule.emitEvent("end"));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
