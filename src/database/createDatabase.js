import { EVENT } from "./events";
import { isDamageError } from "./repair/isDamageError";

const TYPING_TIMEOUT_MS = 60_000;

/**
 * Wraps one SQLite connection. Reads and writes share a FIFO queue, so a read
 * never observes an uncommitted write.
 *
 * `read` and `write` pass their callback a transaction, which is the first
 * parameter of every repository function. `onError(step, error)` sees each failure.
 */
export function createDatabase(
  connection,
  { createId, getNow = Date.now, onError },
) {
  const subscriptions = new Set();
  // Identifies this launch in the `fieldVersions` of the records that it writes.
  const writerId = createId().slice(-12);
  let queueTail = Promise.resolve();
  let pendingTaskCount = 0;
  let closeResult = null;
  let lastTypedAt = -Infinity;

  function enqueueTask(step, task) {
    pendingTaskCount += 1;
    const result = queueTail.then(task).finally(() => {
      pendingTaskCount -= 1;
    });
    // The caller receives the rejection through `result`; the queue continues.
    queueTail = result.catch((error) => {
      onError?.(`database.${step}`, error);
      if (isDamageError(error)) notifySubscribers(new Set([EVENT.damage]));
    });
    return result;
  }

  function createReadTransaction() {
    const now = getNow();
    return {
      now,
      isUserTyping: Math.abs(now - lastTypedAt) < TYPING_TIMEOUT_MS,
      getAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
      getFirst: (sql, parameters = []) =>
        connection.getFirstAsync(sql, parameters),
    };
  }

  function notifySubscribers(changedTables) {
    for (const { tables, listener } of [...subscriptions]) {
      if (tables.some((table) => changedTables.has(table))) listener();
    }
  }

  async function runWriteTransaction(callback) {
    const changedTables = new Set();
    const result = await runInTransaction(connection, () =>
      callback({
        ...createReadTransaction(),
        createId,
        writerId,
        run: (sql, parameters = []) => connection.runAsync(sql, parameters),
        markChanged: (table) => changedTables.add(table),
      }),
    );
    // Erased text is still in the write-ahead log, so a checkpoint empties the log. A
    // failed checkpoint is ignored: the commit has succeeded, and later writes
    // overwrite the log.
    if (
      changedTables.has(EVENT.erasures) ||
      changedTables.has(EVENT.indexErasures)
    )
      await connection
        .execAsync("PRAGMA wal_checkpoint(TRUNCATE)")
        .catch(() => {});
    notifySubscribers(changedTables);
    return result;
  }

  return {
    read: (callback) =>
      enqueueTask("read", () => callback(createReadTransaction())),
    write: (callback) =>
      enqueueTask("write", () => runWriteTransaction(callback)),

    /** Whether no read or write is running or queued. */
    isIdle: () => pendingTaskCount === 0,

    /** Closes the connection after the queued tasks. Later calls do nothing. */
    close: () =>
      (closeResult ??= enqueueTask("close", () => connection.closeAsync())),

    /** Makes long work use small batches for TYPING_TIMEOUT_MS, because a Save will follow. */
    reportTyping() {
      lastTypedAt = getNow();
    },

    emit: (event) => notifySubscribers(new Set([event])),

    /** Calls `listener` after each change to one of `tables`, which can include events. */
    subscribe(tables, listener) {
      const subscription = { tables, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
  };
}

export async function runInTransaction(connection, callback) {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await callback();
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // SQLite rolls back by itself on SQLITE_FULL, and ROLLBACK then rejects.
    await connection.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
}
