import { getTitleKey } from "../../domain/planner/titleSimilarity";
import { ITEM } from "../entities";
import { IS_UNFINISHED_TASK } from "../planner/plannerRepository";
import { listRecords } from "../records";

const MAX_TERM_COUNT = 8;

/** The unfinished tasks whose title has the same `getTitleKey` as `title`. */
export async function listOpenTasksByTitle(transaction, title) {
  const titleKey = getTitleKey(title);
  const expression = titleKey
    .split(" ", MAX_TERM_COUNT)
    .map((term) => `"${term.replaceAll('"', '""')}"`)
    .join(" ");
  const tasks = await listRecords(
    transaction,
    ITEM,
    `WHERE sortKey IN (SELECT rowid FROM itemSearch WHERE itemSearch MATCH ?)
       AND ${IS_UNFINISHED_TASK}`,
    [expression],
  );
  return tasks.filter((task) => getTitleKey(task.title) === titleKey);
}
