import { prependStep } from "./prependStep";
import {
  captureNote,
  fillField,
  holdButton,
  openTab,
  searchLibrary,
  tapButton,
  tapOption,
  waitForText,
} from "./steps";

const MOVING_BODIES = [
  "Ring the movers",
  "Measure the alcove in the new flat",
  "Meter readings on moving day",
  "Give notice to the landlord",
  "Ask the corner shop for spare boxes",
  "Redirect the post",
  "Set up broadband",
  "Pack the kitchen last",
];

const enterQuery = (page, query) => fillField(page, "Search everything", query);

async function openOrganize(page, expectedText) {
  await tapButton(page, "Organize");
  await waitForText(page, expectedText);
}

export const LIBRARY_SCENES = prependStep(
  (page) => openTab(page, "Library"),
  [
    { name: "library" },
    {
      name: "library-options",
      fakeStates: { ai: "unavailable" },
      prepare: (page) => tapButton(page, "Library options"),
    },
    {
      name: "library-card-menu",
      prepare: (page) => holdButton(page, "Passport", "Unpin"),
    },
    {
      name: "library-checklist-match",
      prepare: (page) => enterQuery(page, "eggs"),
    },
    { name: "library-empty", fakeStates: { seed: "none" } },
    { name: "library-search", prepare: (page) => enterQuery(page, "gard") },
    {
      name: "library-no-results",
      prepare: (page) => enterQuery(page, "xylophone"),
    },
    {
      name: "library-spelling",
      prepare: (page) => enterQuery(page, "dentsit"),
    },
    {
      name: "library-partial-match",
      prepare: (page) => enterQuery(page, "spare tractor key"),
    },
    {
      name: "library-synonym",
      fakeStates: { seed: "none" },
      async prepare(page) {
        await openTab(page, "Capture");
        await captureNote(
          page,
          "Sofa for the new flat\nThe green one, £1,200\nhttps://showroom.second-hand-furniture-warehouse.example.com/sofas",
        );
        await searchLibrary(page, "couch");
        await waitForText(page, "Including matches for “Sofa”.");
      },
    },
    {
      name: "library-tag-progress",
      isAnimated: true,
      async prepare(page) {
        await page.evaluate(() =>
          window.devControls.showTagEditProgress(12400),
        );
        await waitForText(page, "Updating your tags…");
      },
    },
    { name: "canvas-search", prepare: (page) => enterQuery(page, "move") },
    ...prependStep(
      (page) => tapOption(page, "#home"),
      [
        { name: "library-tag" },
        {
          name: "library-tag-no-results",
          prepare: (page) => enterQuery(page, "podcast"),
        },
        { name: "edit-tag", prepare: (page) => tapButton(page, "Edit tag") },
      ],
    ),
    {
      name: "organize",
      fakeStates: { ai: "unavailable" },
      prepare: (page) => openOrganize(page, "No thanks"),
    },
    {
      name: "organize-long-group",
      fakeStates: { seed: "none", ai: "unavailable" },
      async prepare(page) {
        await openTab(page, "Capture");
        for (const body of MOVING_BODIES) await captureNote(page, body);
        await openTab(page, "Library");
        await openOrganize(page, "Show all 8 notes");
      },
    },
    {
      name: "organize-empty",
      fakeStates: { seed: "none", ai: "unavailable" },
      async prepare(page) {
        await openTab(page, "Capture");
        await captureNote(page, "Hello");
        await openTab(page, "Library");
        await openOrganize(page, "Nothing to suggest.");
      },
    },
    {
      name: "organize-ai-failed",
      fakeStates: { ai: "failing" },
      async prepare(page) {
        await tapButton(page, "Organize");
        await page.getByText("Try again").scrollIntoViewIfNeeded();
      },
    },
  ],
);
