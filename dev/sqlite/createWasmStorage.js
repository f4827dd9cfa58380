import { createBytesReader } from "./createBytesReader";
import { createConnection } from "./createConnection";

/** The `openDatabase` and `databaseFiles` services over sqliteWorker.js. */
export function createWasmStorage() {
  const worker = new window.Worker("/sqliteWorker.js", { type: "module" });
  const pendingRequests = new Map();
  let nextRequestId = 0;
  let loadError = null;

  worker.onmessage = ({ data: { requestId, result, errorMessage } }) => {
    const { resolve, reject } = pendingRequests.get(requestId);
    pendingRequests.delete(requestId);
    if (errorMessage === undefined) {
      resolve(result);
    } else {
      reject(new Error(errorMessage));
    }
  };

  worker.onerror = () => {
    loadError = new Error("sqliteWorker.js or sqlite3.mjs failed to load");
    for (const { reject } of pendingRequests.values()) reject(loadError);
  };

  function callWorker(method, ...methodArguments) {
    if (loadError) return Promise.reject(loadError);
    return new Promise((resolve, reject) => {
      const requestId = nextRequestId++;
      pendingRequests.set(requestId, { resolve, reject });
      worker.postMessage({ requestId, method, methodArguments });
    });
  }

  async function openDatabase(name) {
    await callWorker("openDatabase", name);
    // SQLite rejects an empty array for a statement without placeholders.
    const bindMethod = (method) => (sql, parameters) =>
      callWorker(method, name, sql, parameters.length ? parameters : undefined);
    return createConnection({
      executeScript: bindMethod("executeScript"),
      runStatement: bindMethod("runStatement"),
      getAllRows: bindMethod("getAllRows"),
      getFirstRow: bindMethod("getFirstRow"),
      closeDatabase: bindMethod("closeDatabase"),
    });
  }

  return {
    openDatabase,
    databaseFiles: {
      listNames: () => callWorker("listNames"),
      renameFile: (name, newName) => callWorker("renameFile", name, newName),
      deleteFile: (name) => callWorker("deleteFile", name),
      openReader: async (name) =>
        createBytesReader(await callWorker("readFile", name)),
    },
  };
}
