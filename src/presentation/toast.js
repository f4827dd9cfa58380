import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const PLAIN_DURATION_MS = 2500;
const ACTION_DURATION_MS = 5000;
const ERROR_DURATION_MS = 8000;

/**
 * The one `toast`, or null: `{ kind, message, action }`, where `kind` is
 * "confirmation", "undo" or "error". The focused screen or the open sheet renders it.
 */
export const useToastStore = create(() => ({ toast: null }));

let hideTimer;

export function hideToast() {
  clearTimeout(hideTimer);
  useToastStore.setState({ toast: null });
}

function presentToast(toast, durationMs) {
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideToast, durationMs);
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

/** `action` is an optional `{ label, onPress }`. */
export function showToast(message, action) {
  const durationMs = action ? ACTION_DURATION_MS : PLAIN_DURATION_MS;
  presentToast({ kind: "confirmation", message, action }, durationMs);
}

export function showUndoToast(message, onUndo) {
  const action = { label: "Undo", onPress: onUndo };
  presentToast({ kind: "undo", message, action }, ACTION_DURATION_MS);
}

export function showErrorToast(message, action) {
  presentToast({ kind: "error", message, action }, ERROR_DURATION_MS);
}

/** Hides the toast if it is of `kind`: "confirmation" or "undo". */
export function dismissToast(kind) {
  if (useToastStore.getState().toast?.kind === kind) hideToast();
}
