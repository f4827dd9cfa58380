import { randomUUID } from "expo-crypto";
import { useEffect, useMemo } from "react";
import { EVENT } from "../../database/events";
import { isDamageError } from "../../database/repair/isDamageError";
import { logError } from "../../stores/errorLogStore";
import { useStartupStore } from "../../stores/startupStore";
import { loadDatabase } from "./loadDatabase";

function createStorage({ openDatabase, databaseFiles }) {
  return {
    openDatabase,
    databaseFiles,
    createId: randomUUID,
    onError: logError,
  };
}

async function loadState(storage, options) {
  try {
    const { database, report } = await loadDatabase(storage, options);
    database?.subscribe([EVENT.damage], () =>
      useStartupStore.setState({ status: "repair" }),
    );
    const status = report ? "repair" : "ready";
    return { status, database, report, error: undefined };
  } catch (error) {
    logError("startup", error);
    const status = isDamageError(error) ? "repair" : "failed";
    return { status, database: undefined, report: undefined, error };
  }
}

/**
 * Opens the database, once per JS runtime. An entry point calls it before it
 * registers `App`, so that the file opens while the UI libraries are evaluated.
 */
export async function startDatabase(services) {
  if (useStartupStore.getState().hasStarted) return;
  useStartupStore.setState({ hasStarted: true });
  const storage = createStorage(services);
  useStartupStore.setState(await loadState(storage, { isReportSeen: false }));
}

async function reloadState(storage, { isReportSeen = false } = {}) {
  const { isReloading, retryCount } = useStartupStore.getState();
  if (isReloading) return;
  useStartupStore.setState({ isReloading: true });
  useStartupStore.setState({
    ...(await loadState(storage, { isReportSeen })),
    isReloading: false,
    retryCount: isReportSeen ? 0 : retryCount + 1,
  });
}

/** Returns the state of `useStartupStore`, and opens the database if no entry point has. */
export function useStartup(services) {
  const storage = useMemo(() => createStorage(services), [services]);
  const state = useStartupStore();

  useEffect(() => {
    startDatabase(storage);
  }, [storage]);

  return {
    ...state,
    storage,
    reload: (options) => reloadState(storage, options),
  };
}
