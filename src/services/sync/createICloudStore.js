import {
  getRecordFileName,
  serializeRecord,
} from "../../domain/sync/recordFile";
import { SyncStoreError } from "../../domain/sync/SyncStoreError";
import { createICloudDirectory } from "./createICloudDirectory";

// A record's file name ends with its content hash, so the suffix identifies it.
const DIGEST_SUFFIX_LENGTH = 20;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

function hashFileName(name) {
  const start = Math.max(0, name.length - DIGEST_SUFFIX_LENGTH);
  let hash = FNV_OFFSET_BASIS;
  for (let index = start; index < name.length; index += 1) {
    hash = Math.imul(hash ^ name.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

const sumHashes = (names) =>
  names.reduce((sum, name) => sum + hashFileName(name), 0);

/** The digest is a sum, so it does not depend on the order of `names`. */
const getListingDigest = (names) => `${names.length}:${sumHashes(names)}`;

/** The digest that a listing had before `writtenNames` and `deletedNames` changed it to `digest`. */
function getPreviousDigest(digest, writtenNames, deletedNames) {
  const [nameCount, hashSum] = digest.split(":").map(Number);
  const previousCount = nameCount - writtenNames.length + deletedNames.length;
  const previousSum =
    hashSum - sumHashes(writtenNames) + sumHashes(deletedNames);
  return `${previousCount}:${previousSum}`;
}

/** The `SyncStore` for iCloud. `cloudStorage` is react-native-cloud-storage's `CloudStorage`. */
export function createICloudStore({ cloudStorage, timeoutMs = 30_000 }) {
  const directory = createICloudDirectory({
    cloudStorage,
    directoryPath: "/records",
    timeoutMs,
  });
  const markerDirectory = createICloudDirectory({
    cloudStorage,
    directoryPath: "/account",
    timeoutMs,
  });
  let wasUploadRefused = false;
  // Makes the next listing a snapshot of every file. It is set by a change that can
  // leave the digest as it was, such as a finished download.
  let needsSnapshot = false;
  // The files that this device has written and deleted since the last listing. If they
  // account for the new digest, `listFiles` returns only them instead of a snapshot.
  const writtenNames = new Set();
  const deletedNames = new Set();

  /**
   * iCloud gives an app no account id, so the id is the name of a marker file in
   * the container, or null without one. Two devices can each write a marker, and
   * `expectedId` selects among them.
   */
  async function getAccount(expectedId) {
    // This runs before every batch, so a local marker avoids the metadata query.
    if (expectedId && (await markerDirectory.getFileState(expectedId)))
      return { id: expectedId, displayName: null };
    const ids = (await markerDirectory.listNames()).sort();
    const id = ids.includes(expectedId) ? expectedId : (ids[0] ?? null);
    if (id !== null) await markerDirectory.startDownload(id);
    return { id, displayName: null };
  }

  /** A file that is not on disk is either deleted or only in iCloud. */
  async function requestMissingFile(fileId) {
    needsSnapshot = true;
    await directory.startDownload(fileId);
  }

  return {
    serviceName: "iCloud",

    // Only the system's Settings app can sign in to iCloud.
    connect: directory.isAvailable,

    getAccount,

    async registerAccount(newId) {
      const account = await getAccount(null);
      if (account.id !== null) return account;
      const id = `${newId}.json`;
      await markerDirectory.writeFile(id, "{}");
      return { ...account, id };
    },

    /**
     * After an installation, a metadata query can finish empty before iCloud has
     * contacted its server. A marker that was uploaded or downloaded proves contact.
     */
    async isListingReliable(accountId) {
      const state = await markerDirectory.getFileState(accountId);
      return state?.isUploaded ?? false;
    },

    async getStatus() {
      if (!(await directory.isAvailable())) return "signedOut";
      return wasUploadRefused ? "full" : "ok";
    },

    async listFiles(cursor) {
      const names = await directory.listNames();
      const digest = getListingDigest(names);
      const [written, deleted] = [[...writtenNames], [...deletedNames]];
      const isSnapshot =
        needsSnapshot ||
        names.length === 0 ||
        getPreviousDigest(digest, written, deleted) !== cursor;
      needsSnapshot = false;
      writtenNames.clear();
      deletedNames.clear();
      return {
        files: (isSnapshot ? names : written).map((fileId) => ({
          fileId,
          size: null,
        })),
        removedFileIds: isSnapshot ? [] : deleted,
        isSnapshot,
        cursor: digest,
      };
    },

    async readFile(fileId) {
      const state = await directory.getFileState(fileId);
      const text = state?.isDownloaded
        ? await directory.readFile(fileId)
        : null;
      if (text !== null) return { text, isUploaded: state.isUploaded };
      await requestMissingFile(fileId);
      return null;
    },

    async putRecord(record) {
      const fileId = getRecordFileName(record);
      // An existing file has the same content; rewriting it restarts its upload.
      const state = await directory.getFileState(fileId);
      if (!state) await directory.writeFile(fileId, serializeRecord(record));
      if (state || deletedNames.has(fileId)) needsSnapshot = true;
      else writtenNames.add(fileId);
      return { fileId, isUploaded: state?.isUploaded ?? false };
    },

    async isUploaded(fileId) {
      const state = await directory.getFileState(fileId);
      if (!state) {
        await requestMissingFile(fileId);
        return false;
      }
      if (state.isOverQuota) {
        wasUploadRefused = true;
        throw new SyncStoreError("full", "iCloud refused an upload: no quota");
      }
      if (state.isUploaded) wasUploadRefused = false;
      return state.isUploaded;
    },

    /** A file that is only in iCloud is listed again, and deleted once it is on disk. */
    async deleteFile(fileId) {
      if (!(await directory.getFileState(fileId)))
        return requestMissingFile(fileId);
      await directory.deleteFile(fileId);
      if (writtenNames.has(fileId)) needsSnapshot = true;
      else deletedNames.add(fileId);
    },
  };
}
