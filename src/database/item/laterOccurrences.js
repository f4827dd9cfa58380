/**
 * An SQL query for the done occurrences, named `later`, that were completed after the
 * enclosing query's `items` row in the same series. A series has no id, so it is
 * identified by its title and time. The `doneOccurrences` index serves the query.
 */
export const SELECT_LATER_OCCURRENCES = `SELECT 1 FROM items AS later
  WHERE items.recurrence != 'null'
    AND later.kind = 'task' AND later.status = 'done' AND later.recurrence != 'null'
    AND later.title = items.title
    AND later.dueTime IS items.dueTime AND later.reminderTime IS items.reminderTime
    AND (later.completedAt, later.sortKey) > (items.completedAt, items.sortKey)`;
