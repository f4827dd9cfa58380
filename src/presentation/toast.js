import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const PLAIN_DURATION_MS = 2500;
const ACTION_DURATION_MS = 5000;
const ERROR_DURATION_MS = 8000;

// The kind of the latest toast: "confirmation", "undo" or "error".
let latestKind = null;

function presentToast({ kind, message, action, visibilityTime }) {
  latestKind = kind;
  const props = { action, isError: kind === "error" };
  Toast.show({ type: "message", text1: message, visibilityTime, props });
  AccessibilityInfo.announceForAccessibility(message);
}

/** `action` is an optional `{ label, onPress }`. */
export function showToast(message, action) {
  const visibilityTime = action ? ACTION_DURATION_MS : PLAIN_DURATION_MS;
  presentToast({ kind: "confirmation", message, action, visibilityTime });
}

export function showUndoToast(message, onUndo) {
  const action = { label: "Undo", onPress: onUndo };
  presentToast({
    kind: "undo",
    message,
    action,
    visibilityTime: ACTION_DURATION_MS,
  });
}

export function showErrorToast(message, action) {
  presentToast({
    kind: "error",
    message,
    action,
    visibilityTime: ERROR_DURATION_MS,
  });
}

/** Hides the toast if it is of `kind`: "confirmation" or "undo". */
export function dismissToast(kind) {
  if (latestKind === kind) Toast.hide();
}
