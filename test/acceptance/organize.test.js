import { screen } from "@testing-library/react-native";
import { createNote } from "../../src/database/noteRepository";
import { listRows } from "../fixtures";
import { advanceTime, renderApp } from "../renderApp";
import {
  openNote,
  openTab,
  pressButton,
  pressByRole,
  pressOption,
  searchLibrary,
  submitSheet,
  typeText,
} from "../userActions";

const GROUP_BODIES = [
  "Kayak hire is cheaper on weekdays",
  "Borrow a paddle for the kayak",
  "Kayak lesson at the reservoir",
];

async function renderNotes(entries) {
  const app = await renderApp({
    async seed(transaction) {
      for (const entry of entries)
        await createNote(transaction, entry.body ? entry : { body: entry });
    },
  });
  const listNoteTags = async () =>
    (await listRows(app.database, "notes")).map((note) =>
      JSON.parse(note.tags),
    );
  return { listNoteTags };
}

async function openOrganize() {
  await openTab("Library");
  await pressButton("Organize");
  await advanceTime(1000);
}

describe("Organize", () => {
  test("a proposal changes nothing until it is accepted", async () => {
    const { listNoteTags } = await renderNotes(["plant beans #garden"]);
    await openOrganize();
    expect(await listNoteTags()).toEqual([[]]);

    await pressButton("Add tag");

    expect(await listNoteTags()).toEqual([["garden"]]);
  });

  test("Undo removes the tag and offers it again", async () => {
    const { listNoteTags } = await renderNotes(["plant beans #garden"]);
    await openOrganize();
    await pressButton("Add tag");

    await pressButton("Undo");

    expect(await listNoteTags()).toEqual([[]]);
    expect(screen.getByText("Add tag")).toBeOnTheScreen();
  });

  test("a rejected proposal does not return", async () => {
    await renderNotes(["hmm #later"]);
    await openOrganize();
    await pressButton("No thanks");
    await pressButton("Back");

    await openOrganize();

    expect(screen.getByText("Nothing to suggest.")).toBeOnTheScreen();
  });

  test("a group can be renamed and have a note unticked", async () => {
    const { listNoteTags } = await renderNotes(GROUP_BODIES);
    await openOrganize();

    await pressByRole("checkbox", GROUP_BODIES[1]);
    await pressButton(/^Rename/);
    await typeText("Tag name", "Paddling");
    await submitSheet("Use this name");
    await pressButton("Group these");

    expect(await listNoteTags()).toEqual([["paddling"], [], ["paddling"]]);
  });

  test("Accept all shown applies every proposal", async () => {
    const { listNoteTags } = await renderNotes(["one #red", "two #blue"]);
    await openOrganize();

    await pressButton("Accept all shown");

    expect(await listNoteTags()).toEqual([["red"], ["blue"]]);
  });

  test("the model's tags go through the same review", async () => {
    await renderNotes(["why though?"]);

    await openOrganize();
    await advanceTime(1000);

    expect(screen.getByText("Suggested by on-device AI")).toBeOnTheScreen();
  });
});

test("Note detail offers its best suggestion as one tap", async () => {
  const { listNoteTags } = await renderNotes(["buy oat milk"]);
  await openNote("buy oat milk");
  await advanceTime(500);

  await pressButton(/^Add suggested tag/);

  expect((await listNoteTags())[0]).toHaveLength(1);
});

test("Note detail lists a related note", async () => {
  await renderNotes([
    "tomatoes need bigger pots",
    "pots for the tomato seedlings",
  ]);

  await openNote("bigger pots");

  expect(screen.getByText("pots for the tomato seedlings")).toBeOnTheScreen();
});

test("a misspelled query shows the closest spelling, labelled as such", async () => {
  await renderNotes(["call the dentist"]);

  await searchLibrary("dentsit");

  expect(
    screen.getByText("No exact match. Showing “dentist”."),
  ).toBeOnTheScreen();
  expect(screen.getByTestId("search-match")).toHaveTextContent("dentist");
});

describe("editing a tag", () => {
  async function openTagEditor() {
    const app = await renderNotes([
      { body: "beans", tags: ["plants"] },
      { body: "peas", tags: ["garden", "plants"] },
    ]);
    await openTab("Library");
    await pressOption("#plants");
    await pressButton("Edit tag");
    return app;
  }

  test.each([
    ["veg", "Rename", [["veg"], ["garden", "veg"]]],
    ["garden", "Merge into #garden", [["garden"], ["garden"]]],
    ["plants", "Delete tag", [[], ["garden"]]],
  ])("the name %s with %s gives %j", async (name, buttonName, expected) => {
    const { listNoteTags } = await openTagEditor();

    await typeText("Tag name", name);
    await submitSheet(buttonName);

    expect(await listNoteTags()).toEqual(expected);
  });

  test("Undo separates merged tags", async () => {
    const { listNoteTags } = await openTagEditor();
    await pressButton("#garden");
    await submitSheet("Merge into #garden");

    await pressButton("Undo");

    expect(await listNoteTags()).toEqual([["plants"], ["garden", "plants"]]);
  });
});
