// The search tests every key up to this distance from `minimum`, and then doubles its
// step.
const LINEAR_SEARCH_LENGTH = 32;

/**
 * Maps each of `minimums` to `{ start, end }`, a range of unused keys at or after it.
 * `end` is exclusive, and null if no later key is used. The end of a long sequence of
 * used keys is found by exponential search: `step` doubles at a used key, and halves
 * at an unused one.
 */
async function findUnusedRanges(transaction, table, minimums) {
  const isProbeUsed = `EXISTS (SELECT 1 FROM ${table} WHERE sortKey = lastUsedKey + step)`;
  const ranges = await transaction.getAll(
    `WITH RECURSIVE probes (minimum, lastUsedKey, step) AS (
       SELECT DISTINCT value, value - 1, 1 FROM json_each(?)
       UNION ALL
       SELECT minimum, lastUsedKey + step,
         iif(lastUsedKey - minimum < ${LINEAR_SEARCH_LENGTH}, 1, step * 2)
       FROM probes WHERE step > 0 AND ${isProbeUsed}
       UNION ALL
       SELECT minimum, lastUsedKey, step / 2
       FROM probes WHERE step > 0 AND NOT ${isProbeUsed}
     )
     SELECT minimum, lastUsedKey + 1 AS start,
       (SELECT min(sortKey) FROM ${table} WHERE sortKey > lastUsedKey) AS "end"
     FROM probes WHERE step = 0`,
    [JSON.stringify(minimums)],
  );
  return new Map(ranges.map(({ minimum, ...range }) => [minimum, range]));
}

/** Returns a distinct unused `sortKey` of `table` for each of `records`, at or after its `createdAt`. */
export async function allocateSortKeys(transaction, table, records) {
  if (records.length === 0) return [];
  const minimums = records.map(({ createdAt }) => Math.trunc(createdAt));
  const rangeByMinimum = await findUnusedRanges(transaction, table, minimums);
  const sortKeys = new Set();
  for (const minimum of minimums) {
    let { start, end } = rangeByMinimum.get(minimum);
    while (sortKeys.has(start)) {
      start += 1;
      if (start !== end) continue;
      const nextRanges = await findUnusedRanges(transaction, table, [end]);
      ({ start, end } = nextRanges.get(end));
    }
    sortKeys.add(start);
    rangeByMinimum.set(minimum, { start, end });
  }
  return [...sortKeys];
}
