import { createFakeCloud } from "../../../../dev/fakeSyncStore";
import { createTestDevice } from "../../../../test/createTestDevice";
import { createNote } from "../../../database/notes/noteRepository";
import { removeCloudCopies } from "../removeCloudCopies";

let cloud;
let clock;
let device;

const removeCopies = () => removeCloudCopies(device.database, device.store);

beforeEach(async () => {
  cloud = createFakeCloud();
  clock = { now: Date.UTC(2027, 0, 11) };
  device = await createTestDevice(cloud, clock);
  await device.write(createNote, { body: "pack" });
  await device.sync();
});

test("empties the store", async () => {
  expect(await removeCopies()).toBe(true);
  expect(cloud.listTexts()).toEqual([]);
});

test("keeps local notes, and those that only the store had", async () => {
  const otherDevice = await createTestDevice(cloud, clock);
  await otherDevice.write(createNote, { body: "socks" });
  await otherDevice.sync();

  await removeCopies();

  expect(await device.listBodies()).toEqual(["pack", "socks"]);
});

test("leaves a file that it cannot read, and reports that", async () => {
  cloud.addFile("{");

  expect(await removeCopies()).toBe(false);
  expect(cloud.listTexts()).toEqual(["{"]);
});

test("reports a deletion that the store acknowledged but ignored", async () => {
  device.store.deleteFile = async () => {};

  expect(await removeCopies()).toBe(false);
});

test("rejects for another account", async () => {
  device.storeState = "otherAccount";

  await expect(removeCopies()).rejects.toMatchObject({
    reason: "accountChanged",
  });
});

test("a later sync uploads everything again", async () => {
  await removeCopies();

  await device.sync();

  expect(cloud.listTexts()).toEqual([expect.stringContaining("pack")]);
});
