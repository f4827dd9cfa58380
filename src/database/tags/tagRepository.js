import { TABLE } from "../events";

/** Returns `[{ name, noteCount }]`, most used first and then by name. */
export function listTags(transaction) {
  return transaction.getAll(
    "SELECT name, noteCount FROM tags ORDER BY noteCount DESC, name",
  );
}

/**
 * Adds 1 to a tag's note count for each element of `addedTags`, and subtracts 1 for
 * each of `removedTags`.
 */
export async function adjustTagCounts(transaction, addedTags, removedTags) {
  if (addedTags.length + removedTags.length === 0) return;
  await transaction.run(
    `INSERT INTO tags (name, noteCount)
     SELECT value, sum(delta) FROM (
       SELECT value, 1 AS delta FROM json_each(?)
       UNION ALL SELECT value, -1 FROM json_each(?)
     ) GROUP BY value
     ON CONFLICT DO UPDATE SET noteCount = noteCount + excluded.noteCount`,
    [JSON.stringify(addedTags), JSON.stringify(removedTags)],
  );
  if (removedTags.length > 0)
    await transaction.run("DELETE FROM tags WHERE noteCount <= 0");
  transaction.markChanged(TABLE.tags);
}
