import {
  createFakeCloud,
  createFakeSyncStore,
} from "../../../../dev/fakeSyncStore";
import { createCloudStorageStub } from "../../../../test/cloudStorageStub";
import { startDriveServer } from "../../../../test/driveServer";
import {
  createGoogleSigninStub,
  createLoopbackDriveStore,
} from "../../../../test/googleSigninStub";
import {
  createStoreRecord,
  getFileIds,
} from "../../../../test/syncStoreFixtures";
import { serializeRecord } from "../../../domain/sync/recordFile";
import { createICloudStore } from "../createICloudStore";

function createFakeBackend() {
  const cloud = createFakeCloud();
  let currentState = "ok";
  return {
    createStore: () =>
      createFakeSyncStore({ cloud, getState: () => currentState }),
    setState(state) {
      currentState = state;
    },
  };
}

function createICloudBackend() {
  const cloudStorage = createCloudStorageStub();
  return {
    createStore: () => createICloudStore({ cloudStorage }),
    runUploads: cloudStorage.runUploads,
    setState(state) {
      cloudStorage.isSignedIn = state !== "signedOut";
      cloudStorage.isFull = state === "full";
      cloudStorage.failureCode = state === "unreachable" ? "ERR_UNKNOWN" : null;
    },
  };
}

async function createDriveBackend() {
  const drive = await startDriveServer({ maxPageSize: 2, hasEmptyPages: true });
  const googleSignin = createGoogleSigninStub(drive);
  return {
    createStore: () => createLoopbackDriveStore(drive, { googleSignin }),
    close: drive.close,
    setState(state) {
      googleSignin.accountId = state === "signedOut" ? null : "account-1";
      googleSignin.selectedAccountId = googleSignin.accountId;
      drive.getAccount().isFull = state === "full";
      drive.isOffline = state === "unreachable";
    },
  };
}

