import { createTestDatabase } from "../../../../test/createTestDatabase";
import { createTagKey } from "../../../domain/search/document";
import { createItem } from "../../item/itemRepository";
import {
  purgeNotes,
  restoreNote,
  softDeleteNote,
} from "../../notes/deletedNoteRepository";
import {
  addNoteTag,
  createNote,
  updateNoteBody,
} from "../../notes/noteRepository";
import { listTags } from "../../tags/tagRepository";
import { searchItems, searchNotes } from "../searchRepository";

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function runWrite(operation, ...parameters) {
  return database.write((transaction) => operation(transaction, ...parameters));
}

function addNote(body, fields) {
  return runWrite(createNote, { body, ...fields });
}

function addTask(title, noteId = null) {
  return runWrite(createItem, { kind: "task", title, noteId });
}

async function getResults(search, options) {
  const page = await database.read((transaction) =>
    search(transaction, options),
  );
  return page.results;
}

async function getResultIds(search, options) {
  return (await getResults(search, options)).map((result) => result.id);
}

describe("searchNotes", () => {
  test("returns a card with the kind of the linked item", async () => {
    const note = await addNote("Water ferns", { tags: ["home"], createdAt: 5 });
    await addTask("Water", note.id);

    expect(await getResults(searchNotes, {})).toEqual([
      {
        id: note.id,
        createdAt: 5,
        tags: ["home"],
        tagSegments: [[{ text: "#home", isMatch: false }]],
        snippet: [{ text: "Water ferns", isMatch: false }],
        title: null,
        checklist: null,
        siteName: null,
        itemKind: "task",
        isDone: false,
        isPinned: false,
        initialBody: "Water ferns",
        isConflictCopy: false,
      },
    ]);
  });

  test("a long note's card has no initialBody", async () => {
    await addNote("fern ".repeat(200));

    const [card] = await getResults(searchNotes, {});

    expect(card.initialBody).toBeNull();
  });

  test("neither card of a conflict has an initialBody", async () => {
    const note = await addNote("Water ferns");
    await addNote("Water roses", { conflictOfId: note.id });

    const cards = await getResults(searchNotes, {});

    expect(cards.map((card) => card.initialBody)).toEqual([null, null]);
  });

  test.each(["", "fern"])("orders by createdAt for query %p", async (query) => {
    const newer = await addNote("fern", { createdAt: 2000 });
    const older = await addNote("fern", { createdAt: 1000 });

    const ids = await getResultIds(searchNotes, { query });

    expect(ids).toEqual([newer.id, older.id]);
  });

  test("matches one word in the body and another in a tag", async () => {
    const note = await addNote("Book a table", { tags: ["fête"] });

    const ids = await getResultIds(searchNotes, { query: "fet table" });

    expect(ids).toEqual([note.id]);
  });

  test("filters by the exact tag", async () => {
    const note = await addNote("one", { tags: ["rose"] });
    await addNote("rose", { tags: ["rosé", "roses", "rose-bed"] });

    expect(await getResultIds(searchNotes, { tag: "rose" })).toEqual([note.id]);
  });

  test("never matches a tag key with typed text", async () => {
    await addNote("one", { tags: ["rose"] });

    const query = createTagKey("rose");

    expect(await getResults(searchNotes, { query })).toEqual([]);
  });

  test("requires every word of a 20,000-character query", async () => {
    const words = Array.from({ length: 2800 }, (_, index) => `w${index}x`);
    const note = await addNote(`${words.join(" ")} z`, { createdAt: 1 });
    for (let count = 0; count < 3; count += 1) await addNote(words.join(" "));

    const ids = await getResultIds(searchNotes, { query: note.body, limit: 1 });

    expect(ids).toEqual([note.id]);
  });

  test("requires the end of a long Chinese phrase", async () => {
    const note = await addNote(`${"天气".repeat(50)}好`);
    await addNote(`${"天气".repeat(50)}冷`);

    const ids = await getResultIds(searchNotes, { query: note.body });

    expect(ids).toEqual([note.id]);
  });
});

describe("searchItems", () => {
  test.each(["crêpe", "crepe"])("finds a title by %p", async (query) => {
    const task = await addTask("Crêpe pan");

    expect(await getResults(searchItems, { query })).toEqual([task]);
  });

  test("returns nothing for a blank query", async () => {
    await addTask("Sweep");

    expect(await getResults(searchItems, { query: " " })).toEqual([]);
  });

  test("finds an item whose note is purged", async () => {
    const note = await addNote("Sweep the yard");
    const task = await addTask("Sweep", note.id);
    await runWrite(softDeleteNote, note.id);
    await runWrite(purgeNotes, [note.id]);

    expect(await getResultIds(searchItems, { query: "sw" })).toEqual([task.id]);
  });

  test("filters by a tag that the note gained later", async () => {
    const note = await addNote("Sweep the yard");
    const task = await addTask("Sweep", note.id);
    await addTask("Sweep again");
    await runWrite(addNoteTag, note.id, "home");

    const ids = await getResultIds(searchItems, { query: "sw", tag: "home" });

    expect(ids).toEqual([task.id]);
  });
});

describe("index maintenance", () => {
  test("lists the most used tag first", async () => {
    await addNote("one", { tags: ["art", "work"] });
    await addNote("two", { tags: ["work"] });

    expect(await database.read(listTags)).toEqual([
      { name: "work", noteCount: 2 },
      { name: "art", noteCount: 1 },
    ]);
  });

  test("notifies tag subscribers only when a count changes", async () => {
    const note = await addNote("one", { tags: ["art"] });
    const listener = jest.fn();
    database.subscribe(["tags"], listener);

    await runWrite(updateNoteBody, note.id, "two");
    expect(listener).not.toHaveBeenCalled();

    await runWrite(softDeleteNote, note.id);
    await runWrite(restoreNote, note.id);
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test("erases a purged note's words from the index segments", async () => {
    const countSegments = () =>
      database.read((transaction) =>
        transaction.getFirst(
          "SELECT count(*) AS count FROM noteSearch_data WHERE instr(block, CAST('zeppelin' AS BLOB))",
        ),
      );
    const note = await addNote("zeppelin");
    await runWrite(softDeleteNote, note.id);
    expect(await countSegments()).toEqual({ count: 1 });

    await runWrite(purgeNotes, [note.id]);

    expect(await countSegments()).toEqual({ count: 0 });
  });
});
