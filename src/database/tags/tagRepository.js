import { TABLE } from "../events";

/** Returns `[{ name, noteCount }]`, most used first and then by name. */
export function listTags(transaction) {
  return transaction.getAll(
    "SELECT name, noteCount FROM tags ORDER BY noteCount DESC, name",
  );
}

/** Adds `delta` to the note count of each of `tags`. */
export async function adjustTagCounts(transaction, tags, delta) {
  if (tags.length === 0) return;
  // "WHERE true" resolves SQLite's parsing ambiguity between SELECT and upsert.
  await transaction.run(
    `INSERT INTO tags (name, noteCount)
     SELECT DISTINCT value, ? FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET noteCount = noteCount + excluded.noteCount`,
    [delta, JSON.stringify(tags)],
  );
  if (delta < 0) await transaction.run("DELETE FROM tags WHERE noteCount <= 0");
  transaction.markChanged(TABLE.tags);
}
