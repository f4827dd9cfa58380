import {
  fillField,
  openTab,
  tapButton,
  tapControl,
  waitForText,
} from "./steps";

function createConflictScene(name, body) {
  return {
    name,
    fakeStates: { load: "conflict" },
    async prepare(page) {
      await openTab(page, "Library");
      await fillField(page, "Search everything", body);
      await tapButton(page, new RegExp(`^${body}`));
      await waitForText(page, /were kept/);
    },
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

/** Syncs, lets a second device edit, and sets the store to `state`, which starts a run. */
function createStateChangeScene(name, state, expectedText, prepare) {
  return createSyncScene(name, "ok", /^Up to date/, async (page) => {
    await page.evaluate((value) => {
      window.devControls.editAsSecondDevice();
      window.devControls.setFakeState("sync", value);
    }, state);
    await waitForText(page, expectedText);
    await prepare?.(page);
  });
}

function createSyncOffScene(name, prepare) {
  return createSyncScene(name, "ok", /^Up to date/, async (page) => {
    await tapControl(page, "switch", /^Sync with/);
    await waitForText(page, /copies remain/);
    await prepare?.(page);
  });
}

function withFakeStates(fakeStates, scene) {
  return { ...scene, fakeStates: { ...scene.fakeStates, ...fakeStates } };
}

const DRIVE_SCENES = [
  createSyncScene("sync-drive-account", "ok", /^Up to date/),
  createSyncScene("sync-drive-busy", "rateLimited", /is busy/),
  createSyncScene("sync-drive-forbidden", "forbidden", /^Paused/),
  createStateChangeScene(
    "sync-drive-account-changed",
    "otherAccount",
    /^Paused/,
  ),
  withFakeStates(
    { seed: "1000" },
    createSyncScene("sync-drive-first", "slow", /^This may take a while/),
  ),
].map((scene) => withFakeStates({ cloud: "drive" }, scene));

export const SYNC_SCENES = [
  ...DRIVE_SCENES,
  createStateChangeScene("sync-unread-files", "htmlResponses", /not read yet/),
  createStateChangeScene("sync-account-changed", "otherAccount", /^Paused/),
  createStateChangeScene(
    "sync-account-review",
    "otherAccount",
    /^Paused/,
    (page) => tapButton(page, "Review"),
  ),
  createSyncOffScene("sync-off-copies"),
  createSyncOffScene("sync-off-removal", (page) =>
    tapButton(page, /^Remove copies/),
  ),
  createSyncScene("sync-up-to-date", "ok", /^Up to date/),
  createSyncScene("sync-progress", "slow", /to go$/),
  createSyncScene("sync-offline", "unreachable", /^Offline/),
  createSyncScene("sync-signed-out", "signedOut", /^Paused/),
  createSyncScene("sync-full", "full", /^Paused/),
  createSyncScene("sync-paused-library", "full", /^Paused/, async (page) => {
    await tapButton(page, "Back");
    await openTab(page, "Library");
  }),
  createConflictScene("sync-conflict-copy", "Pack passport"),
  createConflictScene("sync-conflict-task", "Book the night train"),
  createConflictScene("sync-conflict-event", "Collect the rail passes"),
  createConflictScene("sync-conflict-canvas", "Autumn trip"),
  createConflictScene("sync-conflict-idea", "Go by the mountains"),
  createConflictScene("sync-conflict-deleted", "Ask about the ferry"),
];
