// Metro cannot bundle SQLite's wasm build, so it is served as static files.
const fs = require("node:fs");
const path = require("node:path");

const sourceDirectory = path.join(
  path.dirname(require.resolve("@sqlite.org/sqlite-wasm/package.json")),
  "sqlite-wasm/jswasm",
);
const outputDirectory = path.join(__dirname, "../dev/public/sqlite");

fs.mkdirSync(outputDirectory, { recursive: true });
for (const fileName of ["sqlite3.mjs", "sqlite3.wasm"]) {
  fs.copyFileSync(
    path.join(sourceDirectory, fileName),
    path.join(outputDirectory, fileName),
  );
}
