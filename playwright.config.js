const { defineConfig } = require("@playwright/test");
const { getChromiumLaunchOptions } = require("./scripts/chromium");

const port = process.env.PREVIEW_PORT ?? "4173";
const previewDirectory = process.env.PREVIEW_DIRECTORY ?? "dev/dist";
const baseURL = `http://127.0.0.1:${port}`;
const { executablePath, args } = getChromiumLaunchOptions();

// A page lives for seconds, so V8's optimizing compilers cost more than they save.
const BASELINE_COMPILERS_FLAG = "--js-flags=--max-opt=1 --liftoff-only";

module.exports = defineConfig({
  // Playwright empties this directory, so concurrent runs need one each.
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: "100%",
  reporter: "list",
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-GB",
    timezoneId: "Europe/London",
    launchOptions: { executablePath, args: [...args, BASELINE_COMPILERS_FLAG] },
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "**/e2e/screenshots/**" },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `npx serve "${previewDirectory}" --single --no-compression --no-request-logging --no-clipboard --no-port-switching --listen tcp://127.0.0.1:${port}`,
    env: { NO_UPDATE_CHECK: "1" },
    url: baseURL,
  },
});
