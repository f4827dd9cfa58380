import { verifyAccount } from "./cloudAccount";

// A batch is one transaction, so it is small enough not to delay a save.
export const BATCH_SIZE = 48;
const MAX_CONCURRENT_REQUESTS = 6;

export function splitIntoChunks(values, size) {
  return Array.from({ length: Math.ceil(values.length / size) }, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );
}

/**
 * Calls `request(input)` a few at a time, then `storeResults(transaction, results)`
 * with the `{ input, output }` of those that succeeded, and only then rethrows a
 * failure, so that finished work is never repeated. Returns the results.
 */
export async function runBatch(
  { database, isCancelled },
  inputs,
  request,
  storeResults,
) {
  const results = [];
  let failure;
  for (const chunk of splitIntoChunks(inputs, MAX_CONCURRENT_REQUESTS)) {
    if (failure || isCancelled()) break;
    const outcomes = await Promise.allSettled(
      chunk.map(async (input) => ({ input, output: await request(input) })),
    );
    results.push(
      ...outcomes
        .filter((outcome) => outcome.status === "fulfilled")
        .map((outcome) => outcome.value),
    );
    failure = outcomes.find((outcome) => outcome.status === "rejected");
  }
  if (results.length > 0)
    await database.write((transaction) => storeResults(transaction, results));
  if (failure) throw failure.reason;
  return results;
}

/** Calls `processBatch(inputs)` until `listBatch(transaction, lastInput)` is empty. */
export async function forEachBatch(context, listBatch, processBatch) {
  const { database, isCancelled } = context;
  let lastInput;
  while (!isCancelled()) {
    const inputs = await database.read((transaction) =>
      listBatch(transaction, lastInput),
    );
    if (inputs.length === 0) return;
    // The account can change during a long run.
    await verifyAccount(context);
    await processBatch(inputs);
    lastInput = inputs.at(-1);
  }
}
