import { createCloudStorageStub } from "../../../../test/cloudStorageStub";
import { createTestDevice } from "../../../../test/createTestDevice";
import { createNote } from "../../../database/notes/noteRepository";
import { createICloudStore } from "../../../services/sync/createICloudStore";
import { removeCloudCopies } from "../removeCloudCopies";

let cloudTextByPath;
let first;
let second;

/** Gives `device` a container with no local file, as on a new or restored phone. */
function attachEmptyContainer(device) {
  device.cloudStorage = createCloudStorageStub(cloudTextByPath);
  device.store = createICloudStore({ cloudStorage: device.cloudStorage });
}

async function createICloudDevice() {
  const device = await createTestDevice(undefined, {
    now: Date.UTC(2027, 0, 11),
  });
  attachEmptyContainer(device);
  return device;
}

/** Runs a sync, the system's transfers and a second sync, whose result it returns. */
async function syncWithTransfers(device) {
  await device.sync();
  device.cloudStorage.runUploads();
  device.cloudStorage.runDownloads();
  return device.sync();
}

beforeEach(async () => {
  cloudTextByPath = new Map();
  first = await createICloudDevice();
  second = await createICloudDevice();
  await first.write(createNote, { body: "pack" });
  await syncWithTransfers(first);
});

test("a second device receives a note that only the metadata query lists", async () => {
  await syncWithTransfers(second);

  expect(await second.listBodies()).toEqual(["pack"]);
});

test("a sync is incomplete until the listed files are downloaded", async () => {
  expect(await second.sync()).toBe(false);
  expect(await syncWithTransfers(second)).toBe(true);
});

test("a sync rejects when the metadata query times out", async () => {
  second.cloudStorage.queryResult = "timedOut";

  await expect(second.sync()).rejects.toMatchObject({ reason: "unreachable" });
});

test("an empty listing does not complete a sync before iCloud has transferred a file", async () => {
  second.cloudStorage.queryResult = "empty";

  expect(await second.sync()).toBe(false);
});

test("a sync with an empty account completes once its marker is uploaded", async () => {
  cloudTextByPath.clear();

  expect(await syncWithTransfers(second)).toBe(true);
});

test("an upload of several batches runs one metadata query", async () => {
  for (let index = 0; index < 100; index += 1)
    await first.write(createNote, { body: `note ${index}` });
  first.cloudStorage.queryCount = 0;

  await first.sync();

  expect(first.cloudStorage.queryCount).toBe(1);
});

test("a restored phone confirms an upload that finished after its backup", async () => {
  await first.write(createNote, { body: "socks" });
  await first.sync();
  first.cloudStorage.runUploads();
  attachEmptyContainer(first);

  expect(await syncWithTransfers(first)).toBe(true);
});

test("a restored phone removes the copies once they are downloaded", async () => {
  attachEmptyContainer(first);
  expect(await removeCloudCopies(first.database, first.store)).toBe(false);

  first.cloudStorage.runDownloads();

  expect(await removeCloudCopies(first.database, first.store)).toBe(true);
});
