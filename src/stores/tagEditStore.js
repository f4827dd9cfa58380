import { create } from "zustand";

/** `remainingCount` is the notes that a long tag edit has yet to change, or null if none runs. */
export const useTagEditStore = create(() => ({ remainingCount: null }));

/** Runs `runEdit(onProgress)`, and publishes its progress until it settles. */
export async function trackTagEdit(runEdit) {
  try {
    return await runEdit((remainingCount) =>
      useTagEditStore.setState({ remainingCount }),
    );
  } finally {
    useTagEditStore.setState({ remainingCount: null });
  }
}
