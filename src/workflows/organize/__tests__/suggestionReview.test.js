import { createTestDatabase } from "../../../../test/createTestDatabase";
import { listRows } from "../../../../test/fixtures";
import { createNote } from "../../../database/notes/noteRepository";
import {
  listSuggestionGroups,
  reviewSuggestions,
} from "../../../database/organize/tagReviewRepository";
import { rejectNoteTag } from "../../../database/tags/tagEdits";
import { replaceTag } from "../../../database/tags/tagReplacement";
import { storeSuggestions, suggestTags } from "../suggestTags";

const SHOPPING_BODIES = ["buy oat milk", "out of toothpaste", "need shampoo"];
const MOVING_BODIES = [
  "ring the movers",
  "keys to the new flat",
  "snacks for moving day",
];
const DAY_MS = 24 * 60 * 60 * 1000;

let database;
let now;

beforeEach(async () => {
  now = Date.UTC(2027, 0, 11);
  database = await createTestDatabase({ getNow: () => now });
});

const write = (operation, ...parameters) =>
  database.write((transaction) => operation(transaction, ...parameters));

async function addNotes(bodies, tags = []) {
  const notes = [];
  for (const body of bodies)
    notes.push(await write(createNote, { body, tags }));
  return notes;
}

async function findGroups() {
  await suggestTags(database);
  return database.read((transaction) => listSuggestionGroups(transaction, 10));
}

async function countNotesByTag() {
  const groups = await findGroups();
  return Object.fromEntries(
    groups.map(({ tag, suggestions }) => [tag, suggestions.length]),
  );
}

/** Reviews the best group, under the name `tag` if given. Returns its undo function. */
async function reviewFirstGroup({ tag, isAccepted }) {
  const [group] = await findGroups();
  const decisions = group.suggestions.map((suggestion) => ({
    suggestion,
    tag: tag ?? group.tag,
    isAccepted: isAccepted(suggestion),
  }));
  return write(reviewSuggestions, decisions);
}

const rejectFirstGroup = () => reviewFirstGroup({ isAccepted: () => false });
const acceptFirstGroupAs = (tag) =>
  reviewFirstGroup({ tag, isAccepted: () => true });

describe("few tags", () => {
  test("one note suffices for a tag that the user has", async () => {
    await addNotes(["leeks"], ["groceries"]);
    await addNotes(["buy oat milk", "renew passport"]);

    expect(await countNotesByTag()).toEqual({ groceries: 1 });
  });

  test("a topic keeps the name that the user gave it", async () => {
    await addNotes(SHOPPING_BODIES);
    await acceptFirstGroupAs("supplies");
    await addNotes(["detergent"]);

    expect(await countNotesByTag()).toEqual({ supplies: 1 });
  });
});

describe("projects", () => {
  test("a note joins a project that starts after its first suggestion", async () => {
    await addNotes(["email the landlord"]);
    await findGroups();
    await addNotes(MOVING_BODIES);

    expect(await countNotesByTag()).toEqual({ moving: 4 });
  });

  test("a related word in a note of another topic does not join it", async () => {
    await addNotes([...MOVING_BODIES, "pack passport for the flight"]);

    expect(await countNotesByTag()).toEqual({ moving: 3 });
  });

  test("a rescheduled appointment does not get the tag move", async () => {
    await addNotes(["allen keys"], ["move"]);
    await addNotes([...MOVING_BODIES, "therapy moved to wednesday"]);

    expect(await countNotesByTag()).toEqual({ move: 3 });
  });

  test("a note from months later does not join it", async () => {
    await addNotes(MOVING_BODIES);
    now += 90 * DAY_MS;
    await addNotes(["email the landlord"]);

    expect(await countNotesByTag()).toEqual({ moving: 3 });
  });
});

describe("a rejection holds", () => {
  test("for later notes of the group", async () => {
    await addNotes(SHOPPING_BODIES);
    await rejectFirstGroup();
    await addNotes(["detergent", "deodorant", "tea bags"]);

    expect(await countNotesByTag()).toEqual({});
  });

  test("for a synonym", async () => {
    await addNotes(SHOPPING_BODIES);
    await rejectFirstGroup();
    await addNotes(["leeks"], ["groceries"]);

    expect(await countNotesByTag()).toEqual({});
  });

  test("for a synonym from the AI", async () => {
    await addNotes(SHOPPING_BODIES);
    await rejectFirstGroup();
    const [note] = await addNotes(["leeks"]);
    const suggestion = {
      targetNoteId: note.id,
      proposed: "Grocery",
      source: "ai",
    };

    expect(await write(storeSuggestions, [suggestion])).toBe(0);
  });

  test("for an unticked note of a renamed group", async () => {
    await addNotes(SHOPPING_BODIES);
    await reviewFirstGroup({
      tag: "supplies",
      isAccepted: ({ noteText }) => noteText !== "need shampoo",
    });

    expect(await countNotesByTag()).toEqual({});
  });

  test("after the tag is renamed", async () => {
    await addNotes(["scales"], ["violin"]);
    await addNotes(["violin or fiddle strings"]);
    await rejectFirstGroup();
    await replaceTag(database, "violin", "fiddle");

    expect(await countNotesByTag()).toEqual({});
  });
});

describe("a hashtag is not suggested again", () => {
  test("after its tag is removed from the note", async () => {
    const [note] = await addNotes(["beans #garden"], ["garden"]);
    await write(rejectNoteTag, note.id, "garden");

    expect(await countNotesByTag()).toEqual({});
  });

  test.each([["veg"], [null]])(
    "after its tag is replaced with %j",
    async (replacement) => {
      await addNotes(["beans #garden"], ["garden"]);
      await replaceTag(database, "garden", replacement);

      expect(await countNotesByTag()).toEqual({});
    },
  );
});

describe("Undo restores the suggestions", () => {
  test("after a renamed group is accepted", async () => {
    await addNotes(SHOPPING_BODIES);
    await findGroups();
    const expectedRows = await listRows(database, "suggestions");

    await write(await acceptFirstGroupAs("supplies"));

    expect(await listRows(database, "suggestions")).toEqual(expectedRows);
  });

  test("after a tag is renamed", async () => {
    await addNotes(SHOPPING_BODIES);
    await acceptFirstGroupAs("shopping");
    const expectedRows = await listRows(database, "suggestions");

    const undo = await replaceTag(database, "shopping", "supplies");
    await undo();

    expect(await listRows(database, "suggestions")).toEqual(expectedRows);
  });
});
