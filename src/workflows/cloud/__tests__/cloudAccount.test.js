import { createCloudStorageStub } from "../../../../test/cloudStorageStub";
import { createTestDevice } from "../../../../test/createTestDevice";
import { startDriveServer } from "../../../../test/driveServer";
import {
  createGoogleSigninStub,
  createLoopbackDriveStore,
} from "../../../../test/googleSigninStub";
import { createNote } from "../../../database/notes/noteRepository";
import { saveAccount } from "../../../database/sync/syncProgressRepository";
import { createICloudStore } from "../../../services/sync/createICloudStore";
import { acceptAccount } from "../cloudAccount";

const ACCOUNT_CHANGED = { reason: "accountChanged" };

function createICloudBackend() {
  const storageByAccountId = {};
  const getStorage = (accountId) =>
    (storageByAccountId[accountId] ??= createCloudStorageStub());
  return {
    createStore: (accountId) =>
      createICloudStore({ cloudStorage: getStorage(accountId) }),
    listTexts: (accountId) =>
      [...getStorage(accountId).fileByPath.values()].map((file) => file.text),
  };
}

async function createDriveBackend() {
  const drive = await startDriveServer();
  return {
    close: drive.close,
    createStore(accountId) {
      const googleSignin = Object.assign(createGoogleSigninStub(drive), {
        accountId,
      });
      return createLoopbackDriveStore(drive, { googleSignin });
    },
    listTexts: (accountId) =>
      drive
        .getAccount(accountId)
        .listFiles()
        .map((file) => file.text),
  };
}

describe.each([
  ["iCloud", createICloudBackend],
  ["Drive", createDriveBackend],
])("%s", (_name, createBackend) => {
  let backend;
  let device;

  async function createSyncedDevice(accountId, body) {
    const newDevice = await createTestDevice(undefined, {
      now: Date.UTC(2027, 0, 11),
    });
    newDevice.store = backend.createStore(accountId);
    await newDevice.write(createNote, { body });
    await newDevice.sync();
    return newDevice;
  }

  // As after a system restore: the database is kept, and the store has no state.
  function signIn(accountId) {
    device.store = backend.createStore(accountId);
  }

  const getChangedAccount = () => device.sync().catch((error) => error.account);

  beforeEach(async () => {
    backend = await createBackend();
    device = await createSyncedDevice("first", "pack");
  });
  afterEach(() => backend.close?.());

  describe.each([
    ["with a stored account id", () => {}],
    ["without one, as in schema 1", () => device.write(saveAccount, null)],
  ])("a database %s", (_kind, prepare) => {
    beforeEach(prepare);

    test("uploads nothing to another account", async () => {
      signIn("second");

      await expect(device.sync()).rejects.toMatchObject(ACCOUNT_CHANGED);
      expect(backend.listTexts("second")).toEqual([]);
    });

    test("merges nothing from another account", async () => {
      await createSyncedDevice("second", "socks");
      signIn("second");

      await expect(device.sync()).rejects.toMatchObject(ACCOUNT_CHANGED);
      expect(await device.listBodies()).toEqual(["pack"]);
    });

    test("resumes without asking when its own account returns", async () => {
      await createSyncedDevice("first", "socks");
      signIn("second");
      await getChangedAccount();
      signIn("first");

      await device.sync();

      expect(await device.listBodies()).toEqual(["pack", "socks"]);
    });

    test("syncs with an accepted account", async () => {
      signIn("second");
      await acceptAccount(
        device.database,
        device.store,
        await getChangedAccount(),
      );

      await device.sync();

      expect(backend.listTexts("second").join()).toContain("pack");
    });
  });

  test("accepting one account does not accept a third", async () => {
    await createSyncedDevice("second", "socks");
    signIn("second");
    const account = await getChangedAccount();
    signIn("third");

    await acceptAccount(device.database, device.store, account);

    await expect(device.sync()).rejects.toMatchObject(ACCOUNT_CHANGED);
  });

  test("an account change during a run uploads nothing", async () => {
    await device.write(createNote, { body: "socks" });
    const { store } = device;
    const { listFiles } = store;
    store.listFiles = (cursor) =>
      listFiles(cursor).finally(() =>
        Object.assign(store, backend.createStore("second")),
      );

    await expect(device.sync()).rejects.toMatchObject(ACCOUNT_CHANGED);
    expect(backend.listTexts("second")).toEqual([]);
  });
});
