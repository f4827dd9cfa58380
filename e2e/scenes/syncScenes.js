import { openTab, tapButton, tapControl, waitForText } from "./steps";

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
  {
    name: "sync-conflict-copy",
    fakeStates: { load: "conflict" },
    prepare: (page) => tapButton(page, /Second version/),
  },
];
