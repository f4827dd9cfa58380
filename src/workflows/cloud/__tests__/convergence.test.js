import fc from "fast-check";
import { createFakeCloud } from "../../../../dev/fakeSyncStore";
import {
  createTestDevice,
  syncInOrder,
} from "../../../../test/createTestDevice";
import {
  CANVAS_ACTIONS,
  insertCanvas,
  insertNote,
  insertTask,
  ITEM_ACTIONS,
  listTexts,
  NOTE_ACTIONS,
} from "../../../../test/syncSimulation/editActions";
import {
  CLOCK_ACTIONS,
  SYNC_ACTIONS,
} from "../../../../test/syncSimulation/environmentActions";
import {
  insertEvent,
  ITEM_FIELD_ACTIONS,
  LINK_ACTIONS,
  NOTE_FIELD_ACTIONS,
} from "../../../../test/syncSimulation/fieldActions";
import { createFieldModel } from "../../../../test/syncSimulation/fieldModel";
import { validateRecord } from "../../../domain/sync/recordSchema";
import { toCanonicalJson } from "../../../utils/toCanonicalJson";

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 200);
const SUCCESSIVE_RUN_COUNT = Math.ceil(RUN_COUNT / 10);
const TIMEOUT_MS = RUN_COUNT * 1000;
const SEED = Number(process.env.SYNC_SEED ?? 1);
const DEVICE_COUNT = 3;
const MAX_ROUND_COUNT = 8;

const ACTIONS_BY_SUBJECT = [
  { ...NOTE_ACTIONS, ...NOTE_FIELD_ACTIONS },
  { ...ITEM_ACTIONS, ...ITEM_FIELD_ACTIONS },
  { ...CANVAS_ACTIONS, ...LINK_ACTIONS },
];
const EDIT_ACTIONS = Object.assign({}, ...ACTIONS_BY_SUBJECT);
// A restored record is written anew, which its values do not show.
const RESTORING_ACTIONS = ["deleteAndRestoreTask", "deleteAndRestoreNode"];
const ACTIONS = { ...EDIT_ACTIONS, ...CLOCK_ACTIONS, ...SYNC_ACTIONS };

/** Most scenarios edit one kind of record, which makes conflicts frequent. */
function createScenarioArbitrary(otherActions) {
  const createStepsArbitrary = (editActions) => {
    const weightedNames = Object.entries({
      ...editActions,
      ...otherActions,
    }).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) }));
    const step = fc.record({
      action: fc.oneof(...weightedNames),
      deviceIndex: fc.nat(DEVICE_COUNT - 1),
      choice: fc.nat(23),
    });
    return fc.array(step, { minLength: 10, maxLength: 60, size: "max" });
  };
  return fc.oneof(
    ...[...ACTIONS_BY_SUBJECT, EDIT_ACTIONS].map(createStepsArbitrary),
  );
}

async function createSimulation() {
  const simulation = {
    cloud: createFakeCloud(),
    clock: { now: Date.UTC(2027, 0, 11) },
    devices: [],
    expectedTexts: new Set(),
  };
  let idCount = 0;
  const createId = () => String((idCount += 1)).padStart(12, "0");
  for (let index = 0; index < DEVICE_COUNT; index += 1)
    simulation.devices.push(
      await createTestDevice(simulation.cloud, simulation.clock, { createId }),
    );
  for (const insert of [insertNote, insertTask, insertEvent, insertCanvas])
    await simulation.devices[0].write(insert, simulation);
  await syncInOrder(...simulation.devices);
  return simulation;
}

function runStep(simulation, { action, deviceIndex, choice }) {
  const [, runAction] = ACTIONS[action];
  return runAction({
    device: simulation.devices[deviceIndex],
    choice,
    simulation,
  });
}

