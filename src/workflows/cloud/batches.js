import { limitBatch } from "../../database/batches";
import { createYielder } from "../../utils/createYielder";
import { verifyAccount } from "./cloudAccount";

// Android's HTTP client, OkHttp, runs five requests per host and queues the rest.
const WORKER_COUNT = 5;

/**
 * Calls `request(input)` for each of `inputs` in a worker pool. Then stores the
 * `{ input, output }` of those that succeeded, by calling
 * `storeResults(transaction, results)` for each database batch of them.
 * A failure is rethrown only after that, so that finished requests are not
 * repeated. Returns the results.
 */
export async function runBatch(
  { database, isCancelled },
  inputs,
  request,
  storeResults,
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
  for (let storedCount = 0; storedCount < results.length;) {
    storedCount += await database.write(async (transaction) => {
      const batch = limitBatch(transaction, results.slice(storedCount), {
        getData: ({ output }) => output?.record?.data,
      });
      await storeResults(transaction, batch);
      return batch.length;
    });
    await yieldIfDue();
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
