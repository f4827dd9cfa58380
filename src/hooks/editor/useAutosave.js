import { useCallback, useEffect, useRef, useState } from "react";
import { useAppStateChange } from "../useAppStateChange";
import { useServices } from "../useServices";

/**
 * Runs `saveValue(transaction, value)` with the latest scheduled value: at most
 * `delayMs` after it was scheduled, and at once when the app state changes or
 * the component unmounts. A value that failed is retried by the next `flush`;
 * if that was the last flush, it goes to `onUnmountError(error, value)`.
 * `flush` resolves to whether everything is saved. All the
 * callbacks need a stable identity.
 */
export function useAutosave(saveValue, { delayMs, onSaved, onUnmountError }) {
  const { database } = useServices();
  const [error, setError] = useState(null);
  const unsaved = useRef(null);
  const timer = useRef(null);

  const flush = useCallback(
    async (onError) => {
      clearTimeout(timer.current);
      timer.current = null;
      const entry = unsaved.current;
      if (!entry) return true;
      try {
        await database.write((transaction) =>
          saveValue(transaction, entry.value),
        );
        onSaved?.(entry.value);
        if (unsaved.current === entry) unsaved.current = null;
        setError(null);
        return true;
      } catch (saveError) {
        setError(saveError);
        onError?.(saveError, entry.value);
        return false;
      }
    },
    [database, saveValue, onSaved],
  );

  const scheduleSave = useCallback(
    (value) => {
      database.reportTyping();
      unsaved.current = { value };
      timer.current ??= setTimeout(() => flush(), delayMs);
    },
    [database, flush, delayMs],
  );

  const discard = useCallback(() => {
    unsaved.current = null;
    setError(null);
  }, []);

  const hasUnsavedValue = useCallback(() => unsaved.current !== null, []);

  useAppStateChange(() => flush());
  useEffect(() => () => void flush(onUnmountError), [flush, onUnmountError]);

  return {
    scheduleSave,
    hasUnsavedValue,
    flush: () => flush(),
    discard,
    error,
  };
}
