import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { openNodeDatabase } from "../dev/sqlite/openNodeDatabase";
import { MAIN_FILE } from "../src/workflows/repair/databaseFiles";

const PAGE_SIZE = 4096;
const directories = [];

afterAll(() => {
  for (const directory of directories)
    fs.rmSync(directory, { recursive: true });
});

export function createTemporaryDirectory() {
  directories.push(fs.mkdtempSync(path.join(os.tmpdir(), "lowtide-repair-")));
  return directories.at(-1);
}

/** The `dbstat` rows of the closed main file that satisfy the SQL `condition`. */
export async function listPages(directory, condition) {
  const connection = await openNodeDatabase(path.join(directory, MAIN_FILE));
  const pages = await connection.getAllAsync(
    `SELECT pageno AS pageNumber, ncell AS cellCount FROM dbstat
     WHERE ${condition} ORDER BY path`,
  );
  await connection.closeAsync();
  return pages;
}

export function overwritePage(directory, pageNumber, fillByte = 0xff) {
  const filePath = path.join(directory, MAIN_FILE);
  const bytes = fs.readFileSync(filePath);
  bytes.fill(fillByte, (pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE);
  fs.writeFileSync(filePath, bytes);
}

/** Overwrites the first page that satisfies `condition`, and returns its `listPages` row. */
export async function damagePage(directory, condition, fillByte) {
  const [page] = await listPages(directory, condition);
  overwritePage(directory, page.pageNumber, fillByte);
  return page;
}
