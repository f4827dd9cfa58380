import { addDays } from "date-fns/addDays";
import { millisecondsInHour } from "date-fns/constants";
import { createItem } from "../../src/database/item/itemRepository";
import { toDateKey } from "../../src/domain/dates";

async function insertItems(transaction, count, createFields) {
  for (let index = 0; index < count; index += 1) {
    const backdatedTransaction = {
      ...transaction,
      now: transaction.now - index * 1000,
    };
    await createItem(backdatedTransaction, createFields(index));
  }
}

/** One in five is an event. Dates run from 20 days ago to 40 days ahead. */
export function insertOpenItems(transaction, count) {
  return insertItems(transaction, count, (index) => {
    const title = `Open item ${index}`;
    if (index % 5 === 0) {
      const start = transaction.now + ((index * 7) % 900) * millisecondsInHour;
      return { kind: "event", title, start, end: start + millisecondsInHour };
    }
    const dueDate =
      index % 4 === 0
        ? null
        : toDateKey(addDays(transaction.now, ((index * 13) % 60) - 20));
    return {
      kind: "task",
      title,
      dueDate,
      energyCost: ["low", "medium", "high"][index % 3],
    };
  });
}

export function insertUndatedTasks(transaction, count) {
  return insertItems(transaction, count, (index) => ({
    kind: "task",
    title: `Undated task ${index}`,
  }));
}

export function insertDoneTasks(transaction, count) {
  return insertItems(transaction, count, (index) => ({
    kind: "task",
    title: `Done task ${index}`,
    status: "done",
    completedAt: transaction.now - index * millisecondsInHour,
  }));
}
