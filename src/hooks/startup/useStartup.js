import { randomUUID } from "expo-crypto";
import { useEffect, useMemo, useState } from "react";
import { EVENT } from "../../database/events";
import { isDamageError } from "../../database/repair/isDamageError";
import { useSingleFlight } from "../useSingleFlight";
import { loadDatabase } from "./loadDatabase";

function loadState(storage, options) {
  return loadDatabase(storage, options).then(
    (result) => ({ ...result, status: result.report ? "repair" : "ready" }),
    (error) => ({ error, status: isDamageError(error) ? "repair" : "failed" }),
  );
}

/**
 * `status` is "loading", "ready", "failed" or "repair". In "repair", `database` is
 * the damaged one if it is still open, and `report` is set if the repair is done.
 */
export function useStartup({ openDatabase, databaseFiles }) {
  const storage = useMemo(
    () => ({ openDatabase, databaseFiles, createId: randomUUID }),
    [openDatabase, databaseFiles],
  );
  const [state, setState] = useState({ status: "loading" });
  const [retryCount, setRetryCount] = useState(0);
  const { database } = state;

  useEffect(() => {
    loadState(storage, { isReportSeen: false }).then(setState);
  }, [storage]);

  // Effects of the screens run first, but their queries reject only later.
  useEffect(
    () =>
      database?.subscribe([EVENT.damage], () =>
        setState({ status: "repair", database }),
      ),
    [database],
  );

  const reload = useSingleFlight(async ({ isReportSeen = false } = {}) => {
    const nextState = await loadState(storage, { isReportSeen });
    setState(nextState);
    setRetryCount(isReportSeen ? 0 : retryCount + 1);
  });

  return { ...state, storage, retryCount, reload };
}
