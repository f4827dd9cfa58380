import { act, render, screen } from "@testing-library/react-native";
import { AppState, Dimensions, View } from "react-native";
import App from "../App";
import { createFakeServices } from "../dev/createFakeServices";
import { getFakeState, useFakeStates } from "../dev/fakeStates";
import { openNodeDatabase } from "../dev/sqlite/openNodeDatabase";
import { simulateFullDisk } from "../dev/sqlite/simulateFullDisk";
import { useClockStore } from "../src/stores/clockStore";
import { useDraftStore } from "../src/stores/draftStore";
import { useFormStore } from "../src/stores/formStore";
import { useReminderQuestionStore } from "../src/stores/reminderQuestionStore";
import { useSheetStore } from "../src/stores/sheetStore";
import { useRepairStore, useStartupStore } from "../src/stores/startupStore";
import { createTestDatabase } from "./createTestDatabase";
import { START_TIME } from "./startTime";

export const TODAY = "2027-01-11";

const RUNTIME_STORES = [
  useRepairStore,
  useStartupStore,
  useDraftStore,
  useFormStore,
  useReminderQuestionStore,
  useSheetStore,
];

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  useFakeStates.setState(useFakeStates.getInitialState());
  Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 1 },
  });
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Exposes the picker's props, so that a test can fire `change` on it. */
function TestDateTimePicker({ label, onChange }) {
  return <View accessible aria-label={label} onChange={onChange} />;
}

/** Advances the fake clock, and lets pending writes and renders finish. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(appState) {
  await act(async () => {
    for (const listener of [...appStateListeners]) listener(appState);
  });
  await advanceTime();
}

/** Returns the module-level stores to their state in a new JS runtime. */
export function resetStores() {
  for (const store of RUNTIME_STORES)
    store.setState(store.getInitialState(), true);
  useClockStore.setState({ launchTimeZone: undefined });
}

export async function mountApp(services) {
  render(<App services={services} />);
  await screen.findAllByRole("heading");
  // The first call starts the background tasks, and the second lets them finish.
  await advanceTime();
  await advanceTime();
}

/**
 * Renders the whole app over real SQLite. `seed(transaction)` writes the
 * starting data, and `services` replaces stand-ins.
 */
export async function renderApp({ seed, services: serviceOverrides } = {}) {
  const connection = await openNodeDatabase();
  const database = await createTestDatabase({ connection });
  const seeded = seed && (await database.write(seed));
  let process = { isAlive: true };

  const services = {
    ...createFakeServices(),
    DateTimePicker: TestDateTimePicker,
    // The database is in memory.
    databaseFiles: { listNames: async () => [] },
    async openDatabase() {
      const owner = process;
      return simulateFullDisk(
        connection,
        () => !owner.isAlive || getFakeState("database") === "full",
      );
    },
    ...serviceOverrides,
  };

  /** Ends the app as a kill would, with no final write, and starts it again. */
  async function restartApp() {
    process.isAlive = false;
    screen.unmount();
    await advanceTime();
    process = { isAlive: true };
    resetStores();
    await mountApp(services);
  }

  resetStores();
  await mountApp(services);
  return { connection, database, seeded, services, restartApp };
}
