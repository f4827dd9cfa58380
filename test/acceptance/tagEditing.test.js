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
