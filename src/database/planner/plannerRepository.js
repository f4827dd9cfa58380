import { addDays } from "date-fns/addDays";
import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";
import { toDateKey } from "../../domain/dates";
import { applyEnergyRule } from "../../domain/planner/energyRule";
import { ITEM } from "../entities";
import { SELECT_LATER_OCCURRENCES } from "../item/laterOccurrences";
import { listRecords, selectColumns } from "../records";
import { getSettings } from "../settingsRepository";

// Each condition matches a partial index, so a query does not scan the other items.
export const IS_UNFINISHED_TASK = "kind = 'task' AND status != 'done'";
const IS_DONE_TASK = "kind = 'task' AND status = 'done'";
const IS_EVENT = "kind = 'event'";

const TASK_SUMMARY = selectColumns(ITEM, [
  "id",
  "kind",
  "title",
  "dueDate",
  "dueTime",
  "reminderTime",
  "energyCost",
  "status",
  "snoozedUntil",
  "manualOrder",
  "recurrence",
  "createdAt",
  "subtasks",
]);
const EVENT_SUMMARY = selectColumns(ITEM, [
  "id",
  "kind",
  "title",
  "start",
  "end",
  "reminderLeadMinutes",
]);

export function listUnfinishedTasks(transaction) {
  return listRecords(
    transaction,
    TASK_SUMMARY,
    `WHERE ${IS_UNFINISHED_TASK} ORDER BY manualOrder`,
  );
}

/** The number of the stored `items` that the energy rule hides today. */
export async function countHiddenTasks(transaction, items) {
  if (items.length === 0) return 0;
  const { energyLevel } = await getSettings(transaction);
  const { hiddenTasks } = applyEnergyRule(
    await listUnfinishedTasks(transaction),
    energyLevel,
    toDateKey(transaction.now),
  );
  const itemIds = new Set(items.map((item) => item.id));
  return hiddenTasks.filter((task) => itemIds.has(task.id)).length;
}

/** Reads what `buildAgenda` needs. */
export async function getPlannerItems(transaction) {
  return {
    tasks: await listUnfinishedTasks(transaction),
    events: await listRecords(
      transaction,
      EVENT_SUMMARY,
      `WHERE ${IS_EVENT} AND "end" > ?`,
      [transaction.now],
    ),
    doneTasks: await listRecords(
      transaction,
      TASK_SUMMARY,
      `WHERE ${IS_DONE_TASK} AND completedAt BETWEEN ? AND ?`,
      [
        startOfDay(transaction.now).getTime(),
        endOfDay(transaction.now).getTime(),
      ],
    ),
  };
}

/**
 * Reads what `findImminentAgendaEntry` needs: the timed items up to the end of
 * tomorrow.
 */
export async function getImminentItems(transaction) {
  const windowEnd = endOfDay(addDays(transaction.now, 1)).getTime();
  return {
    tasks: await listRecords(
      transaction,
      TASK_SUMMARY,
      `INDEXED BY timedTasks WHERE ${IS_UNFINISHED_TASK} AND coalesce(dueTime, reminderTime) IS NOT NULL
         AND (dueDate IS NULL OR min(dueDate, coalesce(snoozedUntil, dueDate)) <= ?)`,
      [toDateKey(windowEnd)],
    ),
    events: await listRecords(
      transaction,
      EVENT_SUMMARY,
      `WHERE ${IS_EVENT} AND "end" > ? AND "start" <= ?`,
      [transaction.now, windowEnd],
    ),
  };
}

const FIRST_PAGE_CURSOR = [Number.MAX_SAFE_INTEGER, 0];

function readFinishedItems(transaction, cursor, limit) {
  const position = cursor ?? FIRST_PAGE_CURSOR;
  return listRecords(
    transaction,
    ITEM,
    `JOIN (
       SELECT completedAt AS finishedAt, sortKey FROM items
       WHERE ${IS_DONE_TASK} AND (completedAt, sortKey) < (?, ?)
         AND NOT EXISTS (${SELECT_LATER_OCCURRENCES})
       UNION ALL
       SELECT "end", sortKey FROM items
       WHERE ${IS_EVENT} AND "end" <= ? AND ("end", sortKey) < (?, ?)
       ORDER BY 1 DESC, 2 DESC LIMIT ?
     ) USING (sortKey)
     ORDER BY finishedAt DESC, sortKey DESC`,
    [...position, transaction.now, ...position, limit],
  );
}

/**
 * A page that holds only the first item of `listFinishedItems`. It skips no earlier
 * occurrences, so its cost does not depend on the length of a series.
 */
export async function listLatestFinishedItem(transaction) {
  return {
    results: await readFinishedItems(transaction, null, 1),
    nextCursor: null,
  };
}

/**
 * A page of the done tasks and the ended events, latest first. A series is listed once,
 * as its latest done occurrence.
 */
export async function listFinishedItems(transaction, { cursor, limit }) {
  const items = await readFinishedItems(transaction, cursor, limit + 1);
  const results = items.slice(0, limit);
  if (items.length <= limit) return { results, nextCursor: null };
  const { completedAt, end, sortKey } = results.at(-1);
  return { results, nextCursor: [completedAt ?? end, sortKey] };
}
