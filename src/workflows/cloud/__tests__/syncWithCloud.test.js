import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { createFakeCloud } from "../../../../dev/fakeSyncStore";
import {
  createTestDevice,
  syncInOrder,
} from "../../../../test/createTestDevice";
import { DAY_MS } from "../../../../test/fixtures";
import {
  purgeNotes,
  restoreNote,
  softDeleteNote,
} from "../../../database/notes/deletedNoteRepository";
import {
  addNoteTag,
  createNote,
  updateNoteBody,
} from "../../../database/notes/noteRepository";
import { searchNotes } from "../../../database/search/searchRepository";
import { purgeExpiredRecords } from "../../../database/softDeletion";

let cloud;
let clock;
let first;
let second;
let noteId;

const syncBoth = () => syncInOrder(first, second, first, second);

async function purgeNote(device) {
  await device.write(softDeleteNote, noteId);
  await device.write(purgeNotes, [noteId]);
}

async function countMatches(device, query) {
  const { results } = await device.database.read((transaction) =>
    searchNotes(transaction, { query }),
  );
  return results.length;
}

async function expectBodies(expected) {
  expect([await first.listBodies(), await second.listBodies()]).toEqual([
    expected,
    expected,
  ]);
}

beforeEach(async () => {
  cloud = createFakeCloud();
  clock = { now: Date.UTC(2027, 0, 11) };
  first = await createTestDevice(cloud, clock);
  second = await createTestDevice(cloud, clock);
  ({ id: noteId } = await first.write(createNote, { body: "pack" }));
  await syncBoth();
});

describe("editing", () => {
  test("concurrent edits keep the losing text as one marked note", async () => {
    await first.write(updateNoteBody, noteId, "pack passport");
    await second.write(updateNoteBody, noteId, "pack socks");

    await syncBoth();

    await expectBodies(["pack passport", "pack socks"]);
    const copy = (await first.listNotes()).find((note) => note.id !== noteId);
    expect(copy.data).toMatchObject({
      body: "pack passport",
      conflictOfId: noteId,
    });
  });

  test("hundreds of successive edits make no copy", async () => {
    for (let count = 1; count <= 300; count += 1)
      await first.write(updateNoteBody, noteId, `pack ${count}`);

    await syncBoth();

    await expectBodies(["pack 300"]);
  });

  test("a later tag on another device does not revert an edit", async () => {
    await first.write(updateNoteBody, noteId, "pack passport");
    await second.write(addNoteTag, noteId, "trip");

    await syncBoth();

    expect(await first.listNotes()).toMatchObject([
      { data: { body: "pack passport", tags: ["trip"] } },
    ]);
  });

  test("an edit made while its upload is in flight is uploaded next", async () => {
    const { putRecord } = first.store;
    first.store.putRecord = jest
      .fn(putRecord)
      .mockImplementationOnce(async (record) => {
        await first.write(updateNoteBody, noteId, "eggs, rice");
        return putRecord(record);
      });
    await first.write(updateNoteBody, noteId, "eggs");

    await syncInOrder(first, second);

    await expectBodies(["eggs, rice"]);
  });
});

test("a downloaded note is indexed at the later of two versions in one batch", async () => {
  for (const body of ["pack passport", "pack socks"]) {
    await first.write(updateNoteBody, noteId, body);
    cloud.addFile(JSON.stringify((await first.listNotes())[0]));
  }

  await second.sync();

  expect([
    await countMatches(second, "passport"),
    await countMatches(second, "socks"),
  ]).toEqual([0, 1]);
});

describe("clocks", () => {
  test("a clock that was a year fast blocks neither later edits nor later notes", async () => {
    first.clockOffsetMs = 365 * DAY_MS;
    await first.write(updateNoteBody, noteId, "from the future");
    await syncBoth();
    await second.write(updateNoteBody, noteId, "edited afterwards");
    first.clockOffsetMs = 0;
    await first.write(createNote, { body: "second note" });

    await syncBoth();

    await expectBodies(["edited afterwards", "second note"]);
  });

  test("a late upload with an old timestamp is received", async () => {
    await first.write(createNote, { body: "written offline" });
    await second.write(createNote, { body: "written later" });
    await second.sync();

    await syncInOrder(first, second);

    expect(await second.listBodies()).toContain("written offline");
  });
});

describe("deleting", () => {
  async function passRetentionPeriod(device) {
    for (let day = 0; day < 31; day += 1) {
      clock.now += DAY_MS;
      await device.write(purgeExpiredRecords);
    }
  }

  test("a purged note does not return from a device that was offline", async () => {
    await first.write(softDeleteNote, noteId);
    await passRetentionPeriod(first);

    await syncBoth();

    await expectBodies([]);
  });

  test("a note that another device purged leaves the search index", async () => {
    await purgeNote(first);

    await syncBoth();

    expect(await countMatches(second, "pack")).toBe(0);
  });

  test("permanent deletion removes the text from the cloud", async () => {
    await purgeNote(first);

    await first.sync();

    expect(cloud.listTexts().join()).not.toContain("pack");
  });

  test("a later tag does not restore a permanently deleted note", async () => {
    await purgeNote(first);
    await second.write(addNoteTag, noteId, "trip");

    await syncBoth();

    await expectBodies([]);
  });

  test("text that the deleting user never saw is kept", async () => {
    await second.write(updateNoteBody, noteId, "pack socks");
    await purgeNote(first);

    await syncBoth();

    await expectBodies(["pack socks"]);
  });

  test("an automatic purge does not win over a restore, even with a slow clock", async () => {
    await first.write(softDeleteNote, noteId);
    await syncBoth();
    second.clockOffsetMs = -DAY_MS;
    await second.write(restoreNote, noteId);
    await passRetentionPeriod(first);

    await syncBoth();

    await expectBodies(["pack"]);
  });
});

test("a database restored onto a second phone syncs with the original", async () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "lowtide-"));
  const filePath = path.join(directory, "restored.db");
  await first.connection.runAsync("VACUUM INTO ?", [filePath]);
  second = await createTestDevice(cloud, clock, { filePath });
  await first.write(updateNoteBody, noteId, "pack passport");
  await second.write(updateNoteBody, noteId, "pack socks");

  await syncBoth();

  await expectBodies(["pack passport", "pack socks"]);
  await second.connection.closeAsync();
  fs.rmSync(directory, { recursive: true });
});
