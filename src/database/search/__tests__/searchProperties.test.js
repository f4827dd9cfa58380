import fc from "fast-check";
import { createTestDatabase } from "../../../../test/createTestDatabase";
import { isBlank } from "../../../domain/text";
import { ITEM, NOTE } from "../../entities";
import { createItem } from "../../item/itemRepository";
import {
  purgeNotes,
  restoreNote,
  softDeleteNote,
} from "../../notes/deletedNoteRepository";
import { createNote } from "../../notes/noteRepository";
import { listRecords, updateRecord } from "../../records";
import { listTags } from "../../tags/tagRepository";
import { searchItems, searchNotes } from "../searchRepository";

const WORDS = ["tea", "Team", "steam", "thé", "the", "plan", "planet", "7"];
const TAGS = ["tea", "home", "homework"];
const FRAGMENTS = [
  ...["a", "B", "é", "ß", "1", "茶", "绿", "ข้", "한", "👋🏾", "🇳🇴", "½", "…"],
  ...[
    " ",
    "\n",
    "-",
    "’",
    ".",
    "++",
    "#",
    "$",
    '"',
    "*",
    "(",
    ":",
    " OR ",
    "_",
  ],
  ...["\u0301", "\u200D", "\uE000"],
];

const wordText = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 4 })
  .map((words) => words.join(" "));
const noteFields = fc.record({
  body: wordText,
  tags: fc.subarray(TAGS),
  createdAt: fc.nat(20),
});
const typedQuery = fc
  .tuple(wordText, fc.nat(12))
  .map(([text, length]) => text.slice(0, length));
const mixedText = fc.string({
  unit: fc.constantFrom(...FRAGMENTS),
  size: "medium",
});
const body = fc
  .oneof(mixedText, fc.string({ unit: "grapheme" }))
  .filter((text) => !isBlank(text));

async function createDatabaseWithNotes(fieldsList) {
  const database = await createTestDatabase();
  await database.write(async (transaction) => {
    for (const fields of fieldsList) {
      const { id: noteId } = await createNote(transaction, fields);
      await createItem(transaction, { kind: "task", title: "chore", noteId });
    }
  });
  return database;
}

async function readAllPages(database, search, options) {
  const results = [];
  let cursor = null;
  do {
    const page = await database.read((transaction) =>
      search(transaction, { ...options, cursor }),
    );
    results.push(...page.results);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return results;
}

function splitWords(text) {
  return text.toLowerCase().replaceAll("é", "e").split(" ").filter(Boolean);
}

/** The reference implementation: a scan of every note, newest first. */
async function scanNotes(database, { query = "", tag = null }) {
  const notes = await database.read((transaction) =>
    listRecords(transaction, NOTE, "ORDER BY sortKey DESC"),
  );
  return notes.filter((note) => {
    const words = splitWords([note.body, ...note.tags].join(" "));
    return (
      note.deletedAt === null &&
      (tag === null || note.tags.includes(tag)) &&
      splitWords(query).every((prefix) =>
        words.some((word) => word.startsWith(prefix)),
      )
    );
  });
}

function getIds(records) {
  return records.map((record) => record.id);
}

test("accepts any string as a query", async () => {
  const database = await createDatabaseWithNotes([{ body: "tea" }]);
  const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
  const anyText = fc.oneof(
    mixedText,
    fc.string({ unit: "binary-ascii" }),
    fc.string({ unit: codeUnit }),
  );
  await fc.assert(
    fc.asyncProperty(anyText, async (query) => {
      const results = await readAllPages(database, searchNotes, { query });

      expect(results.length).toBeLessThanOrEqual(1);
    }),
    { numRuns: 1000 },
  );
});

test("finds any note by its own text", async () => {
  await fc.assert(
    fc.asyncProperty(body, async (text) => {
      const database = await createDatabaseWithNotes([{ body: text }]);

      const results = await readAllPages(database, searchNotes, {
        query: text,
      });

      expect(results).toHaveLength(1);
    }),
    { numRuns: 300 },
  );
});

test("highlights every note that a query finds", async () => {
  const bodies = fc.sample(
    fc.array(body, { minLength: 1, size: "medium" }),
    30,
  );
  const database = await createDatabaseWithNotes(
    bodies.map((parts) => ({ body: parts.join(" ") })),
  );
  const shortQuery = fc
    .string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 3 })
    .filter((query) => /[\p{L}\p{N}\p{P}\p{S}]/u.test(query));
  await fc.assert(
    fc.asyncProperty(shortQuery, async (query) => {
      const results = await readAllPages(database, searchNotes, { query });

      const unmarkedResults = results.filter(
        ({ title, snippet }) =>
          ![...(title ?? []), ...snippet].some((segment) => segment.isMatch),
      );
      expect(unmarkedResults).toEqual([]);
    }),
    { numRuns: 200 },
  );
});

