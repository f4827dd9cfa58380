import {
  captureNote,
  fillField,
  openTab,
  tapButton,
  tapControl,
  tapOption,
} from "./steps";

const DATED_DRAFT = "Call the dentist tomorrow about the crown";
const LIST_NOTE =
  "Weekend jobs\n- wash the car\n- fix the gate\n- post the parcel";

async function openFocus(page) {
  await openTab(page, "Planner");
  await tapButton(page, "Just one thing");
}

async function skipTasks(page, count) {
  await openFocus(page);
  for (let index = 0; index < count; index += 1)
    await tapButton(page, "Not this one");
}

function createSplitScene(name, optionName) {
  return {
    name,
    async prepare(page) {
      await captureNote(page, LIST_NOTE);
      await tapButton(page, "Make task");
      await tapOption(page, optionName);
    },
  };
}

export const TASK_SCENES = [
  {
    name: "date-offer",
    async prepare(page) {
      await fillField(page, "New note", DATED_DRAFT);
      await page.getByText(/^Also a task/).waitFor();
    },
  },
  {
    name: "date-offer-accepted",
    async prepare(page) {
      await fillField(page, "New note", "Lunch on Friday at 1");
      await tapControl(page, "checkbox", /^Also an event/);
    },
  },
  createSplitScene("make-task-steps", "With steps"),
  createSplitScene("make-several-tasks", "Several"),
  { name: "focus", prepare: (page) => skipTasks(page, 4) },
  { name: "focus-all-skipped", prepare: (page) => skipTasks(page, 5) },
  {
    name: "task-repeat",
    async prepare(page) {
      await openTab(page, "Planner");
      await tapButton(page, /^Water the tomatoes/);
      await tapButton(page, "Repeat");
    },
  },
];
