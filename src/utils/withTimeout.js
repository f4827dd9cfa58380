export class TimeoutError extends Error {
  name = "TimeoutError";
}

/** Settles as `promise` does, or rejects after `timeoutMs` and discards its result. */
export function withTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new TimeoutError(`No result after ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
