import { SyncStoreError } from "../../domain/sync/SyncStoreError";
import { withTimeout } from "../../utils/withTimeout";

const SCOPE = "app_data";
// iCloud can list an undownloaded file NAME as ".NAME.icloud".
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;
const PLACEHOLDER_STATE = {
  isDownloaded: false,
  isUploaded: true,
  isOverQuota: false,
};

const isHiddenName = (name) => name.startsWith(".");
const normalizeName = (name) => name.replace(PLACEHOLDER_PATTERN, "$1");

/** The JSON files at `directoryPath` in the app's private iCloud container. */
export function createICloudDirectory({
  cloudStorage,
  directoryPath,
  timeoutMs,
}) {
  const getPath = (name) => `${directoryPath}/${name}`;
  const getPlaceholderPath = (name) => getPath(`.${name}.icloud`);

  /** Resolves with null when the native call rejects with one of `ignoredCodes`. */
  async function awaitNativeCall(promise, ignoredCodes = []) {
    try {
      return await withTimeout(promise, timeoutMs);
    } catch (error) {
      if (ignoredCodes.includes(error.code)) return null;
      // The library reports a missing container with this code.
      const isSignedOut = error.code === "ERR_DIRECTORY_NOT_FOUND";
      throw new SyncStoreError(
        isSignedOut ? "signedOut" : "unreachable",
        `iCloud call failed: ${error.code ?? error.name}`,
        error,
      );
    }
  }

  const hasPath = (path) => awaitNativeCall(cloudStorage.exists(path, SCOPE));

  async function deletePath(path) {
    // ERR_DELETE_ERROR does not distinguish a missing file from a failure.
    await awaitNativeCall(cloudStorage.unlink(path, SCOPE), [
      "ERR_DELETE_ERROR",
    ]);
    if (await hasPath(path))
      throw new SyncStoreError("unreachable", `iCloud did not delete ${path}`);
  }

  return {
    isAvailable: () => awaitNativeCall(cloudStorage.isCloudAvailable()),

    /**
     * Includes the files that are only in iCloud, which the library's patch finds
     * with a metadata query over the whole container. Never call it per file.
     */
    async listNames() {
      const entries = await awaitNativeCall(
        cloudStorage.readdir(directoryPath, SCOPE),
      );
      // `entries` are unique, so only a placeholder can repeat a name.
      const names = entries.some(isHiddenName)
        ? [...new Set(entries.map(normalizeName))]
        : entries;
      return names.filter(
        (name) => name.endsWith(".json") && !isHiddenName(name),
      );
    },

    /**
     * Returns `{ isDownloaded, isUploaded, isOverQuota }`, or null for a file
     * that is missing or only in iCloud. The library's patch adds these fields to `stat`.
     */
    async getFileState(name) {
      const state = await awaitNativeCall(
        cloudStorage.stat(getPath(name), SCOPE),
        ["ERR_FILE_NOT_FOUND"],
      );
      if (state) return state;
      const hasPlaceholder = await hasPath(getPlaceholderPath(name));
      return hasPlaceholder ? PLACEHOLDER_STATE : null;
    },

    /** Returns null for a file that is missing or cannot be read now. */
    readFile: (name) =>
      awaitNativeCall(cloudStorage.readFile(getPath(name), SCOPE), [
        "ERR_FILE_NOT_FOUND",
        "ERR_READ_ERROR",
      ]),

    // The call fails for a missing file, and for a while after installation.
    startDownload: (name) =>
      awaitNativeCall(cloudStorage.triggerSync(getPath(name), SCOPE), [
        "ERR_FILE_NOT_DOWNLOADABLE",
      ]),

    async writeFile(name, text) {
      await awaitNativeCall(cloudStorage.mkdir(directoryPath, SCOPE));
      await awaitNativeCall(cloudStorage.writeFile(getPath(name), text, SCOPE));
    },

    async deleteFile(name) {
      await deletePath(getPath(name));
      await deletePath(getPlaceholderPath(name));
    },
  };
}
