import { createTestDatabase } from "../../../../test/createTestDatabase";
import { readLibraryPage } from "../libraryPage";
import { createNote } from "../noteRepository";

const NOTES = [
  { body: "a", pinnedAt: 5, tags: ["home"] },
  { body: "b", tags: ["home"] },
  { body: "c", pinnedAt: 5 },
  { body: "d", pinnedAt: 9, deletedAt: 10 },
  { body: "e" },
  { body: "f", pinnedAt: 1 },
];

async function readAllPages(filter, limit) {
  const database = await createTestDatabase();
  return database.write(async (transaction) => {
    for (const [index, note] of NOTES.entries())
      await createNote(transaction, { ...note, createdAt: 1000 + index });
    let bodies = "";
    let cursor = null;
    do {
      const page = await readLibraryPage(
        transaction,
        { query: "", tag: null, sortOrder: "newest", ...filter },
        { cursor, limit },
      );
      bodies += page.results.map(({ match }) => match.snippet[0].text).join("");
      cursor = page.nextCursor;
    } while (cursor !== null);
    return bodies;
  });
}

test.each([1, 2, 3, 20])(
  "pages of %i list each note once, pinned ones first",
  async (limit) => {
    expect(await readAllPages({}, limit)).toBe("cafeb");
  },
);

test("pinned notes stay first in the oldest-first order", async () => {
  expect(await readAllPages({ sortOrder: "oldest" }, 2)).toBe("cafbe");
});

test("a tag filters the pinned notes too", async () => {
  expect(await readAllPages({ tag: "home" }, 2)).toBe("ab");
});
