import { dragTouch, getCenter } from "../support";
import { prependStep } from "./prependStep";
import {
  fillField,
  openTab,
  searchLibrary,
  startCanvas,
  tapButton,
  tapButtons,
  tapListButton,
  waitForText,
} from "./steps";

const openNodeMenu = (page) => tapButton(page, /^Idea A, Stay/);

async function writeIdea(page) {
  await tapButton(page, "Add an idea");
  await fillField(page, "Idea text", "Book the van on Friday");
}

async function makeIdeaTask(page) {
  await writeIdea(page);
  await tapButton(page, "Make task");
  await page.getByText("Friday", { exact: true }).waitFor();
}

async function startLink(page) {
  await startCanvas(page, /^Compare/);
  const from = await getCenter(page.getByTestId("board-node").first());
  const to = await getCenter(page.getByTestId("board-node").last());
  await dragTouch(page, from, to, { holdMs: 600, shouldRelease: false });
}

async function panIntoEmptySpace(page) {
  await page.getByTestId("board-node").first().waitFor();
  for (let index = 0; index < 3; index += 1)
    await dragTouch(page, { x: 4, y: 300 }, { x: 300, y: 300 });
  await page.getByRole("button", { name: "Back to my ideas" }).waitFor();
}

async function linkAroundIdeas(page) {
  await startCanvas(page, /^Plan a project/);
  await tapButtons(
    page,
    "Show as a list",
    /^First step/,
    "Link to…",
    /^The goal/,
  );
  await page.getByText("pushes against", { exact: true }).click();
  await tapButton(page, "Show as a board");
}

const OUTLINE_SCENES = prependStep(
  (page) => tapButton(page, "Show as a list"),
  [
    { name: "canvas-outline" },
    {
      name: "canvas-link",
      prepare: (page) => tapListButton(page, "Idea A questions Idea B"),
    },
    ...prependStep(openNodeMenu, [
      { name: "canvas-node-menu" },
      {
        name: "canvas-link-target",
        prepare: (page) => tapButton(page, "Link to…"),
      },
      {
        name: "canvas-relation",
        prepare: (page) => tapButtons(page, "Link to…", /^Different, Rent/),
      },
    ]),
  ],
);

const EDITOR_SCENES = prependStep(
  (page) => tapButton(page, /^Should I move\?, 5/),
  [
    { name: "canvas-editor" },
    {
      name: "canvas-edit-text",
      prepare: writeIdea,
    },
    { name: "canvas-task", prepare: makeIdeaTask },
    {
      name: "task-from-canvas",
      async prepare(page) {
        await makeIdeaTask(page);
        await tapButton(page, "Back");
        await searchLibrary(page, "Book the van");
        await page
          .getByRole("button", { name: /^Book the van/ })
          .first()
          .tap();
        await waitForText(page, "From your canvas");
      },
    },
    {
      name: "canvas-redo",
      async prepare(page) {
        await tapButton(page, "Add an idea");
        await fillField(page, "Idea text", "Ask about the van");
        await tapButtons(page, "Done", "Undo last change");
        await page.getByRole("button", { name: "Redo" }).waitFor();
      },
    },
    {
      name: "canvas-note-picker",
      prepare: (page) => tapButton(page, "Add a note"),
    },
    {
      name: "canvas-options",
      prepare: (page) => tapButton(page, /, options$/),
    },
    {
      name: "canvas-deleted",
      prepare: (page) =>
        tapButtons(
          page,
          /, options$/,
          "Delete canvas",
          "Settings",
          "Recently deleted",
        ),
    },
    {
      name: "canvas-tidied",
      prepare: (page) => tapButtons(page, /, options$/, /^Tidy up/),
    },
    { name: "canvas-empty-space", prepare: panIntoEmptySpace },
    ...OUTLINE_SCENES,
  ],
);

export const CANVAS_SCENES = [
  ...prependStep(
    (page) => openTab(page, "Canvas"),
    [
      { name: "canvas-list" },
      { name: "canvas-list-empty", fakeStates: { seed: "none" } },
      { name: "canvas-new", prepare: (page) => tapButton(page, "New") },
      {
        name: "canvas-overview",
        fakeStates: { load: "largeCanvas" },
        prepare: (page) => tapButtons(page, /^Grid/, "Fit to screen"),
      },
      ...EDITOR_SCENES,
    ],
  ),
  { name: "canvas-blank", prepare: (page) => startCanvas(page, /^Blank/) },
  { name: "canvas-explore", prepare: (page) => startCanvas(page, /^Explore/) },
  { name: "canvas-compare", prepare: (page) => startCanvas(page, /^Compare/) },
  { name: "canvas-routed", prepare: linkAroundIdeas },
  { name: "canvas-linking", prepare: startLink },
  {
    name: "canvas-plan",
    prepare: (page) => startCanvas(page, /^Plan a project/),
  },
];
