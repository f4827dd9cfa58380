import { useCallback } from "react";
import { describeWriteError } from "../../presentation/describeWriteError";
import { showErrorToast } from "../../presentation/toast";
import { useServices } from "../useServices";

/**
 * Returns `runWrite(callback)`, which runs one user action as one transaction.
 * It resolves to `{ isSaved, result }`, and shows a failure to the user.
 */
export function useWrite() {
  const { database } = useServices();
  return useCallback(
    async (callback) => {
      try {
        return { isSaved: true, result: await database.write(callback) };
      } catch (error) {
        showErrorToast(describeWriteError(error));
        return { isSaved: false };
      }
    },
    [database],
  );
}
