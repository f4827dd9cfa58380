import { createFakeCloud } from "../../../../dev/fakeSyncStore";
import { insertGridCanvas } from "../../../../dev/sampleData/insertCanvases";
import {
  createTestDevice,
  syncInOrder,
} from "../../../../test/createTestDevice";
import { listRows } from "../../../../test/fixtures";
import {
  createNote,
  updateNoteBody,
} from "../../../database/notes/noteRepository";
import { getSyncSummary } from "../../../database/sync/cloudFileRepository";

let cloud;
let first;
let second;
let noteId;

const syncBoth = () => syncInOrder(first, second, first, second);

async function expectBodies(expected) {
  expect([await first.listBodies(), await second.listBodies()]).toEqual([
    expected,
    expected,
  ]);
}

beforeEach(async () => {
  cloud = createFakeCloud();
  const clock = { now: Date.UTC(2027, 0, 11) };
  first = await createTestDevice(cloud, clock);
  second = await createTestDevice(cloud, clock);
  ({ id: noteId } = await first.write(createNote, { body: "pack" }));
  await syncBoth();
});

describe("the store", () => {
  test("an emptied store is filled again", async () => {
    cloud.empty();

    await first.sync();

    expect(cloud.listTexts()).toEqual([expect.stringContaining("pack")]);
  });

  test.each(["unreachable", "signedOut", "full"])(
    "a change stays pending while the store is %s",
    async (state) => {
      first.storeState = state;
      await first.write(updateNoteBody, noteId, "pack socks");

      await expect(first.sync()).rejects.toMatchObject({ reason: state });

      expect(await listRows(first.database, "notes")).toMatchObject([
        { syncState: "pending" },
      ]);
    },
  );

  test("until an upload is confirmed, sync is incomplete and the older file stays", async () => {
    const { putRecord } = first.store;
    first.store.putRecord = async (record) => ({
      ...(await putRecord(record)),
      isUploaded: false,
    });
    first.store.isUploaded = async () => false;
    await first.write(updateNoteBody, noteId, "pack socks");

    expect(await first.sync()).toBe(false);

    expect(cloud.listTexts()).toHaveLength(2);
  });

  test("a file that is not downloaded yet is read by a later sync", async () => {
    await first.write(updateNoteBody, noteId, "pack socks");
    await first.sync();
    second.store.readFile = jest
      .fn(second.store.readFile)
      .mockResolvedValueOnce(null);

    expect([await second.sync(), await second.sync()]).toEqual([false, true]);

    await expectBodies(["pack socks"]);
  });

  test.each([
    ["corrupt", () => '{"type":"note"'],
    [
      "invalid",
      (record) =>
        JSON.stringify({ ...record, data: { ...record.data, body: 7 } }),
    ],
    ["oversized", () => " ".repeat(300000)],
    [
      "newer",
      (record) =>
        JSON.stringify({
          ...record,
          updatedAt: record.updatedAt + 1,
          format: 999,
        }),
    ],
  ])(
    "a file that is %s is skipped, counted and left intact",
    async (_kind, createText) => {
      const text = createText(JSON.parse(cloud.listTexts()[0]));
      cloud.addFile(text);
      await first.write(updateNoteBody, noteId, "pack socks");

      await syncBoth();

      await expectBodies(["pack socks"]);
      expect(await second.database.read(getSyncSummary)).toMatchObject({
        skippedCount: 1,
      });
      expect(cloud.listTexts()).toContain(text);
    },
  );

  test("a canvas arrives whole when its links come before its nodes", async () => {
    await first.write(insertGridCanvas, 4);
    const records = await first.listRecords();
    for (const record of [...records].reverse())
      cloud.addFile(JSON.stringify(record));

    await second.sync();

    expect(await second.listRecords()).toEqual(records);
  });
});
