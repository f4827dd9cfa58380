import { purgeExpiredRecords } from "../../src/database/softDeletion";
import { SyncStoreError } from "../../src/domain/sync/SyncStoreError";
import { syncWithCloud } from "../../src/workflows/cloud/syncWithCloud";
import { DAY_MS } from "../fixtures";
import { selectValue } from "./editActions";

const STORE_METHODS = ["listFiles", "readFile", "putRecord", "deleteFile"];

class KilledError extends Error {}

function ignoreInterruption(error) {
  if (!(error instanceof KilledError || error instanceof SyncStoreError))
    throw error;
}

const syncDevice = (device) => device.sync().catch(ignoreInterruption);

/** Syncs until `callCount` store calls have taken effect; nothing is written after that. */
async function killDuringSync(device, callCount) {
  let remainingCount = callCount;
  const guardCall =
    (call) =>
    (...parameters) =>
      remainingCount > 0
        ? call(...parameters)
        : Promise.reject(new KilledError());
  const countCall =
    (call) =>
    (...parameters) =>
      call(...parameters).finally(() => (remainingCount -= 1));
  const store = { ...device.store };
  for (const method of STORE_METHODS)
    store[method] = guardCall(countCall(store[method]));
  await syncWithCloud(
    { ...device.database, write: guardCall(device.database.write) },
    store,
  ).catch(ignoreInterruption);
  await device.relaunch();
}

// Each action is `[relative frequency, function]`.

export const CLOCK_ACTIONS = {
  advanceMonth: [
    1,
    async ({ device, simulation }) => {
      simulation.clock.now += 31 * DAY_MS;
      await device.write(purgeExpiredRecords);
      simulation.clock.now += 3 * DAY_MS;
      await device.write(purgeExpiredRecords);
    },
  ],
  skewClock: [
    2,
    ({ device, choice }) => {
      device.clockOffsetMs = selectValue([0, -365, 365, -1], choice) * DAY_MS;
    },
  ],
};

export const SYNC_ACTIONS = {
  setOutage: [
    2,
    ({ device, choice }) => {
      device.storeState = selectValue(
        ["ok", "ok", "ok", "unreachable", "signedOut", "full"],
        choice,
      );
    },
  ],
  sync: [10, ({ device }) => syncDevice(device)],
  syncAllAtOnce: [
    2,
    ({ simulation }) => Promise.all(simulation.devices.map(syncDevice)),
  ],
  killDuringSync: [
    4,
    ({ device, choice }) => killDuringSync(device, 1 + (choice % 6)),
  ],
  emptyCloud: [1, ({ simulation }) => simulation.cloud.empty()],
};
