import { serializeRecord } from "../src/domain/sync/recordFile";
import { SyncStoreError } from "../src/domain/sync/SyncStoreError";

const SLOW_DELAY_MS = 400;

/** In-memory files with a change log, shared by the stores of several devices. */
export function createFakeCloud() {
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

/** `getState` returns "ok", "slow", "unreachable", "signedOut" or "full". */
export function createFakeSyncStore({
  cloud = createFakeCloud(),
  getState = () => "ok",
} = {}) {
  let wasUploadRefused = false;

  async function simulateRequest() {
    const state = getState();
    if (state === "slow")
      await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    if (state === "unreachable" || state === "signedOut")
      throw new SyncStoreError(state);
    return state;
  }

  return {
    serviceName: "iCloud",
    connect: async () => getState() !== "signedOut",
    async getStatus() {
      if (getState() === "signedOut") return "signedOut";
      return wasUploadRefused ? "full" : "ok";
    },
    async listFiles(cursor) {
      await simulateRequest();
      return cloud.listFiles(cursor);
    },
    async readFile(fileId) {
      await simulateRequest();
      const text = cloud.readFile(fileId);
      return text === null ? null : { text, isUploaded: true };
    },
    async putRecord(record) {
      wasUploadRefused = (await simulateRequest()) === "full";
      if (wasUploadRefused) throw new SyncStoreError("full");
      const fileId = cloud.addFile(serializeRecord(record));
      return { fileId, isUploaded: true };
    },
    isUploaded: async () => true,
    async deleteFile(fileId) {
      await simulateRequest();
      cloud.deleteFile(fileId);
    },
  };
}
