// A merge batch is one transaction, and a Save waits for at most one of them. Its
// duration grows with the record count and with the length of the text to index.
export const MERGE_BATCH_SIZE = 48;
const MAX_BATCH_TEXT_LENGTH = 30_000;

/** `record` need not be valid. */
function getTextLength(record) {
  const text = record?.data?.body ?? record?.data?.text;
  return typeof text === "string" ? text.length : 0;
}

/**
 * Splits `values` into consecutive batches whose records, `getRecord(value)`, have at
 * most MAX_BATCH_TEXT_LENGTH characters of text. A longer record is a batch by itself.
 */
export function splitByTextLength(values, getRecord = (value) => value) {
  const batches = [];
  let batchLength = Infinity;
  for (const value of values) {
    const length = getTextLength(getRecord(value));
    if (batchLength + length > MAX_BATCH_TEXT_LENGTH) {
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
