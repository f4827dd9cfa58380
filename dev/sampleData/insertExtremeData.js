import { createCanvas } from "../../src/database/canvas/canvasRepository";
import { addNode } from "../../src/database/canvas/nodePlacement";
import { createItem } from "../../src/database/item/itemRepository";
import { createNote } from "../../src/database/notes/noteRepository";
import { deriveTitle } from "../../src/domain/item/itemRules";
import { MAX_BODY_LENGTH } from "../../src/domain/note/noteRules";
import { MAX_TAGS_PER_NOTE } from "../../src/domain/note/tags";

const TAGGED_NOTE_COUNT = 10;
const BODIES = [
  "Chapter and verse, over and over. ".repeat(600).slice(0, MAX_BODY_LENGTH),
  "m".repeat(5000),
  "اشتري حليب وخبز في طريق العودة إلى البيت، ולא לשכוח את המפתחות",
  "Party 🎂🎉 for 👩‍👩‍👧 in 🇳🇿, bring 🧀🥖🍇",
];

/** The longest note, an unbroken word, right-to-left text, emoji and 500 tags. */
export async function insertExtremeData(transaction) {
  for (let index = 0; index < TAGGED_NOTE_COUNT; index += 1) {
    const tags = Array.from(
      { length: MAX_TAGS_PER_NOTE },
      (_, tagIndex) => `topic-${index * MAX_TAGS_PER_NOTE + tagIndex}`,
    );
    await createNote(transaction, { body: `Tagged note ${index}`, tags });
  }
  const canvas = await createCanvas(transaction, "blank");
  for (const body of BODIES) {
    const { id: noteId } = await createNote(transaction, { body });
    await createItem(transaction, {
      kind: "task",
      noteId,
      title: deriveTitle(body),
    });
    await addNode(transaction, canvas.id, { noteId });
  }
}
