const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300000;

/**
 * Runs `runTask` on request, never twice at once. A request during a run causes
 * one more run. A run that rejects is retried with exponential backoff, so
 * `runTask` reports its own failure to the user.
 */
export function createSerialRunner(runTask) {
  let isRunning = false;
  let isRequested = false;
  let isStopped = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer;

  function resetRetryDelay() {
    retryDelayMs = FIRST_RETRY_DELAY_MS;
  }

  async function runOnce() {
    clearTimeout(retryTimer);
    try {
      await runTask();
      resetRetryDelay();
    } catch {
      if (isStopped) return;
      retryTimer = setTimeout(requestRun, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  async function requestRun() {
    isRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRequested && !isStopped) {
      isRequested = false;
      await runOnce();
    }
    isRunning = false;
  }

  function stopRunner() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { requestRun, resetRetryDelay, stopRunner };
}