describe.each([
  ["fake", createFakeBackend],
  ["iCloud", createICloudBackend],
  ["Drive", createDriveBackend],
])("%s store", (_name, createBackend) => {
  let backend;
  let store;
  let otherStore;

  beforeEach(async () => {
    backend = await createBackend();
    store = backend.createStore();
    otherStore = backend.createStore();
  });
  afterEach(() => backend.close?.());

  async function uploadRecord(record = createStoreRecord(), uploader = store) {
    const { fileId } = await uploader.putRecord(record);
    backend.runUploads?.();
    await uploader.isUploaded(fileId);
    return fileId;
  }

  /** Applies the listing after `cursor` to `knownFileIds`, as a caller would. */
  async function listCurrentFileIds(cursor, knownFileIds) {
    const listing = await store.listFiles(cursor);
    const retainedIds = listing.isSnapshot
      ? []
      : knownFileIds.filter((id) => !listing.removedFileIds.includes(id));
    return [...new Set([...retainedIds, ...getFileIds(listing)])].sort();
  }

  test("lists a new store as an empty snapshot", async () => {
    expect(await store.listFiles(null)).toEqual({
      files: [],
      removedFileIds: [],
      isSnapshot: true,
      cursor: expect.any(String),
    });
  });

  test("returns another device's record unchanged", async () => {
    const record = createStoreRecord(
      "a/b",
      'é 🌊 "\r\n--lowtide-record-boundary--',
    );
    const fileId = await uploadRecord(record, otherStore);

    expect(await store.readFile(fileId)).toEqual({
      text: serializeRecord(record),
      isUploaded: true,
    });
  });

  test("gives two devices one account id", async () => {
    const { id } = await store.registerAccount("first");

    expect(id).toEqual(expect.any(String));
    expect(await otherStore.registerAccount("second")).toMatchObject({ id });
    expect(await otherStore.getAccount(id)).toMatchObject({ id });
  });

  test("lists no file for a registered account", async () => {
    await store.registerAccount("first");

    expect((await store.listFiles(null)).files).toEqual([]);
  });

  test("rejects getAccount while signed out", async () => {
    backend.setState("signedOut");

    await expect(store.getAccount(null)).rejects.toMatchObject({
      reason: "signedOut",
    });
  });

  test("confirms a finished upload", async () => {
    expect(await store.isUploaded(await uploadRecord())).toBe(true);
  });

  test("keeps both versions that share an id and updatedAt", async () => {
    await uploadRecord(createStoreRecord("note-1", "First"));
    await uploadRecord(createStoreRecord("note-1", "Second"), otherStore);

    expect((await store.listFiles(null)).files).toHaveLength(2);
  });

  test.each([null, "invalid"])(
    "lists every file for cursor %s",
    async (cursor) => {
      const fileIds = await Promise.all(
        [..."abcdef"].map((id) => uploadRecord(createStoreRecord(id))),
      );

      const listing = await store.listFiles(cursor);

      expect(listing.isSnapshot).toBe(true);
      expect(getFileIds(listing)).toEqual(fileIds.sort());
    },
  );

  test("lists nothing when nothing changed", async () => {
    await uploadRecord();
    const { cursor } = await store.listFiles(null);

    expect(await backend.createStore().listFiles(cursor)).toEqual({
      files: [],
      removedFileIds: [],
      isSnapshot: false,
      cursor,
    });
  });

  test("reports a late upload with an older updatedAt", async () => {
    const firstId = await uploadRecord();
    const { cursor } = await store.listFiles(null);
    const lateId = await uploadRecord(
      { ...createStoreRecord("note-2"), updatedAt: 1 },
      otherStore,
    );

    expect(await listCurrentFileIds(cursor, [firstId])).toEqual(
      [firstId, lateId].sort(),
    );
  });

  test("reports a file that another device replaced", async () => {
    const oldId = await uploadRecord();
    const { cursor } = await store.listFiles(null);
    const newId = await uploadRecord(
      createStoreRecord("note-1", "Edited"),
      otherStore,
    );
    await otherStore.deleteFile(oldId);

    expect(await listCurrentFileIds(cursor, [oldId])).toEqual([newId]);
  });

  test("reports the removal of a file uploaded after the cursor", async () => {
    const firstId = await uploadRecord();
    const { cursor } = await store.listFiles(null);
    const removedId = await uploadRecord(createStoreRecord("note-2"));
    await otherStore.deleteFile(removedId);

    expect(await listCurrentFileIds(cursor, [firstId, removedId])).toEqual([
      firstId,
    ]);
  });

  test("reads a deleted file as null", async () => {
    const fileId = await uploadRecord();
    await store.deleteFile(fileId);

    expect(await store.readFile(fileId)).toBeNull();
  });

  test("deletes a file that is already deleted", async () => {
    const fileId = await uploadRecord();
    await otherStore.deleteFile(fileId);

    await expect(store.deleteFile(fileId)).resolves.toBeUndefined();
  });

  test.each([
    ["ok", true],
    ["signedOut", false],
  ])(
    "reports status %s and connects with result %s",
    async (state, expected) => {
      backend.setState(state);

      expect(await store.getStatus()).toBe(state);
      expect(await store.connect()).toBe(expected);
    },
  );

  describe.each(["signedOut", "unreachable"])("while %s", (reason) => {
    test.each([
      ["listFiles", null],
      ["readFile", "file.json"],
      ["putRecord", createStoreRecord()],
      ["deleteFile", "file.json"],
    ])("%s rejects with that reason", async (method, argument) => {
      backend.setState(reason);

      await expect(store[method](argument)).rejects.toMatchObject({
        name: "SyncStoreError",
        reason,
      });
    });
  });

  test("is full from a refused upload until a successful one", async () => {
    backend.setState("full");
    await expect(uploadRecord()).rejects.toMatchObject({ reason: "full" });
    expect(await store.getStatus()).toBe("full");

    backend.setState("ok");
    await uploadRecord();
    expect(await store.getStatus()).toBe("ok");
  });

  test("reads while full", async () => {
    const fileId = await uploadRecord();
    backend.setState("full");

    expect(await store.readFile(fileId)).not.toBeNull();
  });
});
