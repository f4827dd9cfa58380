import { SyncStoreError } from "../../domain/sync/SyncStoreError";
import { verifyAccount } from "./cloudAccount";

/** Verifies the account, then calls each of `steps` with `context` until it is cancelled. */
export async function runSteps(context, steps) {
  if ((await context.store.getStatus()) === "signedOut")
    throw new SyncStoreError("signedOut");
  for (const runStep of [verifyAccount, ...steps]) {
    if (context.isCancelled()) return;
    await runStep(context);
  }
}
