import { create } from "zustand";

/** The `height` of the focused screen's `ScreenFooter`, or 0. Toasts appear above it. */
export const useFooterStore = create(() => ({ height: 0 }));
