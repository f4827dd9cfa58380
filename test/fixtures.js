import { createItem } from "../src/database/item/itemRepository";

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
