import fs from "node:fs";
import path from "node:path";
import { openNodeDatabase } from "../../../dev/sqlite/openNodeDatabase";
import { simulateFullDisk } from "../../../dev/sqlite/simulateFullDisk";
import { createStatementStub } from "./sqliteStatementStub";

const QUERY_METHODS = ["execAsync", "runAsync", "getAllAsync", "getFirstAsync"];

/**
 * expo-sqlite over real database files in `directory`. As on Android, opening a
 * name twice gives two wrappers of one handle, and collecting either destroys it.
 */
export function createSqliteStub(directory) {
  const handleByName = new Map();

  async function openHandle(name) {
    fs.mkdirSync(directory, { recursive: true });
    const connection = simulateFullDisk(
      await openNodeDatabase(path.join(directory, name)),
      () => stub.isDiskFull,
    );
    return { connection, wrapperCount: 0, state: "open" };
  }

  function createWrapper(name, handle) {
    async function callMethod(method, parameters) {
      // A killed process runs no continuation, so its calls never settle.
      if (handle.state === "killed") return new Promise(() => {});
      if (handle.state === "destroyed")
        throw new Error("java.lang.NullPointerException");
      return handle.connection[method](...parameters);
    }
    const statements = [];
    handle.wrapperCount += 1;
    return {
      ...Object.fromEntries(
        QUERY_METHODS.map((method) => [
          method,
          (...parameters) => callMethod(method, parameters),
        ]),
      ),
      async prepareAsync(sql) {
        const statement = createStatementStub(callMethod, sql);
        statements.push(statement);
        stub.statements.push(statement);
        return statement;
      },
      async closeAsync() {
        if (statements.some(({ isFinalized }) => !isFinalized))
          throw new Error("unable to close due to unfinalized statements");
        handle.wrapperCount -= 1;
        if (handle.wrapperCount > 0) return;
        await callMethod("closeAsync", []);
        handleByName.delete(name);
      },
    };
  }

  const stub = {
    isDiskFull: false,
    /** Every statement that was prepared, in order. */
    statements: [],
    defaultDatabaseDirectory: directory,
    openDatabaseAsync: jest.fn(async (name) => {
      if (!handleByName.has(name))
        handleByName.set(name, await openHandle(name));
      return createWrapper(name, handleByName.get(name));
    }),

    /** Collects the superseded wrapper of each handle that has more than one. */
    collectGarbage() {
      for (const handle of handleByName.values()) {
        if (handle.wrapperCount > 1) handle.state = "destroyed";
      }
    },
    endProcess() {
      for (const handle of handleByName.values()) {
        handle.state = "killed";
        handle.connection.closeAsync();
      }
      handleByName.clear();
    },
  };
  return stub;
}
