import { openTab, tapButton, tapControl, waitForText } from "./steps";

function createConflictScene(name, cardName) {
  return {
    name,
    fakeStates: { load: "conflict" },
    prepare: (page) => tapButton(page, cardName),
  };
}

function createSyncScene(name, sync, expectedText, prepare) {
  return {
    name,
    fakeStates: { sync },
    isAnimated: sync === "slow",
    async prepare(page) {
      await tapButton(page, "Settings");
      await tapControl(page, "switch", /^Sync with/);
      await waitForText(page, expectedText);
      await prepare?.(page);
    },
  };
}

export const SYNC_SCENES = [
  createSyncScene("sync-up-to-date", "ok", /^Up to date/),
  createSyncScene("sync-progress", "slow", /to go$/),
  createSyncScene("sync-offline", "unreachable", /^Offline/),
  createSyncScene("sync-signed-out", "signedOut", /^Paused/),
  createSyncScene("sync-full", "full", /^Paused/),
  createSyncScene("sync-paused-library", "full", /^Paused/, async (page) => {
    await tapButton(page, "Back");
    await openTab(page, "Library");
  }),
  createConflictScene("sync-conflict-copy", /^Pack passport/),
  createConflictScene("sync-conflict-task", /^Book the night train/),
  createConflictScene("sync-conflict-deleted", /^Ask about the ferry/),
];
