import { test as baseTest, expect } from "@playwright/test";
import {
  replaceRandomIds,
  saveNativeTimers,
  trackActivity,
} from "./pageScripts";

async function clearStorage(page, origin) {
  const session = await page.context().newCDPSession(page);
  await session.send("Storage.clearDataForOrigin", {
    origin,
    storageTypes: "all",
  });
  const { usage } = await session.send("Storage.getUsageAndQuota", { origin });
  expect(usage, "bytes left in storage by the previous test").toBe(0);
  await session.detach();
}

/** Playwright's `test`, failing on any console error, uncaught exception or outside request. */
export const test = baseTest.extend({
  // A worker's tests share one browser profile, which caches the compiled bundle.
  // Each test gets a new page and empty storage.
  workerContext: [
    async ({ playwright, launchOptions, headless }, runTests, { project }) => {
      const context = await playwright.chromium.launchPersistentContext("", {
        ...launchOptions,
        ...project.use,
        headless,
      });
      for (const script of [saveNativeTimers, trackActivity, replaceRandomIds])
        await context.addInitScript(script);
      await runTests(context);
      await context.close();
    },
    { scope: "worker" },
  ],

  context: ({ workerContext }, runTest) => runTest(workerContext),

  async page({ context, baseURL }, runTest) {
    const page = await context.newPage();
    await clearStorage(page, baseURL);
    await runTest(page);
    await page.close();
  },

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
