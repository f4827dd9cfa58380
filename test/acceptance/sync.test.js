import { act, screen } from "@testing-library/react-native";
import { editAsSecondDevice } from "../../dev/editAsSecondDevice";
import { getFakeState, setFakeState } from "../../dev/fakeStates";
import { createFakeCloud, createFakeSyncStore } from "../../dev/fakeSyncStore";
import {
  createCanvas,
  createNode,
} from "../../src/database/canvas/canvasRepository";
import { createNote } from "../../src/database/notes/noteRepository";
import { updateSettings } from "../../src/database/settingsRepository";
import { createTask, listRows } from "../fixtures";
import { advanceTime, renderApp, setAppState } from "../renderApp";
import {
  captureNote,
  openNote,
  openTab,
  pressButton,
  pressByRole,
  typeText,
} from "../userActions";

async function renderSyncedApp({ syncEnabled = true } = {}) {
  const cloud = createFakeCloud();
  const syncStore = createFakeSyncStore({
    cloud,
    getState: () => getFakeState("sync"),
  });
  const networkMonitor = { subscribe: jest.fn(() => () => {}) };
  const app = await renderApp({
    services: { syncStore, networkMonitor },
    async seed(transaction) {
      await createNote(transaction, { body: "pack" });
      await updateSettings(transaction, { syncEnabled });
    },
  });
  const listBodies = async () =>
    (await listRows(app.database, "notes")).map((note) => note.body).sort();
  return { cloud, networkMonitor, listBodies };
}

const toggleSync = () => pressByRole("switch", /^Sync with/);

test("turning sync on uploads existing notes and says so", async () => {
  const { cloud } = await renderSyncedApp({ syncEnabled: false });
  await pressButton("Settings");

  await toggleSync();

  expect(cloud.listTexts()).toHaveLength(1);
  expect(screen.getByText("Up to date · just now")).toBeOnTheScreen();
});

test("a new note is uploaded shortly after it is saved", async () => {
  const { cloud } = await renderSyncedApp();

  await captureNote("buy stamps");
  await advanceTime(2500);

  expect(cloud.listTexts().join()).toContain("buy stamps");
});

test("a slow store does not delay Save", async () => {
  setFakeState("sync", "slow");
  await renderSyncedApp();

  await captureNote("buy stamps");

  expect(screen.getByText("Saved")).toBeOnTheScreen();
});

test("changes wait while offline, and upload on reconnection", async () => {
  setFakeState("sync", "unreachable");
  const { cloud, networkMonitor } = await renderSyncedApp();
  await pressButton("Settings");
  expect(screen.getByText("Offline · 1 change waiting")).toBeOnTheScreen();

  setFakeState("sync", "ok");
  await act(networkMonitor.subscribe.mock.calls[0][0]);

  expect(cloud.listTexts()).toHaveLength(1);
});

test.each([
  ["signedOut", "Open settings"],
  ["full", "Try again"],
])(
  "a store that is %s pauses sync, and Library leads to %s",
  async (state, actionName) => {
    setFakeState("sync", state);
    await renderSyncedApp();
    await openTab("Library");

    await pressButton(/^Sync is paused/);

    expect(screen.getByRole("button", { name: actionName })).toBeOnTheScreen();
  },
);

test("after turning sync off, notes stay and nothing more is uploaded", async () => {
  const { cloud, listBodies } = await renderSyncedApp();
  await pressButton("Settings");
  await toggleSync();
  await pressButton("Back");

  await captureNote("buy stamps");
  await setAppState("active");
  await advanceTime(5000);

  expect(await listBodies()).toEqual(["buy stamps", "pack"]);
  expect(cloud.listTexts()).toHaveLength(1);
});

