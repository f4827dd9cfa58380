import { startDriveServer } from "../../../../test/driveServer";
import {
  createGoogleSigninStub,
  createLoopbackDriveStore,
} from "../../../../test/googleSigninStub";
import {
  createStoreRecord,
  getFileIds,
} from "../../../../test/syncStoreFixtures";
import { getRecordFileName } from "../../../domain/sync/recordFile";

const record = createStoreRecord();
let drive;
let googleSignin;
let store;

beforeEach(async () => {
  drive = await startDriveServer();
  googleSignin = createGoogleSigninStub(drive);
  store = createLoopbackDriveStore(drive, { googleSignin });
});
afterEach(() => drive.close());

describe("request count", () => {
  test("is zero for getStatus and isUploaded", async () => {
    await store.getStatus();
    await store.isUploaded("file-1");

    expect(drive.requestCount).toBe(0);
  });

  test("is one for an upload", async () => {
    await store.putRecord(record);

    expect(drive.requestCount).toBe(1);
  });

  test("is one for 2,500 unchanged files", async () => {
    for (let index = 0; index < 2500; index += 1)
      drive.getAccount().addFile(`${index}.json`, "{}");
    const { cursor } = await store.listFiles(null);
    drive.requestCount = 0;

    await store.listFiles(cursor);

    expect(drive.requestCount).toBe(1);
  });
});

describe("listing", () => {
  test("reports a file's size in bytes", async () => {
    const fileId = drive.getAccount().addFile("a.json", "é");

    expect((await store.listFiles(null)).files).toEqual([{ fileId, size: 2 }]);
  });

  test("reports a file added during a snapshot in the next listing", async () => {
    let fileId;
    drive.onRequest = (url) => {
      if (url.pathname === "/drive/v3/files")
        fileId = drive.getAccount().addFile("a.json", "{}");
    };
    const { cursor } = await store.listFiles(null);

    expect(getFileIds(await store.listFiles(cursor))).toEqual([fileId]);
  });

  test("is a snapshot when Drive rejects the page token", async () => {
    expect((await store.listFiles("account-1:999")).isSnapshot).toBe(true);
  });

  test("is a snapshot of the new account after an account change", async () => {
    const { cursor } = await store.listFiles(null);
    const fileId = drive.getAccount("account-2").addFile("a.json", "{}");
    googleSignin.selectedAccountId = "account-2";
    await store.connect();

    expect(await store.listFiles(cursor)).toMatchObject({
      isSnapshot: true,
      files: [{ fileId }],
    });
  });

  test("includes the duplicate that a retried upload creates", async () => {
    drive.failRequests("dropResponse");
    await store.putRecord(record);

    const names = drive
      .getAccount()
      .listFiles()
      .map((file) => file.name);
    expect(names).toEqual(Array(2).fill(getRecordFileName(record)));
    expect((await store.listFiles(null)).files).toHaveLength(2);
  });
});

describe("failures", () => {
  test.each([
    { status: 403, reason: "userRateLimitExceeded" },
    { status: 403, reason: "rateLimitExceeded" },
    { status: 429, reason: "rateLimitExceeded" },
    { status: 502, body: "<html>Bad Gateway</html>" },
  ])("retries %j", async (fault) => {
    drive.failRequests(fault, 3);

    await store.putRecord(record);

    expect(drive.getAccount().listFiles()).toHaveLength(1);
  });

  test("stops after three retries, naming no content or token", async () => {
    drive.failRequests({ status: 503, reason: "backendError" }, 10);

    await expect(store.putRecord(record)).rejects.toMatchObject({
      reason: "unreachable",
      message:
        "Drive request to /upload/drive/v3/files failed: status 503, reason backendError",
    });
    expect(drive.requestCount).toBe(4);
  });

  test.each([
    [{ status: 429, body: "Too Many Requests" }, "rateLimited"],
    [{ status: 403, reason: "userRateLimitExceeded" }, "rateLimited"],
    [{ status: 403, reason: "dailyLimitExceeded" }, "rateLimited"],
    [{ status: 403, reason: "accessNotConfigured" }, "forbidden"],
    [{ status: 403, body: "<html>Proxy</html>" }, "unreachable"],
  ])("reports a persistent %j as %s", async (fault, reason) => {
    drive.failRequests(fault, 4);

    await expect(store.putRecord(record)).rejects.toMatchObject({ reason });
  });

  test("does not retry a quota error", async () => {
    drive.getAccount().isFull = true;

    await expect(store.putRecord(record)).rejects.toMatchObject({
      reason: "full",
    });
    expect(drive.requestCount).toBe(1);
  });

  test("times out a request without a response", async () => {
    drive.failRequests("hang");
    store = createLoopbackDriveStore(drive, {
      timeoutMs: 50,
      retryDelaysMs: [],
    });

    await expect(store.listFiles(null)).rejects.toMatchObject({
      reason: "unreachable",
    });
  });

  test("rejects a listing that Drive marks as incomplete", async () => {
    drive.failRequests({ status: 200, body: { startPageToken: "0" } });
    drive.failRequests({
      status: 200,
      body: { files: [], incompleteSearch: true },
    });

    await expect(store.listFiles(null)).rejects.toMatchObject({
      reason: "unreachable",
    });
  });

  test("rejects a successful response that is not JSON", async () => {
    drive.failRequests({ status: 200, body: "<html></html>" });

    await expect(store.listFiles(null)).rejects.toMatchObject({
      reason: "unreachable",
    });
  });
});

describe("authorization", () => {
  test("names the account by its email address", async () => {
    expect(await store.getAccount(null)).toEqual({
      id: "account-1",
      displayName: "account-1@example.com",
    });
  });

  test("sends nothing to a new account before getAccount returns it", async () => {
    await store.getAccount(null);
    googleSignin.selectedAccountId = "account-2";
    await store.connect();

    await expect(store.putRecord(record)).rejects.toMatchObject({
      reason: "signedOut",
    });
    expect(drive.requestCount).toBe(0);
  });

  test("refreshes an expired token once for concurrent requests", async () => {
    await store.listFiles(null);
    drive.expireTokens();
    jest.spyOn(googleSignin, "getTokens");

    await Promise.all(
      [..."abcdef"].map((id) => store.putRecord(createStoreRecord(id))),
    );

    expect(googleSignin.getTokens).toHaveBeenCalledTimes(1);
  });

  test.each([
    [{ status: 401, reason: "authError" }, 2],
    [{ status: 403, reason: "insufficientPermissions" }, 1],
  ])("is signed out after %j until connect", async (fault, count) => {
    drive.failRequests(fault, count);
    await expect(store.listFiles(null)).rejects.toMatchObject({
      reason: "signedOut",
    });
    expect(await store.getStatus()).toBe("signedOut");

    await store.connect();
    expect((await store.listFiles(null)).isSnapshot).toBe(true);
  });
});
