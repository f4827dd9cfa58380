import { screen } from "@testing-library/react-native";
import { listRows } from "../fixtures";
import { advanceTime, renderApp, setAppState } from "../renderApp";
import {
  captureNote,
  openNote,
  openTab,
  pickDateTime,
  pressButton,
  pressByRole,
  pressOption,
  setEnergyLevel,
  submitSheet,
  typeText,
} from "../userActions";

const TWO_TASKS = "I need to buy stamps. I have to call the vet";

async function typeDraft(text) {
  await typeText("New note", text);
  await advanceTime(200);
}

async function renderDraft(text) {
  const app = await renderApp();
  await typeDraft(text);
  return { ...app, listItems: () => listRows(app.database, "items") };
}

async function renderNote(body) {
  const app = await renderApp();
  await captureNote(body);
  await advanceTime(6000);
  await openNote(body.split(" ")[0]);
  return { ...app, listItems: () => listRows(app.database, "items") };
}

async function setClock(date) {
  jest.setSystemTime(date);
  await setAppState("active");
}

describe("an accepted offer", () => {
  test("adds a to-do that has no date", async () => {
    const { listItems } = await renderDraft("pick up prescription");

    await pressByRole("checkbox", "Also a task");
    await pressButton("Save");

    expect(await listItems()).toMatchObject([
      { title: "Pick up prescription", dueDate: null },
    ]);
  });

  test("survives a correction that briefly leaves no item", async () => {
    const { listItems } = await renderDraft("dentist tomorrow at 3");
    await pressByRole("checkbox", /^Also an event/);

    await typeDraft("dentist ");
    await typeDraft("dentist Friday at 3");
    await pressButton("Save");

    expect(await listItems()).toMatchObject([
      { start: new Date(2027, 0, 15, 15).getTime() },
    ]);
  });

  test("uses a correction typed just before Save", async () => {
    const { listItems } = await renderDraft("call the vet tomorrow");
    await pressByRole("checkbox", /^Also a task/);

    await typeText("New note", "call the vet on Friday");
    await pressButton("Save");

    expect(await listItems()).toMatchObject([{ dueDate: "2027-01-15" }]);
  });

  test("survives a restart", async () => {
    const { restartApp } = await renderDraft("call the vet tomorrow");
    await pressByRole("checkbox", /^Also a task/);

    await restartApp();

    expect(screen.getByRole("checkbox")).toBeChecked();
  });

  test("keeps its day after midnight", async () => {
    const { listItems } = await renderDraft("call the vet tomorrow");
    await pressByRole("checkbox", /^Also a task/);

    await setClock(new Date(2027, 0, 12, 0, 1));
    await advanceTime(200);
    await pressButton("Save");

    expect(await listItems()).toMatchObject([{ dueDate: "2027-01-12" }]);
  });

  test("says when the energy rule hides its task", async () => {
    await renderDraft("call the vet");
    await openTab("Planner");
    await setEnergyLevel(1);
    await openTab("Capture");

    await pressByRole("checkbox", "Also a task");
    await pressButton("Save");

    expect(screen.getByText(/under Show hidden/)).toBeOnTheScreen();
  });
});

describe("the review of several to-dos", () => {
  async function openReview() {
    const app = await renderDraft(TWO_TASKS);
    await pressButton("2 to-dos in here");
    return app;
  }

  test("adds only the selected ones", async () => {
    const { listItems } = await openReview();

    await pressByRole("checkbox", "Buy stamps");
    await submitSheet("Save, and add 1 task");

    expect(await listItems()).toMatchObject([{ title: "Call the vet" }]);
  });

  test("keeps an edited title and date after it is closed", async () => {
    const { listItems } = await openReview();
    await pressButton("Edit Buy stamps");
    await typeText("Title", "Buy ten stamps");
    await pressOption("Tomorrow");

    await submitSheet("Close");
    await pressButton("Save");

    expect(await listItems()).toMatchObject([
      { title: "Buy ten stamps", dueDate: "2027-01-12" },
      { title: "Call the vet" },
    ]);
  });

  test("dismisses the note's suggestion when all are deselected", async () => {
    const { database } = await openReview();
    await pressByRole("checkbox", "Buy stamps");
    await pressByRole("checkbox", "Call the vet");

    await submitSheet("Save the note only");

    expect(await listRows(database, "notes")).toMatchObject([
      { body: TWO_TASKS, taskSuggestionDismissedAt: expect.any(Number) },
    ]);
  });
});

describe("Make task", () => {
  test("sets the reminder that the note asks for", async () => {
    const { listItems } = await renderNote(
      "call the vet tomorrow at 3pm, remind me",
    );

    await pressButton("Make task");
    await submitSheet("Save");

    expect(await listItems()).toMatchObject([{ reminderTime: "15:00" }]);
  });

  test("splits a paragraph into its to-dos", async () => {
    const { listItems } = await renderNote("buy stamps. call the vet");
    await pressButton("Make task");

    await pressOption("Several");
    await submitSheet("Save 2 tasks");

    expect(await listItems()).toMatchObject([
      { title: "Buy stamps" },
      { title: "Call the vet" },
    ]);
  });

  test("reopens with the day of the corrected note", async () => {
    await renderNote("buy stamps");
    await pressButton("Make task");
    await pressOption("Today");
    await submitSheet("Close");

    await typeText("Note text", "buy stamps tomorrow");
    await pressButton("Make task");

    expect(screen.getByRole("radio", { name: "Tomorrow" })).toBeChecked();
  });

  test("reopens with its Title field when one line is left", async () => {
    await renderNote("buy stamps\ncall the vet");
    await pressButton("Make task");
    await pressOption("Several");
    await submitSheet("Close");

    await typeText("Note text", "buy stamps");
    await pressButton("Make task");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Buy stamps");
  });
});

test("Make event warns of a start in the past", async () => {
  await renderNote("picnic");
  await pressButton("Make event");

  await pickDateTime("Starts time", new Date(2027, 0, 11, 8));

  expect(screen.getByText(/starts in the past/)).toBeOnTheScreen();
});
