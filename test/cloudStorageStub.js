import path from "node:path";

function throwNativeError(code) {
  throw Object.assign(new Error(code), { code });
}

/**
 * The patched `CloudStorage` on one iPhone, with the error codes of its Swift
 * source. Devices share `cloudTextByPath`. A file that is only there appears in
 * `readdir`, and in no other call until `triggerSync` and `runDownloads`.
 */
export function createCloudStorageStub(cloudTextByPath = new Map()) {
  const fileByPath = new Map();
  const directoryPaths = new Set();

  const createMethod = (implementation) =>
    async function callMethod(...parameters) {
      if (parameters.at(-1) !== "app_data")
        throwNativeError("ERR_INVALID_SCOPE");
      if (!stub.isSignedIn) throwNativeError("ERR_DIRECTORY_NOT_FOUND");
      if (stub.failureCode) throwNativeError(stub.failureCode);
      return implementation(...parameters);
    };
  const getFile = (filePath) =>
    fileByPath.get(filePath) ?? throwNativeError("ERR_FILE_NOT_FOUND");

  const stub = {
    fileByPath,
    isSignedIn: true,
    isFull: false,
    failureCode: null,
    /** "complete", "timedOut", or "empty", as before iCloud has fetched its metadata. */
    queryResult: "complete",
    queryCount: 0,
    requestedDownloadPaths: [],

    /** Adds a file as iCloud delivers it from another device. */
    addFile(filePath, fields) {
      directoryPaths.add(path.posix.dirname(filePath));
      fileByPath.set(filePath, {
        text: "",
        isDownloaded: true,
        isUploaded: true,
        isOverQuota: false,
        ...fields,
      });
    },
    /** Runs the system's background uploads. */
    runUploads() {
      for (const [filePath, file] of fileByPath) {
        if (!file.isUploaded && !stub.isFull)
          cloudTextByPath.set(filePath, file.text);
        file.isUploaded ||= !stub.isFull;
        file.isOverQuota = !file.isUploaded;
      }
    },
    /** Finishes the downloads that `triggerSync` started. */
    runDownloads() {
      for (const filePath of stub.requestedDownloadPaths.splice(0)) {
        if (cloudTextByPath.has(filePath))
          stub.addFile(filePath, { text: cloudTextByPath.get(filePath) });
      }
    },

    isCloudAvailable: async () => stub.isSignedIn,
    exists: createMethod(
      (filePath) => fileByPath.has(filePath) || directoryPaths.has(filePath),
    ),
    mkdir: createMethod((directoryPath) => {
      directoryPaths.add(directoryPath);
    }),
    readdir: createMethod((directoryPath) => {
      stub.queryCount += 1;
      if (stub.queryResult === "timedOut")
        throwNativeError("ERR_NETWORK_ERROR");
      const cloudPaths =
        stub.queryResult === "empty" ? [] : cloudTextByPath.keys();
      return [...new Set([...fileByPath.keys(), ...cloudPaths])]
        .filter((key) => path.posix.dirname(key) === directoryPath)
        .map((key) => path.posix.basename(key));
    }),
    stat: createMethod((filePath) => {
      const { text, ...state } = getFile(filePath);
      return { size: text.length, ...state };
    }),
    readFile: createMethod((filePath) => getFile(filePath).text),
    writeFile: createMethod((filePath, text) => {
      if (!directoryPaths.has(path.posix.dirname(filePath)))
        throwNativeError("ERR_WRITE_ERROR");
      stub.addFile(filePath, { text, isUploaded: false });
    }),
    unlink: createMethod((filePath) => {
      if (!fileByPath.delete(filePath)) throwNativeError("ERR_DELETE_ERROR");
      cloudTextByPath.delete(filePath);
    }),
    triggerSync: createMethod((filePath) => {
      const { dir, base } = path.posix.parse(filePath);
      const hasPlaceholder = fileByPath.has(`${dir}/.${base}.icloud`);
      if (
        !hasPlaceholder &&
        !fileByPath.has(filePath) &&
        !cloudTextByPath.has(filePath)
      )
        throwNativeError("ERR_FILE_NOT_DOWNLOADABLE");
      stub.requestedDownloadPaths.push(filePath);
    }),
  };
  return stub;
}
