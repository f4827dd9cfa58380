import {
  createCanvas,
  createNode,
  renameCanvas,
} from "../../src/database/canvas/canvasRepository";
import { createItem } from "../../src/database/item/itemRepository";
import { createNote } from "../../src/database/notes/noteRepository";

const HOUR_MS = 60 * 60 * 1000;

/** One conflict copy for each kind of source, and one whose source is deleted. */
export async function insertConflictCopies(transaction) {
  const note = await createNote(transaction, { body: "Pack socks" });
  const task = await createItem(transaction, {
    kind: "task",
    title: "Book the train",
  });
  const event = await createItem(transaction, {
    kind: "event",
    title: "Collect the tickets",
    start: transaction.now + HOUR_MS,
    end: transaction.now + 2 * HOUR_MS,
  });
  const canvas = await createCanvas(transaction, "blank");
  await renameCanvas(transaction, canvas.id, "Summer trip");
  const node = await createNode(transaction, canvas.id, {
    text: "Go by the coast",
    x: 0,
    y: 0,
  });
  const sourceIdsByBody = {
    "Pack passport": note.id,
    "Book the night train": task.id,
    "Collect the rail passes": event.id,
    "Autumn trip": canvas.id,
    "Go by the mountains": node.id,
    "Ask about the ferry": transaction.createId(),
  };
  for (const [body, conflictOfId] of Object.entries(sourceIdsByBody))
    await createNote(transaction, { body, conflictOfId });
}
