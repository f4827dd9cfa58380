const { defineConfig } = require("@playwright/test");
const { getChromiumLaunchOptions } = require("./scripts/chromium");

const port = process.env.PREVIEW_PORT ?? "4173";
const previewDirectory = process.env.PREVIEW_DIRECTORY ?? "dev/dist";
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  // Playwright empties this directory, so concurrent runs need one each.
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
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
    launchOptions: getChromiumLaunchOptions(),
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
    command: `npx serve "${previewDirectory}" --single --no-clipboard --no-port-switching --listen tcp://127.0.0.1:${port}`,
    env: { NO_UPDATE_CHECK: "1" },
    url: baseURL,
  },
});
