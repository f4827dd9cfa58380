import { createConnection } from "./createConnection";

export async function openWasmDatabase() {
  const worker = new window.Worker("/sqliteWorker.js", { type: "module" });
  const pendingRequests = new Map();
  let nextRequestId = 0;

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
    for (const { reject } of pendingRequests.values()) {
      reject(new Error("sqliteWorker.js or sqlite3.mjs failed to load"));
    }
  };

  function createRemoteMethod(method) {
    return (sql, parameters) =>
      new Promise((resolve, reject) => {
        const requestId = nextRequestId++;
        pendingRequests.set(requestId, { resolve, reject });
        worker.postMessage({ requestId, method, sql, parameters });
      });
  }

  try {
    await createRemoteMethod("openDatabase")();
  } catch (error) {
    worker.terminate();
    throw error;
  }

  return createConnection({
    executeScript: createRemoteMethod("executeScript"),
    runStatement: createRemoteMethod("runStatement"),
    getAllRows: createRemoteMethod("getAllRows"),
    getFirstRow: createRemoteMethod("getFirstRow"),
    async closeDatabase() {
      await createRemoteMethod("closeDatabase")();
      worker.terminate();
    },
  });
}
