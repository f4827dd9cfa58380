import { useCallback } from "react";
import { showUndoToast } from "../../presentation/toast";
import { useWrite } from "./useWrite";

/**
 * Returns a function that runs `write(transaction)` and then shows `message`
 * with Undo, which runs `undo(transaction, result)`. It resolves to `isSaved`.
 */
export function useUndoableWrite() {
  const runWrite = useWrite();
  return useCallback(
    async ({ message, write, undo }) => {
      const { isSaved, result } = await runWrite(write);
      if (isSaved) {
        showUndoToast(message, () =>
          runWrite((transaction) => undo(transaction, result)),
        );
      }
      return isSaved;
    },
    [runWrite],
  );
}
