import { createTestDatabase } from "../../../../test/createTestDatabase";
import { createTask } from "../../../../test/fixtures";
import { createNote } from "../../notes/noteRepository";
import { searchLibrary } from "../librarySearch";
import { findAnswerSources } from "../noteRetrieval";
import { listRelatedNotes } from "../relatedNotes";

/** Calls `callback(transaction, notes)` over notes of `bodies`, written oldest first. */
async function withNotes(bodies, callback) {
  const database = await createTestDatabase();
  return database.write(async (transaction) => {
    const notes = [];
    for (const body of bodies)
      notes.push(await createNote(transaction, { body }));
    return callback(transaction, notes);
  });
}

function readPage(transaction, query, options) {
  return searchLibrary(transaction, { query }, { limit: 12, ...options });
}

function listTexts({ results }) {
  return results.map(
    ({ match }) =>
      match.title ?? match.snippet.map(({ text }) => text).join(""),
  );
}

test.each([
  ["taxes", "tax papers", "tax"],
  ["sleeping", "slept well", "slept"],
  ["couch", "sofa is 78 wide", "sofa"],
  ["flash drive", "usb in the tin", "usb"],
  ["07700900123", "Sam 07700 900123", "07700 900123"],
  ["0123", "Sam 07700 900123", "0123"],
  ["1200", "rent £1,200", "1,200"],
  ["1,200", "rent 1200", "1200"],
  ["binbags", "more bin bags", "bin bags"],
  ["こーひー", "朝にコーヒー", "コーヒー"],
  ["groceries", "out of milk", "milk"],
])("%j finds %j and highlights %j", async (query, body, expectedMatch) => {
  const { results } = await withNotes([body], (transaction) =>
    readPage(transaction, query),
  );
  expect(results[0].match.snippet).toContainEqual({
    text: expectedMatch,
    isMatch: true,
  });
});

test.each([
  ["taxes", "book a taxi"],
  ["doctor", "paint the door"],
])("%j does not find %j", async (query, body) => {
  const page = await withNotes([body], (transaction) =>
    readPage(transaction, query),
  );
  expect(page.results).toEqual([]);
});

test("pages list exact matches, then word forms, then synonyms, each once", async () => {
  const bodies = [
    ...Array(8).fill("gifts"),
    ...Array(11).fill("gift"),
    "present",
  ];
  const texts = await withNotes(bodies, async (transaction) => {
    const pages = [];
    let cursor = null;
    do {
      pages.push(await readPage(transaction, "gifts", { cursor, limit: 8 }));
      cursor = pages.at(-1).nextCursor;
    } while (cursor !== null);
    return pages.flatMap(listTexts);
  });
  expect(texts).toEqual(bodies);
});

test("a partial match covers tasks", async () => {
  const page = await withNotes([], async (transaction) => {
    await createTask(transaction, "renew passport");
    return readPage(transaction, "passport drawer");
  });
  expect(listTexts(page)).toEqual(["renew passport"]);
});

test("a note and its identically worded task are one result", async () => {
  const page = await withNotes(["call Sam"], async (transaction, [note]) => {
    await createTask(transaction, "Call Sam", { noteId: note.id });
    return readPage(transaction, "sam");
  });
  expect(listTexts(page)).toEqual(["call Sam"]);
});

test("an open task precedes newer finished ones", async () => {
  const page = await withNotes([], async (transaction) => {
    await createTask(transaction, "bins out");
    for (let index = 0; index < 20; index += 1)
      await createTask(transaction, "bins", { status: "done", completedAt: 1 });
    return readPage(transaction, "bins");
  });
  expect(listTexts(page)[0]).toBe("bins out");
});

describe("the done occurrences of a series", () => {
  const searchOccurrences = (query, subtaskTitles) =>
    withNotes([], async (transaction) => {
      for (const [index, title] of subtaskTitles.entries())
        await createTask(transaction, "bins", {
          status: "done",
          completedAt: index,
          dueDate: "2027-01-01",
          recurrence: { frequency: "daily", anchorDate: "2027-01-01" },
          subtasks: [{ id: "subtask-1", title, isDone: false }],
        });
      const { results } = await readPage(transaction, query);
      return results.map(({ match }) => match.completedAt);
    });

  test("match once, as the latest", async () => {
    expect(await searchOccurrences("bins", ["glass", "glass"])).toEqual([1]);
  });

  test("match by a subtask that later ones lack", async () => {
    expect(await searchOccurrences("glass", ["glass", "paper"])).toEqual([0]);
  });
});

test.each([
  ["https://www.example.com/soup", "https://www.example.com/tyres"],
  ["garden centre", "see https://garden.example/centre or https://garden.com"],
])("address parts do not relate %j to %j", async (...bodies) => {
  const cards = await withNotes(bodies, (transaction, [note]) =>
    listRelatedNotes(transaction, note.id),
  );
  expect(cards).toEqual([]);
});

test("Ask corrects a typo although another word matches", async () => {
  const [source] = await withNotes(
    ["spare passport photos", "spare key"],
    (transaction) => findAnswerSources(transaction, "spare pasport?"),
  );
  expect(source.body).toBe("spare passport photos");
});
