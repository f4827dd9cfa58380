import { device, setUpDevice, tearDownDevice } from "./device";

beforeEach(setUpDevice);
afterEach(tearDownDevice);

/** A module that reads each export from `selectExports(device)` when it is used. */
function mockModule(selectExports) {
  return new Proxy(
    {},
    { get: (_, name) => name === "__esModule" || selectExports(device)[name] },
  );
}

jest.mock("@react-native-google-signin/google-signin", () =>
  mockModule(({ googleSignin }) => ({ GoogleSignin: googleSignin })),
);
jest.mock("expo-calendar", () => mockModule(({ calendar }) => calendar.api));
jest.mock("expo-calendar/legacy", () =>
  mockModule(({ calendar }) => calendar.legacyApi),
);
jest.mock("expo-document-picker", () =>
  mockModule(({ documentPicker }) => documentPicker),
);
jest.mock("expo-file-system", () => mockModule(({ fileSystem }) => fileSystem));
jest.mock("expo-intent-launcher", () =>
  mockModule(({ intentLauncher }) => intentLauncher),
);
jest.mock("expo-keep-awake", () => mockModule(({ keepAwake }) => keepAwake));
jest.mock("expo-linking", () => mockModule(({ linking }) => linking));
jest.mock("expo-network", () => mockModule(({ network }) => network));
jest.mock("expo-notifications", () =>
  mockModule(({ notifications }) => notifications),
);
jest.mock("expo-quick-actions", () =>
  mockModule(({ quickActions }) => quickActions),
);
jest.mock("expo-sharing", () => mockModule(({ sharing }) => sharing));
jest.mock("expo-speech-recognition", () =>
  mockModule(({ speech }) => ({ ExpoSpeechRecognitionModule: speech })),
);
jest.mock("expo-sqlite", () => mockModule(({ sqlite }) => sqlite));
jest.mock("react-native-cloud-storage", () =>
  mockModule(({ cloudStorage }) => ({ CloudStorage: cloudStorage })),
);

// The picker requires its Android dialog modules on import. No test opens them.
for (const name of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${name}Picker`,
    () => ({}),
  );
}
