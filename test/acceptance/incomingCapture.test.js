import { act, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { createFakeIncomingShares } from "../../dev/fakeIncomingShares";
import { setFakeState } from "../../dev/fakeStates";
import { saveDraft } from "../../src/database/notes/draftRepository";
import { createNote } from "../../src/database/notes/noteRepository";
import { MAX_BODY_LENGTH } from "../../src/domain/note/noteRules";
import { createTask, listRows } from "../fixtures";
import { advanceTime, renderApp } from "../renderApp";
import { openTab, pressButton, typeText, TAB_ROLE } from "../userActions";

const TRANSITION_MS = 300;
const RETRY_DELAY_MS = 5000;
const getField = () => screen.getByLabelText("New note");

async function renderCapture(options) {
  const app = await renderApp(options);
  const startSession = jest.spyOn(
    app.services.speechRecognizer,
    "startSession",
  );
  TextInput.prototype.focus.mockClear();

  async function emitRequest(method, value) {
    act(() => app.services.incomingShares[method](value));
    await advanceTime();
    await advanceTime(TRANSITION_MS);
  }
  return { ...app, startSession, emitRequest };
}

test("a share is appended to the draft on a new line, and no note is saved", async () => {
  const { database, emitRequest } = await renderCapture();
  await typeText("New note", "read later");

  await emitRequest("emitShare", "https://example.com/tides");

  expect(getField()).toHaveDisplayValue(
    "read later\nhttps://example.com/tides",
  );
  expect(await listRows(database, "notes")).toEqual([]);
});

test("a launch share joins the stored draft once, also after a restart", async () => {
  const incomingShares = createFakeIncomingShares();
  incomingShares.emitShare("second");
  const { restartApp } = await renderApp({
    seed: (transaction) =>
      saveDraft(transaction, { body: "first", source: "typed" }),
    services: { incomingShares },
  });

  await restartApp();

  expect(getField()).toHaveDisplayValue("first\nsecond");
});

test("a share is acknowledged only once the draft is stored", async () => {
  const { services, emitRequest } = await renderCapture();
  const { unacknowledgedShares } = services.incomingShares;
  setFakeState("database", "full");
  await emitRequest("emitShare", "tide tables");
  expect(unacknowledgedShares.size).toBe(1);

  setFakeState("database", "ok");
  await advanceTime(RETRY_DELAY_MS);

  expect(unacknowledgedShares.size).toBe(0);
});

test("over-long text is stored whole", async () => {
  const { database, emitRequest } = await renderCapture();
  const text = "a ".repeat(MAX_BODY_LENGTH);
  await emitRequest("emitShare", text);
  expect(await listRows(database, "draft")).toMatchObject([{ body: text }]);
});

test("a link closes the sheet and the screen, and focuses the Capture field", async () => {
  const { seeded, emitRequest } = await renderCapture({
    seed: (transaction) => createTask(transaction, "Call"),
  });
  await openTab("Planner");
  await emitRequest("emitLink", `lowtide://item/${seeded.id}`);
  await pressButton(/^Repeat/);

  await emitRequest("emitLink", "lowtide://capture?text=100%%20sure");

  expect(screen.queryByRole("button", { name: "Close" })).toBeNull();
  expect(getField()).toHaveDisplayValue("100% sure");
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

test("each New note action focuses the field", async () => {
  const { emitRequest } = await renderCapture();
  await emitRequest("emitQuickAction", "newNote");
  await emitRequest("emitQuickAction", "newNote");
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(2);
});

test("the Dictate action starts the microphone once", async () => {
  const { startSession, emitRequest } = await renderCapture();
  await openTab("Library");
  await emitRequest("emitQuickAction", "dictate");

  await openTab("Library");
  await openTab("Capture");
  await advanceTime(TRANSITION_MS);

  expect(startSession).toHaveBeenCalledTimes(1);
});

test("the Dictate action starts the microphone at launch", async () => {
  const incomingShares = createFakeIncomingShares();
  incomingShares.emitQuickAction("dictate");
  const { startSession } = await renderCapture({
    services: { incomingShares },
  });
  await advanceTime(TRANSITION_MS);
  expect(startSession).toHaveBeenCalledTimes(1);
});

test("the Dictate action does not record on a phone without private dictation", async () => {
  setFakeState("speech", "unsupported");
  const { startSession, emitRequest } = await renderCapture();
  await emitRequest("emitQuickAction", "dictate");
  expect(startSession).not.toHaveBeenCalled();
});

test("a link never starts the microphone", async () => {
  const { startSession, emitRequest } = await renderCapture();
  await emitRequest("emitLink", "lowtide://capture?inputMode=dictation");
  await emitRequest("emitLink", "lowtide://dictate");
  expect(startSession).not.toHaveBeenCalled();
});

test("a note link opens the note", async () => {
  const { seeded, emitRequest } = await renderCapture({
    seed: (transaction) =>
      createNote(transaction, { body: "tide tables", source: "typed" }),
  });
  await emitRequest("emitLink", `lowtide://note/${seeded.id}`);
  expect(screen.getByLabelText("Note text")).toHaveDisplayValue("tide tables");
});

test.each(["item", "note", "canvas"])(
  "a link to a missing %s says so",
  async (target) => {
    const { emitRequest } = await renderCapture();
    await emitRequest("emitLink", `lowtide://${target}/missing`);
    expect(screen.getByText("This was deleted.")).toBeOnTheScreen();
  },
);

test("an unknown link does nothing", async () => {
  const { emitRequest } = await renderCapture();
  await openTab("Library");
  await emitRequest("emitLink", "lowtide://settings");
  expect(screen.getByRole(TAB_ROLE, { name: "Library" })).toBeSelected();
});
