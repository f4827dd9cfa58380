import fc from "fast-check";
import { createFakeCloud } from "../../../../dev/fakeSyncStore";
import { createTestDevice } from "../../../../test/createTestDevice";
import { createTask, DAY_MS } from "../../../../test/fixtures";
import {
  completeTask,
  deleteItem,
  updateItem,
} from "../../../database/items/itemRepository";
import {
  purgeExpiredNotes,
  purgeNotes,
  restoreNote,
  softDeleteNote,
} from "../../../database/notes/deletedNoteRepository";
import {
  addNoteTag,
  createNote,
  updateNoteBody,
} from "../../../database/notes/noteRepository";
import { SyncStoreError } from "../../../domain/sync/SyncStoreError";
import { syncWithCloud } from "../syncWithCloud";

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 200);
const DEVICE_COUNT = 3;
const MAX_ROUND_COUNT = 8;

class KilledError extends Error {}

const pickFrom = (values, choice) => values[choice % values.length];

function ignoreInterruption(error) {
  if (!(error instanceof KilledError || error instanceof SyncStoreError))
    throw error;
}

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
  for (const method of [
    "listRecords",
    "readRecord",
    "putRecord",
    "deleteRecord",
  ])
    store[method] = guardCall(countCall(store[method]));
  await syncWithCloud(
    { ...device.database, write: guardCall(device.database.write) },
    store,
  ).catch(ignoreInterruption);
  await device.relaunch();
}

/** Runs `operation` on one of the device's notes. `isDropping` says that its user gives up the body they see. */
function onNote(operation, { isDropping = false } = {}) {
  return async ({ device, choice, simulation }) => {
    const note = pickFrom(await device.listNotes(), choice);
    if (!note) return;
    if (isDropping) simulation.expectedBodies.delete(note.data.body);
    await device.write((transaction) =>
      operation(transaction, note, simulation),
    );
  };
}

function onItem(operation) {
  return async ({ device, choice }) => {
    const item = pickFrom(
      (await device.listRecords()).filter((record) => record.type === "item"),
      choice,
    );
    if (item) await device.write(operation, item.id);
  };
}

function createBody(simulation, isLive = true) {
  const body = `body ${simulation.clock.now}`;
  if (isLive) simulation.expectedBodies.add(body);
  return body;
}

const editNote = onNote(
  (transaction, note, simulation) =>
    updateNoteBody(
      transaction,
      note.id,
      createBody(simulation, note.data.deletedAt === null),
    ),
  { isDropping: true },
);
const syncDevice = ({ device }) => device.sync().catch(ignoreInterruption);

// Each action with its relative frequency.
const ACTIONS = {
  create: [
    2,
    ({ device, simulation }) =>
      device.write((transaction) =>
        createNote(transaction, { body: createBody(simulation) }),
      ),
  ],
  edit: [8, editNote],
  tag: [
    2,
    onNote((transaction, note) =>
      addNoteTag(transaction, note.id, `tag${transaction.now % 3}`),
    ),
  ],
  delete: [
    3,
    onNote((transaction, note) => softDeleteNote(transaction, note.id), {
      isDropping: true,
    }),
  ],
  restore: [
    2,
    onNote((transaction, note) => restoreNote(transaction, note.id)),
  ],
  purge: [2, onNote((transaction, note) => purgeNotes(transaction, [note.id]))],
  makeTask: [
    1,
    onNote((transaction, note) =>
      createTask(transaction, "task", { noteId: note.id }),
    ),
  ],
  completeTask: [1, onItem(completeTask)],
  renameTask: [
    2,
    onItem((transaction, itemId) =>
      updateItem(transaction, itemId, { title: `title ${transaction.now}` }),
    ),
  ],
  deleteTask: [1, onItem(deleteItem)],
  passMonth: [
    1,
    ({ device, simulation }) => {
      simulation.clock.now += 31 * DAY_MS;
      return device.write(purgeExpiredNotes);
    },
  ],
  skewClock: [
    2,
    ({ device, choice }) =>
      (device.clockOffsetMs = pickFrom([0, -365, 365, -1], choice) * DAY_MS),
  ],
  setOutage: [
    2,
    ({ device, choice }) =>
      (device.storeState = pickFrom(
        ["ok", "ok", "ok", "unreachable", "signedOut", "full"],
        choice,
      )),
  ],
  sync: [10, syncDevice],
  syncAllAtOnce: [
    2,
    ({ simulation }) =>
      Promise.all(simulation.devices.map((device) => syncDevice({ device }))),
  ],
  killDuringSync: [
    4,
    ({ device, choice }) => killDuringSync(device, 1 + (choice % 6)),
  ],
  emptyCloud: [1, ({ simulation }) => simulation.cloud.empty()],
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  choice: fc.nat(23),
});

async function createSimulation() {
  const simulation = {
    cloud: createFakeCloud(),
    clock: { now: Date.UTC(2027, 0, 11) },
    devices: [],
    expectedBodies: new Set(),
  };
  let idCount = 0;
  const createId = () => String((idCount += 1)).padStart(12, "0");
  for (let index = 0; index < DEVICE_COUNT; index += 1)
    simulation.devices.push(
      await createTestDevice(simulation.cloud, simulation.clock, { createId }),
    );
  await ACTIONS.create[1]({ device: simulation.devices[0], simulation });
  for (const device of simulation.devices) await device.sync();
  return simulation;
}

/** Syncs every device until a whole round leaves the cloud unchanged. */
async function syncUntilStable({ cloud, devices }) {
  for (const device of devices) device.storeState = "ok";
  for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
    const { cursor } = cloud.listFiles(null);
    for (const device of devices) await device.sync();
    if (cloud.listFiles(null).cursor === cursor) return;
  }
  throw new Error(`The cloud still changes after ${MAX_ROUND_COUNT} rounds`);
}

async function checkScenario(steps) {
  const simulation = await createSimulation();
  for (const { action, deviceIndex, choice } of steps) {
    await ACTIONS[action][1]({
      device: simulation.devices[deviceIndex],
      choice,
      simulation,
    });
  }
  await syncUntilStable(simulation);

  const [records, ...otherRecords] = await Promise.all(
    simulation.devices.map((device) => device.listRecords()),
  );
  const liveBodies = records
    .filter(({ data }) => data.deletedAt === null)
    .map(({ data }) => data.body);
  const cloudTexts = simulation.cloud
    .listTexts()
    .filter((text) => !JSON.parse(text).deleted);
  expect(otherRecords).toEqual([records, records]);
  expect(liveBodies).toEqual(
    expect.arrayContaining([...simulation.expectedBodies]),
  );
  expect(new Set(cloudTexts)).toEqual(
    new Set(records.map((record) => JSON.stringify(record))),
  );
  for (const device of simulation.devices) await device.connection.closeAsync();
}

test(
  "three devices converge, and keep every body that no user replaced or deleted",
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 10, maxLength: 60, size: "max" }),
        checkScenario,
      ),
      { numRuns: RUN_COUNT },
    ),
  RUN_COUNT * 1000,
);
