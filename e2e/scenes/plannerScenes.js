import { expect } from "@playwright/test";
import { dragTouch, getCenter } from "../support";
import { prependStep } from "./prependStep";
import {
  captureNote,
  fillField,
  openTab,
  scrollUntilVisible,
  setEnergyLevel,
  tapButton,
  tapButtons,
  tapControl,
  tapListButton,
  waitForSheetRemoval,
  waitForText,
} from "./steps";

const openPlanner = (page) => openTab(page, "Planner");

async function completeTask(page, title) {
  await scrollUntilVisible(page, page.getByRole("checkbox", { name: title }));
  await tapControl(page, "checkbox", title);
}

async function returnAfterTenDays(page) {
  await page.clock.fastForward(10 * 24 * 3600000);
  await waitForText(page, "Start fresh");
}

async function planOneTask(page) {
  await captureNote(page, "Buy stamps");
  await tapButtons(page, "Make task", "Save");
  await openPlanner(page);
}

async function saveTodoNotes(page) {
  for (const body of [
    "need to pay the council tax",
    "Pick up the prescription",
    "I need to email the landlord about the leak. Call the dentist on Friday.",
  ]) {
    await fillField(page, "New note", body);
    await tapButton(page, "Save");
    await expect(page.getByLabel("New note")).toHaveValue("");
  }
  await openPlanner(page);
}

const expandSuggestions = (page) =>
  tapListButton(page, /like (a to-do|to-dos)$/);

async function typeNewTask(page, text) {
  await tapListButton(page, "Add a task");
  await fillField(page, "New task", text);
}

const skipTasks = (page, count) =>
  tapButtons(page, "Just one thing", ...Array(count).fill("Not this one"));

export const PLANNER_SCENES = [
  {
    name: "planner-add-task-disk-full",
    fakeStates: { database: "full" },
    async prepare(page) {
      await openTab(page, "Planner");
      await typeNewTask(page, "call the vet");
      await page
        .getByRole("dialog")
        .getByRole("button", { name: /^Add/ })
        .last()
        .click();
      await page.getByTestId("toast").waitFor();
    },
  },
  ...prependStep(openPlanner, [
    { name: "planner" },
    { name: "planner-empty", fakeStates: { seed: "none" } },
    {
      name: "planner-calendar-revoked",
      fakeStates: { seed: "none", calendar: "revoked" },
    },
    {
      name: "planner-hidden",
      async prepare(page) {
        await setEnergyLevel(page, 1);
        await tapListButton(page, /^Show hidden/);
      },
    },
    {
      name: "planner-swiping",
      isMidSwipe: true,
      async prepare(page) {
        const task = page.getByLabel(/^Water the tomatoes, /);
        await scrollUntilVisible(page, task);
        const from = await getCenter(task);
        await dragTouch(
          page,
          from,
          { ...from, x: from.x - 140 },
          { shouldRelease: false },
        );
      },
    },
    {
      name: "planner-undo",
      prepare: (page) => completeTask(page, "Water the tomatoes"),
    },
    {
      name: "planner-enough",
      async prepare(page) {
        await setEnergyLevel(page, 1);
        await completeTask(page, "Water the tomatoes");
        await waitForText(page, "You did one thing.");
      },
    },
    {
      name: "planner-all-hidden",
      fakeStates: { seed: "none" },
      async prepare(page) {
        await setEnergyLevel(page, 1);
        await typeNewTask(page, "Call the bank");
        await tapButton(page, "Add task");
        await waitForText(page, /fine to rest/);
      },
    },
    {
      name: "planner-many-timed",
      fakeStates: { seed: "none" },
      async prepare(page) {
        await setEnergyLevel(page, 2);
        for (const text of [
          "Eye drops today at 1pm",
          "Put the washing out today at 3pm",
          "Start dinner today at 5pm",
          "Feed the cat today at 7pm",
        ]) {
          await typeNewTask(page, text);
          await tapButton(page, "Add task");
          await waitForSheetRemoval(page);
        }
      },
    },
    {
      name: "planner-later-and-done",
      async prepare(page) {
        await tapListButton(page, /^Later/);
        await tapListButton(page, /^Done and past$/);
        await scrollUntilVisible(
          page,
          page.getByText("Return the library books"),
        );
      },
    },
    ...prependStep(returnAfterTenDays, [
      { name: "planner-overdue" },
      {
        name: "planner-start-fresh",
        prepare: (page) => tapButtons(page, "Start fresh", "No date"),
      },
    ]),
    {
      name: "planner-add-task",
      prepare: (page) =>
        typeNewTask(page, "remind me to call the vet tomorrow at 3pm"),
    },
    {
      name: "planner-add-task-duplicate",
      async prepare(page) {
        await typeNewTask(page, "buy stamps");
        await waitForText(page, "Add it again");
      },
    },
    { name: "focus", prepare: (page) => skipTasks(page, 4) },
    { name: "focus-all-skipped", prepare: (page) => skipTasks(page, 5) },
  ]),
  ...prependStep(saveTodoNotes, [
    { name: "planner-suggestions-folded", fakeStates: { seed: "none" } },
    {
      name: "planner-suggestions",
      fakeStates: { seed: "none" },
      async prepare(page) {
        await expandSuggestions(page);
        await tapListButton(page, /^Add: Email/);
        await waitForText(page, "Added to your planner");
        await scrollUntilVisible(page, page.getByLabel(/^Add: Pay/));
      },
    },
  ]),
  ...prependStep(planOneTask, [
    {
      name: "planner-all-done",
      fakeStates: { seed: "none" },
      async prepare(page) {
        await completeTask(page, "Buy stamps");
        await waitForText(page, "That’s all for today.");
      },
    },
    {
      name: "focus-finished",
      fakeStates: { seed: "none" },
      async prepare(page) {
        await tapButtons(page, "Just one thing", "Done");
        await waitForText(page, "That’s enough for now.");
      },
    },
  ]),
];
