import { toMidSentence } from "./dateFormat";
import { formatCount } from "./formatCount";

const MIN_SHOWN_RECORD_COUNT = 10;

// iCloud reports no account also when iCloud Drive is off for the phone or the app.
const ICLOUD_INSTRUCTIONS =
  "On the first page of your phone’s Settings, sign in, tap your name, then iCloud, and turn on iCloud Drive for Lowtide.";

/** The one-line status as `{ text, color }`. `status` is the sync status store and summary. */
export function describeSyncStatus(status, { serviceName, now, dateFormat }) {
  const { isRunning, problem, remainingCount, skippedCount, lastSyncedAt } =
    status;

  const waitingText = `${formatCount(remainingCount, "change")} waiting`;

  if (problem === "signedOut")
    return {
      text:
        serviceName === "iCloud"
          ? "Paused · iCloud Drive is off"
          : "Paused · signed out",
      color: "warning",
    };
  if (problem === "accountChanged")
    return { text: "Paused · check the account", color: "warning" };
  if (problem === "full")
    return { text: `Paused · ${serviceName} is full`, color: "warning" };
  if (problem === "forbidden")
    return { text: "Paused · no access", color: "warning" };
  if (isRunning || status.isLongSync) {
    return {
      text:
        remainingCount >= MIN_SHOWN_RECORD_COUNT
          ? `Syncing · ${remainingCount.toLocaleString("en")} to go`
          : "Syncing…",
    };
  }
  if (problem === "unreachable")
    return {
      text:
        remainingCount > 0
          ? `Offline · ${waitingText}`
          : "Offline · will try again",
    };
  if (problem === "rateLimited") return { text: `${serviceName} is busy` };
  if (problem === "failed")
    return { text: "Couldn’t sync · will try again", color: "warning" };
  if (remainingCount > 0) return { text: `${waitingText} for ${serviceName}` };
  if (skippedCount > 0)
    return { text: `${formatCount(skippedCount, "change")} not read yet` };
  if (!status.isComplete || lastSyncedAt === null)
    return { text: `Waiting for ${serviceName}` };
  return {
    text: `Up to date · ${toMidSentence(dateFormat.formatAge(lastSyncedAt, Math.max(now, lastSyncedAt)))}`,
    color: "success",
  };
}

/** `describeSyncStatus` for while sync is off. */
export function describeOffStatus(status, { serviceName }) {
  if (status.isRemovingCopies) return { text: "Off · removing copies…" };
  return {
    text: status.hasCloudFiles
      ? `Off · copies remain in ${serviceName}`
      : "Off · only on this phone",
  };
}

export function describeSignIn(serviceName) {
  const instructions =
    serviceName === "iCloud"
      ? ICLOUD_INSTRUCTIONS
      : `Sign in to ${serviceName} to sync.`;
  return `${instructions} Your notes are safe on this phone.`;
}

export function describeAccountMismatch({ accountName }, serviceName) {
  const mismatch = accountName
    ? `You synced with ${accountName} before, and this is a different account.`
    : `This doesn’t look like the ${serviceName} account you synced with before.`;
  return `${mismatch} Your notes stay on this phone until you choose.`;
}

export function describeSkippedFiles(
  { skippedCount, newerFormatCount },
  serviceName,
) {
  return newerFormatCount > 0
    ? `Update Lowtide to read ${formatCount(newerFormatCount, "change")} from a newer version. Nothing is lost.`
    : `${formatCount(skippedCount, "change")} in ${serviceName} couldn’t be read and stayed untouched. Lowtide will keep trying.`;
}

/** The `ConfirmSheet` text that asks before syncing with `status.changedAccount`. */
export function describeAccountChange(
  { changedAccount, accountName },
  serviceName,
) {
  return {
    title: `Sync with ${changedAccount.displayName ?? `this ${serviceName} account`}?`,
    message: `Everything in Lowtide on this phone will be copied to it, and anything Lowtide keeps there will be added here. Copies in ${accountName ?? "the earlier account"} stay where they are.`,
    cancelLabel: "Not now",
    confirmLabel: "Sync with it",
  };
}

/** The `ConfirmSheet` text that asks before removing the cloud copies. */
export function describeCopyRemoval(serviceName) {
  return {
    title: `Remove copies from ${serviceName}?`,
    message:
      "Everything stays on this phone, and anything new from your other phones is brought here first. Turn sync off on those phones too, or they will put their copies back.",
    cancelLabel: "Keep",
    confirmLabel: "Remove",
  };
}

/** `reason` is that of a `SyncStoreError`, "filesRemain", or undefined for a database error. */
export function describeRemovalFailure(reason, { serviceName, accountName }) {
  const messageByReason = {
    signedOut:
      serviceName === "iCloud"
        ? "Sign in and turn on iCloud Drive to remove the copies."
        : `Sign in to ${serviceName} to remove the copies.`,
    rateLimited: `${serviceName} is busy, so copies remain. Try again later.`,
    forbidden: `${serviceName} isn’t letting Lowtide in, so copies remain.`,
    accountChanged: `The copies are in ${accountName ?? `another ${serviceName} account`}. Sign in to it to remove them.`,
    unreachable: `Couldn’t reach ${serviceName}, so copies remain. Try again later.`,
    filesRemain:
      "Some copies remain, because they haven’t reached this phone yet. Try again later.",
  };
  return (
    messageByReason[reason] ??
    "Copies remain. Check that this phone has some free storage."
  );
}
