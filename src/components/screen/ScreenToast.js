import { useScreenToast } from "../../hooks/useScreenToast";
import ToastFrame from "../feedback/ToastFrame";
import ToastSlot from "../feedback/ToastSlot";

/**
 * The focused screen's toast. `isFloating` is for a parent that floats over
 * the canvas board, and is already clear of the keyboard and the home bar.
 */
export default function ScreenToast({ isFloating = false, minBottomPadding }) {
  const toast = useScreenToast();
  if (!toast) return null;
  if (isFloating) return <ToastFrame toast={toast} />;
  return <ToastSlot toast={toast} minBottomPadding={minBottomPadding} />;
}
