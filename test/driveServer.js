import { once } from "node:events";
import http from "node:http";
import { buffer } from "node:stream/consumers";
import { createDriveApi, createErrorResponse } from "./driveApi";

/**
 * Starts a loopback stand-in for Drive's REST API. `maxPageSize` limits a page,
 * and with `hasEmptyPages` an empty page precedes each page of results.
 */
export async function startDriveServer(pagingOptions = {}) {
  const apiByAccountId = new Map();
  const accountIdByToken = new Map();
  const faults = [];
  let tokenCount = 0;

  const drive = {
    requestCount: 0,
    isOffline: false,
    /** Called with each request's URL before the request is handled. */
    onRequest: () => {},

    getAccount(accountId = "account-1") {
      if (!apiByAccountId.has(accountId))
        apiByAccountId.set(accountId, createDriveApi(accountId, pagingOptions));
      return apiByAccountId.get(accountId);
    },
    issueToken(accountId) {
      tokenCount += 1;
      accountIdByToken.set(`token-${tokenCount}`, accountId);
      return `token-${tokenCount}`;
    },
    expireTokens: () => accountIdByToken.clear(),
    /**
     * Applies `fault` to the next `count` requests: `{ status, reason }`,
     * `{ status, body }`, "hang", or "dropResponse" (after handling the request).
     */
    failRequests: (fault, count = 1) =>
      faults.push(...Array(count).fill(fault)),
  };

  function getResponse({ method, headers }, url, body) {
    const token = headers.authorization?.replace("Bearer ", "");
    if (!accountIdByToken.has(token))
      return createErrorResponse(401, "authError");
    return drive
      .getAccount(accountIdByToken.get(token))
      .handleRequest({ method, headers, url, body });
  }

  function getFaultResponse(fault) {
    return fault.reason
      ? createErrorResponse(fault.status, fault.reason)
      : fault;
  }

  const server = http.createServer(async (request, response) => {
    drive.requestCount += 1;
    const url = new URL(request.url, drive.baseUrl);
    const requestBody = (await buffer(request)).toString("utf8");
    drive.onRequest(url);
    if (drive.isOffline) return response.destroy();
    const fault = faults.shift();
    if (fault === "hang") return;
    const { status, body } = fault?.status
      ? getFaultResponse(fault)
      : getResponse(request, url, requestBody);
    if (fault === "dropResponse") return response.destroy();
    response.writeHead(status, { "Content-Type": "application/json" });
    response.end(typeof body === "object" ? JSON.stringify(body) : body);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  drive.baseUrl = `http://127.0.0.1:${server.address().port}`;
  drive.close = async () => {
    server.close();
    server.closeAllConnections();
    await once(server, "close");
  };
  return drive;
}
