import { useEffect } from "react";
import { EVENT } from "../../database/events";
import { finishReindex } from "../../database/search/reindexing";
import { logError } from "../../stores/errorLogStore";
import { useServices } from "../useServices";

/** Updates outdated search entries after launch, and on request. After a failure, the next run resumes. */
export function useSearchReindex() {
  const { database } = useServices();
  useEffect(() => {
    let controller;
    function restartRun() {
      controller?.abort();
      controller = new AbortController();
      finishReindex(database, controller.signal).catch((error) =>
        logError("search", error),
      );
    }
    const unsubscribe = database.subscribe([EVENT.reindexRequests], restartRun);
    restartRun();
    return () => {
      unsubscribe();
      controller.abort();
    };
  }, [database]);
}
