// Long work runs in batches. A batch is one transaction, and a Save waits for at most
// one. Its duration grows with the record count and with the length of the text to index.
import { createYielder } from "../utils/createYielder";

export const BATCH_SIZE = 128;
// Small batches take longer in total, so they apply only while a Save is likely.
export const TYPING_BATCH_SIZE = 16;
// A batch's text is limited to this many characters for each record of its size.
const TEXT_LENGTH_PER_RECORD = 375;

/** The most records that a batch in `transaction` may change. */
export function getBatchSize(transaction) {
  return transaction.isUserTyping ? TYPING_BATCH_SIZE : BATCH_SIZE;
}

/** The length of the main text in a record's `data`, which can be an unvalidated value. */
function getTextLength(data) {
  const text = data?.body ?? data?.text ?? data?.title;
  return typeof text === "string" ? text.length : 0;
}

/**
 * The leading `values` that fit in one batch, by count and by the text in their fields,
 * `getData(value)`. A value with more text than a batch allows is a batch by itself.
 */
export function limitBatch(
  transaction,
  values,
  { getData = (value) => value, maxCount = getBatchSize(transaction) } = {},
) {
  const maxLength = getBatchSize(transaction) * TEXT_LENGTH_PER_RECORD;
  let totalLength = 0;
  return values.slice(0, maxCount).filter((value, index) => {
    totalLength += getTextLength(getData(value));
    return index === 0 || totalLength <= maxLength;
  });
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
