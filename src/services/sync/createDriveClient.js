import { SyncStoreError } from "../../domain/sync/SyncStoreError";
import { withTimeout } from "../../utils/withTimeout";

const RATE_LIMIT_REASONS = [
  "rateLimitExceeded",
  "userRateLimitExceeded",
  "dailyLimitExceeded",
];

function parseErrorReason(text) {
  try {
    return JSON.parse(text).error.errors[0].reason;
  } catch {
    // A proxy or a load balancer answers with HTML.
    return null;
  }
}

function isRateLimited({ status, errorReason }) {
  return status === 429 || RATE_LIMIT_REASONS.includes(errorReason);
}

function isRetryable(response) {
  const { status } = response;
  return status === null || status >= 500 || isRateLimited(response);
}

function getFailureReason(response) {
  const { status, errorReason } = response;
  if (errorReason === "storageQuotaExceeded") return "full";
  if (status === 401 || errorReason === "insufficientPermissions")
    return "signedOut";
  if (isRateLimited(response)) return "rateLimited";
  // A 403 without `errorReason` comes from a proxy, not from Drive.
  if (status === 403 && errorReason !== null) return "forbidden";
  return "unreachable";
}

function waitWithJitter(delayMs) {
  return new Promise((resolve) =>
    setTimeout(resolve, delayMs * (1 + Math.random() / 2)),
  );
}

/** An HTTP client for Drive's REST API, with token refresh, timeouts and backoff. */
export function createDriveClient({
  tokenProvider,
  fetch,
  baseUrl,
  timeoutMs = 30_000,
  retryDelaysMs = [500, 1500, 4000],
}) {
  let boundAccountId = null;

  /** Rejects later requests whose credentials are not those of `accountId`. */
  function bindAccount(accountId) {
    boundAccountId = accountId;
  }

  async function fetchResponse(request, accessToken, signal) {
    const { method = "GET", path, query, headers, body } = request;
    const queryString = query ? `?${new URLSearchParams(query)}` : "";
    const response = await fetch(`${baseUrl}${path}${queryString}`, {
      method,
      headers: { ...headers, Authorization: `Bearer ${accessToken}` },
      body,
      signal,
    });
    const { ok, status } = response;
    const text = await response.text();
    return {
      ok,
      status,
      text,
      errorReason: ok ? null : parseErrorReason(text),
    };
  }

  /** The result's `status` is null after a network error or a timeout. */
  async function sendOnce(request, { accountId, accessToken }) {
    if (boundAccountId !== null && accountId !== boundAccountId)
      throw new SyncStoreError(
        "signedOut",
        `The Google account changed before the request to ${request.path}`,
      );
    const controller = new AbortController();
    try {
      return await withTimeout(
        fetchResponse(request, accessToken, controller.signal),
        timeoutMs,
      );
    } catch (error) {
      controller.abort();
      return { ok: false, status: null, errorReason: error.name };
    }
  }

  async function sendWithTokenRefresh(request) {
    const credentials = await tokenProvider.getCredentials();
    const response = await sendOnce(request, credentials);
    if (response.status !== 401) return response;
    return sendOnce(
      request,
      await tokenProvider.refreshCredentials(credentials),
    );
  }

  async function sendWithBackoff(request) {
    let response = await sendWithTokenRefresh(request);
    for (const delayMs of retryDelaysMs) {
      if (!isRetryable(response)) break;
      await waitWithJitter(delayMs);
      response = await sendWithTokenRefresh(request);
    }
    return response;
  }

  /** Returns the response body, or null for a status in `request.ignoredStatuses`. */
  async function requestText(request) {
    const response = await sendWithBackoff(request);
    if (response.ok) return response.text;
    if (request.ignoredStatuses?.includes(response.status)) return null;
    const reason = getFailureReason(response);
    if (reason === "signedOut") tokenProvider.requireSignIn();
    throw new SyncStoreError(
      reason,
      `Drive request to ${request.path} failed: status ${response.status}, reason ${response.errorReason}`,
      { status: response.status, code: response.errorReason },
    );
  }

  async function requestJson(request) {
    const text = await requestText(request);
    try {
      return text === null ? null : JSON.parse(text);
    } catch {
      throw new SyncStoreError(
        "unreachable",
        `Drive response from ${request.path} is not JSON`,
      );
    }
  }

  return { bindAccount, requestText, requestJson };
}
