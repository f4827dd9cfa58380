import { screen } from "@testing-library/react-native";
import { createDeviceServices } from "../../src/services/createDeviceServices";
import { MAIN_FILE } from "../../src/workflows/repair/databaseFiles";
import { createTestDatabase } from "../createTestDatabase";
import { advanceTime, mountApp, resetStores } from "../renderApp";
import { device, endNativeProcess } from "./device";

let services;

/** Runs `callback(transaction)` on the app's database file while the app is not running. */
export async function seedDatabase(callback) {
  const connection = await device.sqlite.openDatabaseAsync(MAIN_FILE);
  const database = await createTestDatabase({ connection });
  const result = await database.write(callback);
  await database.close();
  device.sqlite.openDatabaseAsync.mockClear();
  return result;
}

/** Starts a process as index.js does: the real adapters, over the stubs in `device`. */
export async function launchApp() {
  resetStores();
  services = createDeviceServices();
  await mountApp(services);
}

/** Ends the process at once, with no final write. */
export async function killApp() {
  endNativeProcess();
  screen.unmount();
  await advanceTime();
}

export async function restartApp() {
  await killApp();
  await launchApp();
}

/**
 * Unmounts and mounts the root in one process, as a recreated Android activity
 * does. `whileUnmounted` runs between the two.
 */
export async function remountApp(whileUnmounted) {
  screen.unmount();
  await whileUnmounted?.();
  await mountApp(services);
}
