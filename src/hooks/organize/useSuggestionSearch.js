import { useEffect, useState } from "react";
import { suggestTags } from "../../workflows/organize/suggestTags";
import { useServices } from "../useServices";

async function searchSuggestions(database, request) {
  const result = await suggestTags(database, request);
  // The queue is FIFO, so this follows the reloads that the search's commit started.
  await database.read(() => {});
  return result;
}

/**
 * Suggests tags for the newest batch of notes, and for the next older batch on
 * each `searchOlderNotes`. `status` is "searching", "failed" or "done".
 */
export function useSuggestionSearch() {
  const { database } = useServices();
  const [request, setRequest] = useState({ beforeSortKey: null });
  const [result, setResult] = useState(null);

  useEffect(() => {
    searchSuggestions(database, request).then(
      ({ nextSortKey }) => setResult({ request, status: "done", nextSortKey }),
      (error) => setResult({ request, status: "failed", error }),
    );
  }, [database, request]);

  const status = result?.request === request ? result.status : "searching";
  return {
    status,
    error: status === "failed" ? result.error : null,
    hasOlderNotes: status === "done" && result.nextSortKey !== null,
    searchOlderNotes: () => setRequest({ beforeSortKey: result.nextSortKey }),
    retry: () => setRequest({ ...request }),
  };
}
