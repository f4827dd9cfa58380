import { softDeleteCanvas } from "../src/database/canvas/deletedCanvasRepository";
import { CANVAS } from "../src/database/entities";
import { createItem } from "../src/database/item/itemRepository";
import { requireRecord } from "../src/database/records";
import { purgeRecords } from "../src/database/softDeletion";

export const DAY_MS = 86400000;

export function createTask(transaction, title, fields) {
  return createItem(transaction, { kind: "task", title, ...fields });
}

/** Returns `transaction` with its clock moved by `offsetMs`. */
export function shiftClock(transaction, offsetMs) {
  return { ...transaction, now: transaction.now + offsetMs };
}

export function listRows(database, table) {
  return database.read((transaction) =>
    transaction.getAll(`SELECT * FROM ${table}`),
  );
}

/** Deletes a canvas and purges it from Recently deleted, in one transaction. */
export async function deleteCanvas(transaction, canvasId) {
  const { deletedAt } = await requireRecord(transaction, CANVAS, canvasId);
  if (deletedAt === null) await softDeleteCanvas(transaction, canvasId);
  while (await purgeRecords(transaction, [canvasId]));
}
