import { useEffect } from "react";
import { finishReindex } from "../../database/search/reindexing";
import { logError } from "../../stores/errorLogStore";
import { useServices } from "../useServices";

/** Updates outdated search entries after launch. After a failure, the next launch resumes. */
export function useSearchReindex() {
  const { database } = useServices();
  useEffect(() => {
    const controller = new AbortController();
    finishReindex(database, controller.signal).catch((error) =>
      logError("search", error),
    );
    return () => controller.abort();
  }, [database]);
}
