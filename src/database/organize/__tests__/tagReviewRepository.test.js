import { createTestDatabase } from "../../../../test/createTestDatabase";
import { createNote } from "../../notes/noteRepository";
import { createSuggestion } from "../suggestionRepository";
import { listSuggestionGroups } from "../tagReviewRepository";

async function insertSuggestions(transaction, count) {
  for (let index = 0; index < count; index += 1) {
    const note = await createNote(transaction, { body: `note ${index}` });
    await createSuggestion(transaction, {
      kind: "tag",
      targetNoteId: note.id,
      proposed: "garden",
      source: "topic",
    });
  }
}

test.each([
  [2, []],
  [3, [3]],
  [400, [400]],
])(
  "%d suggestions of a new tag make groups of the sizes %j",
  async (count, expectedSizes) => {
    const database = await createTestDatabase();
    await database.write((transaction) =>
      insertSuggestions(transaction, count),
    );

    const groups = await database.read((transaction) =>
      listSuggestionGroups(transaction, 4),
    );

    expect(groups.map(({ suggestions }) => suggestions.length)).toEqual(
      expectedSizes,
    );
  },
);
