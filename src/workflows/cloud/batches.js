import { createYielder } from "../../utils/createYielder";
import { verifyAccount } from "./cloudAccount";

// Android's HTTP client, OkHttp, runs five requests per host and queues the rest.
const WORKER_COUNT = 5;

/**
 * Calls `request(input)` for each of `inputs` in a worker pool. Then stores the
 * `{ input, output }` of those that succeeded, with one call of
 * `storeResults(transaction, results)` for each array that `splitResults(results)`
 * returns. A failure is rethrown only after that, so that finished requests are not
 * repeated. Returns the results.
 */
export async function runBatch(
  { database, isCancelled },
  inputs,
  request,
  storeResults,
  splitResults = (results) => [results],
) {
  const pendingInputs = [...inputs];
  const results = [];
  const errors = [];
  const yieldIfDue = createYielder();

  async function runWorker() {
    while (pendingInputs.length > 0 && errors.length === 0 && !isCancelled()) {
      const input = pendingInputs.shift();
      try {
        results.push({ input, output: await request(input) });
      } catch (error) {
        errors.push(error);
      }
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  if (results.length > 0) {
    for (const chunk of splitResults(results)) {
      await database.write((transaction) => storeResults(transaction, chunk));
      await yieldIfDue();
    }
  }
  if (errors.length > 0) throw errors[0];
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
