/**
 * A failed `SyncStore` call. `reason` is "signedOut", "full", "unreachable",
 * "rateLimited", "forbidden" or "accountChanged". `message` contains no record
 * content and no access token. `cause` supplies the codes for the error log.
 */
export class SyncStoreError extends Error {
  name = "SyncStoreError";

  constructor(reason, message = `Sync store call failed: ${reason}`, cause) {
    super(message, { cause });
    this.reason = reason;
  }
}
