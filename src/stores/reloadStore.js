import { useEffect } from "react";
import { create } from "zustand";

/** Counts the activities that a reload of the JS runtime would interrupt. */
export const useReloadStore = create(() => ({ blockerCount: 0 }));

function addToBlockerCount(difference) {
  useReloadStore.setState(({ blockerCount }) => ({
    blockerCount: blockerCount + difference,
  }));
}

/** Postpones `useTimeZoneReload` while `isBlocking`. */
export function useReloadBlocker(isBlocking) {
  useEffect(() => {
    if (!isBlocking) return undefined;
    addToBlockerCount(1);
    return () => addToBlockerCount(-1);
  }, [isBlocking]);
}
