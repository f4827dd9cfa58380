import { Keyboard } from "react-native";
import { create } from "zustand";

/**
 * The one bottom sheet. `sheet` stays set after `isOpen` turns false, until the closing
 * animation ends. `onDismiss`, unless null, runs instead of closing when the user
 * dismisses the sheet.
 */
export const useSheetStore = create(() => ({
  sheet: null,
  isOpen: false,
  onDismiss: null,
}));

let lastSheetId = 0;

/** Shows `<Component {...props} />` in the sheet, replacing any open one. */
export function openSheet(Component, props = {}) {
  Keyboard.dismiss();
  lastSheetId += 1;
  useSheetStore.setState({
    sheet: { id: lastSheetId, Component, props },
    isOpen: true,
  });
}

export function closeSheet() {
  Keyboard.dismiss();
  useSheetStore.setState({ isOpen: false });
}

/** Handles Close, Back and a tap on the backdrop. */
export function dismissSheet() {
  const { onDismiss } = useSheetStore.getState();
  if (onDismiss) onDismiss();
  else closeSheet();
}

/** Returns a press handler that closes the sheet and runs `action`, at most once. */
export function withSheetClosed(action) {
  return () => {
    if (!useSheetStore.getState().isOpen) return;
    closeSheet();
    action();
  };
}

export function removeSheet() {
  useSheetStore.setState({ sheet: null, isOpen: false });
}
