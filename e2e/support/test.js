import { test as baseTest, expect } from "@playwright/test";

/** Playwright's `test`, failing on any console error, uncaught exception or outside request. */
export const test = baseTest.extend({
  // A test that expects an error asserts on this array and then empties it.
  browserErrors: [
    async ({ page, baseURL }, runTest) => {
      const errors = [];
      page.on("pageerror", (error) =>
        errors.push(error.stack ?? error.message),
      );
      page.on("console", (message) => {
        if (message.type() === "error") {
          errors.push(message.text());
        }
      });

      page.on("request", (request) => {
        const url = request.url();
        if (/^(http|ws)/.test(url) && !url.startsWith(baseURL))
          errors.push(`Network request to ${url}`);
      });

      await runTest(errors);

      expect(errors, "console errors and uncaught exceptions").toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
