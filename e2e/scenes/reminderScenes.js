import { openTab, scrollUntilVisible, tapButton } from "./steps";

const TASK_NAME = /^Water the tomatoes/;
const EVENT_NAME = /^Dentist, 15:00/;

async function addReminder(page, itemName) {
  await openTab(page, "Planner");
  await scrollUntilVisible(page, page.getByRole("button", { name: itemName }));
  await tapButton(page, itemName);
  await tapButton(page, "Remind me");
  await page.getByRole("button", { name: "Remove reminder" }).waitFor();
}

function createReminderScene(name, itemName, { prepare, fakeStates } = {}) {
  return {
    name,
    fakeStates,
    async prepare(page) {
      await addReminder(page, itemName);
      await prepare?.(page);
      await page
        .getByRole("button", { name: /^Reminder,/ })
        .evaluate((row) => row.scrollIntoView());
    },
  };
}

export const REMINDER_SCENES = [
  createReminderScene("reminder-passed", TASK_NAME, {
    prepare: (page) => tapButton(page, "Change time"),
  }),
  createReminderScene("reminder-event", EVENT_NAME),
  createReminderScene("reminder-denied", EVENT_NAME, {
    fakeStates: { notifications: "denied" },
    prepare: (page) => tapButton(page, /^Reminder,/),
  }),
  {
    name: "capture-from-link",
    fakeStates: {
      link: "lowtide://capture?text=Tide%20tables%0Ahttps://example.com",
    },
    prepare: (page) =>
      page.getByLabel("New note").filter({ hasText: "Tide tables" }).waitFor(),
  },
];
