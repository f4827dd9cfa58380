import { runBatch } from "../batches";

const INPUTS = Array.from({ length: 20 }, (_, index) => index);
const context = {
  database: { write: (operation) => operation({}) },
  isCancelled: () => false,
};

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
const createPendingPromise = () => new Promise(() => {});

test("runs five requests at a time", async () => {
  const request = jest.fn(createPendingPromise);

  runBatch(context, INPUTS, request, jest.fn());
  await flushPromises();

  expect(request).toHaveBeenCalledTimes(5);
});

test("a slow request does not delay the others", async () => {
  const request = jest.fn().mockImplementationOnce(createPendingPromise);

  runBatch(context, INPUTS, request, jest.fn());
  await flushPromises();

  expect(request).toHaveBeenCalledTimes(INPUTS.length);
});

test("stores the requests in progress after a failure, and starts no other", async () => {
  const request = jest
    .fn(flushPromises)
    .mockRejectedValueOnce(new Error("failed"));
  const storeResults = jest.fn();

  await expect(
    runBatch(context, INPUTS, request, storeResults),
  ).rejects.toThrow("failed");

  const [, results] = storeResults.mock.calls[0];
  expect(results.map(({ input }) => input)).toEqual([1, 2, 3, 4]);
});
