import { expect } from "@playwright/test";
import {
  captureNote,
  fillField,
  tapButton,
  tapControl,
  waitForText,
} from "./steps";

const LONG_DRAFT =
  "ok so my head is full. I need to email the landlord about the leak. I have to send the wedding photos ugh. work is fine I guess. I have to call the bank by Friday. I need to cancel the gym";

async function openReview(page) {
  await fillField(page, "New note", LONG_DRAFT);
  await tapButton(page, /to-dos in here$/);
}

export const CAPTURE_SCENES = [
  { name: "capture-first-run", fakeStates: { seed: "none" } },
  { name: "capture" },
  {
    name: "capture-saved",
    prepare: (page) => captureNote(page, "Ask the vet about the flea tablets"),
  },
  {
    name: "capture-too-long",
    async prepare(page) {
      await fillField(page, "New note", "So many words. ".repeat(1400));
      await expect(page.getByText(/the limit is/)).toBeInViewport({ ratio: 1 });
    },
  },
  {
    name: "capture-disk-full",
    fakeStates: { database: "full" },
    async prepare(page) {
      await fillField(page, "New note", "Ring the vet");
      await tapButton(page, "Save");
    },
  },
  {
    name: "capture-from-link",
    fakeStates: {
      link: "lowtide://capture?text=Tide%20tables%0Ahttps://example.com",
    },
    prepare: (page) =>
      page.getByLabel("New note").filter({ hasText: "Tide tables" }).waitFor(),
  },
  {
    name: "date-offer",
    async prepare(page) {
      await fillField(
        page,
        "New note",
        "Call the dentist tomorrow about the crown",
      );
      await waitForText(page, /^Also a task/);
    },
  },
  {
    name: "date-offer-accepted",
    async prepare(page) {
      await fillField(page, "New note", "Lunch on Friday at 1");
      await tapControl(page, "checkbox", /^Also an event/);
    },
  },
  {
    name: "todo-offer-several",
    async prepare(page) {
      await fillField(page, "New note", LONG_DRAFT);
      await waitForText(page, /to-dos in here$/);
    },
  },
  {
    name: "todo-offer-full-field",
    async prepare(page) {
      await fillField(page, "New note", `${LONG_DRAFT}.\n`.repeat(5));
      await waitForText(page, /to-dos in here$/);
    },
  },
  { name: "todo-review", prepare: openReview },
  {
    name: "todo-review-editing",
    async prepare(page) {
      await openReview(page);
      await tapButton(page, /^Edit Call the bank/);
    },
  },
  {
    name: "todo-make-task-reminder",
    async prepare(page) {
      await captureNote(page, "remind me to call the dentist tomorrow at 3pm");
      await tapButton(page, "Make task");
    },
  },
  {
    name: "reminder-question",
    async prepare(page) {
      await fillField(page, "New note", "Dentist appointment tomorrow at 3pm");
      await tapControl(page, "checkbox", /^Also an event/);
      await tapButton(page, "Save");
      await page.getByText(/^Want a reminder/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "reminder-offer-denied",
    fakeStates: { notifications: "denied" },
    async prepare(page) {
      await fillField(
        page,
        "New note",
        "Remind me every Wednesday at 8pm to put the bins out",
      );
      await tapControl(page, "checkbox", /^Remind me/);
      await page.getByText(/^Notifications are off/).scrollIntoViewIfNeeded();
    },
  },
  { name: "database-error", fakeStates: { database: "unopenable" } },
];
