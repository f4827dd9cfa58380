import { test as baseTest, expect } from "@playwright/test";

/** Playwright's `test`, failing on any console error or uncaught exception. */
export const test = baseTest.extend({
  // A test that expects an error asserts on this array and then empties it.
  browserErrors: [
    async ({ page }, runTest) => {
      const errors = [];
      page.on("pageerror", (error) =>
        errors.push(error.stack ?? error.message),
      );
      page.on("console", (message) => {
        if (message.type() === "error") {
          errors.push(message.text());
        }
      });

      await runTest(errors);

      expect(errors, "console errors and uncaught exceptions").toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
