import { useCallback, useEffect, useState } from "react";
import { useServices } from "../useServices";
import { useCommitSubscription } from "./useCommitSubscription";

/**
 * Runs `query(transaction)`, and runs it again after each commit to `tables`
 * and when the optional `refreshKey` changes. `query` and `tables` need a stable
 * identity. `data` is undefined until the first result, and keeps the previous
 * result while a new query runs.
 */
export function useQuery(query, tables, refreshKey) {
  const { database } = useServices();
  const subscribe = useCommitSubscription();
  const [result, setResult] = useState({ data: undefined, error: null });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let latestRunId = 0;
    let isMounted = true;

    async function runQuery() {
      latestRunId += 1;
      const runId = latestRunId;
      const isLatest = () => isMounted && runId === latestRunId;
      try {
        const data = await database.read((transaction) =>
          isLatest() ? query(transaction) : undefined,
        );
        if (isLatest()) setResult({ data, error: null });
      } catch (error) {
        if (isLatest()) setResult(({ data }) => ({ data, error }));
      }
    }

    runQuery();
    const unsubscribe = subscribe(tables, runQuery);
    return () => {
      isMounted = false;
      unsubscribe();
    };
  }, [database, subscribe, query, tables, refreshKey, attemptCount]);

  const retry = useCallback(() => setAttemptCount((count) => count + 1), []);
  return { ...result, retry };
}
