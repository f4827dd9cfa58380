import { createTestDatabase } from "../../../../test/createTestDatabase";
import { createTask } from "../../../../test/fixtures";
import { softDeleteNote } from "../../notes/deletedNoteRepository";
import { createNote } from "../../notes/noteRepository";
import { searchLibrary } from "../librarySearch";
import { listRelatedNotes } from "../relatedNotes";
import { findSpellingCorrection } from "../spellingRepository";

/** Calls `callback(transaction, notes)` over a database of `entries`, each a body or note fields. */
async function withNotes(entries, callback) {
  const database = await createTestDatabase();
  return database.write(async (transaction) => {
    const notes = [];
    for (const entry of entries)
      notes.push(
        await createNote(transaction, entry.body ? entry : { body: entry }),
      );
    return callback(transaction, notes);
  });
}

describe("spelling correction", () => {
  test.each([
    ["dentsit", "dentist"],
    ["edntist", "dentist"],
    ["fentist", "dentist"],
    ["entist", "dentist"],
    ["call the dentst", "call the dentist"],
    ["cofee", "coffee"],
    ["dentist", null],
    ["xylophone", null],
    ["teh", null],
    ["4472", null],
  ])("%s becomes %s", async (query, expected) => {
    const bodies = ["call the dentist", "coffee code 4471"];

    expect(
      await withNotes(bodies, (transaction) =>
        findSpellingCorrection(transaction, query),
      ),
    ).toBe(expected);
  });

  test("never reveals a word of a deleted note", async () => {
    const correction = await withNotes(
      ["dentist"],
      async (transaction, [note]) => {
        await softDeleteNote(transaction, note.id);
        return findSpellingCorrection(transaction, "dentsit");
      },
    );

    expect(correction).toBeNull();
  });

  test("applies to later pages too", async () => {
    const filter = { query: "dentsit", tag: null, sortOrder: "newest" };

    const secondPage = await withNotes(
      Array(21).fill("dentist"),
      async (transaction) => {
        const { nextCursor } = await searchLibrary(transaction, filter, {
          limit: 20,
        });
        return searchLibrary(transaction, filter, {
          cursor: nextCursor,
          limit: 20,
        });
      },
    );

    expect(secondPage.results).toHaveLength(1);
  });
});

describe("a query that matches nothing", () => {
  const NOTES = [
    "parked on level 3",
    "AA batteries",
    "book a haircut",
    "team meeting",
    "metal shelf",
    "spare key under the pot",
    "key lime pie",
    { body: "wifi password", tags: ["home"] },
  ];

  async function listFoundTexts(filter) {
    const { results } = await withNotes(NOTES, (transaction) =>
      searchLibrary(transaction, filter, { limit: 20 }),
    );
    return results.map(({ match }) =>
      match.snippet.map(({ text }) => text).join(""),
    );
  }

  test.each([
    ["parking", ["parked on level 3"]],
    ["battery", ["AA batteries"]],
    ["meting", ["team meeting"]],
    ["hair cut", ["book a haircut"]],
    ["internet pasword", ["wifi password"]],
    ["spare house key", ["spare key under the pot", "key lime pie"]],
    ["xylophone lessons", []],
  ])("%j finds %j", async (query, expectedTexts) => {
    expect(await listFoundTexts({ query })).toEqual(expectedTexts);
  });

  test("gets no fallback when it is a pasted page", async () => {
    expect(await listFoundTexts({ query: "house key ".repeat(30) })).toEqual(
      [],
    );
  });

  test("finds no note outside the selected tag", async () => {
    expect(await listFoundTexts({ query: "house key", tag: "home" })).toEqual(
      [],
    );
  });
});

test("many matching notes do not push a matching task out of the first page", async () => {
  const page = await withNotes(Array(50).fill("bins"), async (transaction) => {
    await createTask(transaction, "bins");
    return searchLibrary(transaction, { query: "bins" }, { limit: 20 });
  });

  expect(page.results.at(-1).section).toBe("items");
  expect(page.truncatedSections).toEqual(["notes"]);
});

describe("related notes", () => {
  function countRelated(entries) {
    return withNotes(
      entries,
      async (transaction, [note]) =>
        (await listRelatedNotes(transaction, note.id)).length,
    );
  }

  test("two shared rare words relate notes", async () => {
    expect(
      await countRelated([
        "tomatoes need bigger pots",
        "pots for the tomato seedlings",
      ]),
    ).toBe(1);
  });

  test("one shared word with a shared tag relates notes", async () => {
    const tags = ["garden"];

    expect(
      await countRelated([
        { body: "tomatoes need sun", tags },
        { body: "water the tomatoes", tags },
      ]),
    ).toBe(1);
  });

  test("one shared word alone does not", async () => {
    expect(await countRelated(["buy stamps", "buy milk"])).toBe(0);
  });

  test("words that most notes share do not", async () => {
    expect(
      await countRelated(
        Array.from({ length: 120 }, (_, index) => `daily journal ${index}`),
      ),
    ).toBe(0);
  });

  test("at most three are listed", async () => {
    expect(await countRelated(Array(6).fill("tomato seedlings"))).toBe(3);
  });
});
