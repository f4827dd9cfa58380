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

test("a rename that needs several batches offers Undo when it ends", async () => {
  const notes = Array.from({ length: 3 }, () => ({
    body: "beans ".repeat(3000),
    tags: ["plants"],
  }));
  const { listNoteTags } = await renderNotes(notes);
  await openTab("Library");
  await pressOption("#plants");
  await pressButton("Edit tag");
  await typeText("Tag name", "veg");
  await submitSheet("Rename");
  expect(await listNoteTags()).toEqual([["veg"], ["veg"], ["veg"]]);

  await pressButton("Undo");

  expect(await listNoteTags()).toEqual([["plants"], ["plants"], ["plants"]]);
});
