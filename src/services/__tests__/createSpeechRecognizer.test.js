import { createSpeechModuleStub } from "../../../test/speechModuleStub";
import { createSpeechRecognizer } from "../createSpeechRecognizer";

const IOS = { OS: "ios", Version: "18.0" };
const ANDROID = { OS: "android", Version: 33 };
const INTERIM = false;
const FINAL = true;

function createRecognizer(platform, overrides) {
  const speechModule = createSpeechModuleStub(overrides);
  return {
    speechModule,
    recognizer: createSpeechRecognizer({
      speechModule,
      platform,
      getLocale: () => "en-GB",
    }),
  };
}

async function startSession(platform) {
  const { speechModule, recognizer } = createRecognizer(platform);
  const received = { text: "", endReasons: [] };
  const session = await recognizer.startSession({
    onTranscript: ({ finalText, interimText }) =>
      (received.text = `${finalText} ${interimText}`.trim()),
    onEnd: (reason) => received.endReasons.push(reason),
  });
  return { speechModule, session, received };
}

beforeEach(() => jest.useFakeTimers());

describe.each([
  ["Android 12", { ...ANDROID, Version: 32 }, {}, "unsupportedSystem"],
  [
    "a phone without on-device support",
    IOS,
    { supportsOnDeviceRecognition: () => false },
    "unsupportedDevice",
  ],
  [
    "Android without the language",
    ANDROID,
    {
      getSupportedLocales: async () => ({
        locales: ["de-DE"],
        installedLocales: ["de-DE"],
      }),
    },
    "missingLanguage",
  ],
  [
    "Android that cannot list locales",
    ANDROID,
    { getSupportedLocales: () => Promise.reject(new Error("busy")) },
    "missingLanguage",
  ],
])("%s", (_name, platform, overrides, expected) => {
  test(`is ${expected}`, async () => {
    expect(
      await createRecognizer(platform, overrides).recognizer.getAvailability(),
    ).toBe(expected);
  });

  test("never starts the recognizer", async () => {
    const { speechModule, recognizer } = createRecognizer(platform, overrides);

    await expect(recognizer.startSession({})).rejects.toThrow(expected);

    expect(speechModule.start).not.toHaveBeenCalled();
  });
});

test.each([IOS, ANDROID])(
  "$OS uses an installed locale of the same language",
  async (platform) => {
    const { speechModule, recognizer } = createRecognizer(platform, {
      getSupportedLocales: async () => ({ installedLocales: ["en-US"] }),
    });

    await recognizer.startSession({});

    expect(speechModule.start.mock.calls[0][0].lang).toBe("en-US");
  },
);

test.each([
  [
    "Android: a final result for each segment",
    ANDROID,
    [
      ["buy", INTERIM],
      ["buy stamps", FINAL],
      ["and", INTERIM],
      ["and tape", FINAL],
    ],
  ],
  [
    "iOS 18: later segments have a leading space",
    IOS,
    [
      ["buy stamps", FINAL],
      [" and tape", INTERIM],
      [" and tape", FINAL],
    ],
  ],
  [
    "iOS 17: one growing transcript",
    IOS,
    [
      ["buy stamps", INTERIM],
      ["buy stamps and", INTERIM],
      ["buy stamps and tape", FINAL],
    ],
  ],
  [
    "empty results in between",
    ANDROID,
    [
      ["buy stamps", FINAL],
      [null, FINAL],
      ["and tape", INTERIM],
      ["", FINAL],
    ],
  ],
])("%s yields every word once", async (_name, platform, results) => {
  const { speechModule, received } = await startSession(platform);

  for (const [transcript, isFinal] of results)
    speechModule.emitResult(transcript, isFinal);
  speechModule.emitEvent("end");

  expect(received.text).toBe("buy stamps and tape");
});

test("Android's client error after a stop is a normal stop that keeps the interim text", async () => {
  const { speechModule, session, received } = await startSession(ANDROID);
  speechModule.emitResult("buy stamps", INTERIM);

  session.stop();
  speechModule.emitEvent("error", { error: "client" });
  speechModule.emitEvent("end");

  expect(received).toEqual({ text: "buy stamps", endReasons: ["stopped"] });
});

test.each([
  ["interrupted", "interrupted"],
  ["aborted", "stopped"],
  ["no-speech", "silence"],
  ["speech-timeout", "silence"],
  ["not-allowed", "denied"],
  ["service-not-allowed", "unavailable"],
  ["language-not-supported", "unavailable"],
  ["audio-capture", "failed"],
  ["busy", "failed"],
  ["too-many-requests", "failed"],
  ["network", "failed"],
  ["unknown", "failed"],
])("the error %s ends the session once, as %s", async (error, expected) => {
  const { speechModule, received } = await startSession(IOS);

  speechModule.emitEvent("error", { error });
  speechModule.emitEvent("end");
  jest.runAllTimers();

  expect(received.endReasons).toEqual([expected]);
});

test("an error without an end event still ends the session", async () => {
  const { speechModule, received } = await startSession(IOS);

  speechModule.emitEvent("error", { error: "audio-capture" });
  jest.runAllTimers();

  expect(received.endReasons).toEqual(["failed"]);
});

test("iOS gives the audio session back at the end", async () => {
  const { speechModule } = await startSession(IOS);

  speechModule.emitEvent("end");

  expect(speechModule.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, {
    notifyOthersOnDeactivation: true,
  });
});
