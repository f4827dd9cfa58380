import { createTestDatabase } from "../../../../test/createTestDatabase";
import { softDeleteNote } from "../../../database/notes/deletedNoteRepository";
import {
  addNoteTag,
  createNote,
  updateNoteBody,
} from "../../../database/notes/noteRepository";
import {
  BATCH_SIZE,
  readTaggedSample,
} from "../../../database/organize/organizeSample";
import { SOURCE } from "../../../domain/organize/sources";
import { suggestNoteTag, suggestTags, storeSuggestions } from "../suggestTags";

const WEDDING_NOTES = [
  "shoes for the wedding",
  "wedding speech",
  "RSVP to the wedding",
];

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

/** Creates a note for each of `bodies`, oldest first, and returns their ids. */
function createNotes(bodies, tags = []) {
  return database.write(async (transaction) => {
    const noteIds = [];
    for (const body of bodies) {
      noteIds.push((await createNote(transaction, { body, tags })).id);
    }
    return noteIds;
  });
}

const listPending = () =>
  database.read((transaction) =>
    transaction.getAll(
      "SELECT * FROM suggestions WHERE status = 'pending' ORDER BY score DESC, proposed",
    ),
  );

const listPendingTags = async () =>
  (await listPending()).map(({ proposed }) => proposed);

const rejectAll = () =>
  database.write((transaction) =>
    transaction.run("UPDATE suggestions SET status = 'rejected'"),
  );

const editNote = (noteId, body) =>
  database.write((transaction) => updateNoteBody(transaction, noteId, body));

const storeAiTags = (targetNoteId, tags) =>
  database.write((transaction) =>
    storeSuggestions(
      transaction,
      tags.map((proposed) => ({
        targetNoteId,
        proposed,
        source: SOURCE.ai,
      })),
    ),
  );

describe("a batch that was reviewed", () => {
  beforeEach(async () => {
    await createNotes(["beans #allotment"]);
    // The first review stores a suggestion, which is itself a change.
    await suggestTags(database);
    await suggestTags(database);
  });

  test("is not read again while nothing has changed", async () => {
    const read = jest.spyOn(database, "read");

    await suggestTags(database);

    expect(read).not.toHaveBeenCalled();
  });

  test("is reviewed again after a note is added", async () => {
    await createNotes(["scales #violin"]);

    await suggestTags(database);

    expect(await listPendingTags()).toEqual(["allotment", "violin"]);
  });
});

describe("sources", () => {
  test("scores follow the order of confidence", async () => {
    await createNotes(["scales"], ["violin"]);
    await createNotes(["buy oat milk", "violin strings", "beans #allotment"]);
    await createNotes(WEDDING_NOTES);
    await suggestTags(database);
    expect([...new Set(await listPendingTags())]).toEqual([
      "allotment",
      "violin",
      "wedding",
      "shopping",
    ]);
  });

  test("a tagged note gets only its missing hashtags", async () => {
    await createNotes(["buy milk #urgent #errand"], ["errand"]);
    await suggestTags(database);
    expect(await listPendingTags()).toEqual(["urgent"]);
  });

  test("a hashtag at the end of a long note is found", async () => {
    await createNotes([`${"word ".repeat(500)}#journal`]);
    await suggestTags(database);
    expect(await listPendingTags()).toEqual(["journal"]);
  });

  test("a topic takes the user's own synonym", async () => {
    await createNotes(["leeks"], ["groceries"]);
    await createNotes(["buy oat milk"]);
    await suggestTags(database);
    expect(await listPendingTags()).toEqual(["groceries"]);
  });

  test("a user with many tags gets no built-in topic", async () => {
    const tags = Array.from({ length: 21 }, (_, index) => `tag${index}`);
    await createNotes(["leeks"], tags);
    await createNotes(["buy oat milk"]);
    await suggestTags(database);
    expect(await listPending()).toEqual([]);
  });

  test("the sample includes a tagged note that is older than every batch", async () => {
    await createNotes(["scales"], ["violin"]);
    await createNotes(Array(BATCH_SIZE + 1).fill("hmm"));
    const { notes } = await database.read(readTaggedSample);
    expect(notes).toMatchObject([{ body: "scales", tags: ["violin"] }]);
  });
});

