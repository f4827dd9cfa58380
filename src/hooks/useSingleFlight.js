import { useRef } from "react";

/** Wraps async `action` so that calls made while it runs are ignored. */
export function useSingleFlight(action) {
  const isRunning = useRef(false);
  return async (...parameters) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await action(...parameters);
    } finally {
      isRunning.current = false;
    }
  };
}