describe("another device's change", () => {
  let app;

  beforeEach(async () => {
    app = await renderSyncedApp();
    await pressButton("Settings");
  });

  test.each([
    ["within a minute", () => advanceTime(60_000)],
    ["on Sync now", () => pressButton("Sync now")],
  ])("arrives %s", async (_condition, trigger) => {
    editAsSecondDevice(app.cloud, "socks");

    await trigger();

    expect(await app.listBodies()).toEqual(["pack\nsocks"]);
  });

  test("is not polled for in the background", async () => {
    await setAppState("background");
    editAsSecondDevice(app.cloud, "socks");

    await advanceTime(120_000);

    expect(await app.listBodies()).toEqual(["pack"]);
  });

  test("is reported while it cannot be read", async () => {
    editAsSecondDevice(app.cloud, "socks");
    setFakeState("sync", "htmlResponses");

    await pressButton("Sync now");

    expect(screen.getByText("1 change not read yet")).toBeOnTheScreen();
  });
});

test("another account pauses sync until the user accepts it", async () => {
  await renderSyncedApp();
  setFakeState("sync", "otherAccount");
  await pressButton("Settings");
  await pressButton("Review");

  await pressButton("Sync with it");

  expect(screen.getByText("Up to date · just now")).toBeOnTheScreen();
});

describe("with sync turned off", () => {
  let cloud;

  async function removeCopies() {
    await pressButton("Remove copies from iCloud");
    await pressButton("Remove");
  }

  beforeEach(async () => {
    ({ cloud } = await renderSyncedApp());
    await pressButton("Settings");
    await toggleSync();
  });

  test("Settings says that copies remain", () => {
    expect(screen.getByText("Off · copies remain in iCloud")).toBeOnTheScreen();
  });

  test("the copies can be removed", async () => {
    await removeCopies();

    expect(cloud.listTexts()).toEqual([]);
    expect(screen.getByText("Off · only on this phone")).toBeOnTheScreen();
  });

  test("a removal while offline says that copies remain", async () => {
    setFakeState("sync", "unreachable");

    await removeCopies();

    expect(
      screen.getByText(/^Couldn’t reach iCloud, so copies remain/),
    ).toBeOnTheScreen();
  });
});

test("an open note shows a change from another device", async () => {
  const { cloud } = await renderSyncedApp();
  await openNote("pack");

  editAsSecondDevice(cloud, "socks");
  await setAppState("active");

  expect(screen.getByLabelText("Note text")).toHaveDisplayValue("pack\nsocks");
});

test("a change that arrives while the user types loses neither text", async () => {
  const { cloud, networkMonitor, listBodies } = await renderSyncedApp();
  await openNote("pack");
  await typeText("Note text", "pack passport");

  editAsSecondDevice(cloud, "socks");
  await act(networkMonitor.subscribe.mock.calls[0][0]);
  await advanceTime(500);

  expect(screen.getByLabelText("Note text")).toHaveDisplayValue(
    "pack passport",
  );
  expect(await listBodies()).toEqual(["pack\nsocks", "pack passport"]);
});

describe("a conflict copy", () => {
  async function openCopy(createSource) {
    await renderApp({
      async seed(transaction) {
        const { id } = await createSource(transaction);
        await createNote(transaction, { body: "wool socks", conflictOfId: id });
      },
    });
    await openNote("wool socks");
  }

  async function createCanvasNode(transaction) {
    const canvas = await createCanvas(transaction, "blank");
    return createNode(transaction, canvas.id, { text: "by train", x: 0, y: 0 });
  }

  test.each([
    [
      "See the other",
      (transaction) => createNote(transaction, { body: "pack" }),
    ],
    ["See the task", (transaction) => createTask(transaction, "pack")],
  ])("%s opens its source", async (chipLabel, createSource) => {
    await openCopy(createSource);

    await pressButton(chipLabel);

    expect(screen.getByDisplayValue("pack")).toBeOnTheScreen();
  });

  test.each([
    ["See the canvas", (transaction) => createCanvas(transaction, "blank")],
    ["See the idea", createCanvasNode],
  ])("%s opens the canvas", async (chipLabel, createSource) => {
    await openCopy(createSource);

    await pressButton(chipLabel);

    expect(screen.getByTestId("board")).toBeOnTheScreen();
  });

  test("says that its source is deleted", async () => {
    await openCopy(() => ({ id: "deleted" }));

    expect(
      screen.getByText(/something that has been deleted/),
    ).toBeOnTheScreen();
  });
});
