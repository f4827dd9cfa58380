import { createCloudStorageStub } from "../../../../test/cloudStorageStub";
import {
  createStoreRecord,
  getFileIds,
} from "../../../../test/syncStoreFixtures";
import { createICloudStore } from "../createICloudStore";

let cloudStorage;
let store;

beforeEach(() => {
  cloudStorage = createCloudStorageStub();
  store = createICloudStore({ cloudStorage });
});

test("makes no native call when created", () => {
  expect(() => createICloudStore({ cloudStorage: null })).not.toThrow();
});

test("does not confirm an upload that has not finished", async () => {
  const { fileId, isUploaded } = await store.putRecord(createStoreRecord());

  expect(isUploaded).toBe(false);
  expect(await store.isUploaded(fileId)).toBe(false);
  expect((await store.readFile(fileId)).isUploaded).toBe(false);
});

test("does not confirm the upload of a missing file", async () => {
  expect(await store.isUploaded("a.json")).toBe(false);
});

test("confirms the upload of a file evicted to a placeholder", async () => {
  cloudStorage.addFile("/records/.a.json.icloud");

  expect(await store.isUploaded("a.json")).toBe(true);
});

test("does not rewrite an uploaded file", async () => {
  await store.putRecord(createStoreRecord());
  cloudStorage.runUploads();

  expect((await store.putRecord(createStoreRecord())).isUploaded).toBe(true);
});

test("lists normalized names once and omits temporary files", async () => {
  for (const name of [
    ".a.json.icloud",
    "a.json",
    ".b.json.icloud",
    ".dat.nosync1",
    "c.json.sb-1",
  ])
    cloudStorage.addFile(`/records/${name}`);

  expect(getFileIds(await store.listFiles(null))).toEqual(["a.json", "b.json"]);
});

test("ignores the order of a listing", async () => {
  cloudStorage.addFile("/records/a.json");
  cloudStorage.addFile("/records/b.json");
  const { cursor } = await store.listFiles(null);
  cloudStorage.readdir = async () => ["b.json", "a.json"];

  expect((await store.listFiles(cursor)).isSnapshot).toBe(false);
});

test.each([".a.json.icloud", "a.json"])(
  "starts the download of undownloaded %s",
  async (name) => {
    cloudStorage.addFile(`/records/${name}`, { isDownloaded: false });

    expect(await store.readFile("a.json")).toBeNull();
    expect(cloudStorage.requestedDownloadPaths).toEqual(["/records/a.json"]);
  },
);

test("lists a file again after a read found it undownloaded", async () => {
  cloudStorage.addFile("/records/.a.json.icloud");
  const { cursor } = await store.listFiles(null);
  await store.readFile("a.json");

  expect(getFileIds(await store.listFiles(cursor))).toEqual(["a.json"]);
});

test("recognizes the expected account marker among several, also undownloaded", async () => {
  cloudStorage.addFile("/account/a.json");
  cloudStorage.addFile("/account/.b.json.icloud");

  expect((await store.getAccount("b.json")).id).toBe("b.json");
});

test("deletes a placeholder", async () => {
  cloudStorage.addFile("/records/.a.json.icloud");

  await store.deleteFile("a.json");

  expect(cloudStorage.fileByPath.size).toBe(0);
});

test("rejects when a file remains after deletion", async () => {
  cloudStorage.addFile("/records/a.json");
  cloudStorage.unlink = () => Promise.reject({ code: "ERR_DELETE_ERROR" });

  await expect(store.deleteFile("a.json")).rejects.toMatchObject({
    reason: "unreachable",
  });
});

test("does not report an unreadable directory as empty", async () => {
  cloudStorage.addFile("/records/a.json");
  cloudStorage.readdir = () => Promise.reject({ code: "ERR_READ_ERROR" });

  await expect(store.listFiles(null)).rejects.toMatchObject({
    reason: "unreachable",
  });
});

test("times out a native call that never settles", async () => {
  cloudStorage.readdir = () => new Promise(() => {});
  store = createICloudStore({ cloudStorage, timeoutMs: 1 });

  await expect(store.listFiles(null)).rejects.toMatchObject({
    reason: "unreachable",
  });
});

describe("a listing after this device's upload", () => {
  let cursor;
  let fileId;

  beforeEach(async () => {
    cloudStorage.addFile("/records/a.json");
    cloudStorage.addFile("/records/b.json");
    ({ cursor } = await store.listFiles(null));
    ({ fileId } = await store.putRecord(createStoreRecord()));
  });

  test("has only this device's changes", async () => {
    await store.deleteFile("a.json");

    expect(await store.listFiles(cursor)).toMatchObject({
      files: [{ fileId }],
      removedFileIds: ["a.json"],
      isSnapshot: false,
    });
  });

  test("is a snapshot if another device added a file", async () => {
    cloudStorage.addFile("/records/c.json");

    expect((await store.listFiles(cursor)).isSnapshot).toBe(true);
  });

  test("is a snapshot if the uploaded file was removed", async () => {
    cloudStorage.fileByPath.delete(`/records/${fileId}`);

    expect((await store.listFiles(cursor)).isSnapshot).toBe(true);
  });

  test("is a snapshot if the previous listing's cursor was not stored", async () => {
    await store.listFiles(cursor);

    expect((await store.listFiles(cursor)).isSnapshot).toBe(true);
  });
});