describe("groups", () => {
  test("three notes with a shared word form a group", async () => {
    await createNotes(WEDDING_NOTES);
    await suggestTags(database);
    const rows = await listPending();
    const { score } = rows[0];
    const source = SOURCE.repeatedWord;
    expect(rows).toMatchObject(
      Array(3).fill({ kind: "group", proposed: "wedding", source, score }),
    );
  });

  test("generic verbs and time words form no group", async () => {
    await createNotes(
      ["Al", "Bo", "Cy"].map((name) => `call ${name} today or on Monday`),
    );
    await suggestTags(database);
    expect(await listPending()).toEqual([]);
  });

  test("a rejected group does not return under another name", async () => {
    await createNotes(WEDDING_NOTES.map((body) => `${body} with Priya`));
    await suggestTags(database);
    await rejectAll();
    await suggestTags(database);
    expect(await listPending()).toEqual([]);
  });
});

describe("repeated runs", () => {
  test("a second run creates nothing", async () => {
    await createNotes([...WEDDING_NOTES, "wedding hotel", "milk #one #two"]);
    expect((await suggestTags(database)).createdCount).toBe(6);
    expect((await suggestTags(database)).createdCount).toBe(0);
  });

  test("a rejected tag never returns", async () => {
    await createNotes(["buy oat milk"]);
    await suggestTags(database);
    await rejectAll();
    expect((await suggestTags(database)).createdCount).toBe(0);
  });

  test("an edit replaces the suggestion that it invalidates", async () => {
    const [noteId] = await createNotes(["buy oat milk"]);
    await suggestTags(database);
    await editNote(noteId, "dentist at nine");
    await suggestTags(database);
    expect(await listPendingTags()).toEqual(["health"]);
  });

  test("the AI's suggestions are retained", async () => {
    const [noteId] = await createNotes(["hmm"]);
    await storeAiTags(noteId, ["musings"]);
    await suggestTags(database);
    expect(await listPendingTags()).toEqual(["musings"]);
  });

  test("the cursor reaches the notes after the first batch", async () => {
    await createNotes(["buy oat milk", ...Array(BATCH_SIZE).fill("hmm")]);
    const { nextSortKey: beforeSortKey } = await suggestTags(database);
    expect(await suggestTags(database, { beforeSortKey })).toEqual({
      createdCount: 1,
      nextSortKey: null,
    });
  });

  test("a note deleted during a run gets no suggestion", async () => {
    const [noteId] = await createNotes(["buy oat milk"]);
    await Promise.all([
      suggestTags(database),
      database.write((transaction) => softDeleteNote(transaction, noteId)),
    ]);
    expect(await listPending()).toEqual([]);
  });
});

describe("suggestNoteTag", () => {
  test("stores one tag suggestion, for that note only", async () => {
    const [targetNoteId] = await createNotes(WEDDING_NOTES);
    await suggestNoteTag(database, targetNoteId);
    expect(await listPending()).toMatchObject([
      { kind: "tag", targetNoteId, proposed: "wedding" },
    ]);
  });

  test("learns a tag that was added after its first call", async () => {
    const [noteId, otherId] = await createNotes(["violin strings", "scales"]);
    await suggestNoteTag(database, noteId);
    await database.write((transaction) =>
      addNoteTag(transaction, otherId, "violin"),
    );
    await suggestNoteTag(database, noteId);
    expect(await listPendingTags()).toEqual(["violin"]);
  });
});

test("storeSuggestions skips invalid, duplicate and present tags", async () => {
  const [noteId] = await createNotes(["hmm"], ["present"]);
  await storeAiTags(noteId, ["#", "x".repeat(41), "Present", "A b", "#a-b"]);
  expect(await listPendingTags()).toEqual(["a-b"]);
});
