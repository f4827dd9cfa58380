import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { logError } from "../../stores/errorLogStore";
import { isEqualData } from "../../utils/isEqualData";
import { useAppStateChange } from "../useAppStateChange";

/**
 * `useQuery` for state that the user can change outside the app. Runs `query`,
 * which needs a stable identity, on screen focus and on foreground.
 */
export function useDeviceQuery(query) {
  const [result, setResult] = useState({ data: undefined, error: null });
  const latestRunId = useRef(0);

  const retry = useCallback(async () => {
    latestRunId.current += 1;
    const runId = latestRunId.current;
    const nextResult = await query().then(
      (data) => ({ data, error: null }),
      (error) => ({ data: undefined, error }),
    );
    if (nextResult.error) logError("deviceQuery", nextResult.error);
    if (runId !== latestRunId.current) return;
    setResult((previous) =>
      isEqualData(previous, nextResult) ? previous : nextResult,
    );
  }, [query]);

  useFocusEffect(useCallback(() => void retry(), [retry]));
  useAppStateChange((appState) => {
    if (appState === "active") retry();
  });

  return { ...result, retry };
}
