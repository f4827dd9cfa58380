import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

let operationCount = 0;

/**
 * Resolves to the result of `operation`, and stops the screen from locking until
 * then, because the system suspends a locked app. A refused wake lock is ignored.
 */
export async function keepScreenAwake(operation) {
  operationCount += 1;
  const tag = `file-transfer-${operationCount}`;
  const activation = activateKeepAwakeAsync(tag).catch(() => {});
  try {
    return await operation();
  } finally {
    activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }
}
