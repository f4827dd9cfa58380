import { serializeRecord } from "../src/domain/sync/recordFile";
import { SyncStoreError } from "../src/domain/sync/SyncStoreError";

const SLOW_DELAY_MS = 400;
const FAILURE_STATES = ["unreachable", "signedOut", "rateLimited", "forbidden"];
const HTML_RESPONSE = "<html><body>Sign in to this network</body></html>";

/** In-memory files with a change log, shared by the stores of several devices. */
export function createFakeCloud(accountId = "account-1") {
  const textByFileId = new Map();
  const changedFileIds = [];
  const describeFile = (fileId) => ({
    fileId,
    size: textByFileId.get(fileId).length,
  });

  function deleteFile(fileId) {
    if (textByFileId.delete(fileId)) changedFileIds.push(fileId);
  }

  function listFiles(cursor) {
    const isSnapshot =
      !/^\d+$/.test(cursor) || Number(cursor) > changedFileIds.length;
    const fileIds = isSnapshot
      ? [...textByFileId.keys()]
      : [...new Set(changedFileIds.slice(Number(cursor)))];
    return {
      files: fileIds.filter((id) => textByFileId.has(id)).map(describeFile),
      removedFileIds: fileIds.filter((id) => !textByFileId.has(id)),
      isSnapshot,
      cursor: String(changedFileIds.length),
    };
  }

  return {
    accountId,
    /** Returns the new file's id. Equal texts make separate files, as on Drive. */
    addFile(text) {
      const fileId = `file-${changedFileIds.length + 1}`;
      textByFileId.set(fileId, text);
      changedFileIds.push(fileId);
      return fileId;
    },
    readFile: (fileId) => textByFileId.get(fileId) ?? null,
    deleteFile,
    listFiles,
    listTexts: () => [...textByFileId.values()],
    empty: () => [...textByFileId.keys()].forEach(deleteFile),
  };
}

/**
 * `getState` returns "ok", "slow", "full", one of `FAILURE_STATES`,
 * "htmlResponses" (for every read), "partialListing" (every second file is
 * omitted) or "otherAccount" (the store is `otherCloud`). `getProvider` returns
 * "iCloud" or "drive", whose accounts have names.
 */
export function createFakeSyncStore({
  cloud = createFakeCloud(),
  otherCloud = createFakeCloud("account-2"),
  getState = () => "ok",
  getProvider = () => "iCloud",
} = {}) {
  let wasUploadRefused = false;
  const isDrive = () => getProvider() === "drive";
  const getCloud = () => (getState() === "otherAccount" ? otherCloud : cloud);

  async function getAccount() {
    if (getState() === "signedOut") throw new SyncStoreError("signedOut");
    const id = getCloud().accountId;
    return { id, displayName: isDrive() ? `${id}@example.com` : null };
  }

  async function simulateRequest() {
    const state = getState();
    if (state === "slow")
      await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    if (FAILURE_STATES.includes(state)) throw new SyncStoreError(state);
    return state;
  }

  return {
    get serviceName() {
      return isDrive() ? "Google Drive" : "iCloud";
    },
    connect: async () => getState() !== "signedOut",
    getAccount,
    registerAccount: getAccount,
    isListingReliable: async () => true,
    async getStatus() {
      if (getState() === "signedOut") return "signedOut";
      return wasUploadRefused ? "full" : "ok";
    },
    async listFiles(cursor) {
      const state = await simulateRequest();
      const listing = getCloud().listFiles(cursor);
      if (state !== "partialListing") return listing;
      const files = listing.files.filter((_file, index) => index % 2 === 1);
      return { ...listing, files };
    },
    async readFile(fileId) {
      const state = await simulateRequest();
      const text =
        state === "htmlResponses" ? HTML_RESPONSE : getCloud().readFile(fileId);
      return text === null ? null : { text, isUploaded: true };
    },
    async putRecord(record) {
      wasUploadRefused = (await simulateRequest()) === "full";
      if (wasUploadRefused) throw new SyncStoreError("full");
      const fileId = getCloud().addFile(serializeRecord(record));
      return { fileId, isUploaded: true };
    },
    isUploaded: async () => true,
    async deleteFile(fileId) {
      await simulateRequest();
      getCloud().deleteFile(fileId);
    },
  };
}
