import fc from "fast-check";
import { createFakeCloud } from "../../../../dev/fakeSyncStore";
import { exportJson, importJson } from "../../../../test/backupFiles";
import {
  createTestDevice,
  syncInOrder,
} from "../../../../test/createTestDevice";
import { listRows } from "../../../../test/fixtures";
import {
  createNote,
  getNote,
  updateNoteBody,
} from "../../../database/notes/noteRepository";
import { keepRevision } from "../../../database/notes/revisionRepository";

const RUN_COUNT = Number(process.env.REVISION_RUN_COUNT ?? 40);
const NOTE_ID = "note";
const SENTENCE = /Buy \w+ for \w+\./g;

const getBody = async (device) =>
  (await device.database.read((transaction) => getNote(transaction, NOTE_ID)))
    .body;
const saveBody = (device, body) => device.write(updateNoteBody, NOTE_ID, body);

/** What Undo changes, Restore and Clean up write. */
async function replaceBody(device, body) {
  await device.write(keepRevision, NOTE_ID, await getBody(device));
  await saveBody(device, body);
}

/** The sentences that the user can read in a note or in Earlier versions. */
async function listReadableSentences({ database }) {
  const revisions = await listRows(database, "revisions");
  return [
    ...(await listRows(database, "notes")),
    ...revisions.filter((revision) => revision.isListed),
  ].flatMap(({ body }) => body.match(SENTENCE) ?? []);
}

// Each takes the device, and `{ body, sentence, index, otherDevice }`. `sentence` is new.
const ACTIONS = {
  append: (device, { body, sentence }) =>
    saveBody(device, `${body} ${sentence}`),
  overwrite: (device, { sentence }) => saveBody(device, sentence),
  async backspace(device, { body, index }) {
    const sentences = body.match(SENTENCE);
    if (sentences.length === 1) return;
    const sentence = sentences[index % sentences.length];
    for (const length of [12, 8, 5, 2, 0])
      await saveBody(device, body.replace(sentence, sentence.slice(0, length)));
  },
  async restore(device, { index }) {
    const rows = await listRows(device.database, "revisions");
    const revisions = rows.filter(
      (row) => row.noteId === NOTE_ID && row.isListed,
    );
    if (revisions.length > 0)
      await replaceBody(device, revisions[index % revisions.length].body);
  },
  cleanUp: (device, { body }) => replaceBody(device, body.match(SENTENCE)[0]),
  sync: (device) => device.sync(),
  async import(device, { otherDevice }) {
    await importJson(device.database, await exportJson(otherDevice.database));
  },
  async killBeforeCommit(device, { sentence }) {
    const write = device.write(async (transaction) => {
      await updateNoteBody(transaction, NOTE_ID, sentence);
      throw new Error("killed");
    });
    await expect(write).rejects.toThrow("killed");
    await device.relaunch();
  },
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.constantFrom("append", ...Object.keys(ACTIONS)),
  index: fc.nat(9),
});

async function runScenario(steps) {
  const cloud = createFakeCloud();
  const clock = { now: Date.UTC(2027, 0, 11) };
  const devices = [
    await createTestDevice(cloud, clock),
    await createTestDevice(cloud, clock),
  ];
  await devices[0].write(createNote, { id: NOTE_ID, body: "Buy tea for Sam." });
  await syncInOrder(...devices);

  for (const [stepIndex, { deviceIndex, action, index }] of steps.entries()) {
    const device = devices[deviceIndex];
    const savedSentences = await listReadableSentences(device);
    await ACTIONS[action](device, {
      body: await getBody(device),
      sentence: `Buy item${stepIndex} for person${stepIndex}.`,
      index,
      otherDevice: devices[1 - deviceIndex],
    });
    expect(await listReadableSentences(device)).toEqual(
      expect.arrayContaining(savedSentences),
    );
  }
  for (const device of devices) await device.connection.closeAsync();
}

test("no sentence that a device has saved disappears from it", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }),
      runScenario,
    ),
    { seed: 1, numRuns: RUN_COUNT },
  );
}, 300000);
