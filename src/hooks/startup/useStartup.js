import { randomUUID } from "expo-crypto";
import { useEffect, useMemo } from "react";
import { EVENT } from "../../database/events";
import { isDamageError } from "../../database/repair/isDamageError";
import { logError } from "../../stores/errorLogStore";
import { useStartupStore } from "../../stores/startupStore";
import { loadDatabase } from "./loadDatabase";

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

async function startOnce(storage) {
  if (useStartupStore.getState().hasStarted) return;
  useStartupStore.setState({ hasStarted: true });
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

/** Opens the database once per JS runtime, and returns the state of `useStartupStore`. */
export function useStartup({ openDatabase, databaseFiles }) {
  const storage = useMemo(
    () => ({
      openDatabase,
      databaseFiles,
      createId: randomUUID,
      onError: logError,
    }),
    [openDatabase, databaseFiles],
  );
  const state = useStartupStore();

  useEffect(() => {
    startOnce(storage);
  }, [storage]);

  return {
    ...state,
    storage,
    reload: (options) => reloadState(storage, options),
  };
}