test("pages through each result of a full scan once, in order", async () => {
  const request = fc.record({
    query: typedQuery,
    tag: fc.constantFrom(null, ...TAGS),
    sortOrder: fc.constantFrom("newest", "oldest"),
    limit: fc.integer({ min: 1, max: 5 }),
  });
  const database = await createDatabaseWithNotes(fc.sample(noteFields, 40));
  await fc.assert(
    fc.asyncProperty(request, async (options) => {
      const expectedIds = getIds(await scanNotes(database, options));
      if (options.sortOrder === "oldest") expectedIds.reverse();

      const results = await readAllPages(database, searchNotes, options);

      expect(getIds(results)).toEqual(expectedIds);
    }),
    { numRuns: 300 },
  );
});

describe("after random edits, deletes, restores and purges", () => {
  const OPERATIONS = {
    editBody: (transaction, id, fields) =>
      updateRecord(transaction, NOTE, id, { body: fields.body }),
    editTags: (transaction, id, fields) =>
      updateRecord(transaction, NOTE, id, { tags: fields.tags }),
    softDelete: softDeleteNote,
    restore: restoreNote,
    purge: (transaction, id) => purgeNotes(transaction, [id]),
  };
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(OPERATIONS)),
    fc.nat(),
    noteFields,
  );

  function assertAfterSteps(assertState) {
    const property = fc.asyncProperty(
      fc.array(noteFields, { minLength: 1, maxLength: 4 }),
      fc.array(step, { size: "medium", maxLength: 25 }),
      async (fieldsList, steps) => {
        const database = await createDatabaseWithNotes(fieldsList);
        for (const [name, index, fields] of steps) {
          await database.write(async (transaction) => {
            const ids = getIds(await listRecords(transaction, NOTE, ""));
            if (ids.length === 0) return;
            await OPERATIONS[name](
              transaction,
              ids[index % ids.length],
              fields,
            );
          });
        }
        await assertState(database);
      },
    );
    return fc.assert(property, { numRuns: 40 });
  }

  test("note search agrees with a full scan", () =>
    assertAfterSteps(async (database) => {
      for (const query of ["", ...WORDS, ...TAGS]) {
        const results = await readAllPages(database, searchNotes, { query });

        expect(getIds(results)).toEqual(
          getIds(await scanNotes(database, { query })),
        );
      }
    }));

  test("tag counts agree with a full scan", () =>
    assertAfterSteps(async (database) => {
      const expected = [];
      for (const name of TAGS) {
        const { length: noteCount } = await scanNotes(database, { tag: name });
        if (noteCount > 0) expected.push({ name, noteCount });
      }

      expect(new Set(await database.read(listTags))).toEqual(new Set(expected));
    }));

  test("the item tag filter agrees with a full scan", () =>
    assertAfterSteps(async (database) => {
      const items = await database.read((transaction) =>
        listRecords(transaction, ITEM, "ORDER BY sortKey DESC"),
      );
      for (const tag of TAGS) {
        const noteIds = getIds(await scanNotes(database, { tag }));

        const results = await readAllPages(database, searchItems, {
          query: "chore",
          tag,
        });

        expect(results).toEqual(
          items.filter((item) => noteIds.includes(item.noteId)),
        );
      }
    }));
});
