import { prependStep } from "./prependStep";
import { tapButton } from "./steps";

export const SETTINGS_SCENES = [
  { name: "display", prepare: (page) => tapButton(page, "Display settings") },
  {
    name: "display-high-contrast",
    fakeStates: { display: "largeContrast" },
    async prepare(page) {
      await tapButton(page, "Display settings");
      await page.getByText("No badges or motion").scrollIntoViewIfNeeded();
    },
  },
  ...prependStep(
    (page) => tapButton(page, "Settings"),
    [
      { name: "settings" },
      {
        name: "settings-exact-alarms",
        fakeStates: { notifications: "inexact" },
      },
      {
        name: "calendar-picker",
        prepare: (page) => tapButton(page, /^Personal/),
      },
      {
        name: "calendar-denied",
        fakeStates: { calendar: "denied" },
        prepare: (page) => tapButton(page, /^Connect a calendar/),
      },
      { name: "calendar-revoked", fakeStates: { calendar: "revoked" } },
      ...prependStep(
        (page) => tapButton(page, "About Lowtide"),
        [
          { name: "about" },
          {
            name: "privacy-policy",
            prepare: (page) => tapButton(page, "Privacy policy"),
          },
          {
            name: "error-log-empty",
            prepare: (page) => tapButton(page, "Error log"),
          },
          {
            name: "error-log",
            fakeStates: { database: "full" },
            prepare: (page) => tapButton(page, "Error log"),
          },
        ],
      ),
      ...prependStep(
        (page) => tapButton(page, "Recently deleted"),
        [
          { name: "recently-deleted" },
          { name: "recently-deleted-empty", fakeStates: { seed: "none" } },
          {
            name: "recently-deleted-confirm",
            prepare: (page) => tapButton(page, "Delete now"),
          },
          {
            name: "recently-deleted-note",
            prepare: (page) => tapButton(page, /^Old shopping list/),
          },
        ],
      ),
    ],
  ),
];
