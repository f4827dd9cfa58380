import { useEffect, useState } from "react";
import { logError } from "../../stores/errorLogStore";
import { withTimeout } from "../../utils/withTimeout";

const AI_TIMEOUT_MS = 20000;
export const AI_FAILURE_MESSAGE = "Couldn't suggest right now";

/**
 * Runs `request()`, and then `storeResult(result)` if it came in time and was
 * not cancelled. Both need a stable identity. Unmounting cancels the request.
 * `status` is "waiting", "failed" or "done".
 */
export function useAiRequest(request, storeResult) {
  const [state, setState] = useState({ status: "waiting" });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCancelled = false;

    async function runRequest() {
      try {
        const response = await withTimeout(request(), AI_TIMEOUT_MS);
        if (isCancelled) return;
        setState({
          status: "done",
          result: storeResult ? await storeResult(response) : response,
        });
      } catch (error) {
        logError("ai", error);
        if (!isCancelled) setState({ status: "failed" });
      }
    }

    runRequest();
    return () => {
      isCancelled = true;
    };
  }, [request, storeResult, attemptCount]);

  function retryRequest() {
    setState({ status: "waiting" });
    setAttemptCount(attemptCount + 1);
  }

  return { ...state, retry: retryRequest };
}
