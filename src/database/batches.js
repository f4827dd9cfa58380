// Long work runs in batches. A batch is one transaction, and a Save waits for at most
// one. Its duration grows with the record count and with the length of the text to index.
import { createYielder } from "../utils/createYielder";

export const BATCH_SIZE = 128;
const MAX_BATCH_TEXT_LENGTH = 48_000;

/** The length of the main text in a record's `data`, which can be an unvalidated value. */
function getTextLength(data) {
  const text = data?.body ?? data?.text ?? data?.title;
  return typeof text === "string" ? text.length : 0;
}

/**
 * Splits `values` into consecutive batches whose fields, `getData(value)`, have at most
 * MAX_BATCH_TEXT_LENGTH characters of text. A longer value is a batch by itself.
 */
export function splitByTextLength(values, getData = (value) => value) {
  const batches = [];
  let batchLength = Infinity;
  for (const value of values) {
    const length = getTextLength(getData(value));
    if (batchLength + length > MAX_BATCH_TEXT_LENGTH) {
      batches.push([]);
      batchLength = 0;
    }
    batches.at(-1).push(value);
    batchLength += length;
  }
  return batches;
}

/** The first batch of `splitByTextLength`, which is empty if `values` is. */
export function limitByTextLength(values) {
  return splitByTextLength(values)[0] ?? [];
}

/**
 * Runs `runBatch(transaction)`, which returns whether work can remain, until it
 * returns false or `signal` aborts.
 */
export async function writeInBatches(database, runBatch, signal) {
  const yieldIfDue = createYielder();
  while (!signal?.aborted && (await database.write(runBatch)))
    await yieldIfDue();
}
