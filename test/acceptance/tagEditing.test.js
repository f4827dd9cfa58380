import { act, fireEvent, screen } from "@testing-library/react-native";
import { advanceTime } from "../renderApp";
import { renderNotes } from "../renderNotes";
import {
  openTab,
  pressButton,
  pressOption,
  submitSheet,
  typeText,
} from "../userActions";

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

describe("an edit that needs several batches", () => {
  const LONG_NOTES = Array.from({ length: 6 }, () => ({
    body: "beans ".repeat(3000),
    tags: ["plants"],
  }));

  /** Starts the rename, which then waits for a timer after each batch. */
  async function startRename() {
    const app = await renderNotes(LONG_NOTES);
    await openTab("Library");
    await pressOption("#plants");
    await pressButton("Edit tag");
    await typeText("Tag name", "veg");
    let elapsedMs = 0;
    jest.spyOn(performance, "now").mockImplementation(() => (elapsedMs += 20));
    await act(async () =>
      fireEvent.press(screen.getByRole("button", { name: "Rename" })),
    );
    return app;
  }

  afterEach(() => performance.now.mockRestore());

  test("shows its progress, and offers Undo when it ends", async () => {
    const { listNoteTags } = await startRename();
    expect(screen.getByText(/^4 to go/)).toBeOnTheScreen();

    await advanceTime(300);
    expect(screen.queryByText(/to go/)).toBeNull();
    expect((await listNoteTags()).flat()).toEqual(Array(6).fill("veg"));

    await pressButton("Undo");
    await advanceTime(300);
    expect((await listNoteTags()).flat()).toEqual(Array(6).fill("plants"));
  });

  test("resumes after a kill", async () => {
    const { listNoteTags, restartApp } = await startRename();
    expect((await listNoteTags()).flat()).toContain("plants");

    await restartApp();
    await advanceTime(300);

    expect((await listNoteTags()).flat()).toEqual(Array(6).fill("veg"));
  });
});
