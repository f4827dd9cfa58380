const fs = require("node:fs");
const path = require("node:path");

const EXECUTABLE_NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "chrome.exe",
];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
      )
      .find((filePath) => fs.existsSync(filePath));

  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(", ")} is on PATH. Set CHROMIUM_PATH to the Chromium executable.`,
    );
  }
  return executablePath;
}

function getChromiumLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: ["--disable-background-networking"],
  };
}

module.exports = { getChromiumLaunchOptions };
