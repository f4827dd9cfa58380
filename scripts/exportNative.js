// Exports the iOS and Android bundles, and fails if either includes dev/.
// Arguments are passed on to `expo export`.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const PLATFORMS = ["ios", "android"];
const rootDirectory = path.join(__dirname, "..");
const outputDirectory = path.join(rootDirectory, "dist");

function exportBundles() {
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "export",
      ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
      "--source-maps",
      "--output-dir",
      outputDirectory,
      ...process.argv.slice(2),
    ],
    { cwd: rootDirectory, stdio: "inherit" },
  );
}

// Each source is a path from the repository root, such as "/App.js".
function listSources(platform) {
  const bundleDirectory = path.join(
    outputDirectory,
    "_expo/static/js",
    platform,
  );
  return fs
    .readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => fs.readFileSync(path.join(bundleDirectory, fileName)))
    .flatMap((sourceMap) => JSON.parse(sourceMap).sources);
}

function assertNoDevSources(platform) {
  const sources = listSources(platform);
  if (!sources.includes("/App.js")) {
    throw new Error(
      `The ${platform} source map lacks /App.js, so its paths cannot be checked.`,
    );
  }
  const devSources = sources.filter((source) => source.startsWith("/dev/"));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${devSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} sources, none from dev/`);
}

exportBundles();
PLATFORMS.forEach(assertNoDevSources);
