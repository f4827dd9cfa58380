import { createTestDatabase } from "../../../../test/createTestDatabase";
import { createNote } from "../../notes/noteRepository";
import { createSuggestion } from "../suggestionRepository";
import { listProposals } from "../tagReviewRepository";

async function insertSuggestions(transaction, count) {
  for (let index = 0; index < count; index += 1) {
    const note = await createNote(transaction, { body: `note ${index}` });
    await createSuggestion(transaction, {
      kind: "tag",
      targetNoteId: note.id,
      proposed: "garden",
    });
  }
}

test.each([
  [2, [1, 1]],
  [3, [3]],
  [20, [8]],
])(
  "%d suggestions of one tag make proposals of the sizes %j",
  async (count, expectedSizes) => {
    const database = await createTestDatabase();
    await database.write((transaction) =>
      insertSuggestions(transaction, count),
    );

    const proposals = await database.read((transaction) =>
      listProposals(transaction, 4),
    );

    expect(proposals.map(({ suggestions }) => suggestions.length)).toEqual(
      expectedSizes,
    );
  },
);
