/**
 * A failed `SyncStore` call. `reason` is "signedOut", "full" or "unreachable".
 * `message` contains no record content and no access token.
 */
export class SyncStoreError extends Error {
  name = "SyncStoreError";

  constructor(reason, message = `Sync store call failed: ${reason}`) {
    super(message);
    this.reason = reason;
  }
}
