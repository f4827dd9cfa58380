import { toMidSentence } from "./dateFormat";
import { formatCount } from "./formatCount";

const LONG_SYNC_RECORD_COUNT = 10;

/** The one-line status as `{ text, color }`. `status` is the sync status store and summary. */
export function describeSyncStatus(status, { serviceName, now, dateFormat }) {
  const { isRunning, problem, remainingCount, lastSyncedAt } = status;

  const waitingText = `${formatCount(remainingCount, "change")} waiting`;

  if (problem === "signedOut")
    return { text: "Paused · signed out", color: "warning" };
  if (problem === "full")
    return { text: `Paused · ${serviceName} is full`, color: "warning" };
  if (isRunning) {
    return {
      text:
        remainingCount >= LONG_SYNC_RECORD_COUNT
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
  if (problem === "failed")
    return { text: "Couldn’t sync · will try again", color: "warning" };
  if (remainingCount > 0) return { text: `${waitingText} for ${serviceName}` };
  if (lastSyncedAt === null) return { text: "Syncing…" };
  return {
    text: `Up to date · ${toMidSentence(dateFormat.formatAge(lastSyncedAt, Math.max(now, lastSyncedAt)))}`,
    color: "success",
  };
}
