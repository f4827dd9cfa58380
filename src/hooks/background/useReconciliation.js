import { useEffect, useRef } from "react";
import { createSerialRunner } from "../../utils/createSerialRunner";
import { useAppStateChange } from "../useAppStateChange";
import { useServices } from "../useServices";

/**
 * Runs `reconcile` at launch, on foreground and after each commit to `tables`,
 * and retries it when it rejects. Both arguments need a stable identity.
 */
export function useReconciliation(reconcile, tables) {
  const { database } = useServices();
  const runnerRef = useRef(null);

  useEffect(() => {
    const runner = createSerialRunner(reconcile);
    const unsubscribe = database.subscribe(tables, runner.requestRun);
    runnerRef.current = runner;
    runner.requestRun();
    return () => {
      unsubscribe();
      runner.stopRunner();
    };
  }, [database, reconcile, tables]);

  useAppStateChange((appState) => {
    if (appState === "active") runnerRef.current.requestRun();
  });
}
