import { screen } from "@testing-library/react-native";
import * as progressCardModule from "../../src/components/feedback/ProgressCard";
import { advanceTime } from "../renderApp";
import { renderNotes } from "../renderNotes";
import {
  openNote,
  openTab,
  pressButton,
  pressByRole,
  submitSheet,
  typeText,
} from "../userActions";

const GROUP_BODIES = [
  "Kayak hire is cheaper on weekdays",
  "Borrow a paddle for the kayak",
  "Kayak lesson at the reservoir",
];

async function openOrganize() {
  await openTab("Library");
  await pressButton("Organize");
  await advanceTime(1000);
}

describe("Organize", () => {
  test("a suggestion changes nothing until it is accepted", async () => {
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

  test("a rejected suggestion does not return", async () => {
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

  test("a long group is one card, which expands to all its notes", async () => {
    await renderNotes(
      Array.from({ length: 12 }, (_, index) => `lap ${index} #swim`),
    );
    await openOrganize();

    await pressButton("Show all 12 notes");

    expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(12);
  });

  test("accepting part of a long group leaves no card for its tag", async () => {
    await renderNotes(
      Array.from({ length: 9 }, (_, index) => `lap ${index} #swim`),
    );
    await openOrganize();
    await pressByRole("checkbox", "lap 8 #swim");

    await pressButton("Group these");

    expect(screen.getByText("Nothing to suggest.")).toBeOnTheScreen();
  });

  test("Accept all shown applies every suggestion", async () => {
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

  test("no progress is shown when the model has no note to tag", async () => {
    // A query after the fact would miss a card that is shown for one frame.
    const renderProgress = jest.spyOn(progressCardModule, "default");
    await renderNotes(["plant beans #garden"]);

    await openOrganize();

    expect(renderProgress).not.toHaveBeenCalled();
  });

  test("a checklist is shown without its brackets", async () => {
    await renderNotes(["#garden\n- [ ] beans\n- [x] peas"]);

    await openOrganize();

    expect(screen.getByText("#garden • beans ✓ peas")).toBeOnTheScreen();
  });
});

test("Note detail offers its best suggestion as one tap", async () => {
  const { listNoteTags } = await renderNotes(["buy oat milk"]);
  await openNote("buy oat milk");
  await advanceTime(500);

  await pressButton(/^Add suggested tag/);

  expect(await listNoteTags()).toEqual([["shopping"]]);
});

test("a hashtag's tag that was removed by hand is not suggested", async () => {
  await renderNotes([{ body: "sow beans #garden", tags: ["garden"] }]);
  await openNote("sow beans #garden");
  await pressButton("Remove tag garden");
  await pressButton("Back");

  await openOrganize();

  expect(screen.getByText("Nothing to suggest.")).toBeOnTheScreen();
});

test("undoing a suggested tag keeps a tag that was added since", async () => {
  const { listNoteTags } = await renderNotes(["buy oat milk"]);
  await openNote("buy oat milk");
  await advanceTime(500);
  await pressButton(/^Add suggested tag/);
  await pressButton("Add a tag");
  await typeText("Tag name", "urgent");
  await submitSheet("Add tag");

  await pressButton("Undo");

  expect(await listNoteTags()).toEqual([["urgent"]]);
});
