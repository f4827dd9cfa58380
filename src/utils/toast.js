import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const PLAIN_DURATION_MS = 2500;
const ACTION_DURATION_MS = 5000;
const ERROR_DURATION_MS = 8000;

let isLastToastError = false;

function presentToast({ message, visibilityTime, ...props }) {
  isLastToastError = Boolean(props.isError);
  Toast.show({ type: "message", text1: message, visibilityTime, props });
  AccessibilityInfo.announceForAccessibility(message);
}

/** `action` is an optional `{ label, onPress }`. */
export function showToast(message, action) {
  const visibilityTime = action ? ACTION_DURATION_MS : PLAIN_DURATION_MS;
  presentToast({ message, action, visibilityTime });
}

export function showUndoToast(message, onUndo) {
  showToast(message, { label: "Undo", onPress: onUndo });
}

export function showErrorToast(message, action) {
  presentToast({
    message,
    action,
    isError: true,
    visibilityTime: ERROR_DURATION_MS,
  });
}

/** Clears the way for a new screen. An error stays, as its action may hold unsaved text. */
export function dismissToast() {
  if (!isLastToastError) Toast.hide();
}