/** Syncs every device until a whole round leaves the cloud unchanged. */
async function syncUntilStable({ cloud, devices }) {
  for (const device of devices) device.storeState = "ok";
  for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
    const { cursor } = cloud.listFiles(null);
    await syncInOrder(...devices);
    if (cloud.listFiles(null).cursor === cursor) return;
  }
  throw new Error(`The cloud still changes after ${MAX_ROUND_COUNT} rounds`);
}

/** Syncs until stable, closes the devices, and returns the records of each. */
async function finishSimulation(simulation) {
  await syncUntilStable(simulation);
  const { devices } = simulation;
  const recordsByDevice = await Promise.all(
    devices.map((device) => device.listRecords()),
  );
  for (const device of devices) await device.connection.closeAsync();
  return recordsByDevice;
}

/** A node is visible only on a canvas that exists. */
function listVisibleTexts(records) {
  const ids = new Set(records.map((record) => record.id));
  return records
    .filter(({ type, data }) => type !== "canvasNode" || ids.has(data.canvasId))
    .flatMap(listTexts);
}

async function checkConcurrentScenario(steps) {
  const simulation = await createSimulation();
  for (const step of steps) await runStep(simulation, step);

  const [records, ...otherRecords] = await finishSimulation(simulation);

  const visibleTexts = listVisibleTexts(records);
  const lostTexts = [...simulation.expectedTexts].filter(
    (text) => !visibleTexts.includes(text),
  );
  const cloudRecords = simulation.cloud
    .listTexts()
    .map((text) => JSON.parse(text))
    .filter((record) => !record.deleted);
  expect(lostTexts).toEqual([]);
  expect(otherRecords).toEqual([records, records]);
  expect(new Set(cloudRecords.map(toCanonicalJson))).toEqual(
    new Set(records.map(toCanonicalJson)),
  );
  expect(records.filter((record) => validateRecord(record).problem)).toEqual(
    [],
  );
}

async function checkFieldScenario(steps) {
  const simulation = await createSimulation();
  const model = createFieldModel();
  for (const step of steps.filter(
    ({ action }) => !RESTORING_ACTIONS.includes(action),
  )) {
    const device = simulation.devices[step.deviceIndex];
    const previousRecords = await device.listRecords();
    await runStep(simulation, step);
    if (step.action in EDIT_ACTIONS)
      model.trackChanges(previousRecords, await device.listRecords());
  }

  const [records] = await finishSimulation(simulation);

  expect(model.listLostChanges(records)).toEqual([]);
}

async function checkSuccessiveScenario(steps) {
  const simulation = await createSimulation();
  for (const step of steps) {
    const device = simulation.devices[step.deviceIndex];
    await device.sync();
    await runStep(simulation, step);
    await device.sync();
  }

  const [records] = await finishSimulation(simulation);

  expect(records.filter(({ data }) => data.conflictOfId)).toEqual([]);
}

test(
  "three devices converge, and keep every text that no user replaced or deleted",
  () =>
    fc.assert(
      fc.asyncProperty(
        createScenarioArbitrary({ ...CLOCK_ACTIONS, ...SYNC_ACTIONS }),
        checkConcurrentScenario,
      ),
      { numRuns: RUN_COUNT, seed: SEED },
    ),
  TIMEOUT_MS,
);

test(
  "with correct clocks, the latest change of every field wins",
  () =>
    fc.assert(
      fc.asyncProperty(
        createScenarioArbitrary(SYNC_ACTIONS),
        checkFieldScenario,
      ),
      {
        numRuns: RUN_COUNT,
        seed: SEED,
      },
    ),
  TIMEOUT_MS,
);

test(
  "devices that sync before and after each edit make no conflict copy",
  () =>
    fc.assert(
      fc.asyncProperty(
        createScenarioArbitrary(CLOCK_ACTIONS),
        checkSuccessiveScenario,
      ),
      { numRuns: SUCCESSIVE_RUN_COUNT, seed: SEED },
    ),
  TIMEOUT_MS,
);
