// A merge batch is one transaction, and a Save waits for at most one of them. Its
// duration grows with the record count and with the length of the text to index.
export const MERGE_BATCH_SIZE = 104;
const MAX_BATCH_JSON_LENGTH = 100_000;

/** Splits `values` into consecutive batches of at most MAX_BATCH_JSON_LENGTH characters, or of one value. */
export function splitByJsonLength(values) {
  const batches = [];
  let batchLength = Infinity;
  for (const value of values) {
    const { length } = JSON.stringify(value);
    if (batchLength + length > MAX_BATCH_JSON_LENGTH) {
      batches.push([]);
      batchLength = 0;
    }
    batches.at(-1).push(value);
    batchLength += length;
  }
  return batches;
}

/** Splits `values` into batches with unique keys. Batch `n` has occurrence `n` of each key. */
export function splitByOccurrence(values, getKey) {
  const batches = [];
  const countByKey = new Map();
  for (const value of values) {
    const key = getKey(value);
    const batchIndex = countByKey.get(key) ?? 0;
    countByKey.set(key, batchIndex + 1);
    (batches[batchIndex] ??= []).push(value);
  }
  return batches;
}
