import { createFakeCloud } from "../../../../dev/fakeSyncStore";
import {
  createTestDevice,
  syncInOrder,
} from "../../../../test/createTestDevice";
import { DAY_MS } from "../../../../test/fixtures";
import { createNote } from "../../../database/notes/noteRepository";
import { requestFullCheck } from "../requestFullCheck";

const BODIES = ["eggs", "milk", "rice", "tea"];

let cloud;
let clock;
let first;
let second;

const listFileIds = () =>
  cloud.listFiles(null).files.map((file) => file.fileId);

beforeEach(async () => {
  cloud = createFakeCloud();
  clock = { now: Date.UTC(2027, 0, 11) };
  first = await createTestDevice(cloud, clock);
  second = await createTestDevice(cloud, clock);
  for (const body of BODIES) await first.write(createNote, { body });
  await first.sync();
});

describe.each([
  ["truncated", (text) => text.slice(0, 40)],
  ["HTML", () => "<html></html>"],
  ["empty", () => ""],
])("after %s responses", (_kind, corruptText) => {
  async function syncWithCorruptReads() {
    const readSpy = jest
      .spyOn(second.store, "readFile")
      .mockImplementation(async (fileId) => ({
        text: corruptText(cloud.readFile(fileId)),
        isUploaded: true,
      }));
    const isComplete = await second.sync();
    readSpy.mockRestore();
    return isComplete;
  }

  test("the run is incomplete", async () => {
    expect(await syncWithCorruptReads()).toBe(false);
  });

  test("the next run reads every note", async () => {
    await syncWithCorruptReads();

    expect(await second.sync()).toBe(true);
    expect(await second.listBodies()).toEqual(BODIES);
  });
});

describe("a corrupt file", () => {
  let readSpy;

  beforeEach(async () => {
    cloud.addFile("{");
    readSpy = jest.spyOn(first.store, "readFile");
    for (let minute = 0; minute < 60; minute += 1) {
      clock.now += 60_000;
      await first.sync();
    }
  });

  test("is read 10 times in 60 runs a minute apart", () => {
    expect(readSpy).toHaveBeenCalledTimes(10);
  });

  test.each([
    ["a day later", () => (clock.now += DAY_MS)],
    ["after the clock moves back", () => (clock.now -= 365 * DAY_MS)],
    ["after a full check is requested", () => first.write(requestFullCheck)],
  ])("is read again %s", async (_condition, prepare) => {
    readSpy.mockClear();
    await prepare();

    await first.sync();

    expect(readSpy).toHaveBeenCalledTimes(1);
  });
});

test("a file in a newer format is read once", async () => {
  cloud.addFile(JSON.stringify({ format: 999 }));
  const readSpy = jest.spyOn(first.store, "readFile");

  await syncInOrder(first, first, first);

  expect(readSpy).toHaveBeenCalledTimes(1);
});

describe("a partial listing", () => {
  test("is completed within the run if it happens once", async () => {
    jest.spyOn(second.store, "listFiles").mockResolvedValueOnce({
      ...cloud.listFiles(null),
      files: cloud.listFiles(null).files.slice(0, 1),
    });

    await second.sync();

    expect(await second.listBodies()).toEqual(BODIES);
  });

  test.each([
    ["a day later", () => (clock.now += DAY_MS)],
    ["by a full check", () => second.write(requestFullCheck)],
  ])("that persists for a run is completed %s", async (_condition, prepare) => {
    second.storeState = "partialListing";
    await second.sync();
    second.storeState = "ok";
    await prepare();

    await second.sync();

    expect(await second.listBodies()).toEqual(BODIES);
  });

  test("leaves no duplicate of the files that it omitted", async () => {
    for (const storeState of ["partialListing", "ok"]) {
      first.storeState = storeState;
      await first.write(requestFullCheck);
      await first.sync();
    }

    expect(cloud.listTexts()).toHaveLength(BODIES.length);
  });
});

describe("duplicate files", () => {
  let originalIds;

  beforeEach(() => {
    originalIds = listFileIds();
    cloud.listTexts().forEach((text) => cloud.addFile(text));
  });

  test("two devices at once keep the same file of each pair", async () => {
    await Promise.all([first.sync(), second.sync()]);

    expect(listFileIds()).toEqual(originalIds);
  });

  test("a duplicate stays when its original has vanished", async () => {
    jest
      .spyOn(first.store, "deleteFile")
      .mockRejectedValue(new Error("killed"));
    await expect(first.sync()).rejects.toThrow("killed");
    first.store.deleteFile.mockRestore();
    originalIds.forEach(cloud.deleteFile);
    const duplicateIds = listFileIds();

    await first.sync();

    expect(listFileIds()).toEqual(duplicateIds);
  });
});
